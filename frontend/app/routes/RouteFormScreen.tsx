import type { RouteFields } from '@odomark/core';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { FormScreen } from '../../src/components/form';
import { MissingRoute } from '../../src/components/routes/MissingRoute';
import { RouteFormFields } from '../../src/components/routes/RouteFormFields';
import { toRouteFields, toRouteValues, type RouteValues } from '../../src/components/routes/routeValues';
import { useT } from '../../src/i18n';
import { useAttentionFields } from '../../src/store/attention';
import { saveEntry, useEntry } from '../../src/store/entries';
import type { ScreenProps, StackParams } from '../navigation/params';

export function RouteFormScreen({ route: { params } }: ScreenProps<'RouteForm'>): ReactElement {
  const saved = useEntry('routes', params.id);
  const current = useAttentionFields('routes', params.attentionId) ?? saved;
  // Held from the first sight, so that neither a pull nor the save itself takes the form away.
  const [openedWith, setOpenedWith] = useState(current);
  if (current && !openedWith) setOpenedWith(current);
  return openedWith ? <RouteForm {...params} openedWith={openedWith} /> : <MissingRoute />;
}

type RouteFormProps = StackParams['RouteForm'] & { openedWith: RouteFields };

function RouteForm({ id, attentionId, openedWith }: RouteFormProps): ReactElement {
  const t = useT();
  const form = useForm<RouteValues>({ defaultValues: toRouteValues(openedWith) });
  return (
    <FormScreen
      form={form}
      title={t('routes.form.editTitle')}
      onSubmit={(values) => saveEntry('routes', id, toRouteFields(values), { attentionId, openedWith })}
    >
      <RouteFormFields control={form.control} />
    </FormScreen>
  );
}
