import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Key, Row } from '../../../components';
import { spacing } from '../../../theme';
import { useStageLayout } from '../hooks/useStageLayout';

const VARIANTS = { A: 'accent', B: 'inverse' };

export function PointKeys({ teamNames, onPoint }) {
  const { t } = useTranslation();
  const { isLandscape, isCompact } = useStageLayout();
  const keys = Object.entries(VARIANTS).map(([team, variant]) => (
    <Key
      key={team}
      label={t('live.broadcaster.point')}
      caption={teamNames[team]}
      variant={variant}
      onPress={() => onPoint(team)}
      style={!isCompact && styles.tallKey}
    />
  ));
  return isLandscape ? (
    <Column style={styles.column}>{keys}</Column>
  ) : (
    <Row gap={spacing.md}>{keys}</Row>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, maxHeight: 176 },
  tallKey: { minHeight: 88 },
});
