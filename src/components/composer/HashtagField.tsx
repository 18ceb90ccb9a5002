import difference from "lodash/difference";
import union from "lodash/union";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useCurrentUser } from "@/hooks/account/useCurrentUser";
import { useHashtagListField } from "@/hooks/entries/useHashtagListField";
import { usePopularHashtags } from "@/hooks/entries/usePopularHashtags";
import Chip from "@/ui/Chip";
import HorizontalScroller from "@/ui/HorizontalScroller";
import { layoutStyles } from "@/ui/layoutStyles";
import { entryContentSchema } from "@bandi/domain";

import HashtagInput from "../common/HashtagInput";

export default function HashtagField({ trailing }: { trailing: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const field = useHashtagListField(entryContentSchema.shape.hashtags);
  const [hasOpenedInput, setHasOpenedInput] = useState(false);
  const [hasRestoredInput] = useState(field.input !== "");
  const isInputVisible = hasOpenedInput || hasRestoredInput;

  return (
    <>
      <View style={layoutStyles.wrappingRow}>
        {field.hashtags.map((hashtag) => (
          <Chip
            key={hashtag}
            isSelected
            label={`#${hashtag}`}
            accessibilityLabel={t("common.remove", { name: `#${hashtag}` })}
            trailingIcon="close"
            onPress={() => field.removeHashtag(hashtag)}
          />
        ))}
        {!isInputVisible && (
          <Chip
            leadingIcon="plus"
            label={t("composer.hashtag")}
            onPress={() => setHasOpenedInput(true)}
          />
        )}
        {trailing}
      </View>
      {isInputVisible && (
        <HashtagInput label={t("composer.addHashtag")} field={field} autoFocus={hasOpenedInput} />
      )}
      {isInputVisible && (
        <HashtagSuggestions excludedHashtags={field.hashtags} onSelect={field.addHashtag} />
      )}
    </>
  );
}

interface SuggestionsProps {
  excludedHashtags: string[];
  onSelect: (hashtag: string) => void;
}

function HashtagSuggestions({ excludedHashtags, onSelect }: SuggestionsProps): ReactNode {
  const suggestions = union(usePopularHashtags(), useCurrentUser().interests);

  return (
    <HorizontalScroller>
      {difference(suggestions, excludedHashtags).map((hashtag) => (
        <Chip key={hashtag} label={`#${hashtag}`} onPress={() => onSelect(hashtag)} />
      ))}
    </HorizontalScroller>
  );
}
