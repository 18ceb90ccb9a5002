import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useServices } from "@/hooks/app/useServices";
import { getErrorMessage } from "@/i18n/errorMessages";
import type { CredentialProvider } from "@/services/Services";
import Button from "@/ui/Button";
import ErrorText from "@/ui/ErrorText";
import { layoutStyles } from "@/ui/layoutStyles";
import Text from "@/ui/Text";

export default function ProviderButtons(): ReactNode {
  const { t } = useTranslation();
  const { auth, credentialProviders } = useServices();
  const signIn = useMutation({
    mutationFn: (provider: CredentialProvider) => auth.signInWithProvider(provider),
  });

  if (credentialProviders.length === 0) {
    return null;
  }
  return (
    <>
      <Text variant="bodySmall" color="onSurfaceVariant" style={layoutStyles.centeredText}>
        {t("welcome.or")}
      </Text>
      {credentialProviders.map((provider) => (
        <Button
          key={provider.name}
          variant="outlined"
          icon={provider.name}
          label={t(`welcome.providers.${provider.name}`)}
          isPending={signIn.isPending && signIn.variables === provider}
          onPress={() => signIn.mutate(provider)}
        />
      ))}
      <ErrorText message={getErrorMessage(signIn.error, t)} />
    </>
  );
}
