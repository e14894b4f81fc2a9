const BYTES_PER_MEGABYTE = 1024 * 1024;

/** Applies to one amount and to one document total, in minor units. */
export const MAX_AMOUNT = 999_999_999;
export const MAX_QUANTITY = 9_999;
export const QUANTITY_DECIMAL_COUNT = 3;
export const TAX_RATE_DECIMAL_COUNT = 4;
export const MAX_LINE_COUNT = 200;
export const MAX_LOAD_STEP_COUNT = 20;
export const MAX_EXTRA_COUNT = 100;

export const MAX_NAME_LENGTH = 200;
export const MAX_DESCRIPTION_LENGTH = 1_000;
export const MAX_NOTES_LENGTH = 10_000;

export const MAX_TERM_DAYS = 365;
export const MAX_DURATION_MIN = 24 * 60;
export const MAX_VISIT_COUNT = 104;

export const MAX_PHOTOS_PER_JOB = 20;
export const MAX_PHOTO_PIXELS = 1_280;
export const MAX_LOGO_PIXELS = 512;

export const MAX_CSV_BYTES = 20 * BYTES_PER_MEGABYTE;
export const MAX_CSV_ROW_COUNT = 50_000;
export const MAX_BACKUP_FILE_BYTES = 160 * BYTES_PER_MEGABYTE;
export const MAX_BACKUP_PHOTO_BYTES = 32 * BYTES_PER_MEGABYTE;

/** iOS keeps 64 pending notifications. */
export const MAX_SCHEDULED_REMINDER_COUNT = 60;
