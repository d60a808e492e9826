import AssistantScreen from '../../screens/fun/AssistantScreen';
import RecommendationsScreen from '../../screens/fun/RecommendationsScreen';
import RecommenderScreen from '../../screens/fun/RecommenderScreen';
import SetlistEditorScreen from '../../screens/fun/SetlistEditorScreen';
import SetlistGeneratorScreen from '../../screens/fun/SetlistGeneratorScreen';
import SetlistsScreen from '../../screens/fun/SetlistsScreen';

export const AI_SCREENS = [
  { name: 'Assistant', component: AssistantScreen, path: 'assistant' },
  { name: 'Recommender', component: RecommenderScreen, path: 'recommender' },
  { name: 'Recommendations', component: RecommendationsScreen },
  { name: 'SetlistGenerator', component: SetlistGeneratorScreen, path: 'setlists/new' },
  { name: 'SetlistEditor', component: SetlistEditorScreen },
  { name: 'Setlists', component: SetlistsScreen, path: 'setlists', access: 'member' },
];
