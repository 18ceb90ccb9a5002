import type { ReactNode } from "react";

import { CurrentUserContext, useUserQuery } from "@/hooks/account/useCurrentUser";
import { useUserSubscription } from "@/hooks/account/useUserSubscription";
import { useUserScope } from "@/hooks/app/useUserScope";
import type { User } from "@bandi/domain";

import MainNavigator from "./MainNavigator";
import NavigationRoot from "./NavigationRoot";
import { CRISIS_SCREENS, SLIDE_UP_OPTIONS, Stack, STACK_OPTIONS } from "./rootStack";
import { SCREEN_LOADERS } from "./screenLoaders";

function renderMemberScreens({ role }: User): ReactNode {
  return (
    <>
      <Stack.Screen name="Main" component={MainNavigator} />
      <Stack.Screen
        name="Composer"
        getComponent={SCREEN_LOADERS.Composer}
        options={SLIDE_UP_OPTIONS}
        getId={({ params }) => params?.entryId ?? "new"}
      />
      <Stack.Screen name="Player" getComponent={SCREEN_LOADERS.Player} options={SLIDE_UP_OPTIONS} />
      <Stack.Screen name="Activity" getComponent={SCREEN_LOADERS.Activity} />
      <Stack.Screen name="BlockedUsers" getComponent={SCREEN_LOADERS.BlockedUsers} />
      <Stack.Screen name="DiarySearch" getComponent={SCREEN_LOADERS.DiarySearch} />
      <Stack.Screen name="DiaryTransfer" getComponent={SCREEN_LOADERS.DiaryTransfer} />
      <Stack.Screen name="HashtagFeed" getComponent={SCREEN_LOADERS.HashtagFeed} />
      <Stack.Screen name="Help" getComponent={SCREEN_LOADERS.Help} />
      <Stack.Screen name="Interests" getComponent={SCREEN_LOADERS.Interests} />
      <Stack.Screen name="MutedTerms" getComponent={SCREEN_LOADERS.MutedTerms} />
      <Stack.Screen name="PostDetail" getComponent={SCREEN_LOADERS.PostDetail} />
      <Stack.Screen name="Settings" getComponent={SCREEN_LOADERS.Settings} />
      <Stack.Screen name="Wallet" getComponent={SCREEN_LOADERS.Wallet} />
      <Stack.Screen name="YearOverview" getComponent={SCREEN_LOADERS.YearOverview} />
      {role === "moderator" && (
        <>
          <Stack.Screen name="Moderation" getComponent={SCREEN_LOADERS.Moderation} />
          <Stack.Screen name="MeditationEditor" getComponent={SCREEN_LOADERS.MeditationEditor} />
        </>
      )}
    </>
  );
}

/** The first screen that the user's state allows is the one that opens. */
export default function AppNavigation(): ReactNode {
  const { userId } = useUserScope();
  const { data: user } = useUserQuery();
  useUserSubscription();

  return (
    <CurrentUserContext value={user ?? null}>
      <NavigationRoot>
        <Stack.Navigator screenOptions={STACK_OPTIONS}>
          {userId === null && <Stack.Screen name="Welcome" getComponent={SCREEN_LOADERS.Welcome} />}
          {userId !== null && user === undefined && (
            <Stack.Screen name="AccountLoading" getComponent={SCREEN_LOADERS.AccountLoading} />
          )}
          {user === null && (
            <Stack.Screen name="Onboarding" getComponent={SCREEN_LOADERS.Onboarding} />
          )}
          {user && renderMemberScreens(user)}
          <Stack.Screen name="About" getComponent={SCREEN_LOADERS.About} />
          {CRISIS_SCREENS}
        </Stack.Navigator>
      </NavigationRoot>
    </CurrentUserContext>
  );
}
