import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '../../../components';
import { usePlayerName } from '../../players/hooks/usePlayerName';
import { usePlayer } from '../../players/hooks/usePlayers';
import { getPeriodLabel, PeriodFilterSheet } from './PeriodFilterSheet';
import { PlayerFilterSheet } from './PlayerFilterSheet';
import { VenueFilterSheet } from './VenueFilterSheet';

const RESULT_OPTIONS = { all: null, won: true, lost: false };
const FILTER_SHEETS = {
  player: PlayerFilterSheet,
  period: PeriodFilterSheet,
  venue: VenueFilterSheet,
};

/** Returns the label of each filter that has a sheet, or null when it is not set. */
function useValueLabels({ player, period, venue }) {
  const { t } = useTranslation();
  const getPlayerName = usePlayerName();
  const selectedPlayer = usePlayer(player?.id);
  return {
    player:
      player &&
      t(`history.filters.selectedPlayer.${player.relation}`, {
        name: getPlayerName(selectedPlayer, 'short'),
      }),
    period: period && getPeriodLabel(t, period),
    venue: venue && venue.venueText,
  };
}

export function HistoryFilters({ filters, onChange }) {
  const { t } = useTranslation();
  const [openFilterName, setOpenFilterName] = useState(null);
  const valueLabels = useValueLabels(filters);
  const filterNames = Object.keys(FILTER_SHEETS);

  function setFilter(name, value) {
    onChange({ ...filters, [name]: value });
    setOpenFilterName(null);
  }

  const activeChips = filterNames
    .filter((name) => filters[name])
    .map((name) => (
      <Chip
        key={name}
        isSelected
        label={valueLabels[name]}
        accessibilityLabel={t('history.filters.remove', { filter: valueLabels[name] })}
        trailingIcon="close"
        onPress={() => setFilter(name, null)}
      />
    ));

  return (
    <>
      {/* The key scrolls the row back to its start, where the active filters are. */}
      <ChipRow key={activeChips.length}>
        {activeChips}
        {Object.entries(RESULT_OPTIONS).map(([name, isWin]) => (
          <Chip
            key={name}
            label={t(`history.filters.${name}`)}
            isSelected={filters.isWin === isWin}
            onPress={() => setFilter('isWin', isWin)}
          />
        ))}
        {filterNames
          .filter((name) => !filters[name])
          .map((name) => (
            <Chip
              key={name}
              label={t(`history.filters.${name}`)}
              trailingIcon="menu-down"
              onPress={() => setOpenFilterName(name)}
            />
          ))}
      </ChipRow>
      {Object.entries(FILTER_SHEETS).map(([name, FilterSheet]) => (
        <FilterSheet
          key={name}
          isVisible={openFilterName === name}
          onSelect={(value) => setFilter(name, value)}
          onClose={() => setOpenFilterName(null)}
        />
      ))}
    </>
  );
}
