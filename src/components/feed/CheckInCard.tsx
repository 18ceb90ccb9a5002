import { useNavigation } from "@react-navigation/native";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useTodaysRewards } from "@/hooks/watts/useWallet";
import { playHaptic } from "@/services/device/haptics";
import Badge from "@/ui/Badge";
import Card from "@/ui/Card";
import HorizontalScroller from "@/ui/HorizontalScroller";
import { layoutStyles } from "@/ui/layoutStyles";
import Text from "@/ui/Text";
import { MIN_TOUCH_SIZE } from "@/ui/theme/metrics";
import Touchable from "@/ui/Touchable";
import { type Emotion, EMOTIONS, getRewardAmount } from "@bandi/domain";

import EmotionIcon from "../emotions/EmotionIcon";

export default memo(function CheckInCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const rewardAmount = getRewardAmount(useTodaysRewards(), "entry");

  function openComposer(emotion: Emotion): void {
    playHaptic();
    navigation.navigate("Composer", { preset: { emotion } });
  }

  return (
    <Card color="primaryContainer">
      <View style={layoutStyles.row}>
        <Text role="heading" variant="titleMedium" style={layoutStyles.fill}>
          {t("feed.checkIn")}
        </Text>
        {rewardAmount > 0 && (
          <Badge variant="tertiary" icon="lightning-bolt" label={`+${rewardAmount}`} />
        )}
      </View>
      <HorizontalScroller>
        {EMOTIONS.map((emotion) => (
          <Touchable
            key={emotion}
            aria-label={t(`emotions.${emotion}`)}
            onPress={() => openComposer(emotion)}
          >
            <EmotionIcon emotion={emotion} size={MIN_TOUCH_SIZE} />
          </Touchable>
        ))}
      </HorizontalScroller>
    </Card>
  );
});
