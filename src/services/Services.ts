import type { VideoPlayer } from "expo-video";
import type { AuthCredential } from "firebase/auth";
import type { WebStorage } from "redux-persist";

import type { WattPack } from "@bandi/domain";

import type { AppConfig } from "./config";
import type { FirebaseServices } from "./firebase/createFirebaseServices";

export type Unsubscribe = () => void;

export interface MediaStore {
  /** The cached file if there is one, or else an address to stream from. */
  getUrl: (audioKey: string) => string;
  /** Stores the audio for offline playback. */
  download: (audioKey: string) => Promise<void>;
  clearCache: () => void;
}

export interface Billing {
  /** Resolves with a receipt, or rejects with a `CancellationError`. */
  buy: (pack: WattPack) => Promise<string>;
}

export interface CredentialGrant {
  credential: AuthCredential;
  /** Withdraws the app's access at the provider, before the account is deleted. */
  revoke?: (firebaseIdToken: string) => Promise<void>;
}

export interface CredentialProvider {
  name: "apple" | "google";
  /** Rejects with a `CancellationError` when the user closes the provider's prompt. */
  requestCredential: () => Promise<CredentialGrant>;
}

export interface AudioPlayers {
  main: VideoPlayer;
  background: VideoPlayer;
}

export interface Reminder {
  hour: number;
  minute: number;
  title: string;
  body: string;
  /** Shown in Android's notification settings. */
  channelName: string;
}

export interface ReminderScheduler {
  hasPermission: () => Promise<boolean>;
  requestPermission: (channelName: string) => Promise<boolean>;
  /** Replaces the scheduled reminder, so there is never more than one. */
  scheduleReminder: (reminder: Reminder) => Promise<void>;
  cancelReminder: () => Promise<void>;
  /** Also reports the tap that launched the app. */
  subscribeToTaps: (listener: () => void) => Unsubscribe;
}

export interface DeviceLock {
  /** Whether the phone has a passcode or biometrics. */
  isEnrolled: () => Promise<boolean>;
  authenticateOwner: (promptMessage: string) => Promise<boolean>;
  setAppSwitcherProtection: (isEnabled: boolean) => Promise<void>;
}

export interface PickedFile {
  name: string;
  byteCount: number;
  readText: () => Promise<string>;
}

export interface FileExchange {
  /** Rejects with a `CancellationError` when the user closes the picker. */
  pickFile: () => Promise<PickedFile>;
  shareFile: (file: { name: string; mimeType: string; text: string }) => Promise<void>;
  deleteTemporaryFiles: () => void;
}

/** Everything that differs between the production entry, the dev entry and the tests. */
export interface Services extends FirebaseServices {
  config: AppConfig;
  storage: WebStorage;
  mediaStore: MediaStore;
  audioPlayers: AudioPlayers;
  /** Null where no store's billing is connected. */
  billing: Billing | null;
  /** Only the providers that are configured and available on this platform. */
  credentialProviders: CredentialProvider[];
  reminderScheduler: ReminderScheduler;
  deviceLock: DeviceLock;
  fileExchange: FileExchange;
}
