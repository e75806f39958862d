import { StatusBar } from 'expo-status-bar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/common/AppText';
import { IconButton } from '@/components/common/controls/IconButton';
import { PhotoPager } from '@/components/photos/PhotoPager';
import type { RouteProps } from '@/navigation/routes';

export function PhotoViewerScreen({ route, navigation }: RouteProps<'PhotoViewer'>): ReactNode {
  const { photoPaths, initialIndex } = route.params;
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [pageIndex, setPageIndex] = useState(initialIndex);

  return (
    <View className="flex-1 justify-between bg-black">
      <StatusBar style="light" />
      <PhotoPager photoPaths={photoPaths} pageIndex={pageIndex} onPageChange={setPageIndex} />
      <View className="self-start px-4 py-1.5" style={{ marginTop: insets.top }}>
        <IconButton icon={X} label={t('common.close')} variant="outline" onPress={navigation.goBack} />
      </View>
      {photoPaths.length > 1 && (
        <View className="max-w-full self-center p-4" style={{ marginBottom: insets.bottom }}>
          <View className="flex-row items-center gap-1 rounded-pill border border-border bg-surface">
            <IconButton
              icon={ChevronLeft}
              label={t('photos.previous')}
              isDisabled={pageIndex === 0}
              onPress={() => setPageIndex(pageIndex - 1)}
            />
            <AppText aria-live="polite" variant="label" isTabular className="shrink text-center">
              {t('photos.numbered', { position: pageIndex + 1, total: photoPaths.length })}
            </AppText>
            <IconButton
              icon={ChevronRight}
              label={t('photos.next')}
              isDisabled={pageIndex === photoPaths.length - 1}
              onPress={() => setPageIndex(pageIndex + 1)}
            />
          </View>
        </View>
      )}
    </View>
  );
}
