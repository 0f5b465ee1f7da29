import type { ToneName } from '../theme';
import type { IconName } from './Icon';

/** One choice of a `ChipRow`, `RadioGroup` or `ChoiceSheet`. */
export interface Option<Value> {
  value: Value;
  label: string;
  /** A second line in rows; chips omit it. */
  description?: string;
  icon?: IconName;
  tone?: ToneName;
  /** A dot on a chip; rows omit it. */
  isNew?: boolean;
}

export interface ChoiceProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}
