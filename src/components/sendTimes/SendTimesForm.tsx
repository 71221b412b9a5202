import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TimesFormat } from '../../documents/timesMail';
import { isEverythingSent } from '../../domain/transfer/unsentChanges';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useRunAction } from '../../hooks/useRunAction';
import { describeError } from '../../i18n/describeError';
import { openTimesMail } from '../../store/transfer/mailThunks';
import type { OrderAggregate } from '../../types/order';
import type { Profile } from '../../types/profile';
import type { TimesDraft } from '../../types/transfer';
import { AttachmentList } from '../mail/AttachmentList';
import { RecipientField } from '../mail/RecipientField';
import { useRecipientForm } from '../mail/useRecipientForm';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Screen } from '../ui/layout/Screen';
import { RowGroup } from '../ui/RowGroup';
import { SectionHeader } from '../ui/SectionHeader';
import { SegmentedControl } from '../ui/SegmentedControl';
import { SwitchRow } from '../ui/Switch';
import { SendTimesNotices } from './SendTimesNotices';
import { TimesCodeSheet } from './TimesCodeSheet';
import { TimesMailPreview } from './TimesMailPreview';
import { TimesSummaryCard } from './TimesSummaryCard';
import { useTimesMail } from './useTimesMail';

const FORMATS: TimesFormat[] = ['text', 'table', 'both'];

interface SendTimesFormProps {
  orders: readonly OrderAggregate[];
  deferredOrderCount: number;
  profile: Profile;
  onDraftShown(draft: TimesDraft): void;
}

export function SendTimesForm({
  orders,
  deferredOrderCount,
  profile,
  onDraftShown,
}: SendTimesFormProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const runAction = useRunAction();
  const [format, setFormat] = useState<TimesFormat>('both');
  const [includesSent, setIncludesSent] = useState(() => orders.every(isEverythingSent));
  const [isCodeVisible, setIsCodeVisible] = useState(false);
  const { context, report, mail } = useTimesMail(orders, profile, { format, includesSent });
  const { control, handleSubmit } = useRecipientForm();
  const singleOrder = orders.length === 1 ? orders[0] : undefined;

  const sendMail = handleSubmit(async ({ recipient }) => {
    if (mail.ok && (await runAction(dispatch(openTimesMail(mail.value, recipient)))).ok) {
      onDraftShown({ channel: 'mail', payloads: mail.value.payloads });
    }
  });

  return (
    <Screen
      title={t('sendTimes.title')}
      footer={
        <ButtonRow>
          {singleOrder && (
            <Button
              label={t('sendTimes.showCode')}
              icon="qrcode"
              variant="outline"
              onPress={() => setIsCodeVisible(true)}
            />
          )}
          <Button
            label={t('sendTimes.sendMail')}
            icon="send"
            isDisabled={!mail.ok}
            onPress={sendMail}
          />
        </ButtonRow>
      }
    >
      <TimesSummaryCard orders={orders} rows={report.rows} />
      <SendTimesNotices orders={orders} deferredOrderCount={deferredOrderCount} />
      {!mail.ok && <Banner tone="error" message={describeError(t, mail.error)} />}
      <SegmentedControl
        label={t('sendTimes.format')}
        options={FORMATS.map(value => ({ value, label: t(`sendTimes.formats.${value}`) }))}
        value={format}
        onChange={setFormat}
      />
      <RecipientField control={control} placeholder={t('sendTimes.recipientPlaceholder')} />
      {report.hasOptionalEntries && (
        <RowGroup>
          <SwitchRow
            label={t('sendTimes.includeSent')}
            value={includesSent}
            onChange={setIncludesSent}
          />
        </RowGroup>
      )}
      <SectionHeader title={t('sendTimes.preview')} />
      <TimesMailPreview report={report} format={format} context={context} />
      {mail.ok && <AttachmentList attachments={mail.value.attachments} />}
      {isCodeVisible && singleOrder && (
        <TimesCodeSheet
          aggregate={singleOrder}
          profile={profile}
          includesSent={includesSent}
          onSendMail={sendMail}
          onCodeShown={payload => onDraftShown({ channel: 'code', payloads: [payload] })}
          onClose={() => setIsCodeVisible(false)}
        />
      )}
    </Screen>
  );
}
