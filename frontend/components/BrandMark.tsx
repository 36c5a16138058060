import Svg, { Circle, Path } from 'react-native-svg';
import { illustrationColors } from '../styles/illustration-colors';
import { brandColors } from '../styles/theme';

export function BrandMark({ size }: { size: number }) {
  const { ink, white, turquoise } = brandColors;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48">
      <Circle cx={24} cy={24} r={24} fill={ink} />
      <Path
        d="M7.5 28 20 9l7.2 10.4L31 15l9.5 13z"
        fill={white}
        stroke={white}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      <Path
        d="M17.5 29.2c1-2.6 7.5-2.4 7.5-5.2 0-2.4-6.5-2-6.5-4.6 0-1.2 1.2-1.8 1.8-3"
        fill="none"
        stroke={illustrationColors.flag}
        strokeWidth={2.8}
        strokeLinecap="round"
      />
      <Path d="M6 29h36v3H6z" fill={ink} />
      <Path
        d="M9.5 31.5h29c1 0 1.4 1 .8 1.7C36 37.3 30.4 40 24 40s-12-2.7-15.3-6.8c-.6-.7-.2-1.7.8-1.7z"
        fill={turquoise}
      />
    </Svg>
  );
}
