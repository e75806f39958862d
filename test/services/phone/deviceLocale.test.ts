import { getDeviceLocale } from '@/services/phone/deviceLocale';

jest.mock('expo-localization', () => ({
  getLocales: () => [
    { languageCode: 'de', measurementSystem: 'metric', decimalSeparator: ',' },
    { languageCode: 'en', measurementSystem: 'us', decimalSeparator: '.' },
  ],
  getCalendars: () => [{ uses24hourClock: true }],
}));

test('regional formats come from the first locale', () => {
  expect(getDeviceLocale()).toMatchObject({
    measurementSystem: 'metric',
    decimalSeparator: ',',
    uses24HourClock: true,
  });
});

test('languages keep their order of preference', () => {
  expect(getDeviceLocale().languages).toMatchObject([{ languageCode: 'de' }, { languageCode: 'en' }]);
});
