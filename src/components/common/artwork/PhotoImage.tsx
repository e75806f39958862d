import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { Size } from '@/domain/photos/geometry';
import { useServices } from '@/providers/ServicesContext';

interface PhotoImageProps {
  filePath: string | undefined;
  /** Rendered when `filePath` is undefined or its file cannot be loaded. */
  fallback: ReactNode;
  contentFit?: 'cover' | 'contain';
  /** Decodes the photo at its own size instead of the view's. */
  isZoomable?: boolean;
  onLoad?: (size: Size) => void;
}

/** Fills its parent with a stored photo. */
export function PhotoImage({
  filePath,
  fallback,
  contentFit = 'cover',
  isZoomable = false,
  onLoad,
}: PhotoImageProps): ReactNode {
  const { photoStore } = useServices();
  const [failedPath, setFailedPath] = useState<string>();

  if (filePath === undefined || filePath === failedPath) return fallback;
  return (
    <Image
      source={{ uri: photoStore.getPhotoUri(filePath) }}
      recyclingKey={filePath}
      contentFit={contentFit}
      allowDownscaling={!isZoomable}
      // A disk cache would keep a copy of the photo after it is deleted.
      cachePolicy="memory"
      accessibilityLabel=""
      style={StyleSheet.absoluteFill}
      onLoad={({ source }) => onLoad?.(source)}
      onError={() => setFailedPath(filePath)}
    />
  );
}
