const MAX_LOGGED_ERROR_COUNT = 50;
const MAX_CAUSE_DEPTH = 3;
const IDENTIFIER_PATTERN = /^[A-Za-z_$]{1,48}$/;

// A message can hold SQL parameters, an address or a token, so only these phrases are taken from it.
const KNOWN_PHRASES = [
  'constraint failed',
  'database disk image is malformed',
  'database is locked',
  'database or disk is full',
  'disk I/O error',
  'no such column',
  'no such table',
  'Network Error',
  'Cannot read prop',
  'is not a function',
  'Invalid time value',
  'Maximum update depth exceeded',
];

let loggedLines: string[] = [];

function describeError(error: unknown, depth = 0): string {
  if (!(error instanceof Error)) return typeof error;
  const identifiers = [error.name, 'code' in error ? String(error.code) : ''].filter((text) =>
    IDENTIFIER_PATTERN.test(text),
  );
  const phrases = KNOWN_PHRASES.filter((phrase) => error.message.includes(phrase));
  const description = [...identifiers, ...phrases].join(', ');
  if (!error.cause || depth === MAX_CAUSE_DEPTH) return description;
  return `${description}, caused by ${describeError(error.cause, depth + 1)}`;
}

/** Returns `error.stack` without the name and message that it starts with. */
function getStackFrames(error: unknown): string {
  if (!(error instanceof Error)) return '';
  const header = `${error.name}: ${error.message}\n`;
  return error.stack?.startsWith(header) ? `\n${error.stack.slice(header.length)}` : '';
}

/** Records a caught `error` without its message. `operation` names the function that failed. */
export function logError(operation: string, error: unknown): void {
  const description = `${operation}: ${describeError(error)}`;
  console.warn(description + getStackFrames(error));
  const line = `${new Date().toISOString()} ${description}`;
  loggedLines = [...loggedLines, line].slice(-MAX_LOGGED_ERROR_COUNT);
}

/** Returns a line for each logged error, with its UTC time, operation, type and code. */
export function describeLoggedErrors(): string[] {
  return loggedLines;
}
