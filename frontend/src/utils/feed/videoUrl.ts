export function buildVideoUrl(videoId: string, startSec?: number | null): string {
  const url = `https://www.youtube.com/watch?v=${encodeURIComponent(videoId)}`;
  return startSec ? `${url}&t=${startSec}s` : url;
}
