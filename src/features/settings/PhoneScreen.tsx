import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { verifyPhoneMutation } from '@/api/generated/@tanstack/react-query.gen';
import { formatPhone } from '@/features/auth/formatPhone';
import { PhoneForm } from '@/features/auth/PhoneForm';
import { SmsCodeForm } from '@/features/auth/SmsCodeForm';
import { useProfile } from '@/hooks/useProfile';
import { t } from '@/i18n';
import { showToast } from '@/stores/toast';
import { navigateBack } from '@/utils/navigation';

import { ContactDetailLayout } from './ContactDetailLayout';

function PhoneCodeForm({ phone }: { phone: string }): ReactElement {
  const verification = useMutation({
    ...verifyPhoneMutation(),
    onSuccess: () => showToast(t('settings.phone.verified')),
  });
  return (
    <SmsCodeForm
      phone={phone}
      verification={verification}
      onSubmit={(code) =>
        verification.mutate({ body: { phone, code } }, { onSuccess: navigateBack })
      }
    />
  );
}

export function PhoneScreen(): ReactElement {
  const currentPhone = useProfile().data?.phone;
  const [newPhone, setNewPhone] = useState<string | null>(null);
  return (
    <ContactDetailLayout
      kind="phone"
      title={t('auth.phone')}
      verifiedValue={currentPhone && formatPhone(currentPhone)}
      codeForm={newPhone ? <PhoneCodeForm phone={newPhone} /> : null}
      onLeaveCodeForm={() => setNewPhone(null)}
    >
      <PhoneForm onCodeSent={setNewPhone} />
    </ContactDetailLayout>
  );
}
