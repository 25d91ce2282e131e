import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { useT } from '../../i18n';
import { Text } from '../ui';

export interface FieldFrameProps {
  label?: string;
  hint?: string;
  error?: string;
  optional?: boolean;
  ref?: Ref<View>;
  children: ReactNode;
}

export function FieldFrame({ label, hint, error, optional, ref, children }: FieldFrameProps): ReactElement {
  const t = useT();
  return (
    <View ref={ref} collapsable={false} style={styles.frame}>
      {label ? (
        <Text variant="label">
          {label}
          {optional && <Text nested variant="caption" color="muted">{` · ${t('common.optional')}`}</Text>}
        </Text>
      ) : null}
      {children}
      {error ? (
        <Text role="alert" variant="caption" color="red">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { gap: 6 } });
