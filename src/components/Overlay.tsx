import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native';
import { useCovered } from '@/lib/covered';
import { colors, radius, shadows, space } from '@/styles';

export type OverlayProps = { label: string; onClose: () => void; children: ReactNode };

/** A panel over a scrim. The platform's modal holds focus inside it and closes on Escape or Android's Back. */
export function Overlay({
  label,
  onClose,
  docked,
  width = 480,
  children,
}: OverlayProps & { docked?: boolean; width?: number }): ReactNode {
  return (
    <Modal
      // A modal is drawn above everything, the lock included.
      visible={!useCovered()}
      transparent
      statusBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
      supportedOrientations={['portrait', 'landscape']}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.stage, docked && styles.dockedStage]}>
        <View
          aria-hidden
          style={styles.scrim}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <View style={[styles.panel, docked ? styles.docked : { maxWidth: width }]}>{children}</View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: space.xl },
  dockedStage: { justifyContent: 'flex-end', paddingHorizontal: 0 },
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  panel: {
    width: '100%',
    maxHeight: '88%',
    borderRadius: radius.sheet,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  docked: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
});
