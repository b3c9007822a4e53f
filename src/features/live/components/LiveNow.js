import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column } from '../../../components';
import { spacing } from '../../../theme';
import { useBroadcasts } from '../hooks/useBroadcasts';
import { useFollowedSessions } from '../hooks/useFollowedSessions';
import { LiveCard } from './LiveCard';

const COLLAPSED_CARD_COUNT = 2;

/** Home's live cards: the broadcasts of this phone, then those of followed players. */
export function LiveNow() {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const { broadcasts } = useBroadcasts({ subscribed: useIsFocused() });
  const sessions = [
    ...broadcasts.filter(({ status }) => status === 'live'),
    ...useFollowedSessions(),
  ];
  const shownSessions = isExpanded ? sessions : sessions.slice(0, COLLAPSED_CARD_COUNT);
  const hiddenCount = sessions.length - shownSessions.length;

  if (sessions.length === 0) {
    return null;
  }
  return (
    <Column gap={spacing.md}>
      {shownSessions.map((session) => (
        <LiveCard key={session.channelName} session={session} />
      ))}
      {hiddenCount > 0 && (
        <Button
          size="small"
          variant="secondary"
          label={t('live.card.more', { count: hiddenCount })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Column>
  );
}
