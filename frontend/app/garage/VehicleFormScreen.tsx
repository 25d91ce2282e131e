import { writtenFields } from '@odomark/core';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { checkedEntry, FormScreen, FormSection, VisibilityField } from '../../src/components/form';
import { VehicleFormFields } from '../../src/components/garage/vehicle/VehicleFormFields';
import {
  BLANK_VEHICLE,
  toVehicleFields,
  toVehicleValues,
  type VehicleValues,
} from '../../src/components/garage/vehicle/vehicleValues';
import { DraftPhotos, SavedPhotos } from '../../src/components/photos';
import { Banner } from '../../src/components/ui';
import { useFormat } from '../../src/format';
import { useT } from '../../src/i18n';
import { useAttentionFields } from '../../src/store/attention';
import { saveEntry } from '../../src/store/entries';
import { newId } from '../../src/store/ids';
import { addPhotos } from '../../src/store/photos';
import { useVehicle } from '../../src/store/vehicles';
import type { ScreenProps } from '../navigation/params';

export function VehicleFormScreen({ route }: ScreenProps<'VehicleForm'>): ReactElement {
  const t = useT();
  const format = useFormat();
  const attentionId = route.params?.attentionId;
  const saved = useVehicle(route.params?.id);
  const refused = useAttentionFields('vehicles', attentionId);
  const [id] = useState(() => route.params?.id ?? newId());
  const [opened] = useState(() => refused ?? (saved ? writtenFields('vehicles', saved) : BLANK_VEHICLE));
  const [photoUris, setPhotoUris] = useState<string[]>([]);
  const form = useForm({ defaultValues: toVehicleValues(opened, format) });
  const visibility = useWatch({ control: form.control, name: 'profileVisibility' });
  const album = { kind: 'vehicles', id } as const;

  async function save(values: VehicleValues): Promise<void> {
    const fields = checkedEntry('vehicles', toVehicleFields(values, opened, format));
    await saveEntry('vehicles', id, fields, {
      attentionId,
      openedWith: saved && !attentionId ? opened : undefined,
    });
    if (photoUris.length > 0) await addPhotos(album, photoUris);
  }

  return (
    <FormScreen
      form={form}
      title={t(saved ? 'garage.edit' : 'garage.add')}
      unsaved={photoUris.length > 0}
      onSubmit={save}
    >
      <VehicleFormFields control={form.control} saved={saved} />
      <FormSection title={t('garage.section.photos')}>
        {saved ? (
          <SavedPhotos target={album} />
        ) : (
          <DraftPhotos kind="vehicles" uris={photoUris} onChange={setPhotoUris} />
        )}
      </FormSection>
      <FormSection title={t('garage.section.sharing')}>
        <VisibilityField control={form.control} name="profileVisibility" />
        {visibility !== 'private' && (
          <Banner tone="blue" icon="shield-checkmark" message={t('garage.sharingNote')} />
        )}
      </FormSection>
    </FormScreen>
  );
}
