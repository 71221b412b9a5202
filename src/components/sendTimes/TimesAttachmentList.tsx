import { useTranslation } from 'react-i18next';
import type { TimesAttachment } from '../../documents/timesMail';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';

const APPEARANCES = {
  text: { icon: 'text-box-outline', tone: 'neutral' },
  hours: { icon: 'table', tone: 'success' },
  materials: { icon: 'package-variant-closed', tone: 'warning' },
  transfer: { icon: 'tray-arrow-down', tone: 'info' },
} as const;

export function TimesAttachmentList({ attachments }: { attachments: readonly TimesAttachment[] }) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      {attachments.map(({ kind, name }) => (
        <ListRow
          key={name}
          {...APPEARANCES[kind]}
          title={name}
          subtitle={t(`sendTimes.attachments.${kind}`)}
        />
      ))}
    </RowGroup>
  );
}
