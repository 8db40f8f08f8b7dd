import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Button } from '@/components/Button';
import { ListCard } from '@/components/Card';
import { ClubPhoto } from '@/components/ClubPhoto';
import { Column } from '@/components/Layout';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { Spacing } from '@/constants/theme';
import { useNoUpcomingTitle } from '@/features/myBookings/useNoUpcomingTitle';
import { t } from '@/i18n';
import { openTab } from '@/utils/navigation';

const PHOTO_HEIGHT_FRACTION = 0.22;

export function NoGamesCard(): ReactElement {
  const title = useNoUpcomingTitle();
  const { height } = useWindowDimensions();
  return (
    <ListCard>
      <ClubPhoto style={{ height: height * PHOTO_HEIGHT_FRACTION }} />
      <Column gap="md" style={styles.content}>
        <Column gap="xs">
          {title ? (
            <Text role="heading" variant="title" isCentered>
              {title}
            </Text>
          ) : (
            <Skeleton height={31} />
          )}
          <Text variant="detail" color="textMuted" isCentered>
            {t('myBookings.emptyMessage')}
          </Text>
        </Column>
        <Button label={t('myBookings.book')} requiresNetwork onPress={() => openTab('/clubs')} />
      </Column>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  content: { padding: Spacing.xl },
});
