import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { isRefusal } from '@/api/errors';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useServices } from '@/services/context';

import { useOpenNotification } from './useOpenNotification';
import { usePushPermission } from './usePushPermission';

const MAX_REGISTRATION_RETRIES = 3;

/** Registers the device's token on each start, since it can change. Never asks for permission. */
export function usePushRegistration(): void {
  const { pushGateway, pushReceiver } = useServices();
  const { status } = usePushPermission();
  const isOnline = useIsOnline();
  const { mutate: registerDevice } = useMutation({
    async mutationFn() {
      const token = await pushReceiver.getDeviceToken();
      if (token) await pushGateway.register(token);
    },
    retry: (failureCount, error) => failureCount < MAX_REGISTRATION_RETRIES && !isRefusal(error),
    meta: { invalidatedTags: [] },
  });
  useEffect(() => {
    if (status === 'granted' && isOnline) registerDevice();
  }, [isOnline, registerDevice, status]);
}

/** A push means that data has changed, so it refreshes the screens. A tap also opens its route. */
export function usePushEvents(): void {
  const { pushGateway, pushReceiver } = useServices();
  const queryClient = useQueryClient();
  const openNotification = useEffectEvent(useOpenNotification());

  useEffect(
    () => pushReceiver.onReceive(() => void queryClient.invalidateQueries()),
    [pushReceiver, queryClient],
  );
  useEffect(
    () =>
      pushGateway.onOpen((push) => {
        void queryClient.invalidateQueries();
        openNotification(push);
      }),
    [pushGateway, queryClient],
  );
}
