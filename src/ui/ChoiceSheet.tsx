import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/theme';
import { RadioList, type ChoiceProps } from './RadioList';
import { Sheet } from './Sheet';
import { useSheet } from './SheetHost';

/** A sheet that closes with the user's choice. */
export function ChoiceSheet<Value>({ onSelect, ...props }: ChoiceProps<Value>): ReactNode {
  const { closeSheet } = useSheet();

  function selectValue(value: Value): void {
    closeSheet();
    onSelect(value);
  }

  return (
    <Sheet title={props.label}>
      <View style={styles.list}>
        <RadioList {...props} onSelect={selectValue} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ list: { marginHorizontal: -SPACING.md } });
