import { type ReactNode, type Ref, useState } from "react";
import { StyleSheet, TextInput, type TextInputProps, View } from "react-native";

import ErrorText from "./ErrorText";
import Icon, { type IconName } from "./Icon";
import { layoutStyles } from "./layoutStyles";
import Text from "./Text";
import { useAppTheme } from "./theme/theme";

/** There is no `maxLength`: limiting the text during input breaks Hangul composition. */
export interface TextFieldProps extends Omit<TextInputProps, "maxLength" | "onFocus" | "onBlur"> {
  label: string;
  /** Shows the label above the field and not as its placeholder. */
  isLabelAbove?: boolean;
  icon?: IconName;
  trailing?: ReactNode;
  hint?: string;
  errorMessage?: string;
  counter?: ReactNode;
  ref?: Ref<TextInput>;
}

export default function TextField({
  label,
  isLabelAbove = false,
  icon,
  trailing,
  hint,
  errorMessage,
  counter,
  style,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { colors, fonts, dark } = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.primary : colors.outline;
  const borderColor = errorMessage ? colors.error : validBorderColor;
  const isEmphasized = isFocused || errorMessage !== undefined;

  return (
    <View style={styles.field}>
      {isLabelAbove && (
        <Text aria-hidden variant="labelMedium">
          {label}
        </Text>
      )}
      <View
        style={[
          styles.box,
          { backgroundColor: colors.surface, borderColor },
          isEmphasized && { boxShadow: `inset 0 0 0 1px ${borderColor}` },
        ]}
      >
        {icon && <Icon name={icon} size={22} />}
        <TextInput
          aria-label={label}
          placeholder={isLabelAbove ? undefined : label}
          placeholderTextColor={colors.onSurfaceVariant}
          cursorColor={colors.primary}
          keyboardAppearance={dark ? "dark" : "light"}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[
            styles.input,
            { color: colors.onSurface, fontFamily: fonts.bodyMedium.fontFamily },
            style,
          ]}
          {...inputProps}
        />
        {trailing}
      </View>
      {(errorMessage ?? hint ?? counter) && (
        <View style={layoutStyles.row}>
          <View style={layoutStyles.fill}>
            <ErrorText message={errorMessage} />
            {!errorMessage && hint && (
              <Text variant="bodySmall" color="onSurfaceVariant">
                {hint}
              </Text>
            )}
          </View>
          {counter}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingLeft: 16,
    paddingRight: 6,
    borderWidth: 1,
    borderRadius: 16,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    maxHeight: 130,
    paddingTop: 14,
    paddingBottom: 14,
    paddingHorizontal: 0,
    fontSize: 16,
  },
});
