import { IMPORT_RECORD_TYPES } from '@estruendo/common/importColumns';
import AiReportsScreen from '../../screens/editor/AiReportsScreen';
import EditorEventScreen from '../../screens/editor/EditorEventScreen';
import EditorFormScreen from '../../screens/editor/EditorFormScreen';
import EditorHomeScreen from '../../screens/editor/EditorHomeScreen';
import EditorListScreen from '../../screens/editor/EditorListScreen';
import ImportScreen from '../../screens/editor/ImportScreen';
import ImportTypesScreen from '../../screens/editor/ImportTypesScreen';
import { RECORD_TYPES } from '../../utils/editor/recordForms';

// A link with another recordType matches no screen.
const buildTypeSegment = (recordTypes) => `:recordType(${recordTypes.join('|')})`;

const LIST_PATH = `editor/${buildTypeSegment(RECORD_TYPES)}`;
const IMPORT_PATH = `editor/import/${buildTypeSegment(IMPORT_RECORD_TYPES)}`;

export const EDITOR_SCREENS = [
  { name: 'EditorHome', component: EditorHomeScreen, path: 'editor' },
  { name: 'EditorList', component: EditorListScreen, path: LIST_PATH },
  { name: 'EditorForm', component: EditorFormScreen, path: `${LIST_PATH}/form` },
  { name: 'EditorEvent', component: EditorEventScreen, path: 'editor/events/:id' },
  { name: 'AiReports', component: AiReportsScreen, path: 'editor/reports' },
  { name: 'ImportTypes', component: ImportTypesScreen, path: 'editor/import' },
  { name: 'Import', component: ImportScreen, path: IMPORT_PATH },
].map((screen) => ({ ...screen, access: 'editor' }));
