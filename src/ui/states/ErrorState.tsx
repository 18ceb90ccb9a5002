import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import Button from "../Button";
import EmptyState from "./EmptyState";

interface Props {
  isOffline: boolean;
  onRetry: () => void;
}

export default function ErrorState({ isOffline, onRetry }: Props): ReactNode {
  const { t } = useTranslation();
  const state = isOffline ? "offline" : "error";

  return (
    <EmptyState
      coverKey={isOffline ? "night" : "rain"}
      title={t(`states.${state}.title`)}
      description={t(`states.${state}.description`)}
    >
      <Button label={t("common.retry")} icon="refresh" variant="outlined" onPress={onRetry} />
    </EmptyState>
  );
}
