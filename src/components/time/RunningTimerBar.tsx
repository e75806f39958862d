import { useNavigation } from '@react-navigation/native';
import Square from 'lucide-react-native/icons/square';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { IconButton } from '@/components/common/controls/IconButton';
import { Touchable } from '@/components/common/controls/Touchable';
import { Icon } from '@/components/common/Icon';
import { useDatabase } from '@/providers/StoreContext';
import { selectProject } from '@/store/selectors/projectSelectors';

import { ElapsedTime } from './ElapsedTime';
import { useTimerControls } from './useTimerControls';

export function RunningTimerBar(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { requestStop } = useTimerControls();
  const timer = useDatabase((database) => database.settings.runningTimer);
  const project = useDatabase((database) => selectProject(database, timer?.projectId));
  if (!timer || !project) return null;

  return (
    <View className="flex-row items-center gap-3 bg-tint-strong px-4">
      <Touchable
        onPress={() => navigation.navigate('Project', { projectId: project.id })}
        className="min-h-14 flex-1 flex-row items-center gap-3"
      >
        <Icon icon={Timer} size={20} />
        <AppText variant="label" numberOfLines={1} className="flex-1">
          {project.name}
        </AppText>
        <ElapsedTime startedAt={timer.startedAt} variant="heading" />
      </Touchable>
      <IconButton
        icon={Square}
        isIconFilled
        label={t('time.stopAndSave')}
        variant="outline"
        onPress={requestStop}
      />
    </View>
  );
}
