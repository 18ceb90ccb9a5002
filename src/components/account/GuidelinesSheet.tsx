import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import Button from "@/ui/Button";
import { useOverlay } from "@/ui/overlay/OverlayProvider";
import Sheet from "@/ui/overlay/Sheet";

import Guidelines from "./Guidelines";

export default function GuidelinesSheet({ onAccept }: { onAccept: () => void }): ReactNode {
  const { t } = useTranslation();
  const { dismissOverlay } = useOverlay();

  function acceptGuidelines(): void {
    dismissOverlay();
    onAccept();
  }

  return (
    <Sheet title={t("guidelines.title")}>
      <Guidelines />
      <Button label={t("guidelines.accept")} onPress={acceptGuidelines} />
    </Sheet>
  );
}
