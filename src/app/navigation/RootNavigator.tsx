import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';
import { ActivityScreen } from '@/pages/activity';
import { AssistantScreen } from '@/pages/assistant';
import { CommunicationScreen } from '@/pages/communication';
import { DocumentsScreen } from '@/pages/documents';
import { ProjectsScreen } from '@/pages/projects';
import type { Routes, TabRoutes } from '@/shared/navigation';
import { AREAS } from '../areas';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabRoutes>();
const Stack = createNativeStackNavigator<Routes>();

const AREA_SCREENS = AREAS.flatMap(area => Object.entries(area.screens ?? {})) as [
  keyof Routes,
  ComponentType,
][];

function HomeTabs(): ReactElement {
  return (
    <Tabs.Navigator screenOptions={{ headerShown: false }} tabBar={props => <TabBar {...props} />}>
      <Tabs.Screen name="Communication" component={CommunicationScreen} />
      <Tabs.Screen name="Documents" component={DocumentsScreen} />
      <Tabs.Screen name="Projects" component={ProjectsScreen} />
      <Tabs.Screen name="Activity" component={ActivityScreen} />
      <Tabs.Screen name="Assistant" component={AssistantScreen} />
    </Tabs.Navigator>
  );
}

export function RootNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Home" component={HomeTabs} />
      {AREA_SCREENS.map(([name, component]) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
}
