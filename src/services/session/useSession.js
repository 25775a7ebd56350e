import { useStore } from 'zustand';
import { useServices } from '../ServicesProvider.jsx';

/** Subscribes to the part of the session's state that `selector` returns. */
export function useSession(selector) {
  return useStore(useServices().session.store, selector);
}
