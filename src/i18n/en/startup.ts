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
  unexpectedError: {
    title: 'Something went wrong',
    message: 'Your saved orders and hours are safe, and a running timer keeps running.',
  },
};
