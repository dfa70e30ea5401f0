import { useWindowDimensions } from 'react-native';

export type Size = 'phone' | 'tablet' | 'desktop';

export function useSize(): Size {
  const { width } = useWindowDimensions();
  if (width < 768) return 'phone';
  return width < 1100 ? 'tablet' : 'desktop';
}
