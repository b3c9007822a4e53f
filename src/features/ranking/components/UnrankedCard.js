import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Card, Column, IconCircle, Row, Text } from '../../../components';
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
        <IconCircle icon="chart-line" size={56} />
        <Column gap={spacing.xs} style={styles.texts}>
          <Text role="heading" variant="subheading">
            {t('ranking.unranked.title')}
          </Text>
          <Text variant="bodySmall" color="textSecondary">
            {t('ranking.unranked.message', { points: formatNumber(points) })}
          </Text>
        </Column>
      </Row>
      <Button label={t('ranking.unranked.action')} onPress={() => navigation.push('MatchEditor')} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.lg }, texts: { flex: 1 } });
