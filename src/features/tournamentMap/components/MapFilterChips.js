import { SURFACES, TOURNAMENT_TYPES } from '@rebond/functions/domain/tournaments/constants';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow, OptionSheet } from '../../../components';
import { joinLabels } from '../../../components/controls/joinLabels';
import { useFormat } from '../../../i18n/useFormat';
import { RADII_KM } from '../mapFilters';

const MAX_FEDERATION_COUNT = 20;

function FilterChip({ name, values, getLabel, filters, onChange }) {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const title = t(`tournamentMap.filters.${name}`);
  const value = filters[name];
  const valueLabel = value === null ? null : getLabel(value);
  const options = [
    { value: null, label: t(`tournamentMap.anyValue.${name}`) },
    ...values.map((optionValue) => ({ value: optionValue, label: getLabel(optionValue) })),
  ];

  return (
    <>
      <Chip
        label={valueLabel ?? title}
        accessibilityLabel={joinLabels(title, valueLabel)}
        isSelected={value !== null}
        trailingIcon="menu-down"
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        title={title}
        options={options}
        value={value}
        onSelect={(newValue) => onChange({ ...filters, [name]: newValue })}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

export function MapFilterChips({ hasRadius, federations, ...chipProps }) {
  const { t } = useTranslation();
  const { formatDistance } = useFormat();
  return (
    <ChipRow>
      {hasRadius && (
        <FilterChip name="radiusKm" values={RADII_KM} getLabel={formatDistance} {...chipProps} />
      )}
      <FilterChip
        name="surface"
        values={SURFACES}
        getLabel={(surface) => t(`tournaments.surfaces.${surface}`)}
        {...chipProps}
      />
      <FilterChip
        name="federation"
        values={federations.slice(0, MAX_FEDERATION_COUNT)}
        getLabel={String}
        {...chipProps}
      />
      <FilterChip
        name="type"
        values={TOURNAMENT_TYPES}
        getLabel={(type) => t(`tournaments.types.${type}`)}
        {...chipProps}
      />
    </ChipRow>
  );
}
