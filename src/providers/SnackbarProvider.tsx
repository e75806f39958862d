import { createContext, type ReactNode, use, useCallback, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useRequiredContext } from './useRequiredContext';

const SNACKBAR_TIMEOUT_MS = 5000;

interface SnackbarOptions {
  message: string;
  isError?: boolean;
  onUndo?: () => void;
}

interface VisibleSnackbar extends SnackbarOptions {
  dismiss: () => void;
}

/** Replaces the visible snackbar. Returns a function that dismisses this snackbar if it is still visible. */
type ShowSnackbar = (options: SnackbarOptions) => () => void;

const ShowSnackbarContext = createContext<ShowSnackbar | null>(null);
const VisibleSnackbarContext = createContext<VisibleSnackbar | null>(null);

interface SnackbarProviderProps {
  children: ReactNode;
}

export function SnackbarProvider({ children }: SnackbarProviderProps): ReactNode {
  const [visibleSnackbar, setVisibleSnackbar] = useState<VisibleSnackbar | null>(null);

  const showSnackbar = useCallback<ShowSnackbar>((options) => {
    function dismissSnackbar(): void {
      setVisibleSnackbar((current) => (current?.dismiss === dismissSnackbar ? null : current));
    }
    setVisibleSnackbar({ ...options, dismiss: dismissSnackbar });
    AccessibilityInfo.announceForAccessibility(options.message);
    return dismissSnackbar;
  }, []);

  useEffect(() => {
    if (!visibleSnackbar) return;
    const timeout = setTimeout(visibleSnackbar.dismiss, SNACKBAR_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, [visibleSnackbar]);

  return (
    <ShowSnackbarContext value={showSnackbar}>
      <VisibleSnackbarContext value={visibleSnackbar}>{children}</VisibleSnackbarContext>
    </ShowSnackbarContext>
  );
}

export function useSnackbar(): ShowSnackbar {
  return useRequiredContext(ShowSnackbarContext, 'ShowSnackbarContext');
}

export function useVisibleSnackbar(): VisibleSnackbar | null {
  return use(VisibleSnackbarContext);
}
