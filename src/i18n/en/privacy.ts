export const privacy = {
  title: 'Privacy and licences',
  summary: 'No account, no server, no tracking',
  headline: 'Your data stays on this phone',
  topics: {
    storage: {
      title: 'What is stored',
      text: 'Your settings, orders, hours, signatures and reminders. They are not part of the phone’s backup, so export them regularly.',
    },
    sharing: {
      title: 'What leaves the phone',
      text: 'Only what you show as a QR code, send, share or export. These codes and files are not encrypted: whoever has one can read it.',
    },
    camera: {
      title: 'Camera',
      text: 'Used only to read QR codes, on the phone itself. No picture is saved or sent.',
    },
    notifications: {
      title: 'Notifications',
      text: 'Reminders are scheduled on the phone. Their text, and a running timer’s order, can appear on the lock screen.',
    },
    deletion: {
      title: 'Deleting',
      text: '“Delete all data” in Settings removes everything from this phone. Sent mails and saved exports stay where they are.',
    },
  },
  licenses: {
    title: 'Open-source licences',
    componentCount_one: '{{count}} component',
    componentCount_other: '{{count}} components',
  },
};
