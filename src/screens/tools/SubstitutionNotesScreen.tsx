export { MissingRecordScreen as SubstitutionNotesScreen } from '@/components/common/layout/MissingRecordScreen';
