import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ComponentProps, ReactNode } from 'react';

import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { useSheet } from '../../ui/SheetHost';

type SheetRowProps = Omit<ComponentProps<typeof ListRow>, 'onPress'> & { sheet: ReactNode };

/** Shows a value, and opens the `sheet` that changes it. */
export function SheetRow({ sheet, ...props }: SheetRowProps): ReactNode {
  const { openSheet } = useSheet();
  return (
    <ListRow
      {...props}
      trailing={<Icon icon={ChevronRight} color="muted" />}
      onPress={() => openSheet(sheet)}
    />
  );
}
