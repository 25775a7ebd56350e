// The zero of the Arabic-Indic, Persian, Devanagari and Bengali keypads.
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6];

export function convertToAsciiDigits(text) {
  return text.replace(/\p{Nd}/gu, digit => {
    const codePoint = digit.codePointAt(0);
    const zero = ZERO_CODE_POINTS.find(start => codePoint >= start && codePoint <= start + 9);
    return zero ? String(codePoint - zero) : digit;
  });
}
