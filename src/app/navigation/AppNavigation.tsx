import type { ReactNode } from "react";

import { CurrentUserContext, useUserQuery } from "@/hooks/account/useCurrentUser";
import { useUserSubscription } from "@/hooks/account/useUserSubscription";
import { useUserScope } from "@/hooks/app/useUserScope";
import type { User } from "@bandi/domain";

import MainNavigator from "./MainNavigator";
import NavigationRoot from "./NavigationRoot";
import { CRISIS_SCREENS, SLIDE_UP_OPTIONS, Stack, STACK_OPTIONS } from "./rootStack";
import AboutScreen from "../screens/AboutScreen";
import AccountLoadingScreen from "../screens/AccountLoadingScreen";
import ActivityScreen from "../screens/ActivityScreen";
import BlockedUsersScreen from "../screens/BlockedUsersScreen";
import ComposerScreen from "../screens/ComposerScreen";
import DiarySearchScreen from "../screens/DiarySearchScreen";
import DiaryTransferScreen from "../screens/DiaryTransferScreen";
import HashtagFeedScreen from "../screens/HashtagFeedScreen";
import HelpScreen from "../screens/HelpScreen";
import InterestsScreen from "../screens/InterestsScreen";
import MeditationEditorScreen from "../screens/MeditationEditorScreen";
import ModerationScreen from "../screens/ModerationScreen";
import MutedTermsScreen from "../screens/MutedTermsScreen";
import OnboardingScreen from "../screens/OnboardingScreen";
import PlayerScreen from "../screens/PlayerScreen";
import PostDetailScreen from "../screens/PostDetailScreen";
import SettingsScreen from "../screens/SettingsScreen";
import WalletScreen from "../screens/WalletScreen";
import WelcomeScreen from "../screens/WelcomeScreen";
import YearOverviewScreen from "../screens/YearOverviewScreen";

function renderMemberScreens({ role }: User): ReactNode {
  return (
    <>
      <Stack.Screen name="Main" getComponent={() => MainNavigator} />
      <Stack.Screen
        name="Composer"
        getComponent={() => ComposerScreen}
        options={SLIDE_UP_OPTIONS}
        getId={({ params }) => params?.entryId ?? "new"}
      />
      <Stack.Screen name="Player" getComponent={() => PlayerScreen} options={SLIDE_UP_OPTIONS} />
      <Stack.Screen name="Activity" getComponent={() => ActivityScreen} />
      <Stack.Screen name="BlockedUsers" getComponent={() => BlockedUsersScreen} />
      <Stack.Screen name="DiarySearch" getComponent={() => DiarySearchScreen} />
      <Stack.Screen name="DiaryTransfer" getComponent={() => DiaryTransferScreen} />
      <Stack.Screen name="HashtagFeed" getComponent={() => HashtagFeedScreen} />
      <Stack.Screen name="Help" getComponent={() => HelpScreen} />
      <Stack.Screen name="Interests" getComponent={() => InterestsScreen} />
      <Stack.Screen name="MutedTerms" getComponent={() => MutedTermsScreen} />
      <Stack.Screen name="PostDetail" getComponent={() => PostDetailScreen} />
      <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
      <Stack.Screen name="Wallet" getComponent={() => WalletScreen} />
      <Stack.Screen name="YearOverview" getComponent={() => YearOverviewScreen} />
      {role === "moderator" && (
        <>
          <Stack.Screen name="Moderation" getComponent={() => ModerationScreen} />
          <Stack.Screen name="MeditationEditor" getComponent={() => MeditationEditorScreen} />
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
          {userId === null && <Stack.Screen name="Welcome" getComponent={() => WelcomeScreen} />}
          {userId !== null && user === undefined && (
            <Stack.Screen name="AccountLoading" getComponent={() => AccountLoadingScreen} />
          )}
          {user === null && (
            <Stack.Screen name="Onboarding" getComponent={() => OnboardingScreen} />
          )}
          {user && renderMemberScreens(user)}
          <Stack.Screen name="About" getComponent={() => AboutScreen} />
          {CRISIS_SCREENS}
        </Stack.Navigator>
      </NavigationRoot>
    </CurrentUserContext>
  );
}
