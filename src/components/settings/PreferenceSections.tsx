import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Section } from '@/components/common/content/Section';
import { SegmentedControl } from '@/components/common/controls/SegmentedControl';
import { settingsSchema } from '@/domain/schemas/settings';
import { useSaving } from '@/hooks/useSaving';
import { useActions, useDatabase } from '@/providers/StoreContext';

const PREFERENCE_NAMES = ['unitSystem', 'theme', 'language'] as const;

export function PreferenceSections(): ReactNode {
  const { t } = useTranslation();
  const { updateSettings } = useActions();
  const { trySave } = useSaving();
  const settings = useDatabase((database) => database.settings);

  return (
    <View className="gap-2 pb-2">
      {PREFERENCE_NAMES.map((name) => (
        <Section key={name} title={t(`settings.${name}`)}>
          <SegmentedControl
            label={t(`settings.${name}`)}
            segments={settingsSchema.shape[name].options.map((value) => ({
              value,
              label: t(`settings.options.${value}`),
            }))}
            value={settings[name]}
            onChange={(value) => trySave(() => updateSettings({ [name]: value }))}
          />
        </Section>
      ))}
    </View>
  );
}
