export const REFUSAL_MESSAGES = {};

export const FIELD_MESSAGES = {};
