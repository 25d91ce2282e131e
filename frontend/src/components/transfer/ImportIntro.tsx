import type { ReactElement } from 'react';
import { useT } from '../../i18n';
import { Banner, EmptyState, Row, RowGroup, Screen } from '../ui';
import { MainAction } from './MainAction';

interface ImportIntroProps {
  refusal?: { fileName: string; message: string };
  onPick(): Promise<void>;
}

const KINDS = [
  { kind: 'apps', icon: 'apps-outline', tone: 'brand' },
  { kind: 'spreadsheet', icon: 'grid-outline', tone: 'green' },
  { kind: 'tracks', icon: 'map-outline', tone: 'blue' },
] as const;

export function ImportIntro({ refusal, onPick }: ImportIntroProps): ReactElement {
  const t = useT();
  const footer = (
    <MainAction
      label={t('transfer.import.choose')}
      icon="folder-open-outline"
      note={t('transfer.import.sizeLimit')}
      onPress={onPick}
    />
  );
  return (
    <Screen back title={t('transfer.import.title')} footer={footer}>
      {refusal ? (
        <Banner
          tone="red"
          title={t('transfer.import.refused', { name: refusal.fileName })}
          message={refusal.message}
        />
      ) : (
        <EmptyState
          icon="download-outline"
          title={t('transfer.import.introTitle')}
          message={t('transfer.import.introMessage')}
        />
      )}
      <RowGroup>
        {KINDS.map(({ kind, ...look }) => (
          <Row
            key={kind}
            {...look}
            label={t(`transfer.import.kinds.${kind}`)}
            hint={t(`transfer.import.kinds.${kind}Hint`)}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
