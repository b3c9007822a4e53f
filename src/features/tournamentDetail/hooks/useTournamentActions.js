import { createDeepLink, paths } from '@rebond/functions/domain/links';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../../components';
import { useServices } from '../../../services/ServicesProvider';
import { useFormatDateRange } from '../../tournaments/hooks/useFormatDateRange';

/** The actions that leave the app. Each shows its own failure. */
export function useTournamentActions(tournament) {
  const { t } = useTranslation();
  const { externalLinks, shareSheet } = useServices();
  const { showError } = useToast();
  const formatDateRange = useFormatDateRange();
  const { id, name, category, startDate, endDate, venueText, city, lat, lng } = tournament;

  function shareTournament() {
    const message = t('tournamentDetail.shareMessage', {
      name,
      category,
      dates: formatDateRange(startDate, endDate),
      venue: `${venueText}, ${city}`,
      link: createDeepLink(paths.tournament(id)),
    });
    return shareSheet.shareText(message).catch(showError);
  }

  return {
    shareTournament,
    openDirections: () => externalLinks.openDirections({ lat, lng }).catch(showError),
    openRegistration: () => externalLinks.openUrl(tournament.registrationUrl).catch(showError),
  };
}
