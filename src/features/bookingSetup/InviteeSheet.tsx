import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Hint } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { t } from '@/i18n';
import { isolateName } from '@/utils/text';

import { type PickedInvitee, pickPhone } from './invitees';
import { PhoneInviteeForm } from './PhoneInviteeForm';

interface InviteeSheetProps {
  picked: PickedInvitee;
  phoneError?: string;
  onChange: (picked: PickedInvitee) => void;
  onRemove: () => void;
  onClose: () => void;
}

export function InviteeSheet({
  picked: { invitee, name },
  phoneError,
  onChange,
  onRemove,
  onClose,
}: InviteeSheetProps): ReactElement {
  return (
    <Sheet
      title={'phone' in invitee ? t('bookingSetup.editInvitee') : isolateName(name)}
      onClose={onClose}
    >
      {'phone' in invitee ? (
        <PhoneInviteeForm
          initialInvitee={invitee}
          phoneError={phoneError}
          submitLabel={t('common.save')}
          onSubmit={(editedInvitee) => onChange(pickPhone(editedInvitee))}
        />
      ) : (
        <Hint icon="mail-outline" message={t('bookingSetup.inviteeHint')} />
      )}
      <Button variant="destructive" label={t('bookingSetup.removeInvitee')} onPress={onRemove} />
    </Sheet>
  );
}
