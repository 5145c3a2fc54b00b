import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ListRow } from './ListRow';

export interface Option<Value> {
  value: Value;
  label: string;
  detail?: string;
}

export interface ChoiceProps<Value> {
  /** The name of what is chosen. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onSelect(value: Value): void;
}

export function RadioList<Value>({
  label,
  options,
  value,
  onSelect,
}: ChoiceProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label}>
      {options.map((option, index) => {
        const isSelected = option.value === value;
        return (
          <ListRow
            key={index}
            role="radio"
            aria-checked={isSelected}
            icon={isSelected ? CircleCheck : Circle}
            iconColor={isSelected ? 'accent' : 'outline'}
            label={option.label}
            detail={option.detail}
            onPress={() => onSelect(option.value)}
          />
        );
      })}
    </View>
  );
}
