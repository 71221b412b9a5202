import type { DemoOrder } from './DemoOrder';

export const OPEN_ORDERS: DemoOrder[] = [
  {
    number: 9,
    title: 'Boiler replacement',
    customerName: 'Harbour Café',
    customerPhone: '020 7946 0118',
    siteAddress: '3 Quay Street',
    dueInDays: -2,
    notes: 'The kitchen needs hot water from 11:30.',
    assigneeName: 'Sam',
    status: 'in_progress',
    operations: [
      {
        name: 'Remove old boiler',
        plannedHours: 3,
        entries: [
          { workdaysAgo: 2, start: '07:00', end: '11:00', note: 'The flue had rusted through.' },
        ],
      },
      {
        name: 'Install and test',
        plannedHours: 5,
        entries: [
          {
            workdaysAgo: 1,
            start: '07:00',
            end: '13:00',
            breakMin: 30,
            materials: [{ name: 'Copper pipe, 22 mm', quantity: 4.5, unit: 'm' }],
          },
        ],
      },
    ],
  },
  {
    number: 11,
    title: 'Leak search',
    customerName: 'Riverside Flats',
    siteAddress: '40 Canal Walk',
    dueInDays: null,
    assigneeName: 'Alex',
    status: 'in_progress',
    operations: [
      {
        name: 'Find the leak',
        plannedHours: null,
        entries: [
          { workdaysAgo: 3, start: '13:00', end: '15:30', note: 'Damp wall behind the riser.' },
          { workdaysAgo: 1, start: '15:00', end: '16:15', isUnsent: true },
        ],
      },
    ],
  },
  {
    number: 12,
    title: 'Bathroom renovation',
    customerName: 'Miller family',
    customerPhone: '020 7946 0958',
    siteAddress: '14 Linden Road',
    dueInDays: 2,
    notes: 'The key is with the neighbour at number 12. Park in the drive.',
    assigneeName: 'Alex',
    status: 'handed_out',
    operations: [
      {
        name: 'Strip out',
        plannedHours: 6,
        description: 'Remove tiles, bath and basin. The radiator stays.',
        entries: [{ workdaysAgo: 1, start: '07:30', end: '14:30', breakMin: 30, isUnsent: true }],
      },
      {
        name: 'Tiling',
        plannedHours: 12,
        description: 'Floor, and walls up to 2 m.',
        entries: [
          {
            workdaysAgo: 0,
            start: '07:30',
            end: '12:00',
            breakMin: 30,
            note: 'The floor is finished. The screed by the window was uneven and had to be levelled first.',
            materials: [
              { name: 'Floor tiles', quantity: 6.5, unit: 'm²' },
              { name: 'Tile adhesive', quantity: 2, unit: 'bags' },
            ],
            isUnsent: true,
          },
        ],
      },
      { name: 'Fit fixtures', plannedHours: 4 },
    ],
  },
  {
    number: 13,
    title: 'Garden wall',
    customerName: 'Hannah Okafor',
    siteAddress: '18 Beech Avenue',
    dueInDays: 9,
    assigneeName: 'Kim',
    status: 'handed_out',
    operations: [
      { name: 'Foundation', plannedHours: 8 },
      { name: 'Bricklaying', plannedHours: 20 },
    ],
  },
  {
    number: 14,
    title: 'Kitchen tap',
    customerName: 'Green & Co',
    siteAddress: '8 Mill Way',
    dueInDays: 6,
    assigneeName: 'Alex',
    status: 'handed_out',
    operations: [{ name: 'Replace tap', plannedHours: 1.5 }],
  },
  {
    number: 15,
    title: 'Practice lighting',
    customerName: 'Northgate Dental Practice',
    siteAddress: '112 Northgate',
    dueInDays: 14,
    assigneeName: '',
    status: 'draft',
    operations: [
      { name: 'Remove old lights', plannedHours: 2 },
      { name: 'Fit LED panels', plannedHours: 6.5 },
      { name: 'Test circuits', plannedHours: 1 },
    ],
  },
];
