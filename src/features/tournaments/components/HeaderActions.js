import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { IconButton, Row } from '../../../components';
import { spacing } from '../../../theme';
import { useCanPublishTournaments } from '../../tournamentEditor/hooks/useCanPublishTournaments';

/** Below this window width, at the default text size, three spaced buttons would truncate the title. */
const THREE_BUTTON_MIN_WIDTH = 375;

const PUBLISHER_ACTION = {
  routeName: 'MyTournaments',
  icon: 'clipboard-edit-outline',
  labelKey: 'tournamentEditor.mine.title',
};
const PLAYER_ACTIONS = [
  { routeName: 'Schedule', icon: 'calendar-month', labelKey: 'schedule.title' },
  { routeName: 'TournamentMap', icon: 'map-outline', labelKey: 'tournaments.list.openMap' },
];

export function HeaderActions() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canPublish = useCanPublishTournaments();
  const { width, fontScale } = useWindowDimensions();
  const isCompact = width / fontScale < THREE_BUTTON_MIN_WIDTH && canPublish;
  const actions = canPublish ? [PUBLISHER_ACTION, ...PLAYER_ACTIONS] : PLAYER_ACTIONS;

  return (
    <Row gap={isCompact ? 0 : spacing.sm} style={isCompact && styles.compact}>
      {actions.map(({ routeName, icon, labelKey }) => (
        <IconButton
          key={routeName}
          icon={icon}
          label={t(labelKey)}
          variant={isCompact ? 'plain' : 'inset'}
          onPress={() => navigation.push(routeName)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ compact: { marginHorizontal: -spacing.sm } });
