import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  Column,
  EmptyState,
  Header,
  QueryState,
  Screen,
  SectionLabel,
  Text,
  useDialog,
} from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { spacing } from '../../../theme';
import { Introduction } from '../../account/components/Introduction';
import { useCurrentPlayer } from '../../players/hooks/useCurrentPlayer';
import { OrganizerRequestForm } from '../components/OrganizerRequestForm';
import { useClubCommand } from '../hooks/useClubMutation';
import { useOrganizerRequestQuery } from '../hooks/useOrganizerRequest';

function PendingRequest({ request }) {
  const { t } = useTranslation();
  const { confirm } = useDialog();
  const { formatDate } = useFormat();
  const { mutate, isPending } = useClubCommand('withdrawOrganizerRequest', {
    successMessage: t('clubs.organizer.withdrawn'),
  });

  async function confirmWithdrawal() {
    const isConfirmed = await confirm({
      title: t('clubs.organizer.withdrawTitle'),
      confirmLabel: t('clubs.organizer.withdrawConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      mutate({});
    }
  }

  return (
    <>
      <Introduction
        icon="timer-sand"
        title={t('clubs.organizer.pendingTitle')}
        message={t('clubs.organizer.pendingMessage')}
      />
      <SectionLabel
        title={t('clubs.organizer.requestTitle')}
        trailing={formatDate(request.createdAt, 'dateYear')}
      />
      <Card>
        <Column gap={spacing.xs}>
          <Text variant="bodyStrong">{request.organization}</Text>
          <Text variant="bodySmall" color="textSecondary">
            {request.message}
          </Text>
        </Column>
      </Card>
      <Button
        label={t('clubs.organizer.withdraw')}
        variant="secondary"
        isBusy={isPending}
        onPress={confirmWithdrawal}
      />
    </>
  );
}

export function OrganizerRequestScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isOrganizer } = useCurrentPlayer();
  const query = useOrganizerRequestQuery();

  if (!isOrganizer && (query.data === null || query.data?.status === 'declined')) {
    return <OrganizerRequestForm declinedRequest={query.data} />;
  }
  return (
    <Screen isScrollable header={<Header title={t('clubs.organizer.title')} />}>
      {isOrganizer ? (
        <EmptyState
          icon="trophy"
          title={t('clubs.organizer.grantedTitle')}
          message={t('clubs.organizer.grantedMessage')}
          actionLabel={t('clubs.profile.addTournament')}
          onAction={() => navigation.replace('TournamentEditor')}
        />
      ) : (
        <QueryState query={query} skeleton="detail">
          {(request) => <PendingRequest request={request} />}
        </QueryState>
      )}
    </Screen>
  );
}
