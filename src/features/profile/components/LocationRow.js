import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, ListRow } from '../../../components';
import { useLocationActions } from '../hooks/useLocationActions';

export function LocationRow() {
  const { t } = useTranslation();
  const { isSharingLocation, shareLocation, removeLocation } = useLocationActions();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const actions = isSharingLocation
    ? [
        { label: t('profile.location.update'), icon: 'crosshairs-gps', onPress: shareLocation },
        {
          label: t('profile.location.remove'),
          icon: 'map-marker-off',
          isDestructive: true,
          onPress: removeLocation,
        },
      ]
    : [{ label: t('profile.location.share'), icon: 'crosshairs-gps', onPress: shareLocation }];

  return (
    <>
      <ListRow
        icon="map-marker"
        title={t('profile.location.title')}
        subtitle={t(isSharingLocation ? 'profile.location.shared' : 'profile.location.notShared')}
        onPress={() => setIsSheetVisible(true)}
      />
      <ActionSheet
        isVisible={isSheetVisible}
        title={t('profile.location.title')}
        actions={actions}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
