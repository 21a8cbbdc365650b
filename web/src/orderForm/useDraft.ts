import { useEffect, useState } from 'react';

import { loadDraft, saveDraft, type Draft } from './draft';
import type { UpdateDraft } from './OrderFormContext';

/** Holds the draft and stores every change, so that it survives a reload. */
export function useDraft(slug: string): [Draft, UpdateDraft] {
  const [draft, setDraft] = useState(() => loadDraft(slug));

  useEffect(() => saveDraft(slug, draft), [slug, draft]);

  const updateDraft: UpdateDraft = changes =>
    setDraft(current => ({
      ...current,
      ...(typeof changes === 'function' ? changes(current) : changes),
    }));

  return [draft, updateDraft];
}
