import fc from 'fast-check';

const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

const IMPOSSIBLE_DATES = [
  '2027-02-31',
  '2027-13-45T25:61:61Z',
  '0000-00-00',
  '0000-01-01T00:00:00Z',
  '-271821-04-20T00:00:00Z',
  '+275760-09-13T00:00:00Z',
  '2027-01-01T00:00:00+99:99',
  'infinity',
];

const NUMBER_LITERALS = [
  '0',
  '-0',
  '-1',
  '1.5',
  '32768',
  '2147483648',
  '9007199254740993',
  '1e308',
  '1e999',
  '-1e999',
  '5e-324',
];

const SPECIAL_TEXTS = [
  '',
  ' ',
  '\0',
  'a\0b',
  '\ud800',
  '\u202e',
  '%',
  '\\',
  "'",
  '{"a"}',
  '+25:00',
  'null',
  '__proto__',
  'constructor',
  'x'.repeat(3000),
  '😊'.repeat(500),
  UNKNOWN_ID,
  `${UNKNOWN_ID}\n`,
  `{${UNKNOWN_ID}}`,
];

// JSON.stringify cannot write the last three, so every JSON value here is source text.
const JSON_STRUCTURES = [
  'null',
  'true',
  '[]',
  '{}',
  '[null]',
  '{"toString":1,"valueOf":1}',
  '{"constructor":null}',
  '{"length":1e9}',
  '{"__proto__":{"role":"moderator"}}',
  `${'['.repeat(7000)}${']'.repeat(7000)}`,
  `${'{"":'.repeat(3000)}0${'}'.repeat(3000)}`,
];

export const malformedText = fc.oneof(
  { weight: 3, arbitrary: fc.constantFrom(...SPECIAL_TEXTS) },
  fc.constantFrom(...IMPOSSIBLE_DATES),
  fc.constantFrom(...NUMBER_LITERALS),
  fc.string({ unit: 'binary' }),
);

/** The source text of a valid JSON value of any type. */
export const malformedJson = fc.oneof(
  { weight: 3, arbitrary: malformedText.map(text => JSON.stringify(text)) },
  { weight: 3, arbitrary: fc.constantFrom(...JSON_STRUCTURES) },
  fc.constantFrom(...NUMBER_LITERALS),
  malformedText.map(text => JSON.stringify([text])),
  fc.json({ maxDepth: 2 }),
);

/** The JSON text of `validObject`, with one field missing or replaced by a `replacementJson`. */
export function corruptOneField(validObject, replacementJson = malformedJson) {
  const fieldNames = Object.keys(validObject);
  return fc
    .tuple(fc.constantFrom(...fieldNames, 'unknownField'), fc.option(replacementJson, { freq: 20 }))
    .map(([corruptName, json]) => {
      const members = fieldNames
        .filter(name => name !== corruptName)
        .map(name => `"${name}":${JSON.stringify(validObject[name])}`);
      return `{${json === null ? members : [...members, `"${corruptName}":${json}`]}}`;
    });
}

const impossibleDateJson = fc.constantFrom(...IMPOSSIBLE_DATES).map(date => `"${date}"`);

// Unknown keys are ignored, so this sort key is valid for every unencrypted cursor.
const SORT_KEY = {
  id: UNKNOWN_ID,
  time: '2027-01-01T00:00:00Z',
  action: 'like',
  priority: 1,
};

export const malformedCursor = fc.oneof(
  {
    weight: 6,
    arbitrary: fc
      .oneof(
        corruptOneField(SORT_KEY),
        corruptOneField(SORT_KEY, impossibleDateJson),
        malformedJson,
      )
      .map(json => Buffer.from(json).toString('base64url')),
  },
  // The five parts of an encrypted cursor.
  fc
    .array(malformedJson, { minLength: 5, maxLength: 5 })
    .map(parts =>
      parts.map(part => Buffer.from(part.slice(0, 99)).toString('base64url')).join('.'),
    ),
);

export const malformedUrlComponent = fc.oneof(
  { weight: 4, arbitrary: malformedText.map(text => encodeURIComponent(text.toWellFormed())) },
  fc.constantFrom('%', '%ff', '%E0%A4%A', '%ED%A0%80'),
);
