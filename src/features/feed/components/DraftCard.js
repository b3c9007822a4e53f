import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useErrorMessage } from '../../../api/useErrorMessage';
import { useIsOnline } from '../../../api/useIsOnline';
import { Button, Card, IconCircle, ProgressBar, Row, Text, useDialog } from '../../../components';
import { createStyles, radii, spacing } from '../../../theme';
import { useActiveUpload } from '../hooks/useActiveUpload';
import { useDrafts } from '../hooks/useDrafts';
import { Media } from './Media';

const THUMBNAIL_SIZE = 48;

/** A post that is being sent, is waiting for the network, or has failed. */
export function DraftCard({ draft }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const { activeUpload } = useActiveUpload();
  const isActive = activeUpload?.draftId === draft.id;
  const hasFailed = Boolean(draft.errorReason);
  const isSending = !hasFailed && (isActive || isOnline);
  const pendingTitle = t(isSending ? 'feed.drafts.sending' : 'feed.drafts.waiting');
  const detail = hasFailed ? getErrorMessage({ reason: draft.errorReason }) : draft.caption;

  return (
    <Card style={styles.card}>
      <Row gap={spacing.md}>
        {draft.file ? (
          <View style={styles.thumbnail}>
            <Media uri={draft.file.uri} mediaType={draft.file.mediaType} isPaused isMuted />
          </View>
        ) : (
          <IconCircle icon="text" size={THUMBNAIL_SIZE} />
        )}
        <View accessible aria-live="polite" style={styles.fill}>
          <Text variant="bodyStrong" color={hasFailed ? 'error' : 'text'}>
            {hasFailed ? t('feed.drafts.failed', { context: draft.kind }) : pendingTitle}
          </Text>
          {Boolean(detail) && (
            <Text variant="bodySmall" color="textSecondary" numberOfLines={2}>
              {detail}
            </Text>
          )}
        </View>
      </Row>
      {isSending ? (
        <ProgressBar ratio={isActive ? activeUpload.ratio : 0} label={pendingTitle} />
      ) : (
        <DraftActions draft={draft} />
      )}
    </Card>
  );
}

function DraftActions({ draft }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { confirm } = useDialog();
  const { retryDraft, discardDraft } = useDrafts();

  async function confirmAndDiscard() {
    const isConfirmed = await confirm({
      title: t('feed.drafts.discardTitle'),
      message: t('feed.drafts.discardMessage'),
      confirmLabel: t('feed.drafts.discard'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await discardDraft(draft);
    }
  }

  return (
    <Row>
      <Button
        label={t('feed.drafts.discard')}
        variant="secondary"
        size="small"
        onPress={confirmAndDiscard}
        style={styles.fill}
      />
      {Boolean(draft.errorReason) && (
        <Button
          label={t('common.retry')}
          size="small"
          onPress={() => retryDraft(draft)}
          style={styles.fill}
        />
      )}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  card: { gap: spacing.md, padding: spacing.md },
  fill: { flex: 1 },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderRadius: radii.sm,
    overflow: 'hidden',
    backgroundColor: colors.inset,
  },
}));
