const FakeDateTimePicker = () => null;

export default FakeDateTimePicker;
