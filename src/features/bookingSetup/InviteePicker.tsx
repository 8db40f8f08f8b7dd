import { type ReactElement, useState } from 'react';

import type { PhoneInvitee } from '@/api/generated';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { ListCard } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { SectionHeader } from '@/components/SectionHeader';
import { ListSkeleton } from '@/components/Skeleton';
import { t } from '@/i18n';
import { useServices } from '@/services/context';
import { createAccountStore } from '@/stores/createAccountStore';
import { formatLevelLabel } from '@/utils/levels';
import { formatFullName, isolateLtr, isolateName } from '@/utils/text';

import { type PickedInvitee, pickPhone, pickPlayer } from './invitees';
import { PhoneInviteeForm } from './PhoneInviteeForm';
import { MAX_FIELD_LENGTH, phoneInviteeSchema } from './phoneInviteeSchema';
import { usePastPartners } from './usePastPartners';

const EMPTY_INVITEE: PhoneInvitee = { label: '', phone: '' };

/** Keeps a half-typed invitee when the sheet closes, until the form is opened again. */
const useTypedInviteeStore = createAccountStore(EMPTY_INVITEE);

type Step =
  | { name: 'sources'; contactsProblem?: 'denied' | 'failed' }
  | { name: 'contactPhones'; label: string; phones: string[] }
  | { name: 'form'; invitee: PhoneInvitee };

interface InviteePickerProps {
  excludedUserIds: string[];
  onPick: (picked: PickedInvitee) => void;
}

function PastPartnerList({ excludedUserIds, onPick }: InviteePickerProps): ReactElement | null {
  const { data: partners, isLoading } = usePastPartners(excludedUserIds);
  if (isLoading) return <ListSkeleton rowCount={2} />;
  if (!partners?.length) return null;
  return (
    <>
      <SectionHeader title={t('bookingSetup.pastPartners')} />
      <ListCard>
        {partners.map((partner) => (
          <ListRow
            key={partner.id}
            leading={<Avatar name={partner.displayName} size={38} />}
            title={formatFullName(partner)}
            subtitle={formatLevelLabel(partner.level)}
            trailing={<Icon name="add-circle-outline" size={24} />}
            onPress={() => onPick(pickPlayer(partner))}
          />
        ))}
      </ListCard>
    </>
  );
}

function ContactsNotice({ problem }: { problem: 'denied' | 'failed' }): ReactElement {
  const { system } = useServices();
  return (
    <>
      <Notice
        icon="lock-closed-outline"
        title={t(`bookingSetup.picker.contactsProblem.${problem}`)}
        message={t('bookingSetup.picker.contactsFallback')}
      />
      {problem === 'denied' && (
        <Button
          variant="secondary"
          isSmall
          label={t('common.openSettings')}
          onPress={() => system.openSettings()}
        />
      )}
    </>
  );
}

/** The content of a sheet. The system's picker hands the app only the contact that is chosen. */
export function InviteePicker({ excludedUserIds, onPick }: InviteePickerProps): ReactElement {
  const { contacts } = useServices();
  const [step, setStep] = useState<Step>({ name: 'sources' });

  function selectContactPhone(invitee: PhoneInvitee): void {
    if (phoneInviteeSchema.safeParse(invitee).success) onPick(pickPhone(invitee));
    else setStep({ name: 'form', invitee });
  }

  function submitTypedInvitee(invitee: PhoneInvitee): void {
    useTypedInviteeStore.setState(EMPTY_INVITEE);
    onPick(pickPhone(invitee));
  }

  async function openContacts(): Promise<void> {
    const contact = await contacts.pickContact().catch(() => ({ status: 'failed' }) as const);
    if (contact.status === 'cancelled') return;
    if (contact.status !== 'picked') {
      setStep({ name: 'sources', contactsProblem: contact.status });
      return;
    }
    const label = [...contact.name].slice(0, MAX_FIELD_LENGTH).join('');
    const phones = [...new Set(contact.phones)];
    if (phones.length > 1) setStep({ name: 'contactPhones', label, phones });
    else selectContactPhone({ label, phone: phones[0] ?? '' });
  }

  if (step.name === 'sources') {
    return (
      <>
        {step.contactsProblem && <ContactsNotice problem={step.contactsProblem} />}
        <ListCard>
          <ListRow
            icon="people"
            title={t('bookingSetup.picker.fromContacts')}
            subtitle={t('bookingSetup.picker.contactsPrivacy')}
            onPress={openContacts}
          />
          <ListRow
            icon="keypad"
            title={t('bookingSetup.picker.typeNumber')}
            onPress={() => setStep({ name: 'form', invitee: useTypedInviteeStore.getState() })}
          />
        </ListCard>
        <PastPartnerList excludedUserIds={excludedUserIds} onPick={onPick} />
      </>
    );
  }
  return (
    <>
      {step.name === 'form' ? (
        <PhoneInviteeForm
          initialInvitee={step.invitee}
          submitLabel={t('bookingSetup.picker.add')}
          onEdit={(changes) => useTypedInviteeStore.setState(changes)}
          onSubmit={submitTypedInvitee}
        />
      ) : (
        <>
          <SectionHeader
            title={t('bookingSetup.picker.whichNumber', { name: isolateName(step.label) })}
          />
          <ListCard>
            {step.phones.map((phone) => (
              <ListRow
                key={phone}
                icon="call"
                title={isolateLtr(phone)}
                onPress={() => selectContactPhone({ label: step.label, phone })}
              />
            ))}
          </ListCard>
        </>
      )}
      <Button
        variant="plain"
        label={t('common.back')}
        onPress={() => setStep({ name: 'sources' })}
      />
    </>
  );
}
