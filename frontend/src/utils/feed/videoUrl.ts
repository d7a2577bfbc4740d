import { secondsInDay, secondsInHour, secondsInMinute } from 'date-fns/constants';

// Captures the host, the path, and the query with the fragment. Without a scheme, the host must
// not continue another host, path or address.
const YOUTUBE_URL =
  /(?:https?:\/\/|(?<![\w.@/-]))(?:(?:www|m|music)\.)?(youtube\.com|youtube-nocookie\.com|youtu\.be)(\/[\w/-]*)([^\s<>"()[\],]*)/gi;
const ID_IN_SHORT_PATH = /^\/([\w-]+)/;
const ID_IN_PATH = /^\/(?:embed|shorts|live|v)\/([\w-]+)/i;
const WATCH_PATH = /^\/watch\/?$/i;
// `;` ends the `&amp;` of a link that was copied from HTML.
const ID_IN_PARAMETERS = /[?&;]v=([\w-]+)/;
const TIME_IN_PARAMETERS = /[?&;#](?:t|start)=(?=\d)(?:(\d+)h)?(?:(\d+)m)?(?:(\d+)s?)?\b/i;

// A scheme, `www.`, or a domain with a path.
const WEB_LINK = /:\/\/|\bwww\.|\w\.[a-z]{2,6}\//i;

const VIDEO_ID_LENGTH = 11;
// These follow `/embed/` and have the length of an id.
const RESERVED_PATH_SEGMENTS = ['videoseries', 'live_stream'];
const MAX_START_SEC = secondsInDay;

export interface VideoLink {
  videoId: string;
  /** Null if the link starts at the beginning, or if its time is invalid. */
  startSec: number | null;
}

export function buildVideoUrl(videoId: string, startSec?: number | null): string {
  const url = `https://www.youtube.com/watch?v=${encodeURIComponent(videoId)}`;
  return startSec ? `${url}&t=${startSec}s` : url;
}

export function containsLink(text: string): boolean {
  return WEB_LINK.test(text);
}

function extractVideoId(host: string, path: string, parameters: string): string | undefined {
  if (host.toLowerCase() === 'youtu.be') return ID_IN_SHORT_PATH.exec(path)?.[1];
  if (WATCH_PATH.test(path)) return ID_IN_PARAMETERS.exec(parameters)?.[1];
  return ID_IN_PATH.exec(path)?.[1];
}

function parseStartSec(parameters: string): number | null {
  const [, hours = 0, minutes = 0, seconds = 0] = TIME_IN_PARAMETERS.exec(parameters) ?? [];
  const startSec =
    Number(hours) * secondsInHour + Number(minutes) * secondsInMinute + Number(seconds);
  return startSec > 0 && startSec <= MAX_START_SEC ? startSec : null;
}

/** Returns the first link to a YouTube video within `text`, in time linear in its length. */
export function parseYouTubeUrl(text: string): VideoLink | null {
  for (const [, host = '', path = '', parameters = ''] of text.matchAll(YOUTUBE_URL)) {
    const videoId = extractVideoId(host, path, parameters);
    if (videoId?.length === VIDEO_ID_LENGTH && !RESERVED_PATH_SEGMENTS.includes(videoId)) {
      return { videoId, startSec: parseStartSec(parameters) };
    }
  }
  return null;
}
