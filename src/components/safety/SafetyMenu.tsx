import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useBlockActions } from "@/hooks/safety/useBlocks";
import ListGroup from "@/ui/ListGroup";
import ListRow from "@/ui/ListRow";
import ConfirmDialog from "@/ui/overlay/ConfirmDialog";
import { useOverlay } from "@/ui/overlay/OverlayProvider";
import Sheet from "@/ui/overlay/Sheet";
import { useShowToast } from "@/ui/toast/ToastProvider";
import type { Comment, Entry, ReportTarget } from "@bandi/domain";

import ReportSheet from "./ReportSheet";

interface Props {
  targetType: ReportTarget["targetType"];
  content: Entry | Comment;
}

/** The menu of another user's entry or comment. */
export default function SafetyMenu({
  targetType,
  content: { id, authorId, authorNickname: nickname },
}: Props): ReactNode {
  const { t } = useTranslation();
  const { showOverlay } = useOverlay();
  const showToast = useShowToast();
  const { blockUser } = useBlockActions();

  function confirmBlock(): void {
    showOverlay(
      <ConfirmDialog
        isDestructive
        title={t("safety.blockTitle", { nickname })}
        message={t("safety.blockMessage")}
        confirmLabel={t("safety.block")}
        onConfirm={() =>
          blockUser(authorId, nickname).then(() =>
            showToast(t("safety.blockedToast", { nickname })),
          )
        }
      />,
    );
  }

  return (
    <Sheet title={nickname}>
      <ListGroup>
        <ListRow
          icon="flag-outline"
          title={t(`report.title.${targetType}`)}
          onPress={() => showOverlay(<ReportSheet targetType={targetType} targetId={id} />)}
        />
        <ListRow
          icon="account-cancel-outline"
          title={t("safety.blockPerson")}
          onPress={confirmBlock}
        />
      </ListGroup>
    </Sheet>
  );
}
