import DateTimeField from '../../form/DateTimeField';
import FieldRow from '../../form/FieldRow';

const DEFAULT_TIME = '23:30';

/**
 * Picks the venue's `{ date, time }`. Choosing one part fills the other, if it is null, with
 * `getDefaultDate(time)` or DEFAULT_TIME.
 */
const WallTimeField = ({
  dateLabel,
  timeLabel,
  getDefaultDate = () => null,
  error,
  value,
  onChange,
}) => {
  const getDate = (time) => value.date ?? getDefaultDate(time);
  const time = value.time ?? DEFAULT_TIME;
  return (
    <FieldRow>
      <DateTimeField
        label={dateLabel}
        error={error}
        value={value.date}
        initialValue={getDate(time)}
        onChange={(nextDate) => onChange({ date: nextDate, time })}
      />
      <DateTimeField
        mode="time"
        label={timeLabel}
        value={value.time}
        initialValue={time}
        onChange={(nextTime) => onChange({ date: getDate(nextTime), time: nextTime })}
      />
    </FieldRow>
  );
};

export default WallTimeField;
