import { Component } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServices } from '../../services/ServicesProvider';
import { createStyles } from '../../theme';
import { EmptyState } from './EmptyState';

export function ErrorBoundary({ onError, children }) {
  const { crashReporter, splashScreen } = useServices();

  function handleError(error) {
    crashReporter.reportError(error);
    splashScreen.hide();
    onError?.();
  }

  return <RenderErrorCatcher onError={handleError}>{children}</RenderErrorCatcher>;
}

class RenderErrorCatcher extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error) {
    this.props.onError(error);
  }

  render() {
    if (this.state.hasError) {
      return <CrashScreen onRetry={() => this.setState({ hasError: false })} />;
    }
    return this.props.children;
  }
}

function CrashScreen({ onRetry }) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View style={styles.screen}>
      <EmptyState
        icon="tennis"
        title={t('ui.crash.title')}
        message={t('ui.crash.message')}
        actionLabel={t('ui.retry')}
        onAction={onRetry}
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
