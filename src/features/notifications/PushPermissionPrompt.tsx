import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { t } from '@/i18n';
import { useServices } from '@/services/context';

import { usePushPermission } from './usePushPermission';

interface PushPermissionPromptProps {
  /** Why notifications are useful on this screen. */
  message?: string;
  /** After a denial, links to the phone's Settings instead of disappearing. */
  isDenialShown?: boolean;
}

/** Offers to turn on push notifications. The system dialog appears only after a tap. */
export function PushPermissionPrompt({
  message = t('notifications.permission.message'),
  isDenialShown = false,
}: PushPermissionPromptProps): ReactElement | null {
  const { system } = useServices();
  const { status, requestPermission } = usePushPermission();
  const isDenied = status === 'denied';
  if (status !== 'undetermined' && !(isDenied && isDenialShown)) return null;
  return (
    <Card>
      <Row gap="md">
        <IconTile icon={isDenied ? 'notifications-off' : 'notifications'} />
        <Column isFlexible>
          <Text variant="label">
            {t(`notifications.permission.${isDenied ? 'deniedTitle' : 'title'}`)}
          </Text>
          <Text variant="caption" color="textMuted">
            {isDenied ? t('notifications.permission.deniedMessage') : message}
          </Text>
        </Column>
      </Row>
      <Button
        variant="secondary"
        isSmall
        label={t(isDenied ? 'common.openSettings' : 'notifications.permission.allow')}
        onPress={isDenied ? system.openSettings : requestPermission}
      />
    </Card>
  );
}
