const ARIA_LABEL_TYPES = ['View', 'Text', 'TextInput'];

const isPressable = ({ props }) => Boolean(props.onClick ?? props.onPress);
const isInput = ({ type }) => type === 'TextInput';
const isControl = (element) => isPressable(element) || isInput(element);

// A link inside a text is named by its own words.
const hasLabel = ({ type, props }) =>
  type === 'Text' || Boolean(props['aria-label'] ?? props.accessibilityLabel);

// An input takes its role from the native view; React Native has no `textbox` role.
const RULES = {
  'a string outside Text': ({ type, children }) =>
    type !== 'Text' && children?.some((child) => typeof child === 'string'),
  'a pressable without a role': (element) => isPressable(element) && !element.props.role,
  'a control without a label': (element) => isControl(element) && !hasLabel(element),
  'an aria-label that phones ignore': ({ type, props }) =>
    'aria-label' in props && !ARIA_LABEL_TYPES.includes(type),
  'a control that VoiceOver cannot reach': (element, ancestors) =>
    isControl(element) && ancestors.some(({ type, props }) => type === 'View' && props.accessible),
};

/** Returns `{ ruleName, element }` for each violation in `tree`, a result of `screen.toJSON()`. */
export const findViolations = (tree, ancestors = []) =>
  [tree]
    .flat()
    .filter((node) => node?.type)
    .flatMap((element) => [
      ...Object.keys(RULES)
        .filter((ruleName) => RULES[ruleName](element, ancestors))
        .map((ruleName) => ({ ruleName, element })),
      ...findViolations(element.children, [...ancestors, element]),
    ]);
