export const MAX_CART_LINES = 50;
export const MAX_LINE_QUANTITY = 999;
