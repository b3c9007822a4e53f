import { yupResolver } from '@hookform/resolvers/yup';
import {
  createDuplicateFields,
  getChangedFields,
  getClubVenueFields,
  getEditableFields,
} from '@rebond/functions/domain/tournamentEditor/publishing';
import { tournamentSchema } from '@rebond/functions/domain/tournaments/tournamentSchema';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useAccount } from '../../../api/AccountProvider';
import { createDocumentId } from '../../../api/firestore';
import { useCurrentPlayer } from '../../players/hooks/useCurrentPlayer';
import { useToday } from '../../tournaments/hooks/useToday';
import { createTournament, updateTournament } from '../api/publishing';
import { useTournamentMutation } from './useTournamentMutation';

const BLANK_FIELDS = {
  name: '',
  type: 'padel',
  category: null,
  level: null,
  gender: null,
  startDate: null,
  endDate: null,
  startTime: null,
  venueText: '',
  city: '',
  lat: null,
  lng: null,
  surface: null,
  federation: 'FFT',
  registrationInfo: '',
  registrationUrl: null,
};

/**
 * Edits `source` when `isEditing`, and otherwise creates a copy of it, or a blank tournament, for
 * `publisher`. `saveMutation` resolves with the tournament's id.
 */
export function useTournamentForm({ source, isEditing, publisher }) {
  const { firebase } = useAccount();
  const { region } = useCurrentPlayer();
  const today = useToday(source?.region);
  const [tournamentId] = useState(() => (isEditing ? source.id : createDocumentId(firebase)));

  const [initialFields] = useState(() => {
    if (source) {
      return isEditing ? getEditableFields(source) : createDuplicateFields(source, today);
    }
    return { ...BLANK_FIELDS, region, ...(publisher.club && getClubVenueFields(publisher.club)) };
  });

  const form = useForm({
    resolver: yupResolver(tournamentSchema),
    mode: 'onTouched',
    defaultValues: { ...initialFields, clubId: publisher.value },
  });

  const saveMutation = useTournamentMutation(async () => {
    const { clubId, ...values } = form.getValues();
    const fields = tournamentSchema.cast(values);
    if (isEditing) {
      const changes = getChangedFields(initialFields, fields);
      await updateTournament(firebase, { tournamentId, changes });
    } else {
      await createTournament(firebase, { tournamentId, clubId, fields });
    }
    return tournamentId;
  });

  return { form, saveMutation };
}
