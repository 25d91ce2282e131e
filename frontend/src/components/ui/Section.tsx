import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { Button } from './Button';
import type { LabelledAction } from './option';
import { Text } from './Text';

interface SectionProps {
  title: string;
  action?: LabelledAction;
  children: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <Text role="heading" variant="subheading" style={styles.title}>
          {title}
        </Text>
        {action && <Button {...action} variant="ghost" size="small" style={styles.action} />}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 10 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  title: { flex: 1 },
  action: { marginVertical: -10, marginRight: -space.sm },
});
