import { router, useSegments } from 'expo-router';
import { useLayoutEffect } from 'react';

let isTabShown = false;

/** The root layout calls this, so that `dismissStack` knows whether a tab is on top. */
export function useTabTracking(): void {
  const [firstSegment] = useSegments();
  useLayoutEffect(() => {
    isTabShown = firstSegment === '(tabs)';
  }, [firstSegment]);
}

export function dismissStack(): void {
  // Not router.canDismiss(), which is false on the stack that a link starts the app with.
  if (!isTabShown && router.canGoBack()) router.dismissAll();
}

/** A screen that a link opened may have nothing beneath it. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Opens a tab from any screen, without stacking a second tab bar on the first. */
export function openTab(href: string): void {
  dismissStack();
  router.navigate(href);
}
