import type { DocumentFields, ExpenseCategory, MaintenanceFields, VehicleFields } from '@odomark/core';

/** How a vehicle is used, from which its records are made. Days count back from today. */
export interface VehicleStory {
  /** `odometerKm` is the reading when the history begins. */
  fields: VehicleFields;
  paint: string;
  kmPerDay: number;
  fills: { everyDays: number; per100Km: number; unitPrice: number; stations: string[] };
  costs: {
    category: ExpenseCategory;
    note: string;
    amount: number;
    lastDaysAgo: number;
    everyDays: number;
  }[];
  /** `daysAgo` holds each time that the work was done, oldest first. */
  work: (Partial<MaintenanceFields> & { daysAgo: number[] })[];
  documents: (Partial<DocumentFields> & { daysLeft: number; months: number })[];
}

export const CAR: VehicleStory = {
  fields: {
    kind: 'car',
    name: 'Golf',
    make: 'Volkswagen',
    model: 'Golf 1.5 TSI',
    year: 2019,
    plate: 'DM-204-OK',
    fuelType: 'petrol',
    odometerKm: 48_200,
    profileVisibility: 'friends',
  },
  paint: '#2563EB',
  kmPerDay: 41,
  fills: {
    everyDays: 14,
    per100Km: 6.4,
    unitPrice: 1.79,
    stations: ['Ring road', 'Supermarket', 'Lakeside'],
  },
  costs: [
    { category: 'insurance', note: 'Monthly premium', amount: 52.4, lastDaysAgo: 4, everyDays: 30 },
    { category: 'tax', note: 'Road tax', amount: 168, lastDaysAgo: 96, everyDays: 365 },
    { category: 'parking', note: 'Station car park', amount: 8.5, lastDaysAgo: 0, everyDays: 11 },
    { category: 'other', note: 'Car wash', amount: 14, lastDaysAgo: 6, everyDays: 47 },
  ],
  work: [
    {
      daysAgo: [640, 280],
      type: 'service',
      description: 'Oil and filters',
      cost: '238',
      workshop: 'Main dealer',
      repeatKm: 15_000,
      repeatMonths: 12,
    },
    {
      daysAgo: [430],
      type: 'tyres',
      description: 'Four all-season tyres',
      cost: '512',
      workshop: 'Tyre centre',
    },
    {
      daysAgo: [128],
      type: 'repair',
      description: 'Front brake pads and discs',
      cost: '346.8',
      workshop: 'Corner garage',
    },
    {
      daysAgo: [52],
      type: 'service',
      description: 'Brake fluid',
      cost: '69',
      workshop: 'Corner garage',
      repeatMonths: 24,
    },
  ],
  documents: [
    { type: 'insurance', provider: 'Valley Mutual', number: 'VM-4471-0932', daysLeft: 19, months: 12 },
    { type: 'inspection', provider: 'Town test centre', daysLeft: 244, months: 24 },
    { type: 'other', provider: 'Resident parking permit', number: 'Zone C', daysLeft: 131, months: 12 },
  ],
};

export const MOTORBIKE: VehicleStory = {
  fields: {
    kind: 'motorbike',
    name: 'Tracer',
    make: 'Yamaha',
    model: 'Tracer 7',
    year: 2021,
    plate: 'DM-718-OK',
    fuelType: 'petrol',
    odometerKm: 9_350,
    profileVisibility: 'public',
  },
  paint: '#DC2626',
  kmPerDay: 11,
  fills: { everyDays: 23, per100Km: 4.4, unitPrice: 1.88, stations: ['Foot of the pass', 'Lakeside'] },
  costs: [{ category: 'insurance', note: 'Yearly premium', amount: 386, lastDaysAgo: 205, everyDays: 365 }],
  work: [
    {
      daysAgo: [610, 250],
      type: 'service',
      description: 'Oil, filter and chain',
      cost: '164',
      workshop: 'Bike shop',
      repeatKm: 10_000,
      repeatMonths: 12,
    },
    { daysAgo: [170], type: 'tyres', description: 'Sport-touring pair', cost: '318', workshop: 'Bike shop' },
  ],
  documents: [
    { type: 'insurance', provider: 'Valley Mutual', number: 'VM-5120-7764', daysLeft: 160, months: 12 },
  ],
};

export const ELECTRIC_CAR: VehicleStory = {
  fields: {
    kind: 'car',
    name: 'Niro',
    make: 'Kia',
    model: 'Niro EV',
    year: 2023,
    plate: 'DM-550-OK',
    fuelType: 'electric',
    odometerKm: 6_100,
    profileVisibility: 'friends',
  },
  paint: '#F1F5F9',
  kmPerDay: 36,
  fills: { everyDays: 7, per100Km: 16.6, unitPrice: 0.25, stations: ['Home'] },
  costs: [{ category: 'insurance', note: 'Yearly premium', amount: 694, lastDaysAgo: 71, everyDays: 365 }],
  work: [
    {
      daysAgo: [190],
      type: 'service',
      description: 'Cabin filter and checks',
      cost: '119',
      workshop: 'Main dealer',
      repeatMonths: 24,
    },
  ],
  documents: [
    { type: 'insurance', provider: 'Valley Mutual', number: 'VM-6033-1180', daysLeft: 294, months: 12 },
  ],
};
