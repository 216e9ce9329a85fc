import { useIsFocused } from '@react-navigation/native';
import { type AudioPlayer, useAudioPlayer, useAudioPlayerStatus } from 'expo-audio';
import { useEffect } from 'react';
import { createStore } from 'zustand';

import { useServices } from '@/contexts/ServicesContext';
import { useAppStateChange } from '@/hooks/useAppStateChange';
import { ignoreError } from '@/utils/ignoreError';

import { setAudioMode } from './setAudioMode';

const STATUS_INTERVAL_MS = 100;

/** The player that started last. Every other one pauses. */
const activePlayerId = createStore<string | null>(() => null);

interface NotePlayback {
  isPlaying: boolean;
  positionSec: number;
  togglePlayback: () => void;
  seekTo: (positionSec: number) => void;
}

/** On iOS `pause` deactivates the audio session, which would end a recording on another screen. */
function pauseIfPlaying(player: AudioPlayer): void {
  if (player.playing) player.pause();
}

export function useNotePlayback(uri: string | null): NotePlayback {
  const { audioOutput } = useServices();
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
    if (!isFocused) pauseIfPlaying(player);
  }, [player, isFocused]);

  useEffect(() => {
    if (!didJustFinish) return;
    player.pause();
    void player.seekTo(0);
  }, [player, didJustFinish]);

  useEffect(() => audioOutput.subscribeToDisconnect(() => player.pause()), [audioOutput, player]);

  // expo-audio resumes by itself on return to the foreground, where others may now be listening.
  useAppStateChange(() => pauseIfPlaying(player));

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
