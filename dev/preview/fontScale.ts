import { Dimensions } from 'react-native';

/** A browser has no font scale, so each resize reports the page's `--font-scale` property. */
export function reportFontScaleOnResize(): void {
  Dimensions.addEventListener('change', ({ window }) => {
    window.fontScale = Number(document.body.style.getPropertyValue('--font-scale') || 1);
  });
}
