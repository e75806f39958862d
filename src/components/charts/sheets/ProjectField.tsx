import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { ColorDot } from '@/components/common/artwork/ColorDot';
import { IconButton } from '@/components/common/controls/IconButton';
import { Touchable } from '@/components/common/controls/Touchable';
import { FieldBox } from '@/components/common/forms/FieldBox';
import { FieldFrame } from '@/components/common/forms/FieldFrame';
import { Icon } from '@/components/common/Icon';
import { useOverlay } from '@/components/common/overlays/useOverlay';
import { useDatabase } from '@/providers/StoreContext';
import { selectInitialPalette } from '@/store/selectors/chartSelectors';
import { selectProject } from '@/store/selectors/projectSelectors';

import { ProjectPickerSheet } from './ProjectPickerSheet';

interface ProjectFieldProps {
  projectId: string | null;
  onChange: (projectId: string | null) => void;
}

/** The optional project of a new chart, above the palette that results from it. */
export function ProjectField({ projectId, onChange }: ProjectFieldProps): ReactNode {
  const { t } = useTranslation();
  const openOverlay = useOverlay();
  const project = useDatabase((database) => selectProject(database, projectId));
  const palette = useDatabase((database) => selectInitialPalette(database, projectId));
  const label = t('charts.project.label');
  const projectName = project?.name ?? t('charts.project.none');

  function openPicker(): void {
    openOverlay((closeOverlay) => <ProjectPickerSheet onPick={onChange} onClose={closeOverlay} />);
  }

  return (
    <FieldFrame label={label}>
      <FieldBox isInvalid={false}>
        <Touchable
          aria-label={t('common.labeledValue', { label, value: projectName })}
          onPress={openPicker}
          className="min-h-12 flex-1 flex-row items-center gap-2.5 px-3.5"
        >
          <AppText tone={project ? 'foreground' : 'muted'} numberOfLines={1} className="flex-1">
            {projectName}
          </AppText>
          {!project && <Icon icon={ChevronDown} tone="muted" size={18} />}
        </Touchable>
        {project && (
          <IconButton icon={X} label={t('common.clearField', { label })} onPress={() => onChange(null)} />
        )}
      </FieldBox>
      <View className="flex-row flex-wrap items-center gap-1">
        <AppText variant="caption" tone="muted" className="mr-1">
          {t('charts.form.initialPalette')}
        </AppText>
        {palette.map((colorHex) => (
          <ColorDot key={colorHex} colorHex={colorHex} size={18} />
        ))}
      </View>
    </FieldFrame>
  );
}
