import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Card, IconCircle, Row, Text } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { spacing } from '../../../theme';
import { useCurrentPlayer } from '../../players/hooks/useCurrentPlayer';

export function UnrankedCard() {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const navigation = useNavigation();
  const { points } = useCurrentPlayer();

  return (
    <Card style={styles.card}>
      <Row gap={spacing.md}>
        <IconCircle icon="chart-line" size={48} />
        <Text role="heading" variant="subheading" style={styles.title}>
          {t('ranking.unranked.title')}
        </Text>
      </Row>
      <Text variant="bodySmall" color="textSecondary">
        {t('ranking.unranked.message', { points: formatNumber(points) })}
      </Text>
      <Button label={t('ranking.unranked.action')} onPress={() => navigation.push('MatchEditor')} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md }, title: { flex: 1 } });
