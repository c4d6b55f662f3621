const { fork } = require('node:child_process');
const { once } = require('node:events');
const path = require('node:path');

/** One real server for the whole run. Tests stay apart by making their own players. */
module.exports = async () => {
  const script = path.resolve(__dirname, '../../../backend/test/support/serve.ts');
  globalThis.testServer = fork(script, { execArgv: ['--import', 'tsx'] });
  const [{ url, courtId }] = await Promise.race(
    ['message', 'exit'].map((event) => once(globalThis.testServer, event)),
  );
  if (!url) throw new Error('The test server did not start.');
  Object.assign(process.env, { TEST_SERVER_URL: url, TEST_COURT_ID: courtId });
};
