import {
  createNotificationMessage,
  NOTIFICATION_TYPES,
} from '@rebond/functions/domain/notifications';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconCircle, Row, Text, Touchable } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { createStyles, radii, spacing } from '../../../theme';
import { PlayerAvatar } from '../../players/components/PlayerAvatar';
import { usePlayerName } from '../../players/hooks/usePlayerName';
import { usePlayer } from '../../players/hooks/usePlayers';

const PICTURE_SIZE = 44;

function NotificationPicture({ actor, icon, isRead }) {
  const styles = useStyles();
  if (!actor) {
    return <IconCircle icon={icon} tone={isRead ? 'accent' : 'solid'} size={PICTURE_SIZE} />;
  }
  return (
    <View>
      <PlayerAvatar player={actor} size={PICTURE_SIZE} />
      <View style={[styles.iconBadge, !isRead && styles.unread]}>
        <IconCircle icon={icon} tone="solid" size={20} />
      </View>
    </View>
  );
}

export function NotificationRow({ notification, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { language, formatDate } = useFormat();
  const getPlayerName = usePlayerName();
  const { type, actorId, isRead, createdAt } = notification;
  const actor = usePlayer(actorId);
  const { title, body } = createNotificationMessage(notification, {
    language,
    actor: actor && { displayName: getPlayerName(actor) },
  });
  const time = formatDate(createdAt, 'time');

  return (
    <Touchable
      label={t(isRead ? 'notifications.row' : 'notifications.unreadRow', { title, body, time })}
      onPress={onPress}
      style={[styles.row, !isRead && styles.unread]}
    >
      <NotificationPicture actor={actor} icon={NOTIFICATION_TYPES[type].icon} isRead={isRead} />
      <View style={styles.texts}>
        <Row align="flex-start" justify="space-between">
          <Text variant="bodyStrong">{title}</Text>
          <Row gap={6} style={styles.time}>
            <Text variant="caption" color="textSecondary">
              {time}
            </Text>
            {!isRead && <View style={styles.dot} />}
          </Row>
        </Row>
        <Text variant="bodySmall" color={isRead ? 'textSecondary' : 'text'}>
          {body}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.lg,
    marginHorizontal: -spacing.sm,
    paddingVertical: spacing.md,
    paddingLeft: spacing.sm,
    paddingRight: spacing.md,
    borderRadius: radii.md,
  },
  unread: { backgroundColor: colors.accentTint },
  iconBadge: {
    position: 'absolute',
    right: -8,
    bottom: -8,
    padding: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.background,
  },
  texts: { flex: 1, gap: 2 },
  time: { paddingTop: 3 },
  dot: { width: 8, height: 8, borderRadius: radii.pill, backgroundColor: colors.accentText },
}));
