import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useErrorToast } from "@/hooks/app/useErrorToast";
import { useModerationMutation, useTargetDetails } from "@/hooks/moderation/useModeration";
import type { ReportGroup } from "@/lib/reportGroups";
import Badge from "@/ui/Badge";
import Button from "@/ui/Button";
import Card from "@/ui/Card";
import { type ModerationAction, type ModerationTarget, REPORT_REASONS } from "@bandi/domain";

import TargetContent from "./TargetContent";

interface Props {
  target: ModerationTarget;
  /** Given for a target with open reports. A target without them can only be restored. */
  reasonCounts?: ReportGroup["reasonCounts"];
}

export default function ModerationCard({ target, reasonCounts }: Props): ReactNode {
  const { t } = useTranslation();
  const showError = useErrorToast();
  const detailsQuery = useTargetDetails(target);
  const resolution = useModerationMutation("resolveReports");
  const isHidden = !reasonCounts || detailsQuery.data?.content?.status === "hidden";
  const reasons = REPORT_REASONS.filter((reason) => reasonCounts?.[reason]);
  const { targetType, targetId } = target;

  function renderAction(action: ModerationAction): ReactNode {
    return (
      <Button
        label={t(`moderation.actions.${action}`)}
        variant={action === "hide" ? "filled" : "outlined"}
        isDisabled={resolution.isPending}
        isPending={resolution.isPending && resolution.variables.action === action}
        onPress={() => resolution.mutate({ targetType, targetId, action }, { onError: showError })}
        style={styles.action}
      />
    );
  }

  return (
    <Card testID="moderation-card">
      {reasonCounts && (reasonCounts.self_harm_concern || isHidden) && (
        <View style={styles.row}>
          {reasonCounts.self_harm_concern && (
            <Badge variant="error" label={t("moderation.checkFirst")} />
          )}
          {isHidden && <Badge variant="error" label={t("moderation.hiddenAutomatically")} />}
        </View>
      )}
      <TargetContent detailsQuery={detailsQuery} />
      {reasonCounts && (
        <View style={styles.row}>
          {reasons.map((reason) => (
            <Badge
              key={reason}
              label={`${t(`report.reasons.${reason}`)} · ${reasonCounts[reason]}`}
            />
          ))}
        </View>
      )}
      <View style={styles.row}>
        {renderAction(isHidden ? "restore" : "dismiss")}
        {reasonCounts && renderAction("hide")}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  action: { flexGrow: 1, minWidth: "48%" },
});
