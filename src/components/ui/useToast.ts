import { createContext, useContext } from 'react';
import type { Tone } from '../../theme/themes';
import type { LabelledAction } from './TextLink';

export interface ToastOptions {
  /** Selects the icon, and for `danger` the colour. Defaults to `success`. */
  tone?: Tone;
  action?: LabelledAction;
}

export type ShowToast = (message: string, options?: ToastOptions) => void;

export const ToastContext = createContext<ShowToast | null>(null);

/** Returns the function that shows a short message above every screen. */
export function useToast(): ShowToast {
  const showToast = useContext(ToastContext);
  if (!showToast) {
    throw new Error('useToast requires a ToastProvider ancestor');
  }
  return showToast;
}
