export { MissingRecordScreen as ChartEditorScreen } from '@/components/common/layout/MissingRecordScreen';
