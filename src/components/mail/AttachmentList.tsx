import { useTranslation } from 'react-i18next';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';

const APPEARANCES = {
  text: { icon: 'text-box-outline', tone: 'neutral' },
  hours: { icon: 'table', tone: 'success' },
  materials: { icon: 'package-variant-closed', tone: 'warning' },
  timesheet: { icon: 'file-pdf-box', tone: 'tertiary' },
  transfer: { icon: 'tray-arrow-down', tone: 'info' },
} as const;

interface AttachmentListProps {
  attachments: readonly { kind: keyof typeof APPEARANCES; name: string }[];
}

export function AttachmentList({ attachments }: AttachmentListProps) {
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
