import { MAX_IMPORT_FILE_BYTES } from '@estruendo/common/importLimits';
import { screen } from '@testing-library/react-native';
import { refuseWith } from '../support/fakeBackend';
import { pressControl } from '../support/renderApp';
import { renderConsole } from '../support/renderConsole';

const FILE = { name: 'gira.csv', byteCount: 3, readBase64: async () => 'YTti' };

const buildPreview = (rowCount) => ({
  createdCount: rowCount,
  existingCount: 0,
  errors: [],
  ignoredColumns: [],
  rows: Array.from({ length: rowCount }, (_, index) => ({
    row: index + 2,
    label: 'Gira',
    detail: 'Madrid',
    status: 'created',
  })),
});

const pickFile = async (file, importRecords) => {
  const documentPicker = { pickFile: async () => file };
  const app = await renderConsole('editor/import/event', { importRecords }, { documentPicker });
  await pressControl('Elegir archivo');
  return app;
};

test('a file over the size limit is refused without reading or sending it', async () => {
  const readBase64 = jest.fn();

  const { backend } = await pickFile({ ...FILE, byteCount: MAX_IMPORT_FILE_BYTES + 1, readBase64 });

  expect(screen.getByText(/El archivo ocupa más de 2 MB/)).toBeVisible();
  expect(readBase64).not.toHaveBeenCalled();
  expect(backend.getInputs('importRecords')).toEqual([]);
});

test('the first step states the limits of a file', async () => {
  await renderConsole('editor/import/event');

  expect(screen.getByText('Un archivo CSV de hasta 1000 filas y 2 MB')).toBeVisible();
});

test.each([
  [400, 'workbookNotSupported', /guarda la hoja como CSV/],
  [413, 'tooManyRows', /más de 1000 filas\. Divídelo/],
])(
  'a file refused with %i %s gets a message that says what to do',
  async (status, code, expectedText) => {
    await pickFile(FILE, refuseWith(status, code));

    expect(screen.getByText(expectedText)).toBeVisible();
  },
);

describe('a preview with a problem', () => {
  const problem = {
    row: 3,
    column: 'Inicio',
    code: 'invalidDate',
    params: { value: '31/02/2027 21:00' },
  };

  beforeEach(() => pickFile(FILE, { ...buildPreview(1), errors: [problem] }));

  test('names its row, column and value', () => {
    expect(screen.getByText('Fila 3 · columna «Inicio»')).toBeVisible();
    expect(screen.getByText(/^«31\/02\/2027 21:00» no es una fecha válida/)).toBeVisible();
  });

  test('offers no import', () => {
    expect(screen.queryByRole('button', { name: /^Importar/ })).toBeNull();
  });
});

test('cancelling the picker stays on the first step', async () => {
  await pickFile(null);

  expect(screen.getByText('Columnas obligatorias')).toBeVisible();
});

test('the preview of 1,000 rows mounts at most 60', async () => {
  await pickFile(FILE, buildPreview(1000));

  expect(screen.getByText('Importar 1000 eventos')).toBeVisible();
  expect(screen.getAllByText(/^Fila \d+$/).length).toBeLessThanOrEqual(60);
});

test('a row that became invalid after the preview is shown as a problem', async () => {
  const { backend } = await pickFile(FILE, buildPreview(1));
  const problem = { row: 2, column: 'bandas', code: 'unknownBand', params: { value: 'Humo' } };
  backend.responses.importRecords = { ...buildPreview(0), errors: [problem] };

  await pressControl('Importar 1 evento');

  expect(screen.getByText(/«Humo» no está en el catálogo/)).toBeVisible();
});

test('the template is shared as a CSV file', async () => {
  const { adapters } = await renderConsole('editor/import/quote');

  await pressControl('Compartir plantilla');

  expect(adapters.sharing.shareFile).toHaveBeenCalledWith({
    fileName: 'estruendo-frases.csv',
    mimeType: 'text/csv',
    text: expect.stringContaining('frase;autoría;fecha'),
  });
});
