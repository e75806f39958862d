export { MissingRecordScreen as ChartsScreen } from '@/components/common/layout/MissingRecordScreen';
