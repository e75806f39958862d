import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/common/content/Card';
import { Divider } from '@/components/common/content/Divider';
import { EmptyRow } from '@/components/common/content/EmptyRow';
import { Section } from '@/components/common/content/Section';
import { TextButton } from '@/components/common/controls/TextButton';
import { useYarnPicker } from '@/components/stash/picker/useYarnPicker';
import { YarnRow } from '@/components/stash/picker/YarnRow';
import type { Yarn } from '@/domain/schemas/yarn';

import { RemoveYarnButton } from './RemoveYarnButton';

interface StashYarnSectionProps {
  title: string;
  yarn: Yarn | undefined;
  onChange: (yarnId: string | null) => void;
  /** Rows shown under `yarn`. */
  yarnDetails: ReactNode;
  /** The text of a row that opens the picker, shown when there is no `yarn` and no `fallback`. */
  pickPrompt?: string;
  /** Shown when there is no `yarn`. */
  fallback?: ReactNode;
}

/** A section in which a stash yarn can be picked, changed and removed. */
export function StashYarnSection({
  title,
  yarn,
  onChange,
  yarnDetails,
  pickPrompt,
  fallback,
}: StashYarnSectionProps): ReactNode {
  const { t } = useTranslation();
  const pickYarn = useYarnPicker();
  const actionLabel = t(yarn ? 'usage.changeYarn' : 'tools.yarn.pick');

  function handlePick(): void {
    pickYarn((pickedYarn) => onChange(pickedYarn.id));
  }

  return (
    <Section
      title={title}
      action={
        <TextButton
          label={actionLabel}
          accessibilityLabel={t('common.labeledValue', { label: title, value: actionLabel })}
          onPress={handlePick}
        />
      }
    >
      {yarn ? (
        <Card>
          <YarnRow
            yarn={yarn}
            trailing={<RemoveYarnButton name={yarn.name} onPress={() => onChange(null)} />}
          />
          <Divider />
          <View className="gap-2 px-3.5 py-3">{yarnDetails}</View>
        </Card>
      ) : (
        fallback || <EmptyRow message={pickPrompt ?? actionLabel} onPress={handlePick} />
      )}
    </Section>
  );
}
