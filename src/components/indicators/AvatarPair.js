import { View } from 'react-native';
import { createStyles, radii } from '../../theme';
import { Avatar } from './Avatar';

const OUTLINE_WIDTH = 2;

export function AvatarPair({ avatars: [firstAvatar, secondAvatar], size = 28 }) {
  const styles = useStyles();
  return (
    <View style={styles.pair}>
      <Avatar {...firstAvatar} size={size} />
      {secondAvatar && (
        <View style={styles.outline}>
          <Avatar {...secondAvatar} size={size} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  pair: { flexDirection: 'row', alignItems: 'center' },
  outline: {
    margin: -OUTLINE_WIDTH,
    marginLeft: -7,
    padding: OUTLINE_WIDTH,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
}));
