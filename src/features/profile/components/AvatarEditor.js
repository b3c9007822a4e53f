import { useTranslation } from 'react-i18next';
import { Button, Column, ProgressBar, Row, useDialog } from '../../../components';
import { spacing } from '../../../theme';
import { PlayerAvatar } from '../../players/components/PlayerAvatar';
import { useCurrentPlayer } from '../../players/hooks/useCurrentPlayer';
import { useAvatar } from '../hooks/useAvatar';

export function AvatarEditor() {
  const { t } = useTranslation();
  const { confirm } = useDialog();
  const player = useCurrentPlayer();
  const { isAvailable, isUploading, isBusy, progress, changeAvatar, removeAvatar } = useAvatar();

  async function confirmRemoval() {
    const isConfirmed = await confirm({
      title: t('profile.edit.removePhotoTitle'),
      confirmLabel: t('profile.edit.removePhoto'),
      isDestructive: true,
    });
    if (isConfirmed) {
      removeAvatar();
    }
  }

  if (!isAvailable) {
    return null;
  }
  return (
    <Column gap={spacing.md}>
      <Row justify="center">
        <PlayerAvatar player={player} size={104} ring="accent" />
      </Row>
      <Row justify="center" wrap>
        <Button
          label={t(player.avatarUrl ? 'profile.edit.changePhoto' : 'profile.edit.addPhoto')}
          icon="camera"
          variant="secondary"
          size="small"
          isBusy={isBusy}
          onPress={changeAvatar}
        />
        {Boolean(player.avatarUrl) && (
          <Button
            label={t('profile.edit.removePhoto')}
            variant="ghost"
            size="small"
            disabled={isBusy}
            onPress={confirmRemoval}
          />
        )}
      </Row>
      {isUploading && <ProgressBar ratio={progress} label={t('profile.edit.uploading')} />}
    </Column>
  );
}
