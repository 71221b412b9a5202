import { type Feedback, useFeedback } from './useFeedback';

export function useSnackbar(): Feedback['showSnackbar'] {
  return useFeedback().showSnackbar;
}
