import { webPage } from './fakeWebView';
import { advanceTimers } from '../interactions';

const STATE_CODES = { ended: 0, playing: 1, paused: 2 };

export const VIDEO_DURATION_SEC = 60;

/** The documented behaviour of `YT.Player` in YouTube's IFrame Player API. */
class FakeYouTubePlayer {
  state = 'unstarted';
  rate = 1;

  constructor(_elementId, { playerVars, events }) {
    this.events = events;
    this.timeSec = playerVars.start;
    events.onReady({});
  }

  setState(state) {
    if (state === this.state) return;
    this.state = state;
    this.events.onStateChange({ data: STATE_CODES[state] });
  }

  advanceClock(elapsedSec) {
    if (this.state !== 'playing') return;
    this.timeSec = Math.min(this.timeSec + elapsedSec * this.rate, VIDEO_DURATION_SEC);
    if (this.timeSec === VIDEO_DURATION_SEC) this.setState('ended');
  }

  getCurrentTime() {
    return this.timeSec;
  }

  playVideo() {
    this.setState('playing');
  }

  pauseVideo() {
    if (this.state === 'playing') this.setState('paused');
  }

  seekTo(timeSec) {
    this.timeSec = timeSec;
    if (this.state !== 'paused') this.playVideo();
  }

  setPlaybackRate(rate) {
    if (rate === this.rate) return;
    this.rate = rate;
    this.events.onPlaybackRateChange({ data: rate });
  }
}

/** Delivers a message from the page, and the page's response to the resulting command. */
export async function deliverMessages() {
  await advanceTimers(1);
  await advanceTimers(1);
}

export async function loadIframeApi() {
  webPage.window.YT = { Player: FakeYouTubePlayer };
  webPage.window.onYouTubeIframeAPIReady();
  await deliverMessages();
  return webPage.window.player;
}
