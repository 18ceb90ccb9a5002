import type { ReactNode } from "react";

import Text from "./Text";
import { useAnnouncement } from "./useAnnouncement";

export default function ErrorText({ message }: { message: string | undefined }): ReactNode {
  useAnnouncement(message);

  if (!message) {
    return null;
  }
  return (
    <Text role="alert" variant="bodySmall" color="error">
      {message}
    </Text>
  );
}
