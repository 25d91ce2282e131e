// One device's amount beside another's currency would be a figure that nobody entered.
const GROUP_OF: Record<string, string> = {
  amount: 'money',
  cost: 'money',
  currency: 'money',
  quantityUnit: 'quantity',
};

/** Fields of one group travel together, and win or lose together. Most fields are a group of their own. */
export function groupOf(field: string): string {
  return GROUP_OF[field] ?? field;
}

/** Fields hold scalars and lists of scalars. */
function sameValue(a: unknown, b: unknown): boolean {
  if (!Array.isArray(a) || !Array.isArray(b)) return a === b;
  return a.length === b.length && a.every((item, index) => item === b[index]);
}

/** The fields that are given and pass the test. */
export function pickFields<Fields extends object>(
  fields: Fields,
  keeps: (name: keyof Fields & string) => boolean,
): Partial<Fields> {
  const picked: Partial<Fields> = {};
  for (const name in fields) if (fields[name] !== undefined && keeps(name)) picked[name] = fields[name];
  return picked;
}

/** What a PATCH carries: the fields that differ, each with those that it travels with. */
export function changedFields<Fields extends object>(
  before: Fields,
  edits: Partial<Fields>,
): Partial<Fields> {
  const differing = pickFields(edits, (name) => !sameValue(before[name], edits[name]));
  const groups = new Set(Object.keys(differing).map(groupOf));
  return pickFields({ ...before, ...differing }, (name) => groups.has(groupOf(name)));
}
