import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Holds a marker over the centre of a `MapView`, which the user drags the map under. */
export function CenterMarker({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.center}>{children}</View>;
}

const styles = StyleSheet.create({
  center: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
