import type { ReactElement, ReactNode } from 'react';

import { MIN_TOUCH_TARGET } from '@/constants/theme';

import { IconTile } from './IconTile';
import { Column, Row } from './Layout';
import { Touchable } from './Touchable';

interface Step {
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
}

function StepButton({
  icon,
  label,
  onPress,
  isDisabled,
}: Step & { icon: 'add' | 'remove' }): ReactElement {
  return (
    <Touchable aria-label={label} disabled={isDisabled} isSelector onPress={onPress}>
      <IconTile
        icon={icon}
        size={MIN_TOUCH_TARGET}
        color={isDisabled ? 'textMuted' : 'primaryDark'}
        fill={isDisabled ? 'inputFill' : 'tint'}
      />
    </Touchable>
  );
}

interface StepperProps {
  decrement: Step;
  increment: Step;
  /** The current value. */
  children: ReactNode;
}

export function Stepper({ decrement, increment, children }: StepperProps): ReactElement {
  return (
    <Row>
      <StepButton icon="remove" {...decrement} />
      <Column isFlexible align="center" aria-live="polite">
        {children}
      </Column>
      <StepButton icon="add" {...increment} />
    </Row>
  );
}
