import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FigureTiles } from '../../../components/dataExport/FigureTiles';
import { useLastExportText } from '../../../components/dataExport/useLastExportText';
import { Banner } from '../../../components/ui/Banner';
import { FormTextField } from '../../../components/ui/fields/FormTextField';
import { ConfirmSheet } from '../../../components/ui/sheets/ConfirmSheet';
import { useAppDispatch, useAppSelector } from '../../../hooks/useAppStore';
import { useFormatters } from '../../../hooks/useFormatters';
import { useRunAction } from '../../../hooks/useRunAction';
import { useSnackbar } from '../../../hooks/useSnackbar';
import { selectDataSummary } from '../../../store/dataExport/dataExportSelectors';
import { deleteAllData } from '../../../store/dataExport/deleteAllData';
import { selectTimer } from '../../../store/selectors';

const CONFIRMATION_WORD = 'DELETE';

interface DeleteAllSheetProps {
  onExport(): void;
  onClose(): void;
}

/** A deletion closes the sheet with its screen, because Welcome replaces every route. */
export function DeleteAllSheet({ onExport, onClose }: DeleteAllSheetProps) {
  const { t } = useTranslation();
  const { formatHours } = useFormatters();
  const dispatch = useAppDispatch();
  const runAction = useRunAction();
  const showSnackbar = useSnackbar();
  const lastExportText = useLastExportText();
  const summary = useAppSelector(selectDataSummary);
  const timer = useAppSelector(selectTimer);
  const { control } = useForm({ defaultValues: { word: '' } });
  const typedWord = useWatch({ control, name: 'word' });

  async function handleConfirm() {
    if ((await runAction(dispatch(deleteAllData()))).ok) {
      showSnackbar(t('dataExport.deletion.finished'));
    }
  }

  function toFigure(label: string, minutes: number) {
    return { label, value: formatHours(minutes), isWarning: minutes !== 0 };
  }

  return (
    <ConfirmSheet
      isVisible
      isDestructive
      title={t('dataExport.deletion.question')}
      message={t('dataExport.deletion.message', {
        orders: t('common.orderCount', { count: summary.orderCount }),
        entries: t('common.entryCount', { count: summary.entryCount }),
      })}
      confirmLabel={t('dataExport.deletion.confirm')}
      isConfirmDisabled={typedWord.trim() !== CONFIRMATION_WORD}
      onConfirm={handleConfirm}
      onClose={onClose}
    >
      <FigureTiles
        figures={[
          toFigure(t('dataExport.figures.unsent'), summary.unsentMinutes),
          toFigure(t('dataExport.figures.uninvoiced'), summary.uninvoicedMinutes),
        ]}
      />
      {timer && (
        <Banner
          tone="warning"
          icon="timer-outline"
          message={t('dataExport.deletion.timerDiscarded')}
        />
      )}
      <Banner
        icon="export-variant"
        message={lastExportText}
        action={{ label: t('dataExport.deletion.exportFirst'), onPress: onExport }}
      />
      <FormTextField
        control={control}
        name="word"
        label={t('dataExport.deletion.fieldLabel', { word: CONFIRMATION_WORD })}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
    </ConfirmSheet>
  );
}
