// prettier-ignore
const FRENCH_NUMBERS = [
  'zero', 'un', 'deux', 'trois', 'quatre', 'cinq', 'six', 'sept', 'huit', 'neuf', 'dix', 'onze',
  'douze', 'treize', 'quatorze', 'quinze', 'seize', 'dix sept', 'dix huit', 'dix neuf',
];
// prettier-ignore
const ENGLISH_NUMBERS = [
  'oh', 'one', 'two', 'three', 'four', 'five', 'six', 'seven', 'eight', 'nine', 'ten', 'eleven',
  'twelve', 'thirteen', 'fourteen', 'fifteen', 'sixteen', 'seventeen', 'eighteen', 'nineteen',
];
const ARABIC_NUMBERS = 'صفر واحد اثنين ثلاثه اربعه خمسه سته سبعه ثمانيه تسعه'.split(' ');
// prettier-ignore
const FRENCH_TENS = {
  vingt: 20, trente: 30, quarante: 40, cinquante: 50, septante: 70, huitante: 80, nonante: 90,
};
// These two count on to 79 and 99.
const FRENCH_SCORES = { soixante: 60, 'quatre vingt': 80, 'quatre vingts': 80 };
// prettier-ignore
const ENGLISH_TENS = {
  twenty: 20, thirty: 30, forty: 40, fifty: 50, sixty: 60, seventy: 70, eighty: 80, ninety: 90,
};

/** Returns `[name, value]` for each of `tens`, alone and with each of `units` but zero. */
function listCompoundNumbers(tens, units) {
  return Object.entries(tens).flatMap(([name, value]) =>
    units.map((unit, index) => [index === 0 ? name : `${name} ${unit}`, value + index]),
  );
}

const VALUES_BY_NAME = new Map([
  ...[FRENCH_NUMBERS, ENGLISH_NUMBERS, ARABIC_NUMBERS].flatMap(names =>
    names.map((name, value) => [name, value]),
  ),
  ...listCompoundNumbers(FRENCH_TENS, FRENCH_NUMBERS.slice(0, 10)),
  ...listCompoundNumbers(FRENCH_SCORES, FRENCH_NUMBERS),
  ...listCompoundNumbers(ENGLISH_TENS, ENGLISH_NUMBERS.slice(0, 10)),
]);

const WORD_SEPARATOR_PATTERN = /[ -](?:et[ -](?=un|onze))?/g;
const NAMES_SOURCE = [...VALUES_BY_NAME.keys()]
  .sort((first, second) => second.length - first.length)
  .map(name => name.replaceAll(' ', WORD_SEPARATOR_PATTERN.source))
  .join('|');
const NAME_PATTERN = new RegExp(`(?<!\\p{L})(?:${NAMES_SOURCE})(?!\\p{L})`, 'gu');
const REPETITION_COUNTS = { double: 2, triple: 3 };

/** Writes the numbers that `normalizedText` spells out, up to 99, and "o6" for "06", in digits. */
export function convertNumberWords(normalizedText) {
  return normalizedText
    .replace(NAME_PATTERN, name => VALUES_BY_NAME.get(name.replace(WORD_SEPARATOR_PATTERN, ' ')))
    .replace(/\b(double|triple) (\d)\b/g, (_match, word, digit) =>
      digit.repeat(REPETITION_COUNTS[word]),
    )
    .replace(/(?<=\d) hundred\b/g, '00')
    .replace(/\b[o\d]{2,}\b/g, group => group.replaceAll('o', '0'));
}
