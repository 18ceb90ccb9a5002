import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from "expo-local-authentication";

import { deviceLock } from "../deviceLock";

let mockWindow = { isProtected: false };

jest.mock("expo-local-authentication", () => ({
  SecurityLevel: jest.requireActual("expo-local-authentication").SecurityLevel,
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

// Only the native module is replaced, because the library's JavaScript keeps state of its own.
jest.mock("expo-screen-capture/build/ExpoScreenCapture", () => {
  const protectWindow = async () => (mockWindow.isProtected = true);
  const unprotectWindow = async () => (mockWindow.isProtected = false);
  return jest.requireActual("react-native").Platform.select({
    android: { preventScreenCapture: protectWindow, allowScreenCapture: unprotectWindow },
    ios: {
      enableAppSwitcherProtection: protectWindow,
      disableAppSwitcherProtection: unprotectWindow,
    },
  });
});

it.each([
  { level: "NONE", expected: false },
  { level: "SECRET", expected: true },
  { level: "BIOMETRIC_STRONG", expected: true },
])("reports isEnrolled $expected for security level $level", async ({ level, expected }) => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel[level]);

  expect(await deviceLock.isEnrolled()).toBe(expected);
});

it.each([true, false])("returns the prompt's success %s", async (success) => {
  authenticateAsync.mockResolvedValue({ success });

  expect(await deviceLock.authenticateOwner("Open your diary")).toBe(success);
  expect(authenticateAsync).toHaveBeenLastCalledWith({ promptMessage: "Open your diary" });
});

it.each([true, false])("sets the app switcher protection to %s", async (isEnabled) => {
  await deviceLock.setAppSwitcherProtection(!isEnabled);

  await deviceLock.setAppSwitcherProtection(isEnabled);

  expect(mockWindow.isProtected).toBe(isEnabled);
});

it("protects a window that the system recreated in the same JavaScript runtime", async () => {
  await deviceLock.setAppSwitcherProtection(true);
  mockWindow = { isProtected: false };

  await deviceLock.setAppSwitcherProtection(true);

  expect(mockWindow.isProtected).toBe(true);
});
