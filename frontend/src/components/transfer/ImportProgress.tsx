import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useT } from '../../i18n';
import { space } from '../../theme';
import { EmptyState, ProgressBar, Screen } from '../ui';

interface ImportProgressProps {
  task: 'reading' | 'saving';
  share: number;
}

export function ImportProgress({ task, share }: ImportProgressProps): ReactElement {
  const t = useT();
  const title = t(`transfer.import.${task}`);
  return (
    <Screen back title={t('transfer.import.title')}>
      <EmptyState icon="hourglass-outline" title={title} message={t('transfer.import.keepOpen')}>
        <View style={styles.bar}>
          <ProgressBar label={title} value={share} />
        </View>
      </EmptyState>
    </Screen>
  );
}

const styles = StyleSheet.create({ bar: { alignSelf: 'stretch', margin: space.lg } });
