import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSetlists } from '../../hooks/useSetlists';
import ActionCard from '../profile/ActionCard';
import Column from '../ui/Column';
import Notice from '../ui/Notice';
import Section from '../ui/Section';
import SetlistRow, { SetlistRowsSkeleton } from './SetlistRow';

const VISIBLE_SETLIST_COUNT = 3;

const NoSetlists = ({ query }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (query.data) {
    return (
      <ActionCard
        artwork="cassette-violet"
        title={t('setlists.emptyTitle')}
        detail={t('setlists.emptyMessage')}
        onPress={() => navigation.navigate('SetlistGenerator')}
      />
    );
  }
  return query.error ? (
    <Notice
      icon="alert-circle-outline"
      message={t('setlists.loadFailed')}
      action={{ title: t('actions.retry'), label: t('setlists.retry'), onPress: query.refetch }}
    />
  ) : (
    <SetlistRowsSkeleton rowCount={1} />
  );
};

const SetlistsSection = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useSetlists();
  const setlists = query.data?.slice(0, VISIBLE_SETLIST_COUNT) ?? [];
  const action = {
    title: t('setlists.showAll'),
    label: t('setlists.showAllLabel'),
    onPress: () => navigation.navigate('Setlists'),
  };
  return (
    <Section title={t('setlists.sectionTitle')} action={setlists.length > 0 ? action : undefined}>
      <Column>
        {setlists.map((setlist) => (
          <SetlistRow key={setlist.id} setlist={setlist} />
        ))}
        {setlists.length === 0 && <NoSetlists query={query} />}
      </Column>
    </Section>
  );
};

export default SetlistsSection;
