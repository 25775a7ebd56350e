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
  countryCode,
  ...towns[0],
};

function describeMember(subject, profile, user) {
  return {
    subject,
    user: { timeZone, ...user },
    profile: { ...SHARED_PROFILE, ...profile },
    preferences: { ageMin: 22, ageMax: 38 },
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
      priorities: ['faith', 'family', 'travel'],
    }),
    describeMember('salma', {
      firstName: 'Salma',
      birthDate: getBirthDate(27.4, now),
      profession: 'Pharmacist',
      bio: 'Close to my family, happiest in the mountains. I hope to build a calm and generous home.',
      priorities: ['faith', 'family', 'travel'],
    }),
    describeMember(
      'premium',
      {
        firstName: 'Maryam',
        birthDate: getBirthDate(29.4, now),
        profession: 'Translator',
        bio: 'Three languages, two cats and one very long reading list.',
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
        priorities: ['community', 'family'],
      },
      { role: 'moderator' },
    ),
  ];
}
