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

export interface LoggedError {
  /** UTC. */
  loggedAt: string;
  operation: string;
  error: unknown;
}

let loggedErrors: LoggedError[] = [];

/** Records a caught `error`. `operation` names the function that failed and holds no user data. */
export function logError(operation: string, error: unknown): void {
  console.warn(`${operation} failed`, error);
  const loggedError = { loggedAt: new Date().toISOString(), operation, error };
  loggedErrors = [...loggedErrors, loggedError].slice(-MAX_LOGGED_ERROR_COUNT);
}

export function listLoggedErrors(): LoggedError[] {
  return loggedErrors;
}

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

/** Returns a line for each logged error, with its type and code but without its message or stack. */
export function describeLoggedErrors(): string[] {
  return loggedErrors.map(
    ({ loggedAt, operation, error }) => `${loggedAt} ${operation}: ${describeError(error)}`,
  );
}
