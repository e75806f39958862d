import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useServices } from '@/providers/ServicesContext';

interface PhotoImageProps {
  filePath: string | undefined;
  /** Rendered when `filePath` is undefined or its file cannot be loaded. */
  fallback: ReactNode;
  contentFit?: 'cover' | 'contain';
}

/** Fills its parent with a stored photo. */
export function PhotoImage({ filePath, fallback, contentFit = 'cover' }: PhotoImageProps): ReactNode {
  const { photoStore } = useServices();
  const [failedPath, setFailedPath] = useState<string>();

  if (filePath === undefined || filePath === failedPath) return fallback;
  return (
    <Image
      source={{ uri: photoStore.getPhotoUri(filePath) }}
      recyclingKey={filePath}
      contentFit={contentFit}
      // A disk cache would keep a copy of the photo after it is deleted.
      cachePolicy="memory"
      accessibilityLabel=""
      style={StyleSheet.absoluteFill}
      onError={() => setFailedPath(filePath)}
    />
  );
}
