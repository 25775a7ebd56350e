import { addDays } from 'date-fns/addDays';
import { getBirthDate } from './generateMembers.js';
import { REGIONS } from './regions.js';

const [{ countryCode, towns, timeZone }] = REGIONS;

const SHARED_PROFILE = {
  gender: 'female',
  seekingGender: 'male',
  education: 'master',
  languages: ['fr', 'en', 'ar'],
  origins: ['MA'],
  familyStatus: 'never_married',
  practiceLevel: 4,
  prayer: 'five_daily',
  diet: 'always_halal',
  marriageTimeline: 'under_1y',
  tradition: 'sunni',
  smoking: 'never',
  childrenStatus: 'none',
  countryCode,
  ...towns[0],
};

function describeMember(subject, profile, user) {
  return {
    subject,
    user: { timeZone, ...user },
    profile: { ...SHARED_PROFILE, ...profile },
    preferences: {
      ageMin: 22,
      ageMax: 38,
      exclusionFilters: subject === 'premium' ? ['children'] : [],
    },
    photoCount: 2,
  };
}

/** Returns the members behind the test logins that start with a profile. */
export function describeLoginMembers(now) {
  return [
    describeMember('yusuf', {
      firstName: 'Yusuf',
      gender: 'male',
      seekingGender: 'female',
      birthDate: getBirthDate(30.4, now),
      profession: 'Architect',
      bio: 'I design schools by day and coach my nephews’ football team at the weekend. Ready to build something lasting.',
      prompts: [
        {
          promptId: 'daily_faith',
          answer: 'I pray Fajr, run by the river, then make breakfast for whoever is awake.',
        },
        {
          promptId: 'in_ten_years',
          answer: 'In a house that I drew and you corrected, with the door rarely shut.',
        },
      ],
      marriagePlans: {
        children: 'yes',
        location: 'abroad',
        household: 'own_home',
        work: 'both_work',
        wedding: 'small',
      },
      heightCm: 181,
      priorities: ['faith', 'family', 'travel'],
    }),
    describeMember('salma', {
      firstName: 'Salma',
      birthDate: getBirthDate(27.4, now),
      profession: 'Pharmacist',
      bio: 'Close to my family, happiest in the mountains. I hope to build a calm and generous home.',
      prompts: [
        {
          promptId: 'friday_at_home',
          answer:
            'Jumu’ah, then a long lunch where there is always one more chair than we planned.',
        },
        {
          promptId: 'when_we_disagree',
          answer: 'Go for a walk, come back with mint tea, and listen first.',
        },
      ],
      marriagePlans: {
        children: 'yes',
        location: 'stay',
        household: 'own_home',
        work: 'either',
        finances: 'shared',
        wedding: 'small',
      },
      headCovering: 'hijab',
      heightCm: 166,
      priorities: ['faith', 'family', 'travel'],
    }),
    describeMember(
      'premium',
      {
        firstName: 'Maryam',
        birthDate: getBirthDate(29.4, now),
        profession: 'Translator',
        bio: 'Three languages, two cats and one very long reading list.',
        prompts: [
          {
            promptId: 'small_joy',
            answer: 'Finding the exact word, three days after I needed it.',
          },
        ],
        marriagePlans: { children: 'yes', location: 'either', work: 'both_work', wedding: 'large' },
        priorities: ['faith', 'learning', 'children'],
      },
      { isPremium: true, premiumUntil: addDays(now, 365) },
    ),
    describeMember(
      'moderator',
      {
        firstName: 'Khadija',
        birthDate: getBirthDate(33.4, now),
        profession: 'Social worker',
        bio: 'A good listener with a weakness for old bookshops.',
        prompts: [
          { promptId: 'admired_quality', answer: 'Noticing who has gone quiet at the table.' },
        ],
        marriagePlans: { location: 'stay', household: 'either' },
        priorities: ['community', 'family'],
      },
      { role: 'moderator' },
    ),
  ];
}
