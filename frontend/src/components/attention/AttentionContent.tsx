import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../format';
import { useT } from '../../i18n';
import type { AttentionItem } from '../../store/attention';
import { space } from '../../theme';
import { Text } from '../ui';
import { describeFields } from './describeFields';

interface AttentionContentProps {
  item: AttentionItem;
}

/** What the user entered, so that it can be read, and copied, even where it can never be saved. */
export function AttentionContent({ item }: AttentionContentProps): ReactElement | null {
  const lines = describeFields(item, useT(), useFormat());
  if (lines.length === 0) return null;
  return (
    <View style={styles.lines}>
      {lines.map(({ name, label, value }) => (
        <View key={name} accessible>
          <View style={styles.line}>
            <Text variant="small" color="muted">
              {label}
            </Text>
            <Text variant="label" selectable style={styles.value}>
              {value}
            </Text>
          </View>
          {item.problems[name] ? (
            <Text variant="caption" color="red">
              {item.problems[name]}
            </Text>
          ) : null}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { gap: 6, paddingVertical: 2 },
  line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.md },
  value: { maxWidth: '100%' },
});
