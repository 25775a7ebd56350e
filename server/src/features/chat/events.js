export const chatEventHandlers = [];
