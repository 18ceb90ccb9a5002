import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useCurrentUser } from "@/hooks/account/useCurrentUser";
import { useMeditation, useUnlockMeditation } from "@/hooks/meditations/useCatalogue";
import { useMeditationLabels } from "@/hooks/meditations/useMeditationLabels";
import { useOpenPlayer } from "@/hooks/player/useOpenPlayer";
import { getErrorMessage } from "@/i18n/errorMessages";
import { joinDetails } from "@/i18n/localizedContent";
import Button from "@/ui/Button";
import CoverImage from "@/ui/CoverImage";
import ErrorText from "@/ui/ErrorText";
import { layoutStyles } from "@/ui/layoutStyles";
import ListGroup from "@/ui/ListGroup";
import ListRow from "@/ui/ListRow";
import { useOverlay } from "@/ui/overlay/OverlayProvider";
import Sheet from "@/ui/overlay/Sheet";
import Text from "@/ui/Text";
import type { Meditation } from "@bandi/domain";

import WattsPill from "../watts/WattsPill";

export default function UnlockSheet({
  meditation: listedMeditation,
}: {
  meditation: Meditation;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { dismissOverlay } = useOverlay();
  const { wattBalance } = useCurrentUser();
  const openPlayer = useOpenPlayer();
  const unlock = useUnlockMeditation();
  // Follows the catalogue, so that a changed price shows.
  const meditation = useMeditation(listedMeditation.id) ?? listedMeditation;
  const { title, category, duration } = useMeditationLabels(meditation);
  const missingWatts = meditation.priceWatts - wattBalance;
  const canAfford = missingWatts <= 0;

  function openWallet(): void {
    dismissOverlay();
    navigation.navigate("Wallet");
  }

  function playMeditation(): void {
    dismissOverlay();
    openPlayer(meditation);
  }

  const header = (
    <View style={layoutStyles.row}>
      <CoverImage coverKey={meditation.coverKey} size={84} />
      <View style={layoutStyles.fill}>
        <Text role="heading" variant="titleLarge">
          {title}
        </Text>
        <Text variant="bodySmall" color="onSurfaceVariant">
          {joinDetails(category, duration, t("unlock.permanent"))}
        </Text>
      </View>
    </View>
  );

  return (
    <Sheet title={title} header={header}>
      <ListGroup>
        <ListRow
          icon="lock-open-variant-outline"
          title={t("unlock.price")}
          trailing={<WattsPill amount={meditation.priceWatts} />}
        />
        <ListRow
          icon="wallet-outline"
          title={t("watts.balance")}
          trailing={<WattsPill amount={wattBalance} />}
        />
      </ListGroup>
      {!canAfford && unlock.isIdle && (
        <Text color="onSurfaceVariant">{t("unlock.missingWatts", { missingWatts })}</Text>
      )}
      <ErrorText message={getErrorMessage(unlock.error, t)} />
      <Button
        label={t("unlock.unlock")}
        variant={canAfford ? "filled" : "outlined"}
        isPending={unlock.isPending}
        onPress={() => unlock.mutate(meditation, { onSuccess: playMeditation })}
      />
      <Button
        label={t("unlock.getWatts")}
        icon="lightning-bolt"
        variant={canAfford ? "outlined" : "filled"}
        onPress={openWallet}
      />
    </Sheet>
  );
}
