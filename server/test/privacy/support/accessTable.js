import * as steps from './steps.js';

const { addMan, matchViewer, MODERATOR, PREMIUM } = steps;

const INCOGNITO = { isIncognito: true };
const WOMEN_ONLY = { requiresFemaleModerator: true };

const CARD = ['blurredPhoto', 'name', 'profile'];
const NOTHING = {};

const LISTED = {
  'GET /profiles/:userId': CARD,
  'GET /photos/:id': ['blurredPhoto'],
  'POST /swipes': ['blurredPhoto'],
};
const SWIPED = { ...LISTED, 'PUT /swipes/:userId': ['blurredPhoto'] };
const IN_DISCOVER = {
  ...LISTED,
  'GET /discovery': CARD,
  'POST /discovery/count': ['count'],
  'POST /discovery/status': ['count'],
};
const PAST_MATCH = { 'GET /me/past-matches': ['name'] };
const UNMATCHED = { ...PAST_MATCH, 'GET /me/unmatch-messages': ['name'] };

/** She has liked the viewer, so his POST /swipes makes a match, in which he receives `photo`. */
function describeLikedViewer(photo, likesDisclosures = ['count']) {
  return {
    ...IN_DISCOVER,
    'GET /likes': likesDisclosures,
    'POST /swipes': [photo, 'name'],
    'match:new': [photo, 'name'],
  };
}

function describeChat(disclosures) {
  return {
    'GET /matches': disclosures,
    'PUT /matches/:id/photo-access': disclosures,
    'DELETE /matches/:id/guardian': disclosures,
    'match:updated': disclosures,
  };
}

function describeMatch(photo) {
  return {
    ...describeChat([photo, 'name']),
    'GET /profiles/:userId': [photo, 'name', 'profile'],
    'GET /photos/:id': [photo],
    'PUT /swipes/:userId': [photo, 'name'],
    'POST /swipes': [photo, 'name'],
  };
}

function describeSharedChat(disclosures) {
  return {
    'GET /guardian/chats': disclosures,
    'GET /guardian/chats/:matchId/messages': disclosures,
  };
}

const TEXT_ITEMS = ['birthDate', 'name', 'profile'];
const TEXT_REVIEW = {
  'GET /moderation/:queue': TEXT_ITEMS,
  'POST /moderation/:queue/claim': TEXT_ITEMS,
};
const IMAGE_REVIEW = {
  'GET /moderation/media/:id': ['clearPhoto', 'unpublishedImage'],
  'GET /moderation/media/:id/pose': ['clearPhoto', 'unpublishedImage'],
};
const FULL_REVIEW = {
  ...IMAGE_REVIEW,
  'GET /moderation/counts': ['count'],
  'GET /moderation/:queue': [...TEXT_ITEMS, 'clearPhoto', 'unpublishedImage'],
  'POST /moderation/:queue/claim': [...TEXT_ITEMS, 'clearPhoto', 'unpublishedImage'],
};
const OWN_DATA = [...TEXT_ITEMS, 'coordinates', 'clearPhoto', 'unpublishedImage'];

/**
 * Each row is `[viewer, steps, expected, ownerSettings]`. `expected` lists what each route and event
 * discloses about the owner. One that it omits must disclose nothing.
 */
export const ACCESS_TABLE = [
  ['an anonymous caller', [steps.addAnonymousCaller], NOTHING],
  ['an account in onboarding', [steps.addNewAccount], NOTHING],
  ['a member without a selfie', [addMan({ profile: { verification: 'none' } })], NOTHING],
  [
    'a member with a pending selfie',
    [addMan({ profile: { verification: 'pending' } })],
    IN_DISCOVER,
  ],
  ['a stranger', [addMan()], IN_DISCOVER],
  ['a stranger while she is paused', [addMan(PREMIUM)], NOTHING, { isPaused: true }],
  ['a member who liked her', [addMan(), steps.likeOwner], { ...SWIPED, 'GET /swipes': CARD }],
  ['a member who blocked her', [addMan(), steps.blockOwner], { 'GET /blocks': ['name'] }],
  ['a member who reported her', [addMan(), steps.reportOwner], NOTHING],
  ['a free member whom she liked', [addMan(), steps.likeViewer], describeLikedViewer('clearPhoto')],
  [
    'a Premium member whom she liked',
    [addMan(PREMIUM), steps.likeViewer],
    describeLikedViewer('clearPhoto', [...CARD, 'count']),
  ],
  [
    'a member whom she liked in manual mode',
    [addMan(), steps.likeViewer],
    describeLikedViewer('blurredPhoto'),
    { photoAccessMode: 'manual' },
  ],

  ['a match', [addMan(), matchViewer], describeMatch('clearPhoto')],
  [
    'a match without a grant',
    [addMan(), matchViewer, steps.hidePhotos],
    describeMatch('blurredPhoto'),
  ],
  [
    'a match while she is paused',
    [addMan(), matchViewer],
    describeMatch('clearPhoto'),
    { isPaused: true },
  ],
  [
    'a match while she is suspended',
    [addMan(), matchViewer, steps.suspendOwner],
    describeChat(['name']),
  ],
  [
    'a match while her profile is hidden by a moderator',
    [addMan(), matchViewer, steps.hideOwnerProfile],
    { ...describeChat(['name']), 'PUT /swipes/:userId': ['name'] },
  ],
  ['a match after she deleted her account', [addMan(), matchViewer, steps.deleteOwner], NOTHING],
  ['a suspended match', [addMan(), matchViewer, steps.suspendViewer], NOTHING],
  ['a former match', [addMan(), matchViewer, steps.unmatchViewer], { ...SWIPED, ...UNMATCHED }],
  ['a blocked match', [addMan(), matchViewer, steps.blockViewer], PAST_MATCH],

  ['a stranger while she is incognito', [addMan(PREMIUM)], NOTHING, INCOGNITO],
  [
    'a member who liked her before she was incognito',
    [addMan(PREMIUM), steps.likeOwner],
    NOTHING,
    INCOGNITO,
  ],
  [
    'a member whom she passed on while incognito',
    [addMan(PREMIUM), steps.passOnViewer],
    NOTHING,
    INCOGNITO,
  ],
  [
    'a member whom she liked while incognito',
    [addMan(PREMIUM), steps.likeViewer],
    describeLikedViewer('clearPhoto', [...CARD, 'count']),
    INCOGNITO,
  ],
  [
    'a member from whom she withdrew a like while incognito',
    [addMan(PREMIUM), steps.likeViewer, steps.withdrawLike],
    NOTHING,
    INCOGNITO,
  ],
  [
    'a match while she is incognito',
    [addMan(), matchViewer],
    describeMatch('clearPhoto'),
    INCOGNITO,
  ],
  [
    'a former match while she is incognito',
    [addMan(), matchViewer, steps.unmatchViewer],
    UNMATCHED,
    INCOGNITO,
  ],

  [
    'a match without a grant who adds his guardian',
    [addMan(), matchViewer, steps.hidePhotos, steps.connectViewerGuardian],
    { ...describeMatch('blurredPhoto'), 'PUT /matches/:id/guardian': ['blurredPhoto', 'name'] },
  ],
  ['her unconfirmed guardian', [steps.addNewAccount, steps.acceptOwnerInvitation], NOTHING],
  [
    'her guardian',
    [steps.addNewAccount, steps.shareChatOf('owner')],
    { ...describeSharedChat(['name']), 'GET /me': ['name'] },
  ],
  [
    "her match's guardian",
    [steps.addNewAccount, steps.shareChatOf('partner')],
    {
      ...describeSharedChat(CARD),
      'GET /profiles/:userId': CARD,
      'GET /photos/:id': ['blurredPhoto'],
    },
  ],
  [
    "her match's guardian while she is incognito",
    [steps.addNewAccount, steps.shareChatOf('partner')],
    describeSharedChat(['name']),
    INCOGNITO,
  ],
  [
    "her match's removed guardian",
    [steps.addNewAccount, steps.shareChatOf('partner'), steps.unsharePartnerChat],
    NOTHING,
  ],

  ['a male moderator', [addMan(MODERATOR)], { ...IN_DISCOVER, ...FULL_REVIEW }],
  ['a male moderator while she is incognito', [addMan(MODERATOR)], FULL_REVIEW, INCOGNITO],
  [
    'a male moderator while she requires a woman',
    [addMan(MODERATOR)],
    { ...IN_DISCOVER, ...TEXT_REVIEW },
    WOMEN_ONLY,
  ],
  [
    'a female moderator while she requires a woman',
    [steps.addFemaleModerator],
    { ...LISTED, 'POST /discovery/status': ['count'], ...FULL_REVIEW },
    WOMEN_ONLY,
  ],
  [
    'a moderator who is her match without a grant',
    [addMan(MODERATOR), matchViewer, steps.hidePhotos],
    describeMatch('blurredPhoto'),
  ],
  [
    'a moderator while she is suspended with an open report',
    [addMan(MODERATOR), steps.suspendOwner],
    {
      ...IMAGE_REVIEW,
      'GET /moderation/:queue': ['clearPhoto', 'name', 'profile'],
      'GET /moderation/suspensions': ['name'],
    },
  ],

  [
    'the owner',
    [steps.addOwner],
    {
      'GET /me': OWN_DATA,
      'GET /me/export/file': OWN_DATA,
      'GET /profiles/:userId': CARD,
      'GET /photos/:id': ['clearPhoto', 'unpublishedImage'],
    },
  ],
];
