import {
  MAX_ADDRESS_LENGTH,
  MAX_CLUB_NAME_LENGTH,
  MAX_COURT_COUNT,
} from '@rebond/functions/domain/clubs/club';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton, ListRow, Row, Text } from '../../../components';
import { useFormField } from '../../../utils/useFormField';
import { RegionField } from '../../players/components/ProfileFields';
import { PositionField } from '../../tournamentMap/components/PositionField';
import { FormTextField } from './FormTextField';

function CourtCountField({ control }) {
  const { t } = useTranslation();
  const { value, onChange } = useFormField(control, 'courts');
  return (
    <ListRow
      icon="tennis"
      title={t('clubs.editor.courts')}
      trailing={
        <Row gap={0}>
          <IconButton
            icon="minus"
            label={t('clubs.editor.removeCourt')}
            disabled={value <= 1}
            onPress={() => onChange(value - 1)}
          />
          <Text variant="heading" align="center" aria-live="polite" style={styles.courtCount}>
            {value}
          </Text>
          <IconButton
            icon="plus"
            label={t('clubs.editor.addCourt')}
            disabled={value >= MAX_COURT_COUNT}
            onPress={() => onChange(value + 1)}
          />
        </Row>
      }
    />
  );
}

export function ClubFields({ control, isVerified }) {
  const { t } = useTranslation();
  const region = useWatch({ control, name: 'region' });
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('clubs.editor.name')}
        placeholder={t('clubs.editor.namePlaceholder')}
        maxLength={MAX_CLUB_NAME_LENGTH}
        autoCapitalize="words"
        readOnly={isVerified}
        hint={isVerified ? t('clubs.editor.verifiedName') : undefined}
      />
      <FormTextField
        control={control}
        name="address"
        label={t('clubs.editor.address')}
        placeholder={t('clubs.editor.addressPlaceholder')}
        maxLength={MAX_ADDRESS_LENGTH}
      />
      <RegionField control={control} />
      <PositionField
        label={t('clubs.editor.position')}
        region={region}
        {...useFormField(control, 'position')}
      />
      <CourtCountField control={control} />
    </>
  );
}

const styles = StyleSheet.create({ courtCount: { minWidth: 44 } });
