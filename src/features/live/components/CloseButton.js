import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components';

export function CloseButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="close"
      variant="onMedia"
      label={t('common.close')}
      onPress={() => navigation.goBack()}
    />
  );
}
