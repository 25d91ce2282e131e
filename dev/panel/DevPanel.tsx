import { useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';
import { Action } from './controls';
import { palette } from './palette';

/** Closed, it is a handle narrow enough to lie in the screen's gutter, where it covers no control. */
export function DevPanel({ children }: { children: ReactNode }): ReactElement {
  const [open, setOpen] = useState(false);
  if (!open) {
    return (
      <Pressable
        id="dev-handle"
        role="button"
        aria-label="Open the dev panel"
        onPress={() => setOpen(true)}
        style={styles.handle}
      >
        <Text allowFontScaling={false} style={styles.letters}>
          {'D\nE\nV'}
        </Text>
      </Pressable>
    );
  }
  return (
    <View role="dialog" aria-label="Dev panel" style={styles.cover}>
      <View style={styles.drawer}>
        <ScrollView>{children}</ScrollView>
        <Action label="Close the dev panel" onPress={() => setOpen(false)} />
      </View>
      <Pressable aria-hidden tabIndex={-1} onPress={() => setOpen(false)} style={styles.shade} />
    </View>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    left: 0,
    top: '62%',
    width: 14,
    paddingVertical: 12,
    borderTopRightRadius: 6,
    borderBottomRightRadius: 6,
    backgroundColor: palette.chosen,
  },
  letters: { color: palette.text, fontSize: 9, fontWeight: '800', textAlign: 'center' },
  cover: { position: 'absolute', inset: 0, flexDirection: 'row' },
  drawer: {
    width: 290,
    gap: 12,
    paddingHorizontal: 16,
    paddingTop: 48,
    paddingBottom: 32,
    backgroundColor: palette.ground,
  },
  shade: { flex: 1, backgroundColor: palette.shade },
});
