import { Platform } from "react-native";

import { createFakePlayers } from "@/__tests__/support/FakeVideoPlayer";

import { createFakeBackend } from "./createFakeBackend";
import { GROUNDING, MEMBER } from "./fixtures";
import appJson from "../../../../app.json";

function createFakeStorage() {
  const values = new Map();
  return {
    values,
    getItem: jest.fn(async (key) => values.get(key) ?? null),
    setItem: jest.fn(async (key, value) => void values.set(key, value)),
    removeItem: jest.fn(async (key) => void values.delete(key)),
  };
}

function createFakeAuth(initialUserId) {
  let currentUserId = initialUserId;
  const listeners = new Set();

  async function setUserId(userId) {
    currentUserId = userId;
    listeners.forEach((listener) => listener(userId));
  }

  return {
    setUserId,
    subscribeToUserId(listener) {
      listeners.add(listener);
      listener(currentUserId);
      return () => listeners.delete(listener);
    },
    isLinkedToProvider: jest.fn(() => false),
    reauthenticateAndRevokeProvider: jest.fn().mockResolvedValue(),
    reauthenticateWithPassword: jest.fn().mockResolvedValue(),
    sendPasswordReset: jest.fn().mockResolvedValue(),
    signInWithEmail: jest.fn(() => setUserId(MEMBER.id)),
    signInWithProvider: jest.fn(() => setUserId(MEMBER.id)),
    signOut: jest.fn(() => setUserId(null)),
    signUpWithEmail: jest.fn(() => setUserId(MEMBER.id)),
  };
}

export function createFakeServices({ userId = MEMBER.id, ...documents } = {}) {
  const audioPlayers = createFakePlayers(Platform.OS);
  audioPlayers.main.durationSec = GROUNDING.durationSec;

  return {
    ...createFakeBackend(documents),
    audioPlayers,
    auth: createFakeAuth(userId),
    billing: { buy: jest.fn().mockResolvedValue("receipt") },
    config: { ...appJson.expo.extra, version: "1.2.3", supportEmail: "support@example.com" },
    credentialProviders: [{ name: "google", requestCredential: jest.fn() }],
    deviceLock: {
      authenticateOwner: jest.fn().mockResolvedValue(true),
      isEnrolled: jest.fn().mockResolvedValue(true),
      setAppSwitcherProtection: jest.fn().mockResolvedValue(),
    },
    fileExchange: {
      deleteTemporaryFiles: jest.fn(),
      pickFile: jest.fn(),
      shareFile: jest.fn().mockResolvedValue(),
    },
    mediaStore: {
      clearCache: jest.fn(),
      download: jest.fn().mockResolvedValue(),
      getUrl: (audioKey) => `file:///${audioKey}`,
    },
    reminderScheduler: {
      cancelReminder: jest.fn().mockResolvedValue(),
      hasPermission: jest.fn().mockResolvedValue(true),
      requestPermission: jest.fn().mockResolvedValue(true),
      scheduleReminder: jest.fn().mockResolvedValue(),
      subscribeToTaps: jest.fn(() => () => {}),
    },
    storage: createFakeStorage(),
  };
}
