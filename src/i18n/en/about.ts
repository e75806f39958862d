export const about = {
  title: 'About Woolsage',
  version: 'Version {{version}}',
  data: {
    title: 'Your data',
    local: {
      title: 'It lives on this phone',
      message: 'There is no account, no tracking and no cloud. Woolsage never goes online.',
    },
    deviceBackup: {
      title: 'And in your iPhone backup',
      message: 'An iPhone’s own backup includes it, if that is turned on. Android’s cloud backup does not.',
    },
    export: {
      title: 'Keep a copy',
      message: 'Deleting the app deletes its data. Export a backup now and then, and keep it somewhere else.',
    },
  },
  credits: 'Made with',
  libraries: 'Open-source libraries',
  typeface: 'Typeface · SIL Open Font License 1.1',
  licenseSummary: 'Used under the {{licenseId}} license.',
};
