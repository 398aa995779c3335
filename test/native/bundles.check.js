const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');
const { before, describe, test } = require('node:test');
const { PROJECT_DIRECTORY, createTemporaryDirectory, runExpo } = require('./runExpo');

const HERMES_MAGIC_NUMBER = 'c61fbc03c103191f';
const MAX_EXPORT_BYTES = 7_500_000;

const outputDirectory = createTemporaryDirectory();
const readOutput = (file) => fs.readFileSync(path.join(outputDirectory, file));

before(() => {
  runExpo(
    ['export', '-p', 'ios', '-p', 'android', '--source-maps', '--output-dir', outputDirectory],
    PROJECT_DIRECTORY,
  );
});

for (const platform of ['ios', 'android']) {
  describe(`the ${platform} export`, () => {
    const readMetadata = () => JSON.parse(readOutput('metadata.json')).fileMetadata[platform];
    const readSourcePaths = () => JSON.parse(readOutput(`${readMetadata().bundle}.map`)).sources;

    test('is Hermes bytecode', () => {
      assert.equal(readOutput(readMetadata().bundle).toString('hex', 0, 8), HERMES_MAGIC_NUMBER);
    });

    test('contains every device adapter', () => {
      const sourcePaths = readSourcePaths();
      for (const file of fs.readdirSync(path.join(PROJECT_DIRECTORY, 'src/device'))) {
        assert.ok(sourcePaths.includes(`/src/device/${file}`), `The source map lacks /src/device/${file}`);
      }
    });

    test('contains nothing from dev/ or test/', () => {
      const forbiddenPaths = readSourcePaths().filter((sourcePath) => /^\/(dev|test)\//.test(sourcePath));
      assert.deepEqual(forbiddenPaths, []);
    });

    test(`is under ${MAX_EXPORT_BYTES} bytes with its assets`, (context) => {
      const { bundle, assets } = readMetadata();
      const files = new Set([bundle, ...assets.map((asset) => asset.path)]);
      const totalBytes = [...files].reduce((sum, file) => sum + readOutput(file).length, 0);
      context.diagnostic(`${totalBytes} bytes, of which ${readOutput(bundle).length} are bytecode`);
      assert.ok(totalBytes < MAX_EXPORT_BYTES);
    });
  });
}
