import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import ActionRow from '../../components/editor/ActionRow';
import AttentionList from '../../components/editor/AttentionList';
import FeedStatusRow from '../../components/editor/FeedStatusRow';
import RecordTypeGrid from '../../components/editor/RecordTypeGrid';
import Button from '../../components/ui/Button';
import Card from '../../components/ui/Card';
import ConnectionNotice from '../../components/ui/ConnectionNotice';
import Poster from '../../components/ui/Poster';
import PosterText from '../../components/ui/PosterText';
import Screen from '../../components/ui/Screen';
import ScrollContent from '../../components/ui/ScrollContent';
import Section from '../../components/ui/Section';
import StackHeader from '../../components/ui/StackHeader';
import { useEditorDashboard } from '../../hooks/useEditorRecords';
import { SPACING } from '../../theme';
import { getFeedState } from '../../utils/editor/attentionItems';
import { RECORD_TYPES } from '../../utils/editor/recordForms';

const EditorHomeScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const query = useEditorDashboard();
  const feedStatus = query.data?.feedStatus;
  return (
    <Screen hasGradient>
      <StackHeader title={t('editor.home.title')} />
      <ScrollContent onRefresh={query.refetch}>
        <ConnectionNotice message={t('editor.needsConnection')} />
        <Poster image={{ artwork: 'crowd-violet' }} minHeight={216}>
          <PosterText title={t('editor.home.headline')} />
          <Button
            icon="add"
            title={t('editor.types.event.new')}
            onPress={() => navigation.navigate('EditorForm', { recordType: 'event' })}
            style={styles.mainAction}
          />
        </Poster>
        <AttentionList query={query} />
        <Section title={t('editor.home.catalogue')}>
          <RecordTypeGrid
            recordTypes={RECORD_TYPES}
            onSelect={(recordType) => navigation.navigate('EditorList', { recordType })}
          />
        </Section>
        <Section title={t('editor.home.tools')}>
          <Card isList>
            <ActionRow
              icon="cloud-upload"
              title={t('editor.home.import')}
              detail={t('editor.home.importDetail')}
              onPress={() => navigation.navigate('ImportTypes')}
            />
            <ActionRow
              icon="flag"
              title={t('editor.reports.title')}
              detail={t('editor.home.reportsDetail')}
              onPress={() => navigation.navigate('AiReports')}
            />
            {feedStatus && getFeedState(feedStatus) === 'succeeded' && (
              <FeedStatusRow feedStatus={feedStatus} />
            )}
          </Card>
        </Section>
      </ScrollContent>
    </Screen>
  );
};

const styles = StyleSheet.create({
  mainAction: { marginTop: SPACING.sm },
});

export default EditorHomeScreen;
