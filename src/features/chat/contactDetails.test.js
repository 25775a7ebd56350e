import { createMessage } from '../../../test/fixtures/chat.js';
import { listContactDetails } from './contactDetails.js';

describe('listContactDetails', () => {
  it.each([
    ['J’ai 28 ans, 06 39 98 12 34, 18h', '0639981234', '06 39 98 12 34'],
    ['06.39.98.12.34', '0639981234', '06 39 98 12 34'],
    ['+33 (0)6 39 98 12 34', '+33639981234', '+33 6 39 98 12 34'],
    ['00 44 7700 900 815', '+447700900815', '+44 7700 900 815'],
    ['(514) 555-0134', '5145550134', '514 555 0134'],
    ['٠٦ ٣٩ ٩٨ ١٢ ٣٤', '0639981234', '06 39 98 12 34'],
    ['zéro six 39 98 12 34', '0639981234', '0639981234'],
  ])('keeps the digit groups of "%s", and dials %s', (body, number, expectedText) => {
    const detail = { type: 'phone_number', text: number, url: `tel:${number}` };

    expect(listContactDetails(createMessage({ body, contactDetails: [detail] }))).toEqual([
      { ...detail, text: expectedText },
    ]);
  });
});
