import { StatusBar } from 'expo-status-bar';
import { colorScheme as nativeColorScheme, vars } from 'nativewind';
import { createContext, type ReactNode, useEffect } from 'react';
import { useColorScheme, View } from 'react-native';

import { parseColorChannels } from '@/domain/color';
import type { Settings } from '@/domain/schemas/settings';
import { type ColorScheme, type Palette, PALETTES } from '@/styles/theme';

import { useRequiredContext } from './useRequiredContext';

interface Theme {
  colorScheme: ColorScheme;
  /** Hex values for the libraries that take no className. */
  colors: Palette;
}

const ThemeContext = createContext<Theme | null>(null);

function createColorVariables(colors: Palette): ReturnType<typeof vars> {
  const variables = Object.entries(colors).map(([name, hex]) => [
    `--color-${name}`,
    parseColorChannels(hex).join(' '),
  ]);
  return vars(Object.fromEntries(variables));
}

interface ThemeProviderProps {
  setting: Settings['theme'];
  children: ReactNode;
}

export function ThemeProvider({ setting, children }: ThemeProviderProps): ReactNode {
  const deviceScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = setting === 'auto' ? deviceScheme : setting;
  const colors = PALETTES[colorScheme];

  // The keyboard, pickers and share sheet follow the native color scheme.
  useEffect(() => nativeColorScheme.set(setting === 'auto' ? 'system' : setting), [setting]);

  return (
    <ThemeContext value={{ colorScheme, colors }}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      <View className="flex-1 bg-background" style={createColorVariables(colors)}>
        {children}
      </View>
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return useRequiredContext(ThemeContext, 'ThemeContext');
}
