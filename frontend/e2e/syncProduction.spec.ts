import {
  test as accountTest,
  expectDecodedPhoto,
  generateEmail,
  logSessionWithPhoto,
  signIn,
  waitForBackup,
} from './support/account';
import { API_PORT, buildStorageState, findChromiumPath } from './support/environment';
import { expect } from './support/fixtures';
import { selectOption } from './support/interactions';
import { createProductionServer, startMailServer } from './support/productionServer';

const FIRST_SERVER_PORT = API_PORT + 20;

const test = accountTest.extend({
  serverHost: '127.0.0.1',
  async mailServer({ serverHost }, runTest) {
    const mailServer = await startMailServer(serverHost);
    await runTest(mailServer);
    await mailServer.stopServer();
  },
  async server({ serverHost, mailServer }, runTest, testInfo) {
    const server = createProductionServer({
      host: serverHost,
      port: FIRST_SERVER_PORT + testInfo.parallelIndex,
      smtpPort: mailServer.port,
      mediaDirectory: testInfo.outputPath('media'),
    });
    try {
      await server.startProcess();
      await runTest(server);
    } finally {
      await server.killProcess();
    }
  },
  storageState: ({ server }, runTest) => runTest(buildStorageState(server.url)),
});

// The production server sends no CORS headers, because a native app has no same-origin policy.
test.use({
  launchOptions: { executablePath: findChromiumPath(), args: ['--disable-web-security'] },
});
test.slow();

/** Resolves once Chromium has a connection to `serverUrl` and sends a request's headers on it. */
function waitForSentRequest(cdpSession, serverUrl) {
  return new Promise((resolve) => {
    cdpSession.on('Network.requestWillBeSentExtraInfo', ({ headers }) => {
      if (headers.Host === new URL(serverUrl).host) resolve();
    });
  });
}

/** Kills the server while the first request that satisfies `isTarget` waits for its response. */
async function killServerDuringRequest(page, server, isTarget) {
  const cdpSession = await page.context().newCDPSession(page);
  await cdpSession.send('Network.enable');
  let isKilled = false;
  await page.route(`${server.url}/**`, async (route) => {
    if (isKilled || !isTarget(route.request())) return route.continue();
    isKilled = true;
    server.suspendProcess();
    await Promise.all([waitForSentRequest(cdpSession, server.url), route.continue()]);
    await server.killProcess();
  });
}

test('signs in with the code that the production server sends by SMTP', async ({
  page,
  mailServer,
}) => {
  const email = generateEmail();
  await page.goto('/settings');

  await signIn(page, email, mailServer.getCode);

  await waitForBackup(page);
  await expect(page.getByText(email, { exact: true })).toBeVisible();
});

test('completes a backup after the server is killed during a sync', async ({
  page,
  otherPage,
  server,
  mailServer,
}) => {
  const email = generateEmail();
  const isSecondBatch = (request) =>
    request.url().endsWith('/sync') && request.postDataJSON().cursor > 0;
  await killServerDuringRequest(page, server, isSecondBatch);
  await page.goto('/settings?sample=1234');
  await signIn(page, email, mailServer.getCode);
  await expect(page.getByText(/^Can’t reach the backup server/)).toBeVisible();

  await server.startProcess();

  await waitForBackup(page);
  await signIn(otherPage, email, mailServer.getCode);
  await waitForBackup(otherPage);
  await otherPage.goto('/stats');
  await selectOption(otherPage, 'All time');
  await expect(otherPage.getByText('1,234', { exact: true }).first()).toBeVisible();
});

test('completes a backup after the server is killed during an upload', async ({
  page,
  otherPage,
  server,
  mailServer,
}) => {
  const email = generateEmail();
  await killServerDuringRequest(page, server, (request) => request.method() === 'PUT');
  await page.goto('/journal');
  await logSessionWithPhoto(page);
  await page.goto('/settings');
  await signIn(page, email, mailServer.getCode);
  await expect(page.getByText(/^Can’t reach the backup server/)).toBeVisible();

  await server.startProcess();

  await waitForBackup(page);
  await signIn(otherPage, email, mailServer.getCode);
  await waitForBackup(otherPage);
  await otherPage.goto('/journal');
  await expectDecodedPhoto(otherPage);
});
