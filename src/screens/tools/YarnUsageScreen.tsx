export { MissingRecordScreen as YarnUsageScreen } from '@/components/common/layout/MissingRecordScreen';
