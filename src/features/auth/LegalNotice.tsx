import type { ReactElement } from 'react';

import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { TextLink } from '@/components/TextLink';
import { t } from '@/i18n';

import { useOpenLegalPage } from './useOpenLegalPage';

export function LegalNotice(): ReactElement {
  const openLegalPage = useOpenLegalPage();
  return (
    <Column gap="xs">
      <Text variant="caption" color="textMuted" isCentered>
        {t('auth.consent')}
      </Text>
      <Row isWrapping justify="center" gap="xxl">
        <TextLink label={t('auth.terms')} onPress={() => openLegalPage('termsUrl')} />
        <TextLink label={t('auth.privacy')} onPress={() => openLegalPage('privacyUrl')} />
      </Row>
    </Column>
  );
}
