import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Row } from '@/components/Flex';
import { MessageState } from '@/components/MessageState';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useServices } from '@/contexts/ServicesContext';
import { completeCameraRequest } from '@/features/media/cameraRequest';
import { CameraViewfinder } from '@/features/media/CameraViewfinder';
import { useMediaPermission } from '@/features/media/useMediaPermission';

export function CameraScreen(): ReactNode {
  const navigation = useNavigation();
  const { photos, openSystemSettings } = useServices();
  const permission = useMediaPermission('camera');
  const [hasPermissionResult, setHasPermissionResult] = useState(false);
  const [photoUri, setPhotoUri] = useState<string | null>(null);

  function discardPhoto(): void {
    if (photoUri !== null) photos.deleteTemporaryFile(photoUri);
    setPhotoUri(null);
  }

  function acceptPhoto(): void {
    if (completeCameraRequest(photoUri)) navigation.goBack();
  }

  const requestPermission = useEffectEvent(permission.requestPermission);
  const cancelRequest = useEffectEvent(() => {
    if (completeCameraRequest(null)) discardPhoto();
  });
  useEffect(() => {
    void requestPermission().then(() => setHasPermissionResult(true));
    return () => cancelRequest();
  }, []);

  const canUseCamera = hasPermissionResult && !permission.isDenied;
  return (
    <Screen layout="fixed" header={<ScreenHeader title="Camera" leading="close" />}>
      {permission.isDenied && (
        <MessageState
          icon="camera-off"
          title="Camera access is off."
          message="Mossrose needs it to take a photo. Only you will see it."
          action={{ label: 'Open Settings', onPress: () => void openSystemSettings() }}
        />
      )}
      {canUseCamera && photoUri === null && <CameraViewfinder onCapture={setPhotoUri} />}
      {photoUri !== null && (
        <>
          <Card style={styles.fill}>
            <Image
              accessible
              accessibilityLabel="The photo you took"
              source={{ uri: photoUri }}
              contentFit="contain"
              cachePolicy="none"
              style={StyleSheet.absoluteFill}
            />
          </Card>
          <Row gap="sm">
            <Button label="Retake" variant="secondary" onPress={discardPhoto} style={styles.fill} />
            <Button label="Use photo" onPress={acceptPhoto} style={styles.fill} />
          </Row>
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
