const MAX_LOGGED_ERROR_COUNT = 50;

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
