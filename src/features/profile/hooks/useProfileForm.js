import { yupResolver } from '@hookform/resolvers/yup';
import { profileSchema } from '@rebond/functions/domain/profile';
import { createSearchPrefixes } from '@rebond/functions/domain/searchText';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useAccount } from '../../../api/AccountProvider';
import { useToast } from '../../../components';
import { updateUser } from '../../players/api/players';
import { useCurrentPlayer } from '../../players/hooks/useCurrentPlayer';

export function useProfileForm() {
  const { firebase, userId } = useAccount();
  const { showError } = useToast();
  const { displayName, level, side, region, homeClubId } = useCurrentPlayer();

  const form = useForm({
    resolver: yupResolver(profileSchema),
    mode: 'onTouched',
    defaultValues: { displayName, level, side, region, homeClubId },
  });
  const saveMutation = useMutation({
    mutationFn: (profile) =>
      updateUser(firebase, userId, {
        ...profile,
        searchPrefixes: createSearchPrefixes(profile.displayName),
      }),
    onError: showError,
  });

  return { form, saveMutation };
}
