import { Linking } from "react-native";

export function dialPhoneNumber(phoneNumber: string): Promise<void> {
  return Linking.openURL(`tel:${phoneNumber.replace(/\D/g, "")}`);
}

export function composeEmail(address: string): Promise<void> {
  return Linking.openURL(`mailto:${address}`);
}

export async function openSystemSettings(): Promise<void> {
  await Linking.openSettings();
}
