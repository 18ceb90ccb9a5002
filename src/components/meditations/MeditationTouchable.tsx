import type { PropsWithChildren, ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";

import { useOpenPlayer } from "@/hooks/player/useOpenPlayer";
import { useOverlay } from "@/ui/overlay/OverlayProvider";
import Touchable from "@/ui/Touchable";
import type { Meditation } from "@bandi/domain";

import UnlockSheet from "./UnlockSheet";

export interface CatalogueItemProps {
  meditation: Meditation;
  isUnlocked: boolean;
}

interface Props extends PropsWithChildren<CatalogueItemProps> {
  style?: StyleProp<ViewStyle>;
}

/** Plays an unlocked meditation, and offers to unlock a locked one. */
export default function MeditationTouchable({
  meditation,
  isUnlocked,
  ...touchableProps
}: Props): ReactNode {
  const openPlayer = useOpenPlayer();
  const { showOverlay } = useOverlay();

  function handlePress(): void {
    if (isUnlocked) {
      openPlayer(meditation);
    } else {
      showOverlay(<UnlockSheet meditation={meditation} />);
    }
  }

  return <Touchable onPress={handlePress} {...touchableProps} />;
}
