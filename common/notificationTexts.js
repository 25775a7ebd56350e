// The app and the server's push sender show the same texts.

export const NOTIFICATION_TEXTS = {
  en: {
    match: { title: 'New match', body: 'You like each other. Start the conversation.' },
    message: { title: 'New message', body: 'Open the chat to read it.' },
    like: { title: 'Someone liked you', body: 'They would like to get to know you.' },
    selfie_verified: { title: 'Selfie verified', body: 'Thank you for keeping Wiama safe.' },
    profile_approved: { title: 'Profile approved', body: 'A moderator has reviewed your profile.' },
    guardian_request: { title: 'Your code was entered', body: 'Confirm that it is your wali.' },
    guardian_message: { title: 'New in Family', body: 'Open the shared chat to read it.' },
    photo_rejected: { title: 'A photo wasn’t approved' },
    profile_rejected: { title: 'Your profile needs a change' },
    selfie_rejected: { title: 'Your selfie wasn’t approved' },
    message_removed: { title: 'One of your messages was removed' },
  },
  fr: {
    match: { title: 'Nouveau match', body: 'L’intérêt est réciproque. Lancez la discussion.' },
    message: { title: 'Nouveau message', body: 'Ouvrez la discussion pour le lire.' },
    like: { title: 'Votre profil a plu', body: 'Quelqu’un aimerait faire votre connaissance.' },
    selfie_verified: { title: 'Selfie vérifié', body: 'Merci de rendre Wiama plus sûr.' },
    profile_approved: { title: 'Profil validé', body: 'La modération a examiné votre profil.' },
    guardian_request: {
      title: 'Votre code a été saisi',
      body: 'Confirmez qu’il s’agit de votre wali.',
    },
    guardian_message: {
      title: 'Du nouveau dans Famille',
      body: 'Ouvrez la discussion partagée pour la lire.',
    },
    photo_rejected: { title: 'Une photo a été refusée' },
    profile_rejected: { title: 'Votre profil est à corriger' },
    selfie_rejected: { title: 'Votre selfie a été refusé' },
    message_removed: { title: 'Un de vos messages a été retiré' },
  },
};

const REASON_PREFIXES = { en: 'Reason: ', fr: 'Motif\u00A0: ' };

const REASON_LABELS = {
  inappropriate: { en: 'Inappropriate content', fr: 'Contenu inapproprié' },
  identity_mismatch: { en: 'Not the same person', fr: 'Personne différente' },
  no_face: { en: 'Face not visible', fr: 'Visage non visible' },
  low_quality: { en: 'Quality too low', fr: 'Qualité insuffisante' },
  contact_details: { en: 'Contact details', fr: 'Coordonnées personnelles' },
  harassment: { en: 'Harassment', fr: 'Harcèlement' },
  scam: { en: 'Scam', fr: 'Arnaque' },
  underage: { en: 'Under 18', fr: 'Moins de 18 ans' },
  other: { en: 'Against the community guidelines', fr: 'Contraire à la Charte' },
};

/** False for a `type` that only a newer server knows. */
export function isKnownNotificationType(type) {
  return Object.hasOwn(NOTIFICATION_TEXTS.en, type);
}

/**
 * Returns the `{title, body}` of a notification in `locale`. It takes no member data, so the text
 * can hold no name or message. The body of a rejection is its `reason`.
 */
export function getNotificationText({ type, reason }, locale) {
  const { title, body } = NOTIFICATION_TEXTS[locale][type];
  const reasonLabels = REASON_LABELS[reason] ?? REASON_LABELS.other;
  return { title, body: body ?? REASON_PREFIXES[locale] + reasonLabels[locale] };
}
