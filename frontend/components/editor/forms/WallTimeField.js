import DateTimeField from '../../form/DateTimeField';
import FieldRow from '../../form/FieldRow';

const DEFAULT_TIME = '23:30';

/**
 * Picks the venue's `{ date, time }`. Choosing one part fills the other, if it is null, with
 * `defaultDate` or a late hour.
 */
const WallTimeField = ({ dateLabel, timeLabel, defaultDate = null, error, value, onChange }) => {
  const date = value.date ?? defaultDate;
  const time = value.time ?? DEFAULT_TIME;
  return (
    <FieldRow>
      <DateTimeField
        label={dateLabel}
        error={error}
        value={value.date}
        initialValue={date}
        onChange={(nextDate) => onChange({ date: nextDate, time })}
      />
      <DateTimeField
        mode="time"
        label={timeLabel}
        value={value.time}
        initialValue={time}
        onChange={(nextTime) => onChange({ date, time: nextTime })}
      />
    </FieldRow>
  );
};

export default WallTimeField;
