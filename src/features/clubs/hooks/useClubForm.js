import { yupResolver } from '@hookform/resolvers/yup';
import { clubSchema, createClubFields } from '@rebond/functions/domain/clubs/club';
import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { createDocumentId } from '../../../api/firestore';
import { useCurrentPlayer } from '../../players/hooks/useCurrentPlayer';
import { callClubCommand, updateClub } from '../api/clubs';
import { useClubMutation } from './useClubMutation';

const DEFAULT_COURT_COUNT = 4;

function getInitialValues(club, player) {
  const {
    name = '',
    address = '',
    region = player.region,
    courts = DEFAULT_COURT_COUNT,
  } = club ?? {};
  return {
    name,
    address,
    region,
    courts,
    position: club ? { lat: club.lat, lng: club.lng } : null,
  };
}

/** Only what changed is written, so that two managers do not undo each other's edits. */
function getChangedFields(initialValues, values) {
  const initialFields = createClubFields(initialValues);
  return Object.fromEntries(
    Object.entries(createClubFields(values)).filter(
      ([name, value]) => String(value) !== String(initialFields[name]),
    ),
  );
}

/** Edits `club`, or creates one without it. The mutation resolves the id of the club. */
export function useClubForm(club) {
  const { t } = useTranslation();
  const player = useCurrentPlayer();
  const [initialValues] = useState(() => getInitialValues(club, player));
  const newClubIdRef = useRef(null);
  const form = useForm({
    resolver: yupResolver(clubSchema),
    mode: 'onTouched',
    defaultValues: initialValues,
  });

  async function saveClub(firebase, values) {
    if (club) {
      await updateClub(firebase, club.id, getChangedFields(initialValues, values));
      return club.id;
    }
    newClubIdRef.current ??= createDocumentId(firebase);
    await callClubCommand(firebase, 'createClub', { clubId: newClubIdRef.current, values });
    return newClubIdRef.current;
  }

  const successMessage = t(club ? 'clubs.editor.saved' : 'clubs.editor.created');
  return { form, saveMutation: useClubMutation(saveClub, { successMessage }) };
}
