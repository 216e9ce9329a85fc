import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { playLightHaptic } from '@/animations/haptics';
import { Icon } from '@/components/Icon';
import { RoseArt } from '@/components/RoseArt';
import { useApi } from '@/features/account/SessionContext';
import type { FeedStory, RoseResult } from '@/services/api';
import { formatCount, formatNumber } from '@/utils/text';

import { raiseRoseCount, updateFeedStory } from './feedCache';
import { ReactionButton } from './ReactionButton';
import { useStoryErrorToast } from './storyErrors';

const ROSE_SIZE_PT = 20;
const BLOOM_ROTATION_DEG = 120;
const BLOOM_SPRING = { mass: 1, stiffness: 180, damping: 9 };

export function RoseButton({ story }: { story: FeedStory }): ReactNode {
  const api = useApi();
  const queryClient = useQueryClient();
  const showErrorToast = useStoryErrorToast();
  const bloomProgress = useSharedValue(1);
  const bloomStyle = useAnimatedStyle(() => ({
    transform: [
      { scale: bloomProgress.get() },
      { rotate: `${(bloomProgress.get() - 1) * BLOOM_ROTATION_DEG}deg` },
    ],
  }));

  // The optimistic count is the mutation's variable and never enters the cache. It therefore
  // disappears on failure, and the event for this same rose cannot add to it.
  const mutation = useMutation<RoseResult, Error, number>({
    mutationFn: async () => (await api.put<RoseResult>(`/stories/${story.id}/rose`)).data,
    onSuccess: (result) => {
      updateFeedStory(queryClient, story.id, () => ({ hasGivenRose: true }));
      raiseRoseCount(queryClient, story.id, result.roseCount);
    },
    onError: showErrorToast,
  });
  const optimisticCount = mutation.isError ? undefined : mutation.variables;
  const isGiven = story.hasGivenRose || optimisticCount !== undefined;
  const roseCount = Math.max(story.roseCount, optimisticCount ?? 0);

  function giveRose(): void {
    playLightHaptic();
    bloomProgress.set(0);
    bloomProgress.set(withSpring(1, BLOOM_SPRING));
    if (!isGiven) mutation.mutate(story.roseCount + 1);
  }

  return (
    <ReactionButton
      label={formatNumber(roseCount)}
      accessibilityLabel={`${isGiven ? 'Rose given' : 'Give a rose'}, ${formatCount(roseCount, 'rose')}`}
      activeColor={isGiven ? 'primary' : undefined}
      icon={
        <Animated.View style={bloomStyle}>
          {isGiven ? (
            <RoseArt size={ROSE_SIZE_PT} variant="red" />
          ) : (
            <Icon name="rose" size={ROSE_SIZE_PT} />
          )}
        </Animated.View>
      }
      onPress={giveRose}
    />
  );
}
