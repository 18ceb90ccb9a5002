import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import Badge from "@/ui/Badge";
import Card from "@/ui/Card";
import Touchable from "@/ui/Touchable";
import type { Comment } from "@bandi/domain";

import CommentContent from "./CommentContent";

interface Props {
  comment: Comment;
  isUnread: boolean;
}

export default function ActivityCard({ comment, isUnread }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Touchable onPress={() => navigation.navigate("PostDetail", { entryId: comment.entryId })}>
      <Card>
        <CommentContent
          comment={comment}
          trailing={isUnread && <Badge variant="tertiary" label={t("activity.new")} />}
        />
      </Card>
    </Touchable>
  );
}
