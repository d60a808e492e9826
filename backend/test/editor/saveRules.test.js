const assert = require('node:assert/strict');
const { test } = require('node:test');
const lowerFirst = require('lodash/lowerFirst');
const { setUpEditorApi } = require('./editorApi');
const inputs = require('./editorInputs');

const api = setUpEditorApi();

for (const [typeName, listOperation, input, textField] of [
  ['Band', 'listBands', { ...inputs.BAND_INPUT, id: 'furias', name: 'Las Furias' }, 'name'],
  ['Event', 'listEditorEvents', inputs.EVENT_INPUT, 'name'],
  ['Video', 'listVideos', inputs.VIDEO_INPUT, 'title'],
  ['TriviaQuestion', 'listTriviaQuestions', inputs.QUESTION_INPUT, 'text'],
  ['Quote', 'listQuotes', inputs.QUOTE_INPUT, 'text'],
  ['ReleaseAlert', 'listReleaseAlerts', inputs.RELEASE_INPUT, 'title'],
]) {
  const saveOperation = `save${typeName}`;
  const deleteOperation = `delete${typeName}`;
  const recordKey = { recordType: lowerFirst(typeName), id: input.id };
  const saveRecord = (record) => api.editor.call(saveOperation, record);
  const listRecords = async (filters) =>
    (await api.editor.listAll(listOperation, filters)).filter(({ id }) => id !== api.band.id);

  test(`${saveOperation} creates a record that ${listOperation} finds by its ${textField}`, async () => {
    const record = await saveRecord({ ...input, [textField]: 'Ñandú eléctrico' });

    assert.deepEqual(await listRecords({ searchText: 'ELECTRI' }), [record]);
    assert.deepEqual(await listRecords({ searchText: 'acustico' }), []);
  });

  test(`getEditorRecord returns the stored ${typeName}`, async () => {
    const record = await saveRecord(input);

    assert.deepEqual(await api.editor.call('getEditorRecord', recordKey), record);
  });

  test(`getEditorRecord returns 404 for an unknown ${typeName}`, async () => {
    const { status, body } = await api.editor.request('getEditorRecord', recordKey);

    assert.deepEqual([status, body.error.code], [404, 'notFound']);
  });

  test(`${saveOperation} returns the first record for a retried create`, async () => {
    const record = await saveRecord(input);
    api.setNow('2027-01-08T12:05:00Z');

    assert.deepEqual(await saveRecord(input), record);
    assert.deepEqual(await listRecords(), [record]);
  });

  test(`${saveOperation} advances updatedAt for an unchanged clock`, async () => {
    const record = await saveRecord({ ...(await saveRecord(input)), [textField]: 'Segunda' });

    assert.equal(record.updatedAt, '2027-01-08T12:00:00.001Z');
    assert.deepEqual(await listRecords(), [record]);
  });

  test(`${saveOperation} accepts a retried update`, async () => {
    const update = { ...(await saveRecord(input)), [textField]: 'Segunda' };
    const record = await saveRecord(update);

    assert.deepEqual(await saveRecord(update), record);
  });

  test(`${saveOperation} returns 409 for a stale or absent updatedAt`, async () => {
    const staleRecord = await saveRecord(input);
    const record = await saveRecord({ ...staleRecord, [textField]: 'Segunda' });

    for (const base of [staleRecord, input]) {
      const { status, body } = await api.editor.request(saveOperation, {
        ...base,
        [textField]: 'Otra',
      });
      assert.deepEqual([status, body.error.code], [409, 'editConflict']);
    }
    assert.deepEqual(await listRecords(), [record]);
  });

  test(`${saveOperation} returns 404 for an update of a deleted record`, async () => {
    const record = await saveRecord(input);
    await api.editor.call(deleteOperation, { id: input.id });

    assert.equal((await api.editor.request(saveOperation, record)).status, 404);
    assert.deepEqual(await listRecords(), []);
  });

  test(`${deleteOperation} succeeds for a record that does not exist`, async () => {
    assert.deepEqual(await api.editor.call(deleteOperation, { id: 'missing' }), { id: 'missing' });
  });

  test(`${saveOperation} and ${deleteOperation} return 401 to a guest and 403 to a member`, async () => {
    const member = await api.signInAsMember();

    for (const operation of [saveOperation, deleteOperation]) {
      assert.equal((await api.guest.request(operation, input)).status, 401);
      assert.equal((await member.request(operation, input)).status, 403);
    }
  });
}

test("the editor's read operations return 403 to a member", async () => {
  const member = await api.signInAsMember();

  for (const operation of [
    'listEditorEvents',
    'listTriviaQuestions',
    'listQuotes',
    'listReleaseAlerts',
    'getEditorDashboard',
  ]) {
    assert.equal((await member.request(operation)).status, 403, operation);
  }
});

test('saveBand accepts one of two simultaneous updates of the same version', async () => {
  const responses = await Promise.all(
    ['Vigo', 'Bilbao'].map((city) => api.editor.request('saveBand', { ...api.band, city })),
  );

  assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 409]);
});
