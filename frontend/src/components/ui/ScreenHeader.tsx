import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useT } from '../../i18n';
import { TOUCH_TARGET, space } from '../../theme';
import { IconButton } from './IconButton';
import { SyncIndicator } from './SyncIndicator';
import { Text } from './Text';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
}

export function TabHeader({ title, subtitle, actions }: HeaderProps): ReactElement {
  return (
    <View style={styles.tabHeader}>
      <View style={styles.titleLine}>
        <Text role="heading" variant="title" numberOfLines={1} style={styles.words}>
          {title}
        </Text>
        {actions}
      </View>
      <View style={styles.statusLine}>
        {subtitle ? (
          <Text variant="small" color="muted" numberOfLines={1} style={styles.count}>
            {subtitle}
          </Text>
        ) : null}
        <SyncIndicator />
      </View>
    </View>
  );
}

export function StackHeader({
  title,
  subtitle,
  actions,
  closes,
}: HeaderProps & { closes: boolean }): ReactElement {
  const t = useT();
  const navigation = useNavigation();
  return (
    <View style={styles.stackHeader}>
      <IconButton
        icon={closes ? 'close' : 'arrow-back'}
        label={t(closes ? 'common.close' : 'common.back')}
        onPress={() => navigation.goBack()}
      />
      <View style={styles.words}>
        {title ? (
          <Text role="heading" variant="heading" numberOfLines={2}>
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text variant="caption" color="muted" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  tabHeader: { paddingHorizontal: space.gutter, paddingTop: space.md, paddingBottom: space.sm },
  titleLine: {
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: TOUCH_TARGET,
  },
  statusLine: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  count: { flexShrink: 1 },
  stackHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: 56,
    paddingVertical: 6,
    paddingLeft: space.xs,
    paddingRight: space.sm,
  },
  words: { flex: 1 },
});
