import { type CameraType, CameraView } from 'expo-camera';
import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { playLightHaptic } from '@/animations/haptics';
import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { Row } from '@/components/Flex';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { MessageState } from '@/components/MessageState';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { sizes } from '@/theme';

import { RoundCaptureButton } from './RoundCaptureButton';

export function CameraViewfinder({ onCapture }: { onCapture: (uri: string) => void }): ReactNode {
  const cameraRef = useRef<CameraView>(null);
  const [status, setStatus] = useState<'starting' | 'ready' | 'unavailable'>('starting');
  const [facing, setFacing] = useState<CameraType>('back');
  const [isFlashOn, setIsFlashOn] = useState(false);

  const capture = useAsyncAction(async () => {
    playLightHaptic();
    const picture = await cameraRef.current?.takePictureAsync({ shutterSound: false });
    if (picture) onCapture(picture.uri);
  });

  if (status === 'unavailable') {
    return (
      <MessageState
        icon="camera-off"
        title="The camera didn’t start."
        message="Another app may be using it."
        action={{ label: 'Try again', onPress: () => setStatus('starting') }}
      />
    );
  }

  return (
    <>
      {capture.error !== null && (
        <Banner tone="danger" message="We couldn’t take that photo. Please try again." />
      )}
      <Card style={styles.preview}>
        <CameraView
          ref={cameraRef}
          facing={facing}
          flash={isFlashOn ? 'on' : 'off'}
          // The app is locked to portrait, but a photo taken sideways must still come out upright.
          responsiveOrientationWhenOrientationLocked
          onCameraReady={() => setStatus('ready')}
          onMountError={() => setStatus('unavailable')}
          style={StyleSheet.absoluteFill}
        />
      </Card>
      <Row justify="space-evenly">
        <IconButton
          icon={isFlashOn ? 'zap' : 'zap-off'}
          accessibilityLabel={isFlashOn ? 'Turn the flash off' : 'Turn the flash on'}
          size={sizes.button}
          onPress={() => setIsFlashOn(!isFlashOn)}
        />
        <RoundCaptureButton
          accessibilityLabel="Take the photo"
          isDisabled={status !== 'ready' || capture.isRunning}
          onPress={capture.run}
        >
          <Icon name="camera" size={26} color="onPrimary" />
        </RoundCaptureButton>
        <IconButton
          icon="refresh-cw"
          accessibilityLabel="Switch camera"
          size={sizes.button}
          onPress={() => setFacing(facing === 'back' ? 'front' : 'back')}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ preview: { flex: 1 } });
