import { isSchedulable } from '@rebond/functions/domain/schedule/entries';
import { useState } from 'react';
import { useTournamentDocumentQuery } from '../../tournamentDetail/hooks/useTournamentQuery';
import { useIsTournamentOwner } from './useIsTournamentOwner';
import { usePublishers } from './usePublishers';

/**
 * Returns `{ formProps }` once the form can open, and otherwise `{ query, refusal }`: the query to
 * wait for and, when it has data, the reason. An open form stays open, so no edit is lost.
 */
export function useEditorSetup({ tournamentId, duplicateOfId, clubId }) {
  const sourceId = tournamentId ?? duplicateOfId;
  const sourceQuery = useTournamentDocumentQuery(sourceId);
  const publishersQuery = usePublishers();
  const { data: source } = sourceQuery;
  const { data: publishers } = publishersQuery;
  const isOwner = useIsTournamentOwner(source);
  const [formProps, setFormProps] = useState(null);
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
  const preferredId = source ? source.clubId : clubId;
  const publisher = publishers.find(({ value }) => value === preferredId) ?? publishers[0];
  const newFormProps = { source, isEditing, publisher, publishers };
  setFormProps(newFormProps);
  return { formProps: newFormProps };
}
