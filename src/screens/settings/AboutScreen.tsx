import { Image } from 'expo-image';
import Archive from 'lucide-react-native/icons/archive';
import Share from 'lucide-react-native/icons/share';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import licenses from '@/assets/licenses.json';
import { AppText } from '@/components/common/AppText';
import { ListRow } from '@/components/common/content/ListRow';
import { RowGroup } from '@/components/common/content/RowGroup';
import { Section } from '@/components/common/content/Section';
import { IconBadge } from '@/components/common/IconBadge';
import { Screen } from '@/components/common/layout/Screen';
import { ScreenHeader } from '@/components/common/layout/ScreenHeader';
import { ScrollContent } from '@/components/common/layout/ScrollContent';
import { LicenseRow } from '@/components/settings/LicenseRow';
import type { RouteProps } from '@/navigation/routes';

import appConfig from '../../../app.json';

const ICON_STYLE = { width: 96, height: 96 };
const FONT_LICENSES = licenses.filter((license) => license.fontName !== null);
const DATA_TOPICS = [
  { name: 'local', icon: Smartphone },
  { name: 'deviceBackup', icon: Archive },
  { name: 'export', icon: Share },
] as const;

export function AboutScreen({ navigation }: RouteProps<'About'>): ReactNode {
  const { t } = useTranslation();

  return (
    <Screen>
      <ScreenHeader title={t('about.title')} />
      <ScrollContent>
        <View className="items-center pt-2">
          <Image
            source={require('../../../assets/rounded-icon.png')}
            accessibilityLabel=""
            style={ICON_STYLE}
          />
          <AppText variant="display" className="mt-3">
            {appConfig.expo.name}
          </AppText>
          <AppText variant="note" tone="muted">
            {t('about.version', { version: appConfig.expo.version })}
          </AppText>
        </View>
        <Section title={t('about.data.title')}>
          <RowGroup>
            {DATA_TOPICS.map(({ name, icon }) => (
              <ListRow
                key={name}
                leading={<IconBadge icon={icon} />}
                title={t(`about.data.${name}.title`)}
                subtitle={t(`about.data.${name}.message`)}
              />
            ))}
          </RowGroup>
        </Section>
        <Section title={t('about.credits')}>
          <RowGroup>
            {FONT_LICENSES.map((license) => (
              <LicenseRow key={license.packageName} license={license} />
            ))}
            <ListRow
              title={t('about.libraries')}
              hasChevron
              onPress={() => navigation.navigate('Licenses')}
            />
          </RowGroup>
        </Section>
      </ScrollContent>
    </Screen>
  );
}
