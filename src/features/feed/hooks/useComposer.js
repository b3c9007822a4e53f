import { yupResolver } from '@hookform/resolvers/yup';
import {
  hasRequiredContent,
  POST_KINDS,
  postContentSchema,
} from '@rebond/functions/domain/feed/posts';
import { isValidId } from '@rebond/functions/domain/schemas';
import { useIsMutating } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useAccount } from '../../../api/AccountProvider';
import { createDocumentId } from '../../../api/firestore';
import { useToast } from '../../../components';
import { useServices } from '../../../services/ServicesProvider';
import { feedKeys } from './feedKeys';
import { useDrafts } from './useDrafts';

const getValidId = (id) => (isValidId(id) ? id : null);

/** The composer's form. `params` are its route's, and `capturedFile` comes from the camera. */
export function useComposer(params) {
  const { firebase, userId } = useAccount();
  const { mediaStore } = useServices();
  const { showError } = useToast();
  const { drafts, addDraft } = useDrafts();
  const [draftId] = useState(() => createDocumentId(firebase));
  const [isSubmitted, setIsSubmitted] = useState(false);
  const isPreparingFile = useIsMutating({ mutationKey: feedKeys.mediaPreparation }) > 0;

  const clubId = getValidId(params.clubId);
  const author = { authorType: clubId ? 'club' : 'user', authorId: clubId ?? userId };
  const kinds = POST_KINDS[author.authorType].filter((kind) => mediaStore || kind !== 'photo');

  const { control, handleSubmit, setValue } = useForm({
    resolver: yupResolver(postContentSchema),
    defaultValues: {
      kind: kinds.includes(params.kind) ? params.kind : kinds[0],
      caption: '',
      matchId: clubId ? null : getValidId(params.matchId),
      file: null,
    },
  });
  const values = useWatch({ control });

  const { capturedFile } = params;
  useEffect(() => {
    // In a link, the parameter can only be a string.
    if (capturedFile?.uri) {
      setValue('file', capturedFile);
    }
  }, [capturedFile, setValue]);

  const submit = handleSubmit(async (content) => {
    try {
      await addDraft({ id: draftId, ...author, ...content });
      setIsSubmitted(true);
    } catch (error) {
      showError(error);
    }
  });

  return {
    control,
    author,
    kinds,
    kind: values.kind,
    hasUnsavedContent: !isSubmitted && Boolean(values.caption || values.file),
    canSubmit: hasRequiredContent(values) && !isPreparingFile,
    submit,
    isSubmitted,
    draft: drafts.find(({ id }) => id === draftId),
  };
}
