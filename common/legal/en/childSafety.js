import { MIN_AGE } from '../../limits.js';

export const CHILD_SAFETY_SECTIONS = {
  childSafetyStandard: {
    heading: 'Protect children',
    text: `Wiama is for adults, and refuses a date of birth under ${MIN_AGE}. We forbid all child sexual abuse and exploitation, including:`,
    items: [
      'Sexual images or descriptions of a minor, real or not, and links to them.',
      'Grooming, sextortion and trafficking.',
      'Seeking or arranging a marriage with a minor, or making a profile for one.',
    ],
  },
  childSafetyReporting: {
    heading: 'If you’re worried about a child',
    text: 'If a child is in danger, call the emergency services first. Then report the profile, photo or message, and choose “Minor or child at risk”. The person isn’t told. You can also write to us, even without an account. Never copy or send us an image of abuse.',
  },
  childSafetyResponse: {
    heading: 'What we do about it',
    text: 'These reports go before all others. We suspend the account of a minor, and of anyone who puts a child at risk. We take child sexual abuse material down as soon as we know of it, report it to the authorities, and keep the evidence that the law requires.',
  },
};

export const CHILD_SAFETY = {
  title: 'Child safety',
  summary: {
    title: 'For adults only',
    message: 'This standard is part of our community guidelines.',
  },
  sections: CHILD_SAFETY_SECTIONS,
};
