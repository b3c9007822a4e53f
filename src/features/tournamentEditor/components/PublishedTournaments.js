import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActionSheet,
  Button,
  Chip,
  ChipRow,
  EmptyState,
  Header,
  IconButton,
  PagedList,
  Screen,
} from '../../../components';
import { PeriodTabs } from '../../schedule/components/PeriodTabs';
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
  const [period, setPeriod] = useState('upcoming');
  const [selectedId, setSelectedId] = useState();
  const publisher = publishers.find(({ value }) => value === selectedId) ?? publishers[0];
  const { query, items } = usePublishedTournaments(publisher, period);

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
        renderItem={({ item }) => (
          <TournamentCard
            tournament={item}
            trailing={<OwnerMenu key={item.id} tournament={item} />}
          />
        )}
        skeleton="cards"
        header={
          <>
            {publisherChips}
            <PeriodTabs value={period} onChange={setPeriod} />
          </>
        }
        empty={
          <EmptyState
            icon="trophy-outline"
            title={t(`tournamentEditor.mine.empty.${period}.title`)}
            message={t(`tournamentEditor.mine.empty.${period}.message`)}
          />
        }
      />
    </Screen>
  );
}
