import { createDeepLink, paths } from '@rebond/functions/domain/links';
import { isThisYear } from 'date-fns/isThisYear';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActionSheet,
  Badge,
  HeroHeader,
  IconButton,
  Row,
  Text,
  useToast,
} from '../../../../components';
import { useFormat } from '../../../../i18n/useFormat';
import { useServices } from '../../../../services/ServicesProvider';
import { ResultShareSheet } from './ResultShareSheet';

const SCOREBOARD_OVERLAP = 40;

/** The action, its handler in `useMatchActions`, and its icon. */
const MENU_ITEMS = [
  { action: 'edit', handler: 'openEditor', icon: 'pencil' },
  { action: 'leave', handler: 'leaveMatch', icon: 'exit-run', isDestructive: true },
  { action: 'cancel', handler: 'cancelMatch', icon: 'calendar-remove', isDestructive: true },
  {
    action: 'requestCancellation',
    handler: 'requestCancellation',
    icon: 'calendar-remove',
    isDestructive: true,
  },
  { action: 'delete', handler: 'deleteMatch', icon: 'delete', isDestructive: true },
];

export function MatchHeader({ match, actions }) {
  const { t } = useTranslation();
  const { formatDate, formatLevel } = useFormat();
  const { shareSheet } = useServices();
  const { showError } = useToast();
  const [visibleSheet, setVisibleSheet] = useState(null);
  const closeSheet = () => setVisibleSheet(null);
  const isValidated = match.state === 'validated';
  const needsYear = isValidated && !isThisYear(match.scheduledAt);
  const dateText = formatDate(match.scheduledAt, needsYear ? 'dateYear' : 'weekdayDateTime');
  const stateText = match.openSlot
    ? t('matches.detail.openToLevel', { level: formatLevel(match.level) })
    : t(`matches.states.${match.state}`);
  const menuActions = MENU_ITEMS.filter(({ action }) => actions.can(action)).map(
    ({ action, handler, ...item }) => ({
      ...item,
      label: t(`matches.actions.${action}`),
      onPress: actions[handler],
    }),
  );

  function shareOpenMatch() {
    const message = t('matches.share.openMatch', {
      date: dateText,
      venue: match.venueText,
      link: createDeepLink(paths.match(match.id)),
    });
    return shareSheet.shareText(message).catch(showError);
  }

  const buttons = (
    <>
      {(isValidated || match.openSlot) && (
        <IconButton
          icon="share-variant"
          variant="onAccent"
          label={t('common.share')}
          onPress={isValidated ? () => setVisibleSheet('result') : shareOpenMatch}
        />
      )}
      {menuActions.length > 0 && (
        <IconButton
          icon="dots-horizontal"
          variant="onAccent"
          label={t('common.more')}
          onPress={() => setVisibleSheet('menu')}
        />
      )}
    </>
  );

  return (
    <>
      <HeroHeader title={t('matches.detail.title')} actions={buttons} overlap={SCOREBOARD_OVERLAP}>
        <Row wrap gap={6}>
          <Badge tone="onAccentSolid" label={stateText} />
          {match.goldenPoint && (
            <Badge tone="onAccent" icon="star-four-points" label={t('matches.goldenPoint')} />
          )}
        </Row>
        <Text variant="title" color="onAccent" numberOfLines={2}>
          {match.venueText}
        </Text>
        <Text variant="bodySmall" color="onAccent">
          {dateText} · {t('matches.bestOfThree')}
        </Text>
      </HeroHeader>
      <ActionSheet
        isVisible={visibleSheet === 'menu'}
        title={t('matches.detail.menuTitle')}
        actions={menuActions}
        onClose={closeSheet}
      />
      <ResultShareSheet match={match} isVisible={visibleSheet === 'result'} onClose={closeSheet} />
    </>
  );
}
