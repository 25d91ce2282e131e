import { LANGUAGES, type Language, type Profile } from '@odomark/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useFormat } from '../../format';
import { useT } from '../../i18n';
import { editProfile } from '../../store/account';
import { VISIBILITY_LOOKS } from '../../theme';
import { visibilityOptions } from '../form';
import { Row, RowGroup, Section, chooseOption } from '../ui';

interface PreferenceRowsProps {
  profile: Profile;
}

export function PreferenceRows({ profile }: PreferenceRowsProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const navigation = useNavigation();

  async function chooseVisibility(): Promise<void> {
    const defaultVisibility = await chooseOption({
      title: t('profile.visibility.label'),
      message: t('profile.visibility.hint'),
      options: visibilityOptions(t),
      value: profile.defaultVisibility,
    });
    if (defaultVisibility) await editProfile({ defaultVisibility });
  }

  async function chooseLanguage(): Promise<void> {
    const choice = await chooseOption<Language | 'device'>({
      title: t('profile.language.label'),
      options: [
        { value: 'device', label: t('profile.language.device'), hint: t('profile.language.deviceHint') },
        ...LANGUAGES.map((value) => ({ value, label: t(`common.language.${value}`) })),
      ],
      value: profile.language ?? 'device',
    });
    if (choice) await editProfile({ language: choice === 'device' ? null : choice });
  }

  return (
    <Section title={t('profile.preferences')}>
      <RowGroup>
        <Row
          icon="speedometer"
          label={t('profile.units.title')}
          value={`${profile.distanceUnit} · ${format.quantityLabel('L')}`}
          onPress={() => navigation.navigate('Units')}
        />
        <Row
          icon={VISIBILITY_LOOKS[profile.defaultVisibility].icon}
          label={t('profile.visibility.label')}
          value={t(`common.visibility.${profile.defaultVisibility}`)}
          onPress={chooseVisibility}
        />
        <Row
          icon="language"
          label={t('profile.language.label')}
          value={t(profile.language ? `common.language.${profile.language}` : 'profile.language.device')}
          onPress={chooseLanguage}
        />
      </RowGroup>
    </Section>
  );
}
