import NetInfo from "@react-native-community/netinfo";
import { AppState, type AppStateStatus } from "react-native";

import type { Unsubscribe } from "../Services";

export function subscribeToConnectivity(listener: (isOnline: boolean) => void): Unsubscribe {
  // By default netinfo polls a third party's URL to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
}

export function subscribeToAppState(listener: (appState: AppStateStatus) => void): Unsubscribe {
  const subscription = AppState.addEventListener("change", listener);
  return () => subscription.remove();
}
