import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Clip, ClipGame } from '@/api/generated';
import { DateTile } from '@/components/DateTile';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { Spacing } from '@/constants/theme';
import { getLocalized, t } from '@/i18n';
import { joinDetails } from '@/utils/text';
import { formatDate } from '@/utils/time';

import { ClipThumbnail } from './ClipThumbnail';

interface ClipGroup {
  id: string;
  game: ClipGame;
  clips: Clip[];
}

export function groupClipsByGame(clips: Clip[]): ClipGroup[] {
  const groups = new Map<string, ClipGroup>();
  for (const clip of clips) {
    const group = groups.get(clip.bookingId) ?? { id: clip.bookingId, game: clip.game, clips: [] };
    group.clips.push(clip);
    groups.set(group.id, group);
  }
  return [...groups.values()];
}

export function GameClips({ group: { game, clips } }: { group: ClipGroup }): ReactElement {
  const clipCount = t('clips.clipCount', { count: clips.length });
  return (
    <Column gap="md" style={styles.game}>
      <Row gap="md">
        <DateTile date={game.start} />
        <Column isFlexible>
          <Text role="heading" variant="subheading">
            {getLocalized(game.club, 'name')}
          </Text>
          <Text variant="detail" color="textMuted">
            {joinDetails(
              formatDate(game.start, 'dayMonth'),
              getLocalized(game.court, 'name'),
              clipCount,
            )}
          </Text>
        </Column>
      </Row>
      <View style={styles.grid}>
        {clips.map((clip, index) => (
          <ClipThumbnail key={clip.id} clip={clip} isWide={index === 0 && clips.length % 2 === 1} />
        ))}
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  game: { marginBottom: Spacing.md },
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: Spacing.sm,
  },
});
