import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Header, Screen, useDiscardWarning } from '../../../components';
import { ComposerFields } from '../components/ComposerFields';
import { DraftCard } from '../components/DraftCard';
import { useComposer } from '../hooks/useComposer';

export function PostComposerScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const composer = useComposer(useRoute().params ?? {});
  const { control, author, kinds, kind, draft, isSubmitted } = composer;
  const header = <Header backIcon="close" title={t('feed.composer.title', { context: kind })} />;
  useDiscardWarning(composer.hasUnsavedContent);

  // A submitted draft is removed once it is published or discarded.
  const isFinished = isSubmitted && !draft;
  useEffect(() => {
    if (isFinished && navigation.isFocused()) {
      navigation.goBack();
    }
  }, [isFinished, navigation]);

  if (isSubmitted) {
    return (
      <Screen
        isScrollable
        header={header}
        footer={
          <Button variant="secondary" label={t('common.close')} onPress={navigation.goBack} />
        }
      >
        {draft && <DraftCard draft={draft} />}
        <EmptyState
          icon="cloud-upload-outline"
          title={t('feed.composer.savedTitle')}
          message={t('feed.composer.savedMessage')}
        />
      </Screen>
    );
  }
  return (
    <Screen
      isScrollable
      header={header}
      footer={
        <Button
          label={t('feed.composer.publish')}
          disabled={!composer.canSubmit}
          onPress={composer.submit}
        />
      }
    >
      <ComposerFields control={control} author={author} kinds={kinds} />
    </Screen>
  );
}
