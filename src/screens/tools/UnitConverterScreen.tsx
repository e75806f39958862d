export { MissingRecordScreen as UnitConverterScreen } from '@/components/common/layout/MissingRecordScreen';
