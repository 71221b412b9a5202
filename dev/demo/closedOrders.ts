import type { DemoEntry, DemoOrder } from './DemoOrder';

function buildFullDays(workdays: number[], employeeName: string): DemoEntry[] {
  return workdays.map((workdaysAgo, index) => ({
    workdaysAgo,
    employeeName,
    start: index % 2 === 0 ? '07:30' : '07:00',
    end: index % 3 === 0 ? '16:00' : '15:45',
    breakMin: 30,
  }));
}

export const CLOSED_ORDERS: DemoOrder[] = [
  {
    number: 5,
    title: 'Garage door repair',
    customerName: 'Priya Nair',
    siteAddress: '27 Station Road',
    dueInDays: -24,
    assigneeName: 'Sam',
    status: 'archived',
    operations: [
      { name: 'Replace springs', plannedHours: 16, entries: buildFullDays([19, 18], 'Sam') },
    ],
  },
  {
    number: 6,
    title: 'Underfloor heating',
    customerName: 'Elm Court Care Home',
    siteAddress: '5 Elm Court',
    dueInDays: -6,
    assigneeName: 'Alex',
    status: 'invoiced',
    operations: [
      { name: 'Lay pipes', plannedHours: 48, entries: buildFullDays([14, 13, 12, 11, 10], 'Alex') },
      { name: 'Pour screed', plannedHours: 32, entries: buildFullDays([9, 8, 7, 6], 'Alex') },
    ],
  },
  {
    number: 7,
    title: 'Shop fitting',
    customerName: 'Bright & Early Bakery',
    siteAddress: '61 High Street',
    dueInDays: -7,
    assigneeName: 'Kim',
    status: 'invoiced',
    operations: [
      { name: 'Partitions', plannedHours: 40, entries: buildFullDays([15, 14, 13, 12], 'Kim') },
      { name: 'Counter', plannedHours: 32, entries: buildFullDays([9, 8, 7, 6], 'Kim') },
      { name: 'Plumbing', plannedHours: 40, entries: buildFullDays([12, 11, 8, 7, 5], 'Sam') },
    ],
  },
  {
    number: 8,
    title: 'Loft insulation',
    customerName: 'Tom and Eva Fischer',
    siteAddress: '9 Orchard Close',
    dueInDays: -1,
    assigneeName: 'Kim',
    status: 'done',
    operations: [
      { name: 'Clear loft', plannedHours: 8, entries: buildFullDays([4], 'Kim') },
      {
        name: 'Lay insulation',
        plannedHours: 10,
        entries: [
          {
            workdaysAgo: 3,
            start: '07:30',
            end: '15:30',
            breakMin: 30,
            materials: [{ name: 'Mineral wool, 200 mm', quantity: 42, unit: 'm²' }],
          },
          { workdaysAgo: 2, start: '07:30', end: '09:30' },
        ],
      },
    ],
  },
  {
    number: 10,
    title: 'Roof repair',
    customerName: 'Oakfield School',
    customerPhone: '020 7946 0321',
    siteAddress: '2 Park Lane',
    dueInDays: 5,
    notes: 'Sign in at reception. No noisy work during lessons.',
    assigneeName: 'Alex',
    status: 'done',
    operations: [
      {
        name: 'Replace slates',
        plannedHours: 12,
        entries: [
          { workdaysAgo: 4, start: '12:30', end: '15:30', note: 'Put up the scaffold tower.' },
          {
            workdaysAgo: 3,
            start: '07:30',
            end: '12:00',
            materials: [{ name: 'Slate, 500 × 250', quantity: 36, unit: 'pcs' }],
          },
          { workdaysAgo: 2, start: '07:30', end: '10:15' },
        ],
      },
      {
        name: 'Gutter repair',
        plannedHours: 4,
        entries: [{ workdaysAgo: 2, start: '10:30', end: '15:00', breakMin: 30 }],
      },
    ],
  },
];
