export const MAX_LINE_LENGTH = 100;
export const MAX_NOTES_LENGTH = 20_000;
/** Upper bound for grams, meters, centimeters, skeins and minutes. */
export const MAX_QUANTITY = 1_000_000;
export const MAX_MONEY = 1_000_000_000;
export const MAX_NEEDLE_MM = 100;
export const MAX_COUNT = 99_999;
export const MAX_COUNTER_STEP = 99;
export const MAX_REPEAT_LENGTH = 999;
export const MAX_COUNTER_EVENTS = 500;
export const MAX_PHOTOS = { yarn: 10, project: 50 } as const;
export const MIN_CHART_SIZE = 4;
export const MAX_CHART_SIZE = 200;
export const MAX_PALETTE_SIZE = 16;
