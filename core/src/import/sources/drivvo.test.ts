import { describe, expect, it } from 'vitest';
import { added, asked, consumptionOf, planOf, reasons } from '../testKit';

const quoted = (...cells) => cells.map((cell) => `"${cell}"`).join(',');
const unused = (no) => ['', 0, 0, 0, no];
const blanks = (count) => Array(count).fill('');

function header(odometer, price, ...late) {
  const fuel = quoted('Fuel', price, 'Total', 'Volume', 'Full');
  return `${quoted(odometer, 'Date')},${fuel},${fuel} 2,${fuel} 3,${quoted('Efficiency', ...late)}`;
}

const HEADER_2019 = header('Odometer (km)', 'Price / L', 'Gas station', 'Reason', 'Notes');

describe('Drivvo', () => {
  it('reads the layout of 2019, with its malformed header', () => {
    const plan = planOf(`##Refuelling
${HEADER_2019}
${quoted(3500, '2025-04-09 08:00:00', 'Diesel', 1.659, 49.775, 30, 'Yes', ...unused('No'), ...unused('No'), '16.667 km/L', 'Quay', '', 'wet')}
${quoted(3000, '2025-04-01 08:00:00', 'Diesel', 1.6, 64, 40, 'Yes', ...unused('No'), ...unused('No'), '0 km/L', '', '', '')}

##Expense
${quoted('Odometer (km)', 'Date', 'Total cost', 'Type of expense', 'Local expense', 'Reason', 'Notes')}
${quoted('0.0', '2025-04-02 09:00:00', 7, 'Fuel additive', 'Quay', '', '')}

##Service
${quoted('Odometer (km)', 'Date', 'Total cost', 'Type of service', 'Local service', 'Notes')}
${quoted(3200, '2025-04-03 09:00:00', 70, 'Brake pads', 'Main dealer', 'front')}
${quoted(3200, '2025-04-03 09:00:00', 0, 'Lights', 'Main dealer', '')}

##Income
${quoted('Odometer (km)', 'Date', 'Value')}
${quoted(3300, '2025-04-04 09:00:00', 25)}
`);
    expect(added('expenses', plan)).toMatchObject([
      { amount: '49.78', quantity: 30, fullTank: true, station: 'Quay', note: 'wet' },
      { amount: '64.00' },
      { category: 'other', odometerKm: null, note: 'Fuel additive' },
    ]);
    expect(added('maintenance', plan)).toMatchObject([
      { type: 'repair', description: 'Brake pads · front', cost: '70.00', workshop: 'Main dealer' },
      { type: 'service', description: 'Lights', cost: null },
    ]);
    expect(reasons(plan)).toEqual(['17 income']);
  });

  it('reads a later file in Russian, with bare quotes in a name and CR line ends', () => {
    const fill = (km, day, full, station) =>
      quoted(
        km,
        `2025-05-${day} 12:00:00`,
        'Бензин',
        50,
        1500,
        30,
        full,
        ...unused('Нет'),
        ...unused('Нет'),
        '6,000 л/100км',
        ...blanks(5),
        station,
        ...blanks(3),
        'заметка',
        0,
      );
    const late = [...'abcde', 'Азс', ...'fgh', 'Примечание', 'Скидка'];
    const lines = [
      '\uFEFF##Refuelling',
      header('Одометр (км)', 'Цена / л', ...late),
      fill(2000, 20, 'Да', 'АЗС "Север"'),
      fill(1600, 15, 'Нет', ''),
      fill(1000, 10, 'Да', ''),
    ];
    const plan = planOf(lines.join('\r'), { currency: 'RUB' });
    expect(added('expenses', plan)[0]).toMatchObject({
      station: 'АЗС "Север"',
      note: 'заметка',
      currency: 'RUB',
    });
    expect(consumptionOf(plan)).toEqual({ L: 6 });
    expect(asked(plan)).toEqual(['currency']);
  });

  it('makes a second fuel a fill of its own, and learns yes and no in a language it does not know', () => {
    const plan = planOf(`##Refuelling
${HEADER_2019}
${quoted(900, '2025-04-09 08:00:00', 'Petrol', 2, 40, 20, 'Ndiyo', 'Electric', 0.3, 3, 10, 'Hapana', ...unused('Hapana'), '', '', '', '')}`);
    expect(added('expenses', plan)).toMatchObject([
      { category: 'fuel', quantity: 20, quantityUnit: 'L', fullTank: true },
      { category: 'charging', quantity: 10, quantityUnit: 'kWh', fullTank: false },
    ]);
  });

  it('keeps the cost of gas in cubic metres, and never counts it as litres', () => {
    const row = quoted(
      900,
      '2025-04-09 08:00:00',
      'GNV',
      4,
      48,
      12,
      'Sim',
      ...unused('Não'),
      ...unused('Não'),
      '13,2 km/m³',
      '',
      '',
      '',
    );
    expect(added('expenses', planOf(`##Refuelling\n${HEADER_2019}\n${row}`))).toMatchObject([
      { amount: '48.00', quantity: null, note: '12 m³' },
    ]);
  });

  it('asks which vehicle when the 30th column names several', () => {
    const fill = (name) =>
      quoted(
        900,
        '2025-04-09 8:00',
        'Etanol',
        4,
        120,
        30,
        'Sim',
        ...unused('Não'),
        ...unused('Não'),
        ...blanks(12),
        name,
      );
    const text = [
      '##Vehicle',
      'Nome,Modelo,Ano',
      'Uno,Fiat,2012',
      '#Reabastecimiento',
      header('Odômetro (km)', 'Preço / L', ...'abcdefghijkl'),
      fill('Uno'),
      fill('Gol'),
    ].join('\n');
    expect(planOf(text)).toMatchObject({
      vehicles: ['Uno', 'Gol'],
      unanswered: [{ name: 'vehicle' }],
      entries: [],
    });
    expect(reasons(planOf(text, { vehicle: 'Gol' }))).toEqual(['6 otherVehicle']);
  });

  it('reads services under a Spanish marker', () => {
    const plan = planOf(
      '#Servicio\nOdómetro (mi),Fecha,Costo,Tipo,Lugar,Notas\n100,25/3/2025,45,Cambio de aceite,,5W30',
    );
    expect(added('maintenance', plan)).toMatchObject([
      { date: '2025-03-25', odometerKm: 160.9344, description: 'Cambio de aceite · 5W30' },
    ]);
  });

  it('does not go by position once a column has been removed', () => {
    const plan = planOf(
      '##Refuelling\nOdometer,Date,Fuel,Price,Volume,Full,Second fuel\n900,2025-04-09,Diesel,1.6,40,Yes,',
    );
    expect(reasons(plan)).toEqual(['3 unknownColumns']);
  });
});
