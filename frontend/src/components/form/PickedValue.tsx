import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space, type IconName } from '../../theme';
import { Icon, InputBox, Text } from '../ui';

interface PickedValueProps {
  text: string | undefined;
  placeholder: string;
  icon?: IconName;
  invalid?: boolean;
}

/** A field whose value is picked, not typed. */
export function PickedValue({ text, placeholder, icon, invalid }: PickedValueProps): ReactElement {
  return (
    <InputBox invalid={invalid}>
      <Text variant="input" color={text ? 'ink' : 'muted'} numberOfLines={2} style={styles.text}>
        {text ?? placeholder}
      </Text>
      {icon && <Icon name={icon} size={18} color="muted" />}
    </InputBox>
  );
}

const styles = StyleSheet.create({ text: { flex: 1, paddingVertical: space.xs } });
