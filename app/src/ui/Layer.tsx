import { createContext, useContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

export const OutOfSight = createContext(false);

/** True under the lock, Presentation or Help now, and while the app is away. Players and sheets heed it. */
export const useOutOfSight = (): boolean => useContext(OutOfSight);

/** A full-screen layer. While covered it keeps its state, and cannot be seen, spoken or focused. */
export function Layer({
  covered = false,
  children,
}: {
  covered?: boolean;
  children: ReactNode;
}): ReactNode {
  const outOfSight = useOutOfSight();
  return (
    <OutOfSight value={outOfSight || covered}>
      <View aria-hidden={covered} style={[StyleSheet.absoluteFill, covered && { display: 'none' }]}>
        {children}
      </View>
    </OutOfSight>
  );
}
