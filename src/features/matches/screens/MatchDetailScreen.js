import { useRoute } from '@react-navigation/native';
import { getMatchWinner } from '@rebond/functions/domain/score';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAccount } from '../../../api/AccountProvider';
import { Button, Card, Row, Screen } from '../../../components';
import { spacing } from '../../../theme';
import { MatchLiveCard } from '../../live/components/MatchLiveCard';
import { DisputeSheet } from '../components/detail/DisputeSheet';
import { getFooterButtons } from '../components/detail/getFooterButtons';
import { MatchHeader } from '../components/detail/MatchHeader';
import { MatchNotices } from '../components/detail/MatchNotices';
import { ParticipantList } from '../components/detail/ParticipantList';
import { PointsCard } from '../components/detail/PointsCard';
import { MatchFallbackScreen } from '../components/MatchFallbackScreen';
import { RefusedScoreCard } from '../components/RefusedScoreCard';
import { Scoreboard } from '../components/Scoreboard';
import { useMatchActions } from '../hooks/useMatchActions';
import { useMatchQuery } from '../hooks/useMatchQuery';
import { useScoreQueue } from '../hooks/useScoreQueue';
import { getLatestEntry } from '../scoreQueue';

function FooterButtons({ buttons }) {
  const { t } = useTranslation();
  return (
    <Row gap={spacing.md} align="stretch">
      {buttons.map(({ name, onPress }, index) => {
        const isMain = index === buttons.length - 1;
        return (
          <Button
            key={name}
            variant={isMain ? 'primary' : 'secondary'}
            label={t(`matches.actions.${name}`)}
            onPress={onPress}
            style={isMain ? styles.mainButton : styles.otherButton}
          />
        );
      })}
    </Row>
  );
}

function MatchDetail({ match, queuedEntry }) {
  const { userId } = useAccount();
  const actions = useMatchActions(match);
  // The sheet closes if another result is submitted, so a dispute never lands on an unseen score.
  const [disputedVersion, setDisputedVersion] = useState(null);
  const onDispute = () => setDisputedVersion(match.submissionVersion);
  const buttons = getFooterButtons({ match, userId, queuedEntry, actions, onDispute });
  const { sets } = queuedEntry && !queuedEntry.failureReason ? queuedEntry : match;
  const isCancelled = match.state === 'cancelled';

  return (
    <Screen
      isScrollable
      header={<MatchHeader match={match} actions={actions} />}
      footer={buttons.length > 0 && <FooterButtons buttons={buttons} />}
    >
      <Card>
        <Scoreboard {...match} sets={sets} winner={getMatchWinner(sets)} size="large" />
      </Card>
      <MatchNotices match={match} queuedEntry={queuedEntry} actions={actions} />
      <MatchLiveCard match={match} />
      {!isCancelled && <PointsCard match={{ ...match, winner: getMatchWinner(sets) }} />}
      {!isCancelled && <ParticipantList match={match} actions={actions} />}
      <DisputeSheet
        isVisible={actions.can('vote') && disputedVersion === match.submissionVersion}
        onDispute={actions.disputeResult}
        onClose={() => setDisputedVersion(null)}
      />
    </Screen>
  );
}

export function MatchDetailScreen() {
  const { t } = useTranslation();
  const { matchId } = useRoute().params ?? {};
  const query = useMatchQuery(matchId);
  const queuedEntry = getLatestEntry(useScoreQueue().queue, matchId);

  if (!query.data) {
    return (
      <MatchFallbackScreen query={query} title={t('matches.detail.title')}>
        {Boolean(queuedEntry?.failureReason) && <RefusedScoreCard entry={queuedEntry} />}
      </MatchFallbackScreen>
    );
  }
  return <MatchDetail match={query.data} queuedEntry={queuedEntry} />;
}

const styles = StyleSheet.create({ mainButton: { flex: 1 }, otherButton: { minWidth: '32%' } });
