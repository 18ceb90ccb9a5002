import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useCurrentUser } from "@/hooks/account/useCurrentUser";
import Chip from "@/ui/Chip";
import HorizontalScroller from "@/ui/HorizontalScroller";

export default function InterestChips(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { interests } = useCurrentUser();

  return (
    <HorizontalScroller>
      <Chip
        leadingIcon="pencil-outline"
        label={t("common.edit")}
        accessibilityLabel={t("interests.edit")}
        onPress={() => navigation.navigate("Interests")}
      />
      {interests.map((hashtag) => (
        <Chip
          key={hashtag}
          label={`#${hashtag}`}
          onPress={() => navigation.navigate("HashtagFeed", { hashtag })}
        />
      ))}
    </HorizontalScroller>
  );
}
