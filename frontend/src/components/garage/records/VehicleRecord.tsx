import type { EntryFields, EntryRows, RecordKind, Vehicle } from '@odomark/core';
import { useState, type ComponentType, type ReactElement } from 'react';
import { useAttentionFields } from '../../../store/attention';
import { useEntry, useLoaded, useRecords } from '../../../store/entries';
import { newId } from '../../../store/ids';
import { useMay, useVehicle } from '../../../store/vehicles';
import { Screen, SkeletonList } from '../../ui';
import { Gone } from '../Gone';
import type { Draft, DraftProps } from './draft';
import { RecordDetails, type Describe } from './RecordDetails';

interface VehicleRecordProps<Kind extends RecordKind> {
  kind: Kind;
  params: { vehicleId: string; id?: string; attentionId?: string };
  /** False while something else that the form starts from is still loading. */
  ready?: boolean;
  blank(vehicle: Vehicle, history: readonly EntryRows[Kind][]): EntryFields[Kind];
  describe: Describe<Kind>;
  Form: ComponentType<DraftProps<Kind>>;
}

/** Opens a record of any kind: in its form for those who may write it, and to read for the others. */
export function VehicleRecord<Kind extends RecordKind>(props: VehicleRecordProps<Kind>): ReactElement {
  const { kind, params, ready = true, blank, describe, Form } = props;
  const vehicle = useVehicle(params.vehicleId);
  const mayWrite = useMay(vehicle, 'writeRecords');
  const loaded = useLoaded(kind);
  const history = useRecords(kind, params.vehicleId);
  const saved = useEntry(kind, params.id);
  const refused = useAttentionFields(kind, params.attentionId);
  // Once open, the form stays, so that a pull which removes the record or a right takes no typed text with it.
  const [draft, setDraft] = useState<Draft<Kind> | null>(null);

  if (draft) return <Form draft={draft} />;
  if (loaded && ready) {
    if (!vehicle || (params.id && !saved && !refused)) return <Gone />;
    if (saved && !refused && !mayWrite)
      return <RecordDetails kind={kind} vehicle={vehicle} record={saved} describe={describe} />;

    const fields = refused ?? (saved as EntryFields[Kind] | undefined) ?? blank(vehicle, history);
    const attentionId = refused && params.attentionId;
    setDraft({ kind, id: params.id ?? newId(), vehicle, saved, fields, history, attentionId });
  }
  return (
    <Screen back="close">
      <SkeletonList count={5} height={64} />
    </Screen>
  );
}
