import { createRandom } from './createRandom.js';
import { PROMPT_ANSWERS } from './promptAnswers.js';
import { PROMPT_IDS } from '@wiama/common/enums.js';

const RANDOM_SEED = 11;
// The distances from a member's first prompt to the others. They differ modulo PROMPT_IDS.length.
const PROMPT_OFFSETS = [0, 17, 34];

// A repeated value is more frequent, and null is no answer.
const PLAN_SAMPLES = {
  children: ['yes', 'yes', 'yes', 'yes', 'yes', 'either', 'no'],
  location: ['stay', 'stay', 'abroad', 'either', 'either'],
  household: ['own_home', 'own_home', 'own_home', 'with_family', 'either', null],
  work: ['both_work', 'both_work', 'one_at_home', 'either', null],
  finances: ['husband_provides', 'shared', 'either', null],
  wedding: ['small', 'small', 'large', 'either', null],
};
const TRADITION_SAMPLE = [...Array(6).fill('sunni'), 'just_muslim', 'just_muslim', 'shia', null];

function getPrompt(locale, promptIndex) {
  const promptId = PROMPT_IDS[promptIndex % PROMPT_IDS.length];
  const answers = PROMPT_ANSWERS[locale][promptId];
  return {
    promptId,
    answer: answers[Math.floor(promptIndex / PROMPT_IDS.length) % answers.length],
  };
}

function generatePlans({ pickItem }, { priorities }) {
  const answers = Object.entries(PLAN_SAMPLES).map(([question, sample]) => [
    question,
    pickItem(sample),
  ]);
  const plans = Object.fromEntries(answers.filter(([, answer]) => answer !== null));
  return priorities.includes('children') ? { ...plans, children: 'yes' } : plans;
}

function generateFacts({ getNextFloat, pickItem }, { gender, practiceLevel, familyStatus }) {
  const isPractising = practiceLevel >= 4;
  const headCoverings = isPractising
    ? ['hijab', 'hijab', 'hijab', 'none']
    : ['none', 'hijab', null];
  const childrenStatuses = {
    never_married: ['none'],
    divorced: ['none', 'living_with_me', 'living_elsewhere'],
    with_children: ['living_with_me', 'living_elsewhere'],
  };
  return {
    tradition: pickItem(TRADITION_SAMPLE),
    isConvert: pickItem([...Array(8).fill(null), false, false, false, true]),
    headCovering: gender === 'female' ? pickItem(headCoverings) : null,
    smoking: isPractising ? 'never' : pickItem(['never', 'never', 'sometimes', 'regularly', null]),
    childrenStatus: pickItem(childrenStatuses[familyStatus]),
    heightCm: (gender === 'female' ? 155 : 168) + Math.floor(getNextFloat() * 22),
  };
}

/** Returns a function that generates the prompts, marriage plans and facts of one profile. */
export function createAnswerGenerator() {
  const random = createRandom(RANDOM_SEED);
  // First prompts are assigned round-robin, so that one member's Discover repeats no quotation.
  const nextPromptIndexByGender = { female: 0, male: 30 };

  return function generateAnswers(profile, locale) {
    const firstPromptIndex = nextPromptIndexByGender[profile.gender]++;
    const offsets = PROMPT_OFFSETS.slice(0, random.pickItem([1, 2, 2, 3, 3]));
    return {
      prompts: offsets.map(offset => getPrompt(locale, firstPromptIndex + offset)),
      marriagePlans: generatePlans(random, profile),
      ...generateFacts(random, profile),
    };
  };
}
