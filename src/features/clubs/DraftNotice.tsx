import type { ReactElement } from 'react';

import { Notice } from '@/components/Notice';
import { TextLink } from '@/components/TextLink';
import { t } from '@/i18n';
import { type BookingDraft, setBookingDraft, useBookingDraftStore } from '@/stores/bookingDraft';
import { formatFirstName, joinNames } from '@/utils/text';

function describeDraft({ invitees, visibility }: BookingDraft): string {
  if (invitees.length === 0) return t(`clubs.draft.${visibility}`);
  return t('clubs.draft.withPlayers', { names: joinNames(invitees.map(formatFirstName)) });
}

/** Shows the choices that Booking setup will start from, if there are any. */
export function DraftNotice({ title }: { title: string }): ReactElement | null {
  const draft = useBookingDraftStore((state) => state.draft);
  if (!draft) return null;
  return (
    <Notice
      tone="success"
      icon="people-outline"
      title={title}
      message={describeDraft(draft)}
      trailing={
        <TextLink
          color="primaryDark"
          label={t('clubs.draft.discard')}
          onPress={() => setBookingDraft(null)}
        />
      }
    />
  );
}
