import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/common/controls/SegmentedControl';
import { PROJECT_STATUSES, type ProjectStatus } from '@/domain/schemas/project';

interface StatusControlProps {
  value: ProjectStatus;
  onChange: (status: ProjectStatus) => void;
}

export function StatusControl({ value, onChange }: StatusControlProps): ReactNode {
  const { t } = useTranslation();
  const segments = PROJECT_STATUSES.map((status) => ({
    value: status,
    label: t(`projects.status.${status}`),
  }));

  return (
    <SegmentedControl
      label={t('projects.fields.status')}
      segments={segments}
      value={value}
      onChange={onChange}
    />
  );
}
