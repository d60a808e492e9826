import { useTranslation } from 'react-i18next';
import Badge from '../ui/Badge';

const BADGE_COLORS = { cancelled: 'danger', postponed: 'warning', soldOut: 'warning' };

/** Returns the one thing that sets `event` apart, as a key of `events.badges`, or null. */
export const getEventBadgeName = (event) => {
  if (event.status !== 'scheduled') {
    return event.status;
  }
  if (event.isSoldOut) {
    return 'soldOut';
  }
  return event.kind === 'festival' ? 'festival' : null;
};

const EventBadge = ({ event }) => {
  const { t } = useTranslation();
  const name = getEventBadgeName(event);
  return name && <Badge title={t(`events.badges.${name}`)} color={BADGE_COLORS[name]} />;
};

export default EventBadge;
