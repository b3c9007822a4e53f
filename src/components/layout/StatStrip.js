import { Fragment } from 'react';
import { View } from 'react-native';
import { createStyles, spacing } from '../../theme';
import { Touchable } from '../controls/Touchable';
import { Card } from './Card';
import { Text } from './Text';

export function StatStrip({ items }) {
  const styles = useStyles();
  return (
    <Card isPadded={false} style={styles.strip}>
      {items.map((item, index) => (
        <Fragment key={item.label}>
          {index > 0 && <View style={styles.separator} />}
          <StatCell {...item} />
        </Fragment>
      ))}
    </Card>
  );
}

function StatCell({ label, value, onPress }) {
  const styles = useStyles();
  const content = (
    <>
      <Text variant="heading" align="center" numberOfLines={2} style={styles.value}>
        {value}
      </Text>
      <Text variant="caption" color="textSecondary" align="center">
        {label}
      </Text>
    </>
  );
  if (onPress) {
    return (
      <Touchable label={`${value} ${label}`} onPress={onPress} style={styles.cell}>
        {content}
      </Touchable>
    );
  }
  return <View style={styles.cell}>{content}</View>;
}

const useStyles = createStyles((colors) => ({
  strip: { flexDirection: 'row' },
  // An automatic basis gives a long word the width that it needs to stay on one line.
  cell: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.sm,
  },
  value: { fontSize: 18, lineHeight: 24 },
  separator: { width: 1, marginVertical: spacing.md, backgroundColor: colors.border },
}));
