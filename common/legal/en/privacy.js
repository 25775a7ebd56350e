import {
  ENDED_MATCH_RETENTION_DAYS,
  EXPORT_RETENTION_DAYS,
  IDLE_TIMEOUT_DAYS,
  NOTIFICATION_RETENTION_DAYS,
  SESSION_IDLE_TIMEOUT_DAYS,
  SUSPENDED_MATCH_RETENTION_DAYS,
} from '../../limits.js';
import { ERASURE_SECTIONS } from './accountDeletion.js';

export const PRIVACY = {
  title: 'Privacy policy',
  summary: { title: 'Private by default', message: 'No ads, and we don’t sell your data.' },
  sections: {
    stored: {
      heading: 'What we store',
      items: [
        'Your account: an identifier from your sign-in provider, your support ID, settings, consents, signed-in phones and the day of your last visit.',
        'Your profile: answers, marriage plans, texts and their earlier versions, photos, selfie, filters, deal-breakers, and when it was last shown.',
        'Your location, rounded to about 2 km. We remove it from every photo.',
        'Your activity: likes, passes, matches, messages, reactions, farewells, blocks and reports.',
        'Moderation: the results of automatic checks, reports about you, and each decision.',
        'Premium: your subscription and any days that we give you, never your card details.',
        'Technical records: usage counters, the order of your next suggestions, the references of cancelled uploads, the IP address of a failed sign-in, and request logs without your words or photos.',
      ],
    },
    purposes: {
      heading: 'Why we use it',
      text: 'To provide the service that you asked for, to keep members safe, which is our legitimate interest, and to obey the law. We save your origins and your answers about religion only with your consent, to show your profile and suggest others. Deleting your account withdraws that consent.',
    },
    members: {
      heading: 'What members see',
      items: [
        'Your profile and age, a nearby town of 20,000 people or more, and a distance in steps of 5 km.',
        'Blurred photos. Only your matches see them clearly, and you can hide them from any match.',
        'Your like, if they have Premium, and your Super Like. A match sees when you type and read.',
        'Never your date of birth, selfie, filters, deal-breakers, passes or last visit.',
        `In incognito, only your matches and the people you like can find you. After ${IDLE_TIMEOUT_DAYS} days away, you aren’t suggested until you return.`,
      ],
    },
    guardian: {
      heading: 'When a wali is involved',
      items: [
        'We store your wali’s relationship to you, the numbers that you save or send, and which chats you share. A match gets a number only if you send it, and a moderator then sees it too.',
        'A wali added by you or your match reads that chat from then on, and you are both told. They see the other member’s profile with blurred photos, or only the first name if it is private.',
        'If you are a wali, we store how far you have read, and your first name, which only the member who invited you sees.',
      ],
    },
    moderators: {
      heading: 'What moderators see',
      items: [
        'Your profile, clear photos, selfie and moderation history, while something of yours awaits review. A woman can ask that only women see her images.',
        'The messages around a flagged one, and the whole chat if one of you or a wali makes a report. Messages aren’t end-to-end encrypted.',
        'What our software flags: nudity, abuse, requests for money, links and contact details. Only a person rejects or suspends, and you can read why in the app.',
        'Nothing, if they have matched with, blocked or reported you, or read your chat as a wali.',
      ],
    },
    faceMatching: {
      heading: 'Face matching',
      text: 'If you agree, our own server compares your selfie with your photos, including those you add later. It keeps the result, and no faceprint. You can choose review by a moderator instead, or withdraw your consent later.',
    },
    phone: {
      heading: 'On your phone',
      text: 'Your own chats and drafts stay on your phone until you sign out. If you allow notifications, the closed app asks our server for them. They show no name, photo or message. With App lock, your phone checks your face, finger or passcode, and we receive none of them. The app blocks screenshots of clear photos and chats, but can’t stop someone from photographing their screen.',
    },
    thirdParties: {
      heading: 'Who else receives data',
      text: 'Our host stores it for us. Your sign-in provider knows that you use Wiama, and your app store handles payments. Google receives crash reports (the error, your phone’s model and a random installation number) and statistics from the face detector on your phone, but no profile, photo or message. We give data to the authorities when the law requires it, or to protect a child.',
    },
    retention: {
      heading: 'How long we keep it',
      text: 'For as long as you have an account, except:',
      items: [
        `An ended chat: ${ENDED_MATCH_RETENTION_DAYS} days, so that it can still be reported. A suspended member’s chats: ${SUSPENDED_MATCH_RETENTION_DAYS} days.`,
        'A photo that you remove: erased at once or, if it was reported, with the decision. A report that isn’t dismissed keeps the reported member’s words until that account is erased.',
        `An export: ${EXPORT_RETENTION_DAYS} days. An unseen notification: ${NOTIFICATION_RETENTION_DAYS} days. An unused sign-in: ${SESSION_IDLE_TIMEOUT_DAYS} days.`,
        'Counters, suggestions, cancelled uploads, IP addresses and unused wali invitations: a few days at most.',
      ],
    },
    ...ERASURE_SECTIONS,
    rights: {
      heading: 'Your rights',
      text: 'You can correct your profile, export your data and delete your account in the app. The export leaves out other members’ content, reports about you and the details of automatic checks. To ask for more, or to object to or restrict a use of your data, write to us. You can also complain to your data protection authority.',
    },
  },
};
