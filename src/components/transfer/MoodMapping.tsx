import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { joinDetails } from "@/i18n/localizedContent";
import type { MoodSummary } from "@/lib/diaryTransfer/types";
import IconCircle from "@/ui/IconCircle";
import ListGroup from "@/ui/ListGroup";
import ListRow from "@/ui/ListRow";
import { useOverlay } from "@/ui/overlay/OverlayProvider";
import Sheet from "@/ui/overlay/Sheet";
import Text from "@/ui/Text";
import type { Emotion } from "@bandi/domain";

import EmotionIcon from "../emotions/EmotionIcon";
import EmotionPicker from "../emotions/EmotionPicker";

interface Props {
  moods: MoodSummary[];
  emotionByMood: Map<string, Emotion>;
  onChange: (emotionByMood: Map<string, Emotion>) => void;
}

export default function MoodMapping({ moods, emotionByMood, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const { showOverlay, dismissOverlay } = useOverlay();

  function mapMood(mood: string, emotion: Emotion): void {
    dismissOverlay();
    onChange(new Map(emotionByMood).set(mood, emotion));
  }

  function openPicker(mood: string): void {
    showOverlay(
      <Sheet title={t("transfer.chooseEmotionFor", { mood })}>
        <EmotionPicker
          selectedEmotion={emotionByMood.get(mood)}
          onChange={(emotion) => mapMood(mood, emotion)}
        />
      </Sheet>,
    );
  }

  return (
    <>
      <Text>{t("transfer.mapMoods")}</Text>
      <ListGroup>
        {moods.map(({ name, rowCount }) => {
          const emotion = emotionByMood.get(name);
          return (
            <ListRow
              key={name}
              leading={
                emotion ? <EmotionIcon emotion={emotion} size={40} /> : <IconCircle name="help" />
              }
              title={name}
              description={joinDetails(
                emotion ? t(`emotions.${emotion}`) : t("transfer.chooseEmotion"),
                t("entry.count", { count: rowCount }),
              )}
              onPress={() => openPicker(name)}
            />
          );
        })}
      </ListGroup>
    </>
  );
}
