import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useLanguage } from '@/shared/appearance';
import type { TabRoutes } from '@/shared/navigation';
import { createThemedStyles, RADIUS } from '@/shared/theme';
import { Icon, Text, Touchable, type IconName } from '@/shared/ui';
import { AREAS } from '../areas';

const TAB_ICONS: Record<keyof TabRoutes, IconName> = {
  Communication: 'message-text',
  Documents: 'folder',
  Projects: 'briefcase',
  Activity: 'bell',
  Assistant: 'sparkles',
};
const NARROW_SCREEN_WIDTH = 360;

type TabProps = { name: keyof TabRoutes; isSelected: boolean; onPress: () => void };

function Tab({ name, isSelected, onPress }: TabProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const latinLabelStyle =
    useWindowDimensions().width < NARROW_SCREEN_WIDTH ? styles.narrowLabel : styles.latinLabel;
  const isLatin = useLanguage() === 'en';
  const TabBadge = AREAS.find(area => area.tabBadges?.[name])?.tabBadges?.[name];
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
      testID={`tab-${name}`}
    >
      <View style={[styles.pill, isSelected && styles.selectedPill]}>
        <Icon name={TAB_ICONS[name]} color={isSelected ? 'background' : 'textSecondary'} />
        <View style={styles.badge}>{TabBadge && <TabBadge />}</View>
      </View>
      <Text
        variant="caption"
        color={isSelected ? 'foreground' : 'textSecondary'}
        align="center"
        allowFontScaling={false}
        numberOfLines={1}
        style={isLatin && latinLabelStyle}
      >
        {t(`common.tabs.${name}`)}
      </Text>
    </Touchable>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.container, { paddingBottom: Math.max(insets.bottom, 8) }]}>
      {AREAS.map(({ TabBarAccessory }, index) => TabBarAccessory && <TabBarAccessory key={index} />)}
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => (
          <Tab
            key={route.key}
            name={route.name as keyof TabRoutes}
            isSelected={index === state.index}
            onPress={() => navigation.navigate(route.name, route.params)}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: { backgroundColor: colors.background },
  tabs: { flexDirection: 'row', paddingHorizontal: 2 },
  tab: { flexGrow: 1, alignItems: 'center', gap: 2, paddingTop: 8 },
  pill: {
    width: 52,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
  selectedPill: { backgroundColor: colors.foreground },
  badge: { position: 'absolute', top: -5, end: -3 },
  latinLabel: { fontSize: 10 },
  narrowLabel: { fontSize: 9 },
}));
