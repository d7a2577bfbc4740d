import { execFileSync, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

import { BACKEND_DIRECTORY } from './environment';
import { expect } from './fixtures';

const PYTHON_PATH = path.join(BACKEND_DIRECTORY, '.venv/bin/python');
const STARTUP_TIMEOUT_MS = 60_000;

/** Starts an SMTP server that keeps the last message of each recipient. */
export async function startMailServer(host) {
  const messagesByRecipient = new Map();
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, { envelope }, acceptMessage) {
      messagesByRecipient.set(envelope.rcptTo[0].address, await text(stream));
      acceptMessage();
    },
  });
  await once(smtpServer.listen(0, host), 'listening');

  return {
    port: smtpServer.server.address().port,
    getCode: (email) => /\r\n\r\n.*?\b(\d{6})\b/s.exec(messagesByRecipient.get(email))[1],
    stopServer: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}

/** The dev server of the Playwright run has created and migrated this database. */
function getTestDatabaseUrl() {
  const script = 'from dev.database import get_database_url; print(get_database_url("_e2e"))';
  return execFileSync(PYTHON_PATH, ['-c', script], { cwd: BACKEND_DIRECTORY }).toString().trim();
}

/** Controls `underhook.main:app` in a child process. Its data persists across a restart. */
export function createProductionServer({ host, port, smtpPort, mediaDirectory }) {
  const url = `http://${host}:${port}`;
  const env = {
    ...process.env,
    DATABASE_URL: getTestDatabaseUrl(),
    FEED_REFRESH_ENABLED: 'false',
    JWT_SECRET: randomBytes(32).toString('hex'),
    MAIL_FROM: 'underhook@example.com',
    MEDIA_DIRECTORY: mediaDirectory,
    SMTP_HOST: host,
    SMTP_PORT: String(smtpPort),
    SMTP_SECURITY: 'none',
  };
  const options = [`--host=${host}`, `--port=${port}`, '--log-level=warning'];
  const checkHealth = async () => expect((await fetch(`${url}/health`)).status).toBe(200);
  let childProcess;
  let processExit;

  return {
    url,
    async startProcess() {
      childProcess = spawn(PYTHON_PATH, ['-m', 'uvicorn', 'underhook.main:app', ...options], {
        cwd: BACKEND_DIRECTORY,
        env,
        stdio: 'inherit',
      });
      processExit = once(childProcess, 'exit');
      await expect(checkHealth).toPass({ timeout: STARTUP_TIMEOUT_MS });
    },
    /** Leaves connections open and unanswered. */
    suspendProcess: () => childProcess.kill('SIGSTOP'),
    async killProcess() {
      childProcess.kill('SIGKILL');
      await processExit;
    },
  };
}
