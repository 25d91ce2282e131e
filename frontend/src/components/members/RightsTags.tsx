import type { Membership } from '@odomark/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useT } from '../../i18n';
import { space } from '../../theme';
import { Tag } from '../ui';

export function RightsTags({ canRoute, recordsAccess }: Membership): ReactElement {
  const t = useT();
  return (
    <View style={styles.tags}>
      {canRoute && <Tag icon="navigate" label={t('members.can.route')} />}
      {recordsAccess !== 'none' && (
        <Tag icon={recordsAccess === 'edit' ? 'create' : 'eye'} label={t(`members.can.${recordsAccess}`)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ tags: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm } });
