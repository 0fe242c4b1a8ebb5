export const MAX_CART_LINES = 50;
export const MAX_LINE_QUANTITY = 999;
export const MAX_ORDER_NOTE_LENGTH = 200;
export const MAX_SAVED_ADDRESSES = 10;

/** The company's share of the goods of an order. */
export const COMMISSION_BASIS_POINTS = 300;

/** The period that the trader's dashboard covers, today included. */
export const DASHBOARD_DAY_COUNT = 14;
