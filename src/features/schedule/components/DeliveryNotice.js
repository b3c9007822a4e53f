import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components';
import { PermissionNotice } from '../../notifications/components/PermissionNotice';
import { useNotificationPermission } from '../../notifications/hooks/useNotificationPermission';
import { useAreRemindersMuted } from '../hooks/useAreRemindersMuted';

/** Says why the phone would not display a reminder. Empty when it would. */
export function DeliveryNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const permission = useNotificationPermission();
  const areMuted = useAreRemindersMuted();

  if (areMuted) {
    return (
      <Notice
        tone="accent"
        icon="bell-off-outline"
        message={t('schedule.muted.message')}
        actionLabel={t('schedule.muted.action')}
        onAction={() => navigation.push('NotificationSettings')}
      />
    );
  }
  return permission.isMissing ? <PermissionNotice permission={permission} /> : null;
}
