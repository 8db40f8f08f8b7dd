import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { zLanguage } from '@/api/generated/zod.gen';
import { ListCard } from '@/components/Card';
import { Header } from '@/components/Header';
import { ListRow } from '@/components/ListRow';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { SectionHeader } from '@/components/SectionHeader';
import { SegmentedControl } from '@/components/SegmentedControl';
import { ListSkeleton } from '@/components/Skeleton';
import { SignOutSheet } from '@/features/auth/SignOutSheet';
import { useOpenLegalPage } from '@/features/auth/useOpenLegalPage';
import { useProfile } from '@/hooks/useProfile';
import { getLanguage, t } from '@/i18n';
import { changeLanguage } from '@/i18n/language';
import { useServices } from '@/services/context';

import { AccountSection } from './AccountSection';
import { PreferenceSections } from './PreferenceSections';

export function SettingsScreen(): ReactElement {
  const query = useProfile();
  const services = useServices();
  const openLegalPage = useOpenLegalPage();
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);
  return (
    <Screen header={<Header title={t('settings.title')} />} updatedAt={query.dataUpdatedAt}>
      <ScrollContent onRefresh={query.refetch}>
        <QueryState query={query} skeleton={<ListSkeleton rowCount={4} />}>
          {(profile) => (
            <>
              <AccountSection profile={profile} />
              <PreferenceSections profile={profile} />
            </>
          )}
        </QueryState>
        <SectionHeader title={t('settings.language')} />
        <SegmentedControl
          options={zLanguage.options.map((value) => ({
            value,
            label: t(`settings.languageNames.${value}`),
          }))}
          value={getLanguage()}
          onChange={(language) => changeLanguage(services, language)}
        />
        <SectionHeader title={t('settings.about')} />
        <ListCard>
          <ListRow
            icon="lock-closed-outline"
            title={t('auth.privacy')}
            onPress={() => openLegalPage('privacyUrl')}
          />
          <ListRow
            icon="document-text-outline"
            title={t('auth.terms')}
            onPress={() => openLegalPage('termsUrl')}
          />
        </ListCard>
        <ListCard>
          <ListRow
            icon="log-out-outline"
            title={t('settings.signOut')}
            onPress={() => setIsSignOutOpen(true)}
          />
          <ListRow
            icon="trash-outline"
            isDestructive
            title={t('settings.deletion.title')}
            onPress={() => router.push('/settings/delete-account')}
          />
        </ListCard>
      </ScrollContent>
      {isSignOutOpen && <SignOutSheet onClose={() => setIsSignOutOpen(false)} />}
    </Screen>
  );
}
