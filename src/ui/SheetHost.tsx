import { createContext, Fragment, use, useMemo, useRef, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { NoticeToast } from './NoticeToast';
import { SheetLayer } from './SheetLayer';

export const SHEET_TITLE_ID = 'sheet-title';

interface SheetControls {
  /** Shows `sheet`, a component that renders a `Sheet`, in place of any open one. */
  openSheet(sheet: ReactNode): void;
  closeSheet(): void;
  /** Lets the open `Sheet` decide what the back button and the escape key do. */
  setDismissHandler(handler: () => void): void;
}

const SheetContext = createContext<SheetControls | null>(null);

export function useSheet(): SheetControls {
  const controls = use(SheetContext);
  if (!controls) throw new Error('useSheet was called outside SheetHost');
  return controls;
}

/** Holds the open sheet. At the root it keeps its state when a rotation rebuilds the screen. */
export function SheetHost({ children }: { children: ReactNode }): ReactNode {
  const [{ sheet, key }, setState] = useState<{ sheet: ReactNode; key: number }>({
    sheet: null,
    key: 0,
  });
  const dismissHandler = useRef<() => void>(undefined);
  const controls = useMemo<SheetControls>(
    () => ({
      openSheet(newSheet) {
        // KeyboardAvoidingView ignores a keyboard that opened before it mounted.
        Keyboard.dismiss();
        setState((state) => ({ sheet: newSheet, key: state.key + 1 }));
      },
      closeSheet: () => setState((state) => ({ ...state, sheet: null })),
      setDismissHandler(handler) {
        dismissHandler.current = handler;
      },
    }),
    [],
  );
  return (
    <SheetContext value={controls}>
      {children}
      {sheet ? (
        <SheetLayer titleId={SHEET_TITLE_ID} onRequestClose={() => dismissHandler.current?.()}>
          <Fragment key={key}>{sheet}</Fragment>
          <NoticeToast isOverSheet />
        </SheetLayer>
      ) : (
        <NoticeToast />
      )}
    </SheetContext>
  );
}
