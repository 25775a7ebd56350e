export const fileDownload = {};
