import { View } from 'react-native';
import { createStyles } from '../../theme';

export function Divider({ style }) {
  const styles = useStyles();
  return <View style={[styles.divider, style]} />;
}

const useStyles = createStyles((colors) => ({
  divider: { height: 1, backgroundColor: colors.border },
}));
