import BattleScreen from '../../screens/fun/BattleScreen';
import PersonalityTestScreen from '../../screens/fun/PersonalityTestScreen';
import QuoteScreen from '../../screens/fun/QuoteScreen';
import TriviaScreen from '../../screens/fun/TriviaScreen';

export const GAME_SCREENS = [
  { name: 'Trivia', component: TriviaScreen, path: 'trivia/:mode?' },
  { name: 'Battle', component: BattleScreen, path: 'battle/:bandId?' },
  { name: 'Quote', component: QuoteScreen, path: 'quote' },
  { name: 'PersonalityTest', component: PersonalityTestScreen, path: 'tests/:testType' },
];
