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

export const TRADITIONS = ['sunni', 'shia', 'just_muslim', 'other'];
export const HEAD_COVERINGS = ['hijab', 'niqab', 'none'];
export const SMOKING_FREQUENCIES = ['never', 'sometimes', 'regularly'];
export const CHILDREN_STATUSES = ['none', 'living_with_me', 'living_elsewhere'];

/** The profile fields that are null until the member answers. */
export const FACT_FIELDS = [
  'tradition',
  'isConvert',
  'headCovering',
  'smoking',
  'childrenStatus',
  'heightCm',
];

export const PROMPT_IDS = [
  'friday_at_home',
  'when_we_disagree',
  'daily_faith',
  'good_marriage',
  'showing_care',
  'family_lesson',
  'friends_say',
  'working_on',
  'in_ten_years',
  'ramadan_together',
  'small_joy',
  'admired_quality',
];

export const ADVANCED_FILTERS = [
  'practiceLevels',
  'familyStatuses',
  'origins',
  'languages',
  'educations',
];

export const PHOTO_ACCESS_MODES = ['on_match', 'manual'];

export const SWIPE_ACTIONS = ['like', 'pass', 'superlike'];
export const LIKE_SORT_ORDERS = ['newest', 'score'];
export const REACTION_EMOJIS = ['❤️', '🤲', '😊', '😂', '👍', '😢'];
export const UNMATCH_MESSAGE_IDS = ['not_compatible', 'not_ready', 'met_someone'];
export const GUARDIAN_RELATIONSHIPS = [
  'father',
  'mother',
  'brother',
  'sister',
  'uncle',
  'imam',
  'other',
];
export const SELFIE_POSES = ['turn_left', 'turn_right'];

export const REPORT_CONTEXTS = ['profile', 'photo', 'message'];
export const REPORT_REASONS = ['fake', 'inappropriate', 'harassment', 'scam', 'underage', 'other'];

export const LEGAL_DOCUMENTS = [
  'terms',
  'privacy',
  'guidelines',
  'child-safety',
  'account-deletion',
];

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
export const MODERATED_FIELDS = [
  'firstName',
  'profession',
  'bio',
  'birthDate',
  'gender',
  'prompts',
];
