import { useTranslation } from 'react-i18next';
import { RefusalBanner } from '../../../components/import/RefusalBanner';
import { TimesNotices } from '../../../components/import/TimesNotices';
import { Button } from '../../../components/ui/Button';
import { BottomSheet } from '../../../components/ui/sheets/BottomSheet';
import type { ImportReport } from '../../../domain/transfer/importFiles';
import { type ImportSummary, summarizeImport } from '../../../domain/transfer/importSummary';
import type { Translator } from '../../../i18n/translator';

type CountKey = `${'corrected' | 'deleted' | 'signature' | 'newOrder' | 'updatedOrder'}Count`;

function listResultLines(summary: ImportSummary, t: Translator): string[] {
  const { addedEntryCount: addedCount, presentEntryCount: presentCount } = summary;
  const joinCounts = (counts: [key: CountKey, count: number][]) =>
    counts
      .filter(([, count]) => count > 0)
      .map(([key, count]) => t(`scan.result.${key}`, { count }))
      .join(', ');
  return [
    summary.timesSourceCount > 0 ? t('scan.result.entries', { addedCount, presentCount }) : '',
    joinCounts([
      ['correctedCount', summary.correctedEntryCount],
      ['deletedCount', summary.deletedEntryCount],
      ['signatureCount', summary.addedSignatureCount],
    ]),
    joinCounts([
      ['newOrderCount', summary.newOrderCount],
      ['updatedOrderCount', summary.updatedOrderCount],
    ]),
  ].filter(Boolean);
}

export function ImportResultSheet({ report, onClose }: { report: ImportReport; onClose(): void }) {
  const { t } = useTranslation();
  const summary = summarizeImport(report);
  const [title = t('scan.refusal.title'), ...otherLines] = listResultLines(summary, t);

  return (
    <BottomSheet
      isVisible
      overline={t('scan.result.heading')}
      title={title}
      message={otherLines.join('\n')}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      {report.items.map(({ fileName, result }, index) =>
        result.ok ? (
          result.value.kind === 'times' && (
            <TimesNotices key={index} timesImport={result.value} stage="result" />
          )
        ) : (
          <RefusalBanner key={index} fileName={fileName} error={result.error} />
        ),
      )}
    </BottomSheet>
  );
}
