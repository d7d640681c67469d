import { useId } from 'react';
import { Defs, LinearGradient, Path, Rect, Stop, Svg } from 'react-native-svg';

export function Logo({ size }) {
  const gradientId = useId();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 96 96">
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
          <Stop offset="0" stopColor="#1E88E5" />
          <Stop offset="1" stopColor="#0D47A1" />
        </LinearGradient>
      </Defs>
      <Rect width="96" height="96" rx="22" fill={`url(#${gradientId})`} />
      <Path
        d="M30 22h36a12 12 0 0 1 12 12v20a12 12 0 0 1-12 12H46L33 77a2 2 0 0 1-3-2v-9a12 12 0 0 1-12-12V34a12 12 0 0 1 12-12z"
        fill="#FFFFFF"
      />
      <Path
        d="M27 42h8l6 13 7-22 7 22 6-13h8"
        fill="none"
        stroke="#1565C0"
        strokeWidth="5"
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
