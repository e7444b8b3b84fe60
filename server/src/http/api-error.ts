/** Every error code of the API with its HTTP status. The app translates the codes. */
export const ERROR_STATUSES = {
  validation_failed: 400,
  unauthenticated: 401,
  code_invalid: 401,
  apple_token_invalid: 401,
  forbidden: 403,
  account_suspended: 403,
  not_found: 404,
  account_not_found: 404,
  id_conflict: 409,
  already_confirmed: 409,
  already_voted: 409,
  already_reported: 409,
  already_redeemed: 409,
  name_taken: 409,
  place_duplicate: 409,
  payload_too_large: 413,
  unsupported_media_type: 415,
  distance_exceeded: 422,
  accuracy_insufficient: 422,
  limit_reached: 422,
  text_not_allowed: 422,
  photo_invalid: 422,
  self_confirmation: 422,
  self_target: 422,
  pin_expired: 422,
  pin_scheduled: 422,
  pin_locked: 422,
  event_time_invalid: 422,
  membership_required: 422,
  checkpoint_count_invalid: 422,
  checkpoint_spacing_invalid: 422,
  checkpoint_incomplete: 422,
  reward_quantity_invalid: 422,
  reward_expired: 422,
  world_unavailable: 422,
  world_not_started: 422,
  out_of_order: 422,
  answer_incorrect: 422,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

interface ErrorDetails {
  /** Sent as the `Retry-After` header. */
  retryAfterSeconds?: number;
  /** Dotted paths of the request fields at fault, such as `checkpoints.2.story`. */
  fields?: string[];
}

export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: ErrorDetails = {},
  ) {
    super(message);
  }
}

export function assertFound<Value>(
  value: Value | undefined | null,
  description: string,
): asserts value is Value {
  if (value === undefined || value === null)
    throw new ApiError('not_found', `${description} does not exist`);
}
