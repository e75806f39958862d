export { MissingRecordScreen as NeedleSizesScreen } from '@/components/common/layout/MissingRecordScreen';
