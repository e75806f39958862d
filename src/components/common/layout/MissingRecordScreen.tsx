import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';
import { EmptyState } from '../content/EmptyState';
import { Button } from '../controls/Button';

export function MissingRecordScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Screen>
      <ScreenHeader />
      <EmptyState title={t('common.missingRecord.title')} message={t('common.missingRecord.message')}>
        <Button label={t('common.missingRecord.action')} onPress={navigation.goBack} />
      </EmptyState>
    </Screen>
  );
}
