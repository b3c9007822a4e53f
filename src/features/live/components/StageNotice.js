import { Icon, Row, Text } from '../../../components';
import { createStyles, radii, spacing } from '../../../theme';

export function StageNotice({ icon, message }) {
  const styles = useStyles();
  return (
    <Row accessible role="status" aria-live="polite" style={styles.notice}>
      <Icon name={icon} size={18} color="accent" />
      <Text variant="label" color="onMedia">
        {message}
      </Text>
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  notice: {
    maxWidth: '100%',
    alignSelf: 'flex-start',
    paddingVertical: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.mediaOverlay,
  },
}));
