import type { Dispatch, SetStateAction } from 'react';

import { createRequiredContext } from './createRequiredContext';

export interface ToastMessage {
  tone: 'success' | 'error';
  text: string;
}

export const [ToastContext, useSetToast] =
  createRequiredContext<Dispatch<SetStateAction<ToastMessage | null>>>('ToastContext');
