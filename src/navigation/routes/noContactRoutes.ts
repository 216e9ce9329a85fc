import { BeforeYouTextScreen } from '@/screens/BeforeYouTextScreen';
import { NoContactCounterScreen } from '@/screens/NoContactCounterScreen';
import { ReasonEditorScreen } from '@/screens/ReasonEditorScreen';
import { ReasonsScreen } from '@/screens/ReasonsScreen';
import { UnsentMessageScreen } from '@/screens/UnsentMessageScreen';

import { sheetOptions, taskOptions } from '../screenOptions';

export const noContactRoutes = {
  BeforeYouText: { screen: BeforeYouTextScreen, options: taskOptions },
  UnsentMessage: { screen: UnsentMessageScreen, options: taskOptions },
  Reasons: ReasonsScreen,
  ReasonEditor: { screen: ReasonEditorScreen, options: sheetOptions },
  NoContactCounter: NoContactCounterScreen,
};
