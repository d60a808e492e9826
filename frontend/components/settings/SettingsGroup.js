import AppText from '../ui/AppText';
import Card from '../ui/Card';
import Column from '../ui/Column';

/** A titled card of ListRows and SwitchRows. `footer` goes below the card. */
const SettingsGroup = ({ title, footer, children }) => (
  <Column gap="sm">
    <AppText variant="overline" color="accent" role="heading" maxFontScale={2.5}>
      {title}
    </AppText>
    <Card isList>{children}</Card>
    {footer}
  </Column>
);

export default SettingsGroup;
