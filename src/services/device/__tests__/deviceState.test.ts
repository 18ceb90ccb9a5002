import NetInfo from "@react-native-community/netinfo";
import { AppState } from "react-native";

import { subscribeToAppState, subscribeToConnectivity } from "../deviceState";

it.each([
  { isConnected: true, expected: true },
  { isConnected: null, expected: true },
  { isConnected: false, expected: false },
])("reports isOnline $expected for isConnected $isConnected", ({ isConnected, expected }) => {
  const listener = jest.fn();
  subscribeToConnectivity(listener);
  const [emitState] = NetInfo.addEventListener.mock.lastCall;

  emitState({ isConnected, isInternetReachable: false });

  expect(listener).toHaveBeenCalledWith(expected);
});

it("turns off netinfo's reachability requests", () => {
  subscribeToConnectivity(jest.fn());

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

it("removes its app state listener when unsubscribed", () => {
  const remove = jest.fn();
  AppState.addEventListener.mockReturnValueOnce({ remove });
  const unsubscribe = subscribeToAppState(jest.fn());

  unsubscribe();

  expect(remove).toHaveBeenCalledTimes(1);
});
