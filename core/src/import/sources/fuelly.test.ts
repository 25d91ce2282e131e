import { describe, expect, it } from 'vitest';
import { added, asked, consumptionOf, planOf, reasons } from '../testKit';

const header = (units) =>
  `car_name, model, ${units}, price, city_percentage, fuelup_date, date_added, tags, notes, missed_fuelup, partial_fuelup, latitude, longitude`;

describe('Fuelly', () => {
  const inGallons = `${header('mpg,  odometer, miles, gallons')}
"Wagon","Volvo",0,5300.0,0,12,3.333,50,2025-06-09,2025-06-10 09:00:05,"","",0,0,,
"Wagon","Volvo",25,5300.0,300,12,3.333,50,2025-06-09,2025-06-10 09:00:02,"","",0,0,,
"Wagon","Volvo",0,5000.0,0,10.5,3.41,50,2025-06-01,2025-06-01 09:00:00,"","",0,0,,`;

  it('works out each total from the unit price, and lists a fill that was entered twice', () => {
    const plan = planOf(inGallons);
    expect(added('expenses', plan)).toMatchObject([
      { date: '2025-06-09', amount: '40.00', missedFill: false },
      { date: '2025-06-01', amount: '35.81' },
    ]);
    expect(plan.leftOut).toEqual([{ line: 3, reason: 'repeated', value: '2' }]);
  });

  it('asks which gallon', () => {
    expect(asked(planOf(inGallons))).toEqual(['gallon', 'currency']);
    expect(consumptionOf(planOf(inGallons, { gallon: 'usGal' }))).toEqual({ L: 9.41 });
    expect(consumptionOf(planOf(inGallons, { gallon: 'ukGal' }))).toEqual({ L: 11.3 });
  });

  it('reads a file that a spreadsheet saved again, and voids the interval of a fill with no price', () => {
    const rows = [
      'Bike,Honda,0,1900,200,10,1.5,50,7/30/24,7/30/24 9:00,,,0,0,,',
      'Bike,Honda,0,1700,100,5,1.5,50,7/9/24,7/9/24 9:00,,,0,1,,',
      'Bike,Honda,0,1600,300,12,1.5,50,7/3/24,7/3/24 9:00,,,0,0,,',
      'Bike,Honda,0,1300,300,12,0,50,7/2/24,7/2/24 9:00,,,0,0,,',
      'Bike,Honda,0,1000,0,12,1.5,50,7/1/24,7/1/24 9:00,,,0,0,,',
    ];
    const plan = planOf([header('l/100km,  odometer, km, litres'), ...rows].join('\r'));
    expect(reasons(plan)).toEqual(['5 noAmount']);
    expect(added('expenses', plan)[2]).toMatchObject({ date: '2024-07-03', missedFill: true });
    expect(consumptionOf(plan)).toEqual({ L: 5 });
  });

  it('reads the services file', () => {
    const plan =
      planOf(`car_name, model, odometer, price, service_date, date_added, tags, service_type, sub_service_types, notes, latitude, longitude
"Up","VW",900.0,48.00,2025-02-04,2025-02-04 10:00:00,"","service","engine_oil,air_filter","",,
"Up","VW",800.0,,2025-02-03,2025-02-04 10:00:00,"","service","tire_rotation","",,
"Up","VW",700.0,3.00,2025-02-02,2025-02-04 10:00:00,"","expense","parking","",,
"Up","VW",600.0,4200.00,2025-02-01,2025-02-04 10:00:00,"","bought","","",,`);
    expect(added('maintenance', plan)).toMatchObject([
      { type: 'service', description: 'Engine oil, air filter', cost: '48.00' },
      { type: 'tyres', cost: null },
    ]);
    expect(added('expenses', plan)).toMatchObject([
      { category: 'parking' },
      { category: 'other', note: 'Bought' },
    ]);
    expect(asked(plan)).toEqual(['distanceUnit', 'currency']);
  });

  it('reads the phone app’s one table of fills and services', () => {
    const plan = planOf(
      `Type,MPG,Date,Time,Vehicle,Odometer,Filled Up,Cost/Gallon,Gallons,Total Cost,Octane,Gas Brand,Location,Tags,Payment Type,Tire Pressure,Notes,Services
Service,0,2025-08-09,9:00 AM,Coupe,"20,400",,$0.000,0.000,"$1,180.00",,,Dealer,,,,,Clutch
Gas,0,2025-08-05,9:00 AM,Coupe,"20,200",Partial,$3.200,5.000,$16.00,87,,Harbour,,,,,
Gas,0,2025-08-01,9:00 AM,Coupe,"20,000",Reset,$3.100,10.125,$31.39,87,,,,,,,`,
      { currency: 'USD' },
    );
    expect(added('maintenance', plan)).toMatchObject([
      { type: 'repair', cost: '1180.00', currency: 'USD', workshop: 'Dealer' },
    ]);
    expect(added('expenses', plan)).toMatchObject([
      { fullTank: false, amount: '16.00', station: 'Harbour' },
      { fullTank: true, missedFill: true, odometerKm: 32186.88, quantity: 38.327294 },
    ]);
  });
});
