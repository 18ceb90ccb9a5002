import { impactAsync } from "expo-haptics";

import { playHaptic } from "../haptics";

jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  impactAsync: jest.fn(async () => {}),
}));

it("plays a light impact", () => {
  playHaptic();

  expect(impactAsync).toHaveBeenCalledWith("light");
});
