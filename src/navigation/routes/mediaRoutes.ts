import { CameraScreen } from '@/screens/CameraScreen';
import { PhotoViewerScreen } from '@/screens/PhotoViewerScreen';

import { taskOptions } from '../screenOptions';

export const mediaRoutes = {
  Camera: { screen: CameraScreen, options: taskOptions },
  PhotoViewer: { screen: PhotoViewerScreen, options: taskOptions },
};
