import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import type { Settings } from '@/domain/schemas/settings';
import { LocaleProvider } from '@/providers/LocaleProvider';
import { OverlayProvider } from '@/providers/OverlayProvider';
import { SnackbarProvider } from '@/providers/SnackbarProvider';
import { ThemeProvider } from '@/providers/ThemeProvider';

import { Snackbar } from '../overlays/Snackbar';

interface AppFrameProps {
  settings: Settings;
  children: ReactNode;
}

/** Everything that a screen needs except the store: gestures, keyboard, theme, locale, overlays and snackbar. */
export function AppFrame({ settings, children }: AppFrameProps): ReactNode {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemeProvider setting={settings.theme}>
          <LocaleProvider settings={settings}>
            <SnackbarProvider>
              <OverlayProvider>{children}</OverlayProvider>
              <Snackbar />
            </SnackbarProvider>
          </LocaleProvider>
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
