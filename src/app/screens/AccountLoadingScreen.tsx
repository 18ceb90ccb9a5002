import type { ReactNode } from "react";

import SignOutLink from "@/components/account/SignOutLink";
import CrisisHelpLink from "@/components/safety/CrisisHelpLink";
import { useUserQuery } from "@/hooks/account/useCurrentUser";
import Screen from "@/ui/screen/Screen";
import ScrollContent from "@/ui/screen/ScrollContent";
import QueryFallback from "@/ui/states/QueryFallback";

/** Shows until the server has said whether the account has finished Onboarding. */
export default function AccountLoadingScreen(): ReactNode {
  return (
    <Screen navigationButton={null} headerAction={<SignOutLink />}>
      <ScrollContent>
        <QueryFallback query={useUserQuery()} skeletonShape="card" />
        <CrisisHelpLink />
      </ScrollContent>
    </Screen>
  );
}
