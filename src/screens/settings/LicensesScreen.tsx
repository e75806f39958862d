import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import licenses from '@/assets/licenses.json';
import { GroupedListItem } from '@/components/common/content/GroupedListItem';
import { RecordList } from '@/components/common/layout/RecordList';
import { Screen, useContentPadding } from '@/components/common/layout/Screen';
import { ScreenHeader } from '@/components/common/layout/ScreenHeader';
import { LicenseRow } from '@/components/settings/LicenseRow';

const LIBRARY_LICENSES = licenses.filter((license) => license.fontName === null);

export function LicensesScreen(): ReactNode {
  const { t } = useTranslation();
  const contentPadding = useContentPadding();

  return (
    <Screen>
      <ScreenHeader title={t('about.libraries')} />
      <RecordList
        data={LIBRARY_LICENSES}
        keyExtractor={(license) => license.packageName}
        contentContainerStyle={contentPadding}
        renderItem={({ item, index }) => (
          <GroupedListItem index={index} itemCount={LIBRARY_LICENSES.length}>
            <LicenseRow license={item} />
          </GroupedListItem>
        )}
      />
    </Screen>
  );
}
