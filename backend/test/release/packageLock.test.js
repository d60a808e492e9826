// Cloud Functions installs backend/ alone, from backend/package-lock.json.
const assert = require('node:assert/strict');
const { test } = require('node:test');
const pick = require('lodash/pick');
const commonManifest = require('../../common/package.json');
const { packages } = require('../../package-lock.json');
const backendManifest = require('../../package.json');

const pickDependencies = (manifest) => pick(manifest, 'dependencies', 'devDependencies');

for (const [packagePath, manifest] of [
  ['', backendManifest],
  ['common', commonManifest],
]) {
  test(`backend/package-lock.json has the dependencies of ${manifest.name}`, () => {
    assert.deepEqual(
      pickDependencies(packages[packagePath]),
      pickDependencies(manifest),
      'In backend/, run: npm install --package-lock-only --workspaces=false',
    );
  });
}

test('backend/package-lock.json names no registry other than the default', () => {
  const otherSources = Object.values(packages)
    .map(({ resolved }) => resolved)
    .filter((resolved) => resolved && !resolved.startsWith('https://registry.npmjs.org/'));

  assert.deepEqual(otherSources, ['common']);
});

test("backend/package-lock.json has sharp's binaries for the platform of Cloud Functions", () => {
  assert.ok(packages['node_modules/@img/sharp-linux-x64']?.integrity);
  assert.ok(packages['node_modules/@img/sharp-libvips-linux-x64']?.integrity);
});
