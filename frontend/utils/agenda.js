import { compareEvents, getEventStatus, matchesEventFilters } from '@estruendo/common/events';
import { compareNames, normalizeSearchText } from '@estruendo/common/text';
import { getPeriodRange } from './datePeriods';

/** A cached event may have become past since it was fetched. */
export const applyEventStatus = (event, now) => {
  const status = getEventStatus(event, now);
  return status === event.status ? event : { ...event, status };
};

/** Turns the Agenda's filters into the input of `listEvents`. */
export const toEventListInput = ({ period, ...filters }, today) => ({
  ...Object.fromEntries(Object.entries(filters).filter(([, value]) => value)),
  ...(period && getPeriodRange(period, today)),
});

/** Replaces each of `events` that has a later edit among `copies`; the rest keep their identity. */
export const applyNewerCopies = (events, copies) => {
  const copyById = new Map(copies.map((copy) => [copy.id, copy]));
  return events.map((event) => {
    const copy = copyById.get(event.id);
    return copy?.updatedAt > event.updatedAt ? copy : event;
  });
};

/** Returns what `listEvents` would list of `events` for `input`. */
export const selectUpcomingEvents = (events, input, now) =>
  events
    .filter((event) => getEventStatus(event, now) !== 'past' && matchesEventFilters(event, input))
    .sort(compareEvents);

/** Keeps the favourite events and the events of favourite bands. */
export const selectFavouriteEvents = (events, favourites) => {
  const eventIds = new Set(favourites.events.map((event) => event.id));
  const bandIds = new Set(favourites.bands.map((band) => band.id));
  return events.filter(
    (event) => eventIds.has(event.id) || event.bandIds.some((id) => bandIds.has(id)),
  );
};

/** Returns the `countries` of `getEventFilters` for `events`. */
export const listEventCountries = (events) =>
  [...new Set(events.map((event) => event.country))].map((country) => {
    const cities = events.filter((event) => event.country === country).map((event) => event.city);
    const cityByKey = new Map(cities.map((city) => [normalizeSearchText(city), city]));
    return { country, cities: [...cityByKey.values()].sort(compareNames) };
  });
