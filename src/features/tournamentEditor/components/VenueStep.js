import { getClubVenueFields } from '@rebond/functions/domain/tournamentEditor/publishing';
import { SURFACES } from '@rebond/functions/domain/tournaments/constants';
import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components';
import { ClubPickerSheet } from '../../clubs/components/ClubPickerSheet';
import { RegionField } from '../../players/components/ProfileFields';
import { PositionField } from '../../tournamentMap/components/PositionField';
import { EditorChips, EditorTextField, useEditorField, useSetFields } from './formFields';

export function VenueStep() {
  const { t } = useTranslation();
  const { control } = useFormContext();
  const setFields = useSetFields();
  const [region, lng] = useWatch({ name: ['region', 'lng'] });
  // The schema reports the errors of the position on `lat`.
  const { value: lat, label, error } = useEditorField('lat');
  const [isClubPickerVisible, setIsClubPickerVisible] = useState(false);

  return (
    <>
      <Button
        label={t('tournamentEditor.chooseClub')}
        icon="office-building-marker"
        variant="dashed"
        onPress={() => setIsClubPickerVisible(true)}
      />
      <ClubPickerSheet
        isVisible={isClubPickerVisible}
        region={region}
        onSelect={(club) => setFields(getClubVenueFields(club))}
        onClose={() => setIsClubPickerVisible(false)}
      />
      <EditorTextField name="venueText" autoCapitalize="words" />
      <EditorTextField name="city" autoCapitalize="words" />
      <RegionField control={control} />
      <PositionField
        label={label}
        value={lat === null ? null : { lat, lng }}
        region={region}
        error={error}
        onChange={setFields}
      />
      <EditorChips name="surface" values={SURFACES} labelKey="tournaments.surfaces" />
    </>
  );
}
