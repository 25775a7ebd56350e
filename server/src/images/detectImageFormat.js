const HEADER_BYTE_COUNT = 64;

// Each pattern matches the file's first bytes, read as Latin-1. An `ftyp` box lists four-byte
// brands. AVIF comes before HEIC, because both can have the generic brand `mif1`.
const SIGNATURE_BY_FORMAT = {
  jpeg: /^\xFF\xD8\xFF/,
  png: /^\x89PNG\r\n/,
  webp: /^RIFF.{4}WEBP/s,
  avif: /^\0\0.{2}ftyp(.{4})*avi[fs]/s,
  heic: /^\0\0.{2}ftyp(hei[cx]|hev[cx]|m[is]f1)/s,
};

/**
 * Returns the accepted format that the `content` buffer is in, or undefined. It runs before sharp,
 * which would also parse SVG, TIFF and GIF.
 */
export function detectImageFormat(content) {
  const header = content.toString('latin1', 0, HEADER_BYTE_COUNT);
  return Object.keys(SIGNATURE_BY_FORMAT).find(format => SIGNATURE_BY_FORMAT[format].test(header));
}
