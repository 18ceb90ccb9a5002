import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import DiscardDialog from "../overlay/DiscardDialog";
import { useOverlay } from "../overlay/OverlayProvider";
import { useShowToast } from "../toast/ToastProvider";

interface FormStatus {
  isDirty: boolean;
  isSaved: boolean;
}

/** Leaves a form's screen once it is saved, and asks before leaving it with unsaved changes. */
export function useFormExit({ isDirty, isSaved }: FormStatus): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showOverlay } = useOverlay();
  const showToast = useShowToast();

  usePreventRemove(isDirty && !isSaved, ({ data }) =>
    showOverlay(<DiscardDialog onDiscard={() => navigation.dispatch(data.action)} />),
  );

  useEffect(() => {
    if (isSaved) {
      showToast(t("common.saved"));
      navigation.goBack();
    }
  }, [isSaved, navigation, showToast, t]);
}
