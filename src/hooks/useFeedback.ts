import { createContext } from 'react';
import type { AppError } from '../types/result';
import { useRequiredContext } from './useRequiredContext';

export interface SnackbarAction {
  label: string;
  onPress(): void;
}

export interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface Feedback {
  showSnackbar(message: string, action?: SnackbarAction): void;
  /** Opens a sheet above everything else, which stays until the user closes it. */
  showError(error: AppError): void;
  /** Opens a confirm sheet, and resolves to `true` only when the user confirms. */
  requestConfirmation(options: ConfirmOptions): Promise<boolean>;
}

export const FeedbackContext = createContext<Feedback | null>(null);

export function useFeedback(): Feedback {
  return useRequiredContext(FeedbackContext, 'FeedbackContext');
}
