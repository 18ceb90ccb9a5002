import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useDeletionToast } from "@/hooks/app/useDeletionToast";
import { useErrorToast } from "@/hooks/app/useErrorToast";
import { useUserId } from "@/hooks/app/useUserScope";
import { useEntryActions } from "@/hooks/entries/useEntryActions";
import ListGroup from "@/ui/ListGroup";
import ListRow from "@/ui/ListRow";
import ConfirmDialog from "@/ui/overlay/ConfirmDialog";
import { useOverlay } from "@/ui/overlay/OverlayProvider";
import Sheet from "@/ui/overlay/Sheet";
import Spinner from "@/ui/Spinner";
import { useShowToast } from "@/ui/toast/ToastProvider";
import type { Entry } from "@bandi/domain";

import SafetyMenu from "../safety/SafetyMenu";

interface Props {
  entry: Entry;
  onDeleted?: () => void;
}

export default function EntryMenu(props: Props): ReactNode {
  const isOwnEntry = props.entry.authorId === useUserId();
  return isOwnEntry ? (
    <OwnEntryMenu {...props} />
  ) : (
    <SafetyMenu targetType="entry" content={props.entry} />
  );
}

function OwnEntryMenu({ entry, onDeleted }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showOverlay, dismissOverlay } = useOverlay();
  const showToast = useShowToast();
  const showDeletion = useDeletionToast();
  const { setEntryLock, deleteEntry } = useEntryActions();

  const locking = useMutation({
    mutationFn: () => setEntryLock(entry.id, true),
    onSuccess: () => showToast(t("entry.lockedToast")),
    onError: useErrorToast(),
  });

  function editEntry(): void {
    dismissOverlay();
    navigation.navigate("Composer", { entryId: entry.id });
  }

  function confirmSharing(): void {
    showOverlay(
      <ConfirmDialog
        title={t("entry.shareTitle")}
        message={t("entry.shareMessage")}
        confirmLabel={t("composer.share")}
        onConfirm={() =>
          setEntryLock(entry.id, false).then(() => showToast(t("entry.sharedToast")))
        }
      />,
    );
  }

  function confirmDeletion(): void {
    showOverlay(
      <ConfirmDialog
        isDestructive
        title={t("entry.deleteTitle")}
        message={t("entry.deleteMessage")}
        confirmLabel={t("common.delete")}
        onConfirm={() => deleteEntry(entry.id).then(showDeletion).then(onDeleted)}
      />,
    );
  }

  return (
    <Sheet title={t("entry.ownMenuTitle")}>
      <ListGroup>
        <ListRow
          icon="pencil-outline"
          title={t("common.edit")}
          trailing={null}
          onPress={editEntry}
        />
        {entry.isLocked ? (
          <ListRow
            icon="lock-open-variant-outline"
            title={t("entry.unlock")}
            trailing={null}
            onPress={confirmSharing}
          />
        ) : (
          <ListRow
            icon="lock-outline"
            title={t("entry.lock")}
            trailing={locking.isPending && <Spinner />}
            onPress={() => locking.mutate(undefined, { onSettled: dismissOverlay })}
          />
        )}
        <ListRow
          isDestructive
          icon="trash-can-outline"
          title={t("common.delete")}
          trailing={null}
          onPress={confirmDeletion}
        />
      </ListGroup>
    </Sheet>
  );
}
