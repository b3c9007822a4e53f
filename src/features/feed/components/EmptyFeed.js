import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button, CourtIllustration, EmptyState } from '../../../components';
import { radii, spacing } from '../../../theme';

const MIN_HEIGHT_FOR_ILLUSTRATION = 640;

export function EmptyFeed() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasIllustration = useWindowDimensions().height >= MIN_HEIGHT_FOR_ILLUSTRATION;

  return (
    <View>
      <EmptyState
        illustration={hasIllustration && <CourtIllustration style={styles.illustration} />}
        title={t('feed.empty.title')}
        message={t('feed.empty.message')}
        actionLabel={t('feed.empty.findPlayers')}
        onAction={() => navigation.push('Partners')}
      />
      <Button
        variant="ghost"
        label={t('feed.empty.findClubs')}
        onPress={() => navigation.push('Clubs')}
        style={styles.secondaryAction}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: { width: 220, height: 140, borderRadius: radii.lg, overflow: 'hidden' },
  secondaryAction: { alignSelf: 'center', marginTop: -spacing.xxl },
});
