import { LEVELS } from '@rebond/functions/domain/profile';
import { useTranslation } from 'react-i18next';
import { EmptyState, Notice, PagedList, SectionLabel, Text } from '../../../components';
import { useCurrentPlayer } from '../../players/hooks/useCurrentPlayer';
import { useLocationActions } from '../hooks/useLocationActions';
import { usePartners } from '../hooks/usePartners';
import { useShareProfile } from '../hooks/useShareProfile';
import { PartnerCard } from './PartnerCard';
import { PartnerFilters } from './PartnerFilters';

const WIDEST_FILTERS = { minLevel: LEVELS[0], maxLevel: LEVELS.at(-1), side: null };

function NoPartners({ filters, onChangeFilters }) {
  const { t } = useTranslation();
  const shareOwnProfile = useShareProfile(useCurrentPlayer());
  const isWidest = Object.entries(WIDEST_FILTERS).every(([name, value]) => filters[name] === value);
  const stateName = isWidest ? 'emptyRegion' : 'noMatch';
  return (
    <EmptyState
      icon="account-search"
      title={t(`profile.partners.${stateName}.title`)}
      message={t(`profile.partners.${stateName}.message`)}
      actionLabel={t(`profile.partners.${stateName}.action`)}
      onAction={isWidest ? shareOwnProfile : () => onChangeFilters(WIDEST_FILTERS)}
    />
  );
}

export function PartnerList({ filters, defaultRange, onChangeFilters }) {
  const { t } = useTranslation();
  const { isSharingLocation, shareLocation } = useLocationActions();
  const { region } = useCurrentPlayer();
  const { query, players } = usePartners(filters);

  const header = (
    <>
      <PartnerFilters filters={filters} defaultRange={defaultRange} onChange={onChangeFilters} />
      {!isSharingLocation && (
        <Notice
          tone="accent"
          icon="map-marker-radius"
          title={t('profile.partners.locationTitle')}
          message={t('profile.partners.locationMessage')}
          actionLabel={t('profile.location.share')}
          onAction={shareLocation}
        />
      )}
      {players.length > 0 && (
        <SectionLabel
          title={t(isSharingLocation ? 'profile.partners.nearest' : 'profile.partners.mostActive')}
          trailing={
            <Text variant="caption" color="textSecondary" align="right">
              {region}
            </Text>
          }
        />
      )}
    </>
  );

  return (
    <PagedList
      query={query}
      items={players}
      renderItem={({ item }) => <PartnerCard player={item} />}
      skeleton="cards"
      header={header}
      empty={<NoPartners filters={filters} onChangeFilters={onChangeFilters} />}
    />
  );
}
