// Joins five of the captured screenshots into the README's image.
import sharp from 'sharp';

const INPUT_DIRECTORY = 'build/screenshots';
const INPUT_FILES = [
  'en-large-light/discover.png',
  'en-large-light/profile-detail.png',
  'en-large-light/match.png',
  'en-large-light/wali-chat.png',
  'en-large-dark/privacy.png',
];
const OUTPUT_PATH = 'docs/screenshots.png';
const CORNER_RADIUS = 40;
const GAP_WIDTH = 24;
const BORDER_COLOR = '#D9D4D8';

async function roundCorners(inputPath) {
  const screenshot = sharp(inputPath);
  const { width, height } = await screenshot.metadata();
  const drawFrame = paintAttributes =>
    Buffer.from(`<svg width="${width}" height="${height}">
      <rect x="1" y="1" width="${width - 2}" height="${height - 2}" rx="${CORNER_RADIUS}"
        ${paintAttributes}/>
    </svg>`);

  return screenshot
    .composite([
      { input: drawFrame('fill="black"'), blend: 'dest-in' },
      { input: drawFrame(`fill="none" stroke="${BORDER_COLOR}" stroke-width="2"`) },
    ])
    .toBuffer();
}

const screenshots = await Promise.all(
  INPUT_FILES.map(inputFile => roundCorners(`${INPUT_DIRECTORY}/${inputFile}`)),
);
const join = { across: screenshots.length, shim: GAP_WIDTH, background: 'transparent' };
const { size } = await sharp(screenshots, { join }).png({ palette: true }).toFile(OUTPUT_PATH);
console.log(`Wrote ${OUTPUT_PATH} (${Math.round(size / 1000)} kB)`);
