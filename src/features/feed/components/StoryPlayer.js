import { SECOND_MS } from '@rebond/functions/domain/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CourtIllustration, IconButton, Row, Text, Touchable } from '../../../components';
import { createStyles, radii, spacing } from '../../../theme';
import { useIsScreenActive } from '../../../utils/useIsScreenActive';
import { AuthorLink } from './AuthorLink';
import { LinkedMatch } from './LinkedMatch';
import { Media } from './Media';
import { MediaScreen } from './MediaScreen';
import { PostMenu } from './PostMenu';
import { ReactionBar } from './ReactionBar';
import { StoryProgress } from './StoryProgress';

const BASE_DURATION_MS = 6 * SECOND_MS;
const READING_MS_PER_CHARACTER = 40;
const HOLD_DELAY_MS = 250;
const MAX_LARGE_TEXT_LENGTH = 120;

const isShortCaption = (caption) => caption.length <= MAX_LARGE_TEXT_LENGTH;

/** Plays one story of `authorStories`. Mount it with `key={story.id}`. */
export function StoryPlayer({ story, authorStories, onNext, onPrevious, onClose }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isScreenActive = useIsScreenActive();
  const [mediaInfo, setMediaInfo] = useState(story.mediaUrl ? null : {});
  const [isStopped, setIsStopped] = useState(false);
  const [isHeld, setIsHeld] = useState(false);
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const isPaused = isStopped || isHeld || !isScreenActive;
  const isTextStory = !story.mediaUrl && Boolean(story.caption);
  const videoDurationMs = (mediaInfo?.durationSeconds ?? 0) * SECOND_MS;
  const readingDurationMs = BASE_DURATION_MS + story.caption.length * READING_MS_PER_CHARACTER;

  function openMenu() {
    // The story stays stopped afterwards, since a menu action opens a dialog over it.
    setIsStopped(true);
    setIsMenuVisible(true);
  }

  const holdProps = {
    delayLongPress: HOLD_DELAY_MS,
    onLongPress: () => setIsHeld(true),
    onPressOut: () => setIsHeld(false),
  };

  const header = (
    <>
      <StoryProgress
        count={authorStories.length}
        index={authorStories.indexOf(story)}
        durationMs={videoDurationMs || readingDurationMs}
        isPaused={isPaused || !mediaInfo}
        onEnd={videoDurationMs ? undefined : onNext}
      />
      <Row gap={spacing.xs}>
        <AuthorLink post={story} secondaryColor="onMedia" />
        <IconButton
          icon={isStopped ? 'play' : 'pause'}
          variant="onMedia"
          label={t(isStopped ? 'feed.stories.play' : 'feed.stories.pause')}
          onPress={() => setIsStopped(!isStopped)}
        />
        <IconButton
          icon="dots-horizontal"
          variant="onMedia"
          label={t('common.more')}
          onPress={openMenu}
        />
        <IconButton icon="close" variant="onMedia" label={t('common.close')} onPress={onClose} />
      </Row>
    </>
  );

  const footer = (
    <>
      {Boolean(story.mediaUrl && story.caption) && (
        <View style={styles.caption}>
          <Text variant={isShortCaption(story.caption) ? 'body' : 'caption'} align="center">
            {story.caption}
          </Text>
        </View>
      )}
      {Boolean(story.matchId) && <LinkedMatch matchId={story.matchId} />}
      <ReactionBar post={story} justify="center" />
    </>
  );

  return (
    <>
      <MediaScreen
        header={header}
        center={isTextStory && <TextCard caption={story.caption} />}
        footer={footer}
      >
        {story.mediaUrl ? (
          <Media
            uri={story.mediaUrl}
            mediaType={story.mediaType}
            contentFit="contain"
            isPaused={isPaused}
            onSettled={setMediaInfo}
            onEnd={onNext}
          />
        ) : (
          <CourtIllustration palette="night" style={StyleSheet.absoluteFill} />
        )}
        <Row gap={0} align="stretch" style={StyleSheet.absoluteFill}>
          <Touchable
            label={t('feed.stories.previous')}
            onPress={onPrevious}
            style={styles.previousZone}
            {...holdProps}
          />
          <Touchable
            label={t('feed.stories.next')}
            onPress={onNext}
            style={styles.nextZone}
            {...holdProps}
          />
        </Row>
      </MediaScreen>
      <PostMenu post={story} isVisible={isMenuVisible} onClose={() => setIsMenuVisible(false)} />
    </>
  );
}

function TextCard({ caption }) {
  const styles = useStyles();
  const variant = isShortCaption(caption) ? 'title' : 'label';
  return (
    <View style={styles.textCard}>
      <Text variant={variant} color="mediaBackground" align="center" adjustsFontSizeToFit>
        {caption}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  previousZone: { flex: 1 },
  nextZone: { flex: 2 },
  caption: {
    alignSelf: 'center',
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.md,
    backgroundColor: colors.mediaOverlay,
    pointerEvents: 'none',
  },
  textCard: {
    flexShrink: 1,
    marginTop: spacing.lg,
    marginBottom: 'auto',
    padding: spacing.lg,
    borderRadius: radii.lg,
    backgroundColor: colors.onMedia,
  },
}));
