import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { useStorage } from '../../../hooks/useStorage';
import {
  loadUnclassifiedText,
  saveUnclassifiedText,
} from '../api/issueDraftStorage';
import { DEVICE_QUERY_OPTIONS } from './deviceQueryOptions';

/** Like `useState` for the text of a new issue. Every change is stored, so the text survives a restart. */
export function useUnclassifiedText() {
  const storage = useStorage();
  const [typedText, setTypedText] = useState(null);
  const { data: storedText = '' } = useQuery({
    queryKey: ['unclassifiedIssueText'],
    queryFn: () => loadUnclassifiedText(storage),
    ...DEVICE_QUERY_OPTIONS,
    gcTime: 0,
  });
  const saveText = useMutation({
    mutationFn: text => saveUnclassifiedText(storage, text),
    gcTime: 0,
  });

  function setText(text) {
    setTypedText(text);
    saveText.mutate(text);
  }

  return [typedText ?? storedText, setText];
}
