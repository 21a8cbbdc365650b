import { baseApi as api } from "./baseApi";
export const addTagTypes = [
  "health",
  "auth",
  "account",
  "account_deletion",
  "shop_setup",
  "shop",
  "schedule",
  "media",
  "channels",
  "customers",
  "orders",
  "order_drafts",
  "deposit_review",
  "payments",
  "customer_merges",
  "inbox",
  "menu",
  "order_form",
  "public",
  "reports",
  "notification_templates",
  "notification_logs",
  "owner_alerts",
  "alert_settings",
  "sync",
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
      requestPasswordReset: build.mutation<
        RequestPasswordResetApiResponse,
        RequestPasswordResetApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/password-reset`,
          method: "POST",
          body: queryArg.passwordResetRequest,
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
      deleteAccount: build.mutation<
        DeleteAccountApiResponse,
        DeleteAccountApiArg
      >({
        query: () => ({ url: `/account`, method: "DELETE" }),
        invalidatesTags: ["account_deletion"],
      }),
      changePassword: build.mutation<
        ChangePasswordApiResponse,
        ChangePasswordApiArg
      >({
        query: (queryArg) => ({
          url: `/account/password`,
          method: "POST",
          body: queryArg.passwordChange,
        }),
        invalidatesTags: ["account"],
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
      getShopCalendar: build.query<
        GetShopCalendarApiResponse,
        GetShopCalendarApiArg
      >({
        query: (queryArg) => ({
          url: `/shop/calendar`,
          params: {
            from: queryArg["from"],
            to: queryArg.to,
          },
        }),
        providesTags: ["schedule"],
      }),
      setDateOverrides: build.mutation<
        SetDateOverridesApiResponse,
        SetDateOverridesApiArg
      >({
        query: (queryArg) => ({
          url: `/shop/date-overrides`,
          method: "PUT",
          body: queryArg.dateOverrideInput,
        }),
        invalidatesTags: ["schedule"],
      }),
      deleteDateOverrides: build.mutation<
        DeleteDateOverridesApiResponse,
        DeleteDateOverridesApiArg
      >({
        query: (queryArg) => ({
          url: `/shop/date-overrides`,
          method: "DELETE",
          params: {
            from: queryArg["from"],
            to: queryArg.to,
          },
        }),
        invalidatesTags: ["schedule"],
      }),
      uploadImage: build.mutation<UploadImageApiResponse, UploadImageApiArg>({
        query: (queryArg) => ({
          url: `/media`,
          method: "POST",
          body: queryArg.imageUpload,
        }),
        invalidatesTags: ["media"],
      }),
      getChannelConfiguration: build.query<
        GetChannelConfigurationApiResponse,
        GetChannelConfigurationApiArg
      >({
        query: () => ({ url: `/channels` }),
        providesTags: ["channels"],
      }),
      startInstagramAuthorization: build.mutation<
        StartInstagramAuthorizationApiResponse,
        StartInstagramAuthorizationApiArg
      >({
        query: () => ({
          url: `/channels/instagram/authorizations`,
          method: "POST",
        }),
        invalidatesTags: ["channels"],
      }),
      confirmInstagramAuthorization: build.mutation<
        ConfirmInstagramAuthorizationApiResponse,
        ConfirmInstagramAuthorizationApiArg
      >({
        query: (queryArg) => ({
          url: `/channels/instagram/authorizations/confirm`,
          method: "POST",
          body: queryArg.authorizationConfirmation,
        }),
        invalidatesTags: ["channels"],
      }),
      connectChannel: build.mutation<
        ConnectChannelApiResponse,
        ConnectChannelApiArg
      >({
        query: (queryArg) => ({
          url: `/channel-connections`,
          method: "POST",
          body: queryArg.channelKey,
        }),
        invalidatesTags: ["channels"],
      }),
      disconnectChannel: build.mutation<
        DisconnectChannelApiResponse,
        DisconnectChannelApiArg
      >({
        query: (queryArg) => ({
          url: `/channel-connections/${encodeURIComponent(String(queryArg.connectionId))}/disconnect`,
          method: "POST",
        }),
        invalidatesTags: ["channels"],
      }),
      getChannelWebhook: build.query<
        GetChannelWebhookApiResponse,
        GetChannelWebhookApiArg
      >({
        query: (queryArg) => ({
          url: `/channel-connections/${encodeURIComponent(String(queryArg.connectionId))}/webhook`,
        }),
        providesTags: ["channels"],
      }),
      rotateChannelWebhook: build.mutation<
        RotateChannelWebhookApiResponse,
        RotateChannelWebhookApiArg
      >({
        query: (queryArg) => ({
          url: `/channel-connections/${encodeURIComponent(String(queryArg.connectionId))}/webhook/rotate`,
          method: "POST",
        }),
        invalidatesTags: ["channels"],
      }),
      searchCustomers: build.query<
        SearchCustomersApiResponse,
        SearchCustomersApiArg
      >({
        query: (queryArg) => ({
          url: `/customers`,
          params: {
            q: queryArg.q,
          },
        }),
        providesTags: ["customers"],
      }),
      getCustomer: build.query<GetCustomerApiResponse, GetCustomerApiArg>({
        query: (queryArg) => ({
          url: `/customers/${encodeURIComponent(String(queryArg.customerId))}`,
        }),
        providesTags: ["customers"],
      }),
      updateCustomer: build.mutation<
        UpdateCustomerApiResponse,
        UpdateCustomerApiArg
      >({
        query: (queryArg) => ({
          url: `/customers/${encodeURIComponent(String(queryArg.customerId))}`,
          method: "PATCH",
          body: queryArg.customerChanges,
        }),
        invalidatesTags: ["customers"],
      }),
      listOrders: build.query<ListOrdersApiResponse, ListOrdersApiArg>({
        query: (queryArg) => ({
          url: `/orders`,
          params: {
            q: queryArg.q,
            status: queryArg.status,
            unpaid: queryArg.unpaid,
            refundDue: queryArg.refundDue,
            cashReceiptDue: queryArg.cashReceiptDue,
            from: queryArg["from"],
            to: queryArg.to,
            customerId: queryArg.customerId,
            direction: queryArg.direction,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["orders"],
      }),
      createOrder: build.mutation<CreateOrderApiResponse, CreateOrderApiArg>({
        query: (queryArg) => ({
          url: `/orders`,
          method: "POST",
          body: queryArg.newOrder,
        }),
        invalidatesTags: ["orders"],
      }),
      getOrder: build.query<GetOrderApiResponse, GetOrderApiArg>({
        query: (queryArg) => ({
          url: `/orders/${encodeURIComponent(String(queryArg.orderId))}`,
        }),
        providesTags: ["orders"],
      }),
      updateOrder: build.mutation<UpdateOrderApiResponse, UpdateOrderApiArg>({
        query: (queryArg) => ({
          url: `/orders/${encodeURIComponent(String(queryArg.orderId))}`,
          method: "PATCH",
          body: queryArg.orderChanges,
        }),
        invalidatesTags: ["orders"],
      }),
      deleteOrder: build.mutation<DeleteOrderApiResponse, DeleteOrderApiArg>({
        query: (queryArg) => ({
          url: `/orders/${encodeURIComponent(String(queryArg.orderId))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["orders"],
      }),
      changeOrderStatus: build.mutation<
        ChangeOrderStatusApiResponse,
        ChangeOrderStatusApiArg
      >({
        query: (queryArg) => ({
          url: `/orders/${encodeURIComponent(String(queryArg.orderId))}/status`,
          method: "POST",
          body: queryArg.statusCommand,
        }),
        invalidatesTags: ["orders"],
      }),
      changeOrderPaid: build.mutation<
        ChangeOrderPaidApiResponse,
        ChangeOrderPaidApiArg
      >({
        query: (queryArg) => ({
          url: `/orders/${encodeURIComponent(String(queryArg.orderId))}/paid`,
          method: "POST",
          body: queryArg.paidCommand,
        }),
        invalidatesTags: ["orders"],
      }),
      recordOrderPayment: build.mutation<
        RecordOrderPaymentApiResponse,
        RecordOrderPaymentApiArg
      >({
        query: (queryArg) => ({
          url: `/orders/${encodeURIComponent(String(queryArg.orderId))}/payments`,
          method: "POST",
          body: queryArg.amount,
        }),
        invalidatesTags: ["orders"],
      }),
      recordOrderRefund: build.mutation<
        RecordOrderRefundApiResponse,
        RecordOrderRefundApiArg
      >({
        query: (queryArg) => ({
          url: `/orders/${encodeURIComponent(String(queryArg.orderId))}/refunds`,
          method: "POST",
          body: queryArg.amount,
        }),
        invalidatesTags: ["orders"],
      }),
      listOrderHistory: build.query<
        ListOrderHistoryApiResponse,
        ListOrderHistoryApiArg
      >({
        query: (queryArg) => ({
          url: `/orders/${encodeURIComponent(String(queryArg.orderId))}/history`,
        }),
        providesTags: ["orders"],
      }),
      listPickupDays: build.query<
        ListPickupDaysApiResponse,
        ListPickupDaysApiArg
      >({
        query: (queryArg) => ({
          url: `/pickup-days`,
          params: {
            from: queryArg["from"],
            to: queryArg.to,
          },
        }),
        providesTags: ["orders"],
      }),
      extractOrderDraft: build.mutation<
        ExtractOrderDraftApiResponse,
        ExtractOrderDraftApiArg
      >({
        query: (queryArg) => ({
          url: `/order-drafts`,
          method: "POST",
          body: queryArg.draftRequest,
        }),
        invalidatesTags: ["order_drafts"],
      }),
      parseDeposits: build.mutation<
        ParseDepositsApiResponse,
        ParseDepositsApiArg
      >({
        query: (queryArg) => ({
          url: `/deposits/parse`,
          method: "POST",
          body: queryArg.pastedAlerts,
        }),
        invalidatesTags: ["deposit_review"],
      }),
      recordDeposits: build.mutation<
        RecordDepositsApiResponse,
        RecordDepositsApiArg
      >({
        query: (queryArg) => ({
          url: `/deposits`,
          method: "POST",
          body: queryArg.newDeposits,
        }),
        invalidatesTags: ["payments"],
      }),
      listRecentDeposits: build.query<
        ListRecentDepositsApiResponse,
        ListRecentDepositsApiArg
      >({
        query: () => ({ url: `/deposits` }),
        providesTags: ["payments"],
      }),
      undoDeposit: build.mutation<UndoDepositApiResponse, UndoDepositApiArg>({
        query: (queryArg) => ({
          url: `/deposits/${encodeURIComponent(String(queryArg.depositId))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["payments"],
      }),
      changeCashReceipt: build.mutation<
        ChangeCashReceiptApiResponse,
        ChangeCashReceiptApiArg
      >({
        query: (queryArg) => ({
          url: `/orders/${encodeURIComponent(String(queryArg.orderId))}/cash-receipt`,
          method: "POST",
          body: queryArg.cashReceiptChange,
        }),
        invalidatesTags: ["payments"],
      }),
      getMergeSuggestion: build.query<
        GetMergeSuggestionApiResponse,
        GetMergeSuggestionApiArg
      >({
        query: (queryArg) => ({
          url: `/conversations/${encodeURIComponent(String(queryArg.conversationId))}/merge-suggestion`,
        }),
        providesTags: ["customer_merges"],
      }),
      dismissMergeSuggestion: build.mutation<
        DismissMergeSuggestionApiResponse,
        DismissMergeSuggestionApiArg
      >({
        query: (queryArg) => ({
          url: `/conversations/${encodeURIComponent(String(queryArg.conversationId))}/merge-dismissals`,
          method: "POST",
          body: queryArg.mergeDismissal,
        }),
        invalidatesTags: ["customer_merges"],
      }),
      mergeCustomers: build.mutation<
        MergeCustomersApiResponse,
        MergeCustomersApiArg
      >({
        query: (queryArg) => ({
          url: `/customers/${encodeURIComponent(String(queryArg.customerId))}/merge`,
          method: "POST",
          body: queryArg.customerMerge,
        }),
        invalidatesTags: ["customer_merges"],
      }),
      listConversations: build.query<
        ListConversationsApiResponse,
        ListConversationsApiArg
      >({
        query: (queryArg) => ({
          url: `/conversations`,
          params: {
            q: queryArg.q,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["inbox"],
      }),
      getConversation: build.query<
        GetConversationApiResponse,
        GetConversationApiArg
      >({
        query: (queryArg) => ({
          url: `/conversations/${encodeURIComponent(String(queryArg.conversationId))}`,
        }),
        providesTags: ["inbox"],
      }),
      markConversationRead: build.mutation<
        MarkConversationReadApiResponse,
        MarkConversationReadApiArg
      >({
        query: (queryArg) => ({
          url: `/conversations/${encodeURIComponent(String(queryArg.conversationId))}/read`,
          method: "POST",
          body: queryArg.readMarker,
        }),
        invalidatesTags: ["inbox"],
      }),
      listMessages: build.query<ListMessagesApiResponse, ListMessagesApiArg>({
        query: (queryArg) => ({
          url: `/conversations/${encodeURIComponent(String(queryArg.conversationId))}/messages`,
          params: {
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["inbox"],
      }),
      createReply: build.mutation<CreateReplyApiResponse, CreateReplyApiArg>({
        query: (queryArg) => ({
          url: `/conversations/${encodeURIComponent(String(queryArg.conversationId))}/messages`,
          method: "POST",
          body: queryArg.newReply,
        }),
        invalidatesTags: ["inbox"],
      }),
      retryReply: build.mutation<RetryReplyApiResponse, RetryReplyApiArg>({
        query: (queryArg) => ({
          url: `/messages/${encodeURIComponent(String(queryArg.messageId))}/retry`,
          method: "POST",
        }),
        invalidatesTags: ["inbox"],
      }),
      discardReply: build.mutation<DiscardReplyApiResponse, DiscardReplyApiArg>(
        {
          query: (queryArg) => ({
            url: `/messages/${encodeURIComponent(String(queryArg.messageId))}/discard`,
            method: "POST",
          }),
          invalidatesTags: ["inbox"],
        },
      ),
      createSavedReply: build.mutation<
        CreateSavedReplyApiResponse,
        CreateSavedReplyApiArg
      >({
        query: (queryArg) => ({
          url: `/saved-replies`,
          method: "POST",
          body: queryArg.savedReplyInput,
        }),
        invalidatesTags: ["inbox"],
      }),
      updateSavedReply: build.mutation<
        UpdateSavedReplyApiResponse,
        UpdateSavedReplyApiArg
      >({
        query: (queryArg) => ({
          url: `/saved-replies/${encodeURIComponent(String(queryArg.savedReplyId))}`,
          method: "PUT",
          body: queryArg.savedReplyInput,
        }),
        invalidatesTags: ["inbox"],
      }),
      deleteSavedReply: build.mutation<
        DeleteSavedReplyApiResponse,
        DeleteSavedReplyApiArg
      >({
        query: (queryArg) => ({
          url: `/saved-replies/${encodeURIComponent(String(queryArg.savedReplyId))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["inbox"],
      }),
      listMenuItems: build.query<ListMenuItemsApiResponse, ListMenuItemsApiArg>(
        {
          query: () => ({ url: `/menu-items` }),
          providesTags: ["menu"],
        },
      ),
      createMenuItem: build.mutation<
        CreateMenuItemApiResponse,
        CreateMenuItemApiArg
      >({
        query: (queryArg) => ({
          url: `/menu-items`,
          method: "POST",
          body: queryArg.menuItemInput,
        }),
        invalidatesTags: ["menu"],
      }),
      reorderMenuItems: build.mutation<
        ReorderMenuItemsApiResponse,
        ReorderMenuItemsApiArg
      >({
        query: (queryArg) => ({
          url: `/menu-items/order`,
          method: "PUT",
          body: queryArg.menuOrder,
        }),
        invalidatesTags: ["menu"],
      }),
      updateMenuItem: build.mutation<
        UpdateMenuItemApiResponse,
        UpdateMenuItemApiArg
      >({
        query: (queryArg) => ({
          url: `/menu-items/${encodeURIComponent(String(queryArg.menuItemId))}`,
          method: "PATCH",
          body: queryArg.menuItemChanges,
        }),
        invalidatesTags: ["menu"],
      }),
      deleteMenuItem: build.mutation<
        DeleteMenuItemApiResponse,
        DeleteMenuItemApiArg
      >({
        query: (queryArg) => ({
          url: `/menu-items/${encodeURIComponent(String(queryArg.menuItemId))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["menu"],
      }),
      getOrderForm: build.query<GetOrderFormApiResponse, GetOrderFormApiArg>({
        query: () => ({ url: `/order-form` }),
        providesTags: ["order_form"],
      }),
      saveFormDraft: build.mutation<
        SaveFormDraftApiResponse,
        SaveFormDraftApiArg
      >({
        query: (queryArg) => ({
          url: `/order-form/draft`,
          method: "PUT",
          body: queryArg.formBlocks,
        }),
        invalidatesTags: ["order_form"],
      }),
      discardFormDraft: build.mutation<
        DiscardFormDraftApiResponse,
        DiscardFormDraftApiArg
      >({
        query: () => ({ url: `/order-form/draft`, method: "DELETE" }),
        invalidatesTags: ["order_form"],
      }),
      publishForm: build.mutation<PublishFormApiResponse, PublishFormApiArg>({
        query: (queryArg) => ({
          url: `/order-form/publish`,
          method: "POST",
          body: queryArg.formBlocks,
        }),
        invalidatesTags: ["order_form"],
      }),
      setFormPause: build.mutation<SetFormPauseApiResponse, SetFormPauseApiArg>(
        {
          query: (queryArg) => ({
            url: `/order-form/pause`,
            method: "PUT",
            body: queryArg.formPause,
          }),
          invalidatesTags: ["order_form"],
        },
      ),
      getPublicPage: build.query<GetPublicPageApiResponse, GetPublicPageApiArg>(
        {
          query: (queryArg) => ({
            url: `/public/${encodeURIComponent(String(queryArg.slug))}`,
            params: {
              menuItemId: queryArg.menuItemId,
            },
          }),
          providesTags: ["public"],
        },
      ),
      createPublicOrder: build.mutation<
        CreatePublicOrderApiResponse,
        CreatePublicOrderApiArg
      >({
        query: (queryArg) => ({
          url: `/public/${encodeURIComponent(String(queryArg.slug))}/orders`,
          method: "POST",
          body: queryArg.publicOrderRequest,
        }),
        invalidatesTags: ["public"],
      }),
      getSubmittedOrder: build.query<
        GetSubmittedOrderApiResponse,
        GetSubmittedOrderApiArg
      >({
        query: (queryArg) => ({
          url: `/public/${encodeURIComponent(String(queryArg.slug))}/submissions/${encodeURIComponent(String(queryArg.idempotencyKey))}`,
        }),
        providesTags: ["public"],
      }),
      uploadPublicPhoto: build.mutation<
        UploadPublicPhotoApiResponse,
        UploadPublicPhotoApiArg
      >({
        query: (queryArg) => ({
          url: `/public/${encodeURIComponent(String(queryArg.slug))}/photos`,
          method: "POST",
          body: queryArg.imageUpload,
        }),
        invalidatesTags: ["public"],
      }),
      getPublicOrder: build.query<
        GetPublicOrderApiResponse,
        GetPublicOrderApiArg
      >({
        query: (queryArg) => ({
          url: `/order-links/${encodeURIComponent(String(queryArg.linkToken))}`,
        }),
        providesTags: ["public"],
      }),
      getSalesReport: build.query<
        GetSalesReportApiResponse,
        GetSalesReportApiArg
      >({
        query: (queryArg) => ({
          url: `/reports/sales`,
          params: {
            from: queryArg["from"],
            to: queryArg.to,
          },
        }),
        providesTags: ["reports"],
      }),
      createDocumentLink: build.mutation<
        CreateDocumentLinkApiResponse,
        CreateDocumentLinkApiArg
      >({
        query: (queryArg) => ({
          url: `/reports/document-links`,
          method: "POST",
          body: queryArg.documentRequest,
        }),
        invalidatesTags: ["reports"],
      }),
      listNotificationTemplates: build.query<
        ListNotificationTemplatesApiResponse,
        ListNotificationTemplatesApiArg
      >({
        query: () => ({ url: `/notification-templates` }),
        providesTags: ["notification_templates"],
      }),
      updateNotificationTemplate: build.mutation<
        UpdateNotificationTemplateApiResponse,
        UpdateNotificationTemplateApiArg
      >({
        query: (queryArg) => ({
          url: `/notification-templates/${encodeURIComponent(String(queryArg.notificationTemplateId))}`,
          method: "PATCH",
          body: queryArg.notificationTemplateChanges,
        }),
        invalidatesTags: ["notification_templates"],
      }),
      listNotificationLogs: build.query<
        ListNotificationLogsApiResponse,
        ListNotificationLogsApiArg
      >({
        query: (queryArg) => ({
          url: `/notification-logs`,
          params: {
            orderId: queryArg.orderId,
            status: queryArg.status,
            trigger: queryArg.trigger,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["notification_logs"],
      }),
      resendNotification: build.mutation<
        ResendNotificationApiResponse,
        ResendNotificationApiArg
      >({
        query: (queryArg) => ({
          url: `/notification-logs/${encodeURIComponent(String(queryArg.notificationLogId))}/resend`,
          method: "POST",
        }),
        invalidatesTags: ["notification_logs"],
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
      listChanges: build.query<ListChangesApiResponse, ListChangesApiArg>({
        query: (queryArg) => ({
          url: `/changes`,
          params: {
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["sync"],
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
export type RequestPasswordResetApiResponse = unknown;
export type RequestPasswordResetApiArg = {
  passwordResetRequest: PasswordResetRequest;
};
export type SignOutApiResponse = unknown;
export type SignOutApiArg = void;
export type GetAccountApiResponse = /** status 200 OK */ Account;
export type GetAccountApiArg = void;
export type DeleteAccountApiResponse = unknown;
export type DeleteAccountApiArg = void;
export type ChangePasswordApiResponse = unknown;
export type ChangePasswordApiArg = {
  passwordChange: PasswordChange;
};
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
export type GetShopCalendarApiResponse = /** status 200 OK */ ShopCalendar;
export type GetShopCalendarApiArg = {
  from: string;
  to: string;
};
export type SetDateOverridesApiResponse = unknown;
export type SetDateOverridesApiArg = {
  dateOverrideInput: DateOverrideInput;
};
export type DeleteDateOverridesApiResponse = unknown;
export type DeleteDateOverridesApiArg = {
  from: string;
  to: string;
};
export type UploadImageApiResponse = /** status 201 Created */ MediaFile;
export type UploadImageApiArg = {
  imageUpload: ImageUpload;
};
export type GetChannelConfigurationApiResponse =
  /** status 200 OK */ ChannelConfiguration;
export type GetChannelConfigurationApiArg = void;
export type StartInstagramAuthorizationApiResponse =
  /** status 201 Created */ ChannelAuthorization;
export type StartInstagramAuthorizationApiArg = void;
export type ConfirmInstagramAuthorizationApiResponse =
  /** status 200 OK */ ChannelConnection;
export type ConfirmInstagramAuthorizationApiArg = {
  authorizationConfirmation: AuthorizationConfirmation;
};
export type ConnectChannelApiResponse = /** status 200 OK */ ChannelConnection;
export type ConnectChannelApiArg = {
  channelKey: ChannelKey;
};
export type DisconnectChannelApiResponse =
  /** status 200 OK */ ChannelConnection;
export type DisconnectChannelApiArg = {
  connectionId: string;
};
export type GetChannelWebhookApiResponse = /** status 200 OK */ ChannelWebhook;
export type GetChannelWebhookApiArg = {
  connectionId: string;
};
export type RotateChannelWebhookApiResponse =
  /** status 200 OK */ ChannelConnection;
export type RotateChannelWebhookApiArg = {
  connectionId: string;
};
export type SearchCustomersApiResponse = /** status 200 OK */ CustomerList;
export type SearchCustomersApiArg = {
  q: string;
};
export type GetCustomerApiResponse = /** status 200 OK */ Customer;
export type GetCustomerApiArg = {
  customerId: string;
};
export type UpdateCustomerApiResponse = /** status 200 OK */ Customer;
export type UpdateCustomerApiArg = {
  customerId: string;
  customerChanges: CustomerChanges;
};
export type ListOrdersApiResponse = /** status 200 OK */ OrderPage;
export type ListOrdersApiArg = {
  q?: string;
  status?:
    | "requested"
    | "confirmed"
    | "ready"
    | "pickedUp"
    | "noShow"
    | "cancelled"
    | "rejected";
  unpaid?: boolean;
  refundDue?: boolean;
  cashReceiptDue?: boolean;
  from?: string;
  to?: string;
  customerId?: string;
  direction?: "asc" | "desc";
  cursor?: string;
  limit?: number;
};
export type CreateOrderApiResponse = /** status 201 Created */ Order;
export type CreateOrderApiArg = {
  newOrder: NewOrder;
};
export type GetOrderApiResponse = /** status 200 OK */ Order;
export type GetOrderApiArg = {
  orderId: string;
};
export type UpdateOrderApiResponse = /** status 200 OK */ Order;
export type UpdateOrderApiArg = {
  orderId: string;
  orderChanges: OrderChanges;
};
export type DeleteOrderApiResponse = unknown;
export type DeleteOrderApiArg = {
  orderId: string;
};
export type ChangeOrderStatusApiResponse =
  /** status 200 OK */ OrderCommandResult;
export type ChangeOrderStatusApiArg = {
  orderId: string;
  statusCommand: StatusCommand;
};
export type ChangeOrderPaidApiResponse =
  /** status 200 OK */ OrderCommandResult;
export type ChangeOrderPaidApiArg = {
  orderId: string;
  paidCommand: PaidCommand;
};
export type RecordOrderPaymentApiResponse = /** status 200 OK */ Order;
export type RecordOrderPaymentApiArg = {
  orderId: string;
  amount: Amount;
};
export type RecordOrderRefundApiResponse = /** status 200 OK */ Order;
export type RecordOrderRefundApiArg = {
  orderId: string;
  amount: Amount;
};
export type ListOrderHistoryApiResponse = /** status 200 OK */ OrderHistory;
export type ListOrderHistoryApiArg = {
  orderId: string;
};
export type ListPickupDaysApiResponse = /** status 200 OK */ PickupDayList;
export type ListPickupDaysApiArg = {
  from: string;
  to: string;
};
export type ExtractOrderDraftApiResponse = /** status 200 OK */ OrderDraft;
export type ExtractOrderDraftApiArg = {
  draftRequest: DraftRequest;
};
export type ParseDepositsApiResponse = /** status 200 OK */ DepositReview;
export type ParseDepositsApiArg = {
  pastedAlerts: PastedAlerts;
};
export type RecordDepositsApiResponse = /** status 201 Created */ DepositList;
export type RecordDepositsApiArg = {
  newDeposits: NewDeposits;
};
export type ListRecentDepositsApiResponse = /** status 200 OK */ DepositList;
export type ListRecentDepositsApiArg = void;
export type UndoDepositApiResponse = /** status 200 OK */ Order;
export type UndoDepositApiArg = {
  depositId: string;
};
export type ChangeCashReceiptApiResponse = /** status 200 OK */ Order;
export type ChangeCashReceiptApiArg = {
  orderId: string;
  cashReceiptChange: CashReceiptChange;
};
export type GetMergeSuggestionApiResponse =
  /** status 200 OK */ MergeSuggestionResult;
export type GetMergeSuggestionApiArg = {
  conversationId: string;
};
export type DismissMergeSuggestionApiResponse = unknown;
export type DismissMergeSuggestionApiArg = {
  conversationId: string;
  mergeDismissal: MergeDismissal;
};
export type MergeCustomersApiResponse = /** status 200 OK */ Customer;
export type MergeCustomersApiArg = {
  customerId: string;
  customerMerge: CustomerMerge;
};
export type ListConversationsApiResponse =
  /** status 200 OK */ ConversationPage;
export type ListConversationsApiArg = {
  q?: string;
  cursor?: number;
};
export type GetConversationApiResponse = /** status 200 OK */ Conversation;
export type GetConversationApiArg = {
  conversationId: string;
};
export type MarkConversationReadApiResponse = /** status 200 OK */ Conversation;
export type MarkConversationReadApiArg = {
  conversationId: string;
  readMarker: ReadMarker;
};
export type ListMessagesApiResponse = /** status 200 OK */ MessagePage;
export type ListMessagesApiArg = {
  conversationId: string;
  /** Lists the messages whose sequence is below this value. */
  cursor?: number | null;
};
export type CreateReplyApiResponse = /** status 201 Created */ Conversation;
export type CreateReplyApiArg = {
  conversationId: string;
  newReply: NewReply;
};
export type RetryReplyApiResponse = /** status 200 OK */ Conversation;
export type RetryReplyApiArg = {
  messageId: string;
};
export type DiscardReplyApiResponse = /** status 200 OK */ Conversation;
export type DiscardReplyApiArg = {
  messageId: string;
};
export type CreateSavedReplyApiResponse = /** status 201 Created */ SavedReply;
export type CreateSavedReplyApiArg = {
  savedReplyInput: SavedReplyInput;
};
export type UpdateSavedReplyApiResponse = /** status 200 OK */ SavedReply;
export type UpdateSavedReplyApiArg = {
  savedReplyId: string;
  savedReplyInput: SavedReplyInput;
};
export type DeleteSavedReplyApiResponse = unknown;
export type DeleteSavedReplyApiArg = {
  savedReplyId: string;
};
export type ListMenuItemsApiResponse = /** status 200 OK */ MenuItemList;
export type ListMenuItemsApiArg = void;
export type CreateMenuItemApiResponse = /** status 201 Created */ MenuItem;
export type CreateMenuItemApiArg = {
  menuItemInput: MenuItemInput;
};
export type ReorderMenuItemsApiResponse = /** status 200 OK */ MenuItemList;
export type ReorderMenuItemsApiArg = {
  menuOrder: MenuOrder;
};
export type UpdateMenuItemApiResponse = /** status 200 OK */ MenuItem;
export type UpdateMenuItemApiArg = {
  menuItemId: string;
  menuItemChanges: MenuItemChanges;
};
export type DeleteMenuItemApiResponse = unknown;
export type DeleteMenuItemApiArg = {
  menuItemId: string;
};
export type GetOrderFormApiResponse = /** status 200 OK */ OrderForm;
export type GetOrderFormApiArg = void;
export type SaveFormDraftApiResponse = /** status 200 OK */ OrderForm;
export type SaveFormDraftApiArg = {
  formBlocks: FormBlocks;
};
export type DiscardFormDraftApiResponse = /** status 200 OK */ OrderForm;
export type DiscardFormDraftApiArg = void;
export type PublishFormApiResponse = /** status 200 OK */ OrderForm;
export type PublishFormApiArg = {
  formBlocks: FormBlocks;
};
export type SetFormPauseApiResponse = /** status 200 OK */ OrderForm;
export type SetFormPauseApiArg = {
  formPause: FormPause;
};
export type GetPublicPageApiResponse = /** status 200 OK */ PublicPage;
export type GetPublicPageApiArg = {
  slug: string;
  menuItemId?: string[];
};
export type CreatePublicOrderApiResponse =
  /** status 201 Created */ PublicOrder;
export type CreatePublicOrderApiArg = {
  slug: string;
  publicOrderRequest: PublicOrderRequest;
};
export type GetSubmittedOrderApiResponse = /** status 200 OK */ PublicOrder;
export type GetSubmittedOrderApiArg = {
  slug: string;
  idempotencyKey: string;
};
export type UploadPublicPhotoApiResponse = /** status 201 Created */ MediaFile;
export type UploadPublicPhotoApiArg = {
  slug: string;
  imageUpload: ImageUpload;
};
export type GetPublicOrderApiResponse = /** status 200 OK */ PublicOrder;
export type GetPublicOrderApiArg = {
  linkToken: string;
};
export type GetSalesReportApiResponse = /** status 200 OK */ SalesReport;
export type GetSalesReportApiArg = {
  from: string;
  to: string;
};
export type CreateDocumentLinkApiResponse =
  /** status 201 Created */ DocumentLink;
export type CreateDocumentLinkApiArg = {
  documentRequest: DocumentRequest;
};
export type ListNotificationTemplatesApiResponse =
  /** status 200 OK */ NotificationTemplateList;
export type ListNotificationTemplatesApiArg = void;
export type UpdateNotificationTemplateApiResponse =
  /** status 200 OK */ NotificationTemplate;
export type UpdateNotificationTemplateApiArg = {
  notificationTemplateId: string;
  notificationTemplateChanges: NotificationTemplateChanges;
};
export type ListNotificationLogsApiResponse =
  /** status 200 OK */ NotificationLogPage;
export type ListNotificationLogsApiArg = {
  orderId?: string;
  /** sent includes fallbackSms. */
  status?: "queued" | "sent" | "failed" | "fallbackSms" | "skipped";
  trigger?:
    | "orderReceived"
    | "confirmed"
    | "paymentReminder"
    | "pickupReminder"
    | "ready"
    | "cancelled";
  cursor?: string;
};
export type ResendNotificationApiResponse =
  /** status 200 OK */ NotificationLog;
export type ResendNotificationApiArg = {
  notificationLogId: string;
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
export type ListChangesApiResponse = /** status 200 OK */ Changes;
export type ListChangesApiArg = {
  /** From the previous page; omit it at first. */
  cursor?: string;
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
export type PasswordResetRequest = {
  email: string;
  language?: "ko" | "en";
};
export type Account = {
  id: string;
  email: string;
  supportEmail: string | null;
};
export type PasswordChange = {
  currentPassword: string;
  newPassword: string;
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
  name: string;
  slug: string;
  phone: string;
  leadDays: number;
  paymentDeadlineHours: number | null;
  hours: WeeklyHours;
  introduction: string;
  notice: string;
  address: string;
  thumbnailUrl: string | null;
  businessName: string;
  representativeName: string;
  businessRegistrationNumber: string;
  contactEmail: string;
  refundPolicy: string;
  id: string;
  ownerId: string;
  formUrl: string;
  language: "ko" | "en";
  dailyCap: number | null;
  slotMinutes: number;
  cutoffTime: string | null;
  slotCap: number | null;
  bankInfo: string;
  photoId: string | null;
  photoUrl: string | null;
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
  cutoffTime?: string | null;
  slotCap?: number | null;
  paymentDeadlineHours?: number | null;
  introduction?: string;
  notice?: string;
  address?: string;
  photoId?: string | null;
  businessName?: string;
  representativeName?: string;
  businessRegistrationNumber?: string;
  contactEmail?: string;
  refundPolicy?: string;
};
export type SlugAvailability = {
  available: boolean;
};
export type DateOverride = {
  date: string;
  isClosed: boolean;
  hours: OpeningHours | null;
  dailyCap: number | null;
  note: string;
};
export type Holiday = {
  date: string;
  nameKo: string;
  nameEn: string;
};
export type ShopCalendar = {
  overrides: DateOverride[];
  holidays: Holiday[];
};
export type DateRange = {
  from: string;
  to: string;
};
export type DateOverrideInput = {
  from: string;
  to: string;
  isClosed?: boolean;
  hours?: OpeningHours | null;
  dailyCap?: number | null;
  note?: string;
  replaces?: DateRange | null;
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
export type ChannelConfiguration = {
  configuredChannels: ("kakao" | "instagram" | "naver")[];
};
export type ChannelAuthorization = {
  authorizationUrl: string;
};
export type ChannelConnection = {
  id: string;
  revision: number;
  channel: "kakao" | "instagram" | "naver";
  status: "connected" | "expired" | "disconnected";
  externalAccountId: string;
  accountName: string | null;
  connectedAt: string;
  disconnectedAt: string | null;
  lastEventAt: string | null;
};
export type AuthorizationConfirmation = {
  confirmationCode: string;
};
export type ChannelKey = {
  channel: "kakao" | "naver";
  key: string;
};
export type ChannelWebhook = {
  url: string;
};
export type CustomerHandles = {
  kakao?: string;
  instagram?: string;
  naver?: string;
};
export type Customer = {
  id: string;
  revision: number;
  name: string;
  phone: string | null;
  handles: CustomerHandles;
  note: string;
  orderCount: number;
  totalSpent: number;
  noShowCount: number;
  createdAt: string;
};
export type CustomerList = {
  nextCursor: string | null;
  items: Customer[];
};
export type CustomerChanges = {
  name?: string;
  phone?: string | null;
  note?: string;
};
export type PickedChoice = {
  choiceId: string;
  groupName: string;
  name: string;
  priceDelta: number;
};
export type AnswerPhoto = {
  id: string;
  url: string;
  thumbnailUrl: string;
};
export type Answer = {
  questionId: string;
  label: string;
  type: "shortText" | "longText" | "single" | "checkbox" | "date" | "photo";
  values: string[];
  photos: AnswerPhoto[];
};
export type OrderItem = {
  id: string;
  menuItemId: string;
  nameSnapshot: string;
  photoUrl: string | null;
  qty: number;
  unitPrice: number;
  choices: PickedChoice[];
  answers: Answer[];
};
export type Adjustment = {
  label: string;
  amount: number;
};
export type Order = {
  id: string;
  number: number;
  revision: number;
  status:
    | "requested"
    | "confirmed"
    | "ready"
    | "pickedUp"
    | "noShow"
    | "cancelled"
    | "rejected";
  rejectReason: string | null;
  pickupAt: string;
  customerId: string;
  customerName: string;
  phone: string | null;
  customerOrderNumber: number;
  customerNoShowCount: number;
  source: "form" | "chat" | "manual";
  channel: "kakao" | "instagram" | "naver" | null;
  conversationId: string | null;
  items: OrderItem[];
  answers: Answer[];
  photos: AnswerPhoto[];
  adjustment: Adjustment | null;
  note: string;
  total: number;
  paid: boolean;
  paidAt: string | null;
  paymentDueAt: string | null;
  amountPaid: number;
  amountPaidIfUnpaid: number;
  balanceDue: number;
  refundDue: number;
  depositorName: string;
  cashReceiptNumber: string;
  cashReceiptIssuedAt: string | null;
  acceptedRefundPolicy: string;
  orderLink: string;
  createdAt: string;
  updatedAt: string;
};
export type OrderPage = {
  items: Order[];
  nextCursor: string | null;
};
export type LineInput = {
  id?: string;
  menuItemId: string;
  qty: number;
  choiceIds?: string[];
  answers?: {
    [key: string]: string | string[];
  };
};
export type AdjustmentInput = {
  label: string;
  amount: number;
};
export type NewOrder = {
  customerName: string;
  phone?: string | null;
  pickupAt: string;
  items: LineInput[];
  answers?: {
    [key: string]: string | string[];
  };
  depositorName?: string;
  cashReceiptNumber?: string;
  customerId?: string | null;
  photoIds?: string[];
  adjustment?: AdjustmentInput | null;
  note?: string;
  overriddenLimits?: (
    | "past"
    | "leadTime"
    | "itemLeadTime"
    | "cutoff"
    | "tooFarAhead"
    | "season"
    | "closed"
    | "outsideHours"
    | "offSlot"
    | "dailyCap"
    | "slotCap"
  )[];
  source?: "form" | "chat" | "manual";
  conversationId?: string;
  channel?: "kakao" | "instagram" | "naver";
  expectedTotal?: number;
  sendMessage?: boolean;
};
export type OrderChanges = {
  customerName?: string;
  phone?: string | null;
  pickupAt?: string;
  items?: LineInput[];
  answers?: {
    [key: string]: string | string[];
  };
  depositorName?: string;
  cashReceiptNumber?: string;
  customerId?: string | null;
  photoIds?: string[];
  adjustment?: AdjustmentInput | null;
  note?: string;
  overriddenLimits?: (
    | "past"
    | "leadTime"
    | "itemLeadTime"
    | "cutoff"
    | "tooFarAhead"
    | "season"
    | "closed"
    | "outsideHours"
    | "offSlot"
    | "dailyCap"
    | "slotCap"
  )[];
};
export type OrderCommandResult = {
  id: string;
  number: number;
  revision: number;
  status:
    | "requested"
    | "confirmed"
    | "ready"
    | "pickedUp"
    | "noShow"
    | "cancelled"
    | "rejected";
  rejectReason: string | null;
  pickupAt: string;
  customerId: string;
  customerName: string;
  phone: string | null;
  customerOrderNumber: number;
  customerNoShowCount: number;
  source: "form" | "chat" | "manual";
  channel: "kakao" | "instagram" | "naver" | null;
  conversationId: string | null;
  items: OrderItem[];
  answers: Answer[];
  photos: AnswerPhoto[];
  adjustment: Adjustment | null;
  note: string;
  total: number;
  paid: boolean;
  paidAt: string | null;
  paymentDueAt: string | null;
  amountPaid: number;
  amountPaidIfUnpaid: number;
  balanceDue: number;
  refundDue: number;
  depositorName: string;
  cashReceiptNumber: string;
  cashReceiptIssuedAt: string | null;
  acceptedRefundPolicy: string;
  orderLink: string;
  createdAt: string;
  updatedAt: string;
  conflict: "commandWon" | "commandLost" | null;
};
export type StatusCommand = {
  baseRevision?: number;
  actedAt?: string;
  deviceId?: string;
  status:
    | "requested"
    | "confirmed"
    | "ready"
    | "pickedUp"
    | "noShow"
    | "cancelled"
    | "rejected";
  reason?: string | null;
  sendMessage?: boolean;
};
export type PaidCommand = {
  baseRevision?: number;
  actedAt?: string;
  deviceId?: string;
  paid: boolean;
};
export type Amount = {
  amount: number;
};
export type OrderEvent = {
  id: string;
  type:
    | "created"
    | "statusChanged"
    | "edited"
    | "paymentRecorded"
    | "paymentRemoved"
    | "refundRecorded";
  occurredAt: string;
  status:
    | "requested"
    | "confirmed"
    | "ready"
    | "pickedUp"
    | "noShow"
    | "cancelled"
    | "rejected";
  pickupAt: string;
  total: number;
  amount: number | null;
  changedFields: string[];
};
export type OrderHistory = {
  nextCursor: string | null;
  items: OrderEvent[];
};
export type PickupSlot = {
  time: string;
  pickupAt: string;
  isAvailable: boolean;
  orderCount: number;
  limits: (
    | "past"
    | "leadTime"
    | "itemLeadTime"
    | "cutoff"
    | "tooFarAhead"
    | "season"
    | "closed"
    | "outsideHours"
    | "offSlot"
    | "dailyCap"
    | "slotCap"
  )[];
};
export type PickupDay = {
  date: string;
  status:
    "open" | "closed" | "full" | "tooSoon" | "tooFarAhead" | "outOfSeason";
  slots: PickupSlot[];
  orderCount: number;
  dailyCap: number | null;
};
export type PickupDayList = {
  nextCursor: string | null;
  items: PickupDay[];
};
export type DraftLine = {
  menuItemId: string;
  qty: number;
  choiceIds: string[];
};
export type OrderDraft = {
  customerName: string | null;
  customerNameReason:
    | "severalValues"
    | "invalidValue"
    | "weekdayMismatch"
    | "afterMidnight"
    | "ambiguousWeek"
    | "pastDate"
    | "timeRange"
    | "morningOrEvening"
    | null;
  phone: string | null;
  phoneReason:
    | "severalValues"
    | "invalidValue"
    | "weekdayMismatch"
    | "afterMidnight"
    | "ambiguousWeek"
    | "pastDate"
    | "timeRange"
    | "morningOrEvening"
    | null;
  pickupDate: string | null;
  pickupDateReason:
    | "severalValues"
    | "invalidValue"
    | "weekdayMismatch"
    | "afterMidnight"
    | "ambiguousWeek"
    | "pastDate"
    | "timeRange"
    | "morningOrEvening"
    | null;
  pickupTime: string | null;
  pickupTimeReason:
    | "severalValues"
    | "invalidValue"
    | "weekdayMismatch"
    | "afterMidnight"
    | "ambiguousWeek"
    | "pastDate"
    | "timeRange"
    | "morningOrEvening"
    | null;
  lettering: string | null;
  letteringReason:
    | "severalValues"
    | "invalidValue"
    | "weekdayMismatch"
    | "afterMidnight"
    | "ambiguousWeek"
    | "pastDate"
    | "timeRange"
    | "morningOrEvening"
    | null;
  items: DraftLine[];
};
export type ChatMessage = {
  text: string;
  receivedAt: string;
};
export type DraftRequest = {
  text: string;
  receivedAt?: string | null;
  earlierMessages?: ChatMessage[];
};
export type DepositReviewItem = {
  text: string;
  depositorName: string | null;
  amount: number;
  statedTime: string | null;
  match:
    | "exact"
    | "ambiguous"
    | "partial"
    | "excess"
    | "amountOnly"
    | "alreadyPaid"
    | "cancelled"
    | "none";
  candidates: Order[];
  isPossibleDuplicate: boolean;
};
export type SkippedAlert = {
  text: string;
  reason:
    | "withdrawal"
    | "balanceOnly"
    | "notAPayment"
    | "unreadable"
    | "alreadyRecorded"
    | "repeated";
};
export type DepositReview = {
  items: DepositReviewItem[];
  skippedAlerts: SkippedAlert[];
};
export type PastedAlerts = {
  text: string;
};
export type Deposit = {
  id: string;
  depositorName: string | null;
  amount: number;
  createdAt: string;
  order: Order;
};
export type DepositList = {
  nextCursor: string | null;
  items: Deposit[];
};
export type DepositInput = {
  text: string;
  orderId: string;
  expectedBalanceDue?: number;
  isSecondPayment?: boolean;
};
export type NewDeposits = {
  items: DepositInput[];
};
export type CashReceiptChange = {
  issued: boolean;
};
export type MergeSuggestion = {
  customer: Customer;
  reason: "order" | "phone";
};
export type MergeSuggestionResult = {
  suggestion: MergeSuggestion | null;
};
export type MergeDismissal = {
  customerId: string;
};
export type CustomerMerge = {
  sourceCustomerId: string;
};
export type TextLimit = {
  maxLength: number;
  unit: "characters" | "utf8Bytes";
};
export type Message = {
  id: string;
  conversationId: string;
  sequence: number;
  direction: "in" | "out";
  sentAt: string;
  text: string;
  mediaId: string | null;
  imageUrl: string | null;
  thumbnailUrl: string | null;
  hasUnsupportedContent: boolean;
  isDeleted: boolean;
  deliveryStatus: "pending" | "sent" | "failed";
  failureReason:
    | "windowClosed"
    | "channelDisconnected"
    | "providerUnavailable"
    | "rejected"
    | "deliveryUnknown"
    | null;
};
export type Conversation = {
  id: string;
  revision: number;
  customerId: string;
  customerName: string;
  channel: "kakao" | "instagram" | "naver";
  chatToken: string;
  lastMessageAt: string;
  lastSequence: number;
  unread: number;
  replyWindowEndsAt: string | null;
  textLimit: TextLimit;
  mentionedPhone: string | null;
  recentMessages: Message[];
};
export type ConversationMatch = {
  conversation: Conversation;
  matchedText: string | null;
};
export type ConversationPage = {
  items: ConversationMatch[];
  nextCursor: number | null;
};
export type ReadMarker = {
  sequence: number;
};
export type MessagePage = {
  items: Message[];
  nextCursor: number | null;
};
export type NewReply = {
  /** Chosen by the client. */
  id: string;
  text?: string;
  mediaId?: string;
};
export type SavedReply = {
  id: string;
  revision: number;
  title: string;
  body: string;
};
export type SavedReplyInput = {
  title: string;
  body: string;
};
export type OptionChoice = {
  id: string;
  name: string;
  priceDelta: number;
};
export type OptionGroup = {
  id: string;
  name: string;
  required: boolean;
  multi: boolean;
  maxPicks: number;
  choices: OptionChoice[];
};
export type MenuItem = {
  id: string;
  revision: number;
  name: string;
  description: string;
  basePrice: number;
  photoId: string | null;
  photoUrl: string | null;
  thumbnailUrl: string | null;
  active: boolean;
  sort: number;
  allergens: (
    | "egg"
    | "milk"
    | "wheat"
    | "soy"
    | "peanut"
    | "walnut"
    | "almond"
    | "pineNut"
    | "buckwheat"
    | "peach"
    | "pork"
    | "sulfite"
  )[];
  leadDays: number | null;
  seasonStart: string | null;
  seasonEnd: string | null;
  optionGroups: OptionGroup[];
};
export type MenuItemList = {
  nextCursor: string | null;
  items: MenuItem[];
};
export type OptionChoiceInput = {
  id?: string | null;
  name: string;
  priceDelta?: number;
};
export type OptionGroupInput = {
  id?: string | null;
  name: string;
  required?: boolean;
  multi?: boolean;
  maxPicks?: number;
  choices: OptionChoiceInput[];
};
export type MenuItemInput = {
  name: string;
  description?: string;
  basePrice: number;
  photoId?: string | null;
  active?: boolean;
  allergens?: (
    | "egg"
    | "milk"
    | "wheat"
    | "soy"
    | "peanut"
    | "walnut"
    | "almond"
    | "pineNut"
    | "buckwheat"
    | "peach"
    | "pork"
    | "sulfite"
  )[];
  leadDays?: number | null;
  seasonStart?: string | null;
  seasonEnd?: string | null;
  optionGroups?: OptionGroupInput[];
};
export type MenuOrder = {
  menuItemIds: string[];
};
export type MenuItemChanges = {
  name?: string;
  description?: string;
  basePrice?: number;
  photoId?: string | null;
  active?: boolean;
  allergens?: (
    | "egg"
    | "milk"
    | "wheat"
    | "soy"
    | "peanut"
    | "walnut"
    | "almond"
    | "pineNut"
    | "buckwheat"
    | "peach"
    | "pork"
    | "sulfite"
  )[];
  leadDays?: number | null;
  seasonStart?: string | null;
  seasonEnd?: string | null;
  optionGroups?: OptionGroupInput[];
};
export type Question = {
  id: string;
  type: "shortText" | "longText" | "single" | "checkbox" | "date" | "photo";
  label: string;
  helpText: string;
  required: boolean;
  choices: string[];
  maxLength: number | null;
  menuItemIds: string[];
};
export type FormBlock = {
  type: "menu" | "pickup" | "name" | "phone" | "question";
  question: Question | null;
};
export type OrderForm = {
  version: number;
  blocks: FormBlock[];
  isPaused: boolean;
  pauseNotice: string;
  publishedAt: string | null;
  draftBlocks: FormBlock[] | null;
};
export type FormBlocks = {
  blocks: FormBlock[];
};
export type FormPause = {
  isPaused: boolean;
  pauseNotice?: string;
};
export type PublicShop = {
  name: string;
  slug: string;
  phone: string;
  leadDays: number;
  paymentDeadlineHours: number | null;
  hours: WeeklyHours;
  introduction: string;
  notice: string;
  address: string;
  thumbnailUrl: string | null;
  businessName: string;
  representativeName: string;
  businessRegistrationNumber: string;
  contactEmail: string;
  refundPolicy: string;
};
export type PublishedForm = {
  version: number;
  blocks: FormBlock[];
  isPaused: boolean;
  pauseNotice: string;
};
export type PublicPickupSlot = {
  time: string;
  pickupAt: string;
  isAvailable: boolean;
};
export type PublicPickupDay = {
  date: string;
  status:
    "open" | "closed" | "full" | "tooSoon" | "tooFarAhead" | "outOfSeason";
  slots: PublicPickupSlot[];
};
export type PublicPage = {
  shop: PublicShop;
  menuItems: MenuItem[];
  form: PublishedForm;
  availability: PublicPickupDay[];
  maxPhotoBytes: number;
};
export type PublicOrder = {
  id: string;
  number: number;
  status:
    | "requested"
    | "confirmed"
    | "ready"
    | "pickedUp"
    | "noShow"
    | "cancelled"
    | "rejected";
  rejectReason: string | null;
  pickupAt: string;
  customerName: string;
  maskedPhone: string | null;
  items: OrderItem[];
  answers: Answer[];
  adjustment: Adjustment | null;
  total: number;
  paymentDueAt: string | null;
  amountPaid: number;
  balanceDue: number;
  refundDue: number;
  depositorName: string;
  acceptedRefundPolicy: string;
  linkToken: string;
  orderLink: string;
  bankInfo: string;
  shop: PublicShop;
};
export type PublicOrderRequest = {
  customerName: string;
  phone: string;
  pickupAt: string;
  items: LineInput[];
  answers?: {
    [key: string]: string | string[];
  };
  depositorName?: string;
  cashReceiptNumber?: string;
  privacyConsent: true;
  refundPolicyConsent?: boolean;
  expectedRefundPolicy?: string;
  chatToken?: string | null;
  expectedTotal?: number;
  formVersion?: number;
};
export type PeriodSales = {
  date: string;
  orderCount: number;
  revenue: number;
};
export type ItemSales = {
  menuItemId: string;
  name: string;
  photoUrl: string | null;
  quantity: number;
  revenue: number;
};
export type ChannelSales = {
  channel: "kakao" | "instagram" | "naver" | "form" | "chat" | "manual";
  orderCount: number;
  revenue: number;
};
export type Ratio = {
  count: number;
  total: number;
};
export type SalesReport = {
  orderCount: number;
  revenue: number;
  days: PeriodSales[];
  months: PeriodSales[];
  bestSellers: ItemSales[];
  channels: ChannelSales[];
  noShows: Ratio;
  repeatCustomers: Ratio;
};
export type DocumentLink = {
  url: string;
  expiresAt: string;
};
export type DocumentRequest = {
  from: string;
  to: string;
  type: "prepSheet" | "boxLabels" | "orderExport";
  language: "ko" | "en";
};
export type NotificationTemplate = {
  id: string;
  trigger:
    | "orderReceived"
    | "confirmed"
    | "paymentReminder"
    | "pickupReminder"
    | "ready"
    | "cancelled";
  enabled: boolean;
  offsetHours: number | null;
  body: string;
  approvedBody: string;
  defaultBody: string;
  reviewStatus: "approved" | "inReview" | "rejected";
  reviewComment: string | null;
};
export type NotificationTemplateList = {
  nextCursor: string | null;
  items: NotificationTemplate[];
  sampleValues: {
    [key: string]: string;
  };
  isProviderConfigured: boolean;
};
export type NotificationTemplateChanges = {
  enabled?: boolean;
  offsetHours?: number;
  body?: string;
};
export type NotificationLog = {
  id: string;
  orderId: string;
  orderNumber: number;
  customerName: string;
  trigger:
    | "orderReceived"
    | "confirmed"
    | "paymentReminder"
    | "pickupReminder"
    | "ready"
    | "cancelled";
  phone: string | null;
  text: string | null;
  pickupAt: string;
  status: "queued" | "sent" | "failed" | "fallbackSms" | "skipped";
  errorCode:
    | "no_phone"
    | "template_disabled"
    | "suppressed_by_owner"
    | "order_closed"
    | "already_paid"
    | "pickup_passed"
    | "pickup_too_soon"
    | "expired"
    | "invalid_number"
    | "opted_out"
    | "message_too_long"
    | "undeliverable"
    | "provider_unavailable"
    | "provider_not_configured"
    | "delivery_unknown"
    | null;
  dueAt: string;
  sentAt: string | null;
  isScheduled: boolean;
  canResend: boolean;
};
export type NotificationLogPage = {
  items: NotificationLog[];
  nextCursor: string | null;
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
export type Deletion = {
  collection: string;
  id: string;
};
export type Changes = {
  cursor: string;
  /** The shop revision that cursor reaches. */
  revision: number;
  hasMore: boolean;
  /** Discard the cache before this page. */
  isReset: boolean;
  serverTime: string;
  shop: Shop;
  deletions: Deletion[];
  menuItems: MenuItem[];
  channelConnections: ChannelConnection[];
  orders: Order[];
  customers: Customer[];
  conversations: Conversation[];
  savedReplies: SavedReply[];
};
export const {
  useGetHealthQuery,
  useLazyGetHealthQuery,
  useSignUpMutation,
  useSignInMutation,
  useRequestPasswordResetMutation,
  useSignOutMutation,
  useGetAccountQuery,
  useLazyGetAccountQuery,
  useDeleteAccountMutation,
  useChangePasswordMutation,
  useCreateShopMutation,
  useGetShopQuery,
  useLazyGetShopQuery,
  useUpdateShopMutation,
  useGetSlugAvailabilityQuery,
  useLazyGetSlugAvailabilityQuery,
  useGetShopCalendarQuery,
  useLazyGetShopCalendarQuery,
  useSetDateOverridesMutation,
  useDeleteDateOverridesMutation,
  useUploadImageMutation,
  useGetChannelConfigurationQuery,
  useLazyGetChannelConfigurationQuery,
  useStartInstagramAuthorizationMutation,
  useConfirmInstagramAuthorizationMutation,
  useConnectChannelMutation,
  useDisconnectChannelMutation,
  useGetChannelWebhookQuery,
  useLazyGetChannelWebhookQuery,
  useRotateChannelWebhookMutation,
  useSearchCustomersQuery,
  useLazySearchCustomersQuery,
  useGetCustomerQuery,
  useLazyGetCustomerQuery,
  useUpdateCustomerMutation,
  useListOrdersQuery,
  useLazyListOrdersQuery,
  useCreateOrderMutation,
  useGetOrderQuery,
  useLazyGetOrderQuery,
  useUpdateOrderMutation,
  useDeleteOrderMutation,
  useChangeOrderStatusMutation,
  useChangeOrderPaidMutation,
  useRecordOrderPaymentMutation,
  useRecordOrderRefundMutation,
  useListOrderHistoryQuery,
  useLazyListOrderHistoryQuery,
  useListPickupDaysQuery,
  useLazyListPickupDaysQuery,
  useExtractOrderDraftMutation,
  useParseDepositsMutation,
  useRecordDepositsMutation,
  useListRecentDepositsQuery,
  useLazyListRecentDepositsQuery,
  useUndoDepositMutation,
  useChangeCashReceiptMutation,
  useGetMergeSuggestionQuery,
  useLazyGetMergeSuggestionQuery,
  useDismissMergeSuggestionMutation,
  useMergeCustomersMutation,
  useListConversationsQuery,
  useLazyListConversationsQuery,
  useGetConversationQuery,
  useLazyGetConversationQuery,
  useMarkConversationReadMutation,
  useListMessagesQuery,
  useLazyListMessagesQuery,
  useCreateReplyMutation,
  useRetryReplyMutation,
  useDiscardReplyMutation,
  useCreateSavedReplyMutation,
  useUpdateSavedReplyMutation,
  useDeleteSavedReplyMutation,
  useListMenuItemsQuery,
  useLazyListMenuItemsQuery,
  useCreateMenuItemMutation,
  useReorderMenuItemsMutation,
  useUpdateMenuItemMutation,
  useDeleteMenuItemMutation,
  useGetOrderFormQuery,
  useLazyGetOrderFormQuery,
  useSaveFormDraftMutation,
  useDiscardFormDraftMutation,
  usePublishFormMutation,
  useSetFormPauseMutation,
  useGetPublicPageQuery,
  useLazyGetPublicPageQuery,
  useCreatePublicOrderMutation,
  useGetSubmittedOrderQuery,
  useLazyGetSubmittedOrderQuery,
  useUploadPublicPhotoMutation,
  useGetPublicOrderQuery,
  useLazyGetPublicOrderQuery,
  useGetSalesReportQuery,
  useLazyGetSalesReportQuery,
  useCreateDocumentLinkMutation,
  useListNotificationTemplatesQuery,
  useLazyListNotificationTemplatesQuery,
  useUpdateNotificationTemplateMutation,
  useListNotificationLogsQuery,
  useLazyListNotificationLogsQuery,
  useResendNotificationMutation,
  useRegisterPushTokenMutation,
  useAcknowledgeOwnerAlertMutation,
  useGetAlertSettingsQuery,
  useLazyGetAlertSettingsQuery,
  useUpdateAlertSettingsMutation,
  useListChangesQuery,
  useLazyListChangesQuery,
} = injectedRtkApi;
