export const MAX_NAME_LENGTH = 60;
export const MAX_SINGLE_LINE_LENGTH = 200;
export const MAX_MULTILINE_LENGTH = 5000;
export const MIN_DURATION_MINUTES = 1;
export const MAX_DURATION_MINUTES = 600;
/** Rejects mistyped years, which would stretch "All time" over centuries. */
export const EARLIEST_DAY = '1950-01-01';
export const MAX_TECHNIQUES_PER_ENTRY = 50;
export const MAX_ROUNDS_PER_ENTRY = 50;
export const MAX_BLOCKS_PER_LESSON = 20;
export const MAX_SUBMISSION_COUNT = 99;
export const MAX_IMAGE_EDGE_PX = 1600;
export const MAX_IMAGE_BYTES = 2_000_000;
/** The rows that a paged list reads with one query. */
export const PAGE_SIZE = 30;
