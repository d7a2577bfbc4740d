import { getTechniqueId } from '@/utils/techniques/names';

export function buildTechniqueNote(name, overrides = {}) {
  return { id: getTechniqueId(name), name, kind: null, notes: '', isFocus: false, ...overrides };
}

export function buildFocusNotes(names) {
  return names.map((name) => buildTechniqueNote(name, { isFocus: true }));
}
