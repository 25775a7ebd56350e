import { CHILD_SAFETY_SECTIONS } from './childSafety.js';

export const GUIDELINES = {
  title: 'Community guidelines',
  summary: {
    title: 'Sincerity and respect',
    message: 'Treat every member as you would want your own family treated.',
  },
  sections: {
    honesty: {
      heading: 'Be yourself',
      text: 'Use your real first name and age, and recent photos of you alone. Be honest about your family situation and your intentions.',
    },
    respect: {
      heading: 'Be respectful',
      text: 'No insults, threats, hate, nudity or sexual content. Don’t judge how someone practises. Accept a no, and accept silence.',
    },
    discretion: {
      heading: 'Be discreet',
      text: 'Never copy or share a member’s photos, messages or identity, or tell anyone that they are here. To let your wali read a chat, add them to it. Keep phone numbers, links and social accounts out of your profile.',
    },
    money: {
      heading: 'Keep money out of it',
      text: 'Don’t advertise, and never ask for or send money, whatever the story.',
    },
    meeting: {
      heading: 'Meet safely',
      text: 'Take your time. Meet in a public place, and involve your wali or someone you trust. If you are in danger, call the emergency services first.',
    },
    reporting: {
      heading: 'Speak up',
      text: 'You can report or block a member from their profile or your chat, and report a past match from Settings. They aren’t told. Breaking these guidelines can lead to suspension.',
    },
    ...CHILD_SAFETY_SECTIONS,
  },
};
