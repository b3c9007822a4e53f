import { yupResolver } from '@hookform/resolvers/yup';
import {
  createDuplicateFields,
  getChangedFields,
  getClubVenueFields,
  getEditableFields,
} from '@rebond/functions/domain/tournamentEditor/publishing';
import { tournamentSchema } from '@rebond/functions/domain/tournaments/tournamentSchema';
import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useAccount } from '../../../api/AccountProvider';
import { createDocumentId } from '../../../api/firestore';
import { useCurrentPlayer } from '../../players/hooks/useCurrentPlayer';
import { useToday } from '../../tournaments/hooks/useToday';
import { createTournament, updateTournament } from '../api/publishing';
import { usePublicationStorage } from './usePublicationStorage';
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
 * Edits `source` when `isEditing`, and otherwise creates a copy of it, `unsentPublication` or a blank
 * tournament, for `publisher`. `saveMutation` resolves with the tournament's id.
 */
export function useTournamentForm({ source, unsentPublication, isEditing, publisher }) {
  const { firebase } = useAccount();
  const { region } = useCurrentPlayer();
  const today = useToday(source?.region);
  const [tournamentId] = useState(() =>
    isEditing ? source.id : (unsentPublication?.tournamentId ?? createDocumentId(firebase)),
  );
  const storePublication = usePublicationStorage(Boolean(unsentPublication));
  const sentChangesRef = useRef({});

  const [initialFields] = useState(() => {
    if (source) {
      return isEditing ? getEditableFields(source) : createDuplicateFields(source, today);
    }
    const venueFields = publisher.club && getClubVenueFields(publisher.club);
    return { ...BLANK_FIELDS, region, ...venueFields, ...unsentPublication?.fields };
  });

  const form = useForm({
    resolver: yupResolver(tournamentSchema),
    mode: 'onTouched',
    defaultValues: { ...initialFields, clubId: publisher.value },
  });

  /** A failed attempt may have been applied, so a field that it changed is sent even if reverted. */
  function sendChanges(fields) {
    const names = Object.keys({
      ...sentChangesRef.current,
      ...getChangedFields(initialFields, fields),
    });
    const changes = Object.fromEntries(names.map((name) => [name, fields[name]]));
    sentChangesRef.current = changes;
    return updateTournament(firebase, { tournamentId, changes });
  }

  async function publish(publication) {
    await storePublication(publication);
    await createTournament(firebase, publication);
  }

  const saveMutation = useTournamentMutation(async () => {
    const { clubId, ...values } = form.getValues();
    const fields = tournamentSchema.cast(values);
    await (isEditing ? sendChanges(fields) : publish({ tournamentId, clubId, fields }));
    return tournamentId;
  });

  return { form, saveMutation };
}
