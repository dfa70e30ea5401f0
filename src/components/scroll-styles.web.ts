import { StyleSheet, type ViewStyle } from 'react-native';

// As a flex container, the scroll view makes Chromium lay out all of its content again when any part changes.
const BLOCK_LAYOUT: object = { display: 'block' };

export const scrollStyles = StyleSheet.create({
  view: BLOCK_LAYOUT as ViewStyle,
  content: { minHeight: '100%' },
});
