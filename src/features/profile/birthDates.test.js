import fc from 'fast-check';
import { applyDateInput, DATE_PARTS, formatBirthDate, splitDate } from './birthDates.js';
import { profileSchema } from '@wiama/common/schemas/profile.js';

const [DAY_PART, MONTH_PART] = DATE_PARTS;

/** Types `text` one character at a time, moving to the next box as the field does. */
function typeDate(text) {
  let date = '';
  let partIndex = 0;
  for (const character of text) {
    const part = DATE_PARTS[partIndex];
    const result = applyDateInput(date, part, splitDate(date)[part.name] + character);
    date = result.date;
    partIndex += result.isPartComplete ? 1 : 0;
  }
  return profileSchema.fields.birthDate.cast(date);
}

function pasteDate(text) {
  return profileSchema.fields.birthDate.cast(applyDateInput('', DAY_PART, text).date);
}

const SPELLINGS = [
  '01031998',
  '01/03/1998',
  '1/3/1998',
  '1.3.1998',
  '01-03-1998',
  '1 3 1998',
  '٠١٠٣١٩٩٨',
  '١/٣/١٩٩٨',
  '۰۱/۰۳/۱۹۹۸',
  '০১০৩১৯৯৮',
];

describe('applyDateInput', () => {
  it.each(SPELLINGS)('reads the typed date %s as 1 March 1998', text => {
    expect(typeDate(text)).toBe('1998-03-01');
  });

  it.each([...SPELLINGS, '1998-03-01', ' 01/03/1998\n'])(
    'reads the pasted date %j as 1 March 1998',
    text => {
      expect(pasteDate(text)).toBe('1998-03-01');
    },
  );

  it('reads any date typed without leading zeros', () => {
    const dates = fc.date({
      min: new Date('1930-01-01'),
      max: new Date('2010-01-01'),
      noInvalidDate: true,
    });
    const property = fc.property(dates, date => {
      const text = `${date.getUTCDate()}/${date.getUTCMonth() + 1}/${date.getUTCFullYear()}`;
      expect(typeDate(text)).toBe(date.toISOString().slice(0, 10));
    });
    fc.assert(property, { seed: 1998, numRuns: 500 });
  });

  it('keeps the other parts when one box is cleared', () => {
    expect(applyDateInput('1998-03-01', MONTH_PART, '').date).toBe('1998--01');
  });

  it('returns an empty date when the last box is cleared', () => {
    expect(applyDateInput('--1', DAY_PART, '').date).toBe('');
  });
});

describe('formatBirthDate', () => {
  it('spells out the month', () => {
    expect(formatBirthDate('1998-03-15')).toBe('15 March 1998');
  });
});
