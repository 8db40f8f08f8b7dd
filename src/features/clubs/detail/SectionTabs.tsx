import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { Colors, MIN_TOUCH_TARGET, Radius, Spacing } from '@/constants/theme';
import { t } from '@/i18n';

import { SECTIONS } from './useClubParams';

/** Unlike the filter chips below them, all the tabs stay visible on a narrow screen. */
export function SectionTabs({
  selectedSection,
}: {
  selectedSection: (typeof SECTIONS)[number];
}): ReactElement {
  return (
    <View style={styles.bar}>
      {SECTIONS.map((section) => {
        const isSelected = section === selectedSection;
        return (
          <Touchable
            key={section}
            aria-selected={isSelected}
            isSelector
            onPress={() => router.setParams({ section })}
            style={styles.tab}
          >
            <Text
              variant="label"
              color={isSelected ? 'primaryDark' : 'textSecondary'}
              isCentered
              isCompact
            >
              {t(`clubs.sections.${section}`)}
            </Text>
            {isSelected && <View style={styles.indicator} />}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    marginBottom: Spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: Colors.border,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    justifyContent: 'center',
  },
  indicator: {
    position: 'absolute',
    bottom: -1,
    start: 0,
    end: 0,
    height: 3,
    borderRadius: Radius.pill,
    backgroundColor: Colors.primary,
  },
});
