import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useHelplineRegion } from "@/hooks/safety/useHelplineRegion";
import { getLocalizedTitle } from "@/i18n/localizedContent";
import { dialPhoneNumber } from "@/services/device/links";
import Chip from "@/ui/Chip";
import type { IconName } from "@/ui/Icon";
import IconCircle from "@/ui/IconCircle";
import { layoutStyles } from "@/ui/layoutStyles";
import ListGroup from "@/ui/ListGroup";
import ListRow from "@/ui/ListRow";
import Notice from "@/ui/Notice";
import OptionSheet from "@/ui/overlay/OptionSheet";
import { useOverlay } from "@/ui/overlay/OverlayProvider";
import Text from "@/ui/Text";
import { useShowToast } from "@/ui/toast/ToastProvider";

export default function HelplineList(): ReactNode {
  const { t, i18n } = useTranslation();
  const { showOverlay } = useOverlay();
  const { regions, region, selectRegion } = useHelplineRegion();
  const regionSheet = (
    <OptionSheet
      title={t("crisisHelp.chooseCountry")}
      values={regions}
      selectedValue={region}
      getLabel={(value) => getLocalizedTitle(value, i18n.language)}
      onChange={selectRegion}
    />
  );

  return (
    <>
      <View style={layoutStyles.splitRow}>
        <Text role="heading" variant="titleSmall">
          {t("crisisHelp.helplines")}
        </Text>
        <Chip
          label={region ? getLocalizedTitle(region, i18n.language) : t("crisisHelp.chooseCountry")}
          trailingIcon="menu-down"
          onPress={() => showOverlay(regionSheet)}
        />
      </View>
      {region ? (
        <ListGroup>
          {region.helplines.map((helpline) => (
            <PhoneRow
              key={helpline.phoneNumber}
              icon="lifebuoy"
              title={getLocalizedTitle(helpline, i18n.language)}
              phoneNumber={helpline.phoneNumber}
            />
          ))}
          <PhoneRow
            icon="ambulance"
            title={t("crisisHelp.emergency")}
            phoneNumber={region.emergencyNumber}
          />
        </ListGroup>
      ) : (
        <Notice icon="earth" message={t("crisisHelp.unknownRegion")} />
      )}
    </>
  );
}

interface PhoneRowProps {
  icon: IconName;
  title: string;
  phoneNumber: string;
}

function PhoneRow({ icon, title, phoneNumber }: PhoneRowProps): ReactNode {
  const { t } = useTranslation();
  const showToast = useShowToast();

  return (
    <ListRow
      icon={icon}
      title={title}
      description={t("crisisHelp.hours", { phoneNumber })}
      aria-label={t("crisisHelp.call", { title, phoneNumber })}
      trailing={<IconCircle name="phone" size={46} isFilled />}
      onPress={() =>
        dialPhoneNumber(phoneNumber).catch(() =>
          showToast(t("crisisHelp.cannotDial", { phoneNumber })),
        )
      }
    />
  );
}
