import { isSchedulable } from '@rebond/functions/domain/schedule/entries';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useAccount } from '../../../api/AccountProvider';
import { useTournamentDocumentQuery } from '../../tournamentDetail/hooks/useTournamentQuery';
import { fetchUnsentPublication } from '../api/pendingPublication';
import { useIsTournamentOwner } from './useIsTournamentOwner';
import { usePublishers } from './usePublishers';

function useUnsentPublicationQuery({ enabled }) {
  const account = useAccount();
  return useQuery({
    queryKey: ['unsentPublication'],
    queryFn: () => fetchUnsentPublication(account),
    enabled,
    networkMode: 'always',
    refetchOnReconnect: true,
    gcTime: 0,
    meta: { isTransient: true },
  });
}

/**
 * Returns `{ formProps }` once the form can open, and otherwise `{ query, refusal }`: the query to
 * wait for and, when it has data, the reason. An open form stays open, so no edit is lost.
 * A blank form resumes the publication that closing the app interrupted, if any.
 */
export function useEditorSetup({ tournamentId, duplicateOfId, clubId }) {
  const sourceId = tournamentId ?? duplicateOfId;
  const sourceQuery = useTournamentDocumentQuery(sourceId);
  const publishersQuery = usePublishers();
  const { data: source } = sourceQuery;
  const { data: publishers } = publishersQuery;
  const isOwner = useIsTournamentOwner(source);
  const [formProps, setFormProps] = useState(null);
  const unsentQuery = useUnsentPublicationQuery({ enabled: !sourceId && !formProps });
  const isEditing = Boolean(tournamentId);

  if (formProps) {
    return { formProps };
  }
  if (!publishers?.length) {
    return { query: publishersQuery, refusal: 'notPublisher' };
  }
  if (sourceId && (!isOwner || (isEditing && !isSchedulable(source, Date.now())))) {
    return { query: sourceQuery, refusal: 'notEditable' };
  }
  const unsentPublication = sourceId ? null : unsentQuery.data;
  if (unsentPublication === undefined) {
    return { query: unsentQuery };
  }
  const preferredId = (source ?? unsentPublication ?? { clubId }).clubId;
  const publisher = publishers.find(({ value }) => value === preferredId) ?? publishers[0];
  const newFormProps = { source, unsentPublication, isEditing, publisher, publishers };
  setFormProps(newFormProps);
  return { formProps: newFormProps };
}
