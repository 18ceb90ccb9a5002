import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useCatalogue } from "@/hooks/meditations/useCatalogue";
import { useOpenPlayer } from "@/hooks/player/useOpenPlayer";
import { suggestForEmotion } from "@/lib/meditationSuggestions";
import { setSuggestionEmotion } from "@/store/slices/playerSlice";
import { useAppDispatch, useAppSelector } from "@/store/store";
import IconButton from "@/ui/IconButton";
import { useAppTheme } from "@/ui/theme/theme";

import MeditationBar from "./MeditationBar";

/** Offers one free meditation after a difficult entry. Nothing about it is stored or sent. */
export default function MeditationSuggestion(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const dispatch = useAppDispatch();
  const openPlayer = useOpenPlayer();
  const { meditations } = useCatalogue();
  const emotion = useAppSelector((state) => state.player.suggestionEmotion);
  const meditation = emotion && meditations && suggestForEmotion(meditations, emotion);

  function dismissSuggestion(): void {
    dispatch(setSuggestionEmotion(null));
  }

  if (!meditation) {
    return null;
  }
  return (
    <MeditationBar
      meditation={meditation}
      description={t("meditation.suggestion")}
      backgroundColor={colors.primaryContainer}
      onPress={() => {
        dismissSuggestion();
        openPlayer(meditation);
      }}
    >
      <IconButton
        icon="close"
        label={t("meditation.dismissSuggestion")}
        onPress={dismissSuggestion}
      />
    </MeditationBar>
  );
}
