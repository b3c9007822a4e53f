import { useNavigation } from '@react-navigation/native';
import { getStartInstant, isPastTournament } from '@rebond/functions/domain/tournaments/dates';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Header, PagedList, Screen, Text } from '../../../components';
import { spacing } from '../../../theme';
import { useCurrentTime } from '../../../utils/useCurrentTime';
import { DeliveryNotice } from '../components/DeliveryNotice';
import { PeriodTabs } from '../components/PeriodTabs';
import { ScheduleRow } from '../components/ScheduleRow';
import { useScheduleQuery } from '../hooks/useSchedule';

const compareByStart = (left, right) =>
  getStartInstant(left.tournament) - getStartInstant(right.tournament);

function getTabEntries(entries, tab, currentTime) {
  const isPast = (entry) => isPastTournament(entry.tournament, currentTime);
  return tab === 'past'
    ? entries.filter(isPast)
    : entries.filter((entry) => !isPast(entry)).sort(compareByStart);
}

export function ScheduleScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useScheduleQuery();
  const [tab, setTab] = useState('upcoming');
  const entries = getTabEntries(query.data ?? [], tab, useCurrentTime());
  const hasUpcomingEntries = tab === 'upcoming' && entries.length > 0;

  const header = (
    <>
      <PeriodTabs value={tab} onChange={setTab} />
      {entries.some((entry) => entry.remindAt && !entry.reminderSent) && <DeliveryNotice />}
    </>
  );

  return (
    <Screen header={<Header title={t('schedule.title')} />}>
      <PagedList
        query={query}
        items={entries}
        renderItem={({ item }) => <ScheduleRow entry={item} />}
        gap={spacing.lg}
        skeleton="cards"
        header={header}
        empty={
          <EmptyState
            icon={tab === 'past' ? 'history' : 'calendar-plus'}
            title={t(`schedule.empty.${tab}.title`)}
            message={t(`schedule.empty.${tab}.message`)}
            actionLabel={t('schedule.empty.action')}
            onAction={() => navigation.popTo('Tabs', { screen: 'Tournaments' })}
          />
        }
        footer={
          hasUpcomingEntries && (
            <Text variant="bodySmall" color="textSecondary" align="center">
              {t('schedule.registrationReminder')}
            </Text>
          )
        }
      />
    </Screen>
  );
}
