import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';

/** Loads the bundled fonts and then hides the splash screen. After a load error the system font is used. */
export function useAppFonts(): boolean {
  const [areLoaded, loadError] = useFonts({
    Figtree_400Regular,
    Figtree_600SemiBold,
    Figtree_700Bold,
    Fraunces_600SemiBold,
  });
  const areReady = areLoaded || loadError !== null;

  useEffect(() => {
    if (areReady) hideSplashScreen();
  }, [areReady]);

  return areReady;
}
