import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLegalPages } from '../../hooks/useLegalPages';
import { TOUCH_TARGET, space } from '../../theme';
import { Text, Touchable } from '../ui';

interface LegalLinksProps {
  preface?: string;
}

export function LegalLinks({ preface }: LegalLinksProps): ReactElement | null {
  const pages = useLegalPages().filter(({ name }) => name !== 'contact');
  if (pages.length === 0) return null;
  return (
    <View>
      {preface ? (
        <Text variant="caption" color="muted" center>
          {preface}
        </Text>
      ) : null}
      <View style={styles.links}>
        {pages.map(({ name, label, open }) => (
          <Touchable key={name} role="link" onPress={open} style={styles.link}>
            <Text variant="label" color="brand">
              {label}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: space.xl },
  link: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
});
