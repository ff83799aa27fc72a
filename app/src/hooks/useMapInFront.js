import { useIsFocused } from '@react-navigation/native';
import { useFiltersStore } from '../store/filters.js';

/** The map stays mounted behind the list and behind other screens. */
export function useMapInFront() {
  const chosen = useFiltersStore((state) => state.view === 'map');
  return useIsFocused() && chosen;
}
