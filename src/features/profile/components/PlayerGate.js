import { useNavigation } from '@react-navigation/native';
import { isActivePlayer } from '@rebond/functions/domain/profile';
import { useTranslation } from 'react-i18next';
import { EmptyState, Header, QueryState, Screen } from '../../../components';
import { useRelations } from '../../players/hooks/useRelations';
import { useProfileQuery } from '../hooks/useProfileQuery';

/** A block and a suspension read the same, so that a blocked player cannot tell which it is. */
function MissingPlayer({ user }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const stateName = user === null || user.deletedAt ? 'notFound' : 'unavailable';
  return (
    <EmptyState
      icon="account-off-outline"
      tone="neutral"
      title={t(`profile.${stateName}.title`)}
      message={t(`profile.${stateName}.message`)}
      actionLabel={t('profile.findPartners')}
      onAction={() => navigation.replace('Partners')}
    />
  );
}

/** Renders the screen `children(player)` when the player can be shown, and otherwise says why not. */
export function PlayerGate({ userId, skeleton, children }) {
  const { t } = useTranslation();
  const { hiddenUserIds, isLoaded } = useRelations();
  const query = useProfileQuery(userId);

  if (isLoaded && isActivePlayer(query.data) && !hiddenUserIds.includes(userId)) {
    return children(query.data);
  }
  return (
    <Screen isScrollable header={<Header title={t('tabs.Profile')} />}>
      <QueryState query={isLoaded ? query : { ...query, data: undefined }} skeleton={skeleton}>
        {(user) => <MissingPlayer user={user} />}
      </QueryState>
    </Screen>
  );
}
