import './global.css';

import type { ReactNode } from 'react';

import { AppFrame } from '@/components/common/layout/AppFrame';
import { ErrorBoundary } from '@/components/common/layout/ErrorBoundary';
import { useAppFonts } from '@/hooks/useAppFonts';
import { useStoreLoader } from '@/hooks/useStoreLoader';
import { RootNavigator } from '@/navigation/RootNavigator';
import { ServicesContext } from '@/providers/ServicesContext';
import { StoreContext } from '@/providers/StoreContext';
import { ErrorScreen } from '@/screens/settings/ErrorScreen';
import { RecoveryScreen } from '@/screens/settings/RecoveryScreen';
import type { Services } from '@/services/Services';

interface AppProps {
  services: Services;
}

export function App({ services }: AppProps): ReactNode {
  const { store, failureReason, settings, reloadStore } = useStoreLoader(services);
  const areFontsReady = useAppFonts();

  function renderContent(): ReactNode {
    // RootNavigator deletes orphaned photos, so it mounts only after a valid load.
    if (failureReason === null) return <RootNavigator />;
    if (failureReason === 'unexpected') return <ErrorScreen onRetry={reloadStore} />;
    return <RecoveryScreen reason={failureReason} onRecovered={reloadStore} />;
  }

  // The boundary encloses AppFrame, which hosts the sheets and dialogs, so the fallback needs its own.
  function renderFallback(resetBoundary: () => void): ReactNode {
    return (
      <AppFrame settings={settings}>
        <ErrorScreen onRetry={resetBoundary} />
      </AppFrame>
    );
  }

  if (!areFontsReady) return null;

  return (
    <ServicesContext value={services}>
      <StoreContext value={store}>
        <ErrorBoundary renderFallback={renderFallback}>
          <AppFrame settings={settings}>{renderContent()}</AppFrame>
        </ErrorBoundary>
      </StoreContext>
    </ServicesContext>
  );
}
