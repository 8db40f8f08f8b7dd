import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { updateProfileMutation } from '@/api/generated/@tanstack/react-query.gen';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useOrigin } from '@/hooks/useOrigin';
import { useProfile } from '@/hooks/useProfile';
import { useLanguage } from '@/i18n/language';

/** Two decimals are about 1 km. The exact position never leaves the device. */
function roundDegrees(degrees: number): number {
  return Number(degrees.toFixed(2));
}

/** Sends the device's language and, while permission is granted, its location to the profile. */
export function useProfileSync(): void {
  const profile = useProfile().data;
  const language = useLanguage();
  const { permission, devicePosition } = useOrigin();
  const canSync = useIsOnline() && profile !== undefined;
  const { mutate } = useMutation({
    ...updateProfileMutation(),
    meta: { invalidatedTags: ['users', 'partners'] },
  });

  const isLanguageOutdated = canSync && profile.language !== language;
  useEffect(() => {
    if (isLanguageOutdated) mutate({ body: { language } });
  }, [isLanguageOutdated, language, mutate]);

  const lat = devicePosition && roundDegrees(devicePosition.lat);
  const lng = devicePosition && roundDegrees(devicePosition.lng);
  const isLocationOutdated =
    canSync && (profile.location?.lat !== lat || profile.location?.lng !== lng);
  const isPermissionMissing = permission !== undefined && permission !== 'granted';
  useEffect(() => {
    if (!isLocationOutdated) return;
    if (isPermissionMissing) mutate({ body: { location: null } });
    else if (lat !== undefined && lng !== undefined) mutate({ body: { location: { lat, lng } } });
  }, [isLocationOutdated, isPermissionMissing, lat, lng, mutate]);
}
