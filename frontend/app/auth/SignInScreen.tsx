import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CodeStep } from '../../src/components/auth/CodeStep';
import { EmailStep } from '../../src/components/auth/EmailStep';
import { FormScroll } from '../../src/components/form';
import { Screen } from '../../src/components/ui';
import { useSession } from '../../src/store/session';
import { space } from '../../src/theme';

export function SignInScreen(): ReactElement {
  const lastEmail = useSession(({ expired }) => expired?.email ?? '');
  const [{ email, sent }, setStep] = useState({ email: lastEmail, sent: false });
  return (
    <Screen scroll={false}>
      <FormScroll>
        <View style={styles.column}>
          {sent ? (
            <CodeStep email={email} onBack={() => setStep({ email, sent: false })} />
          ) : (
            <EmailStep email={email} onSent={(address) => setStep({ email: address, sent: true })} />
          )}
        </View>
      </FormScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1, justifyContent: 'center', gap: space.lg, paddingHorizontal: space.sm },
});
