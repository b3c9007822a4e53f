import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, Badge, HeroHeader, IconButton, Row, Text } from '../../../components';
import { SafetyMenu } from '../../safety/components/SafetyMenu';
import { usePhaseLabel } from '../../schedule/hooks/usePhaseLabel';
import { useScheduleEntry } from '../../schedule/hooks/useSchedule';
import { useOwnerActions } from '../../tournamentEditor/hooks/useOwnerActions';
import { useTournamentActions } from '../hooks/useTournamentActions';

const LONG_NAME_LENGTH = 36;

function TournamentMenu({ tournament }) {
  const { t } = useTranslation();
  const ownerActions = useOwnerActions(tournament);
  const [isVisible, setIsVisible] = useState(false);
  const menuProps = { isVisible, actions: ownerActions, onClose: () => setIsVisible(false) };

  return (
    <>
      <IconButton
        icon="dots-horizontal"
        variant="onAccent"
        label={t('common.more')}
        onPress={() => setIsVisible(true)}
      />
      {ownerActions.length > 0 ? (
        <ActionSheet {...menuProps} title={tournament.name} />
      ) : (
        <SafetyMenu {...menuProps} targetType="tournament" targetId={tournament.id} />
      )}
    </>
  );
}

export function TournamentHero({ tournament }) {
  const { t } = useTranslation();
  const { shareTournament } = useTournamentActions(tournament);
  const phaseLabel = usePhaseLabel(tournament);
  const { entry } = useScheduleEntry(tournament.id);
  const { name, category, type, gender } = tournament;

  const actions = (
    <>
      <IconButton
        icon="share-variant"
        variant="onAccent"
        label={t('common.share')}
        onPress={shareTournament}
      />
      <TournamentMenu tournament={tournament} />
    </>
  );

  return (
    <HeroHeader hasCourtLines actions={actions}>
      <Row wrap gap={6}>
        <Badge label={category} tone="onAccentSolid" />
        <Badge label={t(`tournaments.types.${type}`)} tone="onAccent" />
        <Badge label={t(`tournaments.genders.${gender}`)} tone="onAccent" />
      </Row>
      <Text
        role="heading"
        variant={name.length > LONG_NAME_LENGTH ? 'heading' : 'largeTitle'}
        color="onAccent"
      >
        {name}
      </Text>
      <Text variant="label" color="onAccent">
        {entry ? t('tournamentDetail.scheduled', { phase: phaseLabel }) : phaseLabel}
      </Text>
    </HeroHeader>
  );
}
