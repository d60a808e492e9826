import { getEventDates } from '@estruendo/common/events';
import { StyleSheet } from 'react-native';
import { useToday } from '../../hooks/useNow';
import { SPACING } from '../../theme';
import { formatDate, isSameYear } from '../../utils/dates';
import AppText from '../ui/AppText';
import PagedList from '../ui/PagedList';
import Skeleton, { SkeletonBlock, SkeletonRows } from '../ui/Skeleton';
import EventRow from './EventRow';

/** Returns the date of each event that opens a month, by event id. */
const getMonthStartDates = (events) => {
  const dateByEventId = new Map();
  let latestMonth = '';
  for (const event of events) {
    const { firstDate } = getEventDates(event);
    // Across time zones a later event can have an earlier date, which must not repeat a heading.
    if (firstDate.slice(0, 7) > latestMonth) {
      latestMonth = firstDate.slice(0, 7);
      dateByEventId.set(event.id, firstDate);
    }
  }
  return dateByEventId;
};

/** A PagedList of events under month headings. */
const EventList = ({ query, ...props }) => {
  const today = useToday();
  const monthStartDates = getMonthStartDates(query.data ?? []);

  const renderEvent = ({ item }) => {
    const date = monthStartDates.get(item.id);
    return (
      <>
        {date && (
          <AppText variant="section" role="heading" style={styles.month}>
            {formatDate(date, isSameYear(date, today) ? 'month' : 'monthYear')}
          </AppText>
        )}
        <EventRow event={item} />
      </>
    );
  };

  return (
    <PagedList
      query={query}
      renderItem={renderEvent}
      skeleton={
        <Skeleton>
          <SkeletonBlock width={96} height={22} />
          <SkeletonRows rowCount={6} />
        </Skeleton>
      }
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  month: { paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
});

export default EventList;
