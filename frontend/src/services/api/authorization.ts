export interface RequestSession {
  token: string;
  /** Aborts the request when the session ends. */
  signal: AbortSignal;
}

export function buildAuthorizationHeader(token: string): Record<string, string> {
  return { Authorization: `Bearer ${token}` };
}
