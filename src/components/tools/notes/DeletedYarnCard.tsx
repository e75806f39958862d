import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/content/Card';
import { ListRow } from '@/components/common/content/ListRow';
import { YarnCover } from '@/components/stash/YarnCover';

import { RemoveYarnButton } from '../yarn/RemoveYarnButton';

interface DeletedYarnCardProps {
  name: string;
  onRemove: () => void;
}

export function DeletedYarnCard({ name, onRemove }: DeletedYarnCardProps): ReactNode {
  const { t } = useTranslation();

  return (
    <Card>
      <ListRow
        leading={<YarnCover yarn={undefined} />}
        title={name}
        subtitle={t('usage.deletedYarn')}
        trailing={<RemoveYarnButton name={name} onPress={onRemove} />}
      />
    </Card>
  );
}
