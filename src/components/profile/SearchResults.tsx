import { memo, type ReactNode, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { indexEntries, searchEntries } from "@/lib/diarySearch";
import VirtualList from "@/ui/list/VirtualList";
import EmptyState from "@/ui/states/EmptyState";
import Text from "@/ui/Text";
import type { Entry } from "@bandi/domain";

import SearchFilters, { type SearchFilterValues } from "./SearchFilters";
import EntryCard from "../entries/EntryCard";

interface Props {
  entries: Entry[];
  text: string;
}

export default memo(function SearchResults({ entries, text }: Props): ReactNode {
  const { t } = useTranslation();
  const [filters, setFilters] = useState<SearchFilterValues>({ emotion: null, hashtag: null });
  const index = useMemo(() => indexEntries(entries), [entries]);
  const results = useMemo(() => searchEntries(index, { ...filters, text }), [index, filters, text]);

  return (
    <VirtualList
      data={results}
      renderItem={({ item }) => <EntryCard entry={item} hasReactions={false} />}
      header={
        <>
          <SearchFilters entries={entries} filters={filters} onChange={setFilters} />
          <Text variant="bodySmall" color="onSurfaceVariant" aria-live="polite">
            {t("entry.count", { count: results.length })}
          </Text>
        </>
      }
      ListEmptyComponent={
        <EmptyState
          coverKey="forest"
          title={t("search.empty")}
          description={t("search.emptyDescription")}
        />
      }
    />
  );
});
