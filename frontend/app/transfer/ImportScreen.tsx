import type { ReactElement } from 'react';
import { ImportDone } from '../../src/components/transfer/ImportDone';
import { ImportIntro } from '../../src/components/transfer/ImportIntro';
import { ImportProgress } from '../../src/components/transfer/ImportProgress';
import { TablePreview } from '../../src/components/transfer/TablePreview';
import { TrackPreview } from '../../src/components/transfer/TrackPreview';
import { useImportFlow, type ImportResult } from '../../src/components/transfer/useImportFlow';
import type { ScreenProps } from '../navigation/params';

export function ImportScreen({ navigation, route }: ScreenProps<'Import'>): ReactElement {
  const flow = useImportFlow();
  const { stage } = flow;

  function show({ contents, vehicleId }: ImportResult): void {
    if (contents === 'routes' || vehicleId === null) {
      navigation.popTo('Tabs', { screen: 'Routes', params: { vehicleId: vehicleId ?? undefined } });
    } else navigation.popTo('Vehicle', { id: vehicleId, tab: contents });
  }

  if (stage.name === 'choosing') return <ImportIntro refusal={stage.refusal} onPick={flow.pickFile} />;
  if (stage.name === 'reading') return <ImportProgress task="reading" share={stage.share} />;
  if (stage.name === 'done')
    return <ImportDone result={stage.result} onShow={() => show(stage.result)} onPick={flow.pickFile} />;

  const { pickId, fileName, file } = stage;
  const preview = { flow, fileName, vehicleId: route.params?.vehicleId };
  return file.format === 'csv' ? (
    <TablePreview key={pickId} {...preview} layout={file.layout} />
  ) : (
    <TrackPreview key={pickId} {...preview} read={file.read} />
  );
}
