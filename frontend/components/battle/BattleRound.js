import { useTranslation } from 'react-i18next';
import { useBattleVote } from '../../hooks/useBattle';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { formatGenre } from '../../utils/catalogueText';
import { getErrorMessage } from '../../utils/errorMessages';
import { useScrollToResult } from '../games/useScrollToResult';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import Column from '../ui/Column';
import DoubleTapGuard from '../ui/DoubleTapGuard';
import Notice from '../ui/Notice';
import OfflineBanner from '../ui/OfflineBanner';
import ScrollContent from '../ui/ScrollContent';
import BattlePair from './BattlePair';
import VoteTotals from './VoteTotals';

const VoteNotice = ({ result, onSignIn }) => {
  const { t } = useTranslation();
  if (result.error) {
    return <Notice icon="alert-circle-outline" message={getErrorMessage(result.error)} />;
  }
  if (result.isCounted) {
    return <OfflineBanner />;
  }
  return (
    <Notice
      icon="information-circle-outline"
      color="accent"
      message={t('battle.guestMessage')}
      action={{ title: t('actions.signIn'), onPress: onSignIn }}
    />
  );
};

const BattleRound = ({ battle, onNext }) => {
  const { t } = useTranslation();
  const { result, selectBand, submitGuestVote } = useBattleVote(battle);
  const { scrollRef, scrollToResult } = useScrollToResult();
  const gap = useIsShortScreen() ? 'sm' : 'lg';
  const footer = (
    <Button
      variant={result ? 'primary' : 'outline'}
      title={t(result ? 'battle.next' : 'battle.skip')}
      onPress={onNext}
    />
  );
  return (
    <ScrollContent ref={scrollRef} gap={gap} footer={footer}>
      <Column gap="xs">
        <AppText variant="overline" color="accent" align="center">
          {formatGenre(battle.genre)}
        </AppText>
        <AppText variant="display" role="heading" align="center">
          {t('battle.question')}
        </AppText>
      </Column>
      <DoubleTapGuard isActive={Boolean(result)}>
        <BattlePair battle={battle} winnerId={result?.winnerId} onSelect={selectBand} />
      </DoubleTapGuard>
      {result ? (
        <Column gap={gap} onLayout={scrollToResult}>
          <VoteTotals battle={battle} totals={result.totals} winnerId={result.winnerId} />
          <VoteNotice result={result} onSignIn={submitGuestVote} />
        </Column>
      ) : (
        <AppText color="textSecondary" align="center">
          {t('battle.hint')}
        </AppText>
      )}
    </ScrollContent>
  );
};

export default BattleRound;
