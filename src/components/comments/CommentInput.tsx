import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useCommentDraft } from "@/hooks/comments/useCommentDraft";
import { getErrorMessage } from "@/i18n/errorMessages";
import CharacterCounter from "@/ui/CharacterCounter";
import IconButton from "@/ui/IconButton";
import { layoutStyles } from "@/ui/layoutStyles";
import TextField from "@/ui/TextField";
import { countCharacters, MAX_COMMENT_LENGTH } from "@bandi/domain";

const COUNTER_THRESHOLD = MAX_COMMENT_LENGTH * 0.8;

interface Props {
  entryId: string;
  onSent: () => void;
}

export default function CommentInput({ entryId, onSent }: Props): ReactNode {
  const { t } = useTranslation();
  const { body, setBody, sendComment, isSending, error } = useCommentDraft(entryId);
  const isNearLimit = countCharacters(body) > COUNTER_THRESHOLD;

  return (
    <View style={styles.row}>
      <View style={layoutStyles.fill}>
        <TextField
          multiline
          label={t("comments.placeholder")}
          value={body}
          editable={!isSending}
          onChangeText={setBody}
          errorMessage={getErrorMessage(error, t)}
          counter={isNearLimit && <CharacterCounter text={body} maxLength={MAX_COMMENT_LENGTH} />}
        />
      </View>
      <IconButton
        isFilled
        size={52}
        icon="arrow-up"
        label={t("comments.send")}
        isPending={isSending}
        onPress={() => sendComment(onSent)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: "row", gap: 10 } });
