export function PlaylistsMenuCard(): null {
  return null;
}
