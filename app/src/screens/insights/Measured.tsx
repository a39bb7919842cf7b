import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

interface Props {
  height?: number;
  children: (width: number) => ReactNode;
}

/** The charts need their width as a number. A hidden tab measures zero, and keeps what it drew. */
export function Measured({ height, children }: Props): ReactNode {
  const [width, setWidth] = useState(0);
  return (
    <View
      style={{ height }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
    >
      {width > 0 && children(width)}
    </View>
  );
}
