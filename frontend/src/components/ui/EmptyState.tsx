import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, type IconName, type Tone } from '../../theme';
import { Button } from './Button';
import { IconTile } from './IconTile';
import type { LabelledAction } from './option';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  action?: LabelledAction;
  children?: ReactNode;
}

export function EmptyState({ icon, tone, title, message, action, children }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.state}>
      <IconTile icon={icon} tone={tone} size={80} round />
      <Text role="heading" variant="heading" center style={styles.title}>
        {title}
      </Text>
      {message ? (
        <Text color="muted" center style={styles.message}>
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xxl,
  },
  title: { marginTop: space.sm },
  message: { maxWidth: 320 },
  action: { marginTop: space.md, minWidth: 180, maxWidth: '100%' },
});
