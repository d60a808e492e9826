import Chip from './Chip';
import ChipRow from './ChipRow';
import Field from './Field';

/** Picks among `options`, each `{ value, title }`: several if `value` is an array, else one. */
const ChipsField = ({ options, value, onChange, ...fieldProps }) => {
  const isMultiple = Array.isArray(value);
  const isSelected = (option) =>
    isMultiple ? value.includes(option.value) : value === option.value;

  const selectOption = (option) => {
    if (!isMultiple) {
      onChange(option.value);
    } else if (isSelected(option)) {
      onChange(value.filter((selectedValue) => selectedValue !== option.value));
    } else {
      onChange([...value, option.value]);
    }
  };

  return (
    <Field {...fieldProps}>
      <ChipRow>
        {options.map((option) => (
          <Chip
            key={option.value}
            role={isMultiple ? 'checkbox' : 'radio'}
            title={option.title}
            isSelected={isSelected(option)}
            onPress={() => selectOption(option)}
          />
        ))}
      </ChipRow>
    </Field>
  );
};

export default ChipsField;
