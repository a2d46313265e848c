export const FUNCTIONS_REGION = "southamerica-east1";

/** Written to every Firestore document, so that a later release can migrate it. */
export const DOCUMENT_FORMAT_VERSION = 1;
