import type { ReactNode } from 'react';

import { IconButton } from '@/components/IconButton';
import { sizes } from '@/theme';

import type { PhotoPicker } from './usePhotoPicker';

interface PhotoButtonsProps {
  picker: PhotoPicker;
  isDisabled?: boolean;
}

export function PhotoButtons({ picker, isDisabled = false }: PhotoButtonsProps): ReactNode {
  return (
    <>
      <IconButton
        icon="camera"
        accessibilityLabel="Take a photo"
        size={sizes.button}
        isDisabled={isDisabled || picker.isBusy}
        onPress={picker.takePhoto}
      />
      <IconButton
        icon="image"
        accessibilityLabel="Choose a photo"
        size={sizes.button}
        isDisabled={isDisabled || picker.isBusy || picker.isLibraryDenied}
        onPress={picker.choosePhotos}
      />
    </>
  );
}
