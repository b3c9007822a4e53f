import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GUTTER, spacing } from '../../theme';
import { HasGutterContext } from '../layout/gutter';
import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';
import { Skeleton } from './Skeleton';

export function QueryState({ query, skeleton = 'rows', children }) {
  const { t } = useTranslation();
  const hasGutter = useContext(HasGutterContext);

  if (query.data !== undefined) {
    return children(query.data);
  }
  if (query.error) {
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  }
  if (query.fetchStatus === 'paused') {
    // The promise of a paused refetch stays pending, so the button must not wait for it.
    const retry = () => {
      query.refetch();
    };
    return (
      <EmptyState
        icon="wifi-off"
        tone="neutral"
        title={t('ui.noConnection.title')}
        message={t('ui.noConnection.message')}
        actionLabel={t('ui.retry')}
        onAction={retry}
      />
    );
  }
  return (
    <View style={!hasGutter && styles.gutter}>
      {typeof skeleton === 'string' ? <Skeleton variant={skeleton} /> : skeleton}
    </View>
  );
}

const styles = StyleSheet.create({ gutter: { paddingHorizontal: GUTTER, paddingTop: spacing.xs } });
