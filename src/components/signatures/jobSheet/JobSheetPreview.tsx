import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { describeOmittedSignature } from '../../../documents/pdf/sheetText';
import { getLetterhead } from '../../../domain/orders/letterhead';
import { createJobSheet } from '../../../domain/signatures/jobSheet';
import { useFormatters } from '../../../hooks/useFormatters';
import { useLocale } from '../../../hooks/useLocale';
import type { OrderRecords } from '../../../types/order';
import type { Profile } from '../../../types/profile';
import { RunningTimerBanner } from '../../transfer/RunningTimerBanner';
import { Banner } from '../../ui/Banner';
import { JobSheetHeading } from './JobSheetHeading';
import { listJobSheetItems } from './jobSheetItems';
import { JobSheetList } from './JobSheetList';

export function JobSheetPreview({ records, profile }: { records: OrderRecords; profile: Profile }) {
  const { t } = useTranslation();
  const { language } = useLocale();
  const formatters = useFormatters();
  const navigation = useNavigation();
  const sheet = useMemo(() => createJobSheet(records), [records]);
  const items = useMemo(
    () => listJobSheetItems(sheet, { t, language, formatters }),
    [sheet, t, language, formatters],
  );
  const { order } = records;
  const letterhead = getLetterhead(order, profile);

  return (
    <JobSheetList items={items}>
      {letterhead.businessName === '' && letterhead.businessContact === '' && (
        <Banner
          tone="info"
          title={t('pdf.noLetterheadTitle')}
          message={t('pdf.noLetterheadMessage')}
          action={{
            label: t('pdf.addLetterhead'),
            onPress: () => navigation.navigate('Settings'),
          }}
        />
      )}
      <RunningTimerBanner orders={[order]} />
      {sheet.omittedSignatures.map(coverage => (
        <Banner
          key={coverage.signature.id}
          tone={coverage.state === 'changed' ? 'warning' : 'neutral'}
          message={describeOmittedSignature(coverage, { t, formatters })}
        />
      ))}
      <JobSheetHeading
        order={order}
        letterhead={letterhead}
        totalMinutes={sheet.parts.length === 1 ? sheet.minutes : null}
      />
    </JobSheetList>
  );
}
