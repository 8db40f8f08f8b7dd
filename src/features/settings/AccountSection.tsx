import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { Profile } from '@/api/generated';
import { Avatar } from '@/components/Avatar';
import { ListCard } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { SectionHeader } from '@/components/SectionHeader';
import { formatPhone } from '@/features/auth/formatPhone';
import { t } from '@/i18n';
import { formatFullName, isolateLtr } from '@/utils/text';

export function AccountSection({ profile }: { profile: Profile }): ReactElement {
  return (
    <>
      <SectionHeader title={t('settings.account')} />
      <ListCard>
        <ListRow
          leading={<Avatar name={profile.displayName} size={38} />}
          title={formatFullName(profile)}
          subtitle={t('profile.editTitle')}
          onPress={() => router.push('/profile')}
        />
        <ListRow
          icon="call-outline"
          title={t('auth.phone')}
          subtitle={profile.phone ? formatPhone(profile.phone) : t('settings.phone.missing')}
          onPress={() => router.push('/settings/phone')}
        />
        <ListRow
          icon="mail-outline"
          title={t('settings.email.title')}
          subtitle={profile.email ? isolateLtr(profile.email) : t('settings.email.missing')}
          onPress={() => router.push('/settings/email')}
        />
        <ListRow
          icon="card-outline"
          title={t('settings.savedCards')}
          onPress={() => router.push('/cards')}
        />
      </ListCard>
    </>
  );
}
