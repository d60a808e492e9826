const assert = require('node:assert/strict');
const { test } = require('node:test');
const { MINUTE_MS } = require('@estruendo/common/durations');
const fc = require('fast-check');
const { buildDataMessage, parseCompletion } = require('../../services/ai/modelMessages');
const { getCurrentCounter } = require('../../services/ai/quotaCounter');
const { getLocalDate } = require('../../utils/dates');

const assertProperty = (...parameters) => fc.assert(fc.property(...parameters), { seed: 1 });

const timeZoneArbitrary = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));

// Three days that include the European clock change.
const instantArbitrary = fc
  .nat(3 * 24 * 60)
  .map((minutes) => Date.UTC(2027, 2, 27) + minutes * MINUTE_MS);
const instantsArbitrary = fc
  .array(instantArbitrary, { minLength: 2, maxLength: 20 })
  .map((instants) => instants.toSorted((first, second) => first - second));

test('in one time zone, a quota counter resets exactly when the local date changes', () => {
  assertProperty(instantsArbitrary, timeZoneArbitrary, ([first, second], timeZone) => {
    const counter = { ...getCurrentCounter(null, first, timeZone), messageCount: 30 };
    const isSameDate = getLocalDate(first, timeZone) === getLocalDate(second, timeZone);

    assert.equal(getCurrentCounter(counter, second, timeZone).messageCount, isSameDate ? 30 : 0);
  });
});

test('a change of time zone alone never resets a quota counter', () => {
  assertProperty(
    instantArbitrary,
    timeZoneArbitrary,
    timeZoneArbitrary,
    (now, firstZone, secondZone) => {
      const counter = { ...getCurrentCounter(null, now, firstZone), messageCount: 30 };

      assert.equal(getCurrentCounter(counter, now, secondZone).messageCount, 30);
    },
  );
});

test('each reset moves a quota counter to a later date, for any sequence of time zones', () => {
  assertProperty(instantsArbitrary, fc.infiniteStream(timeZoneArbitrary), (instants, timeZones) => {
    let counter = { date: '2027-03-01', timeZone: 'UTC', messageCount: 30 };
    for (const now of instants) {
      const nextCounter = getCurrentCounter(counter, now, timeZones.next().value);

      assert.equal(nextCounter.messageCount === 0, nextCounter.date > counter.date);
      counter = { ...nextCounter, messageCount: 30 };
    }
  });
});

test('buildDataMessage replaces any e-mail address', () => {
  assertProperty(fc.emailAddress(), (email) => {
    const { content } = buildDataMessage('user', { texts: [`Soy ${email}, hola`] });

    assert.equal(content, '{"texts":["Soy [email], hola"]}');
  });
});

test('parseCompletion returns any text unchanged from JSON in a code fence', () => {
  const schema = { type: 'object' };
  assertProperty(fc.string(), (text) => {
    const completion = ['```json', JSON.stringify({ text }), '```'].join('\n');

    assert.deepEqual(parseCompletion(completion, schema), { text });
  });
});
