import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { usePlaybackController, usePlaybackState } from "@/hooks/player/usePlayback";
import { formatPlaybackTime } from "@/lib/playback/captions";
import { layoutStyles } from "@/ui/layoutStyles";
import Slider from "@/ui/Slider";
import Text from "@/ui/Text";

interface Drag {
  /** The slider's `value` stays at this during a drag, so that playback does not move the thumb. */
  startSec: number;
  currentSec: number;
}

export default function PlaybackProgress({ durationSec }: { durationSec: number }): ReactNode {
  const { t } = useTranslation();
  const controller = usePlaybackController();
  const positionSec = usePlaybackState("positionSec");
  const [drag, setDrag] = useState<Drag | null>(null);
  const elapsedSec = Math.floor(drag?.currentSec ?? positionSec);

  /** A screen reader changes the value without a drag. */
  function changeValue(currentSec: number): void {
    if (drag) {
      setDrag({ ...drag, currentSec });
    } else {
      controller.seekTo(currentSec);
    }
  }

  function finishDrag(targetSec: number): void {
    controller.seekTo(targetSec);
    setDrag(null);
  }

  return (
    <View>
      <Slider
        label={t("player.position")}
        value={drag?.startSec ?? positionSec}
        valueText={formatPlaybackTime(elapsedSec)}
        maximumValue={durationSec}
        onSlidingStart={() => setDrag({ startSec: positionSec, currentSec: positionSec })}
        onValueChange={changeValue}
        onSlidingComplete={finishDrag}
      />
      <View style={[layoutStyles.splitRow, styles.times]}>
        <Text variant="bodySmall" color="onSurfaceVariant">
          {formatPlaybackTime(elapsedSec)}
        </Text>
        <Text variant="bodySmall" color="onSurfaceVariant">
          −{formatPlaybackTime(durationSec - elapsedSec)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ times: { marginTop: -8, pointerEvents: "none" } });
