import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../components/ui/Icon';
import { Text } from '../components/ui/Text';
import { Touchable } from '../components/ui/Touchable';
import { radius, shadows, sizes, spacing } from '../theme/metrics';
import { useColors } from '../theme/useColors';
import type { TabParamList } from '../types/navigation';

const SCAN_BUTTON_RISE = 9;

const TABS = {
  Orders: { labelKey: 'orders', icon: 'clipboard-text-outline', selectedIcon: 'clipboard-text' },
  Hours: { labelKey: 'hours', icon: 'book-clock-outline', selectedIcon: 'book-clock' },
  Reminders: { labelKey: 'reminders', icon: 'bell-outline', selectedIcon: 'bell' },
} as const;

interface TabBarItemProps {
  label: string;
  icon: IconName;
  role: 'tab' | 'button';
  isSelected?: boolean;
  onPress(): void;
}

function TabBarItem({ label, icon, role, isSelected, onPress }: TabBarItemProps) {
  const color = isSelected ? 'primary' : 'secondaryText';
  return (
    <Touchable
      role={role}
      label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.item}
    >
      <Icon name={icon} size={25} color={color} />
      <Text
        variant="small"
        color={color}
        weight={isSelected ? 'bold' : 'semiBold'}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.2}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const colors = useColors();

  function selectTab(name: keyof TabParamList) {
    // Lists that use `useScrollToTop` listen for this event.
    const target = state.routes.find(route => route.name === name)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(name);
  }

  function renderTab(name: keyof TabParamList) {
    const { labelKey, icon, selectedIcon } = TABS[name];
    const isSelected = state.routes[state.index]?.name === name;
    return (
      <TabBarItem
        role="tab"
        label={t(`common.tabs.${labelKey}`)}
        icon={isSelected ? selectedIcon : icon}
        isSelected={isSelected}
        onPress={() => selectTab(name)}
      />
    );
  }

  return (
    <View style={[styles.bar, { paddingBottom: Math.max(insets.bottom - spacing.xs, spacing.xs) }]}>
      <View
        style={[styles.background, { backgroundColor: colors.surface, borderColor: colors.border }]}
      />
      <View style={styles.side}>
        {renderTab('Orders')}
        {renderTab('Hours')}
      </View>
      <Touchable
        label={t('common.tabs.scan')}
        onPress={() => navigation.navigate('Scan')}
        style={[styles.scanButton, { backgroundColor: colors.inverseSurface }]}
      >
        <Icon name="qrcode-scan" size={26} color="inverseAccent" />
      </Touchable>
      <View style={styles.side}>
        {renderTab('Reminders')}
        <TabBarItem
          role="button"
          label={t('common.tabs.settings')}
          icon="cog-outline"
          onPress={() => navigation.navigate('Settings')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The bar's bounds include the raised button, because Android ignores touches outside a parent.
  bar: { marginTop: -SCAN_BUTTON_RISE, flexDirection: 'row', pointerEvents: 'box-none' },
  background: {
    position: 'absolute',
    top: SCAN_BUTTON_RISE,
    right: 0,
    bottom: 0,
    left: 0,
    borderTopWidth: 1,
  },
  side: { flex: 1, flexDirection: 'row', marginTop: SCAN_BUTTON_RISE },
  item: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: sizes.touchTarget,
    minHeight: 54,
    paddingTop: 10,
    alignItems: 'center',
    gap: 3,
  },
  label: { letterSpacing: -0.25 },
  scanButton: {
    width: sizes.fab,
    height: sizes.fab,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    boxShadow: shadows.floating,
  },
});
