import Card from './Card';
import Column from './Column';
import Skeleton, { SkeletonLines, SkeletonRows } from './Skeleton';

const CARD_COUNT = 6;

/** Loading cards of three lines, beside an image if there is an `imageSize`. */
const CardListSkeleton = ({ imageSize }) => (
  <Skeleton>
    <Column gap="sm">
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Card key={index}>
          {imageSize ? (
            <SkeletonRows rowCount={1} imageSize={imageSize} />
          ) : (
            <SkeletonLines lineCount={3} />
          )}
        </Card>
      ))}
    </Column>
  </Skeleton>
);

export default CardListSkeleton;
