import type { sendTimes as english } from '../en/sendTimes';

export const sendTimes: typeof english = {
  title: 'Zeiten senden',
  summary: {
    nothingUnsent: 'nichts offen',
    includesSent_one: 'Enthält {{count}} schon gesendeten Eintrag',
    includesSent_other: 'Enthält {{count}} schon gesendete Einträge',
  },
  nothingUnsentHint:
    'Ist eine Mail nicht angekommen? Senden Sie erneut: Die Craftslip-Datei enthält alle Ihre Einträge, und das Büro zählt keinen doppelt.',
  allSentTitle: 'Alles ist gesendet',
  allSentMessage: 'Um Zeiten erneut zu senden, öffnen Sie den Auftrag und wählen „Zeiten senden“.',
  timerRunning:
    'Die Stoppuhr für {{operation}} läuft noch. Ihre Zeit zählt erst nach dem Stoppen mit.',
  orderLimit_one:
    'Eine Mail fasst bis zu {{maxTransferFileCount}} Aufträge. {{count}} weiterer folgt in der nächsten Mail.',
  orderLimit_other:
    'Eine Mail fasst bis zu {{maxTransferFileCount}} Aufträge. {{count}} weitere folgen in der nächsten Mail.',
  format: 'Senden als',
  formats: { text: 'Text', table: 'Tabelle', both: 'Beides' },
  recipient: 'An',
  recipientPlaceholder: 'E-Mail-Adresse des Büros',
  includeSent: 'Schon Gesendetes mitsenden',
  preview: 'Vorschau',
  moreEntryCount_one: '… und {{count}} weiterer Eintrag',
  moreEntryCount_other: '… und {{count}} weitere Einträge',
  attachments: {
    text: 'Der Text, der für die Mail selbst zu lang ist',
    hours: 'Tabelle der Stunden',
    materials: 'Tabelle des Materials',
    timesheet: 'Stundenzettel zum Drucken',
    transfer: 'Zum Öffnen in Craftslip im Büro',
  },
  showCode: 'Code zeigen',
  sendMail: 'E-Mail senden',
  code: {
    title: 'Zeiten fürs Büro',
    label: 'QR-Code mit den Zeiten von {{number}}',
    hint: 'Auf dem Handy des Büros Craftslip öffnen und auf die Scan-Taste tippen.',
    tooLargeHint: 'Diese Zeiten passen nicht in einen Code. Per E-Mail kommt alles an.',
    omitsSignature: 'Die Unterschrift des Kunden passt in keinen Code. Senden Sie sie per E-Mail.',
  },
  sentMessage: {
    mail: 'Craftslip sieht nicht in Ihre Mail-App. Mit Ja gelten diese Zeiten als gesendet.',
    code: 'Wählen Sie Ja, wenn das Büro den Code gescannt und die Zeiten importiert hat.',
  },
  markedSent: 'Zeiten als gesendet markiert',
  fileNames: { times: 'Zeiten', materials: 'Material' },
  mail: {
    subject: 'Zeiten von {{name}}: {{orders}}',
    instruction_one: 'Öffnen Sie zum Importieren die angehängte .whorder-Datei mit Craftslip.',
    instruction_other: 'Öffnen Sie zum Importieren die angehängten .whorder-Dateien mit Craftslip.',
    replacesEarlierMails: 'Ersetzt frühere Mails zu {{number}}',
    done: '{{number}} ist erledigt',
    signed: '{{number}} ist von {{name}} unterschrieben',
    noEntries: 'Keine neuen Einträge.',
    seeTable: 'Die Einträge stehen in der angehängten Tabelle.',
    seeTextFile:
      'Für den Text dieser Mail sind es zu viele Einträge. Sie stehen im Anhang {{name}}.',
  },
};
