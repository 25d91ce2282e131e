import { currentFormat } from '../../format';
import { t } from '../../i18n';
import { describeFields } from './describeFields';

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'en', languageTag: 'en-IE', regionCode: 'IE' }],
}));

const fields = {
  category: 'fuel',
  date: '2026-03-08',
  amount: '61.20',
  currency: 'EUR',
  quantity: null,
  odometerKm: 10_500,
  fullTank: true,
  missedFill: false,
  station: 'Harbour',
  note: null,
};

function labels(item) {
  const lines = describeFields({ subject: 'expenses', fields, changed: [], ...item }, t, currentFormat());
  return lines.map(({ label, value }) => `${label}: ${value}`.replace(/\s/g, ' '));
}

test('a refused new entry shows all that was entered', () => {
  expect(labels({ action: 'create' })).toEqual([
    'Category: Fuel',
    'Date: 8 Mar 2026',
    'Amount: €61.20',
    'Odometer: 10,500 km',
    'Full tank: Yes',
    'Station: Harbour',
  ]);
});

test('a refused edit shows which entry it is and what changed, cleared fields too', () => {
  expect(labels({ action: 'edit', changed: ['missedFill', 'note', 'updatedAt'] })).toEqual([
    'Category: Fuel',
    'Date: 8 Mar 2026',
    'Amount: €61.20',
    'Missed fill-up: No',
    'Note: —',
  ]);
});

test('a deletion of an entry that is no longer on the phone shows nothing', () => {
  expect(labels({ action: 'delete', fields: {} })).toEqual([]);
});
