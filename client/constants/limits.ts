// Limits of inputs that have no form in which the server's error could be shown.
export const MAX_QUERY_LENGTH = 100;
export const MAX_NOTE_LENGTH = 300;
