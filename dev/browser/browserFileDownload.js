export const browserFileDownload = {};
