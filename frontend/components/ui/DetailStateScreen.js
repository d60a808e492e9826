import QueryState from './QueryState';
import Screen from './Screen';
import ScrollContent from './ScrollContent';
import Skeleton, { SkeletonBlock, SkeletonRows } from './Skeleton';
import StackHeader from './StackHeader';

const DETAIL_SKELETON = (
  <Skeleton>
    <SkeletonBlock height={280} />
    <SkeletonRows rowCount={3} imageSize={44} lineCount={2} isRound />
  </Skeleton>
);

/** A pushed screen whose `query` has no content yet. By default `skeleton` is artwork over rows. */
const DetailStateScreen = ({ query, title, skeleton = DETAIL_SKELETON }) => (
  <Screen>
    <StackHeader title={title} />
    <ScrollContent>
      <QueryState query={query} skeleton={skeleton} />
    </ScrollContent>
  </Screen>
);

export default DetailStateScreen;
