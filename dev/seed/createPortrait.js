import * as avataaars from '@dicebear/avataaars';
import { createAvatar } from '@dicebear/core';
import sharp from 'sharp';

const WIDTH = 600;
const HEIGHT = 800;
const FIGURE_SIZE = 720;
const BACKGROUNDS = [
  ['#FFD6BA', '#F5928F'],
  ['#D6E4FB', '#9DB4F0'],
  ['#FFF1D0', '#F6C08B'],
  ['#FBE4EE', '#C9B4F2'],
  ['#CDEBE6', '#7FB6C9'],
];
const SHARED_OPTIONS = {
  accessoriesProbability: 12,
  accessories: ['prescription02', 'round'],
  accessoriesColor: ['3c4f5c'],
  clothing: ['blazerAndShirt', 'blazerAndSweater', 'collarAndSweater', 'shirtCrewNeck'],
  clothesColor: ['3c4f5c', 'f2e4d2', 'e6e6e6', '5f7f9c', '8c6f5a'],
  eyebrows: ['defaultNatural', 'raisedExcitedNatural'],
  eyes: ['default'],
  hairColor: ['2c1b18', '4a312c'],
  mouth: ['twinkle'],
  skinColor: ['edb98a', 'd08b5b', 'ae7047', '8a5a3b'],
};
const OPTIONS_BY_GENDER = {
  female: {
    top: [...Array(8).fill('hijab'), 'straight01', 'curvy', 'hijab', 'hijab'],
    hatColor: ['2f7f79', 'c9566b', '8a2387', 'e0a030', '5b6fb5', '7c5a48'],
    facialHairProbability: 0,
  },
  male: {
    top: ['shortFlat', 'shortWaved', 'shortRound', 'shortCurly', 'theCaesar'],
    facialHair: ['beardLight', 'beardMedium'],
    facialHairColor: ['2c1b18'],
    facialHairProbability: 80,
  },
};

/**
 * Draws an illustrated portrait and resolves to its JPEG bytes. The same `seed` gives the same
 * person, and `backgroundIndex` varies the setting.
 */
export function createPortrait({ seed, gender, backgroundIndex = 0 }) {
  const figure = createAvatar(avataaars, {
    seed,
    size: FIGURE_SIZE,
    ...SHARED_OPTIONS,
    ...OPTIONS_BY_GENDER[gender],
  });
  const [startColor, endColor] = BACKGROUNDS[backgroundIndex % BACKGROUNDS.length];
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
    <linearGradient id="background" x2="1" y2="1">
      <stop stop-color="${startColor}"/><stop offset="1" stop-color="${endColor}"/>
    </linearGradient>
    <rect width="100%" height="100%" fill="url(#background)"/>
    <g transform="translate(${(WIDTH - FIGURE_SIZE) / 2} ${HEIGHT - FIGURE_SIZE})">${figure}</g>
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 92 }).toBuffer();
}
