import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { usePlaybackController, usePlaybackState } from "@/hooks/player/usePlayback";
import { useDateFormatter } from "@/i18n/useDateFormatter";
import { SLEEP_TIMER_MINUTES } from "@/lib/playback/sleepTimer";
import Card from "@/ui/Card";
import Icon from "@/ui/Icon";
import { layoutStyles } from "@/ui/layoutStyles";
import SegmentedControl from "@/ui/SegmentedControl";
import Text from "@/ui/Text";

export default function SleepTimerControl(): ReactNode {
  const { t } = useTranslation();
  const formatDate = useDateFormatter();
  const controller = usePlaybackController();
  const sleepTimer = usePlaybackState("sleepTimer");
  const meditation = usePlaybackState("meditation");

  return (
    <Card>
      <View style={layoutStyles.splitRow}>
        <View style={layoutStyles.compactRow}>
          <Icon name="timer-outline" size={22} />
          <Text role="heading" variant="titleSmall">
            {t("sleepTimer.title")}
          </Text>
        </View>
        {sleepTimer && (
          <Text variant="bodySmall" color="onSurfaceVariant">
            {meditation
              ? t("sleepTimer.endsAt", { time: formatDate(sleepTimer.endsAt, "time") })
              : t("sleepTimer.startsWithPlayback")}
          </Text>
        )}
      </View>
      <SegmentedControl
        values={[null, ...SLEEP_TIMER_MINUTES]}
        selectedValue={sleepTimer?.durationMin ?? null}
        getLabel={(minuteCount) =>
          minuteCount ? t("time.minutes", { minuteCount }) : t("common.off")
        }
        onChange={(durationMin) => controller.setSleepTimer(durationMin)}
      />
    </Card>
  );
}
