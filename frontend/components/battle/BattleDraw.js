import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useBattleDraw } from '../../hooks/useBattle';
import Column from '../ui/Column';
import QueryState, { hasContent } from '../ui/QueryState';
import ScrollContent from '../ui/ScrollContent';
import Skeleton, { SkeletonBlock } from '../ui/Skeleton';
import StateView from '../ui/StateView';
import { BattlePairSkeleton } from './BattlePair';
import BattleRound from './BattleRound';

const BattleSkeleton = () => (
  <Skeleton>
    <Column gap="sm" style={styles.heading}>
      <SkeletonBlock width={96} height={13} />
      <SkeletonBlock width={208} height={36} />
    </Column>
    <BattlePairSkeleton />
  </Skeleton>
);

const NoRivalState = ({ band, onNext }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return band ? (
    <StateView
      artwork="flames-amber"
      title={t('battle.noRivalTitle', { name: band.name })}
      message={t('battle.noRivalMessage')}
      action={{ title: t('battle.noRivalAction'), onPress: onNext }}
    />
  ) : (
    <StateView
      artwork="flames-amber"
      title={t('battle.emptyTitle')}
      message={t('battle.emptyMessage')}
      action={{ title: t('games.chooseOther'), onPress: navigation.goBack }}
    />
  );
};

/** A series of battles, or the state that prevents one. The first includes `bandId`. */
const BattleDraw = ({ bandId }) => {
  const { query, drawId, drawNextPair } = useBattleDraw(bandId);
  if (query.data?.bandB) {
    return <BattleRound key={drawId} battle={query.data} onNext={drawNextPair} />;
  }
  return (
    <ScrollContent>
      {hasContent(query) ? (
        <NoRivalState band={query.data.bandA} onNext={drawNextPair} />
      ) : (
        <QueryState query={query} skeleton={<BattleSkeleton />} />
      )}
    </ScrollContent>
  );
};

const styles = StyleSheet.create({
  heading: { alignItems: 'center' },
});

export default BattleDraw;
