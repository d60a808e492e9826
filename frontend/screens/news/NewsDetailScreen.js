import { useTranslation } from 'react-i18next';
import ArticleBody from '../../components/news/ArticleBody';
import AppText from '../../components/ui/AppText';
import Button from '../../components/ui/Button';
import HeroScreen from '../../components/ui/HeroScreen';
import HeroStateScreen from '../../components/ui/HeroStateScreen';
import IconButton from '../../components/ui/IconButton';
import OfflineBanner from '../../components/ui/OfflineBanner';
import PosterText from '../../components/ui/PosterText';
import { hasContent } from '../../components/ui/QueryState';
import { SkeletonLines } from '../../components/ui/Skeleton';
import { useExternalActions } from '../../hooks/useExternalActions';
import { useNewsItem } from '../../hooks/useNews';
import { getMainCategory, joinDetails } from '../../utils/catalogueText';
import { formatInstant } from '../../utils/dates';

const NewsDetailScreen = ({ route }) => {
  const { t } = useTranslation();
  const { openLink, shareText } = useExternalActions();
  const query = useNewsItem(route.params.id);
  if (!hasContent(query)) {
    return (
      <HeroStateScreen query={query}>
        <SkeletonLines lineCount={4} />
        <SkeletonLines lineCount={4} />
      </HeroStateScreen>
    );
  }

  const { id, title, link, imageUrl, categories, publishedAt, readingMinutes, bodyHtml } =
    query.data;
  return (
    <HeroScreen
      image={{ imageUrl, recordId: id }}
      heroContent={
        <PosterText
          isHeading
          overline={getMainCategory(categories)}
          title={title}
          titleVariant="display"
        />
      }
      renderActions={(variant) => (
        <IconButton
          variant={variant}
          icon="share-outline"
          label={t('news.share')}
          onPress={() => shareText([title, link].filter(Boolean).join('\n'))}
        />
      )}
      footer={
        link && (
          <Button
            variant="outline"
            icon="open-outline"
            title={t('news.readOnBlog')}
            onPress={() => openLink(link)}
          />
        )
      }
      gap="md"
    >
      <OfflineBanner />
      <AppText variant="caption" color="textSecondary">
        {joinDetails(
          formatInstant(publishedAt, 'date'),
          t('news.readingTime', { minuteCount: readingMinutes }),
        )}
      </AppText>
      <ArticleBody html={bodyHtml} />
    </HeroScreen>
  );
};

export default NewsDetailScreen;
