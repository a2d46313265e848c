export const receiptsEn = { errors: {} };
