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
  /** Takes the place of the icon. */
  left?: ReactNode;
  right?: ReactNode;
  onPress?(): unknown;
}

export function Row({ label, hint, value, icon, tone, left, right, onPress }: RowProps): ReactElement {
  const content = (
    <>
      {left ?? (icon && <IconTile icon={icon} tone={tone} />)}
      <View accessible={!onPress} style={styles.words}>
        <View style={styles.line}>
          <Text
            variant={value && !onPress ? 'body' : 'bodyStrong'}
            color={value && !onPress ? 'muted' : 'ink'}
            style={styles.text}
          >
            {label}
          </Text>
          {value ? (
            <Text
              variant={onPress ? 'body' : 'subheading'}
              color={onPress ? 'muted' : 'ink'}
              style={styles.text}
            >
              {value}
            </Text>
          ) : null}
        </View>
        {hint ? (
          <Text variant="small" color="muted">
            {hint}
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
  words: { flex: 1 },
  // A value that does not fit beside its label drops beneath it.
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  text: { maxWidth: '100%' },
});
