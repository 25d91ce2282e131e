import type { Profile } from '@odomark/core';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useT } from '../../i18n';
import { space } from '../../theme';
import { Chip, Text } from '../ui';
import { AvatarButton } from './AvatarButton';
import { UsernameSheet } from './UsernameSheet';

interface ProfileIdentityProps {
  profile: Profile;
}

export function ProfileIdentity({ profile: { username, email } }: ProfileIdentityProps): ReactElement {
  const t = useT();
  const [renaming, setRenaming] = useState(false);
  return (
    <View style={styles.identity}>
      <AvatarButton username={username} />
      <View style={styles.words}>
        <Text variant="headline" center>
          {username}
        </Text>
        {email ? (
          <Text variant="small" color="muted" center>
            {email}
          </Text>
        ) : null}
      </View>
      <Chip label={t('profile.username.edit')} icon="pencil" onPress={() => setRenaming(true)} />
      {renaming && <UsernameSheet username={username} onHidden={() => setRenaming(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: space.sm },
  words: { alignSelf: 'stretch', gap: 2 },
});
