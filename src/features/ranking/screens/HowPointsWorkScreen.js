import { INITIAL_POINTS, K_FACTOR, MIN_POINTS } from '@rebond/functions/domain/elo';
import { EVEN_MATCH_DELTA } from '@rebond/functions/domain/ranking/explanation';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Card,
  Column,
  Header,
  IconCircle,
  Row,
  Screen,
  SectionLabel,
  Text,
} from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { spacing } from '../../../theme';
import { PointsSimulator } from '../components/PointsSimulator';

const RULE_ICONS = {
  start: 'flag-checkered',
  teams: 'account-multiple',
  exchange: 'swap-vertical',
  validation: 'check-decagram',
  floor: 'shield-check',
  ties: 'podium',
};

export function HowPointsWorkScreen() {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const values = {
    initialPoints: formatNumber(INITIAL_POINTS),
    evenPoints: EVEN_MATCH_DELTA,
    maxPoints: K_FACTOR,
    minimum: MIN_POINTS,
  };

  return (
    <Screen isScrollable header={<Header title={t('ranking.rules.title')} />}>
      <Text color="textSecondary">{t('ranking.rules.introduction')}</Text>
      <SectionLabel title={t('ranking.simulator.title')} />
      <PointsSimulator />
      <SectionLabel title={t('ranking.rules.listTitle')} />
      <Card style={styles.rules}>
        {Object.entries(RULE_ICONS).map(([name, icon]) => (
          <Row key={name} accessible align="flex-start" gap={spacing.md}>
            <IconCircle icon={icon} />
            <Column gap={2} style={styles.texts}>
              <Text variant="bodyStrong">{t(`ranking.rules.${name}.title`, values)}</Text>
              <Text variant="bodySmall" color="textSecondary">
                {t(`ranking.rules.${name}.text`, values)}
              </Text>
            </Column>
          </Row>
        ))}
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({ rules: { gap: spacing.lg }, texts: { flex: 1 } });
