import { StyleSheet } from 'react-native';
import { usePushScreen } from '../../hooks/usePushScreen';
import { RADII, SPACING, useTheme } from '../../theme';
import { getMainCategory, joinDetails } from '../../utils/catalogueText';
import { formatAge } from '../../utils/dates';
import AppText from '../ui/AppText';
import Artwork from '../ui/Artwork';
import Column from '../ui/Column';
import Poster from '../ui/Poster';
import PosterText from '../ui/PosterText';
import Touchable from '../ui/Touchable';

export const NEWS_IMAGE_SIZE = 96;
export const FEATURED_NEWS_HEIGHT = 300;

const NewsRow = ({ newsItem, now, isFeatured = false }) => {
  const pushScreen = usePushScreen();
  const { isLargeText } = useTheme();
  const { id, title, excerpt, imageUrl } = newsItem;
  const overline = joinDetails(
    getMainCategory(newsItem.categories),
    formatAge(newsItem.publishedAt, now),
  );
  const touchableProps = {
    label: `${title}. ${overline}`,
    onPress: () => pushScreen('NewsDetail', { id }),
  };

  if (isFeatured) {
    return (
      <Touchable {...touchableProps} style={styles.featured}>
        <Poster image={{ imageUrl, recordId: id }} minHeight={FEATURED_NEWS_HEIGHT}>
          <PosterText overline={overline} title={title} maxTitleLineCount={4} detail={excerpt} />
        </Poster>
      </Touchable>
    );
  }

  return (
    <Touchable {...touchableProps} style={isLargeText ? styles.stackedRow : styles.row}>
      <Artwork
        imageUrl={imageUrl}
        recordId={id}
        style={isLargeText ? styles.wideImage : styles.image}
      />
      <Column isFlexible style={styles.text}>
        <AppText variant="overline" color="accent">
          {overline}
        </AppText>
        <AppText variant="title" maxLineCount={3}>
          {title}
        </AppText>
        <AppText variant="caption" color="textSecondary" maxLineCount={2}>
          {excerpt}
        </AppText>
      </Column>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  featured: { paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
  row: { flexDirection: 'row-reverse', gap: SPACING.md, paddingVertical: SPACING.sm },
  stackedRow: { gap: SPACING.sm, paddingVertical: SPACING.lg },
  image: { width: NEWS_IMAGE_SIZE, height: NEWS_IMAGE_SIZE, borderRadius: RADII.image },
  wideImage: { height: 140, borderRadius: RADII.image },
  text: { gap: 2 },
});

export default NewsRow;
