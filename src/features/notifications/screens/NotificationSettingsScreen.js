import { NOTIFICATION_CATEGORIES } from '@rebond/functions/domain/notifications';
import { useTranslation } from 'react-i18next';
import { Header, QueryState, Screen, SwitchRow, Text } from '../../../components';
import { RowGroup } from '../../profile/components/RowGroup';
import { PermissionNotice } from '../components/PermissionNotice';
import { useNotificationPermission } from '../hooks/useNotificationPermission';
import {
  useCategoryMutation,
  useNotificationSettingsQuery,
} from '../hooks/useNotificationSettings';

const CATEGORY_ICONS = {
  invitations: 'tennis',
  results: 'check-decagram',
  tournaments: 'trophy',
  followers: 'account-plus',
  live: 'access-point',
  clubs: 'shield-home',
};

export function NotificationSettingsScreen() {
  const { t } = useTranslation();
  const permission = useNotificationPermission();
  const query = useNotificationSettingsQuery();
  const categoryMutation = useCategoryMutation();

  return (
    <Screen isScrollable header={<Header title={t('notifications.settings.title')} />}>
      {permission.isMissing && <PermissionNotice permission={permission} />}
      <QueryState query={query}>
        {({ mutedCategories }) => (
          <>
            <RowGroup title={t('notifications.settings.section')}>
              {NOTIFICATION_CATEGORIES.map((category) => (
                <SwitchRow
                  key={category}
                  icon={CATEGORY_ICONS[category]}
                  title={t(`notifications.categories.${category}.title`)}
                  subtitle={t(`notifications.categories.${category}.description`)}
                  value={!mutedCategories.includes(category)}
                  onChange={(isEnabled) => categoryMutation.mutate({ category, isEnabled })}
                />
              ))}
            </RowGroup>
            <Text variant="bodySmall" color="textSecondary">
              {t('notifications.settings.hint')}
            </Text>
          </>
        )}
      </QueryState>
    </Screen>
  );
}
