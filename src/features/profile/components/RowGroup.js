import { Children, Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Divider, SectionLabel } from '../../../components';
import { spacing } from '../../../theme';

/** A card of settings rows, with a divider between them. */
export function RowGroup({ title, children }) {
  return (
    <>
      {Boolean(title) && <SectionLabel title={title} />}
      <Card isPadded={false} style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
});
