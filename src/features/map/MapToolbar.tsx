import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Column, Row } from '@/components/Flex';
import { IconButton } from '@/components/IconButton';
import type { Point } from '@/utils/Point';

import { centerCamera, getCenter, isVisible, MAX_SCALE, zoomCamera } from './camera';
import type { CameraControls } from './useCamera';

const ZOOM_STEP_FACTOR = 2;

interface MapToolbarProps {
  controls: CameraControls;
  /** Zooming centers this point while it is in view. */
  focusPoint: Point | undefined;
}

/** The alternatives to the map's gestures: a list of all countries, and zoom buttons. */
export function MapToolbar({ controls, focusPoint }: MapToolbarProps): ReactNode {
  const navigation = useNavigation();
  const { liveCamera, renderedCamera, animateCamera } = controls;

  function zoomMap(factor: number): void {
    const camera = liveCamera.get();
    const center = focusPoint && isVisible(camera, focusPoint) ? focusPoint : getCenter(camera);
    animateCamera(centerCamera(zoomCamera(camera, factor, center), center));
  }

  return (
    <Row gap="xs">
      <Column fill align="flex-start">
        <Button
          label="All countries"
          icon="list"
          variant="text"
          onPress={() => navigation.navigate('MapCountries')}
        />
      </Column>
      <IconButton
        icon="minus"
        accessibilityLabel="Zoom out"
        isDisabled={renderedCamera.scale === 1}
        onPress={() => zoomMap(1 / ZOOM_STEP_FACTOR)}
      />
      <IconButton
        icon="plus"
        accessibilityLabel="Zoom in"
        isDisabled={renderedCamera.scale === MAX_SCALE}
        onPress={() => zoomMap(ZOOM_STEP_FACTOR)}
      />
    </Row>
  );
}
