import { useAccountId } from './useAccountId';
import { usePreference } from './usePreference';

/** The Agenda's remembered `filters`: `{ country, city, genre, period, favouritesOnly }`. */
export const useAgendaFilters = () => {
  const isMember = useAccountId() !== null;
  const [storedFilters, setStoredFilters] = usePreference('agendaFilters');
  const filters = {
    ...storedFilters,
    favouritesOnly: isMember && Boolean(storedFilters.favouritesOnly),
  };
  return {
    filters,
    filterCount: Object.values(filters).filter(Boolean).length,
    changeFilters: (changes) => setStoredFilters({ ...filters, ...changes }),
    clearFilters: () => setStoredFilters({}),
  };
};
