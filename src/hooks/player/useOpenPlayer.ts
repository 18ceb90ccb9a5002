import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { getLocalizedTitle } from "@/i18n/localizedContent";
import { useAppStore } from "@/store/store";
import type { Meditation } from "@bandi/domain";

import { usePlaybackController } from "./usePlayback";

/** Opens the Player on an unlocked meditation. One that is under way continues where it is. */
export function useOpenPlayer(): (meditation: Meditation) => void {
  const { i18n } = useTranslation();
  const navigation = useNavigation();
  const controller = usePlaybackController();
  const store = useAppStore();

  return (meditation) => {
    const { meditation: currentMeditation, status } = store.getState().player.playback;
    if (currentMeditation?.id !== meditation.id || status === "ended" || status === "error") {
      void controller.startPlayback(meditation, getLocalizedTitle(meditation, i18n.language));
    }
    navigation.navigate("Player");
  };
}
