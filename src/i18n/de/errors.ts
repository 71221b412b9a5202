import type { errors as englishErrors } from '../en/errors';
import { dataExportErrors } from './dataExportErrors';
import { reminderErrors } from './reminderErrors';

export const errors: typeof englishErrors = {
  roleRequired: 'Bitte Büro oder Mitarbeiter wählen',
  nameRequired: 'Bitte einen Namen eingeben',
  nameTooLong: 'Bitte den Namen auf {{maxNameLength}} Zeichen kürzen',
  emailInvalid: 'Bitte eine E-Mail-Adresse eingeben, z. B. buero@example.com',
  defaultBreakInvalid: 'Bitte ganze Minuten von 0 bis {{maxDefaultBreakMinutes}} eingeben',
  businessNameTooLong: 'Bitte den Firmennamen auf {{maxBusinessNameLength}} Zeichen kürzen',
  businessContactTooLong: 'Bitte die Kontaktzeile auf {{maxBusinessContactLength}} Zeichen kürzen',
  orderNumberPrefixInvalid: 'Bitte das Kürzel auf {{maxOrderNumberPrefixLength}} Zeichen kürzen',
  nextOrderNumberInvalid: 'Auftragsnummern sind ganze Zahlen von 1 bis {{maxOrderNumber, number}}',
  nextOrderNumberTooLow:
    'Bitte mindestens {{minimum}} eingeben, damit keine Nummer doppelt vorkommt',

  orderNotFound: 'Diesen Auftrag gibt es nicht mehr',
  orderNumberInvalid: 'Eine Auftragsnummer hat 1 bis {{maxOrderNumberLength}} Zeichen',
  titleRequired: 'Bitte einen Titel eingeben',
  titleTooLong: 'Bitte den Titel auf {{maxTitleLength}} Zeichen kürzen',
  customerRequired: 'Bitte den Kunden eingeben',
  customerTooLong: 'Bitte den Kundennamen auf {{maxCustomerLength}} Zeichen kürzen',
  phoneInvalid: 'Bitte eine Telefonnummer ohne Buchstaben eingeben, bis {{maxPhoneLength}} Zeichen',
  addressTooLong: 'Bitte die Adresse auf {{maxAddressLength}} Zeichen kürzen',
  notesTooLong: 'Bitte die Hinweise auf {{maxNotesLength, number}} Zeichen kürzen',
  assigneeTooLong: 'Bitte den Namen auf {{maxAssigneeLength}} Zeichen kürzen',
  operationsRequired: 'Bitte mindestens einen Arbeitsgang hinzufügen',
  tooManyOperations: 'Ein Auftrag hat höchstens {{maxOperationCount}} Arbeitsgänge',
  operationNameRequired: 'Bitte den Arbeitsgang benennen',
  operationNameTooLong: 'Bitte den Namen auf {{maxOperationNameLength}} Zeichen kürzen',
  descriptionTooLong: 'Bitte die Beschreibung auf {{maxDescriptionLength, number}} Zeichen kürzen',
  plannedHoursInvalid:
    'Bitte 0 bis {{maxPlannedHours, number}} Stunden in Viertelstunden eingeben, z. B. 2,25 oder 2:15',
  operationHasEntries: 'Auf „{{name}}“ sind Zeiten erfasst, Löschen ist nicht möglich',
  operationHasTimer: 'Für „{{name}}“ läuft die Stoppuhr. Bitte zuerst stoppen',
  orderClosed: 'Dieser Auftrag ist abgerechnet oder archiviert und nimmt keine Zeiten mehr an',
  orderHasTimer: 'Bitte zuerst die Stoppuhr dieses Auftrags stoppen',
  statusChangeNotAllowed: 'Der Status des Auftrags hat sich geändert, das geht jetzt nicht mehr',

  entryNotFound: 'Diesen Eintrag gibt es nicht mehr',
  entryReadOnly: 'Dieser Eintrag gehört zu einer Abrechnung und lässt sich nicht ändern',
  operationRequired: 'Bitte einen Arbeitsgang wählen',
  dateInvalid: 'Das ist kein gültiges Datum wie 2027-01-15, mit Uhrzeit 2027-01-15T07:30',
  timeInvalid: 'Bitte eine Uhrzeit wählen',
  timeDoesNotExist: 'Diese Uhrzeit gibt es an dem Tag wegen der Zeitumstellung nicht',
  endNotAfterStart: 'Das Ende muss nach dem Beginn liegen',
  breakInvalid: 'Die Pause muss in ganzen Minuten ab 0 angegeben sein',
  breakTooLong: 'Die Pause muss kürzer sein als die Zeit von Beginn bis Ende',
  durationInvalid: 'Bitte eine Dauer ab einer Minute eingeben, z. B. 1:30 oder 1,5',
  durationTooLong: 'Ein Eintrag darf höchstens 24 Stunden lang sein',
  entryOverlaps: 'Überschneidet sich mit {{operation}}, {{start}}–{{end}}, in {{orderNumber}}',
  entryOverlapsTimer:
    'Überschneidet sich mit der Stoppuhr für {{operation}}, seit {{start}}, in {{orderNumber}}',
  noteTooLong: 'Bitte die Notiz auf {{maxEntryNoteLength, number}} Zeichen kürzen',
  tooManyMaterials: 'Ein Eintrag hat höchstens {{maxMaterialCount}} Materialposten',
  materialNameRequired: 'Bitte das Material benennen',
  materialNameTooLong: 'Bitte den Namen auf {{maxMaterialNameLength}} Zeichen kürzen',
  quantityInvalid: 'Bitte eine Menge über 0 und bis {{maxQuantity, number}} eingeben, z. B. 2,5',
  quantityAmbiguous:
    'Bitte 1250 oder 1,25 schreiben. Bei drei Kommastellen eine 0 anhängen: 1,1250',
  unitTooLong: 'Bitte die Einheit auf {{maxUnitLength}} Zeichen kürzen',

  timerNotRunning: 'Es läuft keine Stoppuhr',
  timerAlreadyRunning: 'Es läuft bereits eine Stoppuhr',
  timerEndUnconfirmed: 'Die Stoppuhr lief {{hours}} Stunden. Wann war Feierabend?',
  timerTooShort: 'Die Stoppuhr lief weniger als eine Minute. Zeiten korrigieren oder verwerfen',
  timerClockSetBack: 'Die Uhr des Handys wurde zurückgestellt. Bitte die richtigen Zeiten eingeben',

  signerNameRequired: 'Bitte den Namen der unterschreibenden Person eingeben',
  signerNameTooLong: 'Bitte den Namen auf {{maxSignerNameLength}} Zeichen kürzen',
  signatureRequired: 'Bitte im Feld unterschreiben',
  signatureTooLong: 'Die Unterschrift hat zu viele Striche. Bitte löschen und neu unterschreiben',
  tooManySignatures: 'Ein Auftrag hat höchstens {{maxSignatureCount}} Unterschriften',
  signedEntriesRequired: 'Bitte zuerst Zeiten erfassen, dann kann der Kunde unterschreiben',
  signatureExceedsTimesFile:
    'Mit einer weiteren Unterschrift wären die Zeiten dieses Auftrags zum Senden größer als {{maxTransferFileMegabytes}} MB. Bitte einen zweiten Auftrag verwenden',
  signatureAlreadySent: 'Diese Unterschrift wurde gesendet und lässt sich nicht mehr entfernen',

  timesheetTooLong:
    'Ein PDF-Stundenzettel fasst höchstens {{maxPdfEntryCount, number}} Einträge. Bitte den Zeitraum verkürzen oder nur die Tabelle senden',
  jobSheetTooLong:
    'Ein PDF-Arbeitsnachweis fasst höchstens {{maxPdfEntryCount, number}} Einträge. Bitte stattdessen einen Bericht aus dem Stundenbuch senden',
  pdfFailed:
    'Das PDF konnte nicht erstellt werden. Bitte den freien Speicher prüfen und erneut versuchen',
  shareFailed: 'Die Datei konnte nicht geteilt werden. Bitte erneut versuchen',

  writeFailed:
    'Speichern fehlgeschlagen, nichts wurde geändert. Bitte freien Speicher prüfen und erneut versuchen',
  storedValueTooLarge:
    'Nichts wurde geändert: Ein Auftrag speichert {{maxStoredValueMegabytes}} MB je Monat oder Unterschrift. Bitte einen zweiten Auftrag anlegen',
  tooManyStoredValues: 'Nichts wurde geändert: zu viele Monate oder Aufträge für einen Schritt',
  storageUnreadable: 'Die Daten konnten nicht gelesen werden',
  storageFromNewerVersion: 'Die Daten stammen aus einer neueren Craftslip-Version',

  notAWorkOrder: 'Diese Datei ist kein Auftrag',
  transferFileTooLarge: 'Diese Datei ist größer als die erlaubten {{maxTransferFileMegabytes}} MB',
  tooManyFiles: 'Bitte höchstens {{maxTransferFileCount}} Dateien auf einmal wählen',
  fileUnreadable:
    'Die Datei ließ sich nicht lesen. Bitte auf dem Handy speichern und erneut öffnen',
  fileEncodingInvalid: 'Die Datei ist nicht als UTF-8 gespeichert. Bitte das Original anfordern',
  timesForUnknownOrder: 'Auftrag auf diesem Gerät nicht gefunden',
  valueInvalid: 'Der Wert fehlt oder ist nicht erlaubt',
  idInvalid: 'Die Kennung ist ungültig',
  idDuplicated: 'Die Kennung kommt doppelt vor',
  idOfOtherOrder: 'Die Kennung gehört bereits zu {{orderNumber}}',
  operationUnknown: 'Dieser Arbeitsgang fehlt in der Datei',
  endOrDurationRequired: 'Es gibt weder ein Ende noch eine Dauer',
  orderFileHasEntries: 'Eine Auftragsdatei darf keine Zeiten enthalten',
  mailFailed: 'Die E-Mail ließ sich nicht öffnen. Nichts wurde als gesendet markiert',

  ...dataExportErrors,
  ...reminderErrors,

  location: {
    message: '{{record}}: {{cause}}',
    messageWithField: '{{record}}, Feld „{{field}}“: {{cause}}',
    order: 'Der Auftrag',
    operation: 'Arbeitsgang {{position}}',
    entry: 'Eintrag {{position}}',
    signature: 'Unterschrift {{position}}',
    reminder: 'Erinnerung {{position}}',
    profile: 'Das Profil',
    file: 'Die Datei',
  },
};
