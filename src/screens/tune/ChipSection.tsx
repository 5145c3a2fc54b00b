import type { ReactNode } from 'react';

import { ChipGroup } from '../../ui/ChipGroup';
import type { ChoiceProps } from '../../ui/RadioList';
import { Section } from '../../ui/Section';

/** A ChipGroup whose label is visible. */
export function ChipSection<Value>(props: ChoiceProps<Value>): ReactNode {
  return (
    <Section title={props.label}>
      <ChipGroup {...props} />
    </Section>
  );
}
