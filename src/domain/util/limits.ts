export const MAX_PORTFOLIO_COUNT = 50;

// Per portfolio.
export const MAX_GRANDCHILD_COUNT = 20;
export const MAX_PLAN_COUNT = 300;
export const MAX_SECURITY_COUNT = 30;
export const MAX_PLAN_CHANGE_COUNT = 1000;
export const MAX_PAUSE_COUNT = 1000;
export const MAX_TRANSACTION_COUNT = 1000;

export const MAX_PORTFOLIO_NAME_LENGTH = 40;
export const MAX_GRANDCHILD_NAME_LENGTH = 30;
export const MAX_NOTE_LENGTH = 40;
export const MAX_SECURITY_NAME_LENGTH = 120;

export const MIN_AMOUNT_CENTS = 100;
export const MAX_AMOUNT_CENTS = 10_000_000;
/** A transaction can move a whole position, which outgrows the limit of one purchase. */
export const MAX_TRANSACTION_CENTS = 10_000_000_000;
export const MAX_UNITS = 100_000_000;

export const MIN_DATE = '1990-01-01';
export const MAX_DATE = '2100-12-31';
/** Applies when a start date is entered or changed, not to stored or imported plans. */
export const MAX_START_AGE_YEARS = 10;

// Per version vector.
export const MAX_EDITOR_COUNT = 100;
export const MAX_EDIT_COUNT = 1_000_000;

export const BYTES_PER_MEGABYTE = 1024 * 1024;
/** Holds the JSON of a portfolio at every limit above, with the longest value in every field. */
const MAX_PORTFOLIO_BYTES = BYTES_PER_MEGABYTE;
/** Compression saves more than base64 adds, which leaves room for the message around a link. */
export const MAX_PASTED_TEXT_LENGTH = MAX_PORTFOLIO_BYTES;
export const MAX_INFLATED_PAYLOAD_BYTES = MAX_PORTFOLIO_BYTES;
export const MAX_BACKUP_BYTES = MAX_PORTFOLIO_COUNT * MAX_PORTFOLIO_BYTES;
export const MAX_QR_CODE_BYTES = 2000;
