import { MIN_AGE, PREMIUM_GRACE_PERIOD_HOURS } from '../../limits.js';

export const TERMS = {
  title: 'Terms of use',
  summary: {
    title: 'For adults seeking marriage',
    message: 'These terms apply when you use Wiama.',
  },
  sections: {
    eligibility: {
      heading: 'Who can join',
      text: `You must be ${MIN_AGE} or over, and either looking for marriage or a serious relationship, or invited as a member’s wali. Keep one account, for yourself, and answer truthfully.`,
    },
    content: {
      heading: 'Your content',
      text: 'Your photos and words stay yours. You allow us to store, review and show them, only to run Wiama and only as the privacy policy describes.',
    },
    guardian: {
      heading: 'Involving a wali',
      text: 'Ask your wali before you save or share their number. A wali reads the chats shared with them, can’t write in them, and agrees to keep them confidential. Either of you can end this at any time.',
    },
    moderation: {
      heading: 'Moderation',
      text: 'You agree to follow the community guidelines, including their child-safety standard. A moderator can remove content, hide a profile or suspend an account, and you are told why. To contest a decision, write to us. A suspended member can still export or delete their data.',
    },
    premium: {
      heading: 'Premium',
      text: `Wiama is free, with daily limits. Where Premium is sold, your phone’s app store bills it, and it renews until you cancel it there. Deleting your account doesn’t cancel it. If the store is slow to confirm a renewal, Premium goes on for up to ${PREMIUM_GRACE_PERIOD_HOURS} hours. Any days of Premium that we give you are free, and don’t renew.`,
    },
    limits: {
      heading: 'What we can’t promise',
      text: 'Verification checks that a selfie looks like the profile’s photos. It isn’t an identity or background check, and we don’t check who a wali is. A compatibility score only compares answers. Notifications can be late. Use your own judgement before you trust or meet anyone.',
    },
    leaving: {
      heading: 'Leaving',
      text: 'You can pause your profile or delete your account at any time, in Settings.',
    },
  },
};
