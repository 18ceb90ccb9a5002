import xor from "lodash/xor";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useCurrentUser } from "@/hooks/account/useCurrentUser";
import { useUpdatePreferences } from "@/hooks/account/useUpdatePreferences";
import { useErrorToast } from "@/hooks/app/useErrorToast";
import Button from "@/ui/Button";

export default function FollowHashtagButton({ hashtag }: { hashtag: string }): ReactNode {
  const { t } = useTranslation();
  const { interests } = useCurrentUser();
  const update = useUpdatePreferences();
  const showError = useErrorToast();
  const isFollowing = interests.includes(hashtag);

  function toggleFollowing(): void {
    update.mutate({ interests: xor(interests, [hashtag]) }, { onError: showError });
  }

  return (
    <Button
      isCompact
      variant="outlined"
      icon={isFollowing ? "check" : "plus"}
      label={isFollowing ? t("feed.following") : t("feed.follow")}
      isPending={update.isPending}
      onPress={toggleFollowing}
    />
  );
}
