import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../api/useIsOnline';
import { createStyles, GUTTER, radii, spacing } from '../../theme';
import { Icon } from '../layout/Icon';
import { Row } from '../layout/Row';
import { Text } from '../layout/Text';

export function OfflineBanner() {
  const styles = useStyles();
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (isOnline) {
    return null;
  }
  return (
    <Row accessible role="status" aria-live="polite" justify="center" style={styles.banner}>
      <Icon name="wifi-off" size={16} color="accentText" />
      <Text variant="captionStrong">{t('ui.offlineBanner')}</Text>
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  banner: {
    marginHorizontal: GUTTER,
    marginVertical: spacing.xs,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.sm,
    backgroundColor: colors.inset,
  },
}));
