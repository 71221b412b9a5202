import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SignaturePad } from '../../../components/signatures/SignaturePad';
import { Button } from '../../../components/ui/Button';
import { ButtonRow } from '../../../components/ui/ButtonRow';
import { FieldError } from '../../../components/ui/fields/FieldError';
import { BottomSheet } from '../../../components/ui/sheets/BottomSheet';
import { sumDurationMinutes } from '../../../domain/entries/entryState';
import type { SignatureInput } from '../../../domain/signatures/saveSignature';
import { signatureContentSchema } from '../../../domain/signatures/signatureSchema';
import { parseInput } from '../../../domain/validation/parseInput';
import { useFormatters } from '../../../hooks/useFormatters';
import type { ErrorCode } from '../../../types/result';

interface SignaturePadSheetProps {
  isVisible: boolean;
  orderNumber: string;
  input: SignatureInput;
  onPathChange(update: (path: string) => string): void;
  onSave(): Promise<void>;
  onClose(): void;
}

export function SignaturePadSheet({
  isVisible,
  orderNumber,
  input: { signerName, path, shownEntries },
  onPathChange,
  onSave,
  onClose,
}: SignaturePadSheetProps) {
  const { t } = useTranslation();
  const { formatHours } = useFormatters();
  const [errorCode, setErrorCode] = useState<ErrorCode | null>(null);

  function changePath(update: (path: string) => string) {
    setErrorCode(null);
    onPathChange(update);
  }

  function handleSavePress() {
    const parsed = parseInput(signatureContentSchema.entries.path, path);
    return parsed.ok ? onSave() : setErrorCode(parsed.error.code);
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      overline={orderNumber}
      title={t('signature.signHere')}
      message={t('signature.statement', {
        name: signerName,
        hours: formatHours(sumDurationMinutes(shownEntries)),
      })}
      onClose={onClose}
      footer={
        <>
          {/* Above the pad, so that the pad does not move when the error goes. */}
          <FieldError error={errorCode} />
          <SignaturePad
            path={path}
            isInvalid={errorCode !== null}
            onStrokeEnd={strokePath => changePath(current => current + strokePath)}
          />
          <ButtonRow>
            <Button
              variant="outline"
              icon="eraser"
              label={t('signature.clear')}
              isDisabled={path === ''}
              onPress={() => changePath(() => '')}
            />
            <Button label={t('signature.save')} onPress={handleSavePress} />
          </ButtonRow>
        </>
      }
    />
  );
}
