export const MIN_AGE = 18;
export const MAX_AGE = 99;
export const MIN_DISTANCE_KM = 5;
export const MAX_DISTANCE_KM = 500;
export const MIN_HEIGHT_CM = 100;
export const MAX_HEIGHT_CM = 250;

// Text lengths are in Unicode code points.
export const MAX_FIRST_NAME_LENGTH = 40;
export const MAX_PROFESSION_LENGTH = 60;
export const MAX_BIO_LENGTH = 500;
export const MAX_PROMPT_ANSWER_LENGTH = 160;
export const MAX_MESSAGE_LENGTH = 1000;
export const MAX_NOTE_LENGTH = 500;
export const MAX_CLIENT_ID_LENGTH = 64;

export const MAX_PRIORITY_COUNT = 3;
export const MAX_PROMPT_COUNT = 3;
export const MAX_EXCLUSION_FILTER_COUNT = 3;
export const MAX_LANGUAGE_COUNT = 10;
export const MAX_ORIGIN_COUNT = 5;
export const MAX_PHOTO_COUNT = 6;
export const MAX_UPLOAD_BYTES = 25 * 1024 * 1024;

export const FREE_DAILY_DISCOVERY_LIMIT = 25;
export const FREE_DAILY_SUPER_LIKE_LIMIT = 1;
export const PREMIUM_DAILY_SUPER_LIKE_LIMIT = 5;
export const DAILY_UNBLOCK_LIMIT = 5;

// A member who has not opened the app for this long is not shown to others.
export const IDLE_TIMEOUT_DAYS = 60;
// POST /discovery/count stops counting here.
export const MAX_CANDIDATE_COUNT = 100;
// The most ids that POST /discovery/status takes.
export const MAX_CANDIDATE_STATUS_COUNT = 100;

// The legal texts quote these periods.
export const EXPORT_RETENTION_DAYS = 7;
export const ENDED_MATCH_RETENTION_DAYS = 30;
export const SUSPENDED_MATCH_RETENTION_DAYS = 30;
export const PURGE_DELAY_DAYS = 21;
export const UPHELD_REPORT_RETENTION_DAYS = 730;
export const CONFLICT_RETENTION_DAYS = 730;
export const NOTIFICATION_RETENTION_DAYS = 90;
export const SESSION_IDLE_TIMEOUT_DAYS = 90;
export const PREMIUM_GRACE_PERIOD_HOURS = 24;

// A moderation queue is counted up to this many items.
export const MAX_QUEUE_COUNT = 1000;
export const MAX_SKIPPED_MEMBER_COUNT = 200;
// GET /likes stops counting here, so that its cost is bounded.
export const MAX_LIKE_COUNT = 1000;
