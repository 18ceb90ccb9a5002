import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useDiaryImport } from "@/hooks/transfer/useDiaryImport";
import { getErrorMessage } from "@/i18n/errorMessages";
import type { MoodSummary, ParsedDiary } from "@/lib/diaryTransfer/types";
import Button from "@/ui/Button";
import Notice from "@/ui/Notice";
import ProgressCard from "@/ui/ProgressCard";
import SectionHeading from "@/ui/SectionHeading";
import type { Emotion } from "@bandi/domain";

import ImportSummary from "./ImportSummary";
import MoodMapping from "./MoodMapping";
import SkippedRowList from "./SkippedRowList";

interface Props {
  diary: ParsedDiary;
  onClose: () => void;
}

function getSuggestedEmotions(moods: MoodSummary[]): Map<string, Emotion> {
  return new Map(
    moods.flatMap(({ name, suggestedEmotion }) =>
      suggestedEmotion ? [[name, suggestedEmotion]] : [],
    ),
  );
}

export default function ImportPreview({ diary, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { upload, progress } = useDiaryImport(diary);
  const [emotionByMood, setEmotionByMood] = useState(() => getSuggestedEmotions(diary.moods));
  const canImport = diary.rows.length > 0 && emotionByMood.size === diary.moods.length;

  if (upload.isSuccess) {
    return <ImportSummary diary={diary} results={upload.data} onClose={onClose} />;
  }
  return (
    <SkippedRowList rows={diary.skippedRows}>
      <SectionHeading
        title={t("transfer.found", { count: diary.rows.length })}
        description={t("transfer.previewDescription")}
      />
      {upload.isPending ? (
        <ProgressCard
          label={t("transfer.importing", { percentage: Math.round(progress * 100) })}
          progress={progress}
        />
      ) : (
        <>
          {diary.moods.length > 0 && (
            <MoodMapping
              moods={diary.moods}
              emotionByMood={emotionByMood}
              onChange={setEmotionByMood}
            />
          )}
          {upload.error && (
            <Notice
              isError
              message={t("transfer.interrupted", { cause: getErrorMessage(upload.error, t) })}
            />
          )}
          <Button
            label={t("transfer.import")}
            isDisabled={!canImport}
            onPress={() => upload.mutate(emotionByMood)}
          />
          <Button label={t("common.cancel")} variant="text" onPress={onClose} />
        </>
      )}
    </SkippedRowList>
  );
}
