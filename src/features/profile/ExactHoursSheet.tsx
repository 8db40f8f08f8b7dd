import { type ReactElement, useState } from 'react';

import type { AvailabilityBlock } from '@/api/generated';
import { Button } from '@/components/Button';
import { ListCard } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { t } from '@/i18n';
import { formatHours, formatWeekday } from '@/utils/time';

import { addBlock } from './availability';
import { BlockEditor } from './BlockEditor';

const NEW_BLOCK: AvailabilityBlock = { weekday: 0, startMin: 20 * 60, endMin: 22 * 60 };

interface ExactHoursSheetProps {
  blocks: AvailabilityBlock[];
  onChange: (blocks: AvailabilityBlock[]) => void;
  onClose: () => void;
}

interface Draft {
  block: AvailabilityBlock;
  /** The entry of `blocks` that is being edited. A new block has none. */
  original?: AvailabilityBlock;
}

export function ExactHoursSheet({ blocks, onChange, onClose }: ExactHoursSheetProps): ReactElement {
  const [draft, setDraft] = useState<Draft | null>(null);

  function applyBlocks(nextBlocks: AvailabilityBlock[]): void {
    onChange(nextBlocks);
    setDraft(null);
  }

  if (draft) {
    const otherBlocks = blocks.filter((block) => block !== draft.original);
    return (
      <Sheet
        title={t(draft.original ? 'profile.editHours' : 'profile.addHours')}
        onClose={() => setDraft(null)}
        footer={
          <>
            <Button
              label={t('profile.useHours')}
              onPress={() => applyBlocks(addBlock(otherBlocks, draft.block))}
            />
            {draft.original && (
              <Button
                variant="destructive"
                label={t('profile.removeHours')}
                onPress={() => applyBlocks(otherBlocks)}
              />
            )}
          </>
        }
      >
        <BlockEditor block={draft.block} onChange={(block) => setDraft({ ...draft, block })} />
      </Sheet>
    );
  }

  const sortedBlocks = [...blocks].sort(
    (first, second) => first.weekday - second.weekday || first.startMin - second.startMin,
  );
  return (
    <Sheet
      title={t('profile.exactHours')}
      onClose={onClose}
      footer={
        <>
          <Button
            variant="secondary"
            icon="add"
            label={t('profile.addHours')}
            onPress={() => setDraft({ block: NEW_BLOCK })}
          />
          <Button label={t('common.done')} onPress={onClose} />
        </>
      }
    >
      {blocks.length === 0 ? (
        <Text color="textSecondary">{t('profile.noHours')}</Text>
      ) : (
        <ListCard>
          {sortedBlocks.map((block, index) => (
            <ListRow
              key={index}
              icon="time-outline"
              title={formatWeekday(block.weekday, 'weekday')}
              subtitle={formatHours(block)}
              onPress={() => setDraft({ block, original: block })}
            />
          ))}
        </ListCard>
      )}
    </Sheet>
  );
}
