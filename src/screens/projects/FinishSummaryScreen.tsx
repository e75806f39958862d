import Camera from 'lucide-react-native/icons/camera';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/common/controls/Button';
import { MissingRecordScreen } from '@/components/common/layout/MissingRecordScreen';
import { Screen } from '@/components/common/layout/Screen';
import { ScreenHeader } from '@/components/common/layout/ScreenHeader';
import { ScrollContent } from '@/components/common/layout/ScrollContent';
import { useOverlay } from '@/components/common/overlays/useOverlay';
import { PhotoImportStatus } from '@/components/photos/PhotoImportStatus';
import { PhotoStrip } from '@/components/photos/PhotoStrip';
import { usePhotoSourceMenu } from '@/components/photos/usePhotoSourceMenu';
import { SummaryHeading } from '@/components/projects/summary/SummaryHeading';
import { SummaryTotalsCard } from '@/components/projects/summary/SummaryTotalsCard';
import { LeftoversSheet } from '@/components/projects/usage/LeftoversSheet';
import { useSummaryPhotoImport } from '@/hooks/useSummaryPhotoImport';
import type { RouteProps } from '@/navigation/routes';
import { useDatabase } from '@/providers/StoreContext';
import { selectProject } from '@/store/selectors/projectSelectors';

export function FinishSummaryScreen({ route, navigation }: RouteProps<'FinishSummary'>): ReactNode {
  const { projectId, isRestored = false } = route.params;
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const openOverlay = useOverlay();
  const project = useDatabase((database) => selectProject(database, projectId));
  const { photoPaths, photoImport } = useSummaryPhotoImport(projectId, isRestored);
  const openPhotoSourceMenu = usePhotoSourceMenu(photoImport);
  if (!project) return <MissingRecordScreen />;

  function openLeftoversSheet(): void {
    openOverlay((closeOverlay) => <LeftoversSheet projectId={projectId} onClose={closeOverlay} />);
  }

  return (
    <Screen>
      <ScreenHeader exitKind="close" />
      <ScrollContent>
        <SummaryHeading project={project} />
        <SummaryTotalsCard projectId={projectId} />
        <PhotoImportStatus photoImport={photoImport} />
        <View className="flex-row flex-wrap gap-3">
          <Button
            label={t('usage.weighLeftovers')}
            icon={Scale}
            variant="secondary"
            className="grow"
            onPress={openLeftoversSheet}
          />
          <Button
            label={t('photos.add')}
            icon={Camera}
            variant="secondary"
            className="grow"
            isDisabled={photoImport.isImporting}
            onPress={openPhotoSourceMenu}
          />
        </View>
        <PhotoStrip photoPaths={photoPaths} />
      </ScrollContent>
      <View className="px-4 py-2" style={{ marginBottom: insets.bottom }}>
        <Button label={t('common.done')} onPress={navigation.goBack} />
      </View>
    </Screen>
  );
}
