import type { clubs as english } from '../en/clubs';
import type { Translation } from '../translation';

export const clubs: Translation<typeof english> = {};
