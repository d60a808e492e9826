const DateTimePicker = () => null;

export default DateTimePicker;
