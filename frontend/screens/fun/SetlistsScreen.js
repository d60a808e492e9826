import { useTranslation } from 'react-i18next';
import SetlistRow, { SetlistRowsSkeleton } from '../../components/setlists/SetlistRow';
import IconButton from '../../components/ui/IconButton';
import PagedList from '../../components/ui/PagedList';
import Screen from '../../components/ui/Screen';
import StackHeader from '../../components/ui/StackHeader';
import StateView from '../../components/ui/StateView';
import { useSetlists } from '../../hooks/useSetlists';

const SetlistsScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const query = useSetlists();
  const openGenerator = () => navigation.navigate('SetlistGenerator', undefined, { pop: true });
  return (
    <Screen hasGradient>
      <StackHeader title={t('setlists.listTitle')}>
        <IconButton icon="add" label={t('setlists.createAnother')} onPress={openGenerator} />
      </StackHeader>
      <PagedList
        query={query}
        renderItem={({ item }) => <SetlistRow setlist={item} />}
        skeleton={<SetlistRowsSkeleton rowCount={8} />}
        empty={
          <StateView
            artwork="cassette-violet"
            title={t('setlists.emptyTitle')}
            message={t('setlists.emptyMessage')}
            action={{ title: t('setlists.create'), onPress: openGenerator }}
          />
        }
      />
    </Screen>
  );
};

export default SetlistsScreen;
