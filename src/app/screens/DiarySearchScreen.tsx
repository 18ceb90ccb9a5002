import { type ReactNode, useDeferredValue, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import SearchResults from "@/components/profile/SearchResults";
import { useWholeDiary } from "@/hooks/entries/useDiary";
import ProgressCard from "@/ui/ProgressCard";
import Screen from "@/ui/screen/Screen";
import ScrollContent from "@/ui/screen/ScrollContent";
import QueryFallback from "@/ui/states/QueryFallback";
import TextField from "@/ui/TextField";
import { SCREEN_MARGIN } from "@/ui/theme/metrics";

export default function DiarySearchScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useWholeDiary();
  const [text, setText] = useState("");
  // A keystroke paints first, and the results follow.
  const deferredText = useDeferredValue(text);
  const { items: entries = [], isComplete, totalCount } = query;

  return (
    <Screen title={t("search.title")}>
      <View style={styles.field}>
        <TextField
          autoFocus
          icon="magnify"
          label={t("search.placeholder")}
          autoCapitalize="none"
          returnKeyType="search"
          value={text}
          onChangeText={setText}
        />
      </View>
      {isComplete ? (
        <SearchResults entries={entries} text={deferredText} />
      ) : (
        <ScrollContent>
          {totalCount !== undefined && (
            <ProgressCard
              label={t("search.loading", { loadedCount: entries.length, totalCount })}
              progress={entries.length / totalCount}
            />
          )}
          <QueryFallback query={query} skeletonShape="card" />
        </ScrollContent>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ field: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 8 } });
