import { useTranslation } from 'react-i18next';
import { Button, Card, Sheet } from '../../../components';
import { usePlayerName } from '../../players/hooks/usePlayerName';
import { usePlayer } from '../../players/hooks/usePlayers';
import { useBlockMutation } from '../hooks/useBlocks';
import { FactList } from './FactList';

const EFFECT_ICONS = {
  hidden: 'eye-off-outline',
  follows: 'account-minus-outline',
  invitations: 'email-off-outline',
  silent: 'bell-off-outline',
};

export function BlockSheet({ isVisible, onClose, userId }) {
  const { t } = useTranslation();
  const getPlayerName = usePlayerName();
  const player = usePlayer(userId);
  const { mutate, isPending } = useBlockMutation();

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('safety.block.title', { name: getPlayerName(player) })}
      footer={
        <Button
          label={t('safety.block.confirm')}
          variant="danger"
          isBusy={isPending}
          onPress={() => mutate({ userId, isBlocked: true }, { onSuccess: onClose })}
        />
      }
    >
      <Card tone="inset">
        <FactList textKey="safety.block.effects" icons={EFFECT_ICONS} />
      </Card>
    </Sheet>
  );
}
