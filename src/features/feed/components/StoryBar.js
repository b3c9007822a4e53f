import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { Avatar, Icon, Row, Text, Touchable } from '../../../components';
import { createStyles, GUTTER, radii, spacing } from '../../../theme';
import { useFollowedSessions } from '../../live/hooks/useFollowedSessions';
import { PlayerAvatar } from '../../players/components/PlayerAvatar';
import { useCurrentPlayer } from '../../players/hooks/useCurrentPlayer';
import { useAuthor } from '../hooks/useAuthor';
import { useOpenStoryEditor } from '../hooks/useOpenStoryEditor';
import { useStories } from '../hooks/useStories';

const AVATAR_SIZE = 62;

export function StoryBar() {
  const styles = useStyles();
  const { storyGroups } = useStories();
  const liveSessions = useFollowedSessions();
  const ownGroup = storyGroups.find(({ isOwn }) => isOwn);

  return (
    <FlatList
      horizontal
      data={storyGroups.filter(({ isOwn }) => !isOwn)}
      renderItem={({ item }) => <StoryGroupButton group={item} />}
      ListHeaderComponent={
        <Row gap={0}>
          {ownGroup ? <StoryGroupButton group={ownGroup} /> : <AddStoryButton />}
          {liveSessions.map((session) => (
            <LiveSessionButton key={session.channelName} session={session} />
          ))}
        </Row>
      }
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

function AddStoryButton() {
  const { t } = useTranslation();
  const styles = useStyles();
  const player = useCurrentPlayer();
  const openStoryEditor = useOpenStoryEditor();

  return (
    <Touchable label={t('feed.stories.add')} onPress={openStoryEditor} style={styles.button}>
      <View>
        <PlayerAvatar player={player} size={AVATAR_SIZE} ring="muted" />
        <View style={styles.plus}>
          <Icon name="plus" size={16} color="onAccent" />
        </View>
      </View>
      <Text variant="caption" numberOfLines={1}>
        {t('feed.stories.you')}
      </Text>
    </Touchable>
  );
}

function LiveSessionButton({ session: { hostId, matchId } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const { name, shortName, avatarProps } = useAuthor({ authorType: 'user', authorId: hostId });

  return (
    <Touchable
      label={t('feed.stories.live', { name })}
      onPress={() => navigation.push('LiveViewer', { matchId })}
      style={styles.button}
    >
      <View>
        <Avatar {...avatarProps} size={AVATAR_SIZE} ring="live" />
        <View style={styles.liveMark}>
          <Text variant="captionStrong" color="onLive" allowFontScaling={false}>
            {t('live.badge')}
          </Text>
        </View>
      </View>
      <Text variant="captionStrong" numberOfLines={1}>
        {shortName}
      </Text>
    </Touchable>
  );
}

function StoryGroupButton({ group }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const { name, shortName, avatarProps } = useAuthor(group.stories[0]);
  const isSeen = !group.firstUnseenStory;
  const othersLabel = t(isSeen ? 'feed.stories.seen' : 'feed.stories.unseen', { name });

  return (
    <Touchable
      label={group.isOwn ? t('feed.stories.own') : othersLabel}
      onPress={() => navigation.push('StoryViewer', { authorKey: group.key })}
      style={styles.button}
    >
      <Avatar {...avatarProps} size={AVATAR_SIZE} ring={isSeen ? 'muted' : 'accent'} />
      <Text
        variant={isSeen ? 'caption' : 'captionStrong'}
        color={isSeen ? 'textSecondary' : 'text'}
        numberOfLines={1}
      >
        {group.isOwn ? t('feed.stories.you') : shortName}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  list: { marginHorizontal: -GUTTER },
  content: { paddingHorizontal: GUTTER - spacing.xs },
  button: { width: AVATAR_SIZE + spacing.sm, alignItems: 'center', gap: spacing.xs },
  liveMark: {
    position: 'absolute',
    bottom: -spacing.xs,
    alignSelf: 'center',
    paddingHorizontal: 6,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.live,
  },
  plus: {
    position: 'absolute',
    right: -2,
    bottom: -2,
    padding: 2,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.accent,
  },
}));
