import { addMissingFields } from './upgradeQueryCache.js';

describe('addMissingFields', () => {
  it('adds a nested field', () => {
    const account = addMissingFields({ user: { id: 'a' } }, { user: { isHidden: false } });

    expect(account).toEqual({ user: { id: 'a', isHidden: false } });
  });

  it('adds a field to each item of a list', () => {
    const account = addMissingFields({ photos: [{ id: 'a' }] }, { photos: { width: null } });

    expect(account).toEqual({ photos: [{ id: 'a', width: null }] });
  });

  it.each([
    [false, true],
    [null, { status: 'none' }],
    [{ id: 'a' }, null],
    [['fr'], []],
  ])('keeps the stored value %j over the default %j', (storedValue, defaultValue) => {
    const account = addMissingFields({ field: storedValue }, { field: defaultValue });

    expect(account).toEqual({ field: storedValue });
  });
});
