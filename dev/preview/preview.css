/* Imitates the system's text size. Icons, initials, badges and charts keep their size on a phone. */
[dir='auto']:not([aria-hidden='true'], :is([aria-hidden='true'], [role='img'], [role='slider']) *) {
  zoom: var(--font-scale, 1);
}

/* A field's box does not grow with its text. */
:is(input, textarea)[dir='auto'] {
  zoom: 1 !important;
}

/* react-native-web ignores `thumbColor` while a switch is on. */
div:has(+ input[role='switch']) {
  background-color: white !important;
}
