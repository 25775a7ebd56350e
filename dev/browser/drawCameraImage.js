const WIDTH = 600;
const HEIGHT = 800;
// The figure's face fills this share of the width at scale 1.
const FIGURE_WIDTH_RATIO = 0.5;

function drawFigure({ widthRatio, yawDegrees }, centerX) {
  const scale = widthRatio / FIGURE_WIDTH_RATIO;
  // A part shifts further with the turn of the head the closer it is to the camera.
  const shiftPart = depth => `transform="translate(${-yawDegrees * depth} 0)"`;
  return `<g transform="translate(${centerX} ${HEIGHT - 430 * scale}) scale(${scale})">
    <path d="M-290 440C-280 300-170 262 0 262S280 300 290 440Z" fill="#F2E4D2"/>
    <path d="M0-235C125-235 178-135 178-10C178 110 170 170 205 285C150 380 70 425 0 425S-150 380-205 285C-170 170-178 110-178-10C-178-135-125-235 0-235Z" fill="#2F7F79"/>
    <path d="M-135 200Q0 300 135 200M-120 280Q0 375 120 280" fill="none" stroke="#276B66" stroke-width="12" stroke-linecap="round"/>
    <g ${shiftPart(0.75)}>
      <ellipse cy="-22" rx="134" ry="168" fill="#9CC7C1"/>
      <path d="M-128-60Q-95-140 0-140T128-60C140 80 80 172 0 172S-140 80-128-60Z" fill="#D08B5B"/>
    </g>
    <g ${shiftPart(1.4)} stroke="#4A312C" stroke-linecap="round" fill="none">
      <path d="M-82-48Q-56-66-28-52M82-48Q56-66 28-52" stroke-width="9"/>
      <path d="M-53-10v5M53-10v5" stroke-width="24"/>
      <path d="M-36 96Q0 124 36 96" stroke="#8A3B35" stroke-width="10"/>
    </g>
    <path ${shiftPart(1.75)} d="M-19 48Q0 64 19 48" fill="none" stroke="#AE7047" stroke-width="11" stroke-linecap="round"/>
  </g>`;
}

/** Returns the data URL of an illustration with a figure for each of `faces`. */
export function drawCameraImage(faces) {
  const figures = faces.map((face, index) =>
    drawFigure(face, (WIDTH * (index + 0.5)) / faces.length),
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
    <linearGradient id="background" x2="0" y2="1">
      <stop stop-color="#FFD6BA"/><stop offset="1" stop-color="#F5928F"/>
    </linearGradient>
    <rect width="100%" height="100%" fill="url(#background)"/>
    ${figures.join('')}
  </svg>`;
  return `data:image/svg+xml,${encodeURIComponent(svg)}`;
}

/** Resolves to the same illustration as a JPEG file. */
export async function createCameraFile(faces) {
  const image = new Image();
  image.src = drawCameraImage(faces);
  await image.decode();
  const canvas = new OffscreenCanvas(WIDTH, HEIGHT);
  canvas.getContext('2d').drawImage(image, 0, 0);
  const blob = await canvas.convertToBlob({ type: 'image/jpeg' });
  return new File([blob], 'frame.jpg', { type: blob.type });
}
