import { usePortal } from '@gorhom/portal';
import { NavigationContext } from '@react-navigation/native';
import { type ReactNode, use, useEffect, useId, useRef } from 'react';
import { Keyboard } from 'react-native';

type OpenOverlay = (renderOverlay: (closeOverlay: () => void) => ReactNode) => void;

/**
 * Returns a function that opens a Sheet or Dialog in the portal. `renderOverlay` runs once, so an overlay that
 * shows changing data reads it from the store. Each hook instance has at most one open overlay, which closes
 * when the calling component unmounts.
 */
export function useOverlay(): OpenOverlay {
  const { addPortal, removePortal } = usePortal();
  const navigation = use(NavigationContext);
  const portalName = useId();
  const openCountRef = useRef(0);

  useEffect(() => () => removePortal(portalName), [removePortal, portalName]);

  return (renderOverlay) => {
    openCountRef.current += 1;
    const openCount = openCountRef.current;

    function closeOverlay(): void {
      if (openCountRef.current === openCount) removePortal(portalName);
    }

    Keyboard.dismiss();
    addPortal(
      portalName,
      <NavigationContext key={`${portalName}-${openCount}`} value={navigation}>
        {renderOverlay(closeOverlay)}
      </NavigationContext>,
    );
  };
}
