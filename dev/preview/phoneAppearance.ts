import { Dimensions } from 'react-native';

/** Icons, initials, badges and charts ignore the font scale on a phone. */
const UNSCALED_SELECTOR = ':is([aria-hidden=true], [role=img], [role=slider])';

// react-native-web gives each Text `dir=auto`, and ignores `thumbColor` while a switch is on.
const STYLE_RULES = `
  [dir=auto]:not(input, textarea, ${UNSCALED_SELECTOR}, ${UNSCALED_SELECTOR} *) {
    zoom: var(--font-scale, 1);
  }
  div:has(+ input[role=switch]) {
    background-color: white !important;
  }
`;

/** Imitates a phone's switches and font scale, which is the body's `--font-scale` property. */
export function applyPhoneAppearance(): void {
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(STYLE_RULES);
  document.adoptedStyleSheets.push(styleSheet);
  Dimensions.addEventListener('change', ({ window }) => {
    window.fontScale = Number(document.body.style.getPropertyValue('--font-scale') || 1);
  });
}
