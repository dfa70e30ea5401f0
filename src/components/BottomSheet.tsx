import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';
import ActionSheet, { type ActionSheetRef } from 'react-native-actions-sheet';
import { Portal } from 'react-native-paper';
import { radius } from '@/styles';
import type { OverlayProps } from './Overlay';

/** Sheets render inside the nearest host. */
export const SheetHost = Portal.Host;

export function BottomSheet({ label, onClose, children }: OverlayProps): ReactNode {
  return (
    <Portal>
      <RisingSheet label={label} onClose={onClose}>
        {children}
      </RisingSheet>
    </Portal>
  );
}

// Not a native modal: iOS cannot present a confirmation while another modal is still leaving.
function RisingSheet({ label, onClose, children }: OverlayProps): ReactNode {
  const sheet = useRef<ActionSheetRef>(null);
  useEffect(() => sheet.current?.show(), []);

  // ActionSheet does not remove its own BackHandler listener on unmount, so it would consume every later Back press.
  const closeSheet = useEffectEvent(onClose);
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      closeSheet();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return (
    <ActionSheet
      ref={sheet}
      isModal={false}
      closeOnPressBack={false}
      onClose={onClose}
      containerStyle={styles.sheet}
    >
      <View aria-modal aria-label={label} style={styles.content}>
        {children}
      </View>
    </ActionSheet>
  );
}

const styles = StyleSheet.create({
  sheet: { maxHeight: '88%', borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet },
  content: { flexShrink: 1 },
});
