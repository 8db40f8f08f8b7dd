import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { zMessageRequest } from '@/api/generated/zod.gen';
import { FooterBar } from '@/components/FooterBar';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { Touchable } from '@/components/Touchable';
import { BUTTON_HEIGHT, Colors, MIN_TOUCH_TARGET, Radius } from '@/constants/theme';
import { useIsOnline } from '@/hooks/useIsOnline';
import { t } from '@/i18n';
import { createAccountStore } from '@/stores/createAccountStore';

const MAX_MESSAGE_LENGTH = zMessageRequest.shape.text.maxLength ?? Infinity;
const MAX_INPUT_HEIGHT = 120;

/** Typed text by booking id, so that leaving a chat does not lose it. */
const useDraftStore = createAccountStore<Record<string, string>>({});

interface ComposerProps {
  bookingId: string;
  onSend: (text: string) => void;
}

export function Composer({ bookingId, onSend }: ComposerProps): ReactElement {
  const draft = useDraftStore((drafts) => drafts[bookingId] ?? '');
  const setDraft = (value: string): void => useDraftStore.setState({ [bookingId]: value });
  const text = draft.trim();
  // The server counts code points, not UTF-16 units.
  const { length } = [...text];
  const isTooLong = length > MAX_MESSAGE_LENGTH;
  const canSend = useIsOnline() && length > 0 && !isTooLong;

  function sendDraft(): void {
    onSend(text);
    setDraft('');
  }

  return (
    <FooterBar>
      {isTooLong && (
        <Text role="alert" variant="detail" color="error">
          {t('chat.tooLong', { limit: MAX_MESSAGE_LENGTH, length })}
        </Text>
      )}
      <Row align="flex-end">
        <Column isFlexible>
          <TextField
            label={t('chat.message')}
            isLabelHidden
            placeholder={t('chat.message')}
            multiline
            value={draft}
            onChangeText={setDraft}
            style={{ maxHeight: draft ? MAX_INPUT_HEIGHT : MIN_TOUCH_TARGET }}
          />
        </Column>
        <Touchable
          aria-label={t('chat.send')}
          disabled={!canSend}
          onPress={sendDraft}
          style={[styles.sendButton, canSend && styles.enabled]}
        >
          <Icon name="send" color={canSend ? 'textInverse' : 'textMuted'} />
        </Touchable>
      </Row>
    </FooterBar>
  );
}

const styles = StyleSheet.create({
  sendButton: {
    width: BUTTON_HEIGHT,
    height: BUTTON_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: Radius.pill,
    backgroundColor: Colors.neutralFill,
  },
  enabled: { backgroundColor: Colors.primary },
});
