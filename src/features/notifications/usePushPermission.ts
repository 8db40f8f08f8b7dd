import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '@/services/context';
import type { PermissionStatus } from '@/services/interfaces';

const QUERY_KEY = ['pushPermission'];

interface PushPermission {
  /** Undefined until the system has answered. */
  status: PermissionStatus | undefined;
  requestPermission: () => void;
}

/** Reads the permission again on a return from the phone's Settings. */
export function usePushPermission(): PushPermission {
  const { pushReceiver } = useServices();
  const queryClient = useQueryClient();
  const { data: status } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => pushReceiver.getPermission(),
    networkMode: 'always',
    refetchOnWindowFocus: 'always',
    meta: { isPersisted: false },
  });
  const request = useMutation({
    mutationFn: () => pushReceiver.requestPermission(),
    onSuccess: (answer) => queryClient.setQueryData(QUERY_KEY, answer),
    meta: { invalidatedTags: [] },
  });
  return { status, requestPermission: () => request.mutate() };
}
