import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { Text } from '../ui';

interface SignInHeadingProps {
  picture: ReactNode;
  title: string;
  message: string;
}

export function SignInHeading({ picture, title, message }: SignInHeadingProps): ReactElement {
  return (
    <View style={styles.heading}>
      {picture}
      <Text role="heading" variant="display" center style={styles.title}>
        {title}
      </Text>
      <Text color="muted" center style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: space.sm, marginBottom: space.md },
  title: { marginTop: space.md },
  message: { maxWidth: '100%' },
});
