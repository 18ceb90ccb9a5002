import { useTranslation } from "react-i18next";

import { getLocalizedTitle } from "@/i18n/localizedContent";
import { isLooping, type Meditation } from "@bandi/domain";

interface MeditationLabels {
  title: string;
  /** The genre of a sound, or the kind of a guided meditation. */
  category: string;
  duration: string;
  credit: string | null;
}

export function useMeditationLabels(meditation: Meditation): MeditationLabels {
  const { t, i18n } = useTranslation();
  const { kind, genre, durationSec, composerName } = meditation;

  return {
    title: getLocalizedTitle(meditation, i18n.language),
    category: genre ? t(`meditation.genres.${genre}`) : t(`meditation.kinds.${kind}`),
    duration: isLooping(meditation)
      ? t("meditation.loops")
      : t("time.minutes", { minuteCount: Math.round(durationSec / 60) }),
    credit: composerName && t("meditation.credit", { composerName }),
  };
}
