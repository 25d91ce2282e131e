import type { UserSummary } from '@odomark/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TOUCH_TARGET, space } from '../../theme';
import { Avatar, Text, Touchable } from '../ui';

interface PersonRowProps {
  user: UserSummary;
  hint?: string | null;
  /** Controls beside the name. They drop beneath it where there is no room. */
  children?: ReactNode;
}

/** A name that opens that user's page. */
export function PersonRow({ user, hint, children }: PersonRowProps): ReactElement {
  const navigation = useNavigation();
  return (
    <View style={styles.row}>
      <Touchable onPress={() => navigation.navigate('User', { id: user.id })} style={styles.person}>
        <Avatar user={user} size={40} />
        <View style={styles.words}>
          <Text variant="subheading" numberOfLines={1}>
            {user.username}
          </Text>
          {hint ? (
            <Text variant="small" color="muted" numberOfLines={1}>
              {hint}
            </Text>
          ) : null}
        </View>
      </Touchable>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.sm,
  },
  person: {
    flexGrow: 1,
    flexBasis: 140,
    minWidth: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: TOUCH_TARGET,
  },
  words: { flex: 1 },
});
