export const sendTimes = {
  title: 'Send times',
  summary: {
    nothingUnsent: 'nothing unsent',
    includesSent_one: 'Includes {{count}} entry that was sent before',
    includesSent_other: 'Includes {{count}} entries that were sent before',
  },
  nothingUnsentHint:
    'Did a mail get lost? Send again: the Craftslip file holds all your entries, and the office counts none twice.',
  allSentTitle: 'Everything is sent',
  allSentMessage: 'To send an order’s times again, open the order and choose Send times.',
  timerRunning: 'The running timer is not included. Stop it to add its time on {{operation}}.',
  orderLimit_one:
    'One mail holds up to {{maxTransferFileCount}} orders. {{count}} more follows in the next mail.',
  orderLimit_other:
    'One mail holds up to {{maxTransferFileCount}} orders. {{count}} more follow in the next mail.',
  format: 'Send as',
  formats: { text: 'Text', table: 'Table', both: 'Both' },
  recipient: 'To',
  recipientPlaceholder: 'The office’s e-mail address',
  includeSent: 'Include already sent',
  preview: 'Preview',
  moreEntryCount_one: '… and {{count}} more entry',
  moreEntryCount_other: '… and {{count}} more entries',
  attachments: {
    text: 'The text, which is too long for the mail itself',
    hours: 'Table for spreadsheets',
    materials: 'Table of materials',
    timesheet: 'Timesheet for printing',
    transfer: 'The office opens this in Craftslip',
  },
  showCode: 'Show code',
  sendMail: 'Send e-mail',
  code: {
    title: 'Times for the office',
    label: 'QR code with the times of {{number}}',
    hint: 'On the office’s phone, open Craftslip and tap the scan button.',
    tooLargeHint: 'These times hold more than a code can. An e-mail carries all of them.',
    omitsSignature: 'A code cannot carry the customer’s signature. Send it by e-mail.',
  },
  sentMessage: {
    mail: 'Craftslip cannot see into your mail app. With Yes, these times count as sent.',
    code: 'Choose Yes if the office has scanned the code and imported the times.',
  },
  markedSent: 'Times marked as sent',
  fileNames: { times: 'times', materials: 'materials' },
  mail: {
    subject: 'Times from {{name}}: {{orders}}',
    instruction_one: 'To import these times, open the attached .whorder file with Craftslip.',
    instruction_other: 'To import these times, open the attached .whorder files with Craftslip.',
    replacesEarlierMails: 'Replaces earlier mails for {{number}}',
    done: '{{number}} is done',
    signed: '{{number}} is signed by {{name}}',
    noEntries: 'No new entries.',
    seeTable: 'The entries are in the attached table.',
    seeTextFile:
      'The entries are too many for this mail’s text. They are in the attached {{name}}.',
  },
};
