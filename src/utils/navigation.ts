import { router } from 'expo-router';

/** A screen that a link opened may have nothing beneath it. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Opens a tab from any screen, without stacking a second tab bar on the first. */
export function openTab(href: string): void {
  if (router.canDismiss()) router.dismissAll();
  router.navigate(href);
}
