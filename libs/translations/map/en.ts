export const mapEn = { errors: {} };
