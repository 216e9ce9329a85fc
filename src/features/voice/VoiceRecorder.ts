import { type AudioRecorder, type RecordingOptions, RecordingPresets } from 'expo-audio';
import { createStore } from 'zustand';

import type { Attachment } from '@/features/media/attachments';
import type { MediaFiles } from '@/features/media/MediaFiles';
import { API_LIMITS } from '@/services/api';
import { createSerialQueue } from '@/utils/createSerialQueue';
import { ignoreError } from '@/utils/ignoreError';

import { setAudioMode } from './setAudioMode';
import { buildWaveform, toLevel } from './waveform';

export const MAX_DURATION_SEC = API_LIMITS.Media.durationSec.maximum;

/** Mono AAC in MP4: 2.4 MB for five minutes. */
export const RECORDING_OPTIONS: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
};

const POLL_INTERVAL_MS = 100;
// A shorter recording is a double tap, and Android writes no valid file for it.
const MIN_DURATION_SEC = 0.5;

interface RecorderState {
  /** `unstored` is a finished recording that could not be moved out of the cache. */
  phase: 'idle' | 'recording' | 'unstored';
  durationSec: number;
  levels: number[];
}

/** Records one voice note at a time. However a recording ends, it is passed to `onRecorded`. */
export class VoiceRecorder {
  readonly state = createStore<RecorderState>(() => ({
    phase: 'idle',
    durationSec: 0,
    levels: [],
  }));
  private readonly enqueueOperation = createSerialQueue();
  private pollTimer: ReturnType<typeof setInterval> | undefined;

  constructor(
    private readonly recorder: AudioRecorder,
    private readonly mediaFiles: MediaFiles,
    private readonly onRecorded: (note: Attachment) => Promise<void>,
  ) {}

  isIdle(): boolean {
    return this.state.getState().phase === 'idle';
  }

  startRecording(): Promise<void> {
    return this.enqueueOperation(async () => {
      if (!this.isIdle()) return;
      await setAudioMode(true);
      // Without options, iOS would reuse the previous recording's file.
      await this.recorder.prepareToRecordAsync(RECORDING_OPTIONS);
      try {
        this.recorder.record();
      } catch (error) {
        // Android refuses to prepare the recorder again until it is stopped.
        await this.recorder.stop();
        throw error;
      }
      this.state.setState({ phase: 'recording', durationSec: 0, levels: [] });
      this.pollTimer = setInterval(() => this.pollRecorder(), POLL_INTERVAL_MS);
    });
  }

  /** Resolves to `false` if a recording could not be stored. Another call tries again. */
  stopRecording(): Promise<boolean> {
    return this.enqueueOperation(async () => {
      clearInterval(this.pollTimer);
      if (this.isIdle()) return true;
      try {
        await this.storeRecording();
      } catch {
        this.state.setState({ phase: 'unstored' });
        return false;
      }
      await this.resetToIdle();
      return true;
    });
  }

  discardUnstoredRecording(): Promise<void> {
    return this.enqueueOperation(async () => {
      if (this.state.getState().phase !== 'unstored') return;
      const { uri } = this.recorder;
      // After a failure the file stays in the cache, which sign-out erases.
      if (uri !== null) await this.mediaFiles.deleteCapture(uri).catch(ignoreError);
      await this.resetToIdle();
    });
  }

  private async resetToIdle(): Promise<void> {
    this.state.setState({ phase: 'idle' });
    // Playback sets the mode again.
    await setAudioMode(false).catch(ignoreError);
  }

  private async storeRecording(): Promise<void> {
    const { phase, durationSec, levels } = this.state.getState();
    if (phase === 'recording') await this.recorder.stop();
    const { uri } = this.recorder;
    if (uri === null || durationSec < MIN_DURATION_SEC) return;
    await this.onRecorded({
      ...(await this.mediaFiles.importCapture('voice', uri)),
      durationSec: Math.min(Math.round(durationSec), MAX_DURATION_SEC),
      waveform: buildWaveform(levels),
    });
  }

  private pollRecorder(): void {
    // On iOS only this property reads the system's recorder. The status has expo-audio's own flag.
    const { isRecording } = this.recorder;
    const { durationMillis, metering } = this.recorder.getStatus();
    this.state.setState(({ durationSec, levels }) => ({
      // The native duration returns to zero when the system ends the recording.
      durationSec: Math.max(durationSec, durationMillis / 1000),
      levels: [...levels, toLevel(metering)],
    }));
    // A call pauses the recorder, and expo-audio would reopen the microphone afterwards.
    if (!isRecording || durationMillis >= MAX_DURATION_SEC * 1000) void this.stopRecording();
  }
}
