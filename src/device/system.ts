import { randomUUID } from 'expo-crypto';
import { openSettings } from 'expo-linking';

import type { SystemActions } from '@/services/interfaces';

export const system: SystemActions = { openSettings, generateUuid: randomUUID };
