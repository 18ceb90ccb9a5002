import type { ReactNode } from "react";
import { FormProvider, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import GuidelinesSheet from "@/components/account/GuidelinesSheet";
import InterestPicker from "@/components/account/InterestPicker";
import NicknameField from "@/components/account/NicknameField";
import SignOutLink from "@/components/account/SignOutLink";
import EmotionIcon from "@/components/emotions/EmotionIcon";
import { QUERY_KEYS } from "@/hooks/app/queryKeys";
import { useCallableMutation } from "@/hooks/app/useCallableMutation";
import { getErrorMessage } from "@/i18n/errorMessages";
import { createFormResolver } from "@/lib/formResolver";
import { onboardingFormSchema } from "@/lib/profileForms";
import Button from "@/ui/Button";
import ErrorText from "@/ui/ErrorText";
import { layoutStyles } from "@/ui/layoutStyles";
import { useOverlay } from "@/ui/overlay/OverlayProvider";
import Screen from "@/ui/screen/Screen";
import ScrollContent from "@/ui/screen/ScrollContent";
import SectionHeading from "@/ui/SectionHeading";
import Text from "@/ui/Text";
import { EMOTIONS } from "@bandi/domain";

export default function OnboardingScreen(): ReactNode {
  const { t } = useTranslation();
  const { showOverlay } = useOverlay();
  const creation = useCallableMutation("createUser", QUERY_KEYS.user);
  const form = useForm({
    defaultValues: { nickname: "", hashtags: [], hashtagInput: "" },
    resolver: createFormResolver(onboardingFormSchema),
  });

  const submitForm = form.handleSubmit(({ nickname, hashtags }) =>
    showOverlay(
      <GuidelinesSheet onAccept={() => creation.mutate({ nickname, interests: hashtags })} />,
    ),
  );

  return (
    <FormProvider {...form}>
      <Screen navigationButton={null} headerAction={<SignOutLink />}>
        <ScrollContent>
          <View style={layoutStyles.compactRow}>
            {EMOTIONS.slice(0, 4).map((emotion) => (
              <EmotionIcon key={emotion} emotion={emotion} size={52} />
            ))}
          </View>
          <Text role="heading" variant="displaySmall">
            {t("onboarding.title")}
          </Text>
          <Text color="onSurfaceVariant">{t("onboarding.description")}</Text>
          <NicknameField />
          <SectionHeading title={t("interests.prompt")} description={t("interests.description")} />
          <InterestPicker />
          <View style={layoutStyles.fill} />
          <ErrorText message={getErrorMessage(creation.error, t)} />
          <Button
            label={t("common.continue")}
            isPending={creation.isPending}
            onPress={() => submitForm()}
          />
        </ScrollContent>
      </Screen>
    </FormProvider>
  );
}
