import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { useTheme } from '@/providers/ThemeProvider';
import { ChartEditorScreen } from '@/screens/charts/ChartEditorScreen';
import { ChartsScreen } from '@/screens/charts/ChartsScreen';
import { PhotoViewerScreen } from '@/screens/photos/PhotoViewerScreen';
import { CounterScreen } from '@/screens/projects/CounterScreen';
import { FinishSummaryScreen } from '@/screens/projects/FinishSummaryScreen';
import { ProjectEditorScreen } from '@/screens/projects/ProjectEditorScreen';
import { ProjectScreen } from '@/screens/projects/ProjectScreen';
import { TimeLogScreen } from '@/screens/projects/TimeLogScreen';
import { AboutScreen } from '@/screens/settings/AboutScreen';
import { LicensesScreen } from '@/screens/settings/LicensesScreen';
import { YarnEditorScreen } from '@/screens/stash/YarnEditorScreen';
import { YarnScreen } from '@/screens/stash/YarnScreen';
import { GaugeScreen } from '@/screens/tools/GaugeScreen';
import { HeldDoubleScreen } from '@/screens/tools/HeldDoubleScreen';
import { NeedleSizesScreen } from '@/screens/tools/NeedleSizesScreen';
import { ShapingScreen } from '@/screens/tools/ShapingScreen';
import { SubstitutionNoteEditorScreen } from '@/screens/tools/SubstitutionNoteEditorScreen';
import { SubstitutionNotesScreen } from '@/screens/tools/SubstitutionNotesScreen';
import { UnitConverterScreen } from '@/screens/tools/UnitConverterScreen';
import { YarnUsageScreen } from '@/screens/tools/YarnUsageScreen';

import type { StackRoutes } from './routes';
import { TabNavigator } from './TabNavigator';
import { useLaunchState } from './useLaunchState';

const Stack = createNativeStackNavigator<StackRoutes>();

export function RootNavigator(): ReactNode {
  const { colorScheme, colors } = useTheme();
  const initialState = useLaunchState();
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
    <NavigationContainer theme={navigationTheme} initialState={initialState}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Yarn" component={YarnScreen} />
        <Stack.Screen name="YarnEditor" component={YarnEditorScreen} />
        {/* A swipe to the previous photo must not trigger the iOS back swipe. */}
        <Stack.Screen
          name="PhotoViewer"
          component={PhotoViewerScreen}
          options={{ animation: 'fade', gestureEnabled: false }}
        />
        <Stack.Screen name="ProjectEditor" component={ProjectEditorScreen} />
        <Stack.Screen name="Project" component={ProjectScreen} />
        <Stack.Screen name="FinishSummary" component={FinishSummaryScreen} />
        <Stack.Screen name="TimeLog" component={TimeLogScreen} />
        <Stack.Screen name="Counter" component={CounterScreen} />
        <Stack.Screen name="Gauge" component={GaugeScreen} />
        <Stack.Screen name="YarnUsage" component={YarnUsageScreen} />
        <Stack.Screen name="Shaping" component={ShapingScreen} />
        <Stack.Screen name="HeldDouble" component={HeldDoubleScreen} />
        <Stack.Screen name="NeedleSizes" component={NeedleSizesScreen} />
        <Stack.Screen name="UnitConverter" component={UnitConverterScreen} />
        <Stack.Screen name="SubstitutionNotes" component={SubstitutionNotesScreen} />
        <Stack.Screen name="SubstitutionNoteEditor" component={SubstitutionNoteEditorScreen} />
        <Stack.Screen name="Charts" component={ChartsScreen} />
        {/* A stroke that starts at the screen edge must not trigger the iOS back swipe. */}
        <Stack.Screen name="ChartEditor" component={ChartEditorScreen} options={{ gestureEnabled: false }} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="Licenses" component={LicensesScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
