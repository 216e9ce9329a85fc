/** Stands in for expo-audio, which needs its native module. It follows that module's states. */
import { randomUUID } from 'node:crypto';

import { useState } from 'react';
import { createStore, useStore } from 'zustand';

class FakeRecorder {
  uri: string | null = null;
  isRecording = false;
  durationMillis = 0;
  private isPrepared = false;

  async prepareToRecordAsync() {
    if (this.isPrepared) throw new Error('AudioRecorder has already been prepared.');
    this.isPrepared = true;
    this.uri = `file:///cache/${randomUUID()}.m4a`;
  }

  record() {
    this.isRecording = true;
  }

  readonly stop = jest.fn(async () => {
    this.isPrepared = false;
    this.isRecording = false;
    this.durationMillis = 0;
  });

  /** As on iOS, its `isRecording` stays true when the system pauses the recorder. */
  getStatus() {
    return { isRecording: this.isPrepared, durationMillis: this.durationMillis, metering: -20 };
  }
}

class FakePlayer {
  readonly id = randomUUID();
  readonly status = createStore(() => ({ playing: false, currentTime: 0, didJustFinish: false }));

  get playing() {
    return this.status.getState().playing;
  }

  play() {
    this.status.setState({ playing: true });
  }

  pause() {
    this.status.setState({ playing: false });
    // iOS deactivates the audio session, which recorders share.
    for (const recorder of recorders) recorder.isRecording = false;
  }

  async seekTo(currentTime: number) {
    this.status.setState({ currentTime });
  }
}

const recorders: FakeRecorder[] = [];

function createRecorder() {
  const recorder = new FakeRecorder();
  recorders.push(recorder);
  return recorder;
}

export function getLatestRecorder() {
  return recorders.at(-1)!;
}

export const expoAudioMock = {
  RecordingPresets: { HIGH_QUALITY: {} },
  getRecordingPermissionsAsync: jest.fn(),
  requestRecordingPermissionsAsync: jest.fn(),
  setAudioModeAsync: async () => {},
  useAudioRecorder: () => useState(createRecorder)[0],
  useAudioPlayer: () => useState(() => new FakePlayer())[0],
  useAudioPlayerStatus: (player: FakePlayer) => useStore(player.status),
};
