import { Gradient } from './Gradient.jsx';
import { Lattice } from './Lattice.jsx';

/** The `background` of a Screen in the brand's gradient. */
export function BrandBackground() {
  return (
    <>
      <Gradient />
      <Lattice opacity={0.2} isFading />
    </>
  );
}
