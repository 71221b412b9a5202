export const dataExport = {
  percent: '{{percent}}%',
  figures: {
    orders_one: 'Order',
    orders_other: 'Orders',
    entries_one: 'Time entry',
    entries_other: 'Time entries',
    recorded: 'Recorded',
    reminders_one: 'Reminder',
    reminders_other: 'Reminders',
    unsent: 'Not sent',
    uninvoiced: 'Not invoiced',
  },
  lastExport: {
    never: 'Not exported yet',
    today: 'Last exported today',
    onDate: 'Last exported {{date}}',
  },
  reminder: {
    message: 'Your orders and hours are only on this phone. Save a copy somewhere else.',
    action: 'Export now',
  },
  export: {
    title: 'Export all data',
    progressTitle: 'Exporting your data',
    progressMessage:
      'Choose a place outside this phone, such as a cloud drive, and keep the file private.',
    saved: 'Export saved',
    savedWithoutTimer: 'Export saved. The running timer is not in it',
  },
  restore: {
    title: 'Restore from export',
    subtitle: 'Move to a new phone',
    checking: { title: 'Checking the export', message: 'Nothing changes until you confirm.' },
    writing: { title: 'Restoring your data', message: 'Keep Craftslip open until it is finished.' },
    refusal: {
      title: 'This file cannot be restored',
      message: 'Nothing on this phone was changed.',
      damagedValue: 'The export holds a damaged value',
      retry: 'Choose another file',
    },
    question: 'Restore this export?',
    confirm: 'Restore',
    replace: 'Replace data',
    content: 'In this export',
    replacesTitle: 'Replaces everything on this phone',
    replacesMessage:
      'Settings, reminders, {{orders}} and {{entries}}, with {{unsent}} not sent and {{uninvoiced}} not invoiced.',
    invoicingNote: 'Hours invoiced since the export will show as not invoiced.',
    timerKept: 'The running timer keeps running.',
    timerDiscarded:
      'The running timer and its time will be discarded, because this export has no open order for it.',
    finished_one: 'Restored {{count}} order',
    finished_other: 'Restored {{count}} orders',
  },
  deletion: {
    title: 'Delete all data',
    subtitle: 'Cannot be undone',
    question: 'Delete all data?',
    message:
      'Removes {{orders}}, {{entries}}, and all reminders and settings from this phone. This cannot be undone.',
    timerDiscarded: 'The running timer and its time are deleted too.',
    exportFirst: 'Export first',
    fieldLabel: 'Type “{{word}}” to confirm',
    confirm: 'Delete all',
    finished: 'All data deleted',
  },
};
