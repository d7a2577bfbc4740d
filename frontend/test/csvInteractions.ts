import { buildDocument } from './builders/csv';
import { pressButton } from './interactions';
import { renderApp } from './testDevice';

export function chooseFile({ services }, content, buttonName = 'Choose a file') {
  services.documentAccess.pickDocument.mockResolvedValueOnce(buildDocument(content));
  return pressButton(buttonName);
}

export async function renderPreview(content, savedEntries = []) {
  const device = await renderApp('/import', { records: { journal_entry: savedEntries } });
  await chooseFile(device, content);
  return device;
}
