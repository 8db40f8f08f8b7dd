import type { invitation as english } from '../en/invitation';
import type { Translation } from '../translation';

export const invitation: Translation<typeof english> = {};
