import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useT } from '../../i18n';
import { space } from '../../theme';
import { Button } from './Button';

interface AnswerButtonsProps {
  onAccept(): Promise<unknown>;
  onDecline(): Promise<unknown>;
}

export function AnswerButtons({ onAccept, onDecline }: AnswerButtonsProps): ReactElement {
  const t = useT();
  return (
    <View style={styles.buttons}>
      <Button
        size="small"
        variant="outline"
        label={t('common.decline')}
        onPress={onDecline}
        style={styles.decline}
      />
      <Button
        size="small"
        icon="checkmark"
        label={t('common.accept')}
        onPress={onAccept}
        style={styles.accept}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { width: '100%', flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  decline: { flexGrow: 1 },
  accept: { flexGrow: 2 },
});
