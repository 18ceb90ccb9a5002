import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useIsNicknameFree } from "@/hooks/account/useNickname";
import CharacterCounter from "@/ui/CharacterCounter";
import FormTextField from "@/ui/FormTextField";
import Icon from "@/ui/Icon";
import { MAX_NICKNAME_LENGTH } from "@bandi/domain";

export default function NicknameField(): ReactNode {
  const { t } = useTranslation();
  const nickname = useWatch<{ nickname: string }, "nickname">({ name: "nickname" });
  const isFree = useIsNicknameFree(nickname);

  return (
    <FormTextField
      name="nickname"
      label={t("nickname.label")}
      autoCapitalize="none"
      autoCorrect={false}
      hint={isFree ? t("nickname.free") : t("nickname.hint")}
      errorMessage={isFree === false ? t("refusals.nickname-taken") : undefined}
      counter={<CharacterCounter text={nickname} maxLength={MAX_NICKNAME_LENGTH} />}
      trailing={
        <View style={styles.mark}>
          {isFree && <Icon name="check-circle" size={22} color="primary" />}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ mark: { paddingRight: 10 } });
