import type { ReactNode } from 'react';
import { Modal, Platform, StyleSheet, View } from 'react-native';

interface SheetLayerProps {
  titleId: string;
  onRequestClose(): void;
  children: ReactNode;
}

/**
 * Covers the app. iOS gets a view, because it presents the share sheet and the file picker from an
 * open Modal. Closing that Modal dismisses them instead, and leaves it blocking the screen.
 */
export function SheetLayer({ titleId, onRequestClose, children }: SheetLayerProps): ReactNode {
  if (Platform.OS === 'ios') {
    return (
      <View
        accessibilityViewIsModal
        onAccessibilityEscape={onRequestClose}
        style={StyleSheet.absoluteFill}
      >
        {children}
      </View>
    );
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-labelledby={titleId}
      onRequestClose={onRequestClose}
    >
      {children}
    </Modal>
  );
}
