import { createDeepLink, paths } from '@rebond/functions/domain/links';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../../components';
import { useServices } from '../../../services/ServicesProvider';

export function useShareProfile({ id, displayName }) {
  const { t } = useTranslation();
  const { shareSheet } = useServices();
  const { showError } = useToast();
  const link = createDeepLink(paths.player(id));
  return () =>
    shareSheet.shareText(t('profile.shareMessage', { name: displayName, link })).catch(showError);
}
