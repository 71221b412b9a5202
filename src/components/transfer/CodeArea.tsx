import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../common/EmptyState';
import { TransferCode } from './TransferCode';

interface CodeAreaProps {
  /** `null` when the payload is over the limit. */
  text: string | null;
  label: string;
  tooLargeHint: string;
  onShown(): void;
}

/** Shows a code, or else the message that sends the user to e-mail. */
export function CodeArea({ text, label, tooLargeHint, onShown }: CodeAreaProps) {
  const { t } = useTranslation();
  const [failedText, setFailedText] = useState<string | null>(null);

  if (text === null || text === failedText) {
    return (
      <EmptyState
        icon="qrcode-remove"
        tone="warning"
        title={t('handOut.tooLarge')}
        message={tooLargeHint}
      />
    );
  }
  return (
    <TransferCode text={text} label={label} onShown={onShown} onError={() => setFailedText(text)} />
  );
}
