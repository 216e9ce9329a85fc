import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { ActivityIndicator } from 'react-native';

import { Column, Row } from '@/components/Flex';
import { IconButton } from '@/components/IconButton';
import { MessageState } from '@/components/MessageState';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ThemedText } from '@/components/ThemedText';
import { useMediaUri } from '@/features/media/useMediaUri';
import { ZoomableImage } from '@/features/media/ZoomableImage';
import { useTheme } from '@/theme';

type PhotoViewerProps = StaticScreenProps<{ photoIds: string[]; initialIndex: number }>;

export function PhotoViewerScreen({ route }: PhotoViewerProps): ReactNode {
  const { photoIds, initialIndex } = route.params;
  const { colors } = useTheme();
  const [index, setIndex] = useState(initialIndex);
  const { uri, hasFailed, retryLoad } = useMediaUri({ id: photoIds[index] ?? '', kind: 'photo' });
  const hasSeveral = photoIds.length > 1;
  const title = hasSeveral ? `Photo ${index + 1} of ${photoIds.length}` : 'Your photo';

  function moveIndex(step: number): void {
    if (photoIds[index + step] !== undefined) setIndex(index + step);
  }

  return (
    <Screen
      layout="list"
      header={<ScreenHeader title={title} leading="close" />}
      footer={
        <Row gap="sm">
          {hasSeveral && (
            <IconButton
              icon="chevron-left"
              accessibilityLabel="Previous photo"
              isDisabled={index === 0}
              onPress={() => moveIndex(-1)}
            />
          )}
          <ThemedText variant="caption" color="textTertiary" align="center" fill>
            {uri !== null && 'Pinch or double-tap to zoom.'}
          </ThemedText>
          {hasSeveral && (
            <IconButton
              icon="chevron-right"
              accessibilityLabel="Next photo"
              isDisabled={index === photoIds.length - 1}
              onPress={() => moveIndex(1)}
            />
          )}
        </Row>
      }
    >
      {uri !== null && (
        <ZoomableImage key={uri} uri={uri} accessibilityLabel={title} onSwipe={moveIndex} />
      )}
      {uri === null && !hasFailed && (
        <Column fill justify="center">
          <ActivityIndicator size="large" color={colors.primary} aria-label="Loading the photo" />
        </Column>
      )}
      {hasFailed && (
        <MessageState
          icon="cloud-off"
          title="This photo isn’t on this phone yet."
          message="Check your connection, and we’ll fetch it."
          action={{ label: 'Try again', onPress: retryLoad }}
        />
      )}
    </Screen>
  );
}
