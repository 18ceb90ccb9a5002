import { Linking } from "react-native";

import { composeEmail, dialPhoneNumber, openSystemSettings } from "../links";

it.each([
  ["1577-0199", "tel:15770199"],
  ["13 11 14", "tel:131114"],
  ["000", "tel:000"],
])("dials %s as %s", async (phoneNumber, expectedUrl) => {
  await dialPhoneNumber(phoneNumber);

  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});

it("opens a message to an e-mail address", async () => {
  await composeEmail("support@example.com");

  expect(Linking.openURL).toHaveBeenLastCalledWith("mailto:support@example.com");
});

it("rejects when opening the system settings throws", async () => {
  Linking.openSettings.mockImplementation(() => {
    throw new Error("unavailable");
  });

  await expect(openSystemSettings()).rejects.toThrow("unavailable");
});
