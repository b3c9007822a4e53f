import { yupResolver } from '@hookform/resolvers/yup';
import { createLocationFields } from '@rebond/functions/domain/geo';
import { MAX_DISPLAY_NAME_LENGTH, profileSchema } from '@rebond/functions/domain/profile';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useFormat } from '../../../i18n/useFormat';
import { useServices } from '../../../services/ServicesProvider';
import { createProfile, getGoogleName } from '../api/session';

/** A refused or unavailable location is not an error here: the profile is saved without one. */
async function requestRoundedPosition(location) {
  try {
    if (!(await location.requestPermission())) {
      return null;
    }
    const { lat, lng } = createLocationFields(await location.getPosition());
    return { lat, lng };
  } catch {
    return null;
  }
}

export function useOnboarding() {
  const { firebase, location } = useServices();
  const { language } = useFormat();

  const form = useForm({
    resolver: yupResolver(profileSchema),
    mode: 'onChange',
    defaultValues: {
      displayName: getGoogleName(firebase).slice(0, MAX_DISPLAY_NAME_LENGTH),
      level: 3,
      side: 'both',
      region: null,
      homeClubId: null,
    },
  });

  const saveMutation = useMutation({
    async mutationFn({ shouldRequestLocation }) {
      const position = shouldRequestLocation ? await requestRoundedPosition(location) : null;
      const profile = profileSchema.cast(form.getValues());
      await createProfile(firebase, { profile, position, language });
    },
  });

  return { form, saveMutation };
}
