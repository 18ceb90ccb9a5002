import { VideoView } from "expo-video";
import { type ReactNode, useEffect } from "react";
import { StyleSheet, View } from "react-native";

import type { AudioPlayers } from "@/services/Services";

/** expo-video's web player drops the promise of `play()`. Its events report the same failures. */
function ignorePlayRejection(event: PromiseRejectionEvent): void {
  if (
    event.reason instanceof DOMException &&
    ["AbortError", "NotSupportedError"].includes(event.reason.name)
  ) {
    event.preventDefault();
  }
}

/** In a browser, expo-video plays only through a mounted view. */
export default function HiddenVideoViews({ players }: { players: AudioPlayers }): ReactNode {
  useEffect(() => {
    addEventListener("unhandledrejection", ignorePlayRejection);
    return () => removeEventListener("unhandledrejection", ignorePlayRejection);
  }, []);

  return (
    <View style={styles.hidden}>
      <VideoView player={players.main} nativeControls={false} />
      <VideoView player={players.background} nativeControls={false} />
    </View>
  );
}

const styles = StyleSheet.create({ hidden: { display: "none" } });
