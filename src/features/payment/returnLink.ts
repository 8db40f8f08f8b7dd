const RETURN_LINK = /^reva:\/\/\/?payment-return([/?#]|$)/;

/**
 * The card form's return link only brings the app to the front. A running app stays on its screen,
 * and a cold start opens Home, where `useResumePayment` takes over.
 */
export function redirectSystemPath(link: { path: string; initial: boolean }): string | null {
  if (!RETURN_LINK.test(link.path)) return link.path;
  return link.initial ? '/' : null;
}
