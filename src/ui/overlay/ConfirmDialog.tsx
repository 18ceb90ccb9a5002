import { useMutation } from "@tanstack/react-query";
import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { getErrorMessage } from "@/i18n/errorMessages";

import Button from "../Button";
import Card from "../Card";
import ErrorText from "../ErrorText";
import Text from "../Text";
import { GAP } from "../theme/metrics";
import { useAnnouncement } from "../useAnnouncement";
import { useOverlay } from "./OverlayProvider";

interface Props extends PropsWithChildren {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  /** The dialog closes when the promise resolves, and shows the error when it rejects. */
  onConfirm: () => Promise<unknown>;
}

export default function ConfirmDialog({
  title,
  message,
  confirmLabel,
  isDestructive = false,
  onConfirm,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { dismissOverlay } = useOverlay();
  const confirmation = useMutation({ mutationFn: () => onConfirm() });
  useAnnouncement(title);

  return (
    <View style={[styles.frame, { marginBottom: insets.bottom }]}>
      <Card role="alertdialog" aria-label={title} style={styles.dialog}>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <Text role="heading" variant="titleLarge">
            {title}
          </Text>
          <Text color="onSurfaceVariant">{message}</Text>
          {children}
          <ErrorText message={getErrorMessage(confirmation.error, t)} />
          <View style={styles.actions}>
            <Button
              label={confirmLabel}
              variant={isDestructive ? "destructive" : "filled"}
              isPending={confirmation.isPending}
              onPress={() => confirmation.mutate(undefined, { onSuccess: dismissOverlay })}
            />
            <Button label={t("common.cancel")} variant="text" onPress={dismissOverlay} />
          </View>
        </ScrollView>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    justifyContent: "center",
    paddingHorizontal: 24,
    paddingBottom: 24,
    pointerEvents: "box-none",
  },
  dialog: { flexShrink: 1, padding: 0, borderRadius: 28 },
  content: { gap: GAP, padding: 24, paddingBottom: 12 },
  actions: { gap: 4, marginTop: 8 },
});
