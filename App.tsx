import './global.css';

import { type ReactNode, useState } from 'react';
import { useStore } from 'zustand';

import { AppFrame } from '@/components/common/layout/AppFrame';
import { useAppFonts } from '@/hooks/useAppFonts';
import { RootNavigator } from '@/navigation/RootNavigator';
import { ServicesContext } from '@/providers/ServicesContext';
import { StoreContext } from '@/providers/StoreContext';
import type { Services } from '@/services/Services';
import { createAppStore } from '@/store/createAppStore';

interface AppProps {
  services: Services;
}

export function App({ services }: AppProps): ReactNode {
  const [store] = useState(() => createAppStore(services));
  const settings = useStore(store, (state) => state.settings);
  const areFontsReady = useAppFonts();

  if (!areFontsReady) return null;

  return (
    <ServicesContext value={services}>
      <StoreContext value={store}>
        <AppFrame settings={settings}>
          <RootNavigator />
        </AppFrame>
      </StoreContext>
    </ServicesContext>
  );
}
