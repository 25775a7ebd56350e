/** The HTTP status of each error code. The app translates every code in errors.json. */
export const ERROR_STATUS_BY_CODE = {
  validation_failed: 400,
  malformed_request: 400,
  consent_required: 400,
  onboarding_incomplete: 400,
  file_empty: 400,
  image_corrupt: 400,
  image_too_small: 400,
  challenge_expired: 400,
  receipt_invalid: 400,
  invitation_invalid: 400,

  unauthorized: 401,
  identity_token_invalid: 401,
  refresh_token_invalid: 401,
  account_deleted: 401,

  account_suspended: 403,
  moderator_required: 403,
  onboarding_required: 403,
  verification_required: 403,
  premium_required: 403,
  self_review_forbidden: 403,

  not_found: 404,

  already_decided: 409,
  already_matched: 409,
  already_verified: 409,
  selfie_pending: 409,
  photo_limit_reached: 409,
  last_photo_required: 409,
  photo_required: 409,
  guardian_required: 409,
  guardian_already_confirmed: 409,
  guardian_in_match: 409,

  export_expired: 410,

  payload_too_large: 413,
  file_too_large: 413,
  image_too_large: 413,

  image_format_unsupported: 415,

  app_update_required: 426,

  rate_limit_exceeded: 429,
  discovery_quota_exceeded: 429,
  super_like_quota_exceeded: 429,
  selfie_attempts_exceeded: 429,
  unblock_limit_exceeded: 429,

  internal_error: 500,

  billing_unavailable: 503,
  service_unavailable: 503,
};
