export { MissingRecordScreen as ShapingScreen } from '@/components/common/layout/MissingRecordScreen';
