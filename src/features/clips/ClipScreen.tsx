import { useMutation, useQuery } from '@tanstack/react-query';
import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import type { Clip } from '@/api/generated';
import { getClipOptions } from '@/api/generated/@tanstack/react-query.gen';
import { UNCACHED_QUERY_OPTIONS } from '@/api/queryClient';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Header } from '@/components/Header';
import { IconButton } from '@/components/IconButton';
import { Column, Row } from '@/components/Layout';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { Colors, Spacing } from '@/constants/theme';
import { getLocalized, t } from '@/i18n';
import { useServices } from '@/services/context';
import { showToast } from '@/stores/toast';
import { navigateBack } from '@/utils/navigation';
import { formatDayTime } from '@/utils/time';

function ClipPlayer({ clip, onError }: { clip: Clip; onError: () => void }): ReactElement {
  const { VideoPlayer, shareSheet } = useServices();
  const isFocused = useIsFocused();
  const sharing = useMutation({
    mutationFn: () => shareSheet.shareVideo(clip.url),
    onError: () => showToast(t('clips.shareFailed'), 'error'),
    meta: { invalidatedTags: [] },
  });
  return (
    <SafeAreaView style={styles.player}>
      {isFocused && <StatusBar style="light" />}
      <Row style={styles.header}>
        <IconButton
          icon="close"
          color="textInverse"
          label={t('common.close')}
          onPress={navigateBack}
        />
        <Column isFlexible>
          <Text role="heading" variant="subheading" color="textInverse" isCompact>
            {getLocalized(clip.game.club, 'name')}
          </Text>
          <Text variant="caption" color="border" isCompact>
            {formatDayTime(clip.start)}
          </Text>
        </Column>
      </Row>
      <Column isFlexible>{isFocused && <VideoPlayer url={clip.url} onError={onError} />}</Column>
      <Button
        icon="share-outline"
        label={t('clips.share')}
        requiresNetwork
        isLoading={sharing.isPending}
        onPress={sharing.mutate}
        style={styles.shareButton}
      />
    </SafeAreaView>
  );
}

export function ClipScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useQuery({
    ...getClipOptions({ path: { id } }),
    ...UNCACHED_QUERY_OPTIONS,
  });
  const [hasPlaybackFailed, setHasPlaybackFailed] = useState(false);

  async function retryPlayback(): Promise<void> {
    await query.refetch();
    setHasPlaybackFailed(false);
  }

  if (query.data && !hasPlaybackFailed) {
    return <ClipPlayer clip={query.data} onError={() => setHasPlaybackFailed(true)} />;
  }
  return (
    <Screen header={<Header title={t('clips.title')} />}>
      <QueryState query={query} skeleton={<Skeleton height={200} />}>
        {() => (
          <EmptyState
            icon="videocam-off"
            title={t('clips.emptyTitle')}
            message={t('clips.playbackFailed')}
            action={{
              label: t('common.retry'),
              requiresNetwork: true,
              isLoading: query.isFetching,
              onPress: retryPlayback,
            }}
          />
        )}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  player: { flex: 1, backgroundColor: Colors.text },
  header: { padding: Spacing.xs },
  shareButton: { margin: Spacing.lg },
});
