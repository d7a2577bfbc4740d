import path from 'node:path';

const PHOTO_PATH = path.join(__dirname, '../../assets/images/icon.png');

export function getButton(scope, name) {
  return scope.getByRole('button', { name });
}

export function pressButton(scope, name) {
  return scope.getByRole('button', { name, exact: true }).click();
}

export function pressTab(scope, name) {
  return scope.getByRole('tab', { name, exact: true }).click();
}

export function selectOption(scope, name) {
  return scope.getByRole('radio', { name, exact: true }).click();
}

export function getTextbox(scope, name) {
  return scope.getByRole('textbox', { name, exact: true });
}

/** Logs a session from the Journal tab and waits for the list. */
export async function logSession(page, { category, durationMin = 60, partner = '' }) {
  await pressButton(page, 'Add session');
  await selectOption(page.getByRole('radiogroup', { name: 'Category', exact: true }), category);
  await getTextbox(page, 'Duration in minutes').fill(String(durationMin));
  await getTextbox(page, 'Partner').fill(partner);
  await pressButton(page, 'Save session');
  await page.getByRole('heading', { name: 'Journal' }).waitFor();
}

/** Adds a photo to the open entry form and waits for its thumbnail. */
export async function addPhoto(page) {
  await pressButton(page, 'Add photo');
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose from library');
  await (await fileChooser).setFiles(PHOTO_PATH);
  await page.getByRole('button', { name: 'View photo' }).waitFor();
}
