import { screen } from '@testing-library/react-native';
import { createErrorBody } from '../../../test/createFakeApi.js';
import { createAccount } from '../../../test/fixtures/account.js';
import { MATCHED_USER_ID } from '../../../test/fixtures/chat.js';
import { createProfile } from '../../../test/fixtures/discovery.js';
import { OPTIONAL_ANSWERS } from '../../../test/fixtures/profile.js';
import { enterText } from '../../../test/formActions.js';
import { pressControl } from '../../../test/renderApp.jsx';
import { renderChat } from '../../../test/renderChat.js';
import {
  openMyProfile,
  openSectionEditor,
  SAVE_ROUTE,
  saveSection,
} from '../../../test/renderMyProfile.js';

const WOMAN_PROFILE = { gender: 'female', ...OPTIONAL_ANSWERS };
const FRIDAY_TITLE = 'A Friday in our home would be…';
const [FRIDAY_PROMPT, DISAGREEMENT_PROMPT] = OPTIONAL_ANSWERS.prompts;

describe('Left to add', () => {
  it('opens the editor of an incomplete part', async () => {
    await openMyProfile({ profile: WOMAN_PROFILE });

    await pressControl('Marriage plans, 3 of 6');

    expect(await screen.findByText('Would you like children?')).toBeOnTheScreen();
  });

  it('is absent from a complete profile', async () => {
    const prompts = [...OPTIONAL_ANSWERS.prompts, { promptId: 'small_joy', answer: 'Mint tea' }];
    const marriagePlans = {
      ...OPTIONAL_ANSWERS.marriagePlans,
      household: 'either',
      finances: 'shared',
      wedding: 'small',
    };

    await openMyProfile({ profile: { prompts, marriagePlans, smoking: 'never' } });

    expect(screen.queryByText('Left to add')).toBeNull();
  });
});

describe('the prompts editor', () => {
  const openEditor = profile => openSectionEditor('In your words', profile);

  it('saves the answer to the offered prompt', async () => {
    const app = await openEditor();

    await enterText(FRIDAY_TITLE, ` ${FRIDAY_PROMPT.answer}\n`);

    expect(await saveSection(app)).toEqual({ prompts: [FRIDAY_PROMPT] });
  });

  it('adds a prompt after the others', async () => {
    const app = await openEditor({ prompts: [FRIDAY_PROMPT] });
    await pressControl('Add a sentence');
    await pressControl('When we disagree, I…');

    await enterText('When we disagree, I…', DISAGREEMENT_PROMPT.answer);

    expect(await saveSection(app)).toEqual({ prompts: [FRIDAY_PROMPT, DISAGREEMENT_PROMPT] });
  });

  it('keeps the answer when its prompt is changed', async () => {
    await openEditor({ prompts: [FRIDAY_PROMPT] });
    await pressControl(`Change the sentence: ${FRIDAY_TITLE}`);

    await pressControl('I’m working on…');

    await screen.findByRole('button', { name: 'Change the sentence: I’m working on…' });
    expect(screen.getByLabelText('I’m working on…')).toHaveDisplayValue(FRIDAY_PROMPT.answer);
  });

  it('moves an answer to the top', async () => {
    const app = await openEditor(WOMAN_PROFILE);

    await pressControl('Move to the top');

    expect(await saveSection(app)).toEqual({ prompts: [DISAGREEMENT_PROMPT, FRIDAY_PROMPT] });
  });

  it('removes an answer after a confirmation', async () => {
    const app = await openEditor(WOMAN_PROFILE);
    await pressControl(`Remove: ${FRIDAY_TITLE}`);

    await pressControl('Remove answer');

    expect(await saveSection(app)).toEqual({ prompts: [DISAGREEMENT_PROMPT] });
  });

  it('keeps an answer of 161 characters beside its error', async () => {
    await openEditor();
    await enterText(FRIDAY_TITLE, 'a'.repeat(161));

    await pressControl('Save');

    await screen.findByText('This is too long. Please shorten it.');
    expect(screen.getByLabelText(FRIDAY_TITLE)).toHaveDisplayValue('a'.repeat(161));
  });

  it('keeps the answer when the server refuses its prompt', async () => {
    const app = await openEditor();
    const fields = { 'prompts[0].promptId': 'invalid' };
    app.api.setResponse(SAVE_ROUTE, createErrorBody('validation_failed', fields));
    await enterText(FRIDAY_TITLE, 'Mint tea');

    await pressControl('Save');

    await screen.findByText('Check this answer.');
    expect(screen.getByLabelText(FRIDAY_TITLE)).toHaveDisplayValue('Mint tea');
  });

  it('marks only the rejected answer', async () => {
    const rejection = {
      revisionStatus: 'rejected',
      rejectReason: 'other',
      rejectedFields: ['prompts.when_we_disagree'],
    };

    await openEditor({ ...WOMAN_PROFILE, ...rejection });

    expect(screen.getAllByText(/^This answer wasn’t approved/)).toHaveLength(1);
  });
});

describe('the marriage plans editor', () => {
  const openEditor = () =>
    openSectionEditor('Marriage plans', { marriagePlans: { children: 'yes' } });

  it('sends a new answer with the earlier ones', async () => {
    const app = await openEditor();

    await pressControl('Abroad', 'radio');

    expect(await saveSection(app)).toEqual({
      marriagePlans: { children: 'yes', location: 'abroad' },
    });
  });

  it('removes the selected answer when it is pressed', async () => {
    const app = await openEditor();

    await pressControl('Yes', 'radio');

    expect(await saveSection(app)).toEqual({ marriagePlans: {} });
  });

  it('sends a deal-breaker in the same request as its answer', async () => {
    const app = await openEditor();
    await pressControl('No', 'radio');

    await pressControl('Deal-breaker', 'switch');

    expect(await saveSection(app)).toEqual({
      marriagePlans: { children: 'no' },
      exclusionFilters: ['children'],
    });
  });

  it('clears a deal-breaker with its answer', async () => {
    await openEditor();
    await pressControl('Deal-breaker', 'switch');

    await pressControl('Yes', 'radio');
    await pressControl('No', 'radio');

    expect(await screen.findByRole('switch', { name: 'Deal-breaker' })).not.toBeChecked();
  });
});

describe('the facts editor', () => {
  it('sends a height typed in metres as centimetres', async () => {
    const app = await openSectionEditor('A few facts');

    await enterText('Height in centimetres', '1,75');

    expect(await saveSection(app)).toEqual({ heightCm: 175 });
  });

  it('sends null for a removed answer', async () => {
    const app = await openSectionEditor('A few facts', WOMAN_PROFILE);

    await pressControl('Hijab', 'radio');

    expect(await saveSection(app)).toEqual({ headCovering: null });
  });

  it('does not ask a man about a head covering', async () => {
    await openSectionEditor('A few facts');

    expect(screen.queryByText('Do you wear a head covering?')).toBeNull();
  });
});

describe('the opening questions of a chat', () => {
  it('start with the first marriage plan to discuss', async () => {
    const marriagePlans = { children: 'yes', location: 'abroad' };

    await renderChat({
      account: createAccount({ profile: { marriagePlans } }),
      responses: { [`GET /profiles/${MATCHED_USER_ID}`]: createProfile(OPTIONAL_ANSWERS) },
    });

    await screen.findByText(/^We answered differently/);
    const [firstQuestion] = screen.getAllByRole('button', { name: /\?$/ });
    expect(firstQuestion).toHaveAccessibleName(/about where to live/);
  });
});
