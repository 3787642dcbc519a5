import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

/** The app's mark. Its colors are the same in light and dark mode. */
export function Finch({ size }: { size: number }) {
  return (
    <View aria-hidden>
      <Svg width={size} height={(size * 110) / 120} viewBox="0 0 120 110">
        <Path d="M30 62 2 44l8 36z" fill="#0E9AE0" />
        <Path d="M98 34l20 9-20 9z" fill="#F0713C" />
        <Path
          d="M18 62c16 0 28-6 32-22 3-14 13-24 27-24 15 0 25 12 25 28 0 30-17 52-45 52-22 0-39-14-39-34z"
          fill="#FFC93C"
        />
        <Path d="M101 54c-3 24-18 42-44 42 8-24 22-38 44-42z" fill="#FFE9A8" />
        <Path d="M32 63c12 0 24-5 32-14 7 5 8 18 0 25-9 8-26 5-32-11z" fill="#0E9AE0" />
        <Circle cx={84} cy={36} r={4.5} fill="#0F1720" />
        <Path d="M55 96v11M68 94v13" stroke="#F0713C" strokeWidth={4} strokeLinecap="round" />
      </Svg>
    </View>
  );
}
