import { PortalProvider } from '@gorhom/portal';
import { createContext, type ReactNode, useCallback, useState } from 'react';
import { View } from 'react-native';

import { useRequiredContext } from './useRequiredContext';

interface OverlayStack {
  topOverlayId: string | undefined;
  /** Puts `overlayId` on top of the stack and returns a function that removes it. */
  registerOverlay: (overlayId: string) => () => void;
}

const OverlayStackContext = createContext<OverlayStack | null>(null);

interface OverlayProviderProps {
  children: ReactNode;
}

/** Hosts sheets and dialogs above `children`, and hides `children` from screen readers while one is open. */
export function OverlayProvider({ children }: OverlayProviderProps): ReactNode {
  const [overlayIds, setOverlayIds] = useState<string[]>([]);

  const registerOverlay = useCallback((overlayId: string) => {
    setOverlayIds((ids) => [...ids, overlayId]);
    return () => setOverlayIds((ids) => ids.filter((id) => id !== overlayId));
  }, []);

  return (
    <OverlayStackContext value={{ topOverlayId: overlayIds.at(-1), registerOverlay }}>
      <PortalProvider>
        <View className="flex-1" collapsable={false} aria-hidden={overlayIds.length > 0}>
          {children}
        </View>
      </PortalProvider>
    </OverlayStackContext>
  );
}

export function useOverlayStack(): OverlayStack {
  return useRequiredContext(OverlayStackContext, 'OverlayStackContext');
}
