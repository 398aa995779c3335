import fs from 'node:fs';
import path from 'node:path';

const APP_DIRECTORY = path.join(__dirname, '../../app');

function listRouteKeys() {
  const routeFiles = fs
    .readdirSync(APP_DIRECTORY, { recursive: true })
    .filter((file) => file.endsWith('.js'));
  return routeFiles.map((file) => `./${file.replaceAll(path.sep, '/')}`);
}

function requireRoute(key) {
  return require(path.join(APP_DIRECTORY, key));
}

/** The equivalent of Metro's `require.context` for app/. */
export const routeContext = Object.assign(requireRoute, { keys: listRouteKeys });
