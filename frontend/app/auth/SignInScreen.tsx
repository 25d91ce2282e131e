import { useState, type ReactElement } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { CodeStep } from '../../src/components/auth/CodeStep';
import { EmailStep } from '../../src/components/auth/EmailStep';
import { FormScroll } from '../../src/components/form';
import { Screen } from '../../src/components/ui';
import { useSession } from '../../src/store/session';
import { space } from '../../src/theme';

const USUAL_HEIGHT = 620;

export function SignInScreen(): ReactElement {
  const lastEmail = useSession(({ expired }) => expired?.email ?? '');
  const [{ email, sent }, setStep] = useState({ email: lastEmail, sent: false });
  // Not centred, or the fields would move when a banner or the social buttons appear.
  const paddingTop = Math.max(space.lg, (useWindowDimensions().height - USUAL_HEIGHT) / 3);
  return (
    <Screen scroll={false}>
      <FormScroll>
        <View style={[styles.column, { paddingTop }]}>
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
  column: { gap: space.lg, paddingHorizontal: space.sm },
});
