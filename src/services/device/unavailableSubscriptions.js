export const unavailableSubscriptions = {};
