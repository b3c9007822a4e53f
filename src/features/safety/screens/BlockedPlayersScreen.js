import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  Header,
  Notice,
  PagedList,
  Screen,
  useDialog,
} from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { PlayerRow } from '../../players/components/PlayerRow';
import { usePlayerName } from '../../players/hooks/usePlayerName';
import { usePlayer } from '../../players/hooks/usePlayers';
import { useBlockMutation, useBlocks } from '../hooks/useBlocks';

function BlockedPlayerRow({ block }) {
  const { t } = useTranslation();
  const { confirm } = useDialog();
  const { formatDate } = useFormat();
  const player = usePlayer(block.blockedId);
  const name = usePlayerName()(player);
  const { mutate, isPending } = useBlockMutation();

  async function confirmUnblock() {
    const isConfirmed = await confirm({
      title: t('safety.blocked.unblockTitle', { name }),
      message: t('safety.blocked.unblockMessage'),
      confirmLabel: t('safety.blocked.unblock'),
    });
    if (isConfirmed) {
      mutate({ userId: block.blockedId, isBlocked: false });
    }
  }

  return (
    <PlayerRow
      player={player}
      subtitle={t('safety.blocked.since', { date: formatDate(block.createdAt, 'dateYear') })}
      trailing={
        <Button
          label={t('safety.blocked.unblock')}
          accessibilityLabel={t('safety.blocked.unblockPlayer', { name })}
          variant="secondary"
          size="small"
          isBusy={isPending}
          onPress={confirmUnblock}
        />
      }
    />
  );
}

export function BlockedPlayersScreen() {
  const { t } = useTranslation();
  const { query, items } = useBlocks();

  return (
    <Screen header={<Header title={t('safety.blocked.title')} />}>
      <PagedList
        query={query}
        items={items}
        gap={0}
        skeleton="rows"
        header={
          items.length > 0 && <Notice icon="eye-off" message={t('safety.blocked.explanation')} />
        }
        renderItem={({ item }) => <BlockedPlayerRow key={item.id} block={item} />}
        empty={
          <EmptyState
            icon="shield-check"
            title={t('safety.blocked.emptyTitle')}
            message={t('safety.blocked.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
