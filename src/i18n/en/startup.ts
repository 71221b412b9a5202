export const startup = {
  storageUnreadable: {
    title: 'Your data could not be read',
    message:
      'Nothing has been deleted or overwritten. Try again, and restart the phone if that does not help.',
  },
  storageFromNewerVersion: {
    title: 'Update Craftslip',
    message:
      'Your data was saved by a newer version of Craftslip. It is untouched, and opens again once you update the app.',
  },
  damagedRecords: {
    title_one: '{{count}} stored record is damaged',
    title_other: '{{count}} stored records are damaged',
    message:
      'Everything else is intact, but check your hours. Importing an order or times file again brings its content back, and an export keeps the damaged text.',
    action: 'I have checked my hours',
  },
  unexpectedError: {
    title: 'Something went wrong',
    message: 'Your saved orders and hours are safe, and a running timer keeps running.',
  },
};
