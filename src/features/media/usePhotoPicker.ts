import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { useUserData } from '@/features/sync/UserDataContext';
import { useAsyncAction } from '@/hooks/useAsyncAction';

import type { Attachment } from './attachments';
import { waitForCameraPhoto } from './cameraRequest';
import { useMediaPermission } from './useMediaPermission';

interface PhotoPickerOptions {
  /** How many photos the user may choose at once. */
  maxCount: number;
  onAdd: (photo: Attachment) => unknown;
}

export interface PhotoPicker {
  takePhoto: () => void;
  choosePhotos: () => void;
  isLibraryDenied: boolean;
  isBusy: boolean;
  hasFailed: boolean;
}

export function usePhotoPicker({ maxCount, onAdd }: PhotoPickerOptions): PhotoPicker {
  const navigation = useNavigation();
  const { photos } = useServices();
  const { mediaFiles } = useUserData();
  const permission = useMediaPermission('photos');

  const checkPermission = useEffectEvent(permission.checkPermission);
  useEffect(() => void checkPermission(), []);

  async function addPhotos(sourceUris: string[]): Promise<void> {
    for (const sourceUri of sourceUris) {
      await onAdd(await mediaFiles.importCapture('photo', await photos.convertToJpeg(sourceUri)));
    }
  }

  const capture = useAsyncAction(async (getSourceUris: () => Promise<string[]>) => {
    const sourceUris = await getSourceUris();
    await addPhotos(sourceUris).finally(() => {
      // The sources still have their EXIF data, and would outlive the deletion of their entry.
      for (const sourceUri of sourceUris) photos.deleteTemporaryFile(sourceUri);
    });
  });

  async function openCamera(): Promise<string[]> {
    navigation.navigate('Camera');
    const uri = await waitForCameraPhoto();
    return uri === null ? [] : [uri];
  }

  async function openLibrary(): Promise<string[]> {
    return (await permission.requestPermission()) ? photos.pickPhotos(maxCount) : [];
  }

  return {
    takePhoto: () => capture.run(openCamera),
    choosePhotos: () => capture.run(openLibrary),
    isLibraryDenied: permission.isDenied,
    isBusy: capture.isRunning,
    hasFailed: capture.error !== null,
  };
}
