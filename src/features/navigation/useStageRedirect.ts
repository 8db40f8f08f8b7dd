import { router, usePathname } from 'expo-router';
import { useEffect, useRef } from 'react';

import { useSessionStore } from '@/stores/session';
import { dismissStack } from '@/utils/navigation';

import { type AccessStage, ENTRY_PATHS, getPathStage } from './accessStages';

/** Sends the user to their stage's first screen, and resumes a link that had to wait for sign-in. */
export function useStageRedirect(stage: AccessStage): void {
  const path = usePathname();
  const lastAllowedPath = useRef<string>(null);

  useEffect(() => {
    const pathStage = getPathStage(path);
    if (pathStage === stage) {
      lastAllowedPath.current = path;
      const { pendingPath } = useSessionStore.getState();
      if (stage === 'signedIn' && pendingPath) {
        useSessionStore.setState({ pendingPath: null });
        router.push(pendingPath);
      }
      return;
    }
    // The screen on which the user signed out is not a link to resume.
    if (pathStage === 'signedIn' && path !== '/' && path !== lastAllowedPath.current) {
      useSessionStore.setState({ pendingPath: path });
    }
    dismissStack();
    router.replace(ENTRY_PATHS[stage]);
  }, [path, stage]);
}
