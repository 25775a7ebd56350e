import { RADII } from '../../../constants/theme.js';

/** The shape of every tile in a grid of the member's own photos. */
export const TILE_STYLE = {
  aspectRatio: 4 / 5,
  alignItems: 'center',
  justifyContent: 'center',
  borderRadius: RADII.tile,
};
