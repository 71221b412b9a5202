import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import type { HoursFilter } from '../../types/hours';
import { Button } from '../ui/Button';

/** Below this width, the full label does not fit beside the title. */
const MIN_FULL_LABEL_WIDTH = 375;

interface SendReportButtonProps {
  filter: HoursFilter;
  isDisabled: boolean;
}

export function SendReportButton({ filter, isDisabled }: SendReportButtonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { width } = useWindowDimensions();

  return (
    <Button
      label={t(width < MIN_FULL_LABEL_WIDTH ? 'hours.sendReportShort' : 'hours.sendReport')}
      accessibilityLabel={t('hours.sendReport')}
      icon="send"
      isCompact
      isDisabled={isDisabled}
      onPress={() => navigation.navigate('Report', { filter })}
    />
  );
}
