import { rowFaultMessage, type ImportLayout, type ImportPlan, type LeftOutRow } from '@odomark/core';
import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useLanguage, useT } from '../../i18n';
import { importTable, type TableOrder } from '../../store/imports';
import { Banner, ErrorState, ProgressBar, SkeletonList } from '../ui';
import { ColumnMapping } from './ColumnMapping';
import { FoundEntries } from './FoundEntries';
import { ImportQuestions } from './ImportQuestions';
import { MainAction } from './MainAction';
import { PreviewFrame, type PreviewProps } from './PreviewFrame';
import { TargetVehicle, useTargetVehicle } from './TargetVehicle';
import { useTableChoices } from './useTableChoices';
import { useTablePlan } from './useTablePlan';

interface TablePreviewProps extends PreviewProps {
  layout: ImportLayout;
}

const EXPECTED_REASONS: LeftOutRow['reason'][] = ['duplicate', 'otherVehicle'];

/** Rows that the user may want to correct must not drown among those that are meant to stay out. */
function faultsFirst(rows: readonly LeftOutRow[] = []): LeftOutRow[] {
  return [...rows].sort((a, b) => EXPECTED_REASONS.indexOf(a.reason) - EXPECTED_REASONS.indexOf(b.reason));
}

function obstacleIn(plan: ImportPlan | null): 'answers' | 'nothing' | undefined {
  if (!plan || plan.entries.length > 0) return undefined;
  return plan.unanswered.length > 0 ? 'answers' : 'nothing';
}

export function TablePreview({ layout, flow, fileName, vehicleId }: TablePreviewProps): ReactElement {
  const t = useT();
  const language = useLanguage();
  const navigation = useNavigation();
  const target = useTargetVehicle('writeRecords', vehicleId);
  const { sheet, missing, order, mapColumns, answer } = useTableChoices(layout, target.vehicle);
  const { plan, share, error, retry } = useTablePlan(order);
  const leftOut = useMemo(() => faultsFirst(plan?.leftOut), [plan]);
  const count = plan?.entries.length ?? 0;
  const obstacle = missing ?? obstacleIn(plan);
  const leftOutNote = leftOut.length > 0 ? t('transfer.leftOut.rows', { count: leftOut.length }) : undefined;

  function save(final: TableOrder): Promise<void> {
    return flow.save(async (onProgress) => {
      const added = await importTable(final, onProgress);
      return { contents: added[0]?.kind ?? 'expenses', count: added.length, vehicleId: final.vehicleId };
    });
  }

  const footer = (
    <>
      {share ? <ProgressBar label={t('transfer.import.reading')} value={share} /> : null}
      <MainAction
        label={
          count > 0
            ? t('transfer.import.submit', { what: t('transfer.count.entries', { count }) })
            : t('transfer.import.title')
        }
        note={obstacle ? t(`transfer.import.blocked.${obstacle}`) : leftOutNote}
        busy={share !== null}
        disabled={count === 0 || share !== null}
        onPress={() => order && save(order)}
      />
    </>
  );

  return (
    <PreviewFrame
      flow={flow}
      fileName={fileName}
      sourceName={t(`transfer.import.sources.${layout.source}`)}
      leftOut={leftOut}
      describe={(row) => ({
        where: t('transfer.leftOut.line', { line: String(row.line) }),
        reason: rowFaultMessage(row, language),
      })}
      footer={footer}
    >
      {target.vehicles.length === 0 && (
        <Banner
          message={t('transfer.import.needsVehicle')}
          action={{
            label: t('transfer.import.addVehicle'),
            onPress: () => navigation.navigate('VehicleForm'),
          }}
        />
      )}
      <TargetVehicle {...target} />
      {sheet && <ColumnMapping table={sheet} onChange={mapColumns} />}
      {error ? <ErrorState error={error} onRetry={retry} /> : null}
      {!plan && share !== null && <SkeletonList count={3} />}
      {plan && order && <ImportQuestions plan={plan} answers={order.answers} onAnswer={answer} />}
      {plan && <FoundEntries entries={plan.entries} />}
    </PreviewFrame>
  );
}
