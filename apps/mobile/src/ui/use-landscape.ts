import { useWindowDimensions } from 'react-native';

export function useLandscape(): boolean {
  const { width, height } = useWindowDimensions();
  return width > height;
}
