import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { getErrorMessage } from "@/i18n/errorMessages";
import type { PagedQuery } from "@/lib/queryStatus";

import Button from "../Button";
import ErrorText from "../ErrorText";
import { layoutStyles } from "../layoutStyles";
import QueryFallback from "../states/QueryFallback";
import type { SkeletonShape } from "../states/Skeleton";
import { GAP } from "../theme/metrics";

interface Props {
  query: PagedQuery<unknown>;
  skeletonShape: SkeletonShape;
}

export default function PagedListFooter({ query, skeletonShape }: Props): ReactNode {
  const { t } = useTranslation();

  // The list shows only local items until its first page arrives.
  if (query.pageCount === 0) {
    return (
      <View style={styles.footer}>
        <QueryFallback query={query} skeletonShape={skeletonShape} />
      </View>
    );
  }
  if (!query.hasNextPage) {
    return null;
  }
  return (
    <View style={[styles.footer, layoutStyles.centered]}>
      <ErrorText
        message={query.isPaused ? t("errors.connection") : getErrorMessage(query.error, t)}
      />
      <Button
        label={t("common.showMore")}
        variant="text"
        isPending={query.isFetching}
        onPress={() => query.fetchNextPage()}
      />
    </View>
  );
}

const styles = StyleSheet.create({ footer: { paddingTop: GAP } });
