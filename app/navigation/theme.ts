import { DefaultTheme, type Theme } from '@react-navigation/native';
import { colors } from '@/styles';

export const navigationTheme: Theme = {
  ...DefaultTheme,
  colors: {
    primary: colors.teal,
    background: colors.page,
    card: colors.card,
    text: colors.ink,
    border: colors.hairline,
    notification: colors.danger,
  },
};
