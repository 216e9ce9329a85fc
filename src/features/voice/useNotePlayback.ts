import { useIsFocused } from '@react-navigation/native';
import { useAudioPlayer, useAudioPlayerStatus } from 'expo-audio';
import { useEffect } from 'react';
import { createStore } from 'zustand';

import { useAppStateChange } from '@/hooks/useAppStateChange';
import { ignoreError } from '@/utils/ignoreError';

import { setAudioMode } from './VoiceRecorder';

const STATUS_INTERVAL_MS = 100;

/** The player that started last. Every other one pauses. */
const activePlayerId = createStore<string | null>(() => null);

interface NotePlayback {
  isPlaying: boolean;
  positionSec: number;
  togglePlayback: () => void;
  seekTo: (positionSec: number) => void;
}

export function useNotePlayback(uri: string | null): NotePlayback {
  const player = useAudioPlayer(uri, { updateInterval: STATUS_INTERVAL_MS });
  const { playing, currentTime, didJustFinish } = useAudioPlayerStatus(player);
  const isFocused = useIsFocused();

  useEffect(
    () =>
      activePlayerId.subscribe((id) => {
        if (id !== player.id) player.pause();
      }),
    [player],
  );

  useEffect(() => {
    if (!isFocused || didJustFinish) player.pause();
    if (didJustFinish) void player.seekTo(0);
  }, [player, isFocused, didJustFinish]);

  // expo-audio resumes by itself on return to the foreground, where others may now be listening.
  useAppStateChange(() => player.pause());

  async function startPlayback(): Promise<void> {
    await setAudioMode(false);
    activePlayerId.setState(player.id);
    player.play();
  }

  function togglePlayback(): void {
    if (playing) player.pause();
    // A phone call holds the audio session. The note then stays paused.
    else startPlayback().catch(ignoreError);
  }

  return {
    isPlaying: playing,
    positionSec: currentTime,
    togglePlayback,
    seekTo: (positionSec) => void player.seekTo(positionSec),
  };
}
