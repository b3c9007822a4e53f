import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components';

const STATUS_ICONS = {
  archived: 'archive',
  verified: 'check-decagram',
  unverified: 'help-circle-outline',
};

export function getClubStatus({ isArchived, isVerified }) {
  if (isArchived) {
    return 'archived';
  }
  return isVerified ? 'verified' : 'unverified';
}

export function ClubStatusBadge({ club, isOnMedia }) {
  const { t } = useTranslation();
  const status = getClubStatus(club);
  const [verifiedTone, otherTone] = isOnMedia ? ['solid', 'onMedia'] : ['accent', 'neutral'];
  return (
    <Badge
      label={t(`clubs.status.${status}`)}
      icon={STATUS_ICONS[status]}
      tone={status === 'verified' ? verifiedTone : otherTone}
    />
  );
}
