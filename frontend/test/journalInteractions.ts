import { screen } from '@testing-library/react-native';

import { renderApp } from './testDevice';

export function renderJournal(entries, url = '/journal') {
  return renderApp(url, { records: { journal_entry: entries } });
}

export function listEntryLabels() {
  return screen
    .queryAllByRole('button', { name: /\d+ minutes/ })
    .map(({ props }) => props.accessibilityLabel);
}
