import { useEffect, useRef, useState } from 'react';

import { MAX_PHOTO_COUNT } from '../../../src/domain/questions';
import { RequestError, uploadPhoto } from '../api';
import { useOrderForm } from './OrderFormContext';

/** Uploads files one by one. A refused file is skipped and reported; the others are kept. */
export function usePhotoUpload(photoIds: string[], onChange: (photoIds: string[]) => void) {
  const { page, updateDraft, changeUploadCount } = useOrderForm();
  const [isUploading, setIsUploading] = useState(false);
  const [errorCode, setErrorCode] = useState<string | null>(null);
  const isMounted = useRef(true);

  useEffect(
    () => () => {
      isMounted.current = false;
    },
    [],
  );

  const uploadFile = async (file: File): Promise<string | null> => {
    if (file.size > page.maxPhotoBytes) {
      setErrorCode('too_large');
      return null;
    }
    try {
      const { id, thumbnailUrl } = await uploadPhoto(page.shop.slug, file);
      updateDraft(draft => ({ thumbnailUrls: { ...draft.thumbnailUrls, [id]: thumbnailUrl } }));
      return id;
    } catch (error) {
      const { code, fieldErrors } = error as RequestError;
      setErrorCode(fieldErrors[0]?.code ?? code);
      return null;
    }
  };

  const uploadFiles = async (files: File[]) => {
    const remainingCount = MAX_PHOTO_COUNT - photoIds.length;
    setErrorCode(files.length > remainingCount ? 'too_many_photos' : null);
    setIsUploading(true);
    changeUploadCount(1);
    let uploadedIds = photoIds;
    for (const file of files.slice(0, remainingCount)) {
      const photoId = await uploadFile(file);
      // Once the sheet has closed, `onChange` would edit whichever line is opened next.
      if (photoId && isMounted.current) {
        uploadedIds = [...uploadedIds, photoId];
        onChange(uploadedIds);
      }
    }
    changeUploadCount(-1);
    setIsUploading(false);
  };

  return { uploadFiles, isUploading, errorCode };
}
