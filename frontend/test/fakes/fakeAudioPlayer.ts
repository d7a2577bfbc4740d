const LOAD_DELAY_MS = 60;
const SEEK_DELAY_MS = 30;
const EVENT_DELAY_MS = 5;
// Android waits for the interval after each status update, so the updates drift.
const INTERVAL_DRIFT_MS = 3;
const SOUND_DURATION_SEC = 2;

/** expo-audio's AudioPlayer, after BaseAudioPlayer.kt and AudioPlayer.swift. */
export class FakeAudioPlayer {
  loop = false;
  isLoaded = false;
  playing = false;
  currentTime = 0;
  playWhenReady = false;
  listeners = new Set();
  playbackCount = 0;

  constructor(device, source, { updateInterval = 500 } = {}) {
    Object.assign(this, { device, updateInterval });
    this.replace(source);
  }

  addListener(_eventName, listener) {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }

  replace(source) {
    this.source = source;
    this.currentTime = 0;
    this.device.scheduleTask(LOAD_DELAY_MS, () => {
      this.isLoaded = true;
      this.updatePlayback();
      this.emitStatus();
    });
  }

  play() {
    this.device.activateAudio();
    this.playWhenReady = true;
    this.updatePlayback();
  }

  pause() {
    this.playWhenReady = false;
    this.updatePlayback();
  }

  seekTo(seconds) {
    return new Promise((resolve) => {
      this.device.scheduleTask(SEEK_DELAY_MS, () => {
        this.currentTime = seconds;
        this.playing = false;
        this.updatePlayback();
        resolve();
      });
    });
  }

  setActiveForLockScreen(isActive, metadata) {
    this.device.setLockScreen(isActive ? { player: this, metadata } : null);
  }

  updateLockScreenMetadata(metadata) {
    if (this.device.lockScreen?.player === this) this.device.lockScreen.metadata = metadata;
  }

  /** After an error a player stays idle until its source is replaced. */
  failPlayback() {
    this.isLoaded = false;
    this.updatePlayback();
    this.emitStatus({ error: 'AudioTrack write failed' });
  }

  /** The status is captured now and delivered later, so it can be outdated on arrival. */
  emitStatus(fields = {}) {
    const status = { playing: this.playing, isLoaded: this.isLoaded, error: null, ...fields };
    this.device.scheduleTask(EVENT_DELAY_MS, () =>
      this.listeners.forEach((listener) => listener(status)),
    );
  }

  /** Emits one event when playback starts or stops, and periodic ones only while it lasts. */
  updatePlayback() {
    const isPlaying = this.playWhenReady && this.isLoaded && this.currentTime < SOUND_DURATION_SEC;
    if (isPlaying === this.playing) return;
    this.playing = isPlaying;
    this.playbackCount += 1;
    this.emitStatus();
    if (!isPlaying) return;

    this.scheduleStatusUpdate();
    if (this.loop) return;
    if (this.currentTime === 0) this.device.sounds.push({ source: this.source, atMs: Date.now() });
    this.currentTime = Number.MIN_VALUE;
    this.scheduleWhilePlaying(SOUND_DURATION_SEC * 1000, () => this.finishPlayback());
  }

  finishPlayback() {
    this.currentTime = SOUND_DURATION_SEC;
    // AVPlayer pauses at the end. ExoPlayer does not, so a seek alone restarts it.
    if (this.device.platform === 'ios') this.playWhenReady = false;
    this.updatePlayback();
  }

  scheduleStatusUpdate() {
    this.scheduleWhilePlaying(this.updateInterval + INTERVAL_DRIFT_MS, () => {
      this.emitStatus();
      this.scheduleStatusUpdate();
    });
  }

  scheduleWhilePlaying(delayMs, task) {
    const { playbackCount } = this;
    this.device.scheduleTask(delayMs, () => playbackCount === this.playbackCount && task());
  }
}
