import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useNotice } from '../standIns/notice';
import { Note, Section } from './controls';
import { palette } from './palette';

export function Notice(): ReactElement | null {
  const { text, shown } = useNotice();
  if (!shown) return null;
  return (
    <View role="status" aria-label="Dev notice" style={styles.bar}>
      <Text style={styles.text}>{text}</Text>
    </View>
  );
}

export function NoticeSection(): ReactElement | null {
  const { text } = useNotice();
  if (!text) return null;
  return (
    <Section title="Last notice">
      <Note>{text}</Note>
    </Section>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    padding: 10,
    backgroundColor: palette.ground,
    pointerEvents: 'none',
  },
  text: { color: palette.text, fontSize: 13 },
});
