import { subDays } from 'date-fns/subDays';
import { formatLocalDate } from '../../server/src/time.js';
import { createAnswerGenerator } from './createAnswerGenerator.js';
import { createRandom } from './createRandom.js';
import { PROFILE_TEXTS } from './profileTexts.js';
import { REGIONS } from './regions.js';
import { DIETS, EDUCATIONS, MARRIAGE_TIMELINES, PRAYERS, PRIORITIES } from '@wiama/common/enums.js';

const RANDOM_SEED = 7;
const FAMILY_STATUS_SAMPLE = [...Array(8).fill('never_married'), 'divorced', 'with_children'];
// A woman and a man have only a bio, and two others not even that, so every card layout occurs.
const SPARSE_ANSWERS_BY_MEMBER_INDEX = { 30: {}, 31: {}, 40: { bio: '' }, 41: { bio: '' } };
// In the first region, this woman and this man like the test logins, who can therefore see them.
const PRIVATE_MEMBER_INDEXES = [18, 19];

export function getBirthDate(age, now) {
  return formatLocalDate(subDays(now, Math.round(age * 365.25)), 'UTC');
}

function getPrivacyControls(memberIndex, gender) {
  const isPrivate = PRIVATE_MEMBER_INDEXES.includes(memberIndex);
  return {
    isIncognito: isPrivate,
    photoAccessMode: isPrivate ? 'manual' : 'on_match',
    requiresFemaleModerator: isPrivate && gender === 'female',
  };
}

function generateProfile({ random, region, gender, pickFirstName, now }) {
  const texts = PROFILE_TEXTS[region.locale];
  const background = random.pickItem(texts.backgrounds);
  const practiceLevel = random.pickItem([2, 3, 3, 4, 4, 4, 5]);
  const isPractising = practiceLevel >= 4;
  const priorities = [['faith', 'family'], PRIORITIES, PRIORITIES].map(random.pickItem);
  return {
    firstName: pickFirstName(background[gender]),
    gender,
    seekingGender: gender === 'female' ? 'male' : 'female',
    birthDate: getBirthDate(23 + random.getNextFloat() * 13, now),
    profession: random.pickItem(texts.professions)[gender],
    bio: `${random.pickItem(texts.introductions)} ${random.pickItem(texts.wishes)}`,
    education: random.pickItem([...EDUCATIONS, 'bachelor', 'master', 'master']),
    languages: [region.locale, random.pickItem(background.languages)],
    origins: [random.pickItem(background.origins)],
    familyStatus: random.pickItem(FAMILY_STATUS_SAMPLE),
    practiceLevel,
    prayer: isPractising ? 'five_daily' : random.pickItem(PRAYERS.slice(1)),
    diet: isPractising ? 'always_halal' : random.pickItem(DIETS),
    marriageTimeline: random.pickItem(MARRIAGE_TIMELINES),
    priorities: [...new Set(priorities)],
    countryCode: region.countryCode,
    ...random.pickItem(region.towns),
  };
}

/** Returns the same `{subject, user, profile, photoCount}` descriptions on every call. */
export function generateMembers(now) {
  const random = createRandom(RANDOM_SEED);
  const generateAnswers = createAnswerGenerator();
  const useCountByNameList = new Map();

  // Names are assigned round-robin, so that they repeat as late as possible.
  function pickFirstName(names) {
    const useCount = useCountByNameList.get(names) ?? 0;
    useCountByNameList.set(names, useCount + 1);
    return names[useCount % names.length];
  }

  return REGIONS.flatMap((region, regionIndex) =>
    Array.from({ length: region.memberCount }, (_value, memberIndex) => {
      const gender = memberIndex % 2 === 0 ? 'female' : 'male';
      const profile = generateProfile({ random, region, gender, pickFirstName, now });
      const answers =
        SPARSE_ANSWERS_BY_MEMBER_INDEX[memberIndex] ?? generateAnswers(profile, region.locale);
      return {
        subject: `seed-${regionIndex}-${memberIndex}`,
        user: {
          locale: region.locale,
          timeZone: region.timeZone,
          ...getPrivacyControls(memberIndex, gender),
        },
        profile: { ...profile, ...answers },
        photoCount: memberIndex < 12 && regionIndex === 0 ? 3 : 1,
      };
    }),
  );
}
