import { MINUTE_MS } from '@rebond/functions/domain/time';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar, Icon, Row, Text, Touchable } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { spacing } from '../../../theme';
import { useCurrentTime } from '../../../utils/useCurrentTime';
import { useAuthor } from '../hooks/useAuthor';

/** The author and the age of `post`; it opens the author's profile. */
export function AuthorLink({ post, secondaryColor = 'textSecondary' }) {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormat();
  const currentTime = useCurrentTime();
  const { name, avatarProps, isVerified, openProfile } = useAuthor(post);
  const ageText =
    currentTime - post.createdAt < MINUTE_MS
      ? t('feed.justNow')
      : formatRelativeTime(post.createdAt, currentTime);

  return (
    <Touchable label={`${name}, ${ageText}`} onPress={openProfile} style={styles.link}>
      <Avatar {...avatarProps} />
      <View style={styles.texts}>
        <Row gap={spacing.xs}>
          <Text variant="bodyStrong" numberOfLines={1}>
            {name}
          </Text>
          {isVerified && <Icon name="check-decagram" size={16} color="accentText" />}
        </Row>
        <Text variant="bodySmall" color={secondaryColor} numberOfLines={1}>
          {ageText}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
