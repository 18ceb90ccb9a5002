import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { createDrawerNavigator, type DrawerNavigationOptions } from "@react-navigation/drawer";
import { type ReactNode, useEffect } from "react";

import { useReminderSync } from "@/hooks/account/useReminder";
import { useServices } from "@/hooks/app/useServices";
import { useProfileEntries } from "@/hooks/entries/useDiary";
import { useOutboxSync } from "@/hooks/outbox/useOutboxSync";

import DrawerMenu from "./DrawerMenu";
import { SCREEN_LOADERS } from "./screenLoaders";
import TabBar from "./TabBar";
import type { DrawerParamList, RootStackScreenProps, TabParamList } from "./types";

const Drawer = createDrawerNavigator<DrawerParamList>();
const Tab = createBottomTabNavigator<TabParamList>();

const DRAWER_OPTIONS: DrawerNavigationOptions = {
  headerShown: false,
  drawerType: "front",
  drawerStyle: { width: 288, borderTopRightRadius: 28, borderBottomRightRadius: 28 },
};

function TabNavigator(): ReactNode {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Feed" getComponent={SCREEN_LOADERS.Feed} />
      <Tab.Screen name="Meditate" getComponent={SCREEN_LOADERS.Meditate} />
      <Tab.Screen name="Sounds" getComponent={SCREEN_LOADERS.Sounds} />
      <Tab.Screen name="Statistics" getComponent={SCREEN_LOADERS.Statistics} />
      <Tab.Screen name="Profile" getComponent={SCREEN_LOADERS.Profile} />
    </Tab.Navigator>
  );
}

/** Work that goes on whatever screen is open. As a component, it re-renders no navigator. */
function BackgroundTasks(): ReactNode {
  useOutboxSync();
  useReminderSync();
  // Keeps the recent diary in the offline cache, even if Profile is never opened.
  useProfileEntries(true);
  return null;
}

export default function MainNavigator({ navigation }: RootStackScreenProps<"Main">): ReactNode {
  const { reminderScheduler } = useServices();

  useEffect(
    () => reminderScheduler.subscribeToTaps(() => navigation.navigate("Composer")),
    [reminderScheduler, navigation],
  );

  return (
    <>
      <BackgroundTasks />
      <Drawer.Navigator
        screenOptions={DRAWER_OPTIONS}
        drawerContent={(props) => <DrawerMenu onClose={props.navigation.closeDrawer} />}
      >
        <Drawer.Screen name="Tabs" component={TabNavigator} />
      </Drawer.Navigator>
    </>
  );
}
