import { useTranslation } from 'react-i18next';
import { Notice, useToast } from '../../../components';
import { useServices } from '../../../services/ServicesProvider';

/** Offers the way to turn notifications on. `permission` comes from `useNotificationPermission`. */
export function PermissionNotice({ permission: { status, requestPermission } }) {
  const { t } = useTranslation();
  const { externalLinks } = useServices();
  const { showError } = useToast();
  const enable = status === 'refused' ? externalLinks.openSettings : requestPermission;

  return (
    <Notice
      tone="accent"
      icon="bell-off-outline"
      title={t(`notifications.permission.${status}.title`)}
      message={t(`notifications.permission.${status}.message`)}
      actionLabel={t(`notifications.permission.${status}.action`)}
      onAction={() => enable().catch(showError)}
    />
  );
}
