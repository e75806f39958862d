import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { useTheme } from '@/providers/ThemeProvider';
import { CounterScreen } from '@/screens/projects/CounterScreen';
import { FinishSummaryScreen } from '@/screens/projects/FinishSummaryScreen';
import { ProjectEditorScreen } from '@/screens/projects/ProjectEditorScreen';
import { ProjectScreen } from '@/screens/projects/ProjectScreen';
import { TimeLogScreen } from '@/screens/projects/TimeLogScreen';
import { YarnEditorScreen } from '@/screens/stash/YarnEditorScreen';

import type { StackRoutes } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackRoutes>();

export function RootNavigator(): ReactNode {
  const { colorScheme, colors } = useTheme();
  const navigationTheme = {
    ...DefaultTheme,
    dark: colorScheme === 'dark',
    colors: {
      ...DefaultTheme.colors,
      background: colors.background,
      card: colors.surface,
      primary: colors.primary,
    },
  };

  return (
    <NavigationContainer theme={navigationTheme}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="YarnEditor" component={YarnEditorScreen} />
        <Stack.Screen name="ProjectEditor" component={ProjectEditorScreen} />
        <Stack.Screen name="Project" component={ProjectScreen} />
        <Stack.Screen name="FinishSummary" component={FinishSummaryScreen} />
        <Stack.Screen name="TimeLog" component={TimeLogScreen} />
        <Stack.Screen name="Counter" component={CounterScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
