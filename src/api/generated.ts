import { baseApi as api } from './baseApi';
export const addTagTypes = [
  'health',
  'auth',
  'sync',
  'sites',
  'users',
  'turbines',
  'tasks',
  'planning',
  'reports',
  'dayLogs',
  'templates',
  'inspections',
  'attachments',
  'history',
  'errorCodes',
  'assistant',
  'notices',
] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: build => ({
      getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
        query: () => ({ url: `/healthz` }),
        providesTags: ['health'],
      }),
      logIn: build.mutation<LogInApiResponse, LogInApiArg>({
        query: queryArg => ({
          url: `/auth/login`,
          method: 'POST',
          body: queryArg.loginInput,
        }),
        invalidatesTags: ['auth'],
      }),
      enrolTotp: build.mutation<EnrolTotpApiResponse, EnrolTotpApiArg>({
        query: () => ({ url: `/auth/2fa/enrol`, method: 'POST' }),
        invalidatesTags: ['auth'],
      }),
      verifyTotp: build.mutation<VerifyTotpApiResponse, VerifyTotpApiArg>({
        query: queryArg => ({
          url: `/auth/2fa/verify`,
          method: 'POST',
          body: queryArg.totpInput,
        }),
        invalidatesTags: ['auth'],
      }),
      resetOwnTotp: build.mutation<ResetOwnTotpApiResponse, ResetOwnTotpApiArg>({
        query: queryArg => ({
          url: `/auth/2fa/reset`,
          method: 'POST',
          body: queryArg.totpResetInput,
        }),
        invalidatesTags: ['auth'],
      }),
      refreshSession: build.mutation<RefreshSessionApiResponse, RefreshSessionApiArg>({
        query: () => ({ url: `/auth/refresh`, method: 'POST' }),
        invalidatesTags: ['auth'],
      }),
      logOut: build.mutation<LogOutApiResponse, LogOutApiArg>({
        query: () => ({ url: `/auth/logout`, method: 'POST' }),
        invalidatesTags: ['auth'],
      }),
      changePassword: build.mutation<ChangePasswordApiResponse, ChangePasswordApiArg>({
        query: queryArg => ({
          url: `/auth/password`,
          method: 'PUT',
          body: queryArg.passwordChangeInput,
        }),
        invalidatesTags: ['auth'],
      }),
      requestPasswordReset: build.mutation<
        RequestPasswordResetApiResponse,
        RequestPasswordResetApiArg
      >({
        query: queryArg => ({
          url: `/auth/password-reset`,
          method: 'POST',
          body: queryArg.passwordResetInput,
        }),
        invalidatesTags: ['auth'],
      }),
      redeemAccessCode: build.mutation<RedeemAccessCodeApiResponse, RedeemAccessCodeApiArg>({
        query: queryArg => ({
          url: `/auth/access-code`,
          method: 'POST',
          body: queryArg.accessCodeInput,
        }),
        invalidatesTags: ['auth'],
      }),
      getReferenceData: build.query<GetReferenceDataApiResponse, GetReferenceDataApiArg>({
        query: queryArg => ({
          url: `/reference-data`,
          headers: {
            'If-None-Match': queryArg['If-None-Match'],
          },
        }),
        providesTags: ['sync'],
      }),
      listChanges: build.query<ListChangesApiResponse, ListChangesApiArg>({
        query: queryArg => ({
          url: `/sync/changes`,
          params: {
            site_id: queryArg.siteId,
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ['sync'],
      }),
      streamSignals: build.query<StreamSignalsApiResponse, StreamSignalsApiArg>({
        query: () => ({ url: `/sync/signals` }),
        providesTags: ['sync'],
      }),
      listSites: build.query<ListSitesApiResponse, ListSitesApiArg>({
        query: queryArg => ({
          url: `/sites`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ['sites'],
      }),
      createSite: build.mutation<CreateSiteApiResponse, CreateSiteApiArg>({
        query: queryArg => ({
          url: `/sites`,
          method: 'POST',
          body: queryArg.site,
        }),
        invalidatesTags: ['sites'],
      }),
      updateSite: build.mutation<UpdateSiteApiResponse, UpdateSiteApiArg>({
        query: queryArg => ({
          url: `/sites/${queryArg.id}`,
          method: 'PUT',
          body: queryArg.siteUpdate,
        }),
        invalidatesTags: ['sites'],
      }),
      createCrew: build.mutation<CreateCrewApiResponse, CreateCrewApiArg>({
        query: queryArg => ({
          url: `/crews`,
          method: 'POST',
          body: queryArg.crew,
        }),
        invalidatesTags: ['sites'],
      }),
      updateCrew: build.mutation<UpdateCrewApiResponse, UpdateCrewApiArg>({
        query: queryArg => ({
          url: `/crews/${queryArg.id}`,
          method: 'PUT',
          body: queryArg.crewUpdate,
        }),
        invalidatesTags: ['sites'],
      }),
      deleteCrew: build.mutation<DeleteCrewApiResponse, DeleteCrewApiArg>({
        query: queryArg => ({
          url: `/crews/${queryArg.id}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['sites'],
      }),
      listAccounts: build.query<ListAccountsApiResponse, ListAccountsApiArg>({
        query: queryArg => ({
          url: `/users`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ['users'],
      }),
      inviteUser: build.mutation<InviteUserApiResponse, InviteUserApiArg>({
        query: queryArg => ({
          url: `/users`,
          method: 'POST',
          body: queryArg.userCreate,
        }),
        invalidatesTags: ['users'],
      }),
      getAccount: build.query<GetAccountApiResponse, GetAccountApiArg>({
        query: queryArg => ({ url: `/users/${queryArg.id}` }),
        providesTags: ['users'],
      }),
      updateUser: build.mutation<UpdateUserApiResponse, UpdateUserApiArg>({
        query: queryArg => ({
          url: `/users/${queryArg.id}`,
          method: 'PUT',
          body: queryArg.userUpdate,
        }),
        invalidatesTags: ['users'],
      }),
      listAccountEvents: build.query<ListAccountEventsApiResponse, ListAccountEventsApiArg>({
        query: queryArg => ({
          url: `/users/${queryArg.id}/events`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ['users'],
      }),
      issueAccessCode: build.mutation<IssueAccessCodeApiResponse, IssueAccessCodeApiArg>({
        query: queryArg => ({
          url: `/users/${queryArg.id}/access-code`,
          method: 'POST',
        }),
        invalidatesTags: ['users'],
      }),
      resetUserTotp: build.mutation<ResetUserTotpApiResponse, ResetUserTotpApiArg>({
        query: queryArg => ({
          url: `/users/${queryArg.id}/2fa`,
          method: 'DELETE',
        }),
        invalidatesTags: ['users'],
      }),
      revokeUserSessions: build.mutation<RevokeUserSessionsApiResponse, RevokeUserSessionsApiArg>({
        query: queryArg => ({
          url: `/users/${queryArg.id}/sessions`,
          method: 'DELETE',
        }),
        invalidatesTags: ['users'],
      }),
      listTurbines: build.query<ListTurbinesApiResponse, ListTurbinesApiArg>({
        query: queryArg => ({
          url: `/turbines`,
          params: {
            site_id: queryArg.siteId,
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ['turbines'],
      }),
      createTurbine: build.mutation<CreateTurbineApiResponse, CreateTurbineApiArg>({
        query: queryArg => ({
          url: `/turbines`,
          method: 'POST',
          body: queryArg.turbineCreate,
        }),
        invalidatesTags: ['turbines'],
      }),
      importTurbines: build.mutation<ImportTurbinesApiResponse, ImportTurbinesApiArg>({
        query: queryArg => ({
          url: `/turbines/import`,
          method: 'POST',
          body: queryArg.turbineImport,
        }),
        invalidatesTags: ['turbines'],
      }),
      getTurbine: build.query<GetTurbineApiResponse, GetTurbineApiArg>({
        query: queryArg => ({ url: `/turbines/${queryArg.id}` }),
        providesTags: ['turbines'],
      }),
      updateTurbine: build.mutation<UpdateTurbineApiResponse, UpdateTurbineApiArg>({
        query: queryArg => ({
          url: `/turbines/${queryArg.id}`,
          method: 'PUT',
          body: queryArg.turbineUpdate,
        }),
        invalidatesTags: ['turbines'],
      }),
      setTurbineStatus: build.mutation<SetTurbineStatusApiResponse, SetTurbineStatusApiArg>({
        query: queryArg => ({
          url: `/turbines/${queryArg.id}/status`,
          method: 'PUT',
          body: queryArg.turbineStatusUpdate,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['turbines'],
      }),
      getTurbineStatistics: build.query<
        GetTurbineStatisticsApiResponse,
        GetTurbineStatisticsApiArg
      >({
        query: queryArg => ({ url: `/turbines/${queryArg.id}/statistics` }),
        providesTags: ['turbines'],
      }),
      getPastFixes: build.query<GetPastFixesApiResponse, GetPastFixesApiArg>({
        query: queryArg => ({
          url: `/turbines/${queryArg.id}/past-fixes`,
          params: {
            error_code: queryArg.errorCode,
          },
        }),
        providesTags: ['turbines'],
      }),
      listTasks: build.query<ListTasksApiResponse, ListTasksApiArg>({
        query: queryArg => ({
          url: `/tasks`,
          params: {
            site_id: queryArg.siteId,
            status: queryArg.status,
            assignee_id: queryArg.assigneeId,
            source_inspection_id: queryArg.sourceInspectionId,
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ['tasks'],
      }),
      createTask: build.mutation<CreateTaskApiResponse, CreateTaskApiArg>({
        query: queryArg => ({
          url: `/tasks`,
          method: 'POST',
          body: queryArg.taskCreate,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['tasks'],
      }),
      getTask: build.query<GetTaskApiResponse, GetTaskApiArg>({
        query: queryArg => ({ url: `/tasks/${queryArg.id}` }),
        providesTags: ['tasks'],
      }),
      updateTask: build.mutation<UpdateTaskApiResponse, UpdateTaskApiArg>({
        query: queryArg => ({
          url: `/tasks/${queryArg.id}`,
          method: 'PUT',
          body: queryArg.taskUpdate,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['tasks'],
      }),
      assignTask: build.mutation<AssignTaskApiResponse, AssignTaskApiArg>({
        query: queryArg => ({
          url: `/tasks/${queryArg.id}/assignment`,
          method: 'PUT',
          body: queryArg.taskAssignment,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['tasks'],
      }),
      transitionTask: build.mutation<TransitionTaskApiResponse, TransitionTaskApiArg>({
        query: queryArg => ({
          url: `/tasks/${queryArg.id}/events`,
          method: 'POST',
          body: queryArg.taskTransition,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['tasks'],
      }),
      createTaskComment: build.mutation<CreateTaskCommentApiResponse, CreateTaskCommentApiArg>({
        query: queryArg => ({
          url: `/tasks/${queryArg.id}/comments`,
          method: 'POST',
          body: queryArg.taskCommentCreate,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['tasks'],
      }),
      listServicePlans: build.query<ListServicePlansApiResponse, ListServicePlansApiArg>({
        query: queryArg => ({
          url: `/service-plans`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ['planning'],
      }),
      createServicePlan: build.mutation<CreateServicePlanApiResponse, CreateServicePlanApiArg>({
        query: queryArg => ({
          url: `/service-plans`,
          method: 'POST',
          body: queryArg.servicePlan,
        }),
        invalidatesTags: ['planning'],
      }),
      updateServicePlan: build.mutation<UpdateServicePlanApiResponse, UpdateServicePlanApiArg>({
        query: queryArg => ({
          url: `/service-plans/${queryArg.id}`,
          method: 'PUT',
          body: queryArg.servicePlanFields,
        }),
        invalidatesTags: ['planning'],
      }),
      deleteServicePlan: build.mutation<DeleteServicePlanApiResponse, DeleteServicePlanApiArg>({
        query: queryArg => ({
          url: `/service-plans/${queryArg.id}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['planning'],
      }),
      createReport: build.mutation<CreateReportApiResponse, CreateReportApiArg>({
        query: queryArg => ({
          url: `/reports`,
          method: 'POST',
          body: queryArg.reportCreate,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['reports'],
      }),
      getReport: build.query<GetReportApiResponse, GetReportApiArg>({
        query: queryArg => ({ url: `/reports/${queryArg.id}` }),
        providesTags: ['reports'],
      }),
      updateReport: build.mutation<UpdateReportApiResponse, UpdateReportApiArg>({
        query: queryArg => ({
          url: `/reports/${queryArg.id}`,
          method: 'PUT',
          body: queryArg.reportUpdate,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['reports'],
      }),
      deleteReport: build.mutation<DeleteReportApiResponse, DeleteReportApiArg>({
        query: queryArg => ({
          url: `/reports/${queryArg.id}`,
          method: 'DELETE',
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['reports'],
      }),
      listReportRevisions: build.query<ListReportRevisionsApiResponse, ListReportRevisionsApiArg>({
        query: queryArg => ({
          url: `/reports/${queryArg.id}/revisions`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ['reports'],
      }),
      reviewReport: build.mutation<ReviewReportApiResponse, ReviewReportApiArg>({
        query: queryArg => ({
          url: `/reports/${queryArg.id}/review`,
          method: 'PUT',
          body: queryArg.reportReviewInput,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['reports'],
      }),
      exportReportPdf: build.query<ExportReportPdfApiResponse, ExportReportPdfApiArg>({
        query: queryArg => ({ url: `/reports/${queryArg.id}/pdf` }),
        providesTags: ['reports'],
      }),
      listDayLogEntries: build.query<ListDayLogEntriesApiResponse, ListDayLogEntriesApiArg>({
        query: queryArg => ({
          url: `/day-logs`,
          params: {
            user_id: queryArg.userId,
            date: queryArg.date,
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ['dayLogs'],
      }),
      createDayLogEntry: build.mutation<CreateDayLogEntryApiResponse, CreateDayLogEntryApiArg>({
        query: queryArg => ({
          url: `/day-logs`,
          method: 'POST',
          body: queryArg.dayLogEntryCreate,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['dayLogs'],
      }),
      getDayLogEntry: build.query<GetDayLogEntryApiResponse, GetDayLogEntryApiArg>({
        query: queryArg => ({ url: `/day-logs/${queryArg.id}` }),
        providesTags: ['dayLogs'],
      }),
      updateDayLogEntry: build.mutation<UpdateDayLogEntryApiResponse, UpdateDayLogEntryApiArg>({
        query: queryArg => ({
          url: `/day-logs/${queryArg.id}`,
          method: 'PUT',
          body: queryArg.dayLogEntryUpdate,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['dayLogs'],
      }),
      deleteDayLogEntry: build.mutation<DeleteDayLogEntryApiResponse, DeleteDayLogEntryApiArg>({
        query: queryArg => ({
          url: `/day-logs/${queryArg.id}`,
          method: 'DELETE',
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
          params: {
            occurred_at: queryArg.occurredAt,
          },
        }),
        invalidatesTags: ['dayLogs'],
      }),
      listTemplates: build.query<ListTemplatesApiResponse, ListTemplatesApiArg>({
        query: queryArg => ({
          url: `/templates`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ['templates'],
      }),
      createTemplate: build.mutation<CreateTemplateApiResponse, CreateTemplateApiArg>({
        query: queryArg => ({
          url: `/templates`,
          method: 'POST',
          body: queryArg.templateCreate,
        }),
        invalidatesTags: ['templates'],
      }),
      importChecklistItems: build.mutation<
        ImportChecklistItemsApiResponse,
        ImportChecklistItemsApiArg
      >({
        query: queryArg => ({
          url: `/templates/import`,
          method: 'POST',
          body: queryArg.checklistImport,
        }),
        invalidatesTags: ['templates'],
      }),
      getTemplate: build.query<GetTemplateApiResponse, GetTemplateApiArg>({
        query: queryArg => ({ url: `/templates/${queryArg.id}` }),
        providesTags: ['templates'],
      }),
      updateTemplate: build.mutation<UpdateTemplateApiResponse, UpdateTemplateApiArg>({
        query: queryArg => ({
          url: `/templates/${queryArg.id}`,
          method: 'PUT',
          body: queryArg.templateFields,
        }),
        invalidatesTags: ['templates'],
      }),
      deleteTemplate: build.mutation<DeleteTemplateApiResponse, DeleteTemplateApiArg>({
        query: queryArg => ({
          url: `/templates/${queryArg.id}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['templates'],
      }),
      setTemplateArchived: build.mutation<
        SetTemplateArchivedApiResponse,
        SetTemplateArchivedApiArg
      >({
        query: queryArg => ({
          url: `/templates/${queryArg.id}/archived`,
          method: 'PUT',
          body: queryArg.templateArchiveInput,
        }),
        invalidatesTags: ['templates'],
      }),
      createInspection: build.mutation<CreateInspectionApiResponse, CreateInspectionApiArg>({
        query: queryArg => ({
          url: `/inspections`,
          method: 'POST',
          body: queryArg.inspectionCreate,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['inspections'],
      }),
      getInspection: build.query<GetInspectionApiResponse, GetInspectionApiArg>({
        query: queryArg => ({ url: `/inspections/${queryArg.id}` }),
        providesTags: ['inspections'],
      }),
      updateInspection: build.mutation<UpdateInspectionApiResponse, UpdateInspectionApiArg>({
        query: queryArg => ({
          url: `/inspections/${queryArg.id}`,
          method: 'PUT',
          body: queryArg.inspectionUpdate,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['inspections'],
      }),
      deleteInspection: build.mutation<DeleteInspectionApiResponse, DeleteInspectionApiArg>({
        query: queryArg => ({
          url: `/inspections/${queryArg.id}`,
          method: 'DELETE',
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['inspections'],
      }),
      reviewInspection: build.mutation<ReviewInspectionApiResponse, ReviewInspectionApiArg>({
        query: queryArg => ({
          url: `/inspections/${queryArg.id}/review`,
          method: 'PUT',
          body: queryArg.timedAction,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['inspections'],
      }),
      exportInspectionPdf: build.query<ExportInspectionPdfApiResponse, ExportInspectionPdfApiArg>({
        query: queryArg => ({ url: `/inspections/${queryArg.id}/pdf` }),
        providesTags: ['inspections'],
      }),
      uploadAttachment: build.mutation<UploadAttachmentApiResponse, UploadAttachmentApiArg>({
        query: queryArg => ({
          url: `/attachments`,
          method: 'POST',
          body: queryArg.attachmentUpload,
        }),
        invalidatesTags: ['attachments'],
      }),
      downloadAttachment: build.query<DownloadAttachmentApiResponse, DownloadAttachmentApiArg>({
        query: queryArg => ({
          url: `/attachments/${queryArg.id}`,
          params: {
            variant: queryArg.variant,
          },
        }),
        providesTags: ['attachments'],
      }),
      deleteAttachment: build.mutation<DeleteAttachmentApiResponse, DeleteAttachmentApiArg>({
        query: queryArg => ({
          url: `/attachments/${queryArg.id}`,
          method: 'DELETE',
          params: {
            occurred_at: queryArg.occurredAt,
          },
        }),
        invalidatesTags: ['attachments'],
      }),
      searchHistory: build.query<SearchHistoryApiResponse, SearchHistoryApiArg>({
        query: queryArg => ({
          url: `/history`,
          params: {
            site_id: queryArg.siteId,
            turbine_id: queryArg.turbineId,
            error_code: queryArg.errorCode,
            type: queryArg['type'],
            start_date: queryArg.startDate,
            end_date: queryArg.endDate,
            search_text: queryArg.searchText,
            task_id: queryArg.taskId,
            include_day_logs: queryArg.includeDayLogs,
            awaiting_review: queryArg.awaitingReview,
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ['history'],
      }),
      exportHistoryCsv: build.query<ExportHistoryCsvApiResponse, ExportHistoryCsvApiArg>({
        query: queryArg => ({
          url: `/history/csv`,
          params: {
            site_id: queryArg.siteId,
            turbine_id: queryArg.turbineId,
            error_code: queryArg.errorCode,
            type: queryArg['type'],
            start_date: queryArg.startDate,
            end_date: queryArg.endDate,
            search_text: queryArg.searchText,
          },
        }),
        providesTags: ['history'],
      }),
      exportHoursCsv: build.query<ExportHoursCsvApiResponse, ExportHoursCsvApiArg>({
        query: queryArg => ({
          url: `/hours/csv`,
          params: {
            site_id: queryArg.siteId,
            start_date: queryArg.startDate,
            end_date: queryArg.endDate,
          },
        }),
        providesTags: ['history'],
      }),
      createErrorCodeDefinition: build.mutation<
        CreateErrorCodeDefinitionApiResponse,
        CreateErrorCodeDefinitionApiArg
      >({
        query: queryArg => ({
          url: `/error-codes`,
          method: 'POST',
          body: queryArg.errorCodeDefinition,
        }),
        invalidatesTags: ['errorCodes'],
      }),
      importErrorCodes: build.mutation<ImportErrorCodesApiResponse, ImportErrorCodesApiArg>({
        query: queryArg => ({
          url: `/error-codes/import`,
          method: 'POST',
          body: queryArg.errorCodeImport,
        }),
        invalidatesTags: ['errorCodes'],
      }),
      updateErrorCodeDefinition: build.mutation<
        UpdateErrorCodeDefinitionApiResponse,
        UpdateErrorCodeDefinitionApiArg
      >({
        query: queryArg => ({
          url: `/error-codes/${queryArg.id}`,
          method: 'PUT',
          body: queryArg.errorCodeFields,
        }),
        invalidatesTags: ['errorCodes'],
      }),
      deleteErrorCodeDefinition: build.mutation<
        DeleteErrorCodeDefinitionApiResponse,
        DeleteErrorCodeDefinitionApiArg
      >({
        query: queryArg => ({
          url: `/error-codes/${queryArg.id}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['errorCodes'],
      }),
      askAssistant: build.mutation<AskAssistantApiResponse, AskAssistantApiArg>({
        query: queryArg => ({
          url: `/assistant/ask`,
          method: 'POST',
          body: queryArg.assistantQuestion,
        }),
        invalidatesTags: ['assistant'],
      }),
      listAssistantMessages: build.query<
        ListAssistantMessagesApiResponse,
        ListAssistantMessagesApiArg
      >({
        query: queryArg => ({
          url: `/assistant/messages`,
          params: {
            turbine_id: queryArg.turbineId,
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ['assistant'],
      }),
      createNotice: build.mutation<CreateNoticeApiResponse, CreateNoticeApiArg>({
        query: queryArg => ({
          url: `/notices`,
          method: 'POST',
          body: queryArg.noticeCreate,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['notices'],
      }),
      acknowledgeNotice: build.mutation<AcknowledgeNoticeApiResponse, AcknowledgeNoticeApiArg>({
        query: queryArg => ({
          url: `/notices/${queryArg.id}/acknowledgements`,
          method: 'POST',
          body: queryArg.timedAction,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['notices'],
      }),
      clearNotice: build.mutation<ClearNoticeApiResponse, ClearNoticeApiArg>({
        query: queryArg => ({
          url: `/notices/${queryArg.id}/clearance`,
          method: 'POST',
          body: queryArg.timedAction,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['notices'],
      }),
      markNotificationRead: build.mutation<
        MarkNotificationReadApiResponse,
        MarkNotificationReadApiArg
      >({
        query: queryArg => ({
          url: `/notifications/${queryArg.id}/read`,
          method: 'PUT',
          body: queryArg.timedAction,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['notices'],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as api };
export type GetHealthApiResponse = /** status 200 OK */ Health;
export type GetHealthApiArg = void;
export type LogInApiResponse = /** status 200 OK */ PasswordGrant;
export type LogInApiArg = {
  loginInput: LoginInput;
};
export type EnrolTotpApiResponse = /** status 200 OK */ TotpEnrolment;
export type EnrolTotpApiArg = void;
export type VerifyTotpApiResponse = /** status 200 OK */ Session;
export type VerifyTotpApiArg = {
  totpInput: TotpInput;
};
export type ResetOwnTotpApiResponse = unknown;
export type ResetOwnTotpApiArg = {
  totpResetInput: TotpResetInput;
};
export type RefreshSessionApiResponse = /** status 200 OK */ Session;
export type RefreshSessionApiArg = void;
export type LogOutApiResponse = unknown;
export type LogOutApiArg = void;
export type ChangePasswordApiResponse = unknown;
export type ChangePasswordApiArg = {
  passwordChangeInput: PasswordChangeInput;
};
export type RequestPasswordResetApiResponse = /** status 200 OK */ PasswordResetReceipt;
export type RequestPasswordResetApiArg = {
  passwordResetInput: PasswordResetInput;
};
export type RedeemAccessCodeApiResponse = /** status 200 OK */ PasswordGrant;
export type RedeemAccessCodeApiArg = {
  accessCodeInput: AccessCodeInput;
};
export type GetReferenceDataApiResponse = /** status 200 OK */ ReferenceData;
export type GetReferenceDataApiArg = {
  'If-None-Match'?: string;
};
export type ListChangesApiResponse = /** status 200 OK */ ChangePage;
export type ListChangesApiArg = {
  siteId: Id;
  limit?: number;
  cursor?: string;
};
export type StreamSignalsApiResponse = unknown;
export type StreamSignalsApiArg = void;
export type ListSitesApiResponse = /** status 200 OK */ SiteList;
export type ListSitesApiArg = {
  limit?: number;
  cursor?: string;
};
export type CreateSiteApiResponse = /** status 201 Created */ Site;
export type CreateSiteApiArg = {
  site: Site;
};
export type UpdateSiteApiResponse = /** status 200 OK */ Site;
export type UpdateSiteApiArg = {
  id: Id;
  siteUpdate: SiteUpdate;
};
export type CreateCrewApiResponse = /** status 201 Created */ Crew;
export type CreateCrewApiArg = {
  crew: Crew;
};
export type UpdateCrewApiResponse = /** status 200 OK */ Crew;
export type UpdateCrewApiArg = {
  id: Id;
  crewUpdate: CrewUpdate;
};
export type DeleteCrewApiResponse = unknown;
export type DeleteCrewApiArg = {
  id: Id;
};
export type ListAccountsApiResponse = /** status 200 OK */ AccountList;
export type ListAccountsApiArg = {
  limit?: number;
  cursor?: string;
};
export type InviteUserApiResponse = /** status 201 Created */ AccessCode;
export type InviteUserApiArg = {
  userCreate: UserCreate;
};
export type GetAccountApiResponse = /** status 200 OK */ Account;
export type GetAccountApiArg = {
  id: Id;
};
export type UpdateUserApiResponse = /** status 200 OK */ Account;
export type UpdateUserApiArg = {
  id: Id;
  userUpdate: UserUpdate;
};
export type ListAccountEventsApiResponse = /** status 200 OK */ AccountEventList;
export type ListAccountEventsApiArg = {
  id: Id;
  limit?: number;
  cursor?: string;
};
export type IssueAccessCodeApiResponse = /** status 200 OK */ AccessCode;
export type IssueAccessCodeApiArg = {
  id: Id;
};
export type ResetUserTotpApiResponse = /** status 200 OK */ Account;
export type ResetUserTotpApiArg = {
  id: Id;
};
export type RevokeUserSessionsApiResponse = /** status 200 OK */ Account;
export type RevokeUserSessionsApiArg = {
  id: Id;
};
export type ListTurbinesApiResponse = /** status 200 OK */ TurbineList;
export type ListTurbinesApiArg = {
  siteId?: Id;
  limit?: number;
  cursor?: string;
};
export type CreateTurbineApiResponse = /** status 201 Created */ Turbine;
export type CreateTurbineApiArg = {
  turbineCreate: TurbineCreate;
};
export type ImportTurbinesApiResponse = /** status 200 OK */ ImportResult;
export type ImportTurbinesApiArg = {
  turbineImport: TurbineImport;
};
export type GetTurbineApiResponse = /** status 200 OK */ Turbine;
export type GetTurbineApiArg = {
  id: Id;
};
export type UpdateTurbineApiResponse = /** status 200 OK */ Turbine;
export type UpdateTurbineApiArg = {
  id: Id;
  turbineUpdate: TurbineUpdate;
};
export type SetTurbineStatusApiResponse = /** status 200 OK */ Turbine;
export type SetTurbineStatusApiArg = {
  id: Id;
  /** A repeat within 90 days gets the first successful response and changes nothing. */
  'Idempotency-Key'?: string;
  turbineStatusUpdate: TurbineStatusUpdate;
};
export type GetTurbineStatisticsApiResponse = /** status 200 OK */ TurbineStatistics;
export type GetTurbineStatisticsApiArg = {
  id: Id;
};
export type GetPastFixesApiResponse = /** status 200 OK */ PastFixes;
export type GetPastFixesApiArg = {
  id: Id;
  errorCode: ErrorCode;
};
export type ListTasksApiResponse = /** status 200 OK */ TaskList;
export type ListTasksApiArg = {
  siteId?: Id;
  status?: TaskStatus;
  assigneeId?: Id;
  sourceInspectionId?: Id;
  limit?: number;
  cursor?: string;
};
export type CreateTaskApiResponse = /** status 201 Created */ Task;
export type CreateTaskApiArg = {
  /** A repeat within 90 days gets the first successful response and changes nothing. */
  'Idempotency-Key'?: string;
  taskCreate: TaskCreate;
};
export type GetTaskApiResponse = /** status 200 OK */ Task;
export type GetTaskApiArg = {
  id: Id;
};
export type UpdateTaskApiResponse = /** status 200 OK */ Task;
export type UpdateTaskApiArg = {
  id: Id;
  /** A repeat within 90 days gets the first successful response and changes nothing. */
  'Idempotency-Key'?: string;
  taskUpdate: TaskUpdate;
};
export type AssignTaskApiResponse = /** status 200 OK */ Task;
export type AssignTaskApiArg = {
  id: Id;
  /** A repeat within 90 days gets the first successful response and changes nothing. */
  'Idempotency-Key'?: string;
  taskAssignment: TaskAssignment;
};
export type TransitionTaskApiResponse = /** status 200 OK */ Task;
export type TransitionTaskApiArg = {
  id: Id;
  /** A repeat within 90 days gets the first successful response and changes nothing. */
  'Idempotency-Key'?: string;
  taskTransition: TaskTransition;
};
export type CreateTaskCommentApiResponse = /** status 200 OK */ Task;
export type CreateTaskCommentApiArg = {
  id: Id;
  /** A repeat within 90 days gets the first successful response and changes nothing. */
  'Idempotency-Key'?: string;
  taskCommentCreate: TaskCommentCreate;
};
export type ListServicePlansApiResponse = /** status 200 OK */ ServicePlanList;
export type ListServicePlansApiArg = {
  limit?: number;
  cursor?: string;
};
export type CreateServicePlanApiResponse = /** status 201 Created */ ServicePlanReceipt;
export type CreateServicePlanApiArg = {
  servicePlan: ServicePlan;
};
export type UpdateServicePlanApiResponse = /** status 200 OK */ ServicePlanReceipt;
export type UpdateServicePlanApiArg = {
  id: Id;
  servicePlanFields: ServicePlanFields;
};
export type DeleteServicePlanApiResponse = unknown;
export type DeleteServicePlanApiArg = {
  id: Id;
};
export type CreateReportApiResponse = /** status 201 Created */ Report;
export type CreateReportApiArg = {
  /** A repeat within 90 days gets the first successful response and changes nothing. */
  'Idempotency-Key'?: string;
  reportCreate: ReportCreate;
};
export type GetReportApiResponse = /** status 200 OK */ Report;
export type GetReportApiArg = {
  id: Id;
};
export type UpdateReportApiResponse = /** status 200 OK */ Report;
export type UpdateReportApiArg = {
  id: Id;
  /** A repeat within 90 days gets the first successful response and changes nothing. */
  'Idempotency-Key'?: string;
  reportUpdate: ReportUpdate;
};
export type DeleteReportApiResponse = /** status 200 OK */ Tombstone;
export type DeleteReportApiArg = {
  id: Id;
  /** A repeat within 90 days gets the first successful response and changes nothing. */
  'Idempotency-Key'?: string;
};
export type ListReportRevisionsApiResponse = /** status 200 OK */ ReportRevisionList;
export type ListReportRevisionsApiArg = {
  id: Id;
  limit?: number;
  cursor?: string;
};
export type ReviewReportApiResponse = /** status 200 OK */ Report;
export type ReviewReportApiArg = {
  id: Id;
  /** A repeat within 90 days gets the first successful response and changes nothing. */
  'Idempotency-Key'?: string;
  reportReviewInput: ReportReviewInput;
};
export type ExportReportPdfApiResponse = /** status 200 OK */ Binary;
export type ExportReportPdfApiArg = {
  id: Id;
};
export type ListDayLogEntriesApiResponse = /** status 200 OK */ DayLogEntryList;
export type ListDayLogEntriesApiArg = {
  userId: Id;
  date: CalendarDate;
  limit?: number;
  cursor?: string;
};
export type CreateDayLogEntryApiResponse = /** status 201 Created */ DayLogEntry;
export type CreateDayLogEntryApiArg = {
  /** A repeat within 90 days gets the first successful response and changes nothing. */
  'Idempotency-Key'?: string;
  dayLogEntryCreate: DayLogEntryCreate;
};
export type GetDayLogEntryApiResponse = /** status 200 OK */ DayLogEntry;
export type GetDayLogEntryApiArg = {
  id: Id;
};
export type UpdateDayLogEntryApiResponse = /** status 200 OK */ DayLogEntry;
export type UpdateDayLogEntryApiArg = {
  id: Id;
  /** A repeat within 90 days gets the first successful response and changes nothing. */
  'Idempotency-Key'?: string;
  dayLogEntryUpdate: DayLogEntryUpdate;
};
export type DeleteDayLogEntryApiResponse = /** status 200 OK */ Tombstone;
export type DeleteDayLogEntryApiArg = {
  id: Id;
  /** A repeat within 90 days gets the first successful response and changes nothing. */
  'Idempotency-Key'?: string;
  occurredAt?: OccurredAt;
};
export type ListTemplatesApiResponse = /** status 200 OK */ ChecklistTemplateList;
export type ListTemplatesApiArg = {
  limit?: number;
  cursor?: string;
};
export type CreateTemplateApiResponse = /** status 201 Created */ ChecklistTemplate;
export type CreateTemplateApiArg = {
  templateCreate: TemplateCreate;
};
export type ImportChecklistItemsApiResponse = /** status 200 OK */ ImportResult;
export type ImportChecklistItemsApiArg = {
  checklistImport: ChecklistImport;
};
export type GetTemplateApiResponse = /** status 200 OK */ ChecklistTemplate;
export type GetTemplateApiArg = {
  id: Id;
};
export type UpdateTemplateApiResponse = /** status 200 OK */ ChecklistTemplate;
export type UpdateTemplateApiArg = {
  id: Id;
  templateFields: TemplateFields;
};
export type DeleteTemplateApiResponse = unknown;
export type DeleteTemplateApiArg = {
  id: Id;
};
export type SetTemplateArchivedApiResponse = /** status 200 OK */ ChecklistTemplate;
export type SetTemplateArchivedApiArg = {
  id: Id;
  templateArchiveInput: TemplateArchiveInput;
};
export type CreateInspectionApiResponse = /** status 201 Created */ Inspection;
export type CreateInspectionApiArg = {
  /** A repeat within 90 days gets the first successful response and changes nothing. */
  'Idempotency-Key'?: string;
  inspectionCreate: InspectionCreate;
};
export type GetInspectionApiResponse = /** status 200 OK */ Inspection;
export type GetInspectionApiArg = {
  id: Id;
};
export type UpdateInspectionApiResponse = /** status 200 OK */ Inspection;
export type UpdateInspectionApiArg = {
  id: Id;
  /** A repeat within 90 days gets the first successful response and changes nothing. */
  'Idempotency-Key'?: string;
  inspectionUpdate: InspectionUpdate;
};
export type DeleteInspectionApiResponse = /** status 200 OK */ Tombstone;
export type DeleteInspectionApiArg = {
  id: Id;
  /** A repeat within 90 days gets the first successful response and changes nothing. */
  'Idempotency-Key'?: string;
};
export type ReviewInspectionApiResponse = /** status 200 OK */ Inspection;
export type ReviewInspectionApiArg = {
  id: Id;
  /** A repeat within 90 days gets the first successful response and changes nothing. */
  'Idempotency-Key'?: string;
  timedAction: TimedAction;
};
export type ExportInspectionPdfApiResponse = /** status 200 OK */ Binary;
export type ExportInspectionPdfApiArg = {
  id: Id;
};
export type UploadAttachmentApiResponse = /** status 201 Created */ Attachment;
export type UploadAttachmentApiArg = {
  attachmentUpload: AttachmentUpload;
};
export type DownloadAttachmentApiResponse =
  /** status 200 OK */ Binary | /** status 206 The requested byte range */ Binary;
export type DownloadAttachmentApiArg = {
  id: Id;
  variant?: 'original' | 'thumbnail';
};
export type DeleteAttachmentApiResponse = /** status 200 OK */ AttachmentDeletion;
export type DeleteAttachmentApiArg = {
  id: Id;
  occurredAt?: OccurredAt;
};
export type SearchHistoryApiResponse = /** status 200 OK */ HistoryItemList;
export type SearchHistoryApiArg = {
  siteId?: Id;
  turbineId?: Id;
  errorCode?: ErrorCode;
  type?: HistoryType;
  /** First date, in the site's timezone. */
  startDate?: CalendarDate;
  /** Last date, in the site's timezone. */
  endDate?: CalendarDate;
  searchText?: string;
  /** Only the reports and inspections linked to this task. */
  taskId?: Id;
  /** Adds the day log entries that name a turbine and that the caller may read. */
  includeDayLogs?: boolean;
  /** Only the reports and inspections that have no review. */
  awaitingReview?: boolean;
  limit?: number;
  cursor?: string;
};
export type ExportHistoryCsvApiResponse = /** status 200 OK */ Binary;
export type ExportHistoryCsvApiArg = {
  siteId?: Id;
  turbineId?: Id;
  errorCode?: ErrorCode;
  type?: HistoryType;
  /** First date, in the site's timezone. */
  startDate?: CalendarDate;
  /** Last date, in the site's timezone. */
  endDate?: CalendarDate;
  searchText?: string;
};
export type ExportHoursCsvApiResponse = /** status 200 OK */ Binary;
export type ExportHoursCsvApiArg = {
  siteId: Id;
  startDate: CalendarDate;
  endDate: CalendarDate;
};
export type CreateErrorCodeDefinitionApiResponse = /** status 201 Created */ ErrorCodeDefinition;
export type CreateErrorCodeDefinitionApiArg = {
  errorCodeDefinition: ErrorCodeDefinition;
};
export type ImportErrorCodesApiResponse = /** status 200 OK */ ImportResult;
export type ImportErrorCodesApiArg = {
  errorCodeImport: ErrorCodeImport;
};
export type UpdateErrorCodeDefinitionApiResponse = /** status 200 OK */ ErrorCodeDefinition;
export type UpdateErrorCodeDefinitionApiArg = {
  id: Id;
  errorCodeFields: ErrorCodeFields;
};
export type DeleteErrorCodeDefinitionApiResponse = unknown;
export type DeleteErrorCodeDefinitionApiArg = {
  id: Id;
};
export type AskAssistantApiResponse = /** status 200 OK */ AssistantMessage;
export type AskAssistantApiArg = {
  assistantQuestion: AssistantQuestion;
};
export type ListAssistantMessagesApiResponse = /** status 200 OK */ AssistantMessageList;
export type ListAssistantMessagesApiArg = {
  turbineId?: Id;
  limit?: number;
  cursor?: string;
};
export type CreateNoticeApiResponse = /** status 201 Created */ Notice;
export type CreateNoticeApiArg = {
  /** A repeat within 90 days gets the first successful response and changes nothing. */
  'Idempotency-Key'?: string;
  noticeCreate: NoticeCreate;
};
export type AcknowledgeNoticeApiResponse = /** status 200 OK */ Notice;
export type AcknowledgeNoticeApiArg = {
  id: Id;
  /** A repeat within 90 days gets the first successful response and changes nothing. */
  'Idempotency-Key'?: string;
  timedAction: TimedAction;
};
export type ClearNoticeApiResponse = /** status 200 OK */ Notice;
export type ClearNoticeApiArg = {
  id: Id;
  /** A repeat within 90 days gets the first successful response and changes nothing. */
  'Idempotency-Key'?: string;
  timedAction: TimedAction;
};
export type MarkNotificationReadApiResponse = /** status 200 OK */ UserNotification;
export type MarkNotificationReadApiArg = {
  id: Id;
  /** A repeat within 90 days gets the first successful response and changes nothing. */
  'Idempotency-Key'?: string;
  timedAction: TimedAction;
};
export type Health = {
  service: 'uptower';
};
export type FieldError = {
  /** A dotted path. An inspection item is `results.<item_key>`. */
  field: string;
  code: string;
};
export type Problem = {
  type: string;
  title: string;
  status: number;
  code: string;
  detail?: string;
  errors?: FieldError[];
  /** When a lock (423) or limit (429) lifts. */
  retry_at?: string;
};
export type PasswordGrant = {
  token: string;
  mfa_enrolled: boolean;
};
export type Email = string;
export type Password = string;
export type LoginInput = {
  email: Email;
  password: Password;
};
export type TotpEnrolment = {
  secret: string;
  otpauth_url: string;
};
export type Instant = string;
export type Id = string;
export type Name = string;
export type Role = 'technician' | 'supervisor';
export type SiteIds = Id[];
export type User = {
  id: Id;
  email: Email;
  display_name: Name;
  role: Role;
  crew_id?: Id;
  site_ids: SiteIds;
  mfa_enrolled: boolean;
  active: boolean;
};
export type Session = {
  token: string;
  expires_at: Instant;
  server_time: Instant;
  user: User;
};
export type TotpCode = string;
export type TotpInput = {
  code: TotpCode;
};
export type TotpResetInput = {
  password: Password;
  code: TotpCode;
};
export type NewPassword = string;
export type PasswordChangeInput = {
  current_password: Password;
  new_password: NewPassword;
};
export type PasswordResetReceipt = {
  /** False when the server has no SMTP settings, so the code must come from a supervisor. */
  mail_enabled: boolean;
};
export type PasswordResetInput = {
  email: Email;
};
export type AccessCodeInput = {
  code: string;
  new_password: NewPassword;
};
export type Timezone = string;
export type Site = {
  id: Id;
  name: Name;
  timezone: Timezone;
};
export type Crew = {
  id: Id;
  name: Name;
  site_id: Id;
};
export type Person = {
  id: Id;
  display_name: Name;
  role: Role;
  crew_id?: Id;
  /** The sites that they currently share with the caller. */
  site_ids: Id[];
  active: boolean;
};
export type ItemKey = string;
export type ReadingValue = number;
export type ReadingLimits = {
  unit: string;
  minimum?: ReadingValue;
  maximum?: ReadingValue;
};
export type ChecklistItem = {
  key: ItemKey;
  text: string;
  required: boolean;
  reading?: ReadingLimits;
};
export type ChecklistSection = {
  title: Name;
  items: ChecklistItem[];
};
export type TemplateFields = {
  name: Name;
  sections: ChecklistSection[];
  published: boolean;
};
export type VersionNumber = number;
export type ChecklistTemplate = TemplateFields & {
  id: Id;
  template_id: Id;
  version: VersionNumber;
  archived: boolean;
  updated_at: Instant;
};
export type ErrorCode = string;
export type ErrorCodeFields = {
  model: Name;
  code: ErrorCode;
  description: string;
};
export type ErrorCodeDefinition = ErrorCodeFields & {
  id: Id;
};
export type ReferenceData = {
  user: User;
  sites: Site[];
  crews: Crew[];
  people: Person[];
  /** Every published version. */
  templates: ChecklistTemplate[];
  error_codes: ErrorCodeDefinition[];
};
export type TurbineStatus = 'operating' | 'stopped' | 'maintenance';
export type LatestReading = {
  template_id: Id;
  item_key: ItemKey;
  value: ReadingValue;
  unit: string;
  recorded_at: Instant;
};
export type ChangeNumber = number;
export type Turbine = {
  id: Id;
  site_id: Id;
  tag: string;
  /** Empty when unknown. */
  model: string;
  /** Empty when unknown. */
  serial: string;
  status: TurbineStatus;
  latest_readings: LatestReading[];
  change_number: ChangeNumber;
};
export type ReferenceNumber = string;
export type TaskTitle = string;
export type TaskDescription = string;
export type TaskPriority = 'low' | 'normal' | 'high' | 'urgent';
export type CalendarDate = string;
export type ErrorCodes = ErrorCode[];
export type TaskStatus =
  | 'new'
  | 'assigned'
  | 'accepted'
  | 'in_progress'
  | 'paused'
  | 'completed'
  | 'declined'
  | 'cancelled';
export type TaskEvent = {
  id: Id;
  task_id: Id;
  from_status: TaskStatus;
  to_status: TaskStatus;
  assignee_id?: Id;
  crew_id?: Id;
  by_user: Id;
  at: Instant;
  received_at: Instant;
  note?: string;
};
export type TaskComment = {
  id: Id;
  text: string;
  by_user: Id;
  at: Instant;
};
export type Task = {
  id: Id;
  reference_number: ReferenceNumber;
  site_id: Id;
  turbine_id: Id;
  title: TaskTitle;
  description: TaskDescription;
  priority: TaskPriority;
  due_date: CalendarDate;
  error_codes: ErrorCodes;
  assignee_id?: Id;
  crew_id?: Id;
  template_version_id?: Id;
  source_inspection_id?: Id;
  source_item_key?: ItemKey;
  status: TaskStatus;
  status_reason?: string;
  /** Set once an urgent assignment has waited 10 minutes for acceptance. */
  escalated_at?: string;
  created_by: Id;
  created_at: Instant;
  updated_at: Instant;
  version: VersionNumber;
  /** In the order in which the server applied them. */
  events: TaskEvent[];
  comments: TaskComment[];
  change_number: ChangeNumber;
};
export type ReportContent = {
  turbine_id: Id;
  task_id?: Id;
  error_codes: ErrorCodes;
  no_error_code: boolean;
  started_at: Instant;
  ended_at: Instant;
  problem: string;
  solution: string;
  parts?: string;
  updated_at: Instant;
};
export type SubmissionStatus = 'draft' | 'submitted';
export type ReviewDecision = 'reviewed' | 'changes_requested';
export type Review = {
  decision: ReviewDecision;
  note?: string;
  by_user: Id;
  at: Instant;
};
export type ReportRevision = {
  id: Id;
  report_id: Id;
  revision: VersionNumber;
  snapshot: ReportContent;
  by_user: Id;
  at: Instant;
};
export type AttachmentOwnerType = 'report' | 'inspection_item' | 'day_log';
export type AttachmentKind = 'photo' | 'video' | 'file';
export type UploadState = 'pending' | 'uploaded' | 'failed';
export type Attachment = {
  id: Id;
  owner_type: AttachmentOwnerType;
  owner_id: Id;
  kind: AttachmentKind;
  file_name: string;
  object_key: string;
  mime: string;
  size_bytes: number;
  sha256: string;
  upload_state: UploadState;
};
export type Report = ReportContent & {
  id: Id;
  reference_number: ReferenceNumber;
  site_id: Id;
  author_id: Id;
  status: SubmissionStatus;
  revision: VersionNumber;
  created_at: Instant;
  submitted_at?: Instant;
  review?: Review;
  revisions: ReportRevision[];
  attachments: Attachment[];
  change_number: ChangeNumber;
};
export type ItemResult = 'pass' | 'fail' | 'na';
export type InspectionItemResult = {
  id: Id;
  inspection_id: Id;
  item_key: ItemKey;
  result?: ItemResult;
  note?: string;
  reading?: ReadingValue;
  answered_by: Id;
  attachments: Attachment[];
};
export type Inspection = {
  id: Id;
  reference_number: ReferenceNumber;
  site_id: Id;
  turbine_id: Id;
  task_id?: Id;
  template_version_id: Id;
  inspector_id: Id;
  status: SubmissionStatus;
  started_at: Instant;
  updated_at: Instant;
  submitted_at?: Instant;
  review?: Review;
  results: InspectionItemResult[];
  change_number: ChangeNumber;
};
export type TimeOfDay = string;
export type DayLogCategory = 'travel' | 'work' | 'standby' | 'safety' | 'weather_hold' | 'other';
export type DayLogEntryFields = {
  date: CalendarDate;
  time: TimeOfDay;
  end_time?: TimeOfDay;
  turbine_id?: Id;
  category: DayLogCategory;
  note: string;
};
export type DayLogEntry = DayLogEntryFields & {
  id: Id;
  site_id: Id;
  user_id: Id;
  created_at: Instant;
  received_at: Instant;
  attachments: Attachment[];
  change_number: ChangeNumber;
};
export type NoticeKind = 'update' | 'weather_hold';
export type NoticeAcknowledgement = {
  user_id: Id;
  at: Instant;
};
export type Notice = {
  id: Id;
  site_id: Id;
  kind: NoticeKind;
  text: string;
  created_by: Id;
  created_at: Instant;
  cleared_by?: Id;
  cleared_at?: Instant;
  acknowledgements: NoticeAcknowledgement[];
  change_number: ChangeNumber;
};
export type NotificationKind =
  | 'task_assigned'
  | 'task_reassigned'
  | 'task_cancelled'
  | 'task_declined'
  | 'task_commented'
  | 'task_unaccepted'
  | 'service_planned'
  | 'changes_requested'
  | 'notice_posted'
  | 'weather_hold'
  | 'all_clear';
export type NotificationContent = {
  id: Id;
  kind: NotificationKind;
  title: string;
  body: string;
  task_id?: Id;
  report_id?: Id;
  notice_id?: Id;
};
export type UserNotification = NotificationContent & {
  site_id: Id;
  created_at: Instant;
  read_at?: Instant;
  change_number: ChangeNumber;
};
export type RecordType =
  'turbine' | 'task' | 'report' | 'inspection' | 'day_log' | 'notice' | 'notification';
export type Tombstone = {
  record_type: RecordType;
  id: Id;
  site_id: Id;
  change_number: ChangeNumber;
};
export type ChangePage = {
  turbines: Turbine[];
  tasks: Task[];
  reports: Report[];
  inspections: Inspection[];
  day_logs: DayLogEntry[];
  notices: Notice[];
  notifications: UserNotification[];
  tombstones: Tombstone[];
  cursor: string;
  has_more: boolean;
  server_time: Instant;
};
export type SignalAuthentication = {
  token: string;
};
export type SignalType = 'ready' | 'site_changed' | 'reference_changed' | 'notification';
export type Signal = {
  type: SignalType;
  site_id?: Id;
  notification?: NotificationContent;
};
export type SiteList = {
  items: Site[];
  next_cursor: string | null;
};
export type SiteUpdate = {
  name: Name;
  timezone: Timezone;
};
export type CrewUpdate = {
  name: Name;
};
export type Account = {
  user: User;
  invitation_pending: boolean;
  session_count: number;
  last_signed_in_at?: Instant;
  locked_until?: Instant;
  /** Whether the caller has all of this account's sites. */
  administrable: boolean;
};
export type AccountList = {
  items: Account[];
  next_cursor: string | null;
};
export type AccessCode = {
  user_id: Id;
  purpose: 'invitation' | 'password_reset';
  code: string;
  expires_at: Instant;
  mail_enabled: boolean;
};
export type UserFields = {
  email: Email;
  display_name: Name;
  role: Role;
  crew_id?: Id;
  site_ids: SiteIds;
};
export type UserCreate = UserFields & {
  id: Id;
};
export type UserUpdate = UserFields & {
  active: boolean;
};
export type AccountEventKind =
  | 'invited'
  | 'invitation_accepted'
  | 'details_changed'
  | 'role_changed'
  | 'crew_changed'
  | 'sites_changed'
  | 'deactivated'
  | 'reactivated'
  | 'access_code_issued'
  | 'password_changed'
  | 'totp_reset'
  | 'sessions_revoked'
  | 'recovered';
export type AccountEvent = {
  id: Id;
  kind: AccountEventKind;
  /** Absent for the operator's commands. */
  by_user_name?: string;
  at: Instant;
};
export type AccountEventList = {
  items: AccountEvent[];
  next_cursor: string | null;
};
export type TurbineList = {
  items: Turbine[];
  next_cursor: string | null;
};
export type TurbineUpdate = {
  tag: string;
  model?: string;
  serial?: string;
};
export type TurbineCreate = TurbineUpdate & {
  id: Id;
  site_id: Id;
  status?: TurbineStatus;
};
export type RejectedRow = {
  row_number: number;
  field: string;
  code: string;
  message: string;
};
export type PreviewRow = {
  row_number: number;
  action: 'create' | 'update';
  title: string;
  summary: string;
};
export type ImportColumn = {
  header: string;
  sample_values: string[];
};
export type ImportResult = {
  created_count: number;
  updated_count: number;
  unchanged_count: number;
  rejected_count: number;
  rejected_rows: RejectedRow[];
  preview_rows: PreviewRow[];
  columns: ImportColumn[];
  column_mapping: {
    [key: string]: string;
  };
  /** The wind farms that the file lists. */
  wind_farms: string[];
  /** The wind farm whose rows were taken. */
  wind_farm?: string;
  /** Required fields without a column, and `wind_farm` when one must be chosen. Outside a dry run these are a 422. */
  missing_fields: string[];
};
export type ImportFields = {
  /** CSV or xlsx of at most 10 MB and 50,000 rows. */
  file: Blob;
  /** A JSON object from field to column header. Without it, the suggested mapping applies. */
  column_mapping?: string;
  dry_run?: boolean;
};
export type TurbineImport = ImportFields & {
  site_id: Id;
  /** Which wind farm to take from a file that lists several. */
  wind_farm?: string;
};
export type OccurredAt = string;
export type TurbineStatusUpdate = {
  status: TurbineStatus;
  occurred_at?: OccurredAt;
};
export type ErrorCodeCount = {
  code: ErrorCode;
  /** From the catalogue, or else the newest report's problem. */
  description: string;
  report_count: number;
};
export type ReadingPoint = {
  inspection_id: Id;
  value: ReadingValue;
  recorded_at: Instant;
};
export type ReadingSeries = {
  template_id: Id;
  item_key: ItemKey;
  text: string;
  limits: ReadingLimits;
  /** Oldest first. */
  points: ReadingPoint[];
};
export type TurbineStatistics = {
  /** The number of history items, readable day log entries included. */
  history_count: number;
  /** Twelve months ago. Absent when that period has no coded report and the counts cover all time. */
  counted_since?: string;
  error_code_counts: ErrorCodeCount[];
  reading_series: ReadingSeries[];
};
export type PastFixes = {
  report_count: number;
  items: Report[];
};
export type TaskList = {
  items: Task[];
  next_cursor: string | null;
};
export type TaskFields = {
  turbine_id: Id;
  title: TaskTitle;
  description: TaskDescription;
  priority: TaskPriority;
  due_date: CalendarDate;
  template_version_id?: Id;
  error_codes?: ErrorCodes;
  occurred_at?: OccurredAt;
};
export type TaskCreate = TaskFields & {
  id: Id;
  assignee_id?: string | null;
  crew_id?: Id;
  source_inspection_id?: Id;
  source_item_key?: ItemKey;
};
export type TaskUpdate = TaskFields & {
  version: VersionNumber;
};
export type TaskAssignment = {
  version: VersionNumber;
  assignee_id?: Id;
  crew_id?: Id;
  occurred_at?: OccurredAt;
};
export type TaskTransition = {
  to_status: TaskStatus;
  version: VersionNumber;
  note?: string | null;
  occurred_at?: OccurredAt;
};
export type TaskCommentCreate = {
  id: Id;
  text: string;
  occurred_at?: OccurredAt;
};
export type Recurrence = {
  interval: number;
  unit: 'week' | 'month';
};
export type ServicePlanFields = {
  turbine_ids: Id[];
  title: TaskTitle;
  description: TaskDescription;
  priority: TaskPriority;
  /** Of the next occurrence. A repeating service gets its tasks 14 days ahead, and a single one at once. */
  due_date: string;
  assignee_id?: Id;
  crew_id?: Id;
  /** A later occurrence uses this template's newest published version. */
  template_version_id?: string;
  recurrence?: Recurrence;
};
export type ServicePlan = ServicePlanFields & {
  id: Id;
  site_id: Id;
};
export type ServicePlanList = {
  items: ServicePlan[];
  next_cursor: string | null;
};
export type ServicePlanReceipt = {
  plan: ServicePlan;
  created_task_count: number;
};
export type ReportFields = {
  turbine_id: Id;
  task_id?: string | null;
  error_codes: ErrorCodes;
  no_error_code?: boolean;
  started_at: Instant;
  ended_at: Instant;
  problem: string;
  solution: string;
  parts?: string | null;
  status: SubmissionStatus;
  occurred_at?: OccurredAt;
};
export type ReportCreate = ReportFields & {
  id: Id;
};
export type ReportUpdate = ReportFields & {
  revision: VersionNumber;
};
export type ReportRevisionList = {
  items: ReportRevision[];
  next_cursor: string | null;
};
export type ReportReviewInput = {
  decision: ReviewDecision;
  revision: VersionNumber;
  note?: string;
  occurred_at?: OccurredAt;
};
export type Binary = Blob;
export type DayLogEntryList = {
  items: DayLogEntry[];
  next_cursor: string | null;
};
export type TimedAction = {
  occurred_at?: OccurredAt;
};
export type DayLogEntryCreate = DayLogEntryFields &
  TimedAction & {
    id: Id;
    site_id: Id;
  };
export type DayLogEntryUpdate = DayLogEntryFields & TimedAction;
export type ChecklistTemplateList = {
  items: ChecklistTemplate[];
  next_cursor: string | null;
};
export type TemplateCreate = TemplateFields & {
  id: Id;
  template_id?: Id;
};
export type ChecklistImport = ImportFields & {
  template_version_id: Id;
};
export type TemplateArchiveInput = {
  archived: boolean;
};
export type InspectionResultInput = {
  id: Id;
  item_key: ItemKey;
  result?: ItemResult;
  note?: string | null;
  reading?: ReadingValue;
};
export type InspectionUpdate = {
  status: SubmissionStatus;
  results: InspectionResultInput[];
  occurred_at?: OccurredAt;
};
export type InspectionCreate = InspectionUpdate & {
  id: Id;
  turbine_id: Id;
  task_id?: string | null;
  template_version_id: Id;
  started_at: Instant;
};
export type AttachmentUpload = {
  id: Id;
  owner_type: AttachmentOwnerType;
  /** For `inspection_item`, the id of the InspectionItemResult. */
  owner_id: string;
  kind: AttachmentKind;
  file: Binary;
};
export type AttachmentDeletion = {
  id: Id;
};
export type HistoryType = 'report' | 'inspection' | 'task' | 'day_log';
export type HistoryItem = {
  id: Id;
  type: HistoryType;
  reference_number?: ReferenceNumber;
  site_id: Id;
  turbine_id: Id;
  /** The author, inspector or assignee. */
  user_id?: string;
  /** The start of a report, inspection or day log entry, or the creation of a task. */
  occurred_at: string;
  /** The first 200 characters of the report's problem, the checklist's name, the task's title or the entry's note. */
  title: string;
  /** The first 200 characters of the report's solution, the failed items or the task's description. */
  summary: string;
  error_codes: ErrorCodes;
  revision?: VersionNumber;
  failed_item_count?: number;
  task_status?: TaskStatus;
  category?: DayLogCategory;
};
export type HistoryItemList = {
  items: HistoryItem[];
  next_cursor: string | null;
};
export type ErrorCodeImport = ImportFields & {
  model: Name;
};
export type AssistantRole = 'user' | 'assistant';
export type AssistantMessage = {
  id: Id;
  user_id: Id;
  turbine_id?: Id;
  role: AssistantRole;
  text: string;
  cited_ids: Id[];
  citations: HistoryItem[];
  /** Present on every answer. */
  disclaimer?: string;
  at: Instant;
};
export type AssistantQuestion = {
  question: string;
  turbine_id?: string | null;
};
export type AssistantMessageList = {
  items: AssistantMessage[];
  next_cursor: string | null;
};
export type NoticeCreate = {
  id: Id;
  site_id: Id;
  kind: NoticeKind;
  text: string;
  occurred_at?: OccurredAt;
};
export const {
  useGetHealthQuery,
  useLazyGetHealthQuery,
  useLogInMutation,
  useEnrolTotpMutation,
  useVerifyTotpMutation,
  useResetOwnTotpMutation,
  useRefreshSessionMutation,
  useLogOutMutation,
  useChangePasswordMutation,
  useRequestPasswordResetMutation,
  useRedeemAccessCodeMutation,
  useGetReferenceDataQuery,
  useLazyGetReferenceDataQuery,
  useListChangesQuery,
  useLazyListChangesQuery,
  useStreamSignalsQuery,
  useLazyStreamSignalsQuery,
  useListSitesQuery,
  useLazyListSitesQuery,
  useCreateSiteMutation,
  useUpdateSiteMutation,
  useCreateCrewMutation,
  useUpdateCrewMutation,
  useDeleteCrewMutation,
  useListAccountsQuery,
  useLazyListAccountsQuery,
  useInviteUserMutation,
  useGetAccountQuery,
  useLazyGetAccountQuery,
  useUpdateUserMutation,
  useListAccountEventsQuery,
  useLazyListAccountEventsQuery,
  useIssueAccessCodeMutation,
  useResetUserTotpMutation,
  useRevokeUserSessionsMutation,
  useListTurbinesQuery,
  useLazyListTurbinesQuery,
  useCreateTurbineMutation,
  useImportTurbinesMutation,
  useGetTurbineQuery,
  useLazyGetTurbineQuery,
  useUpdateTurbineMutation,
  useSetTurbineStatusMutation,
  useGetTurbineStatisticsQuery,
  useLazyGetTurbineStatisticsQuery,
  useGetPastFixesQuery,
  useLazyGetPastFixesQuery,
  useListTasksQuery,
  useLazyListTasksQuery,
  useCreateTaskMutation,
  useGetTaskQuery,
  useLazyGetTaskQuery,
  useUpdateTaskMutation,
  useAssignTaskMutation,
  useTransitionTaskMutation,
  useCreateTaskCommentMutation,
  useListServicePlansQuery,
  useLazyListServicePlansQuery,
  useCreateServicePlanMutation,
  useUpdateServicePlanMutation,
  useDeleteServicePlanMutation,
  useCreateReportMutation,
  useGetReportQuery,
  useLazyGetReportQuery,
  useUpdateReportMutation,
  useDeleteReportMutation,
  useListReportRevisionsQuery,
  useLazyListReportRevisionsQuery,
  useReviewReportMutation,
  useExportReportPdfQuery,
  useLazyExportReportPdfQuery,
  useListDayLogEntriesQuery,
  useLazyListDayLogEntriesQuery,
  useCreateDayLogEntryMutation,
  useGetDayLogEntryQuery,
  useLazyGetDayLogEntryQuery,
  useUpdateDayLogEntryMutation,
  useDeleteDayLogEntryMutation,
  useListTemplatesQuery,
  useLazyListTemplatesQuery,
  useCreateTemplateMutation,
  useImportChecklistItemsMutation,
  useGetTemplateQuery,
  useLazyGetTemplateQuery,
  useUpdateTemplateMutation,
  useDeleteTemplateMutation,
  useSetTemplateArchivedMutation,
  useCreateInspectionMutation,
  useGetInspectionQuery,
  useLazyGetInspectionQuery,
  useUpdateInspectionMutation,
  useDeleteInspectionMutation,
  useReviewInspectionMutation,
  useExportInspectionPdfQuery,
  useLazyExportInspectionPdfQuery,
  useUploadAttachmentMutation,
  useDownloadAttachmentQuery,
  useLazyDownloadAttachmentQuery,
  useDeleteAttachmentMutation,
  useSearchHistoryQuery,
  useLazySearchHistoryQuery,
  useExportHistoryCsvQuery,
  useLazyExportHistoryCsvQuery,
  useExportHoursCsvQuery,
  useLazyExportHoursCsvQuery,
  useCreateErrorCodeDefinitionMutation,
  useImportErrorCodesMutation,
  useUpdateErrorCodeDefinitionMutation,
  useDeleteErrorCodeDefinitionMutation,
  useAskAssistantMutation,
  useListAssistantMessagesQuery,
  useLazyListAssistantMessagesQuery,
  useCreateNoticeMutation,
  useAcknowledgeNoticeMutation,
  useClearNoticeMutation,
  useMarkNotificationReadMutation,
} = injectedRtkApi;
