import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/content/Card';
import { Icon } from '@/components/common/Icon';
import { YarnCover } from '@/components/stash/YarnCover';
import { getLocalDate } from '@/domain/dates';
import type { SubstitutionNote } from '@/domain/schemas/substitutionNote';
import { joinDetails } from '@/i18n/joinDetails';
import { useLocale } from '@/providers/LocaleProvider';
import { useDatabase } from '@/providers/StoreContext';
import { selectYarn } from '@/store/selectors/yarnSelectors';

function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

interface SubstitutionNoteCardProps {
  note: SubstitutionNote;
  today: string;
  onPress: () => void;
}

export function SubstitutionNoteCard({ note, today, onPress }: SubstitutionNoteCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useLocale();
  const yarn = useDatabase((database) => selectYarn(database, note.yarnId));
  const originalText = collapseWhitespace(note.originalDescription);
  const bodyText = collapseWhitespace(note.body);
  const yarnName = yarn?.name ?? note.yarnNameSnapshot;
  const yarnDetail = t(yarn ? `common.weightClass.${yarn.weightClass}` : 'usage.deletedYarn');

  return (
    <Card onPress={onPress} className="mb-3 gap-3 p-3">
      <View className="flex-row items-center gap-3">
        {yarn ? (
          <YarnCover yarn={yarn} className="h-20 w-20 rounded-field" />
        ) : (
          <View className="h-20 w-20 items-center justify-center rounded-field bg-tint">
            <Icon icon={NotebookPen} tone="primary" size={28} />
          </View>
        )}
        <View className="flex-1 gap-0.5">
          <AppText variant="caption" tone="muted">
            {formatDay(getLocalDate(note.updatedAt), today)}
          </AppText>
          <AppText variant="heading" numberOfLines={2}>
            {note.title}
          </AppText>
          {originalText !== '' && (
            <AppText variant="note" tone="muted" numberOfLines={1}>
              {originalText}
            </AppText>
          )}
          {yarnName !== null && (
            <View className="flex-row items-center gap-1">
              <Icon icon={CornerDownRight} tone="primary" size={14} />
              <AppText variant="label" tone="primary" numberOfLines={2} className="shrink">
                {joinDetails(yarnName, yarnDetail)}
              </AppText>
            </View>
          )}
        </View>
      </View>
      {bodyText !== '' && (
        <AppText variant="note" numberOfLines={2}>
          {bodyText}
        </AppText>
      )}
    </Card>
  );
}
