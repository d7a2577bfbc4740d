export { PlaylistsScreen as default } from '@/components/playlists/PlaylistsScreen';
