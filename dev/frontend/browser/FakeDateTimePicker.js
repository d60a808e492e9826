import { useState } from 'react';

const FakeDateTimePicker = ({ mode, value, renderSheet, onConfirm }) => {
  const [inputValue, setInputValue] = useState(value);
  return renderSheet(
    <input
      type={mode}
      value={inputValue}
      onChange={(event) => setInputValue(event.target.value)}
      style={{ fontSize: 20, padding: 12, textSizeAdjust: 'none' }}
    />,
    () => onConfirm(inputValue || value),
  );
};

export default FakeDateTimePicker;
