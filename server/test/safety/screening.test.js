import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { TERMS_BY_LANGUAGE } from '../../src/features/screening/blocklist.js';
import { screenText } from '../../src/features/screening/screenText.js';

const FLAGGED_TEXTS = [
  ['06.39.98.12.34', ['phone_number']],
  ['٠٦٣٩٩٨١٢٣٤', ['phone_number']],
  ['۰۶۳۹۹۸۱۲۳۴', ['phone_number']],
  ['+33 (0)6 39 98 12 34', ['phone_number']],
  ['zero six 39 98 un deux trois quatre', ['phone_number']],
  ['zéro six trente-neuf quatre-vingt-dix-huit douze trente et un', ['phone_number']],
  ['wa.me/33639981234', ['link', 'phone_number']],
  ['https://example.ca', ['link']],
  ['salma@example.org', ['link']],
  ['example point com', ['link']],
  ['insta: salma.b', ['social_handle']],
  ['Mon snap c’est salma', ['social_handle']],
  ['@salma_b', ['social_handle']],
  ['سنابي salma69', ['social_handle']],
  ['fdp', ['blocklisted_term']],
  ['t es moche', ['blocklisted_term']],
  ['Prête-moi 1 500 €', ['blocklisted_term']],
  ['SALOOOOPE', ['blocklisted_term']],
  ['c0nnnnard', ['blocklisted_term']],
  ['bi\u200btch', ['blocklisted_term']],
  ['يا شَرْمـوطه', ['blocklisted_term']],
  ['والقحبة', ['blocklisted_term']],
];

const ORDINARY_TEXTS = [
  'Assalamu alaikum',
  'en retard',
  'assez',
  'bien conçu',
  'shiite',
  'Salut.Ca va',
  'Sourate 2:255',
  'né le 12/05/1994',
  'du 12/05/2027 - 13/06/2027',
  '2015-2018 2019-2021',
  '150 000 - 200 000 €',
  'Envoie-moi 2 recettes',
  'J’ai vingt-huit ans',
  'Je viens du Niger, lui du Pakistan',
  'Un pique-nique avec le député',
  'Je n’utilise pas Instagram',
  'السلام عليكم ورحمة الله',
  'أحب الكسكس',
];

describe('screenText', () => {
  for (const [text, expectedLabels] of FLAGGED_TEXTS) {
    it(`labels "${text}" as ${expectedLabels.join(' and ')}`, () => {
      assert.deepEqual(screenText(text), expectedLabels);
    });
  }

  for (const text of ORDINARY_TEXTS) {
    it(`does not flag "${text}"`, () => {
      assert.deepEqual(screenText(text), []);
    });
  }

  it('flags the last alternative of every blocklisted term, in capitals inside a sentence', () => {
    const terms = TERMS_BY_LANGUAGE.flat().map(words =>
      words.map(alternatives => alternatives.at(-1).replace('#', '50 €')).join(' '),
    );

    const missedTerms = terms.filter(
      term => !screenText(`Bon, ${term.toUpperCase()}!`).includes('blocklisted_term'),
    );

    assert.deepEqual(missedTerms, []);
  });

  it('flags any French mobile number with any usual separator', () => {
    const digitPairs = fc.array(fc.stringMatching(/^\d\d$/), { minLength: 4, maxLength: 4 });
    const separators = fc.constantFrom('', ' ', '.', '-', '/', ' - ');

    fc.assert(
      fc.property(digitPairs, separators, (pairs, separator) => {
        assert.deepEqual(screenText(`Mon père : ${['06', ...pairs].join(separator)}`), [
          'phone_number',
        ]);
      }),
      { seed: 6, numRuns: 1000 },
    );
  });

  it('does not flag any date followed by a time', () => {
    const times = fc.date({
      min: new Date('1950-01-01'),
      max: new Date('2050-01-01'),
      noInvalidDate: true,
    });

    fc.assert(
      fc.property(times, time => {
        assert.deepEqual(screenText(`Le ${time.toLocaleString('fr-FR')}`), []);
      }),
      { seed: 6 },
    );
  });
});
