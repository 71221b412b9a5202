import { useTranslation } from 'react-i18next';
import { OrderNotFoundPage } from '../components/common/OrderNotFoundPage';
import { JobSheetPreview } from '../components/signatures/jobSheet/JobSheetPreview';
import { Button } from '../components/ui/Button';
import { ButtonRow } from '../components/ui/ButtonRow';
import { Screen } from '../components/ui/layout/Screen';
import { useAppDispatch, useAppSelector } from '../hooks/useAppStore';
import { useRunAction } from '../hooks/useRunAction';
import { mailJobSheet, shareJobSheet } from '../store/pdf/pdfThunks';
import { selectOrderById, selectProfile } from '../store/selectors';
import type { RootScreenProps } from '../types/navigation';

export function JobSheetScreen({ route }: RootScreenProps<'JobSheet'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const runAction = useRunAction();
  const profile = useAppSelector(selectProfile);
  const aggregate = useAppSelector(state => selectOrderById(state, route.params.orderId));

  if (!aggregate || !profile) {
    return <OrderNotFoundPage title={t('pdf.jobSheet')} />;
  }

  return (
    <Screen
      title={t('pdf.jobSheet')}
      isScrollable={false}
      footer={
        <ButtonRow>
          <Button
            variant="outline"
            icon="email-outline"
            label={t('pdf.email')}
            onPress={() => runAction(dispatch(mailJobSheet(aggregate)))}
          />
          <Button
            icon="export-variant"
            label={t('pdf.share')}
            onPress={() => runAction(dispatch(shareJobSheet(aggregate)))}
          />
        </ButtonRow>
      }
    >
      <JobSheetPreview records={aggregate} profile={profile} />
    </Screen>
  );
}
