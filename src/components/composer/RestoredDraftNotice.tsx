import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import Notice from "@/ui/Notice";
import DiscardDialog from "@/ui/overlay/DiscardDialog";
import { useOverlay } from "@/ui/overlay/OverlayProvider";
import TextLink from "@/ui/TextLink";

export default function RestoredDraftNotice({ onDiscard }: { onDiscard: () => void }): ReactNode {
  const { t } = useTranslation();
  const { showOverlay } = useOverlay();

  return (
    <Notice icon="history" message={t("composer.draftRestored")}>
      <TextLink
        label={t("composer.discardDraft")}
        onPress={() => showOverlay(<DiscardDialog onDiscard={onDiscard} />)}
      />
    </Notice>
  );
}
