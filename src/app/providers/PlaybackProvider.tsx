import type { PropsWithChildren, ReactNode } from "react";

import { useUserScope } from "@/hooks/app/useUserScope";
import { useCreatePlaybackController } from "@/hooks/player/useCreatePlaybackController";
import { PlaybackControllerContext } from "@/hooks/player/usePlayback";

function ControllerProvider({ children }: PropsWithChildren): ReactNode {
  return (
    <PlaybackControllerContext value={useCreatePlaybackController()}>
      {children}
    </PlaybackControllerContext>
  );
}

/** A visitor has no player. */
export default function PlaybackProvider({ children }: PropsWithChildren): ReactNode {
  const { userId } = useUserScope();
  return userId === null ? children : <ControllerProvider>{children}</ControllerProvider>;
}
