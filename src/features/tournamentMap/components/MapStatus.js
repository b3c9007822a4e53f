import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../../../api/useErrorMessage';
import { Button, Notice } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';

/** What the visible area holds, and the next action. `query` is the catalog's. */
export function MapStatus({ query, count, hasFilters, onOpenList, onClearFilters, onWiden }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const getErrorMessage = useErrorMessage();

  if (query.data === undefined) {
    const error = query.error ?? (query.isPaused && query.failureReason);
    // The promise of a paused refetch stays pending, so the button must not wait for it.
    const retry = () => {
      query.refetch();
    };
    return error ? (
      <Notice
        tone="error"
        title={getErrorMessage(error)}
        actionLabel={t('common.retry')}
        onAction={retry}
      />
    ) : (
      <Notice icon="map-search" message={t('tournamentMap.loading')} />
    );
  }
  if (count === 0) {
    return (
      <Notice
        icon="map-search"
        message={t(`tournamentMap.empty.${hasFilters ? 'filtered' : 'area'}`)}
        actionLabel={t(`tournamentMap.empty.${hasFilters ? 'clearFilters' : 'zoomOut'}`)}
        onAction={hasFilters ? onClearFilters : onWiden}
      />
    );
  }
  return (
    <Button
      label={t('tournamentMap.showList', { count, countText: formatNumber(count) })}
      icon="format-list-bulleted"
      variant="inverse"
      onPress={onOpenList}
    />
  );
}
