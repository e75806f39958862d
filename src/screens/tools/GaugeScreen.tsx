export { MissingRecordScreen as GaugeScreen } from '@/components/common/layout/MissingRecordScreen';
