import Screen from '../ui/Screen';
import ScrollContent from '../ui/ScrollContent';
import StackHeader from '../ui/StackHeader';
import StateView from '../ui/StateView';

/** The screen of a game that cannot be played now. Other props are StateView's. */
const GameStateScreen = ({ gameTitle, ...stateProps }) => (
  <Screen>
    <StackHeader title={gameTitle} />
    <ScrollContent>
      <StateView {...stateProps} />
    </ScrollContent>
  </Screen>
);

export default GameStateScreen;
