import { fireEvent, screen, within } from '@testing-library/react-native';
import { createErrorBody } from '../../../test/createFakeApi.js';
import { createAccount } from '../../../test/fixtures/account.js';
import { pressControl } from '../../../test/renderApp.jsx';
import {
  emitAccountChange,
  openMyProfile,
  openSectionEditor,
  SAVE_ROUTE,
  saveSection,
} from '../../../test/renderMyProfile.js';

const REJECTED_EDIT = {
  bio: 'Call me',
  revisionStatus: 'rejected',
  unpublishedFields: ['bio'],
  rejectedFields: ['bio'],
  rejectReason: 'contact_details',
  rejectNote: 'No phone number.',
};

async function editBio(bio, saveResponse) {
  const app = await openSectionEditor('Background');
  app.api.setResponse(SAVE_ROUTE, saveResponse);
  fireEvent.changeText(await screen.findByLabelText('About me'), bio);
  await screen.findByDisplayValue(bio);
  return app;
}

function pressOwnGender(name) {
  fireEvent.press(within(screen.getByLabelText('I am')).getByRole('radio', { name }));
}

describe('Edit profile', () => {
  it('returns to the overview with the saved text marked as pending', async () => {
    const profile = { bio: 'New bio', revisionStatus: 'pending', unpublishedFields: ['bio'] };
    await editBio('New bio', createAccount({ profile }));

    await pressControl('Save');

    await screen.findByRole('heading', { name: 'Edit profile' });
    expect(screen.getByText('New bio')).toBeOnTheScreen();
    expect(screen.getByText('Pending')).toBeOnTheScreen();
  });

  it('counts and sends a bio of 500 emoji', async () => {
    const app = await editBio('🌙'.repeat(500), createAccount());
    expect(screen.getByText('500/500')).toBeOnTheScreen();

    await pressControl('Save');

    await screen.findByRole('heading', { name: 'Edit profile' });
    expect(app.api.getRequests('PATCH /me/profile')[0].body.bio).toBe('🌙'.repeat(500));
  });

  it('keeps the text when the save fails', async () => {
    await editBio('New bio', createErrorBody('internal_error'));

    await pressControl('Save');

    await screen.findByRole('button', { name: 'Retry' });
    expect(screen.getByLabelText('About me')).toHaveDisplayValue('New bio');
  });

  it('keeps unsaved text when the member cancels leaving', async () => {
    await editBio('New bio');
    await pressControl('Back');

    await pressControl('Cancel');

    expect(await screen.findByLabelText('About me')).toHaveDisplayValue('New bio');
  });

  it('drops unsaved text when the member confirms leaving', async () => {
    await editBio('New bio');
    await pressControl('Back');

    await pressControl('Discard changes');

    expect(await screen.findByText('Happiest outdoors.')).toBeOnTheScreen();
  });

  it("shows the reason and the moderator's note of a rejected edit", async () => {
    await openMyProfile({ profile: REJECTED_EDIT });

    await pressControl('Edit profile, Not approved');

    expect(await screen.findByText(/Contact details\. .*“No phone number\.”/)).toBeOnTheScreen();
  });

  it('marks only the rejected field as not approved', async () => {
    await openMyProfile({
      profile: { ...REJECTED_EDIT, unpublishedFields: ['profession', 'bio'] },
    });

    await pressControl('Edit profile, Not approved');

    await screen.findByText('Not sent yet');
    expect(screen.getAllByText('Not approved')).toHaveLength(1);
  });

  it('opens the rejected field with its error', async () => {
    await openMyProfile({ profile: REJECTED_EDIT });
    await pressControl('Edit profile, Not approved');

    await pressControl('Correct my answer');

    expect(await screen.findByText(/^This answer wasn’t approved/)).toBeOnTheScreen();
  });

  it('resubmits unchanged text after a confirmation', async () => {
    const pendingAccount = createAccount({ profile: { revisionStatus: 'pending' } });
    await openMyProfile(
      { profile: REJECTED_EDIT },
      { 'POST /me/profile/revision': pendingAccount },
    );
    await pressControl('Edit profile, Not approved');
    await pressControl('Send again as it is');

    await pressControl('Send for review');

    expect(await screen.findByText('Your changes are pending')).toBeOnTheScreen();
  });

  it('keeps seekingGender when the selected gender is pressed', async () => {
    const app = await openSectionEditor('Basics', { seekingGender: 'male' });

    pressOwnGender('A man');

    expect(await saveSection(app)).toEqual({});
  });

  it('sends an unchanged seekingGender with a changed gender', async () => {
    const app = await openSectionEditor('Basics', { seekingGender: 'male' });

    pressOwnGender('A woman');

    expect(await saveSection(app)).toEqual({ gender: 'female', seekingGender: 'male' });
  });

  it('sends only the typed bio after another phone saves the section', async () => {
    const app = await editBio('New bio', createAccount());

    await emitAccountChange(app, createAccount({ profile: { profession: 'Nurse', bio: 'Other' } }));

    await screen.findByDisplayValue('Nurse');
    expect(await saveSection(app)).toEqual({ bio: 'New bio' });
  });

  it('does not send an untouched bio that cleaning would change', async () => {
    const app = await openSectionEditor('Background', { bio: 'Two  spaces' });

    await pressControl('Doctorate', 'radio');

    expect(await saveSection(app)).toEqual({ education: 'doctorate' });
  });

  it('sends a reverted bio after a save whose result is unknown', async () => {
    const app = await editBio('New bio', createErrorBody('internal_error'));
    await pressControl('Save');
    await screen.findByRole('button', { name: 'Retry' });
    await screen.findByRole('button', { name: 'Save', disabled: false });

    fireEvent.changeText(screen.getByLabelText('About me'), 'Happiest outdoors.');

    expect(await saveSection(app)).toEqual({ bio: 'Happiest outdoors.' });
  });

  it('does not offer to discard text that was saved without a response', async () => {
    const app = await editBio('New bio ', createErrorBody('service_unavailable'));
    await pressControl('Save');
    await screen.findByRole('button', { name: 'Retry' });
    const profile = { bio: 'New bio', profession: 'Nurse' };
    await emitAccountChange(app, createAccount({ profile }));
    await screen.findByDisplayValue('Nurse');

    await pressControl('Back');

    expect(await screen.findByRole('heading', { name: 'Edit profile' })).toBeOnTheScreen();
  });

  it('restores the approved text after a confirmation', async () => {
    await openMyProfile(
      { profile: REJECTED_EDIT },
      { 'DELETE /me/profile/revision': createAccount() },
    );
    await pressControl('Edit profile, Not approved');
    await pressControl('Restore previous version');

    await pressControl('Restore');

    expect(await screen.findByText('Happiest outdoors.')).toBeOnTheScreen();
  });
});
