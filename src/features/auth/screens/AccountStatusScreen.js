import { useTranslation } from 'react-i18next';
import { Button, EmptyState, QueryState, Screen } from '../../../components';
import { useOwnUserQuery } from '../../players/hooks/useCurrentPlayer';
import { useEndSession } from '../hooks/useEndSession';

/** Shown while the profile of a signed-in account loads, and when the account is not active. */
export function AccountStatusScreen() {
  const { t } = useTranslation();
  const query = useOwnUserQuery();
  const endSession = useEndSession();
  const isDeleted = Boolean(query.data?.deletedAt);
  const status = isDeleted ? 'deleted' : 'suspended';

  return (
    <Screen
      isScrollable
      footer={
        !query.isLoading && (
          <Button
            variant="secondary"
            label={t('auth.signOut')}
            onPress={() => endSession({ shouldEraseAccountData: isDeleted })}
          />
        )
      }
    >
      <QueryState query={query} skeleton="cards">
        {() => (
          <EmptyState
            icon="account-cancel"
            title={t(`auth.${status}.title`)}
            message={t(`auth.${status}.message`)}
          />
        )}
      </QueryState>
    </Screen>
  );
}
