export const keychain = {};
