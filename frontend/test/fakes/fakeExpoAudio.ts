import { setImmediate as waitForRealImmediate } from 'node:timers/promises';
import { AppState, Platform } from 'react-native';

import { installFakeAppState } from './fakeAppState';
import { FakeAudioPlayer } from './fakeAudioPlayer';

const ANDROID_BACKGROUND_LIMIT_MS = 180_000;

let currentDevice = null;

export const createAudioPlayer = (source, options) => currentDevice.createPlayer(source, options);

export async function setAudioModeAsync(audioMode) {
  currentDevice.audioMode = audioMode;
  currentDevice.audioModeChangeCount += 1;
}

/** The system around expo-audio, after AudioModule.kt, AudioControlsService.kt and AudioModule.swift. */
class FakeAudioDevice {
  /** Each sound that started from its beginning, as `{source, atMs}`. */
  sounds = [];
  players = [];
  audioMode = {};
  audioModeChangeCount = 0;
  lockScreen = null;
  isMusicPlaying = true;
  isInCall = false;
  nativeTasks = [];
  setAppState = installFakeAppState();
  bootedAtMs = Date.now() - performance.now();

  constructor(platform) {
    this.platform = platform;
    // `moveClockTo` passes time with `jest.setSystemTime`, which Jest's monotonic clock ignores.
    performance.now = () => Date.now() - this.bootedAtMs;
  }

  createPlayer(source, options) {
    const player = new FakeAudioPlayer(this, source, options);
    this.players.push(player);
    return player;
  }

  activateAudio() {
    if (this.isInCall) throw new Error('Session activation failed');
    if (this.audioMode.interruptionMode !== 'mixWithOthers') this.isMusicPlaying = false;
  }

  setLockScreen(lockScreen) {
    if (lockScreen && this.lockScreen) throw new Error('Session ID must be unique');
    if (lockScreen && AppState.currentState !== 'active') {
      throw new Error('ForegroundServiceStartNotAllowedException');
    }
    this.lockScreen = lockScreen;
  }

  isPlaying() {
    return this.players.some(({ playing }) => playing);
  }

  pauseAllPlayers() {
    this.players.filter(({ playing }) => playing).forEach((player) => player.pause());
  }

  enterBackground() {
    this.setAppState('background');
    if (!this.audioMode.shouldPlayInBackground) this.pauseAllPlayers();
    this.scheduleTask(ANDROID_BACKGROUND_LIMIT_MS, () => {
      const isUnprotected = this.platform === 'android' && !this.lockScreen;
      if (isUnprotected && AppState.currentState === 'background') this.pauseAllPlayers();
    });
  }

  enterForeground() {
    this.setAppState('active');
  }

  disconnectHeadphones() {
    if (this.platform === 'ios') this.pauseAllPlayers();
  }

  /** An iOS interruption. Returns the function that ends it. */
  startCall() {
    const interruptedPlayers = this.players.filter(({ playing }) => playing);
    this.isInCall = true;
    this.pauseAllPlayers();
    return ({ shouldResume }) => {
      this.isInCall = false;
      if (shouldResume) interruptedPlayers.forEach((player) => player.play());
    };
  }

  /** Native tasks follow the monotonic clock, so they keep their remaining delays. */
  changeSystemClock(changeSec) {
    this.bootedAtMs += changeSec * 1000;
    jest.setSystemTime(Date.now() + changeSec * 1000);
    for (const task of this.nativeTasks) task.dueAtMs += changeSec * 1000;
  }

  /** Native tasks run whether or not JavaScript timers do. */
  scheduleTask(delayMs, runTask) {
    this.nativeTasks.push({ dueAtMs: Date.now() + delayMs, runTask });
    this.nativeTasks.sort((first, second) => first.dueAtMs - second.dueAtMs);
  }

  /** In the background Android freezes JavaScript timers, and iOS does while nothing plays. */
  moveClockTo(timeMs) {
    const areTimersRunning =
      AppState.currentState === 'active' || (this.platform === 'ios' && this.isPlaying());
    if (areTimersRunning) jest.advanceTimersByTime(timeMs - Date.now());
    else jest.setSystemTime(timeMs);
  }

  async advanceTime(durationSec) {
    const endMs = Date.now() + durationSec * 1000;
    await waitForRealImmediate();
    while (Date.now() < endMs) {
      // Short steps let a JavaScript timer schedule native tasks in time.
      this.moveClockTo(Math.min(endMs, Date.now() + 100, this.nativeTasks[0]?.dueAtMs ?? endMs));
      while (this.nativeTasks[0]?.dueAtMs <= Date.now()) this.nativeTasks.shift().runTask();
      await waitForRealImmediate();
    }
  }
}

/** Makes this module behave as expo-audio on a new device. Requires fake timers. */
export function createFakeAudioDevice(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  currentDevice = new FakeAudioDevice(platform);
  return currentDevice;
}
