const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const { after } = require('node:test');

const PROJECT_DIRECTORY = path.join(__dirname, '../..');

/** The directory is removed after the last test of the calling file. */
function createTemporaryDirectory() {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'pitflag-'));
  after(() => fs.rmSync(directory, { recursive: true }));
  return directory;
}

function runExpo(args, workingDirectory) {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: workingDirectory,
    encoding: 'utf8',
  });
}

module.exports = { PROJECT_DIRECTORY, createTemporaryDirectory, runExpo };
