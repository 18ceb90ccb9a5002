import union from "lodash/union";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useHashtagListField } from "@/hooks/entries/useHashtagListField";
import { usePopularHashtags } from "@/hooks/entries/usePopularHashtags";
import Chip from "@/ui/Chip";
import { layoutStyles } from "@/ui/layoutStyles";
import { interestsSchema } from "@bandi/domain";

import HashtagInput from "../common/HashtagInput";

export default function InterestPicker(): ReactNode {
  const { t } = useTranslation();
  const field = useHashtagListField(interestsSchema);
  const popularHashtags = usePopularHashtags();
  // Keeps a deselected interest in view, so that it can be selected again.
  const [initialInterests] = useState(field.hashtags);
  const hashtags = union(
    t("interests.suggestions", { returnObjects: true }),
    popularHashtags,
    initialInterests,
    field.hashtags,
  );

  return (
    <>
      <View style={layoutStyles.wrappingRow}>
        {hashtags.map((hashtag) => {
          const isSelected = field.hashtags.includes(hashtag);
          return (
            <Chip
              key={hashtag}
              role="checkbox"
              label={`#${hashtag}`}
              isSelected={isSelected}
              onPress={() =>
                isSelected ? field.removeHashtag(hashtag) : field.addHashtag(hashtag)
              }
            />
          );
        })}
      </View>
      <HashtagInput label={t("interests.addOwn")} field={field} />
    </>
  );
}
