/** Saves a file as a browser download. */
export const browserFileDownload = {
  async saveFile({ url, headers, fileName }) {
    const response = await fetch(url, { headers });
    if (!response.ok) {
      throw new Error(`GET ${url} returned status ${response.status}`);
    }
    const link = document.createElement('a');
    link.href = URL.createObjectURL(await response.blob());
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
    return 'downloaded';
  },
};
