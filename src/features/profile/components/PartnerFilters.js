import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { LevelRangeSheet } from './LevelRangeSheet';

const FILTERED_SIDES = ['left', 'right'];

export function PartnerFilters({ filters, defaultRange, onChange }) {
  const { t } = useTranslation();
  const { formatLevel } = useFormat();
  const [draftRange, setDraftRange] = useState(null);
  const { minLevel, maxLevel } = filters;
  const rangeText = [...new Set([minLevel, maxLevel])].map(formatLevel).join('–');

  function applyRange(range) {
    onChange({ ...filters, ...range });
    setDraftRange(null);
  }

  return (
    <>
      <ChipRow>
        <Chip
          label={t('profile.level', { level: rangeText })}
          trailingIcon="menu-down"
          isSelected
          onPress={() => setDraftRange({ minLevel, maxLevel })}
        />
        {FILTERED_SIDES.map((side) => (
          <Chip
            key={side}
            role="checkbox"
            label={t(`players.sides.${side}`)}
            isSelected={filters.side === side}
            onPress={() => onChange({ ...filters, side: filters.side === side ? null : side })}
          />
        ))}
      </ChipRow>
      <LevelRangeSheet
        range={draftRange}
        onChange={setDraftRange}
        onApply={() => applyRange(draftRange)}
        onReset={() => applyRange(defaultRange)}
        onClose={() => setDraftRange(null)}
      />
    </>
  );
}
