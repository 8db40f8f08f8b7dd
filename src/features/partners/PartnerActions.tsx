import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Partner, PlayerSummary } from '@/api/generated';
import {
  deleteSavedPartnerMutation,
  savePartnerMutation,
} from '@/api/generated/@tanstack/react-query.gen';
import { Button } from '@/components/Button';
import { Row } from '@/components/Layout';
import { t } from '@/i18n';
import { setBookingDraft } from '@/stores/bookingDraft';
import { showErrorToast } from '@/stores/toast';
import { openTab } from '@/utils/navigation';

function inviteToGame({ id, displayName, level }: PlayerSummary): void {
  setBookingDraft({ visibility: 'private', invitees: [{ id, displayName, level }] });
  openTab('/clubs');
}

function SaveButton({ partner, isSmall }: { partner: Partner; isSmall: boolean }): ReactElement {
  const queryClient = useQueryClient();
  const toggle = useMutation({
    ...(partner.isSaved ? deleteSavedPartnerMutation() : savePartnerMutation()),
    // Awaiting the refetch here keeps the spinner until the button can show its new state.
    meta: { invalidatedTags: [] },
    onSuccess: () => queryClient.invalidateQueries({ queryKey: [{ tags: ['partners'] }] }),
    onError: showErrorToast,
  });
  return (
    <Button
      variant="secondary"
      icon={partner.isSaved ? 'bookmark' : 'bookmark-outline'}
      label={t(partner.isSaved ? 'partners.saved' : 'common.save')}
      isSmall={isSmall}
      isLoading={toggle.isPending}
      requiresNetwork
      onPress={() => toggle.mutate({ path: { id: partner.userId } })}
    />
  );
}

interface PartnerActionsProps {
  player: PlayerSummary;
  /** Null for a player who is left out of Matches, and so cannot be saved. */
  match: Partner | null;
  isSmall?: boolean;
}

export function PartnerActions({
  player,
  match,
  isSmall = false,
}: PartnerActionsProps): ReactElement {
  return (
    <Row align="stretch">
      <Button
        label={t('partners.invite')}
        isSmall={isSmall}
        requiresNetwork
        onPress={() => inviteToGame(player)}
        style={styles.invite}
      />
      {match && <SaveButton partner={match} isSmall={isSmall} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  invite: { flex: 1 },
});
