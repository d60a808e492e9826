import { useAgendaFilters } from '../../hooks/useAgendaFilters';
import { useEventListPrefetch } from '../../hooks/useEvents';

/** Keeps the Agenda readable offline for a fan who has not opened its tab. */
const AgendaPrefetcher = () => {
  useEventListPrefetch(useAgendaFilters().filters);
  return null;
};

export default AgendaPrefetcher;
