import type { ReactElement } from 'react';
import { Banner, Button, Row, RowGroup, Screen, Text, confirm, showToast } from '../../src/components/ui';
import { useT } from '../../src/i18n';
import { discardRecording } from '../../src/recording';
import { usePlan } from '../../src/store/account';
import { deleteAccount } from '../../src/store/session';
import type { ScreenProps } from '../navigation/params';

const EFFECTS = [
  { name: 'erased', icon: 'trash', tone: 'red' },
  { name: 'sharing', icon: 'people', tone: 'red' },
  { name: 'kept', icon: 'archive', tone: 'neutral' },
] as const;

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>): ReactElement {
  const t = useT();
  const plan = usePlan();

  async function askAndDelete(): Promise<void> {
    const agreed = await confirm({
      title: t('profile.deletion.question'),
      message: t('profile.deletion.final'),
      confirmLabel: t('profile.deletion.confirm'),
      destructive: true,
    });
    if (!agreed) return;
    await deleteAccount();
    await discardRecording();
    showToast(t('profile.deletion.done'));
  }

  return (
    <Screen
      back
      title={t('profile.deletion.title')}
      footer={<Button label={t('profile.deletion.action')} variant="danger" onPress={askAndDelete} />}
    >
      <Text>{t('profile.deletion.intro')}</Text>
      {plan === 'gtr' && <Banner message={t('profile.deletion.subscription')} />}
      <RowGroup>
        {EFFECTS.map(({ name, icon, tone }) => (
          <Row
            key={name}
            icon={icon}
            tone={tone}
            label={t(`profile.deletion.${name}.label`)}
            hint={t(`profile.deletion.${name}.hint`)}
          />
        ))}
      </RowGroup>
      <Button
        label={t('profile.deletion.exportFirst')}
        icon="share-outline"
        variant="tinted"
        onPress={() => navigation.navigate('Export')}
      />
    </Screen>
  );
}
