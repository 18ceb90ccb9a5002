import type { ReactNode } from "react";
import { View, StyleSheet } from "react-native";
import { Avatar } from "react-native-paper";

import { layoutStyles } from "@/ui/layoutStyles";
import Text from "@/ui/Text";
import { useAppTheme } from "@/ui/theme/theme";
import type { Comment } from "@bandi/domain";

import RelativeTime from "../common/RelativeTime";

interface Props {
  comment: Comment;
  trailing?: ReactNode;
}

export default function CommentContent({ comment, trailing }: Props): ReactNode {
  const { colors, fonts } = useAppTheme();
  const [initial = ""] = comment.authorNickname.toUpperCase();

  return (
    <View style={styles.row}>
      <Avatar.Text
        aria-hidden
        label={initial}
        size={34}
        color={colors.primary}
        maxFontSizeMultiplier={1}
        labelStyle={fonts.labelMedium}
        style={{ backgroundColor: colors.primaryContainer }}
      />
      <View style={layoutStyles.fill}>
        <View style={layoutStyles.row}>
          <View style={[layoutStyles.wrappingRow, layoutStyles.fill]}>
            <Text variant="labelMedium">{comment.authorNickname}</Text>
            <Text variant="bodySmall" color="onSurfaceVariant">
              <RelativeTime timestamp={comment.createdAt} />
            </Text>
          </View>
          {trailing}
        </View>
        <Text style={styles.body}>{comment.body}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 12 },
  // The margin keeps the text clear of the menu button's touch target.
  body: { marginRight: 34 },
});
