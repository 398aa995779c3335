const { once } = require('node:events');
const http = require('node:http');
const path = require('node:path');
const sirv = require('sirv');

/** Serves dev/dist on a free loopback port, named in PREVIEW_ORIGIN. Resolves to a function that stops it. */
module.exports = async function servePreview() {
  const files = sirv(path.join(__dirname, '../../../dev/dist'), { single: true, etag: true });
  const server = http.createServer(files).listen(0, '127.0.0.1');
  await once(server, 'listening');
  process.env.PREVIEW_ORIGIN = `http://127.0.0.1:${server.address().port}`;
  return () => server.close();
};
