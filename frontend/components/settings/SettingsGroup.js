import AppText from '../ui/AppText';
import Card from '../ui/Card';
import Column from '../ui/Column';

/** A titled card of ListRows and SwitchRows. `header` goes above the card, `footer` below. */
const SettingsGroup = ({ title, header, footer, children }) => (
  <Column gap="sm">
    <AppText variant="overline" color="accent" role="heading" maxFontScale={2.5}>
      {title}
    </AppText>
    {header}
    <Card isList>{children}</Card>
    {footer}
  </Column>
);

export default SettingsGroup;
