import { StyleSheet } from 'react-native';

/** For a vertical scroll view whose content is at least as tall as the view. */
export const scrollStyles = StyleSheet.create({ view: {}, content: { flexGrow: 1 } });
