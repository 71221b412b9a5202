import type { documents as english } from '../en/documents';

export const documents: typeof english = {
  adjustment: 'Korrektur eines abgerechneten Eintrags',
  employeeHeading: 'Zeiten von {{name}}',
  hoursInBothForms: '{{duration}} h ({{decimalHours}})',
  total: 'Summe {{duration}} h',
  columns: {
    orderNumber: 'Auftragsnummer',
    operation: 'Arbeitsgang',
    employee: 'Mitarbeiter',
    date: 'Datum',
    start: 'Beginn',
    end: 'Ende',
    break: 'Pause',
    hours: 'Stunden',
    note: 'Notiz',
    material: 'Material',
    quantity: 'Menge',
    unit: 'Einheit',
  },
};
