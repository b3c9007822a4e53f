import { MIN_POINTS } from '@rebond/functions/domain/elo';
import { simulateChange } from '@rebond/functions/domain/ranking/explanation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, IconButton, Row, SegmentedControl, Text } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { spacing } from '../../../theme';
import { useCurrentPlayer } from '../../players/hooks/useCurrentPlayer';
import { PointsExplanation } from './PointsExplanation';

const POINTS_STEP = 50;

function PointsStepper({ name, points, onChange }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  return (
    <Row gap={spacing.xs}>
      <Text variant="label" style={styles.name}>
        {name}
      </Text>
      <IconButton
        icon="minus"
        label={t('ranking.simulator.decrease', { name })}
        disabled={points === MIN_POINTS}
        onPress={() => onChange(Math.max(MIN_POINTS, points - POINTS_STEP))}
      />
      <Text aria-live="polite" variant="subheading" align="center" style={styles.points}>
        {formatNumber(points)}
      </Text>
      <IconButton
        icon="plus"
        label={t('ranking.simulator.increase', { name })}
        onPress={() => onChange(points + POINTS_STEP)}
      />
    </Row>
  );
}

export function PointsSimulator() {
  const { t } = useTranslation();
  const { points: ownPoints } = useCurrentPlayer();
  const [isWin, setIsWin] = useState(true);
  const [pointsByRole, setPointsByRole] = useState({
    self: ownPoints,
    partner: ownPoints,
    firstOpponent: ownPoints,
    secondOpponent: ownPoints,
  });

  return (
    <>
      <Card style={styles.card}>
        {Object.entries(pointsByRole).map(([role, points]) => (
          <PointsStepper
            key={role}
            name={t(`ranking.simulator.roles.${role}`)}
            points={points}
            onChange={(nextPoints) => setPointsByRole({ ...pointsByRole, [role]: nextPoints })}
          />
        ))}
      </Card>
      <SegmentedControl
        options={[
          { value: true, label: t('ranking.simulator.win') },
          { value: false, label: t('ranking.simulator.loss') },
        ]}
        value={isWin}
        onChange={setIsWin}
      />
      <PointsExplanation change={simulateChange(pointsByRole, isWin)} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, paddingVertical: spacing.md },
  name: { flex: 1 },
  points: { flexShrink: 0, minWidth: 60 },
});
