import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { BottomSheet } from '../../../components/ui/sheets/BottomSheet';
import { Text } from '../../../components/ui/Text';
import type { License } from '../../../constants/licenses';

export function LicenseSheet({ license, onClose }: { license: License; onClose(): void }) {
  const { t } = useTranslation();
  return (
    <BottomSheet
      isVisible
      title={license.name}
      onClose={onClose}
      footer={<Button label={t('common.done')} variant="outline" onPress={onClose} />}
    >
      {Object.entries(license.copyrightsByComponent).map(([component, copyright]) => (
        <View key={component} accessible>
          <Text variant="rowTitle">{component}</Text>
          <Text variant="caption">© {copyright}</Text>
        </View>
      ))}
      {license.paragraphs.map(paragraph => (
        <Text key={paragraph} variant="caption">
          {paragraph}
        </Text>
      ))}
    </BottomSheet>
  );
}
