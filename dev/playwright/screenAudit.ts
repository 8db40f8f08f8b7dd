import type { Page } from '@playwright/test';

import { MIN_TOUCH_TARGET } from '@/constants/theme';
import { getLanguage } from '@/i18n';

interface Control {
  role: string | null;
  name: string;
  width: number;
  height: number;
}

interface VisibleText {
  content: string;
  isOutsideWindow: boolean;
}

const CONTROL_SELECTOR =
  ':is(button, a, input, textarea, [tabindex]):not([role=presentation], [role=dialog])';

const RAW_VALUE_PATTERNS = {
  id: /[\da-f]{8}-[\da-f]{4}-/,
  'error code': /\b[a-z]+(_[a-z]+)+\b/,
  'catalogue key': /^[a-z][A-Za-z]+(\.[a-z]\w+)+$|\{\{/,
  'missing value': /\b(undefined|null|NaN|Invalid Date)\b|\[object /,
};

/** What `isolateName` wraps was typed by a user, in any language. */
const USER_TEXT_PATTERN = /\u2068.*?\u2069/g;

/** Names of players, clubs and brands are capitalised, so a lower-case word is untranslated text. */
const ENGLISH_WORD_PATTERN = /(^|\s)[a-z]{2,}(\s|$)/;

/** Runs in the page. */
function describeControls(elements: HTMLElement[]): Control[] {
  return elements
    .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'))
    .map((element) => {
      const label = element instanceof HTMLInputElement ? element.labels?.[0] : element;
      return {
        role: element.role ?? (element.matches('div') ? null : element.localName),
        name: (element.ariaLabel ?? label?.innerText ?? '').replace(/\s+/g, ' ').trim(),
        width: element.offsetWidth,
        height: element.offsetHeight,
      };
    });
}

/** Runs in the page. */
function describeTexts(elements: HTMLElement[]): VisibleText[] {
  function canScrollSideways(element: HTMLElement | null): boolean {
    if (!element) return false;
    return (
      getComputedStyle(element).overflowX === 'auto' || canScrollSideways(element.parentElement)
    );
  }
  return elements
    .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'))
    .map((element) => {
      const { left, right } = element.getBoundingClientRect();
      const isInsideWindow = Math.round(left) >= 0 && Math.round(right) <= window.innerWidth;
      return {
        content: element.innerText,
        isOutsideWindow: !isInsideWindow && !canScrollSideways(element),
      };
    });
}

function listControlDefects({ role, name, width, height }: Control): string[] {
  const defects = [];
  if (!role) defects.push(`Control "${name}" has no role`);
  if (!/[\p{L}\d]/u.test(name)) defects.push(`A control with role ${role} has no name`);
  if (Math.min(width, height) < MIN_TOUCH_TARGET) {
    defects.push(`Control "${name}" has a touch target of ${width}x${height}`);
  }
  if (getLanguage() === 'he' && ENGLISH_WORD_PATTERN.test(name.replace(USER_TEXT_PATTERN, ''))) {
    defects.push(`Control "${name}" contains English`);
  }
  return defects;
}

function listTextDefects({ content, isOutsideWindow }: VisibleText): string[] {
  const defects = Object.entries(RAW_VALUE_PATTERNS)
    .filter(([, pattern]) => pattern.test(content))
    .map(([kind]) => `Text "${content}" shows a raw ${kind}`);
  if (isOutsideWindow) defects.push(`Text "${content}" overflows the window`);
  return defects;
}

/** Returns one message per accessibility, layout or wording defect of the current screen. */
export async function listScreenDefects(page: Page): Promise<string[]> {
  const controls = await page.locator(CONTROL_SELECTOR).evaluateAll(describeControls);
  // react-native-web gives each Text this attribute.
  const texts = await page.locator('[dir=auto]').evaluateAll(describeTexts);
  const defects = [...controls.flatMap(listControlDefects), ...texts.flatMap(listTextDefects)];
  if (await page.evaluate(() => document.body.scrollWidth > window.innerWidth)) {
    defects.push('The page is wider than the window');
  }
  return [...new Set(defects)];
}
