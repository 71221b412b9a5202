import { useTranslation } from 'react-i18next';
import type { TimesImport } from '../../domain/transfer/importTimes';
import { Banner } from '../ui/Banner';

interface TimesNoticesProps {
  timesImport: TimesImport;
  /** Selects the future or the past tense. */
  stage: 'preview' | 'result';
}

/** Says what a times import does to the order's status. */
export function TimesNotices({ timesImport, stage }: TimesNoticesProps) {
  const { t } = useTranslation();
  const { aggregate, senderName, isReopened, hasSenderFinished, isMarkedDone } = timesImport;
  const { number } = aggregate.order;
  const doneKey = isReopened ? 'markedDoneAgain' : 'markedDone';
  const finishedSentences = [
    senderName
      ? t('scan.times.finished', { name: senderName, number })
      : t('scan.times.finishedUnnamed', { number }),
    ...(isMarkedDone ? [t(`scan.times.${stage}.${doneKey}`)] : []),
  ];

  return (
    <>
      {isReopened && (
        <Banner
          tone="warning"
          icon="lock-open-variant-outline"
          message={t(`scan.times.${stage}.reopened`, { number })}
        />
      )}
      {hasSenderFinished && <Banner tone="success" message={finishedSentences.join(' ')} />}
    </>
  );
}
