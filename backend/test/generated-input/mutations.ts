import { cloneDeep, isPlainObject } from 'es-toolkit';
import { get, set } from 'es-toolkit/compat';
import fc from 'fast-check';

const UNUSUAL_TEXTS = [
  ...[
    '',
    ' ',
    '\u0000',
    '\ud800',
    '\r\nX-Header: 1',
    '"\'\\',
    '<b>',
    '{{title}}',
    '$t(title)',
    '%',
    '_',
    '../..',
  ],
  ...[
    'NULL',
    '{1,2}',
    '__proto__',
    'constructor',
    'authorization_code',
    'ﬃİ\u202e',
    '🐫'.repeat(201),
  ],
  ...[
    '-1',
    '1e15',
    '9007199254740991',
    '9'.repeat(30),
    'NaN',
    'a'.repeat(3000),
    'a'.repeat(70_000),
  ],
  ...['0000-01-01', '0001-01-01', '9999-12-31', '2026-02-30', '10000-01-01'],
  ...[
    '0000-12-31T23:59:59.999Z',
    '0001-01-01T00:00Z',
    '9999-12-31T23:59:59.9999Z',
    '2026-09-01T23:59:60.000Z',
    '2026-09-01T10:00:00+08:00',
  ],
];

const valueArbitrary = fc.oneof(
  { weight: 6, arbitrary: fc.constantFrom(...UNUSUAL_TEXTS) },
  {
    weight: 2,
    arbitrary: fc.constantFrom(undefined, null, true, [], ['a', 'b'], { toString: 'a' }, '\u0000'),
  },
  fc.string({ unit: 'binary' }),
  fc.double(),
  fc.uuid(),
  fc.jsonValue({ maxDepth: 2 }),
);

const HEADER_VALUES = {
  'Content-Type': [
    'text/plain',
    ';',
    'application/json',
    'application/json; charset=utf-16',
    'application/json; charset=unknown',
    'application/x-www-form-urlencoded',
    'multipart/form-data',
    'multipart/mixed; boundary=part',
    'multipart/form-data; boundary=other',
  ],
  'Content-Encoding': ['gzip', 'deflate', 'br', 'unknown'],
  Authorization: ['Bearer', 'Bearer a.b.c', 'Bearer e30.bnVsbA.', 'Basic ADoA'],
  Cookie: ['ovoo-console=%', 'ovoo-console=s%3A%00.a'],
  Range: ['bytes=-0', 'bytes=9-1', 'bytes=0-1,5-6', 'bytes=99999999999999999999-', 'lines=1'],
  'If-Match': ['"other"'],
  'Accept-Language': ['*;q=x', 'constructor'],
};

const headerArbitrary = fc.constantFrom(
  ...Object.entries(HEADER_VALUES).flatMap(([name, values]) =>
    values.map(value => ({ [name]: value })),
  ),
);
const fieldEditArbitrary = fc.record({
  index: fc.nat(999),
  value: valueArbitrary,
  isAppended: fc.boolean(),
});
const byteEditArbitrary = fc.record({
  offset: fc.nat(9999),
  removedCount: fc.constantFrom(0, 1, 8, Infinity),
  insertedBytes: fc.uint8Array({ maxLength: 4 }),
});

export const mutationArbitrary = fc.noBias(
  fc.oneof(
    {
      weight: 4,
      arbitrary: fc.record({
        fieldEdits: fc.array(fieldEditArbitrary, { minLength: 1, maxLength: 2 }),
      }),
    },
    fc.record({ byteEdit: byteEditArbitrary, isCompressed: fc.boolean() }),
    fc.record({ headers: headerArbitrary }),
  ),
);

function listFieldPaths(value, path = []) {
  const entries = Array.isArray(value) || isPlainObject(value) ? Object.entries(value) : [];
  return [path, ...entries.flatMap(([key, child]) => listFieldPaths(child, [...path, key]))];
}

/** Replaces or extends path parameters, query parameters, body fields or the file name. */
export function applyFieldEdits(template, fieldEdits = []) {
  const paths = listFieldPaths(template).filter(
    path => path.length > 1 || ['json', 'fileName'].includes(path[0]),
  );
  const edited = cloneDeep(template);
  for (const { index, value, isAppended } of fieldEdits) {
    const path = paths[index % paths.length];
    const original = get(template, path);
    const canAppend = typeof original === 'string' && typeof value === 'string';
    set(edited, path, isAppended && canAppend ? original + value : cloneDeep(value));
  }
  return edited;
}

export function applyByteEdit(body: Buffer, byteEdit) {
  if (!byteEdit) return body;
  const offset = byteEdit.offset % (body.length + 1);
  return Buffer.concat([
    body.subarray(0, offset),
    byteEdit.insertedBytes,
    body.subarray(offset + byteEdit.removedCount),
  ]);
}
