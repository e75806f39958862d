import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { Section } from '@/components/common/content/Section';
import { CoverScreen } from '@/components/common/layout/CoverScreen';
import { MissingRecordScreen } from '@/components/common/layout/MissingRecordScreen';
import { PhotoStrip } from '@/components/photos/PhotoStrip';
import { BalanceCard } from '@/components/stash/detail/BalanceCard';
import { CompositionSection } from '@/components/stash/detail/CompositionSection';
import { DetailsSection } from '@/components/stash/detail/DetailsSection';
import { UsedInSection } from '@/components/stash/detail/UsedInSection';
import { YarnBanner } from '@/components/stash/detail/YarnBanner';
import { YarnTags } from '@/components/stash/detail/YarnTags';
import { joinDetails } from '@/i18n/joinDetails';
import type { RouteProps } from '@/navigation/routes';
import { useDatabase } from '@/providers/StoreContext';
import { selectPhotoPaths } from '@/store/selectors/photoSelectors';
import { selectYarn } from '@/store/selectors/yarnSelectors';

const COVER_HEIGHT = 190;

export function YarnScreen({ route, navigation }: RouteProps<'Yarn'>): ReactNode {
  const { yarnId } = route.params;
  const { t } = useTranslation();
  const yarn = useDatabase((database) => selectYarn(database, yarnId));
  const photoPaths = useDatabase((database) => selectPhotoPaths(database, 'yarn', yarnId));
  if (!yarn) return <MissingRecordScreen />;

  function handleEdit(): void {
    navigation.navigate('YarnEditor', { yarnId });
  }

  return (
    <CoverScreen
      key={yarnId}
      title={yarn.name}
      subtitle={joinDetails(
        yarn.brand,
        yarn.colorway,
        yarn.dyeLot && t('stash.detail.dyeLot', { dyeLot: yarn.dyeLot }),
      )}
      cover={<YarnBanner yarn={yarn} photoPaths={photoPaths} height={COVER_HEIGHT} />}
      coverHeight={COVER_HEIGHT}
      actions={[
        {
          icon: Copy,
          label: t('stash.duplicateYarn'),
          onPress: () => navigation.navigate('YarnEditor', { sourceYarnId: yarnId }),
        },
        { icon: Pencil, label: t('stash.editYarn'), onPress: handleEdit },
      ]}
    >
      <YarnTags yarn={yarn} />
      <BalanceCard yarn={yarn} />
      {photoPaths.length > 1 && (
        <Section title={t('photos.title')}>
          <PhotoStrip photoPaths={photoPaths} />
        </Section>
      )}
      <CompositionSection yarnId={yarnId} onAdd={handleEdit} />
      <UsedInSection yarnId={yarnId} />
      {yarn.notes.trim() !== '' && (
        <Section title={t('common.notes')}>
          <AppText selectable>{yarn.notes}</AppText>
        </Section>
      )}
      <DetailsSection yarn={yarn} />
    </CoverScreen>
  );
}
