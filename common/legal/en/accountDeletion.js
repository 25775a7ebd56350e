import {
  CONFLICT_RETENTION_DAYS,
  PURGE_DELAY_DAYS,
  UPHELD_REPORT_RETENTION_DAYS,
} from '../../limits.js';

export const ERASURE_SECTIONS = {
  erasure: {
    heading: 'When you delete your account',
    text: `It is hidden at once and erased ${PURGE_DELAY_DAYS} days later, with your profile, photos, selfie, likes, matches and chats, and the reports about you. It is gone from our backups within 30 days of your request. This can’t be undone.`,
  },
  afterErasure: {
    heading: 'What stays afterwards',
    text: 'The reports that you made stay, without your name or note. So that nobody can start again to reach someone who refused them, we also keep a coded form of your sign-in identifier. It links any new account to:',
    items: [
      'A suspension, until it is lifted.',
      'The members hidden from you, and you from them, by a block or a report, with no time limit.',
      `The dates of reports upheld against you, for ${UPHELD_REPORT_RETENTION_DAYS / 365} years.`,
      `The moderators who may not review you, for up to ${CONFLICT_RETENTION_DAYS / 365} years.`,
    ],
  },
};

export const ACCOUNT_DELETION = {
  title: 'Account deletion',
  summary: {
    title: 'Leave whenever you wish',
    message: 'You can delete your Wiama account with or without the app.',
  },
  sections: {
    inApp: {
      heading: 'In the app',
      text: 'Open Profile, then Settings, and choose “Delete account”. To keep a copy of your data, export it first.',
    },
    withoutApp: {
      heading: 'Without the app',
      text: 'Write to us from the email address that you sign in with, and ask us to delete your account. Add your support ID if you have it. We check that the account is yours, then delete it.',
    },
    otherAccounts: {
      heading: 'Premium and your sign-in',
      text: 'Deleting your account doesn’t cancel a subscription: do that in your phone’s app store. Nor does it delete your account with your sign-in provider.',
    },
    ...ERASURE_SECTIONS,
  },
};
