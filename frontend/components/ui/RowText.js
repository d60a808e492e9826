import AppText from './AppText';
import Column from './Column';

/** A row's title and its optional detail line. */
const RowText = ({ title, detail, color }) => (
  <Column isFlexible>
    <AppText variant="title" color={color}>
      {title}
    </AppText>
    {Boolean(detail) && (
      <AppText variant="caption" color="textSecondary">
        {detail}
      </AppText>
    )}
  </Column>
);

export default RowText;
