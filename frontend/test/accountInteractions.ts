import { enterText, pressButton } from './interactions';
import { EMAIL } from './syncDevice';

/** Starts on the Settings screen and ends on the code step. */
export async function requestCode(email = EMAIL) {
  await pressButton(/^(Sign in( again)?|Start a new backup)$/);
  await enterText('Email', email);
  await pressButton('Send code');
}

export function enterLastCode(api, email = EMAIL) {
  return enterText('Six-digit code', api.server.codesByEmail.get(email));
}

export async function signIn(api, email = EMAIL) {
  await requestCode(email);
  await enterLastCode(api, email);
}

export async function signOut() {
  await pressButton('Sign out');
  await pressButton('Sign out now');
}
