import { render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import Touchable from "../Touchable";

it("has a touch target of at least 44 points", () => {
  render(<Touchable />);

  expect(screen.getByRole("button")).toHaveStyle({ minWidth: 44, minHeight: 44 });
});

it.each([
  { os: "android", expectedRole: "tab" },
  { os: "ios", expectedRole: "button" },
])("exposes a tab as a $expectedRole on $os", ({ os, expectedRole }) => {
  jest.replaceProperty(Platform, "OS", os);

  render(<Touchable role="tab" aria-selected />);

  expect(screen.getByRole(expectedRole)).toBeSelected();
});
