import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Entrance } from '@/animations/Entrance';

import { Candle } from './scene/Candle';
import { Fireflies } from './scene/Fireflies';
import { Garden } from './scene/Garden';
import { SCENE_HEIGHT } from './scene/geometry';
import { Inscriptions } from './scene/Inscriptions';
import { StoneArtwork } from './scene/StoneArtwork';

const MIN_HEIGHT_PT = 130;
const EXAMPLE_LABELS = ['the last voicemail', 'what I never said', '“maybe one day”'];

/** The stone in full bloom, in the height that the Welcome form leaves free. */
export function WelcomeScene(): ReactNode {
  const [freeHeight, setFreeHeight] = useState(0);
  return (
    <View style={styles.frame} onLayout={(event) => setFreeHeight(event.nativeEvent.layout.height)}>
      {freeHeight > 0 && (
        <Entrance style={styles.scene}>
          <Garden maxHeight={freeHeight}>
            <StoneArtwork stage={5} />
            <Inscriptions stage={5} labels={EXAMPLE_LABELS} />
            <Candle />
            <Fireflies stage={5} />
          </Garden>
        </Entrance>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, minHeight: MIN_HEIGHT_PT, maxHeight: SCENE_HEIGHT },
  scene: { position: 'absolute', bottom: 0, left: 0, right: 0 },
});
