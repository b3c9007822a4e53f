import { yupResolver } from '@hookform/resolvers/yup';
import { organizerRequestSchema } from '@rebond/functions/domain/clubs/organizerRequest';
import { useQuery } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useAccount } from '../../../api/AccountProvider';
import { createLiveQueryOptions } from '../../../api/liveQueries';
import { watchOrganizerRequest } from '../api/organizerRequests';
import { clubKeys } from './clubKeys';

/** The player's request, kept up to date; null when there is none. */
export function useOrganizerRequestQuery() {
  const { firebase, userId } = useAccount();
  return useQuery(
    createLiveQueryOptions({
      queryKey: clubKeys.organizerRequest,
      watch: watchOrganizerRequest(firebase, userId),
    }),
  );
}

export function useOrganizerRequestForm(declinedRequest) {
  const { organization = '', message = '' } = declinedRequest ?? {};
  return useForm({
    resolver: yupResolver(organizerRequestSchema),
    mode: 'onTouched',
    defaultValues: { organization, message },
  });
}
