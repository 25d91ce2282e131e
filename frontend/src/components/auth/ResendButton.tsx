import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useT } from '../../i18n';
import { requestCode } from '../../store/session';
import { Button, Text, showToast } from '../ui';

interface ResendButtonProps {
  email: string;
  onSent(): void;
}

const WAIT_S = 30;

export function ResendButton({ email, onSent }: ResendButtonProps): ReactElement {
  const t = useT();
  // By the clock, since timers stop while the user is in their mail app.
  const [sentAt, setSentAt] = useState(() => Date.now());
  const [now, setNow] = useState(sentAt);
  const seconds = Math.min(WAIT_S, WAIT_S - Math.round((now - sentAt) / 1000));
  const waiting = seconds > 0;

  useEffect(() => {
    if (!waiting) return undefined;
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, [waiting]);

  async function resend(): Promise<void> {
    await requestCode(email);
    setSentAt(Date.now());
    onSent();
    showToast(t('auth.resent'));
  }

  if (!waiting) return <Button label={t('auth.resend')} variant="ghost" size="small" onPress={resend} />;
  return (
    <Text variant="small" color="muted" center style={styles.countdown}>
      {t('auth.resendIn', { seconds })}
    </Text>
  );
}

const styles = StyleSheet.create({ countdown: { paddingVertical: 13 } });
