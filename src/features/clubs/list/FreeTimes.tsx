import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import type { ClubAvailability } from '@/api/generated';
import { Row } from '@/components/Layout';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { Touchable, type TouchableProps } from '@/components/Touchable';
import { CARD_PADDING, Colors, MIN_TOUCH_TARGET, Radius, Spacing } from '@/constants/theme';
import { useIsOnline } from '@/hooks/useIsOnline';
import { t } from '@/i18n';
import { isolateLtr } from '@/utils/text';
import { formatTime } from '@/utils/time';

const BUTTON_WIDTH = 70;
const SKELETON_COUNT = 4;

function TimeButton({ label, ...props }: TouchableProps & { label: string }): ReactElement {
  return (
    <Touchable isSelector style={[styles.button, props.disabled && styles.disabled]} {...props}>
      <Text variant="label" color={props.disabled ? 'textMuted' : 'primaryDark'} isCompact>
        {label}
      </Text>
    </Touchable>
  );
}

interface FreeTimesProps {
  clubName: string;
  availability: ClubAvailability;
  onShowAll: () => void;
}

export function FreeTimes({ clubName, availability, onShowAll }: FreeTimesProps): ReactElement {
  const isOnline = useIsOnline();
  const hiddenCount = availability.timeCount - availability.times.length;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.row}
    >
      {availability.times.map(({ slotId, start }) => {
        const time = formatTime(start);
        return (
          <TimeButton
            key={start}
            label={time}
            aria-label={t('clubs.bookTime', { club: clubName, time })}
            disabled={!isOnline}
            onPress={() => router.push(`/book/${slotId}`)}
          />
        );
      })}
      {hiddenCount > 0 && (
        <TimeButton
          label={isolateLtr(`+${hiddenCount}`)}
          aria-label={t('clubs.allTimes')}
          onPress={onShowAll}
        />
      )}
    </ScrollView>
  );
}

export function FreeTimesSkeleton(): ReactElement {
  return (
    <Row style={styles.row}>
      {Array.from({ length: SKELETON_COUNT }, (_, index) => (
        <Skeleton key={index} width={BUTTON_WIDTH} height={MIN_TOUCH_TARGET} radius={Radius.sm} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { gap: Spacing.sm, paddingHorizontal: CARD_PADDING, paddingVertical: Spacing.xs },
  button: {
    minWidth: BUTTON_WIDTH,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: Spacing.sm,
    borderWidth: 1,
    borderColor: Colors.tintBorder,
    borderRadius: Radius.sm,
    backgroundColor: Colors.tintSubtle,
  },
  disabled: { borderColor: Colors.neutralFill, backgroundColor: Colors.neutralFill },
});
