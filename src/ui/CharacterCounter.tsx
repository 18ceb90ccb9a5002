import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { countCharacters } from "@bandi/domain";

import Text from "./Text";

interface Props {
  text: string;
  maxLength: number;
}

export default function CharacterCounter({ text, maxLength }: Props): ReactNode {
  const { t } = useTranslation();
  const length = countCharacters(text);

  return (
    <Text variant="bodySmall" color={length > maxLength ? "error" : "onSurfaceVariant"}>
      {t("common.characterCount", { length, maxLength })}
    </Text>
  );
}
