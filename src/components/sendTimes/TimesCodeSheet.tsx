import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { buildTimesCodePayload } from '../../domain/transfer/buildPayload';
import { encodeQrText } from '../../domain/transfer/encodePayload';
import { isUnsentSignature } from '../../domain/transfer/unsentChanges';
import type { OrderAggregate } from '../../types/order';
import type { Profile } from '../../types/profile';
import type { TransferPayload } from '../../types/transfer';
import { CodeArea } from '../transfer/CodeArea';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { BottomSheet } from '../ui/sheets/BottomSheet';

interface TimesCodeSheetProps {
  aggregate: OrderAggregate;
  profile: Profile;
  includesSent: boolean;
  onSendMail(): void;
  /** Called when the sheet closes after it has shown a code. */
  onCodeShown(payload: TransferPayload): void;
  onClose(): void;
}

export function TimesCodeSheet({
  aggregate,
  profile,
  includesSent,
  onSendMail,
  onCodeShown,
  onClose,
}: TimesCodeSheetProps) {
  const { t } = useTranslation();
  // The payload is fixed, so that an entry saved meanwhile is not marked as sent. With nothing
  // unsent it holds everything, because it would otherwise be empty.
  const [payload] = useState(() =>
    buildTimesCodePayload(aggregate, profile, {
      includesSent: includesSent || aggregate.summary.unsentChangeCount === 0,
    }),
  );
  const [wasCodeShown, setWasCodeShown] = useState(false);
  const codeText = encodeQrText(payload);
  const hasUnsentSignature = aggregate.signatures.some(isUnsentSignature);

  function handleClose() {
    onClose();
    if (wasCodeShown) {
      onCodeShown(payload);
    }
  }

  function handleMailPress() {
    onClose();
    onSendMail();
  }

  return (
    <BottomSheet
      isVisible
      title={t('sendTimes.code.title')}
      message={codeText === null ? undefined : t('sendTimes.code.hint')}
      onClose={handleClose}
      footer={
        codeText === null ? (
          <Button label={t('sendTimes.sendMail')} icon="send" onPress={handleMailPress} />
        ) : (
          <Button label={t('common.done')} onPress={handleClose} />
        )
      }
    >
      <CodeArea
        text={codeText}
        label={t('sendTimes.code.label', { number: payload.order.number })}
        tooLargeHint={t('sendTimes.code.tooLargeHint')}
        onShown={() => setWasCodeShown(true)}
      />
      {hasUnsentSignature && codeText !== null && (
        <Banner tone="warning" icon="draw-pen" message={t('sendTimes.code.omitsSignature')} />
      )}
    </BottomSheet>
  );
}
