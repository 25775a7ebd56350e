export const LOCALES = ['fr', 'en'];
export const GENDERS = ['female', 'male'];
export const PRACTICE_LEVELS = [1, 2, 3, 4, 5];
export const PRAYERS = ['five_daily', 'most_days', 'sometimes', 'not_yet'];
export const DIETS = ['always_halal', 'mostly_halal', 'no_restriction'];
export const MARRIAGE_TIMELINES = ['under_1y', '1_to_2y', 'over_2y'];
export const EDUCATIONS = ['secondary', 'bachelor', 'master', 'doctorate', 'other'];
export const FAMILY_STATUSES = ['never_married', 'divorced', 'widowed', 'with_children'];
export const PRIORITIES = [
  'faith',
  'family',
  'children',
  'career',
  'learning',
  'community',
  'travel',
  'health',
  'financial_stability',
  'simple_living',
];

export const ADVANCED_FILTERS = [
  'practiceLevels',
  'familyStatuses',
  'origins',
  'languages',
  'educations',
];

export const SWIPE_ACTIONS = ['like', 'pass', 'superlike'];
export const REACTION_EMOJIS = ['❤️', '🤲', '😊', '😂', '👍', '😢'];
export const SELFIE_POSES = ['turn_left', 'turn_right'];

export const REPORT_CONTEXTS = ['profile', 'photo', 'message'];
export const REPORT_REASONS = ['fake', 'inappropriate', 'harassment', 'scam', 'other'];

export const MODERATION_QUEUES = ['photos', 'profiles', 'selfies', 'reports'];
export const MODERATION_DECISIONS = ['approve', 'reject', 'suspend'];
export const MODERATION_REASONS = [
  'inappropriate',
  'identity_mismatch',
  'no_face',
  'low_quality',
  'contact_details',
  'harassment',
  'scam',
  'underage',
  'other',
];

/** Profile fields whose edits reach other members only after a moderator's approval. */
export const MODERATED_FIELDS = ['firstName', 'profession', 'bio', 'birthDate', 'gender'];
