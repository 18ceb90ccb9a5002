import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import AppearanceCard from "@/components/settings/AppearanceCard";
import DeleteAccountDialog from "@/components/settings/DeleteAccountDialog";
import NicknameSheet from "@/components/settings/NicknameSheet";
import ReminderSettings from "@/components/settings/ReminderSettings";
import SignOutDialog from "@/components/settings/SignOutDialog";
import { LANGUAGES } from "@/constants/settingsOptions";
import { useAppLockSetting } from "@/hooks/account/useAppLock";
import { useCurrentUser } from "@/hooks/account/useCurrentUser";
import { useSetting } from "@/hooks/app/useSetting";
import ListGroup from "@/ui/ListGroup";
import ListRow from "@/ui/ListRow";
import OptionRow from "@/ui/OptionRow";
import { useOverlay } from "@/ui/overlay/OverlayProvider";
import Screen from "@/ui/screen/Screen";
import ScrollContent from "@/ui/screen/ScrollContent";
import SwitchRow from "@/ui/SwitchRow";

import type { RootStackScreenProps } from "../navigation/types";

export default function SettingsScreen({
  navigation,
}: RootStackScreenProps<"Settings">): ReactNode {
  const { t } = useTranslation();
  const { showOverlay } = useOverlay();
  const { nickname, interests } = useCurrentUser();
  const [language, setLanguage] = useSetting("language");
  const [isAppLockEnabled, setIsAppLockEnabled] = useAppLockSetting();

  return (
    <Screen title={t("settings.title")}>
      <ScrollContent>
        <ListGroup>
          <ListRow
            icon="account-outline"
            title={t("nickname.label")}
            description={nickname}
            onPress={() => showOverlay(<NicknameSheet />)}
          />
          <ListRow
            icon="pound"
            title={t("interests.title")}
            description={interests.join(", ")}
            onPress={() => navigation.navigate("Interests")}
          />
          <OptionRow
            icon="translate"
            title={t("settings.language")}
            values={[null, ...LANGUAGES]}
            selectedValue={language}
            getLabel={(value) => t(`settings.languages.${value ?? "auto"}`)}
            onChange={setLanguage}
          />
        </ListGroup>
        <ReminderSettings />
        <ListGroup>
          <SwitchRow
            icon="fingerprint"
            title={t("appLock.title")}
            isOn={isAppLockEnabled}
            onChange={setIsAppLockEnabled}
          />
          <ListRow
            icon="account-cancel-outline"
            title={t("safety.blockedTitle")}
            onPress={() => navigation.navigate("BlockedUsers")}
          />
          <ListRow
            icon="volume-off"
            title={t("safety.mutedTitle")}
            onPress={() => navigation.navigate("MutedTerms")}
          />
          <ListRow
            icon="tray-arrow-down"
            title={t("transfer.title")}
            onPress={() => navigation.navigate("DiaryTransfer")}
          />
        </ListGroup>
        <AppearanceCard />
        <ListGroup>
          <ListRow
            icon="logout"
            title={t("settings.signOut")}
            trailing={null}
            onPress={() => showOverlay(<SignOutDialog />)}
          />
          <ListRow
            isDestructive
            icon="trash-can-outline"
            title={t("settings.deleteAccount")}
            trailing={null}
            onPress={() => showOverlay(<DeleteAccountDialog />)}
          />
        </ListGroup>
      </ScrollContent>
    </Screen>
  );
}
