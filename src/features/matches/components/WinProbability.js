import { calculateWinProbability } from '@rebond/functions/domain/elo';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, ProgressBar, Row, Text } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';

/** `teams` are two `{ name, rating }`; the bar shows the chances of the first. */
export function WinProbability({ teams: [team, otherTeam] }) {
  const { t } = useTranslation();
  const { formatNumber, formatPercent } = useFormat();
  const percent = Math.round(100 * calculateWinProbability(team.rating, otherTeam.rating));

  function renderTeam({ name, rating }, teamPercent, align) {
    return (
      <Column gap={0} style={styles.team}>
        <Text variant="label" align={align}>
          {t('ranking.explanation.chance', { chance: formatPercent(teamPercent / 100) })}
        </Text>
        <Text variant="caption" color="textSecondary" align={align}>
          {name} · {formatNumber(Math.round(rating))}
        </Text>
      </Column>
    );
  }

  return (
    <Column gap={6}>
      <ProgressBar ratio={percent / 100} label={t('matches.points.chances', { name: team.name })} />
      <Row align="flex-start">
        {renderTeam(team, percent, 'left')}
        {renderTeam(otherTeam, 100 - percent, 'right')}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ team: { flex: 1 } });
