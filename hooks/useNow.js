import { useSyncExternalStore } from 'react';
import { useServices } from '../context/ServicesContext';
import { floorToMinute } from '../domain/time';

/** Returns the start of the current minute, and renders again when the minute changes. */
export function useNow() {
  const { clock } = useServices();
  return useSyncExternalStore(clock.subscribe, () => floorToMinute(clock.getNow()));
}
