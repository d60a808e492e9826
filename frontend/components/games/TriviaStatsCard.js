import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAccountId } from '../../hooks/useAccountId';
import { useTriviaStats } from '../../hooks/useTrivia';
import { SPACING } from '../../theme';
import { formatScore } from '../../utils/triviaText';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import Card from '../ui/Card';
import Touchable from '../ui/Touchable';

const NO_VALUE = '–';

const Stat = ({ name, value }) => (
  <View accessible aria-label={`${name}: ${value}`} style={styles.stat}>
    <AppText variant="headline">{value}</AppText>
    <AppText variant="caption" color="textSecondary">
      {name}
    </AppText>
  </View>
);

const MemberStats = () => {
  const { t } = useTranslation();
  const { bestScore, streak } = useTriviaStats();
  return (
    <>
      <Stat
        name={t('games.bestScore')}
        value={bestScore === null ? NO_VALUE : formatScore(bestScore)}
      />
      <Stat
        name={t('games.streak')}
        value={streak === null ? NO_VALUE : t('games.dayCount', { count: streak })}
      />
    </>
  );
};

const GuestInvitation = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Touchable
      label={`${t('games.guestTitle')}. ${t('actions.signIn')}`}
      onPress={() => navigation.navigate('SignIn', { reason: t('games.signInReason') })}
      style={styles.invitation}
    >
      <AppText variant="section">{t('games.guestTitle')}</AppText>
      <AppText variant="label" color="accent">
        {t('actions.signIn')}
      </AppText>
    </Touchable>
  );
};

const TriviaStatsCard = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isMember = useAccountId() !== null;
  return (
    <Card style={styles.card}>
      {isMember ? <MemberStats /> : <GuestInvitation />}
      <Button
        isCompact
        icon="play"
        title={t('games.dailyTrivia')}
        onPress={() => navigation.navigate('Trivia', { mode: 'daily' })}
        style={styles.button}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingVertical: SPACING.md,
  },
  stat: { flexGrow: 3, alignItems: 'center', maxWidth: '100%' },
  invitation: { flexGrow: 6, maxWidth: '100%' },
  button: { flexGrow: 1 },
});

export default TriviaStatsCard;
