import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useErrorMessage } from '../../../api/useErrorMessage';
import {
  Button,
  Column,
  CourtIllustration,
  FocusedStatusBar,
  Logo,
  Notice,
  Row,
  Text,
  Touchable,
  Wordmark,
} from '../../../components';
import { createStyles, spacing, ThemeProvider, useTheme } from '../../../theme';
import { useSignIn } from '../hooks/useSignIn';

function LegalLink({ label, routeName }) {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Touchable
      role="link"
      label={label}
      style={styles.link}
      onPress={() => navigation.navigate(routeName)}
    >
      <Text variant="caption" color="textSecondary" style={styles.linkText}>
        {label}
      </Text>
    </Touchable>
  );
}

function SignInContent() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const getErrorMessage = useErrorMessage();
  const { signIn, error } = useSignIn();

  return (
    <View style={styles.screen}>
      <FocusedStatusBar isOnDarkBackground />
      <View style={styles.artwork}>
        <CourtIllustration palette="sunset" style={styles.court} />
        <LinearGradient
          colors={[colors.transparent, colors.background]}
          locations={[0, 0.85]}
          style={styles.fade}
        />
      </View>
      <ScrollView
        bounces={false}
        contentContainerStyle={[
          styles.content,
          { paddingTop: insets.top, paddingBottom: insets.bottom },
        ]}
      >
        <Column gap={spacing.sm}>
          <Logo size={64} />
          <Wordmark size={40} />
          <Text variant="body" color="textSecondary">
            {t('auth.signIn.tagline')}
          </Text>
        </Column>
        {error && <Notice tone="error" title={getErrorMessage(error)} />}
        <Button
          variant="inverse"
          icon="google"
          label={error ? t('common.retry') : t('auth.signIn.continueWithGoogle')}
          onPress={signIn}
        />
        <Column gap={0} align="center">
          <Text variant="caption" color="textSecondary" align="center">
            {t('auth.signIn.agreement')}
          </Text>
          <Row gap={spacing.lg} justify="center" wrap>
            <LegalLink label={t('auth.signIn.terms')} routeName="Terms" />
            <LegalLink label={t('auth.signIn.privacy')} routeName="PrivacyNotice" />
          </Row>
        </Column>
      </ScrollView>
    </View>
  );
}

export function SignInScreen() {
  return (
    <ThemeProvider appearance="dark">
      <SignInContent />
    </ThemeProvider>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  artwork: { position: 'absolute', top: 0, left: 0, right: 0, height: '62%' },
  court: { flex: 1 },
  fade: { position: 'absolute', left: 0, right: 0, bottom: -1, height: '50%' },
  content: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    gap: spacing.xl,
    paddingHorizontal: spacing.xxl,
  },
  link: { justifyContent: 'center' },
  linkText: { textDecorationLine: 'underline' },
}));
