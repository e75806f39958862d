export { MissingRecordScreen as HeldDoubleScreen } from '@/components/common/layout/MissingRecordScreen';
