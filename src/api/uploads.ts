import type { PickedImage, Services } from '../services';
import { baseApi } from './baseApi';
import { toApiError } from './errors';
import type { MediaFile } from './generated';

// The generator types a multipart body as a Blob, which React Native cannot build from a file URI.
export const { useUploadPickedImageMutation } = baseApi.injectEndpoints({
  endpoints: build => ({
    uploadPickedImage: build.mutation<MediaFile, PickedImage>({
      async queryFn(image, { extra }, _options, sendRequest) {
        const { imagePicker } = (extra as { services: Services }).services;
        try {
          const body = await imagePicker.createUploadBody(image);
          const { data, error } = await sendRequest({ url: '/media', method: 'POST', body });
          return error ? { error } : { data: data as MediaFile };
        } catch (error) {
          return { error: toApiError(error) };
        }
      },
    }),
  }),
});

/** True while any photo is uploading. A form that was saved meanwhile would leave the photo out. */
export function selectIsUploading(state: { api: ReturnType<typeof baseApi.reducer> }): boolean {
  return Object.values(state.api.mutations).some(
    mutation => mutation?.endpointName === 'uploadPickedImage' && mutation.status === 'pending',
  );
}
