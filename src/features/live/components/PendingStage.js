import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Card, QueryState } from '../../../components';
import { useTheme } from '../../../theme';
import { CloseButton } from './CloseButton';
import { LiveStage } from './LiveStage';

/** The loading, offline or error state of `query`, which has no data yet. */
export function PendingStage({ query }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const spinner = (
    <ActivityIndicator size="large" color={colors.accent} aria-label={t('live.connecting')} />
  );
  return (
    <LiveStage header={<CloseButton />}>
      <Card>
        <QueryState query={query} skeleton={spinner}>
          {() => spinner}
        </QueryState>
      </Card>
    </LiveStage>
  );
}
