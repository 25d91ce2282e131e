import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useT } from '../../i18n';
import { space, type IconName } from '../../theme';
import { Banner, Button, Screen } from '../ui';
import { FormScroll } from './FormScroll';
import { useSubmit } from './useSubmit';
import { useUnsavedGuard } from './useUnsavedGuard';

interface SecondaryAction {
  label: string;
  icon?: IconName;
  /** True leaves the form, with no question about unsaved changes. */
  onPress(): Promise<boolean>;
}

interface FormScreenProps<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  title: string;
  subtitle?: string;
  /** Delete or Discard, beside Save. */
  secondary?: SecondaryAction;
  /** Changes that the form's fields do not hold, such as photos. */
  unsaved?: boolean;
  /** Resolves to false to stay on the form. */
  onSubmit(values: Values): Promise<unknown>;
  /** Leaves the screen. Goes back by default. */
  onSaved?(): void;
  children: ReactNode;
}

export function FormScreen<Values extends FieldValues>(props: FormScreenProps<Values>): ReactElement {
  const { form, title, subtitle, secondary, unsaved = false } = props;
  const t = useT();
  const navigation = useNavigation();
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const liftGuard = useUnsavedGuard(isDirty || unsaved, isSubmitting);
  // The screen can still be tapped while it slides away.
  const [leaving, setLeaving] = useState(false);

  function leave(exit: () => void = () => navigation.goBack()): void {
    liftGuard();
    setLeaving(true);
    exit();
  }

  const { submit, busy, failure } = useSubmit(form, async (values) => {
    if ((await props.onSubmit(values)) !== false) leave(props.onSaved);
  });

  async function runSecondary(): Promise<void> {
    if (await secondary?.onPress()) leave();
  }

  const footer = (
    <>
      {failure ? <Banner tone="red" message={failure} /> : null}
      <View style={styles.buttons}>
        {secondary && (
          <Button
            label={secondary.label}
            icon={secondary.icon}
            variant="dangerOutline"
            disabled={busy || leaving}
            onPress={runSecondary}
            style={styles.secondary}
          />
        )}
        <Button label={t('common.save')} busy={busy || leaving} onPress={submit} style={styles.save} />
      </View>
    </>
  );

  return (
    <Screen back="close" scroll={false} title={title} subtitle={subtitle} footer={footer}>
      <FormScroll>{props.children}</FormScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: space.sm },
  secondary: { maxWidth: '50%' },
  save: { flex: 1 },
});
