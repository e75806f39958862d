export { MissingRecordScreen as SubstitutionNoteEditorScreen } from '@/components/common/layout/MissingRecordScreen';
