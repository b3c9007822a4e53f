import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Column, IconCircle, Text } from '../../../components';
import { spacing } from '../../../theme';

const PROMPTS = {
  noFriends: { icon: 'account-multiple-plus', routeName: 'Partners' },
  noClub: { icon: 'office-building-marker', routeName: 'EditProfile' },
};

/** What the player can do to fill a board. */
export function BoardPrompt({ name }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { icon, routeName } = PROMPTS[name];
  return (
    <Column align="center" style={styles.prompt}>
      <IconCircle icon={icon} size={48} />
      <Text role="heading" variant="subheading" align="center">
        {t(`ranking.${name}.title`)}
      </Text>
      <Text variant="bodySmall" color="textSecondary" align="center">
        {t(`ranking.${name}.message`)}
      </Text>
      <Button
        variant="secondary"
        label={t(`ranking.${name}.action`)}
        onPress={() => navigation.push(routeName)}
        style={styles.action}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  prompt: { paddingVertical: spacing.lg, paddingHorizontal: spacing.lg },
  action: { marginTop: spacing.xs, paddingHorizontal: spacing.xxl },
});
