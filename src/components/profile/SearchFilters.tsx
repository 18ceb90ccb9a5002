import { memo, type ReactNode, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { SearchCriteria } from "@/lib/diarySearch";
import { getMostUsedHashtags } from "@/lib/statistics";
import Chip from "@/ui/Chip";
import HorizontalScroller from "@/ui/HorizontalScroller";
import { EMOTIONS, type Entry } from "@bandi/domain";

const MAX_HASHTAG_COUNT = 15;

export type SearchFilterValues = Omit<SearchCriteria, "text">;

interface Props {
  entries: Entry[];
  filters: SearchFilterValues;
  onChange: (filters: SearchFilterValues) => void;
}

export default memo(function SearchFilters({ entries, filters, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const hashtags = useMemo(() => getMostUsedHashtags(entries, MAX_HASHTAG_COUNT), [entries]);

  function renderChip<Key extends keyof SearchFilterValues>(
    key: Key,
    value: SearchFilterValues[Key],
    label: string,
  ): ReactNode {
    const isSelected = filters[key] === value;
    return (
      <Chip
        key={label}
        role="checkbox"
        label={label}
        isSelected={isSelected}
        onPress={() => onChange({ ...filters, [key]: isSelected ? null : value })}
      />
    );
  }

  return (
    <View>
      <HorizontalScroller>
        {EMOTIONS.map((emotion) => renderChip("emotion", emotion, t(`emotions.${emotion}`)))}
      </HorizontalScroller>
      <HorizontalScroller>
        {hashtags.map((hashtag) => renderChip("hashtag", hashtag, `#${hashtag}`))}
      </HorizontalScroller>
    </View>
  );
});
