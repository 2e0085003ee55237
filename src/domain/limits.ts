export const MAX_AMOUNT_CENTS = 9_999_999_999;
export const MAX_NAME_LENGTH = 60;
export const MAX_NOTE_LENGTH = 1000;
export const MAX_ENTRY_QUANTITY = 9999;

// Material quantities are decimal(10,4).
export const QUANTITY_DECIMAL_PLACES = 4;
export const MAX_DECIMAL_QUANTITY = 999_999.9999;
