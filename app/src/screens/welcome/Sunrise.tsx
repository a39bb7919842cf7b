import { useId, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { moodColors, radius, useTheme } from '../../ui/theme';

const day = {
  sky: [moodColors[1], moodColors[2], '#E9CFA6', '#F3C579'],
  hills: ['#8FA79B', '#4F8C7D', '#1F6B5E', '#17564B'],
};
const night = {
  sky: ['#1D2140', '#434777', '#9A7F86', moodColors[5]],
  hills: ['#4C6560', '#2F574F', '#20443D', '#18332E'],
};
const SUN = '#FFF1CF';
const skyStops = [0, 0.3, 0.58, 0.72];

/** Far to near. The nearest meet like the pages of an open book. */
const hills = [
  'M0 150C40 128 84 130 124 152S206 172 244 150 326 122 360 138V260H0Z',
  'M0 166C52 148 124 152 180 190 236 152 308 148 360 166V260H0Z',
  'M0 188C56 168 128 172 180 208 232 172 304 168 360 188V260H0Z',
  'M0 214C60 192 132 194 180 228 228 194 300 192 360 214V260H0Z',
];
const stars = [
  [34, 66, 1.1],
  [62, 28, 1.4],
  [88, 78, 0.8],
  [124, 44, 1],
  [196, 22, 0.9],
  [252, 56, 1.3],
  [296, 26, 1],
  [326, 72, 1.1],
];

/** The mood colours, from dusk to sun, as a landscape. It fills whatever room it is given. */
export function Sunrise({ style }: { style: StyleProp<ViewStyle> }): ReactNode {
  const colors = useTheme().dark ? night : day;
  const sky = useId();
  return (
    <View aria-hidden style={[{ borderRadius: radius.card, overflow: 'hidden' }, style]}>
      <Svg
        viewBox="0 0 360 260"
        preserveAspectRatio="xMidYMid slice"
        width="100%"
        height="100%"
        style={StyleSheet.absoluteFill}
      >
        <Defs>
          <LinearGradient id={sky} x1="0" y1="0" x2="0" y2="1">
            {colors.sky.map((color, index) => (
              <Stop key={color} offset={skyStops[index]} stopColor={color} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width={360} height={260} fill={`url(#${sky})`} />
        {stars.map(([x, y, r]) => (
          <Circle key={x} cx={x} cy={y} r={r} fill={SUN} opacity={0.8} />
        ))}
        <Circle cx={180} cy={140} r={72} fill={SUN} opacity={0.12} />
        {/* The ring makes the sun a record button. */}
        <Circle cx={180} cy={140} r={44} fill="none" stroke={SUN} strokeWidth={3} opacity={0.85} />
        <Circle cx={180} cy={140} r={35} fill={SUN} />
        {hills.map((outline, index) => (
          <Path key={outline} d={outline} fill={colors.hills[index]} />
        ))}
      </Svg>
    </View>
  );
}
