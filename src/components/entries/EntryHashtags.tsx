import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { layoutStyles } from "@/ui/layoutStyles";
import TextLink from "@/ui/TextLink";

export default function EntryHashtags({ hashtags }: { hashtags: string[] }): ReactNode {
  const navigation = useNavigation();

  if (hashtags.length === 0) {
    return null;
  }
  return (
    <View style={[layoutStyles.wrappingRow, styles.row]}>
      {hashtags.map((hashtag) => (
        <TextLink
          key={hashtag}
          label={`#${hashtag}`}
          onPress={() => navigation.navigate("HashtagFeed", { hashtag })}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { columnGap: 12, marginVertical: -12 } });
