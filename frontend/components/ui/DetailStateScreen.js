import QueryState from './QueryState';
import Screen from './Screen';
import ScrollContent from './ScrollContent';
import StackHeader from './StackHeader';

/** A pushed screen whose `query` has no content yet. */
const DetailStateScreen = ({ query, title, skeleton }) => (
  <Screen>
    <StackHeader title={title} />
    <ScrollContent>
      <QueryState query={query} skeleton={skeleton} />
    </ScrollContent>
  </Screen>
);

export default DetailStateScreen;
