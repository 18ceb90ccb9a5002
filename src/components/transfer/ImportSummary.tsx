import sortBy from "lodash/sortBy";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { ImportResult } from "@/hooks/transfer/useDiaryImport";
import type { ParsedDiary } from "@/lib/diaryTransfer/types";
import Button from "@/ui/Button";
import EmptyState from "@/ui/states/EmptyState";

import SkippedRowList, { type ListedSkip } from "./SkippedRowList";

interface Props {
  diary: ParsedDiary;
  results: ImportResult[];
  onClose: () => void;
}

export default function ImportSummary({ diary, results, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const serverSkips = results.flatMap(({ lineNumber, outcome }): ListedSkip[] =>
    outcome === "imported" ? [] : [{ lineNumber, reason: outcome }],
  );
  // Duplicates need no attention, so they go last.
  const skips = sortBy(
    [...diary.skippedRows, ...serverSkips],
    ({ reason }) => reason === "duplicate",
  );

  return (
    <SkippedRowList rows={skips}>
      <EmptyState
        coverKey="dawn"
        title={t("transfer.imported", { count: results.length - serverSkips.length })}
        description={t("transfer.importedDescription")}
      >
        <Button label={t("common.done")} onPress={onClose} />
      </EmptyState>
    </SkippedRowList>
  );
}
