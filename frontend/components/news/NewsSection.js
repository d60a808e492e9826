import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/useNow';
import Column from '../ui/Column';
import Section from '../ui/Section';
import NewsRow from './NewsRow';

const NewsSection = ({ news }) => {
  const { t } = useTranslation();
  const now = useNow();
  return (
    <Section title={t('tabs.news')}>
      <Column>
        {news.map((newsItem) => (
          <NewsRow key={newsItem.id} newsItem={newsItem} now={now} />
        ))}
      </Column>
    </Section>
  );
};

export default NewsSection;
