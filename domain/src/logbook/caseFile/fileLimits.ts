export const MAX_CASE_FILE_BYTES = 20 * 1024 * 1024;
export const MAX_CASE_FILE_ROW_COUNT = 50_000;
