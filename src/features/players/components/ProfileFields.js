import { LEVELS, MAX_DISPLAY_NAME_LENGTH, SIDES } from '@rebond/functions/domain/profile';
import { REGION_NAMES } from '@rebond/functions/domain/regions';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChipGroup, PickerField, SelectField, TextField } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { useFormField } from '../../../utils/useFormField';
import { ClubPickerSheet } from '../../clubs/components/ClubPickerSheet';
import { useClubQuery } from '../../clubs/hooks/useClubQuery';

const REGION_OPTIONS = REGION_NAMES.map((name) => ({ value: name, label: name }));

export function DisplayNameField({ control }) {
  const { t } = useTranslation();
  const { onChange, ...field } = useFormField(control, 'displayName');
  return (
    <TextField
      label={t('players.fields.displayName')}
      hint={t('players.fields.displayNameHint')}
      maxLength={MAX_DISPLAY_NAME_LENGTH}
      autoCapitalize="words"
      autoComplete="name"
      onChangeText={onChange}
      {...field}
    />
  );
}

export function LevelField({ control }) {
  const { t } = useTranslation();
  const { formatLevel } = useFormat();
  const options = LEVELS.map((level) => ({
    value: level,
    label: formatLevel(level),
    description: t(`players.levels.${Math.floor(level)}`),
  }));
  return (
    <SelectField
      label={t('players.fields.level')}
      options={options}
      {...useFormField(control, 'level')}
    />
  );
}

export function SideField({ control }) {
  const { t } = useTranslation();
  const options = SIDES.map((side) => ({ value: side, label: t(`players.sides.${side}`) }));
  return (
    <ChipGroup
      label={t('players.fields.side')}
      options={options}
      {...useFormField(control, 'side')}
    />
  );
}

export function RegionField({ control }) {
  const { t } = useTranslation();
  return (
    <SelectField
      label={t('players.fields.region')}
      placeholder={t('players.fields.regionPlaceholder')}
      options={REGION_OPTIONS}
      {...useFormField(control, 'region')}
    />
  );
}

export function HomeClubField({ control }) {
  const { t } = useTranslation();
  const { value: clubId, onChange } = useFormField(control, 'homeClubId');
  const region = useWatch({ control, name: 'region' });
  const { data: club } = useClubQuery(clubId);
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  return (
    <>
      <PickerField
        label={t('players.fields.homeClub')}
        placeholder={t('players.fields.homeClubPlaceholder')}
        icon="magnify"
        valueText={club?.name}
        onPress={() => setIsPickerVisible(true)}
      />
      <ClubPickerSheet
        isVisible={isPickerVisible}
        region={region}
        onSelect={(selectedClub) => onChange(selectedClub.id)}
        onClear={clubId ? () => onChange(null) : undefined}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}
