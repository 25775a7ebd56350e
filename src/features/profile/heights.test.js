import { convertToFeetAndInches, parseHeight } from './heights.js';

describe('parseHeight', () => {
  it.each(['175', '175 cm', '1,75', '1m75', '175.4', '١٧٥'])('reads "%s" as 175', text => {
    expect(parseHeight(text)).toBe(175);
  });

  it('returns null for an empty box', () => {
    expect(parseHeight('')).toBeNull();
  });
});

describe('convertToFeetAndInches', () => {
  it('carries twelve rounded inches into a foot', () => {
    expect(convertToFeetAndInches(182)).toEqual({ feet: 6, inches: 0 });
  });
});
