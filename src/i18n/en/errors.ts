import type { ErrorCode } from '../../types/result';
import { dataExportErrors } from './dataExportErrors';
import { reminderErrors } from './reminderErrors';

const messages = {
  roleRequired: 'Choose Office or Employee',
  nameRequired: 'Enter a name',
  nameTooLong: 'Shorten the name to {{maxNameLength}} characters',
  emailInvalid: 'Enter one e-mail address, like office@example.com',
  defaultBreakInvalid: 'Enter whole minutes from 0 to {{maxDefaultBreakMinutes}}',
  businessNameTooLong: 'Shorten the business name to {{maxBusinessNameLength}} characters',
  businessContactTooLong: 'Shorten the contact line to {{maxBusinessContactLength}} characters',
  orderNumberPrefixInvalid: 'Shorten the prefix to {{maxOrderNumberPrefixLength}} characters',
  nextOrderNumberInvalid: 'Order numbers are whole numbers from 1 to {{maxOrderNumber, number}}',
  nextOrderNumberTooLow: 'Enter {{minimum}} or more, so that no number is used twice',

  orderNotFound: 'This order no longer exists',
  orderNumberInvalid: 'An order number has 1 to {{maxOrderNumberLength}} characters',
  titleRequired: 'Enter a title',
  titleTooLong: 'Shorten the title to {{maxTitleLength}} characters',
  customerRequired: 'Enter the customer’s name',
  customerTooLong: 'Shorten the customer’s name to {{maxCustomerLength}} characters',
  phoneInvalid: 'Enter a phone number without letters, up to {{maxPhoneLength}} characters',
  addressTooLong: 'Shorten the address to {{maxAddressLength}} characters',
  notesTooLong: 'Shorten the notes to {{maxNotesLength, number}} characters',
  assigneeTooLong: 'Shorten the name to {{maxAssigneeLength}} characters',
  operationsRequired: 'Add at least one operation',
  tooManyOperations: 'An order holds up to {{maxOperationCount}} operations',
  operationNameRequired: 'Enter a name for the operation',
  operationNameTooLong: 'Shorten the name to {{maxOperationNameLength}} characters',
  descriptionTooLong: 'Shorten the description to {{maxDescriptionLength, number}} characters',
  plannedHoursInvalid:
    'Enter 0 to {{maxPlannedHours, number}} hours in quarter hours, like 2.25 or 2:15',
  operationHasEntries: '“{{name}}” has recorded time and cannot be deleted',
  operationHasTimer: 'The timer is running on “{{name}}”. Stop it first',
  orderClosed: 'This order is invoiced or archived and takes no more time',
  orderHasTimer: 'Stop this order’s timer first',
  statusChangeNotAllowed: 'The order’s status has changed, so this is no longer possible',

  entryNotFound: 'This entry no longer exists',
  entryReadOnly: 'This entry is part of an invoice and cannot be changed',
  operationRequired: 'Choose an operation',
  dateInvalid: 'This is not a valid date like 2027-01-15, or 2027-01-15T07:30 with a time',
  timeInvalid: 'Choose a time',
  timeDoesNotExist: 'This time does not exist on that day, because the clocks go forward',
  endNotAfterStart: 'The end must be after the start',
  breakInvalid: 'The break must be whole minutes, 0 or more',
  breakTooLong: 'The break must be shorter than the time from start to end',
  durationInvalid: 'Enter a duration of at least one minute, like 1:30 or 1.5',
  durationTooLong: 'An entry can be 24 hours at most',
  entryOverlaps: 'Overlaps {{operation}}, {{start}}–{{end}}, on {{orderNumber}}',
  entryOverlapsTimer: 'Overlaps the timer on {{operation}}, since {{start}}, on {{orderNumber}}',
  noteTooLong: 'Shorten the note to {{maxEntryNoteLength, number}} characters',
  tooManyMaterials: 'An entry holds up to {{maxMaterialCount}} materials',
  materialNameRequired: 'Enter the material’s name',
  materialNameTooLong: 'Shorten the name to {{maxMaterialNameLength}} characters',
  quantityInvalid: 'Enter a quantity above 0 and up to {{maxQuantity, number}}, like 2.5',
  quantityAmbiguous: 'Write 1250 or 1.25. For three decimals, add a 0: 1.1250',
  unitTooLong: 'Shorten the unit to {{maxUnitLength}} characters',

  timerNotRunning: 'No timer is running',
  timerAlreadyRunning: 'A timer is already running',
  timerEndUnconfirmed: 'The timer ran for {{hours}} hours. When did you finish?',
  timerTooShort: 'The timer ran for less than a minute. Correct the times, or discard it',
  timerClockSetBack: 'The phone’s clock was set back. Enter the right times',

  signerNameRequired: 'Enter the name of the person who signs',
  signerNameTooLong: 'Shorten the name to {{maxSignerNameLength}} characters',
  signatureRequired: 'Sign in the box',
  signatureTooLong: 'This signature has too many strokes. Clear it and sign again',
  tooManySignatures: 'An order holds up to {{maxSignatureCount}} signatures',
  signedEntriesRequired: 'Record time on this order before the customer signs',
  signatureExceedsTimesFile:
    'With another signature, this order’s times would be over the limit of {{maxTransferFileMegabytes}} MB for sending. Use a second order',
  signatureAlreadySent: 'This signature has been sent and can no longer be removed',

  timesheetTooLong:
    'A PDF timesheet holds up to {{maxPdfEntryCount, number}} entries. Narrow the date range, or send the table only',
  jobSheetTooLong:
    'A PDF job sheet holds up to {{maxPdfEntryCount, number}} entries. Send a report from the book of hours instead',
  pdfFailed: 'The PDF could not be made. Check the phone’s free space and try again',
  shareFailed: 'The file could not be shared. Try again',

  writeFailed:
    'Could not save, and nothing was changed. Check the phone’s free space and try again',
  storedValueTooLarge:
    'Nothing was changed: one order can store {{maxStoredValueMegabytes}} MB per month or signature. Use a second order',
  tooManyStoredValues: 'Nothing was changed: this covers too many months or orders for one step',
  storageUnreadable: 'Your data could not be read',
  storageFromNewerVersion: 'Your data is from a newer version of Craftslip',

  notAWorkOrder: 'This file is not a work order',
  transferFileTooLarge: 'This file is over the limit of {{maxTransferFileMegabytes}} MB',
  tooManyFiles: 'Choose up to {{maxTransferFileCount}} files at a time',
  fileUnreadable: 'This file could not be read. Save it to the phone and try again',
  fileEncodingInvalid: 'This file is not saved as UTF-8. Ask for the original file',
  timesForUnknownOrder: 'Order not found on this device',
  valueInvalid: 'The value is missing or not allowed',
  idInvalid: 'The id is not valid',
  idDuplicated: 'The id occurs twice',
  idOfOtherOrder: 'The id already belongs to {{orderNumber}}',
  operationUnknown: 'The file does not hold this operation',
  endOrDurationRequired: 'There is neither an end nor a duration',
  orderFileHasEntries: 'An order file cannot hold time entries',
  mailFailed: 'The e-mail could not be opened. Nothing was marked as sent',

  ...dataExportErrors,
  ...reminderErrors,
} satisfies Record<ErrorCode, string>;

export const errors = {
  ...messages,
  /** Says where in an imported file an error is. */
  location: {
    message: '{{record}}: {{cause}}',
    messageWithField: '{{record}}, field “{{field}}”: {{cause}}',
    order: 'The order',
    operation: 'Operation {{position}}',
    entry: 'Entry {{position}}',
    signature: 'Signature {{position}}',
    reminder: 'Reminder {{position}}',
    profile: 'The profile',
    file: 'The file',
  },
};
