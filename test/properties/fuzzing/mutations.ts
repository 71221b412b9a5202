import fc from 'fast-check';

type Container = Record<string, unknown>;

const BOUNDARY_VALUES: unknown[] = [
  ...[null, true, false, [], {}, [null], [[]], { length: 1 }],
  ...[0, 1, -1, 2, 5, 15, 0.25, 1.0005, 1440, 1441, -1440, 999_999, 2 ** 53, 1e308],
  ...['', ' ', '480', 'null', '__proto__', '../../x', '=1+1', 'a\r\nb', '\u0000', '\ud800', '😀'],
  ...['\u200e +49 30 1', 'x'.repeat(41), 'ü'.repeat(2_000), 'x'.repeat(10_001)],
  ...['order', 'times', 'archived', 'invoiced', 'manual', 'imported'],
  ...['00000000-0000-4000-8000-000000000000', 'ABCDEF00-0000-4000-8000-000000000000'],
];

const BOUNDARY_TIMESTAMPS = [
  ...['2027-02-30', '2028-02-29', '2027-02-30T08:00:00+01:00', '2027-01-12T24:00:00+01:00'],
  ...['2027-01-12T09:00:59+01:00', '2027-01-12T09:00Z', '2027-01-12T09:00:00.000Z'],
  ...['2027-01-12 09:00', '2027-01-12t09:00z', '2027-01-12T09:00+0530', '2027-01-12T09:00-01'],
  ...['2027-03-28T02:30:00', '2027-10-31T02:30:00', '2027-01-12T09:00:00-00:00'],
  ...['1900-01-01T00:00:00+14:00', '2999-12-31T23:59:00-14:00', '2999-12-31T23:59:00Z'],
  ...['0000-01-01T00:00:00.000Z', '9999-12-28T12:00:00+01:00'],
];

const indexArbitrary = fc.noBias(fc.nat());

/** Overwrites, inserts, removes or repeats bytes, or cuts the file off. */
export function createByteMutations(text: string): fc.Arbitrary<string> {
  const original = Buffer.from(text);
  const mutation = fc.record({
    offset: fc.noBias(fc.nat(original.length)),
    removedCount: fc.constantFrom(0, 1, 1, 1, 1, 2, 40, -40, original.length),
    insertedBytes: fc.oneof(
      fc.uint8Array({ maxLength: 2 }),
      fc.constantFrom(...'0123456789af-+:.,"\\{}[] ').map(character => Buffer.from(character)),
    ),
  });
  return fc
    .array(mutation, { minLength: 1, maxLength: 2 })
    .map(mutations =>
      mutations
        .reduce(
          (bytes, { offset, removedCount, insertedBytes }) =>
            Buffer.concat([
              bytes.subarray(0, offset),
              insertedBytes,
              bytes.subarray(offset + removedCount),
            ]),
          original,
        )
        .toString(),
    );
}

/** Lists every object property and array item within `value`. */
function listFields(value: unknown): { parent: Container; key: string }[] {
  return typeof value === 'object' && value !== null
    ? Object.entries(value).flatMap(([key, child]) => [
        { parent: value as Container, key },
        ...listFields(child),
      ])
    : [];
}

const structuralMutation = fc.record({
  type: fc.constantFrom('replace', 'replace', 'replaceTimestamp', 'remove', 'repeat', 'copy'),
  fieldIndex: indexArbitrary,
  sourceIndex: indexArbitrary,
  value: fc.noBias(fc.constantFrom(...BOUNDARY_VALUES)),
  timestamp: fc.noBias(fc.constantFrom(...BOUNDARY_TIMESTAMPS)),
});

type StructuralMutation = typeof structuralMutation extends fc.Arbitrary<infer Type> ? Type : never;

function mutateStructure(text: string, mutation: StructuralMutation): string {
  const root: unknown = JSON.parse(text);
  const fields = listFields(root).filter(
    ({ key }) => mutation.type !== 'replaceTimestamp' || /^(start|end)$|At$|Date$/.test(key),
  );
  const field = fields[mutation.fieldIndex % fields.length];
  if (!field) {
    return text;
  }
  const { parent, key } = field;
  const value = parent[key];
  const sources = listFields(JSON.parse(text))
    .map(source => source.parent[source.key])
    .filter(other => typeof other === typeof value && `${other}`.length === `${value}`.length);
  parent[key] = {
    replace: mutation.value,
    replaceTimestamp: mutation.timestamp,
    remove: Array.isArray(value) ? value.slice(1) : undefined,
    repeat: Array.isArray(value) ? [...value, ...value] : [value, value],
    // A value of the same type and length, such as another id, passes the check of a single field.
    copy: sources[mutation.sourceIndex % sources.length],
  }[mutation.type];
  return JSON.stringify(root);
}

/** Replaces, removes, repeats or copies values. The text stays JSON. */
export function createStructuralMutations(text: string): fc.Arbitrary<string> {
  return fc
    .array(structuralMutation, { minLength: 1, maxLength: 2 })
    .map(mutations => mutations.reduce(mutateStructure, text));
}
