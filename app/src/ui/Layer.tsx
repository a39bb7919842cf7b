import { createContext, useContext, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

export const OutOfSight = createContext(false);

/** True under the lock, Presentation or Help now, and while the app is away. Players and sheets heed it. */
export const useOutOfSight = (): boolean => useContext(OutOfSight);

const CoveredContext = createContext(false);

/** True inside a covered layer. Controls disable themselves, because a hardware keyboard ignores `pointerEvents`. */
export const useIsCovered = (): boolean => useContext(CoveredContext);

/** Not `display: 'none'`: on iOS, Fabric unmounts such a subtree's native views, a recording camera included. */
const hiddenStyle: ViewStyle = { opacity: 0, pointerEvents: 'none' };

/** A full-screen layer. While `covered`, it stays mounted but is invisible, untouchable and hidden from screen readers. */
export function Layer({
  covered = false,
  children,
}: {
  covered?: boolean;
  children: ReactNode;
}): ReactNode {
  const outOfSight = useOutOfSight();
  const isParentCovered = useIsCovered();
  return (
    <OutOfSight value={outOfSight || covered}>
      <CoveredContext value={isParentCovered || covered}>
        <View
          testID="layer"
          aria-hidden={covered}
          // View flattening would reparent the native children each time `covered` changes.
          collapsable={false}
          style={[StyleSheet.absoluteFill, covered && hiddenStyle]}
        >
          {children}
        </View>
      </CoveredContext>
    </OutOfSight>
  );
}
