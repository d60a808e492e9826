import { useTranslation } from 'react-i18next';
import BattleDraw from '../../components/battle/BattleDraw';
import Screen from '../../components/ui/Screen';
import StackHeader from '../../components/ui/StackHeader';
import { useToday } from '../../hooks/useNow';

const BattleScreen = ({ route }) => {
  const { t } = useTranslation();
  const today = useToday();
  const bandId = route.params?.bandId;
  return (
    <Screen>
      <StackHeader title={t('games.tiles.battle')} />
      {/* Every pair accepts a new vote at midnight, so the series starts again. */}
      <BattleDraw key={`${today}:${bandId}`} bandId={bandId} />
    </Screen>
  );
};

export default BattleScreen;
