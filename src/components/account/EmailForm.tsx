import { useMutation } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";
import { FormProvider, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useServices } from "@/hooks/app/useServices";
import { getErrorMessage } from "@/i18n/errorMessages";
import { signInSchema, signUpSchema } from "@/lib/credentialSchemas";
import { createFormResolver } from "@/lib/formResolver";
import type { EmailCredentials } from "@/services/firebase/AuthService";
import Button from "@/ui/Button";
import FormTextField from "@/ui/FormTextField";
import IconButton from "@/ui/IconButton";
import { useOverlay } from "@/ui/overlay/OverlayProvider";
import SegmentedControl from "@/ui/SegmentedControl";
import TextLink from "@/ui/TextLink";

import EmailField from "./EmailField";
import PasswordResetSheet from "./PasswordResetSheet";

const MODES = ["signIn", "signUp"] as const;
type Mode = (typeof MODES)[number];

export default function EmailForm(): ReactNode {
  const { t } = useTranslation();
  const { auth } = useServices();
  const { showOverlay } = useOverlay();
  const [mode, setMode] = useState<Mode>("signIn");
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const isSignUp = mode === "signUp";

  const form = useForm({
    defaultValues: { email: "", password: "" },
    resolver: createFormResolver(isSignUp ? signUpSchema : signInSchema),
  });
  const submission = useMutation({
    mutationFn: (credentials: EmailCredentials) =>
      isSignUp ? auth.signUpWithEmail(credentials) : auth.signInWithEmail(credentials),
  });
  const submitForm = form.handleSubmit((credentials) => submission.mutate(credentials));

  function changeMode(nextMode: Mode): void {
    setMode(nextMode);
    form.clearErrors();
    submission.reset();
  }

  return (
    <FormProvider {...form}>
      <SegmentedControl
        values={MODES}
        selectedValue={mode}
        getLabel={(value) => t(`welcome.${value}`)}
        onChange={changeMode}
      />
      <EmailField
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus("password")}
      />
      <FormTextField
        name="password"
        label={t("welcome.password")}
        icon="lock-outline"
        hint={isSignUp ? t("validation.password-too-short") : undefined}
        errorMessage={getErrorMessage(submission.error, t)}
        secureTextEntry={!isPasswordVisible}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete={isSignUp ? "new-password" : "current-password"}
        returnKeyType="go"
        onSubmitEditing={() => submitForm()}
        trailing={
          <IconButton
            icon={isPasswordVisible ? "eye-off-outline" : "eye-outline"}
            color="onSurfaceVariant"
            label={isPasswordVisible ? t("welcome.hidePassword") : t("welcome.showPassword")}
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
          />
        }
      />
      {!isSignUp && (
        <View style={styles.resetLink}>
          <TextLink
            label={t("welcome.forgotPassword")}
            onPress={() =>
              showOverlay(<PasswordResetSheet initialEmail={form.getValues("email")} />)
            }
          />
        </View>
      )}
      <Button
        label={t(`welcome.${mode}`)}
        isPending={submission.isPending}
        onPress={() => submitForm()}
      />
    </FormProvider>
  );
}

const styles = StyleSheet.create({ resetLink: { alignItems: "flex-end", marginVertical: -12 } });
