import { createFormDraft, getUnsavedValues } from './formDraft.js';

describe('getUnsavedValues', () => {
  const profile = { profession: 'Nurse', bio: 'Saved' };

  it('returns only the edited field', () => {
    const draft = createFormDraft({ ...profile, bio: 'Typed' }, profile);

    expect(getUnsavedValues(draft, profile)).toEqual({ bio: 'Typed' });
  });

  it('drops an edited field that was saved later', () => {
    const draft = createFormDraft({ ...profile, bio: 'Typed' }, profile);

    expect(getUnsavedValues(draft, { ...profile, bio: 'Saved later' })).toEqual({});
  });

  it('returns the unanswered fields of a draft from 1.0.0', () => {
    const draft = { profession: 'Nurse', bio: '' };

    const values = getUnsavedValues(draft, { profession: null, bio: 'Saved' });

    expect(values).toEqual({ profession: 'Nurse' });
  });
});
