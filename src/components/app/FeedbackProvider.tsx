import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type ConfirmOptions, type Feedback, FeedbackContext } from '../../hooks/useFeedback';
import { describeError } from '../../i18n/describeError';
import type { AppError } from '../../types/result';
import { announceText } from '../ui/announceText';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { BottomSheet } from '../ui/sheets/BottomSheet';
import { ConfirmSheet } from '../ui/sheets/ConfirmSheet';
import { SheetHost } from '../ui/sheets/SheetHost';
import { type SnackbarContent, SnackbarContext } from '../ui/Snackbar';

const SNACKBAR_DURATION_MS = 4_000;
const ACTION_SNACKBAR_DURATION_MS = 10_000;

interface ConfirmRequest {
  options: ConfirmOptions;
  resolve(isConfirmed: boolean): void;
}

/** Hosts the sheets, the snackbar, and the sheets for errors and confirmations. */
export function FeedbackProvider({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const [snackbar, setSnackbar] = useState<SnackbarContent | null>(null);
  const [error, setError] = useState<AppError | null>(null);
  const [confirmRequests, setConfirmRequests] = useState<ConfirmRequest[]>([]);
  const [confirmRequest] = confirmRequests;

  const feedback = useMemo<Feedback>(
    () => ({
      showSnackbar(message, action) {
        function handleActionPress() {
          setSnackbar(null);
          action?.onPress();
        }
        announceText(message);
        setSnackbar({ message, action: action && { ...action, onPress: handleActionPress } });
      },
      showError: setError,
      requestConfirmation: options =>
        new Promise(resolve => setConfirmRequests(requests => [...requests, { options, resolve }])),
    }),
    [],
  );

  useEffect(() => {
    if (snackbar) {
      const durationMs = snackbar.action ? ACTION_SNACKBAR_DURATION_MS : SNACKBAR_DURATION_MS;
      const timeoutId = setTimeout(() => setSnackbar(null), durationMs);
      return () => clearTimeout(timeoutId);
    }
  }, [snackbar]);

  function answerRequest(request: ConfirmRequest, isConfirmed: boolean) {
    setConfirmRequests(requests => requests.filter(other => other !== request));
    request.resolve(isConfirmed);
  }

  return (
    <FeedbackContext value={feedback}>
      <SnackbarContext value={snackbar}>
        <SheetHost>
          {children}
          {confirmRequest && (
            <ConfirmSheet
              {...confirmRequest.options}
              isVisible
              onConfirm={() => answerRequest(confirmRequest, true)}
              onClose={() => answerRequest(confirmRequest, false)}
            />
          )}
          {error && (
            <BottomSheet
              isVisible
              title={t('common.actionFailed')}
              onClose={() => setError(null)}
              footer={<Button label={t('common.ok')} onPress={() => setError(null)} />}
            >
              <Banner tone="error" message={describeError(t, error)} />
            </BottomSheet>
          )}
        </SheetHost>
      </SnackbarContext>
    </FeedbackContext>
  );
}
