import { OPTION_LETTERS } from '@estruendo/common/trivia';
import { fireEvent, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { selectVisibleToast } from '../../store/toastsSlice';
import { refuseWith } from './fakeBackend';
import { pressControl, settleApp, typeText } from './renderApp';
import { renderConsole } from './renderConsole';
import { buildPage, buildTestBand } from './testRecords';

const FakeDateTimePicker = (props) => <View testID="dateTimePicker" {...props} />;

/** As renderConsole, with a date picker and a catalogue of one band, Yunque Negro. */
export const renderConsoleWithPickers = (path, responses, adapters) =>
  renderConsole(
    path,
    { listBands: buildPage([buildTestBand()]), ...responses },
    { DateTimePicker: FakeDateTimePicker, ...adapters },
  );

/** Returns a response handler that refuses the input field at `path` with `code`. */
export const refuseField = (path, code) =>
  refuseWith(400, 'invalidInput', { fieldErrors: { [path]: { code } } });

export const getToastMessage = ({ services }) =>
  selectVisibleToast(services.store.getState())?.message;

/** `textByLabel` maps the label of each text field to its new text. */
export const fillTextFields = async (textByLabel) => {
  for (const [label, text] of Object.entries(textByLabel)) {
    await typeText(label, text);
  }
};

export const fillQuestionForm = async (options, correctLetter) => {
  await typeText('Pregunta', '¿Cuántas clavijas lleva una guitarra?');
  for (const [index, option] of options.entries()) {
    await typeText(`Opción ${OPTION_LETTERS[index]}`, option);
  }
  await pressControl(correctLetter, 'radio');
};

export const openPicker = (label) => pressControl(new RegExp(`^${label}: `));

/** `value` is `YYYY-MM-DD` or `HH:mm`. */
export const pickDateTime = async (label, value) => {
  await openPicker(label);
  fireEvent(screen.getByTestId('dateTimePicker'), 'confirm', value);
  await settleApp();
};

export const pickCountry = async (countryName) => {
  await openPicker('País');
  await typeText('Buscar país', countryName);
  await pressControl(countryName, 'radio');
};
