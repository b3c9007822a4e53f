import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components';
import { useUnreadNotifications } from '../hooks/useUnreadNotifications';

const MAX_ANNOUNCED_COUNT = 9;

export function InboxButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unreadCount = useUnreadNotifications().length;
  const label =
    unreadCount > MAX_ANNOUNCED_COUNT
      ? t('notifications.buttonWithMany', { limit: MAX_ANNOUNCED_COUNT })
      : t('notifications.button', { count: unreadCount });

  return (
    <IconButton
      icon="bell-outline"
      label={label}
      badgeCount={unreadCount}
      onPress={() => navigation.push('Notifications')}
    />
  );
}
