import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Fab } from '../ui/Fab';
import { ActionSheet, type SheetAction } from '../ui/sheets/ActionSheet';

export function AddOrderButton({ isOffice }: { isOffice: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const role = isOffice ? 'office' : 'employee';

  const createAction: SheetAction = {
    label: t('orders.create'),
    description: t('orders.menu.createDescription'),
    icon: 'clipboard-plus-outline',
    onPress: () => navigation.navigate('OrderEditor'),
  };
  const importActions: SheetAction[] = [
    {
      label: t('orders.menu.scan'),
      description: t(`orders.menu.scanDescriptions.${role}`),
      icon: 'qrcode-scan',
      tone: 'info',
      onPress: () => navigation.navigate('Scan'),
    },
    {
      label: t('scan.chooseFile'),
      description: t('orders.menu.chooseFileDescription'),
      icon: 'file-import-outline',
      tone: 'tertiary',
      onPress: () => navigation.navigate('Scan', { shouldPickFiles: true }),
    },
  ];

  return (
    <>
      <Fab label={t('orders.menu.title')} onPress={() => setIsMenuOpen(true)} />
      <ActionSheet
        isVisible={isMenuOpen}
        title={t('orders.menu.title')}
        actions={isOffice ? [createAction, ...importActions] : importActions}
        onClose={() => setIsMenuOpen(false)}
      />
    </>
  );
}
