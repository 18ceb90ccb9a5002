import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import type { CompositeScreenProps, NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

import type { EntryFormOptions } from "@/hooks/entries/useEntryForm";
import type { LocalDate } from "@bandi/domain";

export type TabParamList = {
  Feed: undefined;
  Meditate: undefined;
  Sounds: undefined;
  Statistics: undefined;
  Profile: { selectedDate: LocalDate } | undefined;
};

export type DrawerParamList = {
  Tabs: NavigatorScreenParams<TabParamList>;
};

export type RootStackParamList = {
  About: undefined;
  AccountLoading: undefined;
  Activity: undefined;
  AppLock: undefined;
  BlockedUsers: undefined;
  BreathingExercise: undefined;
  Composer: { entryId?: string; preset?: EntryFormOptions["preset"] } | undefined;
  CrisisHelp: undefined;
  DiarySearch: undefined;
  DiaryTransfer: undefined;
  HashtagFeed: { hashtag: string };
  Help: undefined;
  Interests: undefined;
  Main: NavigatorScreenParams<DrawerParamList>;
  MeditationEditor: { meditationId: string } | undefined;
  Moderation: undefined;
  MutedTerms: undefined;
  Onboarding: undefined;
  Player: undefined;
  PostDetail: { entryId: string };
  Settings: undefined;
  Wallet: undefined;
  Welcome: undefined;
  YearOverview: { year: number };
};

export type RootStackScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  RootStackScreenProps<"Main">
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
