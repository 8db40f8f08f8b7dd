import type { ReactElement } from 'react';

import { useOrigin } from '@/hooks/useOrigin';
import { getLocalized, t } from '@/i18n';
import { useServices } from '@/services/context';

import { Notice } from './Notice';
import { TextLink } from './TextLink';

/** Says that distances are from the home city. Renders nothing once location is allowed. */
export function LocationHint(): ReactElement | null {
  const { system } = useServices();
  const { homeCity, permission, requestPermission } = useOrigin();
  if (!homeCity || !permission || permission === 'granted') return null;
  const link =
    permission === 'denied'
      ? { label: t('clubs.locationHint.settings'), onPress: () => system.openSettings() }
      : { label: t('clubs.locationHint.allow'), onPress: requestPermission };
  return (
    <Notice
      tone="success"
      icon="navigate-outline"
      title={t('clubs.locationHint.title', { city: getLocalized(homeCity, 'name') })}
      message={t('clubs.locationHint.message')}
      trailing={<TextLink color="primaryDark" {...link} />}
    />
  );
}
