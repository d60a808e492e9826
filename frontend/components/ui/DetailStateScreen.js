import QueryState from './QueryState';
import Screen from './Screen';
import ScrollContent from './ScrollContent';
import Skeleton, { SkeletonBlock, SkeletonLines } from './Skeleton';
import StackHeader from './StackHeader';

/** A pushed screen whose `query` has no content yet. */
const DetailStateScreen = ({ query, title }) => (
  <Screen>
    <StackHeader title={title} />
    <ScrollContent>
      <QueryState
        query={query}
        skeleton={
          <Skeleton>
            <SkeletonBlock height={280} />
            <SkeletonLines lineCount={4} />
          </Skeleton>
        }
      />
    </ScrollContent>
  </Screen>
);

export default DetailStateScreen;
