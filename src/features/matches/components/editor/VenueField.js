import { MAX_VENUE_LENGTH } from '@rebond/functions/domain/matches/schemas';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow, Column, TextField } from '../../../../components';
import { useFormField } from '../../../../utils/useFormField';
import { ClubPickerSheet } from '../../../clubs/components/ClubPickerSheet';
import { useClubQuery } from '../../../clubs/hooks/useClubQuery';
import { useCurrentPlayer } from '../../../players/hooks/useCurrentPlayer';

/** Free text, or a club. Typing over a club's name makes it free text again. */
export function VenueField({ control, clubId, onChange }) {
  const { t } = useTranslation();
  const { region, homeClubId } = useCurrentPlayer();
  const { data: homeClub } = useClubQuery(homeClubId);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const { value, error } = useFormField(control, 'venueText');
  // The ref lets a failed submission focus the field, which scrolls its error into view.
  const { ref } = useController({ control, name: 'venueText' }).field;
  const selectClub = (club) => onChange({ venueText: club.name, clubId: club.id });

  return (
    <Column>
      <TextField
        ref={ref}
        label={t('matches.editor.venue')}
        placeholder={t('matches.editor.venuePlaceholder')}
        value={value}
        error={error}
        maxLength={MAX_VENUE_LENGTH}
        onChangeText={(venueText) => onChange({ venueText, clubId: null })}
      />
      <ChipRow>
        {homeClub && !homeClub.isArchived && (
          <Chip
            icon="home"
            label={homeClub.name}
            isSelected={clubId === homeClub.id}
            onPress={() => selectClub(homeClub)}
          />
        )}
        <Chip
          icon="magnify"
          label={t('matches.editor.chooseClub')}
          onPress={() => setIsPickerVisible(true)}
        />
      </ChipRow>
      <ClubPickerSheet
        isVisible={isPickerVisible}
        region={region}
        onSelect={selectClub}
        onClose={() => setIsPickerVisible(false)}
      />
    </Column>
  );
}
