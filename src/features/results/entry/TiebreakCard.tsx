import type { ReactElement } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { getFontFamily } from '@/constants/fonts';
import { Colors, FontSize, MAX_LABEL_FONT_SCALE, Radius } from '@/constants/theme';
import { t } from '@/i18n';

import { SCORE_CELL_SIZE } from '../Scoreboard';
import { getOtherTeam, SET_FIELDS, TEAMS } from '../teams';
import type { SetDraft } from './scoreDraft';

function parsePoints(text: string): number | null {
  const digits = text.replace(/\D/g, '');
  return digits ? Number(digits) : null;
}

interface TiebreakCardProps {
  set: SetDraft;
  number: number;
  onChange: (changes: Partial<SetDraft>) => void;
}

export function TiebreakCard({ set, number, onChange }: TiebreakCardProps): ReactElement {
  return (
    <Card>
      <Row>
        <Column isFlexible>
          <Text variant="label">{t('results.tiebreak', { number })}</Text>
          <Text variant="caption" color="textMuted">
            {t('results.tiebreakRule')}
          </Text>
        </Column>
        {TEAMS.map((team) => {
          const fieldName = SET_FIELDS[team].points;
          const otherPoints = set[SET_FIELDS[getOtherTeam(team)].points];
          const isAhead = (set[fieldName] ?? 0) > (otherPoints ?? Infinity);
          return (
            <Column key={team} gap="xs">
              <Text variant="caption" color="textMuted" isCentered isCompact>
                {t(`results.tiebreakTeam.${team}`)}
              </Text>
              <TextInput
                aria-label={t(`results.tiebreakPoints.${team}`, { number })}
                inputMode="numeric"
                returnKeyType="done"
                maxLength={2}
                selectTextOnFocus
                placeholder="–"
                placeholderTextColor={Colors.textMuted}
                maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
                value={String(set[fieldName] ?? '')}
                onChangeText={(text) => onChange({ [fieldName]: parsePoints(text) })}
                style={[styles.input, isAhead && styles.ahead]}
              />
            </Column>
          );
        })}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  input: {
    width: SCORE_CELL_SIZE,
    height: SCORE_CELL_SIZE,
    padding: 0,
    borderRadius: Radius.md,
    backgroundColor: Colors.inputFill,
    color: Colors.textMuted,
    fontFamily: getFontFamily('bold', false),
    fontSize: FontSize.xxl,
    textAlign: 'center',
    outlineColor: Colors.primary,
  },
  ahead: { backgroundColor: Colors.tintStrong, color: Colors.primaryDark },
});
