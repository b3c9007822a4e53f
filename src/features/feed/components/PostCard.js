import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Card, Column, Icon, IconButton, Row, Text, Touchable } from '../../../components';
import { createStyles, radii, spacing } from '../../../theme';
import { AuthorLink } from './AuthorLink';
import { LinkedMatch } from './LinkedMatch';
import { Media } from './Media';
import { ReactionBar } from './ReactionBar';

const KIND_BADGES = {
  announcement: { icon: 'bullhorn', tone: 'accent' },
  news: { icon: 'newspaper-variant-outline', tone: 'neutral' },
};
const MAX_HEADLINE_LENGTH = 90;

export const PostCard = memo(function PostCardContent({ post, isPlaying, onOpenMenu }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { kind, caption, mediaUrl, matchId } = post;
  const isHeadline = !mediaUrl && !matchId && caption.length <= MAX_HEADLINE_LENGTH;

  return (
    <Card isPadded={false} role="article">
      <Row gap={0} style={styles.header}>
        <AuthorLink post={post} />
        <IconButton
          icon="dots-horizontal"
          variant="plain"
          label={t('common.more')}
          onPress={() => onOpenMenu(post)}
        />
      </Row>
      {Boolean(mediaUrl) && <PostMedia post={post} isPlaying={isPlaying} />}
      <Column gap={spacing.md} style={styles.body}>
        {kind in KIND_BADGES && <Badge label={t(`feed.kinds.${kind}`)} {...KIND_BADGES[kind]} />}
        {Boolean(caption) && <Text variant={isHeadline ? 'subheading' : 'body'}>{caption}</Text>}
        {Boolean(matchId) && <LinkedMatch matchId={matchId} />}
        <ReactionBar post={post} />
      </Column>
    </Card>
  );
});

function PostMedia({ post: { mediaUrl, mediaType }, isPlaying }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();

  return (
    <Touchable
      label={t(`feed.media.open.${mediaType}`)}
      onPress={() => navigation.push('MediaViewer', { mediaUrl, mediaType })}
      style={styles.media}
    >
      <Media uri={mediaUrl} mediaType={mediaType} isPaused={!isPlaying} isMuted isLooping />
      {mediaType === 'video' && (
        <View style={styles.videoMark}>
          <Icon name={isPlaying ? 'volume-off' : 'play'} size={18} color="onMedia" />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  header: { padding: spacing.md, paddingRight: spacing.xs },
  body: { padding: spacing.md, paddingTop: 0 },
  media: { aspectRatio: 4 / 3, marginBottom: spacing.md, backgroundColor: colors.inset },
  videoMark: {
    position: 'absolute',
    right: spacing.md,
    bottom: spacing.md,
    padding: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.mediaOverlay,
  },
}));
