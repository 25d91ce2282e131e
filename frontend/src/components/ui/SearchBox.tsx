import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useT } from '../../i18n';
import { space } from '../../theme';
import { IconButton } from './IconButton';
import { Input } from './Input';

interface SearchBoxProps {
  label: string;
  value: string;
  onChange(text: string): void;
}

export function SearchBox({ onChange, ...props }: SearchBoxProps): ReactElement {
  const t = useT();
  return (
    <Input
      {...props}
      icon="search"
      placeholder={props.label}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      onChangeText={onChange}
      right={
        props.value !== '' && (
          <IconButton
            icon="close-circle"
            color="muted"
            label={t('common.clear')}
            onPress={() => onChange('')}
            style={styles.clear}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({ clear: { marginRight: -space.md } });
