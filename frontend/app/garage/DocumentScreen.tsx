import { renewalOf } from '@odomark/core';
import type { ReactElement } from 'react';
import { describeDocument } from '../../src/components/garage/documents/describeDocument';
import { DocumentForm } from '../../src/components/garage/documents/DocumentForm';
import { blankDocument } from '../../src/components/garage/documents/documentValues';
import { VehicleRecord } from '../../src/components/garage/records/VehicleRecord';
import { today } from '../../src/store/clock';
import { useEntry } from '../../src/store/entries';
import type { ScreenProps } from '../navigation/params';

/** With `renew`, `id` names the document to start from, and the form makes its successor. */
export function DocumentScreen({ route: { params } }: ScreenProps<'DocumentForm'>): ReactElement {
  const renewed = useEntry('documents', params.renew ? params.id : undefined);
  return (
    <VehicleRecord
      kind="documents"
      params={params.renew ? { vehicleId: params.vehicleId } : params}
      blank={(vehicle, history) => (renewed ? renewalOf(renewed, history, today()) : blankDocument(vehicle))}
      describe={describeDocument}
      Form={DocumentForm}
    />
  );
}
