import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useServerConfig } from '../../hooks/useServerConfig';
import { useT } from '../../i18n';
import { signInWith } from '../../store/session';
import { space, themedStyles } from '../../theme';
import { Button, Text } from '../ui';

export function SocialButtons(): ReactElement | null {
  const styles = useStyles();
  const t = useT();
  const providers = useServerConfig()?.socialProviders ?? [];
  if (providers.length === 0) return null;
  return (
    <View style={styles.buttons}>
      <View style={styles.divider}>
        <View style={styles.rule} />
        <Text variant="small" color="muted">
          {t('auth.or')}
        </Text>
        <View style={styles.rule} />
      </View>
      {providers.map((provider) => (
        <Button
          key={provider}
          label={t('auth.continueWith', { provider: t(`common.socialProvider.${provider}`) })}
          icon={`logo-${provider}`}
          variant="outline"
          onPress={() => signInWith(provider)}
        />
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  buttons: { gap: 10 },
  divider: { flexDirection: 'row', alignItems: 'center', gap: space.md, marginBottom: 6 },
  rule: { flex: 1, height: 1, backgroundColor: colors.border },
}));
