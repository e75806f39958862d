import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/content/EmptyState';
import { AddButton } from '@/components/common/controls/AddButton';
import { Button } from '@/components/common/controls/Button';
import { RecordList } from '@/components/common/layout/RecordList';
import { Screen, useContentPadding } from '@/components/common/layout/Screen';
import { ScreenHeader } from '@/components/common/layout/ScreenHeader';
import { SubstitutionNoteCard } from '@/components/tools/notes/SubstitutionNoteCard';
import { useToday } from '@/hooks/useCurrentTime';
import type { RouteProps } from '@/navigation/routes';
import { useDatabase } from '@/providers/StoreContext';
import { selectSubstitutionNotes } from '@/store/selectors/substitutionNoteSelectors';

export function SubstitutionNotesScreen({ navigation }: RouteProps<'SubstitutionNotes'>): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const contentPadding = useContentPadding();
  const notes = useDatabase(selectSubstitutionNotes);
  const hasNotes = notes.length > 0;

  function openEditor(noteId?: string): void {
    navigation.navigate('SubstitutionNoteEditor', { noteId });
  }

  return (
    <Screen>
      <ScreenHeader
        title={t('tools.notes.title')}
        action={hasNotes && <AddButton accessibilityLabel={t('tools.notes.add')} onPress={openEditor} />}
      />
      {hasNotes ? (
        <RecordList
          data={notes}
          keyExtractor={(note) => note.id}
          renderItem={({ item: note }) => (
            <SubstitutionNoteCard note={note} today={today} onPress={() => openEditor(note.id)} />
          )}
          contentContainerStyle={contentPadding}
        />
      ) : (
        <EmptyState title={t('tools.notes.empty.title')} message={t('tools.notes.empty.message')}>
          <Button label={t('tools.notes.add')} icon={Plus} onPress={openEditor} />
        </EmptyState>
      )}
    </Screen>
  );
}
