import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, useTheme, type IconName, type Tone } from '../../theme';
import { Button } from './Button';
import { Icon } from './Icon';
import type { LabelledAction } from './option';
import { Text } from './Text';

interface BannerProps {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message?: string;
  action?: LabelledAction;
  children?: ReactNode;
}

const ICONS: Partial<Record<Tone, IconName>> = {
  red: 'alert-circle',
  amber: 'warning',
  green: 'checkmark-circle',
};

export function Banner({
  tone = 'amber',
  icon,
  title,
  message,
  action,
  children,
}: BannerProps): ReactElement {
  const { fill, border } = useTheme().tones[tone];
  return (
    <View
      role={tone === 'red' ? 'alert' : undefined}
      style={[styles.banner, { backgroundColor: fill, borderColor: border }]}
    >
      <View style={styles.notice}>
        <Icon name={icon ?? ICONS[tone] ?? 'information-circle'} size={18} color={tone} />
        <View style={styles.words}>
          {title ? (
            <Text variant="label" color={tone}>
              {title}
            </Text>
          ) : null}
          {message ? (
            <Text variant="small" color={tone}>
              {message}
            </Text>
          ) : null}
          {action && <Button {...action} variant="outline" size="small" style={styles.action} />}
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: 10 },
  banner: { gap: 10, padding: space.md, borderRadius: radius.card, borderWidth: 1 },
  words: { flex: 1, gap: 2 },
  action: { alignSelf: 'flex-start', maxWidth: '100%', marginTop: space.sm },
});
