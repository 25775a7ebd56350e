import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { signInSchema } from '@wiama/common/schemas/auth.js';
import { messageBodySchema } from '@wiama/common/schemas/chat.js';
import { profileSchema } from '@wiama/common/schemas/profile.js';
import { cleanText, createSearchKey } from '@wiama/common/text.js';
import fc from 'fast-check';

const { firstName, profession, bio } = profileSchema.fields;
const INVISIBLE_CHARACTERS = Array.from(
  '\u3164\u115F\u1160\uFFA0\u2800\u200B\u200C\u200D\u200E\u2060\uFE0F\uFEFF\uFFFC\u034F\u00AD\u{E0067}',
);

describe('cleanText', () => {
  for (const [description, text, expectedText] of [
    ['a direction override', '\u202ESalma', 'Salma'],
    ['a byte order mark and a soft hyphen', '\uFEFFSal\u00ADma', 'Salma'],
    ['the placeholder of a pasted image', 'Salma\uFFFC', 'Salma'],
    ['a control character', 'Sal\u0007ma', 'Salma'],
    ['a joiner inside a Latin word', 'Sal\u200Dma\u200C', 'Salma'],
    ['a decomposed accent', 'Ine\u0300s', 'In\u00E8s'],
    ['a stack of marks', `x${'\u0301'.repeat(500)}`, `x${'\u0301'.repeat(8)}`],
    ['a tab and repeated spaces', 'Fatima\t  Zahra', 'Fatima Zahra'],
    ['Windows and Unicode line breaks', 'a\r\nb\u2028c', 'a\nb\nc'],
    ['lines of blank characters', 'a\n \n\u2800\n\u200D\n\u3164\nb', 'a\n\nb'],
  ]) {
    it(`cleans ${description}`, () => {
      assert.equal(cleanText(text), expectedText);
    });
  }

  for (const [description, text] of [
    ['the non-joiner of Persian', 'علی\u200Cرضا'],
    ['the joiner that ends an abbreviation', 'ه\u200D'],
    ['a family emoji', '👨\u200D👩\u200D👧'],
    ['an emoji with a variation selector and a joiner', '❤\uFE0F\u200D🔥'],
    ['a keycap emoji', '1\uFE0F\u20E3'],
    ['the flag of England', '🏴\u{E0067}\u{E0062}\u{E0065}\u{E006E}\u{E0067}\u{E007F}'],
    ['the no-break space of French punctuation', 'Ça va\u202F?'],
    ['one blank line', 'Salam\n\nÇa va'],
  ]) {
    it(`keeps ${description}`, () => {
      assert.equal(cleanText(text), text);
    });
  }

  it('changes nothing when the server repeats it after the app', () => {
    const unit = fc.constantFrom(...INVISIBLE_CHARACTERS, ...' \u00A0\t\r\nae\u0301ب❤');

    fc.assert(
      fc.property(fc.string({ unit }), text => {
        assert.equal(cleanText(cleanText(text)), cleanText(text));
      }),
      { seed: 22, numRuns: 5000 },
    );
  });
});

describe('text schemas', () => {
  for (const [field, schema] of Object.entries({
    firstName,
    profession,
    body: messageBodySchema,
  })) {
    it(`refuse any invisible ${field} as empty`, () => {
      const invisibleTexts = fc.string({ unit: fc.constantFrom(...INVISIBLE_CHARACTERS, ' ') });

      fc.assert(
        fc.property(invisibleTexts, text => {
          assert.throws(() => schema.validateSync(text), { message: 'required' });
        }),
        { seed: 22, examples: [['\u3164'], ['\u115F'], ['\u2800']] },
      );
    });
  }

  for (const [description, pastedName] of [
    ['U+2068 and U+2069', '\u2068Salma\u2069'],
    ['U+202A and U+202C', '\u202ASalma\u202C'],
  ]) {
    it(`accept a name between ${description}`, () => {
      assert.equal(firstName.validateSync(pastedName), 'Salma');
    });
  }

  it('collapse 60 line breaks in a bio to one blank line', () => {
    assert.equal(bio.validateSync(`Salam${'\n'.repeat(60)}Merci`), 'Salam\n\nMerci');
  });

  it('leave the inside of a token unchanged', () => {
    assert.equal(signInSchema.fields.nonce.validateSync('a  \tb'), 'a  \tb');
  });
});

describe('createSearchKey', () => {
  for (const [typedText, name] of [
    ['st etienne', 'Saint-Étienne'],
    ['marcq en baroeul', 'Marcq-en-Barœul'],
    ['diyarbakir', 'Diyarbakır'],
    ['giessen', 'Gießen'],
    ['lodz', 'Łódź'],
    ['طنجه', 'طَنْجَة'],
    ['اسكندريه', 'إسكندرية'],
    ['کراچی', 'كراچي'],
    ['٩٣', '93'],
  ]) {
    it(`gives "${typedText}" the key of "${name}"`, () => {
      assert.equal(createSearchKey(typedText), createSearchKey(name));
    });
  }
});
