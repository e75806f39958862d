import { type MenuItem, MenuSheet } from './MenuSheet';
import { useOverlay } from './useOverlay';

export function useMenu(): (title: string, items: MenuItem[]) => void {
  const openOverlay = useOverlay();
  return (title, items) =>
    openOverlay((closeOverlay) => <MenuSheet title={title} items={items} onClose={closeOverlay} />);
}
