import "react-native-gesture-handler/jestSetup";

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);
jest.mock("react-native-reanimated", () => jest.requireActual("react-native-reanimated/mock"));
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/src/mock"));

// FlashList's own jestSetup replaces the list with an export that version 2.0 does not have.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 200 }),
}));

jest.mock("expo-crypto", () => {
  const { createHash, getRandomValues } = jest.requireActual("node:crypto");
  return {
    ...jest.requireActual("expo-crypto"),
    getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
    getRandomValues: (array) => getRandomValues(array),
    digestStringAsync: async (algorithm, text, options) =>
      createHash(algorithm)
        .update(text)
        .digest(options?.encoding ?? "hex"),
  };
});

// react-native-drawer-layout imports the deprecated InteractionManager.
jest.mock("react-native/Libraries/Utilities/warnOnce", () => {
  const warnOnce = jest.requireActual("react-native/Libraries/Utilities/warnOnce").default;
  return {
    __esModule: true,
    default: (key, message) => key === "interaction-manager-deprecated" || warnOnce(key, message),
  };
});
