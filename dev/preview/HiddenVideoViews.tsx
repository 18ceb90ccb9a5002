import { VideoView } from "expo-video";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { AudioPlayers } from "@/services/Services";

/** In a browser, expo-video plays only through a mounted view. */
export default function HiddenVideoViews({ players }: { players: AudioPlayers }): ReactNode {
  return (
    <View style={styles.hidden}>
      <VideoView player={players.main} nativeControls={false} />
      <VideoView player={players.background} nativeControls={false} />
    </View>
  );
}

const styles = StyleSheet.create({ hidden: { display: "none" } });
