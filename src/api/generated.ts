import { baseApi as api } from "./baseApi";
export const addTagTypes = [
  "health",
  "auth",
  "account",
  "shop_setup",
  "shop",
  "media",
  "owner_alerts",
  "alert_settings",
] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: (build) => ({
      getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
        query: () => ({ url: `/health` }),
        providesTags: ["health"],
      }),
      signUp: build.mutation<SignUpApiResponse, SignUpApiArg>({
        query: (queryArg) => ({
          url: `/auth/signup`,
          method: "POST",
          body: queryArg.signUp,
        }),
        invalidatesTags: ["auth"],
      }),
      signIn: build.mutation<SignInApiResponse, SignInApiArg>({
        query: (queryArg) => ({
          url: `/auth/login`,
          method: "POST",
          body: queryArg.signIn,
        }),
        invalidatesTags: ["auth"],
      }),
      signOut: build.mutation<SignOutApiResponse, SignOutApiArg>({
        query: () => ({ url: `/auth/logout`, method: "POST" }),
        invalidatesTags: ["account"],
      }),
      getAccount: build.query<GetAccountApiResponse, GetAccountApiArg>({
        query: () => ({ url: `/account` }),
        providesTags: ["account"],
      }),
      createShop: build.mutation<CreateShopApiResponse, CreateShopApiArg>({
        query: (queryArg) => ({
          url: `/shop`,
          method: "POST",
          body: queryArg.shopInput,
        }),
        invalidatesTags: ["shop_setup"],
      }),
      getShop: build.query<GetShopApiResponse, GetShopApiArg>({
        query: () => ({ url: `/shop` }),
        providesTags: ["shop"],
      }),
      updateShop: build.mutation<UpdateShopApiResponse, UpdateShopApiArg>({
        query: (queryArg) => ({
          url: `/shop`,
          method: "PATCH",
          body: queryArg.shopChanges,
        }),
        invalidatesTags: ["shop"],
      }),
      getSlugAvailability: build.query<
        GetSlugAvailabilityApiResponse,
        GetSlugAvailabilityApiArg
      >({
        query: (queryArg) => ({
          url: `/shop/slug-availability`,
          params: {
            slug: queryArg.slug,
          },
        }),
        providesTags: ["shop_setup"],
      }),
      uploadImage: build.mutation<UploadImageApiResponse, UploadImageApiArg>({
        query: (queryArg) => ({
          url: `/media`,
          method: "POST",
          body: queryArg.imageUpload,
        }),
        invalidatesTags: ["media"],
      }),
      registerPushToken: build.mutation<
        RegisterPushTokenApiResponse,
        RegisterPushTokenApiArg
      >({
        query: (queryArg) => ({
          url: `/push-token`,
          method: "PUT",
          body: queryArg.pushToken,
        }),
        invalidatesTags: ["owner_alerts"],
      }),
      acknowledgeOwnerAlert: build.mutation<
        AcknowledgeOwnerAlertApiResponse,
        AcknowledgeOwnerAlertApiArg
      >({
        query: (queryArg) => ({
          url: `/owner-alerts/${encodeURIComponent(String(queryArg.ownerAlertId))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["owner_alerts"],
      }),
      getAlertSettings: build.query<
        GetAlertSettingsApiResponse,
        GetAlertSettingsApiArg
      >({
        query: () => ({ url: `/alert-settings` }),
        providesTags: ["alert_settings"],
      }),
      updateAlertSettings: build.mutation<
        UpdateAlertSettingsApiResponse,
        UpdateAlertSettingsApiArg
      >({
        query: (queryArg) => ({
          url: `/alert-settings`,
          method: "PATCH",
          body: queryArg.alertSettingsChanges,
        }),
        invalidatesTags: ["alert_settings"],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as api };
export type GetHealthApiResponse = /** status 200 OK */ Health;
export type GetHealthApiArg = void;
export type SignUpApiResponse = /** status 201 Created */ Session;
export type SignUpApiArg = {
  signUp: SignUp;
};
export type SignInApiResponse = /** status 200 OK */ Session;
export type SignInApiArg = {
  signIn: SignIn;
};
export type SignOutApiResponse = unknown;
export type SignOutApiArg = void;
export type GetAccountApiResponse = /** status 200 OK */ Account;
export type GetAccountApiArg = void;
export type CreateShopApiResponse = /** status 201 Created */ Shop;
export type CreateShopApiArg = {
  shopInput: ShopInput;
};
export type GetShopApiResponse = /** status 200 OK */ Shop;
export type GetShopApiArg = void;
export type UpdateShopApiResponse = /** status 200 OK */ Shop;
export type UpdateShopApiArg = {
  shopChanges: ShopChanges;
};
export type GetSlugAvailabilityApiResponse =
  /** status 200 OK */ SlugAvailability;
export type GetSlugAvailabilityApiArg = {
  slug: string;
};
export type UploadImageApiResponse = /** status 201 Created */ MediaFile;
export type UploadImageApiArg = {
  imageUpload: ImageUpload;
};
export type RegisterPushTokenApiResponse = unknown;
export type RegisterPushTokenApiArg = {
  pushToken: PushToken;
};
export type AcknowledgeOwnerAlertApiResponse = unknown;
export type AcknowledgeOwnerAlertApiArg = {
  ownerAlertId: string;
};
export type GetAlertSettingsApiResponse = /** status 200 OK */ AlertSettings;
export type GetAlertSettingsApiArg = void;
export type UpdateAlertSettingsApiResponse = /** status 200 OK */ AlertSettings;
export type UpdateAlertSettingsApiArg = {
  alertSettingsChanges: AlertSettingsChanges;
};
export type Health = {
  status: string;
};
export type FieldError = {
  path: string;
  code: string;
  message: string;
};
export type Error = {
  code: string;
  message: string;
  fieldErrors?: FieldError[];
};
export type Session = {
  sessionToken: string;
  accountId: string;
};
export type SignUp = {
  email: string;
  password: string;
};
export type SignIn = {
  email: string;
  password: string;
};
export type Account = {
  id: string;
  email: string;
};
export type OpeningHours = {
  open: string;
  close: string;
};
export type WeeklyHours = {
  "0": OpeningHours | null;
  "1": OpeningHours | null;
  "2": OpeningHours | null;
  "3": OpeningHours | null;
  "4": OpeningHours | null;
  "5": OpeningHours | null;
  "6": OpeningHours | null;
};
export type Shop = {
  id: string;
  ownerId: string;
  name: string;
  phone: string;
  slug: string;
  formUrl: string;
  language: "ko" | "en";
  leadDays: number;
  dailyCap: number | null;
  slotMinutes: number;
  hours: WeeklyHours;
  bankInfo: string;
  createdAt: string;
  revision: number;
};
export type ShopInput = {
  name: string;
  phone: string;
  slug: string;
  language?: "ko" | "en";
  leadDays?: number;
  dailyCap?: number | null;
  slotMinutes?: 10 | 15 | 20 | 30 | 60 | 120;
  hours: WeeklyHours;
  bankInfo?: string;
};
export type ShopChanges = {
  name?: string;
  phone?: string;
  slug?: string;
  language?: "ko" | "en";
  leadDays?: number;
  dailyCap?: number | null;
  slotMinutes?: 10 | 15 | 20 | 30 | 60 | 120;
  hours?: WeeklyHours;
  bankInfo?: string;
};
export type SlugAvailability = {
  available: boolean;
};
export type MediaFile = {
  id: string;
  url: string;
  thumbnailUrl: string;
  width: number;
  height: number;
};
export type ImageUpload = {
  file: Blob;
};
export type PushToken = {
  token: string;
};
export type AlertSettings = {
  newOrder: boolean;
  newMessage: boolean;
  channelExpired: boolean;
  sendFailed: boolean;
};
export type AlertSettingsChanges = {
  newOrder?: boolean;
  newMessage?: boolean;
  channelExpired?: boolean;
  sendFailed?: boolean;
};
export const {
  useGetHealthQuery,
  useLazyGetHealthQuery,
  useSignUpMutation,
  useSignInMutation,
  useSignOutMutation,
  useGetAccountQuery,
  useLazyGetAccountQuery,
  useCreateShopMutation,
  useGetShopQuery,
  useLazyGetShopQuery,
  useUpdateShopMutation,
  useGetSlugAvailabilityQuery,
  useLazyGetSlugAvailabilityQuery,
  useUploadImageMutation,
  useRegisterPushTokenMutation,
  useAcknowledgeOwnerAlertMutation,
  useGetAlertSettingsQuery,
  useLazyGetAlertSettingsQuery,
  useUpdateAlertSettingsMutation,
} = injectedRtkApi;
