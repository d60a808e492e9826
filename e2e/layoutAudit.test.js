// Proves that the audit behind acceptance check 12 can fail.
const assert = require('node:assert/strict');
const { test } = require('node:test');
const { auditLayout } = require('./support/layoutAudit');
const { openApp } = require('./support/openApp');

/** Audits the Agenda at the largest text after `damageRow(element)` has changed one row. */
const auditDamagedAgenda = async (testContext, damageRow) => {
  const { page } = await openApp(testContext, {
    path: '/agenda',
    fontScale: 3.5,
    width: 320,
    height: 568,
  });
  await page.getByRole('button', { name: /^Gira Hierro y Ceniza/ }).evaluate(damageRow);
  return (await auditLayout(page, { isLargeText: true })).join('\n');
};

test('auditLayout reports the text of a row with a fixed height', async (testContext) => {
  const problems = await auditDamagedAgenda(testContext, (row) => (row.style.height = '92px'));

  assert.match(problems, /Text is clipped: "Gira Hierro y Ceniza"/);
});

test('auditLayout reports a control without a label', async (testContext) => {
  const problems = await auditDamagedAgenda(testContext, (row) =>
    row.removeAttribute('aria-label'),
  );

  assert.match(problems, /^Control has no label/);
});

test('auditLayout reports a control that is off the screen', async (testContext) => {
  const problems = await auditDamagedAgenda(testContext, (row) => (row.style.left = '-400px'));

  assert.match(problems, /Control is unreachable: "Gira Hierro y Ceniza/);
});
