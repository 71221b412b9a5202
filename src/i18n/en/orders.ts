export const orders = {
  title: 'Work orders',
  search: 'Search orders, customers, sites',
  create: 'Create order',
  scanOrImport: 'Scan or import order',
  noDueDate: 'No due date',
  readyToInvoice: 'Ready to invoice',
  thisWeek: 'This week',
  continue: 'Continue {{operation}}',
  unsentEntries_one: '{{count}} entry not sent yet',
  unsentEntries_other: '{{count}} entries not sent yet',
  unsentChanges_one: '{{count}} change not sent yet',
  unsentChanges_other: '{{count}} changes not sent yet',
  empty: {
    title: 'No work orders yet',
    office: 'Create an order, then hand it out by QR code or e-mail.',
    employee: 'Scan the code on the office phone, or open the file they e-mailed you.',
  },
  noMatch: {
    title: 'No matching orders',
    message: 'Try another word or another status.',
    archivedMessage: 'Archived orders are listed separately.',
    showAll: 'Show all orders',
    showArchived: 'Show archived orders',
  },
  menu: {
    title: 'Add or import',
    createDescription: 'Customer, site and operations',
    scan: 'Scan code',
    scanDescriptions: {
      office: 'Times from an employee’s phone',
      employee: 'An order from the office phone',
    },
    chooseFile: 'Choose file',
    chooseFileDescription: 'A .whorder file from an e-mail',
  },
  damaged: {
    title_one: '{{count}} stored record is damaged',
    title_other: '{{count}} stored records are damaged',
    message:
      'Everything else is intact, but check your hours. Importing an order or times file again brings its content back, and an export keeps the damaged text.',
  },
};
