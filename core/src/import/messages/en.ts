/** `{}` stands for the cell or line that a message is about. */
export const en = {
  files: {
    tooLarge: 'This file is larger than 20 MB, so split it and import each part.',
    noTable:
      'This file holds no table with dates: unpack it if it is a ZIP archive, or save a spreadsheet as CSV (UTF-8).',
    noRows: 'This file has no entries in it.',
    openQuote:
      'A quotation mark on line {} is not closed properly, so the rows after it cannot be told apart.',
    routeList: 'This is a list of routes without their tracks, so import each route’s GPX file instead.',
  },
  rows: {
    duplicate: 'Already in Odomark.',
    repeated: 'Duplicate of the fill-up on line {}.',
    otherVehicle: 'Belongs to another vehicle.',
    noDate: 'It has no date.',
    noAmount: 'It has no cost, and an expense needs one.',
    badDate: '“{}” is not a date.',
    badNumber: '“{}” is not a number.',
    badFlag: '“{}” is neither yes nor no.',
    badCurrency: '“{}” is not a currency.',
    futureDate: 'Its date is in the future.',
    amountRange: 'Its amount is 1,000,000 or more.',
    quantityRange: 'Its quantity is not between 0 and 100,000.',
    odometerRange: 'Its odometer is not between 0 and 10,000,000 km.',
    income: 'It is income or a refund, and Odomark keeps only costs.',
    template: 'It is a template, not a cost.',
    totals: 'It sums up other rows.',
    notARecord: 'It is neither a fill-up, a cost nor a service.',
    unknownColumns: 'Its table’s columns were moved or renamed. Import the file as the app exported it.',
    shortTrack: 'It is shorter than 100 m or 30 seconds.',
    extraCells:
      'It has more cells than the table has columns. Put quotes around values that hold the separator.',
  },
};

export type ImportMessages = typeof en;
