import { TEST_TYPES } from '@estruendo/common/personalityTests';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTestResults } from '../../hooks/useTestResults';
import { RADII, useTheme } from '../../theme';
import { joinDetails } from '../../utils/catalogueText';
import { formatInstant } from '../../utils/dates';
import { buildTestResultShare } from '../../utils/testResultShare';
import Artwork from '../ui/Artwork';
import Card from '../ui/Card';
import Chip from '../ui/Chip';
import ChipRow from '../ui/ChipRow';
import ListRow from '../ui/ListRow';
import Notice from '../ui/Notice';
import Row from '../ui/Row';
import RowText from '../ui/RowText';
import Section from '../ui/Section';
import Skeleton, { SkeletonRows } from '../ui/Skeleton';

const PREVIEW_COUNT = 3;
const IMAGE_SIZE = 56;

const ResultRow = ({ result }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { testType, createdAt } = result;
  const { image, title } = buildTestResultShare(result).card;
  return (
    <ListRow
      leading={<Artwork {...image} style={styles.image} />}
      title={title}
      detail={joinDetails(t(`${testType}.title`), formatInstant(createdAt, 'shortDate'))}
      onPress={() => navigation.navigate('PersonalityTest', { testType, result })}
    />
  );
};

const NoResults = ({ query }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isLargeText } = useTheme();
  if (query.data) {
    return (
      <Card>
        <Row>
          {!isLargeText && <Artwork artwork="cathedral-cobalt" style={styles.image} />}
          <RowText title={t('personality.emptyTitle')} detail={t('personality.emptyMessage')} />
        </Row>
        <ChipRow>
          {TEST_TYPES.map((testType) => (
            <Chip
              key={testType}
              title={t(`${testType}.title`)}
              onPress={() => navigation.navigate('PersonalityTest', { testType })}
            />
          ))}
        </ChipRow>
      </Card>
    );
  }
  return query.error ? (
    <Notice
      icon="alert-circle-outline"
      message={t('personality.loadFailed')}
      action={{ title: t('actions.retry'), label: t('personality.retry'), onPress: query.refetch }}
    />
  ) : (
    <Skeleton>
      <SkeletonRows rowCount={1} imageSize={IMAGE_SIZE} lineCount={2} />
    </Skeleton>
  );
};

const TestResultsSection = () => {
  const { t } = useTranslation();
  const query = useTestResults();
  const [isExpanded, setIsExpanded] = useState(false);
  const results = query.data ?? [];
  const toggleTitle = t(isExpanded ? 'personality.showFewer' : 'personality.showAll');
  const toggleAction = {
    title: toggleTitle,
    label: `${toggleTitle}: ${t('personality.sectionTitle')}`,
    onPress: () => setIsExpanded(!isExpanded),
  };
  return (
    <Section
      title={t('personality.sectionTitle')}
      action={results.length > PREVIEW_COUNT && toggleAction}
    >
      <View>
        {results.length === 0 && <NoResults query={query} />}
        {(isExpanded ? results : results.slice(0, PREVIEW_COUNT)).map((result) => (
          <ResultRow key={result.id} result={result} />
        ))}
      </View>
    </Section>
  );
};

const styles = StyleSheet.create({
  image: { width: IMAGE_SIZE, height: IMAGE_SIZE, borderRadius: RADII.image },
});

export default TestResultsSection;
