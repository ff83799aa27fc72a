import { setFilters, setSort, setText, setView, useFiltersStore } from '../store/filters.js';

/** The search text, filters, view and sort order of the Jobs screen. */
export function useJobSearch() {
  const { restored, text, filters, view, sort } = useFiltersStore();
  return { restored, text, filters, view, sort, setText, setFilters, setView, setSort };
}
