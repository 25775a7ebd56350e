import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { findContactDetails } from '../../src/features/screening/findContactDetails.js';
import { readTerms } from '../../src/features/screening/readTerms.js';
import { screenText } from '../../src/features/screening/screenText.js';
import { ORDINARY_TEXTS, TEXTS_BY_LABEL } from './screeningCases.js';

/** Returns texts that use each entry of the rule's two lists at least once. */
function listRuleTexts({ phrases, followedBy = [''] }) {
  return [
    ...phrases.map(phrase => `${phrase} ${followedBy[0]}`),
    ...followedBy.map(ending => `${phrases.at(-1)} ${ending}`),
  ];
}

describe('screenText', () => {
  for (const [label, texts] of Object.entries(TEXTS_BY_LABEL)) {
    for (const text of texts) {
      it(`labels "${text}" as ${label}`, () => {
        assert.deepEqual(screenText(text), [label]);
      });
    }
  }

  it('gives a text every label that applies', () => {
    assert.deepEqual(screenText('wa.me/33639981234'), ['link', 'phone_number']);
  });

  for (const text of ORDINARY_TEXTS) {
    it(`does not flag "${text}"`, () => {
      assert.deepEqual(screenText(text), []);
    });
  }

  for (const [section, label] of [
    ['offensive', 'blocklisted_term'],
    ['money', 'money_request'],
  ]) {
    it(`flags every ${section} phrase, in capitals inside a sentence`, () => {
      const texts = ['french', 'english', 'arabic']
        .flatMap(language => readTerms(language)[section])
        .flatMap(listRuleTexts);

      const missedTexts = texts.filter(
        text => !screenText(`Bon, ${text.toUpperCase()}!`).includes(label),
      );

      assert.deepEqual(missedTexts, []);
    });
  }

  it('flags any French mobile number with any usual separator', () => {
    const digitPairs = fc.array(fc.stringMatching(/^\d\d$/), { minLength: 4, maxLength: 4 });
    const separators = fc.constantFrom('', ' ', '.', '-', '/', ' - ', ',', '–', '\u00A0', '\n');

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

describe('findContactDetails', () => {
  const longUrl = `https://example.com/${'aB3/'.repeat(40)}?q=Z`;

  for (const [text, expectedUrls] of [
    ['06 39 98 12 34 un soir', ['tel:0639981234']],
    ['J’ai 28 ans, 06 39 98 12 34, 18h', ['tel:0639981234']],
    ['0639981234 / 06 39 98 56 78 / 0639981234', ['tel:0639981234', 'tel:0639985678']],
    ['+33 (0)6 39 98 12 34 18h', ['tel:+33639981234']],
    ['00 44 7700 900 815', ['tel:+447700900815']],
    ['zéro six trente-neuf quatre-vingt-dix-huit soixante et onze vingt', ['tel:0639987120']],
    ['oh seven seven double oh nine hundred three one two', ['tel:07700900312']],
    ['wa.me/33639981234', ['https://wa.me/33639981234']],
    ['(HTTP://example.com/aB3).', ['http://example.com/aB3']],
    [`Regarde ${longUrl}.`, [longUrl]],
    ['salma arobase example point fr', ['mailto:salma@example.fr']],
    ['mailto:salma@example.fr?body=x', ['mailto:salma@example.fr']],
    ['ftp://example.com file:///etc/hosts javascript:alert(1)', ['https://example.com']],
  ]) {
    it(`finds the targets of "${text.slice(0, 70)}"`, () => {
      assert.deepEqual(
        findContactDetails(text).map(detail => detail.url),
        expectedUrls,
      );
    });
  }

  it('returns the type and the text to show', () => {
    assert.deepEqual(findContactDetails('٠٦٣٩٩٨١٢٣٤ ou example.be'), [
      { type: 'phone_number', text: '0639981234', url: 'tel:0639981234' },
      { type: 'link', text: 'example.be', url: 'https://example.be' },
    ]);
  });
});
