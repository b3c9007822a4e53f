import { useNavigation } from '@react-navigation/native';
import { isPastTournament } from '@rebond/functions/domain/tournaments/dates';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActionSheet,
  Button,
  Chip,
  ChipRow,
  Column,
  EmptyState,
  Header,
  IconButton,
  PagedList,
  Screen,
  SectionLabel,
} from '../../../components';
import { useCurrentTime } from '../../../utils/useCurrentTime';
import { TournamentCard } from '../../tournaments/components/TournamentCard';
import { useOwnerActions } from '../hooks/useOwnerActions';
import { usePublishedTournaments } from '../hooks/usePublishedTournaments';

function OwnerMenu({ tournament }) {
  const { t } = useTranslation();
  const actions = useOwnerActions(tournament);
  const [isVisible, setIsVisible] = useState(false);
  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label={t('tournamentEditor.manage', { name: tournament.name })}
        onPress={() => setIsVisible(true)}
      />
      <ActionSheet
        isVisible={isVisible}
        title={tournament.name}
        actions={actions}
        onClose={() => setIsVisible(false)}
      />
    </>
  );
}

export function PublishedTournaments({ publishers }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const currentTime = useCurrentTime();
  const [selectedId, setSelectedId] = useState();
  const publisher = publishers.find(({ value }) => value === selectedId) ?? publishers[0];
  const { query, items } = usePublishedTournaments(publisher.value);
  const getSection = (tournament) =>
    tournament && (isPastTournament(tournament, currentTime) ? 'past' : 'upcoming');

  const renderItem = ({ item, index }) => (
    <Column>
      {getSection(item) !== getSection(items[index - 1]) && (
        <SectionLabel title={t(`schedule.tabs.${getSection(item)}`)} />
      )}
      <TournamentCard tournament={item} trailing={<OwnerMenu key={item.id} tournament={item} />} />
    </Column>
  );

  const publisherChips = publishers.length > 1 && (
    <ChipRow>
      {publishers.map(({ value, label }) => (
        <Chip
          key={String(value)}
          label={label}
          isSelected={value === publisher.value}
          onPress={() => setSelectedId(value)}
        />
      ))}
    </ChipRow>
  );

  return (
    <Screen
      header={<Header title={t('tournamentEditor.mine.title')} subtitle={publisher.label} />}
      footer={
        <Button
          label={t('tournamentEditor.mine.create')}
          icon="plus"
          onPress={() =>
            navigation.push('TournamentEditor', { clubId: publisher.value ?? undefined })
          }
        />
      }
    >
      <PagedList
        query={query}
        items={items}
        renderItem={renderItem}
        skeleton="cards"
        header={publisherChips}
        empty={
          <EmptyState
            icon="trophy-outline"
            title={t('tournamentEditor.mine.emptyTitle')}
            message={t('tournamentEditor.mine.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
