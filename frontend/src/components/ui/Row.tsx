import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, type IconName, type Tone } from '../../theme';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface RowProps {
  label: string;
  hint?: string;
  value?: string;
  icon?: IconName;
  tone?: Tone;
  right?: ReactNode;
  onPress?(): unknown;
}

export function Row({ label, hint, value, icon, tone, right, onPress }: RowProps): ReactElement {
  // A row that states a fact stresses its value. Any other stresses its label.
  const isFact = Boolean(value) && !onPress;
  const content = (
    <>
      {icon && <IconTile icon={icon} tone={tone} />}
      <View accessible={!onPress} style={[styles.words, !hint && styles.wrapping]}>
        <View style={styles.shrinking}>
          <Text variant={isFact ? 'body' : 'bodyStrong'} color={isFact ? 'muted' : 'ink'}>
            {label}
          </Text>
          {hint ? (
            <Text variant="small" color="muted">
              {hint}
            </Text>
          ) : null}
        </View>
        {value ? (
          <Text
            variant={isFact ? 'subheading' : 'body'}
            color={isFact ? 'ink' : 'muted'}
            style={hint ? styles.besideHint : styles.shrinking}
          >
            {value}
          </Text>
        ) : null}
      </View>
      {right}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
      <Icon name="chevron-forward" size={18} color="muted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 56,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  words: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  wrapping: { flexWrap: 'wrap' },
  shrinking: { flexShrink: 1 },
  besideHint: { flexShrink: 0, maxWidth: '60%', textAlign: 'right' },
});
