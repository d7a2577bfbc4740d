import { router } from 'expo-router';

/** Opens the reading page of the entry with `id`. */
export function openSession(id: string): void {
  router.navigate({ pathname: '/session/[id]', params: { id } });
}
