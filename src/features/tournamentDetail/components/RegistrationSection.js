import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../../api/useIsOnline';
import { Button, Column, Notice, SectionLabel, Skeleton, Text } from '../../../components';
import { useTournamentActions } from '../hooks/useTournamentActions';

/** The host that the link really opens: in `https://a.fr@b.fr`, it is `b.fr`. */
function getHost(url) {
  const [authority] = url.slice('https://'.length).split(/[/?#\\]/);
  return authority.replace(/^.*@/, '').replace(/^www\./, '');
}

function RegistrationInfo({ tournament: { registrationInfo, registrationUrl } }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (registrationInfo === undefined) {
    return isOnline ? (
      <Skeleton variant="rows" count={1} />
    ) : (
      <Text color="textSecondary">{t('tournamentDetail.offlineRegistrationInfo')}</Text>
    );
  }
  if (registrationInfo === '' && registrationUrl) {
    return null;
  }
  return (
    <Text selectable color="textSecondary">
      {registrationInfo || t('tournamentDetail.noRegistrationInfo')}
    </Text>
  );
}

export function RegistrationSection({ tournament }) {
  const { t } = useTranslation();
  const { openRegistration } = useTournamentActions(tournament);
  const { registrationUrl, isClubUnverified } = tournament;

  return (
    <Column>
      <SectionLabel title={t('tournamentDetail.registration')} />
      <RegistrationInfo tournament={tournament} />
      {isClubUnverified && (
        <Notice
          icon="shield-alert-outline"
          message={t('tournamentDetail.notices.unverifiedClub')}
        />
      )}
      {Boolean(registrationUrl) && (
        <Button
          label={t('tournamentDetail.register', { host: getHost(registrationUrl) })}
          icon="open-in-new"
          variant="secondary"
          onPress={openRegistration}
        />
      )}
    </Column>
  );
}
