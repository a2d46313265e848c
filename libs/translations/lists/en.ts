export const listsEn = { errors: {} };
