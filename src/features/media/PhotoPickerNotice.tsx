import type { ReactNode } from 'react';

import { Banner } from '@/components/Banner';
import { PermissionBanner } from '@/components/PermissionBanner';

import type { PhotoPicker } from './usePhotoPicker';

export function PhotoPickerNotice({ picker }: { picker: PhotoPicker }): ReactNode {
  if (picker.hasFailed) {
    return (
      <Banner tone="danger" message="We couldn’t add that photo. Try another, or free up space." />
    );
  }
  if (picker.isLibraryDenied) {
    return <PermissionBanner icon="image" message="Photo access is off for Mossrose." />;
  }
  return null;
}
