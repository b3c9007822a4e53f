import { useNavigation, useRoute } from '@react-navigation/native';
import { isSchedulable } from '@rebond/functions/domain/schedule/entries';
import { resolveReminder } from '@rebond/functions/domain/schedule/reminders';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Column,
  EmptyState,
  Header,
  Notice,
  QueryState,
  Screen,
  SectionLabel,
  Touchable,
} from '../../../components';
import { radii, useTheme } from '../../../theme';
import { useCurrentTime } from '../../../utils/useCurrentTime';
import { ReminderSection } from '../../schedule/components/ReminderSection';
import { useCalendarExport } from '../../schedule/hooks/useCalendarExport';
import { MapPreview } from '../../tournamentMap/components/MapPreview';
import { DetailFooter } from '../components/DetailFooter';
import { FactsCard } from '../components/FactsCard';
import { FormatStrip } from '../components/FormatStrip';
import { RegistrationSection } from '../components/RegistrationSection';
import { TournamentHero } from '../components/TournamentHero';
import { useTournamentActions } from '../hooks/useTournamentActions';
import { useTournamentQuery } from '../hooks/useTournamentQuery';

function ClosedNotice({ tournament }) {
  const { t } = useTranslation();
  return tournament.status === 'cancelled' ? (
    <Notice tone="error" icon="cancel" message={t('tournamentDetail.notices.cancelled')} />
  ) : (
    <Notice icon="flag-checkered" message={t('tournamentDetail.notices.past')} />
  );
}

function TournamentDetail({ tournament }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const currentTime = useCurrentTime();
  const exportToCalendar = useCalendarExport();
  const { openDirections } = useTournamentActions(tournament);
  const [preferredReminder, setPreferredReminder] = useState('day');
  const isOpen = isSchedulable(tournament, currentTime);

  return (
    <Screen
      isScrollable
      header={<TournamentHero tournament={tournament} />}
      footer={<DetailFooter tournament={tournament} isOpen={isOpen} reminder={preferredReminder} />}
    >
      {!isOpen && <ClosedNotice tournament={tournament} />}
      <FormatStrip tournament={tournament} />
      <FactsCard tournament={tournament} />
      {tournament.isSample && <Notice message={t('tournamentDetail.notices.sample')} />}
      {isOpen && (
        <>
          <ReminderSection
            tournament={tournament}
            draftReminder={resolveReminder(tournament, preferredReminder, currentTime)}
            onChangeDraftReminder={setPreferredReminder}
          />
          <RegistrationSection tournament={tournament} />
        </>
      )}
      <Column>
        <SectionLabel title={t('tournamentDetail.location')} />
        <View>
          <MapPreview position={tournament} />
          <Touchable
            label={t('tournamentDetail.openMap')}
            onPress={openDirections}
            style={StyleSheet.absoluteFill}
            pressedStyle={{ backgroundColor: colors.backdrop, borderRadius: radii.lg }}
          />
        </View>
      </Column>
      {isOpen && (
        <Button
          label={t('schedule.exportToCalendar')}
          icon="calendar-export"
          variant="ghost"
          onPress={() => exportToCalendar(tournament)}
        />
      )}
    </Screen>
  );
}

export function TournamentDetailScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useTournamentQuery(useRoute().params?.tournamentId);

  if (query.data) {
    return <TournamentDetail tournament={query.data} />;
  }
  return (
    <Screen isScrollable header={<Header title={t('tournamentDetail.title')} />}>
      <QueryState query={query} skeleton="detail">
        {() => (
          <EmptyState
            icon="trophy-broken"
            title={t('tournamentDetail.removed.title')}
            message={t('tournamentDetail.removed.message')}
            actionLabel={t('tournamentDetail.findOthers')}
            onAction={() => navigation.popTo('Tabs', { screen: 'Tournaments' })}
          />
        )}
      </QueryState>
    </Screen>
  );
}
