import { Fragment } from 'react';
import type { SheetPresentation } from '../types/services';

export const NATIVE_SHEETS: SheetPresentation = {
  explanationOptions: {
    presentation: 'formSheet',
    sheetAllowedDetents: [0.9],
    sheetGrabberVisible: true,
    sheetCornerRadius: 24,
  },
  presetsOptions: { presentation: 'modal' },
  Frame: Fragment,
};
