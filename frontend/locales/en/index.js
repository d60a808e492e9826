import account from './account.json';
import ai from './ai.json';
import catalogue from './catalogue.json';
import common from './common.json';
import csvImport from './csvImport.json';
import editor from './editor.json';
import games from './games.json';
import notifications from './notifications.json';
import personality from './personality.json';

export default [
  common,
  catalogue,
  account,
  notifications,
  games,
  personality,
  ai,
  editor,
  csvImport,
];
