import { useId } from 'react';

/** Returns a unique id without the characters that `url(#id)` cannot contain. */
export function useSvgId() {
  return useId().replace(/\W/g, '');
}
