import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Button, IconButton, Row } from '../../../components';
import { useScheduleEntry } from '../../schedule/hooks/useSchedule';
import { useTournamentActions } from '../hooks/useTournamentActions';

// Below this width, at the default text size, the two labels do not fit side by side.
const TWO_LABEL_WIDTH = 375;

export function DetailFooter({ tournament, isOpen, reminder }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const { entry, addEntry, removeEntry } = useScheduleEntry(tournament.id);
  const { openDirections } = useTournamentActions(tournament);
  const removeButton = (
    <Button
      label={t('schedule.remove')}
      variant="secondary"
      style={styles.main}
      onPress={removeEntry}
    />
  );

  if (!isOpen) {
    return entry ? (
      <Row>{removeButton}</Row>
    ) : (
      <Button
        label={t('tournamentDetail.findOthers')}
        onPress={() => navigation.popTo('Tabs', { screen: 'Tournaments' })}
      />
    );
  }

  const directionsProps = {
    label: t('tournamentDetail.directions'),
    icon: 'directions',
    onPress: openDirections,
  };
  return (
    <Row>
      {width / fontScale < TWO_LABEL_WIDTH ? (
        <IconButton {...directionsProps} />
      ) : (
        <Button {...directionsProps} variant="secondary" />
      )}
      {entry ? (
        removeButton
      ) : (
        <Button label={t('schedule.add')} style={styles.main} onPress={() => addEntry(reminder)} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ main: { flex: 1 } });
