import { type PropsWithChildren, type ReactNode, useMemo } from "react";
import { useTranslation } from "react-i18next";

import { joinDetails } from "@/i18n/localizedContent";
import type { SkipReason } from "@/lib/diaryTransfer/types";
import GroupedItem from "@/ui/list/GroupedItem";
import VirtualList from "@/ui/list/VirtualList";
import ListRow from "@/ui/ListRow";
import SectionHeading from "@/ui/SectionHeading";
import type { ImportOutcome } from "@bandi/domain";

export interface ListedSkip {
  lineNumber: number;
  reason: SkipReason | Exclude<ImportOutcome, "imported">;
  value?: string;
}

/** `children` scroll with the list, above it. */
export default function SkippedRowList({
  rows,
  children,
}: PropsWithChildren<{ rows: ListedSkip[] }>): ReactNode {
  const { t } = useTranslation();
  const items = useMemo(() => rows.map((row, index) => ({ ...row, id: String(index) })), [rows]);

  return (
    <VirtualList
      data={items}
      ItemSeparatorComponent={null}
      header={
        <>
          {children}
          {rows.length > 0 && (
            <SectionHeading title={t("transfer.skipped", { count: rows.length })} />
          )}
        </>
      }
      renderItem={({ item, index }) => (
        <GroupedItem isFirst={index === 0} isLast={index === items.length - 1}>
          <ListRow
            title={t("transfer.line", { lineNumber: item.lineNumber })}
            description={joinDetails(t(`transfer.skipReasons.${item.reason}`), item.value)}
          />
        </GroupedItem>
      )}
    />
  );
}
