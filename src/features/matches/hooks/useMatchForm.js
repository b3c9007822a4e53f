import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import { getSlots } from '@rebond/functions/domain/matches/lineup';
import { matchDetailsSchema } from '@rebond/functions/domain/matches/schemas';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../../api/AccountProvider';
import { createDocumentId } from '../../../api/firestore';
import { useDiscardWarning, useToast } from '../../../components';
import { useMatchCommand } from './useMatchCommand';

/** The form that creates a match, or that edits `editedMatch`. */
export function useMatchForm({ defaultValues, editedMatch }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { firebase } = useAccount();
  const { showToast } = useToast();
  const runCommand = useMatchCommand();
  const [matchId] = useState(() => editedMatch?.id ?? createDocumentId(firebase));
  const { control, formState, getValues, handleSubmit, setValue } = useForm({
    resolver: yupResolver(matchDetailsSchema),
    defaultValues,
  });
  const values = useWatch({ control });
  const allowRemoval = useDiscardWarning(formState.isDirty);
  const baseSlots = editedMatch && getSlots(editedMatch);

  function changeValues(changes) {
    for (const [name, value] of Object.entries(changes)) {
      setValue(name, value, { shouldDirty: true, shouldValidate: name === 'venueText' });
    }
  }

  // Saving the old slots would remove a player who has joined since the editor opened.
  const followLineup = useEffectEvent(() => {
    if (editedMatch && getValues('slots').join() !== baseSlots.join()) {
      setValue('slots', baseSlots);
      setValue('openSlotIndexes', editedMatch.openSlotIndexes);
      showToast(t('matches.toasts.lineupChanged'));
    }
  });
  const baseSlotsKey = baseSlots?.join();
  useEffect(() => followLineup(), [baseSlotsKey]);

  async function updateMatch(details) {
    const input = { matchId, details, baseSlots };
    if (await runCommand('updateMatch', input, t('matches.toasts.updateMatch'))) {
      allowRemoval();
      navigation.goBack();
    }
  }

  async function createMatch(details) {
    if (await runCommand('createMatch', { matchId, details }, t('matches.toasts.createMatch'))) {
      allowRemoval();
      navigation.replace('MatchDetail', { matchId });
    }
  }

  return {
    control,
    values,
    changeValues,
    saveMatch: handleSubmit(editedMatch ? updateMatch : createMatch),
  };
}
