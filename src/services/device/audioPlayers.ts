import { createVideoPlayer, type VideoPlayer } from "expo-video";

import type { AudioPlayers } from "../Services";

function createAudioPlayer(): VideoPlayer {
  const player = createVideoPlayer(null);
  player.staysActiveInBackground = true;
  player.audioMixingMode = "auto";
  player.keepScreenOnWhilePlaying = false;
  return player;
}

export function createAudioPlayers(): AudioPlayers {
  return { main: createAudioPlayer(), background: createAudioPlayer() };
}
