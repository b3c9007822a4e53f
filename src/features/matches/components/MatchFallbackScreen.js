import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState, Header, QueryState, Screen } from '../../../components';

function MatchUnavailable({ title, message }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="calendar-remove"
      tone="neutral"
      title={title ?? t('matches.unavailable.title')}
      message={message ?? t('matches.unavailable.message')}
      actionLabel={t('matches.unavailable.action')}
      onAction={() => navigation.popTo('Tabs', { screen: 'Matches' })}
    />
  );
}

/**
 * The screen of a match that is loading, failed to load or is gone. `refusal` (`{ title, message }`)
 * explains why a match that did load cannot be shown here.
 */
export function MatchFallbackScreen({ query, title, refusal, children }) {
  return (
    <Screen isScrollable header={<Header title={title} />}>
      {children}
      <QueryState query={query} skeleton="detail">
        {(match) => <MatchUnavailable {...(match && refusal)} />}
      </QueryState>
    </Screen>
  );
}
