import { LinearGradient } from 'expo-linear-gradient';
import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { Gradients, Radius, Spacing } from '@/constants/theme';
import { t } from '@/i18n';

const TABS = [
  { name: 'index', icon: 'home' },
  { name: 'clubs', icon: 'location' },
  { name: 'play', icon: 'tennisball' },
  { name: 'matches', icon: 'people' },
  { name: 'me', icon: 'person' },
] as const;

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const activeName = state.routes[state.index]?.name;
  return (
    <LinearGradient
      role="tablist"
      colors={Gradients.brand}
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, Spacing.sm) }]}
    >
      {TABS.map(({ name, icon }) => {
        const isActive = name === activeName;
        return (
          <Touchable
            key={name}
            role="tab"
            aria-label={t(`common.tabs.${name}`)}
            aria-selected={isActive}
            isSelector
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <Icon
              name={isActive ? icon : `${icon}-outline`}
              size={24}
              color={isActive ? 'accent' : 'textInverse'}
            />
            <Text
              variant="caption"
              weight={isActive ? 'bold' : 'regular'}
              color="textInverse"
              isCompact
              adjustsFontSizeToFit
            >
              {t(`common.tabs.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </LinearGradient>
  );
}

export function TabsLayout(): ReactElement {
  return (
    <Tabs
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    />
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: Spacing.xs,
    borderTopStartRadius: Radius.xl,
    borderTopEndRadius: Radius.xl,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: 10 },
});
