import { splitIntoTeams } from '@rebond/functions/domain/matches/lineup';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../../../api/AccountProvider';
import { Text } from '../../../../components';
import { usePlayers } from '../../../players/hooks/usePlayers';
import { assignSlot } from '../../editorValues';
import { WinProbability } from '../WinProbability';
import { CourtLineup } from './CourtLineup';
import { SlotPickerSheet } from './SlotPickerSheet';

/** The mean points of the players who are already in the team, or null when there is none. */
function estimateRating(players) {
  const points = players.map((player) => player?.points).filter(Boolean);
  return points.length > 0 ? points.reduce((sum, value) => sum + value) / points.length : null;
}

export function LineupField({ lineup, canOpenSlots, onChange }) {
  const { t } = useTranslation();
  const { userId } = useAccount();
  const [selectedIndex, setSelectedIndex] = useState(null);
  const players = usePlayers(lineup.slots);
  const teams = Object.values(splitIntoTeams(players)).map((teamPlayers) => ({
    name: t(
      teamPlayers.some((player) => player?.id === userId)
        ? 'matches.points.ownTeam'
        : 'matches.points.opponents',
    ),
    rating: estimateRating(teamPlayers),
  }));

  function fillSlot(occupant) {
    onChange(assignSlot(lineup, selectedIndex, occupant));
    setSelectedIndex(null);
  }

  return (
    <>
      <CourtLineup
        players={players}
        openSlotIndexes={lineup.openSlotIndexes}
        ownSlotIndex={lineup.slots.indexOf(userId)}
        onSelectSlot={setSelectedIndex}
      />
      {teams.every(({ rating }) => rating !== null) ? (
        <WinProbability teams={teams} />
      ) : (
        <Text variant="bodySmall" color="textSecondary" align="center">
          {t('matches.editor.courtHint')}
        </Text>
      )}
      <SlotPickerSheet
        lineup={lineup}
        slotIndex={selectedIndex}
        canOpenSlots={canOpenSlots}
        onSelect={fillSlot}
        onClose={() => setSelectedIndex(null)}
      />
    </>
  );
}
