export const FUNCTIONS_REGION = "southamerica-east1";
