import { useTranslation } from 'react-i18next';
import { Column, IconButton } from '../../../components';
import { createStyles } from '../../../theme';

/** A round button that stands out over the map. */
export function MapButton(props) {
  return <IconButton style={useStyles().button} {...props} />;
}

/** Calls `onScale` with the factor by which the viewport grows. */
export function ZoomButtons({ onScale, style }) {
  const { t } = useTranslation();
  return (
    <Column style={style}>
      <MapButton icon="plus" label={t('tournamentMap.zoomIn')} onPress={() => onScale(0.4)} />
      <MapButton icon="minus" label={t('tournamentMap.zoomOut')} onPress={() => onScale(2.5)} />
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  button: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.card },
}));
