import type { ReactElement } from 'react';
import { useT } from '../../i18n';
import { Button, EmptyState, Screen } from '../ui';
import type { ImportResult } from './useImportFlow';

interface ImportDoneProps {
  result: ImportResult;
  onShow(): void;
  onPick(): Promise<void>;
}

export function ImportDone({ result: { contents, count }, onShow, onPick }: ImportDoneProps): ReactElement {
  const t = useT();
  const areRoutes = contents === 'routes';
  const what = t(areRoutes ? 'transfer.count.routes' : 'transfer.count.entries', { count });
  return (
    <Screen back title={t('transfer.import.title')}>
      <EmptyState
        icon="checkmark"
        tone="green"
        title={t('transfer.import.done', { what })}
        message={t(areRoutes ? 'transfer.import.doneRoutes' : 'transfer.import.doneRecords')}
        action={{ label: t('transfer.import.show'), onPress: onShow }}
      >
        <Button variant="ghost" label={t('transfer.import.chooseAnother')} onPress={onPick} />
      </EmptyState>
    </Screen>
  );
}
