export const INTENTION_MAX_LENGTH = 200;
export const TITLE_MAX_LENGTH = 80;
export const BODY_MAX_LENGTH = 10_000;
export const SIGN_NAME_MAX_LENGTH = 30;
export const REMINDER_LABEL_MAX_LENGTH = 40;

export const VIVIDNESS_MIN = 1;
export const VIVIDNESS_MAX = 5;
export const VIVIDNESS_DEFAULT = 3;

export const BATTERY_GUARD_MIN_PCT = 10;
export const BATTERY_GUARD_MAX_PCT = 30;
export const BATTERY_GUARD_DEFAULT_PCT = 15;
