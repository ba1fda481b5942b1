openapi: 3.0.3
info:
  title: Uptower API
  version: 0.1.0
  description: |
    Every read is limited to the caller's sites. A create takes a client-generated `id`.
    Errors are RFC 9457 problem documents with a stable `code`: 401 without a valid token, 403 for
    the wrong role, 404 for another site's record, 409 for a stale version, 413 for a JSON body
    over 4 MB, and 422 with `errors` for a broken validation or business rule.
    The sign-in steps take up to 16 KB, and answer 429 beyond the limit for one client address.
    Dates are between the years 1970 and 2199.
    A response omits an optional field that has no value.

security:
  - sessionToken: []

paths:
  /healthz:
    get:
      operationId: getHealth
      tags: [health]
      summary: Succeeds when the server can reach its database
      security: []
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Health' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /auth/login:
    post:
      operationId: logIn
      tags: [auth]
      summary: Checks the password and returns a 5-minute token for the 2FA endpoints
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/LoginInput' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/PasswordGrant' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /auth/2fa/enrol:
    post:
      operationId: enrolTotp
      tags: [auth]
      summary: Returns the TOTP secret for an account that is not enrolled
      security: [{ passwordToken: [] }]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/TotpEnrolment' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /auth/2fa/verify:
    post:
      operationId: verifyTotp
      tags: [auth]
      summary: Checks a TOTP code and starts a 12-hour session
      security: [{ passwordToken: [] }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/TotpInput' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Session' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /auth/2fa/reset:
    post:
      operationId: resetOwnTotp
      tags: [auth]
      summary: Removes the caller's enrolment and ends all their sessions
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/TotpResetInput' } } }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /auth/refresh:
    post:
      operationId: refreshSession
      tags: [auth]
      summary: Reissues the token without extending the session
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Session' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /auth/logout:
    post:
      operationId: logOut
      tags: [auth]
      summary: Ends the session
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /auth/password:
    put:
      operationId: changePassword
      tags: [auth]
      summary: Changes the caller's password and ends their other sessions
      requestBody:
        required: true
        content:
          { application/json: { schema: { $ref: '#/components/schemas/PasswordChangeInput' } } }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /auth/password-reset:
    post:
      operationId: requestPasswordReset
      tags: [auth]
      summary: Emails a reset code. The response is the same for an unknown email
      description: Sends nothing while the account has 3 unexpired codes, or between a 2FA reset and the next sign-in.
      security: []
      requestBody:
        required: true
        content:
          { application/json: { schema: { $ref: '#/components/schemas/PasswordResetInput' } } }
      responses:
        '200':
          description: OK
          content:
            { application/json: { schema: { $ref: '#/components/schemas/PasswordResetReceipt' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /auth/access-code:
    post:
      operationId: redeemAccessCode
      tags: [auth]
      summary: Sets the password with an invitation or reset code. 2FA is still required
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/AccessCodeInput' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/PasswordGrant' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /reference-data:
    get:
      operationId: getReferenceData
      tags: [sync]
      summary: Returns the reference data with an ETag, or 304 when If-None-Match equals it
      parameters:
        - { name: If-None-Match, in: header, schema: { type: string, maxLength: 200 } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/ReferenceData' } } }
        '304': { description: Not modified }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /sync/changes:
    get:
      operationId: listChanges
      tags: [sync]
      summary: Pages one site's changed records. 410 for a cursor from before a database restore
      description: A page ends early after 20 inspections. A cursor also expires after 90 days, or when the role changes.
      parameters:
        - name: site_id
          in: query
          required: true
          schema: { $ref: '#/components/schemas/Id' }
        - name: limit
          in: query
          schema: { type: integer, minimum: 1, maximum: 200, default: 200 }
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/ChangePage' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /sync/signals:
    get:
      operationId: streamSignals
      tags: [sync]
      summary: WebSocket. The client sends SignalAuthentication first, then receives Signal messages
      security: []
      responses:
        '101':
          description: The messages of both directions
          content:
            application/json:
              schema:
                oneOf:
                  - $ref: '#/components/schemas/SignalAuthentication'
                  - $ref: '#/components/schemas/Signal'
        default: { $ref: '#/components/responses/ErrorResponse' }

  /sites:
    get:
      operationId: listSites
      tags: [sites]
      summary: Lists the caller's sites
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/SiteList' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
    post:
      operationId: createSite
      tags: [sites]
      summary: Creates a site and grants it to the caller (supervisor)
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/Site' } } }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/components/schemas/Site' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /sites/{id}:
    put:
      operationId: updateSite
      tags: [sites]
      summary: Edits a site (supervisor)
      parameters:
        - $ref: '#/components/parameters/RecordId'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SiteUpdate' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Site' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /crews:
    post:
      operationId: createCrew
      tags: [sites]
      summary: Creates a crew (supervisor)
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/Crew' } } }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/components/schemas/Crew' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /crews/{id}:
    put:
      operationId: updateCrew
      tags: [sites]
      summary: Renames a crew (supervisor)
      parameters:
        - $ref: '#/components/parameters/RecordId'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CrewUpdate' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Crew' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
    delete:
      operationId: deleteCrew
      tags: [sites]
      summary: Deletes a crew that has no members, unfinished tasks or service plans (supervisor)
      parameters:
        - $ref: '#/components/parameters/RecordId'
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /users:
    get:
      operationId: listAccounts
      tags: [users]
      summary: Lists the accounts that share a site with the caller (supervisor)
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/AccountList' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
    post:
      operationId: inviteUser
      tags: [users]
      summary: Creates an account and its invitation code (supervisor)
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/UserCreate' } } }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/components/schemas/AccessCode' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /users/{id}:
    get:
      operationId: getAccount
      tags: [users]
      summary: Returns an account (supervisor)
      parameters:
        - $ref: '#/components/parameters/RecordId'
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Account' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
    put:
      operationId: updateUser
      tags: [users]
      summary: Edits, deactivates or reactivates an account (supervisor)
      description: Revokes each invitation code whose issuer may no longer administer the invited account.
      parameters:
        - $ref: '#/components/parameters/RecordId'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/UserUpdate' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Account' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /users/{id}/events:
    get:
      operationId: listAccountEvents
      tags: [users]
      summary: Lists who changed an account, newest first (supervisor)
      parameters:
        - $ref: '#/components/parameters/RecordId'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: OK
          content:
            { application/json: { schema: { $ref: '#/components/schemas/AccountEventList' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /users/{id}/access-code:
    post:
      operationId: issueAccessCode
      tags: [users]
      summary: Replaces the invitation code, or issues a password reset code (supervisor)
      parameters:
        - $ref: '#/components/parameters/RecordId'
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/AccessCode' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /users/{id}/2fa:
    delete:
      operationId: resetUserTotp
      tags: [users]
      summary: Removes an account's enrolment and ends its sessions (supervisor)
      parameters:
        - $ref: '#/components/parameters/RecordId'
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Account' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /users/{id}/sessions:
    delete:
      operationId: revokeUserSessions
      tags: [users]
      summary: Ends an account's sessions (supervisor)
      parameters:
        - $ref: '#/components/parameters/RecordId'
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Account' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /turbines:
    get:
      operationId: listTurbines
      tags: [turbines]
      summary: Lists turbines
      parameters:
        - $ref: '#/components/parameters/SiteFilter'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/TurbineList' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
    post:
      operationId: createTurbine
      tags: [turbines]
      summary: Adds a turbine to the register (supervisor)
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/TurbineCreate' } } }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/components/schemas/Turbine' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /turbines/import:
    post:
      operationId: importTurbines
      tags: [turbines]
      summary: Creates and updates turbines by tag from CSV or xlsx (supervisor)
      description: Refuses a file over 10 MB or 50,000 rows.
      requestBody:
        required: true
        content: { multipart/form-data: { schema: { $ref: '#/components/schemas/TurbineImport' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/ImportResult' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /turbines/{id}:
    get:
      operationId: getTurbine
      tags: [turbines]
      summary: Returns a turbine
      parameters:
        - $ref: '#/components/parameters/RecordId'
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Turbine' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
    put:
      operationId: updateTurbine
      tags: [turbines]
      summary: Edits a turbine (supervisor)
      parameters:
        - $ref: '#/components/parameters/RecordId'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/TurbineUpdate' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Turbine' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /turbines/{id}/status:
    put:
      operationId: setTurbineStatus
      tags: [turbines]
      summary: Sets the status, unless it was set after occurred_at
      parameters:
        - $ref: '#/components/parameters/RecordId'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          { application/json: { schema: { $ref: '#/components/schemas/TurbineStatusUpdate' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Turbine' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /turbines/{id}/statistics:
    get:
      operationId: getTurbineStatistics
      tags: [turbines]
      summary: Returns the most reported codes and the readings over time
      parameters:
        - $ref: '#/components/parameters/RecordId'
      responses:
        '200':
          description: OK
          content:
            { application/json: { schema: { $ref: '#/components/schemas/TurbineStatistics' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /turbines/{id}/past-fixes:
    get:
      operationId: getPastFixes
      tags: [turbines]
      summary: Returns the solutions reported for a code on this turbine, then on its model
      parameters:
        - $ref: '#/components/parameters/RecordId'
        - name: error_code
          in: query
          required: true
          schema: { $ref: '#/components/schemas/ErrorCode' }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/PastFixes' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /tasks:
    get:
      operationId: listTasks
      tags: [tasks]
      summary: Lists tasks, newest first
      parameters:
        - $ref: '#/components/parameters/SiteFilter'
        - name: status
          in: query
          schema: { $ref: '#/components/schemas/TaskStatus' }
        - name: assignee_id
          in: query
          schema: { $ref: '#/components/schemas/Id' }
        - name: source_inspection_id
          in: query
          schema: { $ref: '#/components/schemas/Id' }
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/TaskList' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
    post:
      operationId: createTask
      tags: [tasks]
      summary: Creates a task. A technician may create only an unassigned follow-up
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/TaskCreate' } } }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/components/schemas/Task' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /tasks/{id}:
    get:
      operationId: getTask
      tags: [tasks]
      summary: Returns a task
      parameters:
        - $ref: '#/components/parameters/RecordId'
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Task' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
    put:
      operationId: updateTask
      tags: [tasks]
      summary: Edits an unfinished task (supervisor)
      parameters:
        - $ref: '#/components/parameters/RecordId'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/TaskUpdate' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Task' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /tasks/{id}/assignment:
    put:
      operationId: assignTask
      tags: [tasks]
      summary: Assigns a task to a person, to a crew or to nobody (supervisor)
      description: The new assignee gets a copy of the task's draft inspection, which also receives the answers and files that arrive later.
      parameters:
        - $ref: '#/components/parameters/RecordId'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/TaskAssignment' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Task' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /tasks/{id}/events:
    post:
      operationId: transitionTask
      tags: [tasks]
      summary: Changes the status
      parameters:
        - $ref: '#/components/parameters/RecordId'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/TaskTransition' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Task' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /tasks/{id}/comments:
    post:
      operationId: createTaskComment
      tags: [tasks]
      summary: Adds a comment without incrementing the version
      description: 422 once the task has 300 comments.
      parameters:
        - $ref: '#/components/parameters/RecordId'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          { application/json: { schema: { $ref: '#/components/schemas/TaskCommentCreate' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Task' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /service-plans:
    get:
      operationId: listServicePlans
      tags: [planning]
      summary: Lists repeating services (supervisor)
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: OK
          content:
            { application/json: { schema: { $ref: '#/components/schemas/ServicePlanList' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
    post:
      operationId: createServicePlan
      tags: [planning]
      summary: Plans one task per turbine, once or repeating. Idempotent by id (supervisor)
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ServicePlan' } } }
      responses:
        '201':
          description: Created
          content:
            { application/json: { schema: { $ref: '#/components/schemas/ServicePlanReceipt' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /service-plans/{id}:
    put:
      operationId: updateServicePlan
      tags: [planning]
      summary: Edits the future occurrences of a repeating service (supervisor)
      parameters:
        - $ref: '#/components/parameters/RecordId'
      requestBody:
        required: true
        content:
          { application/json: { schema: { $ref: '#/components/schemas/ServicePlanFields' } } }
      responses:
        '200':
          description: OK
          content:
            { application/json: { schema: { $ref: '#/components/schemas/ServicePlanReceipt' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
    delete:
      operationId: deleteServicePlan
      tags: [planning]
      summary: Stops a repeating service and keeps its tasks (supervisor)
      parameters:
        - $ref: '#/components/parameters/RecordId'
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /reports:
    post:
      operationId: createReport
      tags: [reports]
      summary: Creates a draft or submitted report
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ReportCreate' } } }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/components/schemas/Report' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /reports/{id}:
    get:
      operationId: getReport
      tags: [reports]
      summary: Returns a report
      parameters:
        - $ref: '#/components/parameters/RecordId'
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Report' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
    put:
      operationId: updateReport
      tags: [reports]
      summary: Saves or submits a draft, or amends a submitted report (author)
      description: 422 once the report has revision 50.
      parameters:
        - $ref: '#/components/parameters/RecordId'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ReportUpdate' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Report' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
    delete:
      operationId: deleteReport
      tags: [reports]
      summary: Deletes a draft (author)
      parameters:
        - $ref: '#/components/parameters/RecordId'
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Tombstone' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /reports/{id}/revisions:
    get:
      operationId: listReportRevisions
      tags: [reports]
      summary: Lists the superseded revisions, oldest first
      parameters:
        - $ref: '#/components/parameters/RecordId'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: OK
          content:
            { application/json: { schema: { $ref: '#/components/schemas/ReportRevisionList' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /reports/{id}/review:
    put:
      operationId: reviewReport
      tags: [reports]
      summary: Marks a revision reviewed or asks for changes (supervisor)
      parameters:
        - $ref: '#/components/parameters/RecordId'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          { application/json: { schema: { $ref: '#/components/schemas/ReportReviewInput' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Report' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /reports/{id}/pdf:
    get:
      operationId: exportReportPdf
      tags: [reports]
      summary: Renders a submitted report
      parameters:
        - $ref: '#/components/parameters/RecordId'
      responses:
        '200':
          description: OK
          content: { application/pdf: { schema: { $ref: '#/components/schemas/Binary' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /day-logs:
    get:
      operationId: listDayLogEntries
      tags: [dayLogs]
      summary: Lists one person's entries of one date
      parameters:
        - name: user_id
          in: query
          required: true
          schema: { $ref: '#/components/schemas/Id' }
        - name: date
          in: query
          required: true
          schema: { $ref: '#/components/schemas/CalendarDate' }
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: OK
          content:
            { application/json: { schema: { $ref: '#/components/schemas/DayLogEntryList' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
    post:
      operationId: createDayLogEntry
      tags: [dayLogs]
      summary: Creates an entry
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          { application/json: { schema: { $ref: '#/components/schemas/DayLogEntryCreate' } } }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/components/schemas/DayLogEntry' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /day-logs/{id}:
    get:
      operationId: getDayLogEntry
      tags: [dayLogs]
      summary: Returns an entry
      parameters:
        - $ref: '#/components/parameters/RecordId'
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/DayLogEntry' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
    put:
      operationId: updateDayLogEntry
      tags: [dayLogs]
      summary: Edits an entry on the site-local day on which it was written (author)
      parameters:
        - $ref: '#/components/parameters/RecordId'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          { application/json: { schema: { $ref: '#/components/schemas/DayLogEntryUpdate' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/DayLogEntry' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
    delete:
      operationId: deleteDayLogEntry
      tags: [dayLogs]
      summary: Deletes an entry on the site-local day on which it was written (author)
      parameters:
        - $ref: '#/components/parameters/RecordId'
        - $ref: '#/components/parameters/IdempotencyKey'
        - name: occurred_at
          in: query
          schema: { $ref: '#/components/schemas/OccurredAt' }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Tombstone' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /templates:
    get:
      operationId: listTemplates
      tags: [templates]
      summary: Lists template versions. Only supervisors see unpublished ones
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: OK
          content:
            { application/json: { schema: { $ref: '#/components/schemas/ChecklistTemplateList' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
    post:
      operationId: createTemplate
      tags: [templates]
      summary: Creates a template, or the next version of template_id (supervisor)
      description: 422 over 2,000 items in all sections.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/TemplateCreate' } } }
      responses:
        '201':
          description: Created
          content:
            { application/json: { schema: { $ref: '#/components/schemas/ChecklistTemplate' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /templates/import:
    post:
      operationId: importChecklistItems
      tags: [templates]
      summary: Creates and updates the items of an unpublished version from CSV or xlsx (supervisor)
      description: Refuses a file over 10 MB or 50,000 rows.
      requestBody:
        required: true
        content:
          { multipart/form-data: { schema: { $ref: '#/components/schemas/ChecklistImport' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/ImportResult' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /templates/{id}:
    get:
      operationId: getTemplate
      tags: [templates]
      summary: Returns one version
      parameters:
        - $ref: '#/components/parameters/RecordId'
      responses:
        '200':
          description: OK
          content:
            { application/json: { schema: { $ref: '#/components/schemas/ChecklistTemplate' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
    put:
      operationId: updateTemplate
      tags: [templates]
      summary: Saves or publishes an unpublished version (supervisor)
      description: 422 over 2,000 items in all sections.
      parameters:
        - $ref: '#/components/parameters/RecordId'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/TemplateFields' } } }
      responses:
        '200':
          description: OK
          content:
            { application/json: { schema: { $ref: '#/components/schemas/ChecklistTemplate' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
    delete:
      operationId: deleteTemplate
      tags: [templates]
      summary: Deletes an unpublished version (supervisor)
      parameters:
        - $ref: '#/components/parameters/RecordId'
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /templates/{id}/archived:
    put:
      operationId: setTemplateArchived
      tags: [templates]
      summary: Archives or restores the template that this version belongs to (supervisor)
      parameters:
        - $ref: '#/components/parameters/RecordId'
      requestBody:
        required: true
        content:
          { application/json: { schema: { $ref: '#/components/schemas/TemplateArchiveInput' } } }
      responses:
        '200':
          description: OK
          content:
            { application/json: { schema: { $ref: '#/components/schemas/ChecklistTemplate' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /inspections:
    post:
      operationId: createInspection
      tags: [inspections]
      summary: Creates a draft or submitted inspection
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/InspectionCreate' } } }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/components/schemas/Inspection' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /inspections/{id}:
    get:
      operationId: getInspection
      tags: [inspections]
      summary: Returns an inspection
      parameters:
        - $ref: '#/components/parameters/RecordId'
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Inspection' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
    put:
      operationId: updateInspection
      tags: [inspections]
      summary: Saves or submits a draft. Results that are not listed stay as they are (inspector)
      parameters:
        - $ref: '#/components/parameters/RecordId'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/InspectionUpdate' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Inspection' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
    delete:
      operationId: deleteInspection
      tags: [inspections]
      summary: Deletes a draft (inspector)
      parameters:
        - $ref: '#/components/parameters/RecordId'
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Tombstone' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /inspections/{id}/review:
    put:
      operationId: reviewInspection
      tags: [inspections]
      summary: Marks a submitted inspection reviewed (supervisor)
      parameters:
        - $ref: '#/components/parameters/RecordId'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/TimedAction' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Inspection' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /inspections/{id}/pdf:
    get:
      operationId: exportInspectionPdf
      tags: [inspections]
      summary: Renders a submitted inspection
      description: Shows up to 200 photos, those of failed items first, and names the others.
      parameters:
        - $ref: '#/components/parameters/RecordId'
      responses:
        '200':
          description: OK
          content: { application/pdf: { schema: { $ref: '#/components/schemas/Binary' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /attachments:
    post:
      operationId: uploadAttachment
      tags: [attachments]
      summary: Stores a file. Idempotent by id. 413 over 20 MB (photo), 200 MB (video) or 25 MB (file)
      description: 422 once the report, inspection item or day log entry has 20 attachments.
      requestBody:
        required: true
        content:
          { multipart/form-data: { schema: { $ref: '#/components/schemas/AttachmentUpload' } } }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/components/schemas/Attachment' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /attachments/{id}:
    get:
      operationId: downloadAttachment
      tags: [attachments]
      summary: Streams the file, with Range support
      parameters:
        - $ref: '#/components/parameters/RecordId'
        - name: variant
          in: query
          schema: { type: string, enum: [original, thumbnail] }
      responses:
        '200':
          description: OK
          content: { '*/*': { schema: { $ref: '#/components/schemas/Binary' } } }
        '206':
          description: The requested byte range
          content: { '*/*': { schema: { $ref: '#/components/schemas/Binary' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
    delete:
      operationId: deleteAttachment
      tags: [attachments]
      summary: Removes a file from a draft or an editable day log entry. Idempotent (author)
      parameters:
        - $ref: '#/components/parameters/RecordId'
        - name: occurred_at
          in: query
          schema: { $ref: '#/components/schemas/OccurredAt' }
      responses:
        '200':
          description: OK
          content:
            { application/json: { schema: { $ref: '#/components/schemas/AttachmentDeletion' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /history:
    get:
      operationId: searchHistory
      tags: [history]
      summary: Pages tasks and submitted records, newest first, or best match first with search_text
      parameters:
        - $ref: '#/components/parameters/SiteFilter'
        - $ref: '#/components/parameters/TurbineFilter'
        - $ref: '#/components/parameters/ErrorCodeFilter'
        - $ref: '#/components/parameters/HistoryTypeFilter'
        - $ref: '#/components/parameters/StartDateFilter'
        - $ref: '#/components/parameters/EndDateFilter'
        - $ref: '#/components/parameters/SearchTextFilter'
        - name: task_id
          in: query
          description: Only the reports and inspections linked to this task.
          schema: { $ref: '#/components/schemas/Id' }
        - name: include_day_logs
          in: query
          description: Adds the day log entries that name a turbine and that the caller may read.
          schema: { type: boolean }
        - name: awaiting_review
          in: query
          description: Only the reports and inspections that have no review.
          schema: { type: boolean }
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: OK
          content:
            { application/json: { schema: { $ref: '#/components/schemas/HistoryItemList' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /history/csv:
    get:
      operationId: exportHistoryCsv
      tags: [history]
      summary: Exports the results of a history search
      description: 422 `export_too_large` over 50,000 rows or 32 MB.
      parameters:
        - $ref: '#/components/parameters/SiteFilter'
        - $ref: '#/components/parameters/TurbineFilter'
        - $ref: '#/components/parameters/ErrorCodeFilter'
        - $ref: '#/components/parameters/HistoryTypeFilter'
        - $ref: '#/components/parameters/StartDateFilter'
        - $ref: '#/components/parameters/EndDateFilter'
        - $ref: '#/components/parameters/SearchTextFilter'
      responses:
        '200':
          description: OK
          content: { text/csv: { schema: { $ref: '#/components/schemas/Binary' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /hours/csv:
    get:
      operationId: exportHoursCsv
      tags: [history]
      summary: Exports hours by person, day and category. A technician gets only their own
      description: 422 over 366 days, 50,000 rows or 32 MB.
      parameters:
        - name: site_id
          in: query
          required: true
          schema: { $ref: '#/components/schemas/Id' }
        - name: start_date
          in: query
          required: true
          schema: { $ref: '#/components/schemas/CalendarDate' }
        - name: end_date
          in: query
          required: true
          schema: { $ref: '#/components/schemas/CalendarDate' }
      responses:
        '200':
          description: OK
          content: { text/csv: { schema: { $ref: '#/components/schemas/Binary' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /error-codes:
    post:
      operationId: createErrorCodeDefinition
      tags: [errorCodes]
      summary: Adds a code to a turbine model's catalogue (supervisor)
      requestBody:
        required: true
        content:
          { application/json: { schema: { $ref: '#/components/schemas/ErrorCodeDefinition' } } }
      responses:
        '201':
          description: Created
          content:
            { application/json: { schema: { $ref: '#/components/schemas/ErrorCodeDefinition' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /error-codes/import:
    post:
      operationId: importErrorCodes
      tags: [errorCodes]
      summary: Creates and updates a model's codes from CSV or xlsx (supervisor)
      description: Refuses a file over 10 MB or 50,000 rows.
      requestBody:
        required: true
        content:
          { multipart/form-data: { schema: { $ref: '#/components/schemas/ErrorCodeImport' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/ImportResult' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /error-codes/{id}:
    put:
      operationId: updateErrorCodeDefinition
      tags: [errorCodes]
      summary: Edits a catalogue entry (supervisor)
      parameters:
        - $ref: '#/components/parameters/RecordId'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ErrorCodeFields' } } }
      responses:
        '200':
          description: OK
          content:
            { application/json: { schema: { $ref: '#/components/schemas/ErrorCodeDefinition' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
    delete:
      operationId: deleteErrorCodeDefinition
      tags: [errorCodes]
      summary: Deletes a catalogue entry (supervisor)
      parameters:
        - $ref: '#/components/parameters/RecordId'
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /assistant/ask:
    post:
      operationId: askAssistant
      tags: [assistant]
      summary: Answers from the records that the caller may read. 429 after 30 answers in an hour
      requestBody:
        required: true
        content:
          { application/json: { schema: { $ref: '#/components/schemas/AssistantQuestion' } } }
      responses:
        '200':
          description: OK
          content:
            { application/json: { schema: { $ref: '#/components/schemas/AssistantMessage' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /assistant/messages:
    get:
      operationId: listAssistantMessages
      tags: [assistant]
      summary: Lists the caller's conversation about one turbine, or about none, newest first
      parameters:
        - $ref: '#/components/parameters/TurbineFilter'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: OK
          content:
            { application/json: { schema: { $ref: '#/components/schemas/AssistantMessageList' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /notices:
    post:
      operationId: createNotice
      tags: [notices]
      summary: Posts an update or a weather hold (supervisor)
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/NoticeCreate' } } }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/components/schemas/Notice' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /notices/{id}/acknowledgements:
    post:
      operationId: acknowledgeNotice
      tags: [notices]
      summary: Records that the caller has read a notice
      parameters:
        - $ref: '#/components/parameters/RecordId'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/TimedAction' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Notice' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /notices/{id}/clearance:
    post:
      operationId: clearNotice
      tags: [notices]
      summary: Gives the all-clear for a hold, or takes an update down (supervisor)
      parameters:
        - $ref: '#/components/parameters/RecordId'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/TimedAction' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Notice' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /notifications/{id}/read:
    put:
      operationId: markNotificationRead
      tags: [notices]
      summary: Marks a notification read (recipient)
      parameters:
        - $ref: '#/components/parameters/RecordId'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/TimedAction' } } }
      responses:
        '200':
          description: OK
          content:
            { application/json: { schema: { $ref: '#/components/schemas/UserNotification' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }

components:
  securitySchemes:
    sessionToken:
      type: http
      scheme: bearer
      description: The JWT from /auth/2fa/verify.
    passwordToken:
      type: http
      scheme: bearer
      description: The JWT from /auth/login. It reaches only the 2FA endpoints.

  parameters:
    RecordId: { name: id, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
    IdempotencyKey:
      name: Idempotency-Key
      in: header
      description: A repeat within 90 days gets the first successful response and changes nothing.
      schema: { type: string, minLength: 1, maxLength: 100 }
    Limit:
      { name: limit, in: query, schema: { type: integer, minimum: 1, maximum: 200, default: 50 } }
    Cursor: { name: cursor, in: query, schema: { type: string, maxLength: 500 } }
    SiteFilter: { name: site_id, in: query, schema: { $ref: '#/components/schemas/Id' } }
    TurbineFilter: { name: turbine_id, in: query, schema: { $ref: '#/components/schemas/Id' } }
    ErrorCodeFilter:
      { name: error_code, in: query, schema: { $ref: '#/components/schemas/ErrorCode' } }
    HistoryTypeFilter:
      { name: type, in: query, schema: { $ref: '#/components/schemas/HistoryType' } }
    StartDateFilter:
      {
        name: start_date,
        in: query,
        description: "First date, in the site's timezone.",
        schema: { $ref: '#/components/schemas/CalendarDate' },
      }
    EndDateFilter:
      {
        name: end_date,
        in: query,
        description: "Last date, in the site's timezone.",
        schema: { $ref: '#/components/schemas/CalendarDate' },
      }
    SearchTextFilter: { name: search_text, in: query, schema: { type: string, maxLength: 200 } }

  responses:
    ErrorResponse:
      description: The request failed and changed nothing.
      content: { application/problem+json: { schema: { $ref: '#/components/schemas/Problem' } } }

  schemas:
    # Shared values
    Id: { type: string, format: uuid }
    Instant: { type: string, format: date-time }
    OccurredAt:
      type: string
      format: date-time
      description: When the user acted, by the device's corrected clock. Absent or in the future, it is the time of receipt.
    CalendarDate: { type: string, format: date }
    TimeOfDay: { type: string, pattern: '^([01][0-9]|2[0-3]):[0-5][0-9]$' }
    Name: { type: string, minLength: 1, maxLength: 120 }
    Email: { type: string, minLength: 3, maxLength: 254 }
    Password: { type: string, minLength: 1, maxLength: 200 }
    NewPassword:
      { type: string, minLength: 10, maxLength: 72, description: At most 72 bytes of UTF-8. }
    TotpCode: { type: string, pattern: '^[0-9]{6}$' }
    ErrorCode:
      { type: string, pattern: '^[A-Za-z0-9_-]{1,20}$', description: Stored in upper case. }
    ErrorCodes:
      {
        type: array,
        maxItems: 50,
        items: { $ref: '#/components/schemas/ErrorCode' },
        x-go-type-skip-optional-pointer: true,
      }
    ItemKey: { type: string, minLength: 1, maxLength: 64 }
    VersionNumber: { type: integer, minimum: 0, maximum: 1000000 }
    ChangeNumber:
      { type: integer, format: int64, description: Increases within a site with every change. }
    ReferenceNumber: { type: string, example: TSK-1042 }
    Binary: { type: string, format: binary }
    TimedAction:
      type: object
      properties:
        occurred_at: { $ref: '#/components/schemas/OccurredAt' }
    Health:
      type: object
      required: [service]
      properties:
        service: { type: string, enum: [uptower] }
    Problem:
      type: object
      required: [type, title, status, code]
      properties:
        type: { type: string }
        title: { type: string }
        status: { type: integer }
        code: { type: string }
        detail: { type: string }
        errors: { type: array, items: { $ref: '#/components/schemas/FieldError' } }
        retry_at:
          { type: string, format: date-time, description: When a lock (423) or limit (429) lifts. }
    FieldError:
      type: object
      required: [field, code]
      properties:
        field:
          {
            type: string,
            description: 'A dotted path. An inspection item is `results.<item_key>`.',
          }
        code: { type: string }

    # Authentication
    LoginInput:
      type: object
      required: [email, password]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        password: { $ref: '#/components/schemas/Password' }
    PasswordGrant:
      type: object
      required: [token, mfa_enrolled]
      properties:
        token: { type: string }
        mfa_enrolled: { type: boolean }
    TotpEnrolment:
      type: object
      required: [secret, otpauth_url]
      properties:
        secret: { type: string }
        otpauth_url: { type: string }
    TotpInput:
      type: object
      required: [code]
      properties:
        code: { $ref: '#/components/schemas/TotpCode' }
    Session:
      type: object
      required: [token, expires_at, server_time, user]
      properties:
        token: { type: string }
        expires_at: { $ref: '#/components/schemas/Instant' }
        server_time: { $ref: '#/components/schemas/Instant' }
        user: { $ref: '#/components/schemas/User' }
    TotpResetInput:
      type: object
      required: [password, code]
      properties:
        password: { $ref: '#/components/schemas/Password' }
        code: { $ref: '#/components/schemas/TotpCode' }
    PasswordChangeInput:
      type: object
      required: [current_password, new_password]
      properties:
        current_password: { $ref: '#/components/schemas/Password' }
        new_password: { $ref: '#/components/schemas/NewPassword' }
    PasswordResetInput:
      type: object
      required: [email]
      properties:
        email: { $ref: '#/components/schemas/Email' }
    PasswordResetReceipt:
      type: object
      required: [mail_enabled]
      properties:
        mail_enabled:
          {
            type: boolean,
            description: 'False when the server has no SMTP settings, so the code must come from a supervisor.',
          }
    AccessCodeInput:
      type: object
      required: [code, new_password]
      properties:
        code: { type: string, minLength: 1, maxLength: 64 }
        new_password: { $ref: '#/components/schemas/NewPassword' }

    # Sites and people
    Site:
      type: object
      required: [id, name, timezone]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { $ref: '#/components/schemas/Name' }
        timezone: { $ref: '#/components/schemas/Timezone' }
    Timezone: { type: string, minLength: 1, maxLength: 64, description: An IANA name. }
    SiteUpdate:
      type: object
      required: [name, timezone]
      properties:
        name: { $ref: '#/components/schemas/Name' }
        timezone: { $ref: '#/components/schemas/Timezone' }
    SiteList:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Site' } }
        next_cursor: { type: string, nullable: true }
    Crew:
      type: object
      required: [id, name, site_id]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { $ref: '#/components/schemas/Name' }
        site_id: { $ref: '#/components/schemas/Id' }
    CrewUpdate:
      type: object
      required: [name]
      properties:
        name: { $ref: '#/components/schemas/Name' }
    Role: { type: string, enum: [technician, supervisor] }
    SiteIds:
      { type: array, minItems: 1, maxItems: 2000, items: { $ref: '#/components/schemas/Id' } }
    User:
      type: object
      required: [id, email, display_name, role, site_ids, mfa_enrolled, active]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        email: { $ref: '#/components/schemas/Email' }
        display_name: { $ref: '#/components/schemas/Name' }
        role: { $ref: '#/components/schemas/Role' }
        crew_id: { $ref: '#/components/schemas/Id' }
        site_ids: { $ref: '#/components/schemas/SiteIds' }
        mfa_enrolled: { type: boolean }
        active: { type: boolean }
    Person:
      description: Someone who has, or once had, one of the caller's sites, so that records can name them.
      type: object
      required: [id, display_name, role, site_ids, active]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        display_name: { $ref: '#/components/schemas/Name' }
        role: { $ref: '#/components/schemas/Role' }
        crew_id: { $ref: '#/components/schemas/Id' }
        site_ids:
          {
            type: array,
            items: { $ref: '#/components/schemas/Id' },
            description: The sites that they currently share with the caller.,
          }
        active: { type: boolean }
    UserFields:
      type: object
      required: [email, display_name, role, site_ids]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        display_name: { $ref: '#/components/schemas/Name' }
        role: { $ref: '#/components/schemas/Role' }
        crew_id: { $ref: '#/components/schemas/Id' }
        site_ids: { $ref: '#/components/schemas/SiteIds' }
    UserCreate:
      allOf:
        - $ref: '#/components/schemas/UserFields'
        - type: object
          required: [id]
          properties:
            id: { $ref: '#/components/schemas/Id' }
    UserUpdate:
      description: The email can change only while the invitation is pending.
      allOf:
        - $ref: '#/components/schemas/UserFields'
        - type: object
          required: [active]
          properties:
            active: { type: boolean }
    Account:
      type: object
      required: [user, invitation_pending, session_count, administrable]
      properties:
        user: { $ref: '#/components/schemas/User' }
        invitation_pending: { type: boolean }
        session_count: { type: integer }
        last_signed_in_at: { $ref: '#/components/schemas/Instant' }
        locked_until: { $ref: '#/components/schemas/Instant' }
        administrable:
          { type: boolean, description: Whether the caller has all of this account's sites. }
    AccountList:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Account' } }
        next_cursor: { type: string, nullable: true }
    AccountEventKind:
      type: string
      enum:
        [
          invited,
          invitation_accepted,
          details_changed,
          role_changed,
          crew_changed,
          sites_changed,
          deactivated,
          reactivated,
          access_code_issued,
          password_changed,
          totp_reset,
          sessions_revoked,
          recovered,
        ]
    AccountEvent:
      type: object
      required: [id, kind, at]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        kind: { $ref: '#/components/schemas/AccountEventKind' }
        by_user_name: { type: string, description: Absent for the operator's commands. }
        at: { $ref: '#/components/schemas/Instant' }
    AccountEventList:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/AccountEvent' } }
        next_cursor: { type: string, nullable: true }
    AccessCode:
      type: object
      required: [user_id, purpose, code, expires_at, mail_enabled]
      properties:
        user_id: { $ref: '#/components/schemas/Id' }
        purpose: { type: string, enum: [invitation, password_reset] }
        code: { type: string }
        expires_at: { $ref: '#/components/schemas/Instant' }
        mail_enabled: { type: boolean }

    # Synchronisation
    ReferenceData:
      type: object
      required: [user, sites, crews, people, templates, error_codes]
      properties:
        user: { $ref: '#/components/schemas/User' }
        sites: { type: array, items: { $ref: '#/components/schemas/Site' } }
        crews: { type: array, items: { $ref: '#/components/schemas/Crew' } }
        people: { type: array, items: { $ref: '#/components/schemas/Person' } }
        templates:
          {
            type: array,
            items: { $ref: '#/components/schemas/ChecklistTemplate' },
            description: Every published version.,
          }
        error_codes: { type: array, items: { $ref: '#/components/schemas/ErrorCodeDefinition' } }
    RecordType:
      { type: string, enum: [turbine, task, report, inspection, day_log, notice, notification] }
    Tombstone:
      type: object
      required: [record_type, id, site_id, change_number]
      properties:
        record_type: { $ref: '#/components/schemas/RecordType' }
        id: { $ref: '#/components/schemas/Id' }
        site_id: { $ref: '#/components/schemas/Id' }
        change_number: { $ref: '#/components/schemas/ChangeNumber' }
    ChangePage:
      description: |
        A pull that starts without a cursor returns turbines, unfinished tasks with their linked
        records, drafts with their tasks, uncleared notices and the last 90 days.
      type: object
      required:
        [
          turbines,
          tasks,
          reports,
          inspections,
          day_logs,
          notices,
          notifications,
          tombstones,
          cursor,
          has_more,
          server_time,
        ]
      properties:
        turbines: { type: array, items: { $ref: '#/components/schemas/Turbine' } }
        tasks: { type: array, items: { $ref: '#/components/schemas/Task' } }
        reports: { type: array, items: { $ref: '#/components/schemas/Report' } }
        inspections:
          { type: array, maxItems: 20, items: { $ref: '#/components/schemas/Inspection' } }
        day_logs: { type: array, items: { $ref: '#/components/schemas/DayLogEntry' } }
        notices: { type: array, items: { $ref: '#/components/schemas/Notice' } }
        notifications: { type: array, items: { $ref: '#/components/schemas/UserNotification' } }
        tombstones: { type: array, items: { $ref: '#/components/schemas/Tombstone' } }
        cursor: { type: string }
        has_more: { type: boolean }
        server_time: { $ref: '#/components/schemas/Instant' }
    SignalAuthentication:
      type: object
      required: [token]
      properties:
        token: { type: string }
    SignalType: { type: string, enum: [ready, site_changed, reference_changed, notification] }
    Signal:
      description: '`ready` follows authentication. The socket closes with code 4401 when the session ends.'
      type: object
      required: [type]
      properties:
        type: { $ref: '#/components/schemas/SignalType' }
        site_id: { $ref: '#/components/schemas/Id' }
        notification: { $ref: '#/components/schemas/NotificationContent' }

    # Turbines
    TurbineStatus: { type: string, enum: [operating, stopped, maintenance] }
    TurbineUpdate:
      type: object
      required: [tag]
      properties:
        tag: { type: string, minLength: 1, maxLength: 60 }
        model: { type: string, maxLength: 120, x-go-type-skip-optional-pointer: true }
        serial: { type: string, maxLength: 120, x-go-type-skip-optional-pointer: true }
    TurbineCreate:
      allOf:
        - $ref: '#/components/schemas/TurbineUpdate'
        - type: object
          required: [id, site_id]
          properties:
            id: { $ref: '#/components/schemas/Id' }
            site_id: { $ref: '#/components/schemas/Id' }
            status: { $ref: '#/components/schemas/TurbineStatus' }
    TurbineStatusUpdate:
      type: object
      required: [status]
      properties:
        status: { $ref: '#/components/schemas/TurbineStatus' }
        occurred_at: { $ref: '#/components/schemas/OccurredAt' }
    Turbine:
      type: object
      required: [id, site_id, tag, model, serial, status, latest_readings, change_number]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        site_id: { $ref: '#/components/schemas/Id' }
        tag: { type: string }
        model: { type: string, description: Empty when unknown. }
        serial: { type: string, description: Empty when unknown. }
        status: { $ref: '#/components/schemas/TurbineStatus' }
        latest_readings: { type: array, items: { $ref: '#/components/schemas/LatestReading' } }
        change_number: { $ref: '#/components/schemas/ChangeNumber' }
    LatestReading:
      description: The newest submitted value of a checklist item. It travels with the turbine because its inspection can be older than the device cache.
      type: object
      required: [template_id, item_key, value, unit, recorded_at]
      properties:
        template_id: { $ref: '#/components/schemas/Id' }
        item_key: { $ref: '#/components/schemas/ItemKey' }
        value: { $ref: '#/components/schemas/ReadingValue' }
        unit: { type: string }
        recorded_at: { $ref: '#/components/schemas/Instant' }
    TurbineList:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Turbine' } }
        next_cursor: { type: string, nullable: true }
    TurbineStatistics:
      type: object
      required: [history_count, error_code_counts, reading_series]
      properties:
        history_count:
          {
            type: integer,
            description: 'The number of history items, readable day log entries included.',
          }
        counted_since:
          {
            type: string,
            format: date-time,
            description: 'Twelve months ago. Absent when that period has no coded report and the counts cover all time.',
          }
        error_code_counts: { type: array, items: { $ref: '#/components/schemas/ErrorCodeCount' } }
        reading_series: { type: array, items: { $ref: '#/components/schemas/ReadingSeries' } }
    ErrorCodeCount:
      type: object
      required: [code, description, report_count]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        description:
          { type: string, description: "From the catalogue, or else the newest report's problem." }
        report_count: { type: integer }
    ReadingSeries:
      type: object
      required: [template_id, item_key, text, limits, points]
      properties:
        template_id: { $ref: '#/components/schemas/Id' }
        item_key: { $ref: '#/components/schemas/ItemKey' }
        text: { type: string }
        limits: { $ref: '#/components/schemas/ReadingLimits' }
        points:
          {
            type: array,
            items: { $ref: '#/components/schemas/ReadingPoint' },
            description: Oldest first.,
          }
    ReadingPoint:
      type: object
      required: [inspection_id, value, recorded_at]
      properties:
        inspection_id: { $ref: '#/components/schemas/Id' }
        value: { $ref: '#/components/schemas/ReadingValue' }
        recorded_at: { $ref: '#/components/schemas/Instant' }
    PastFixes:
      type: object
      required: [report_count, items]
      properties:
        report_count: { type: integer }
        items: { type: array, maxItems: 5, items: { $ref: '#/components/schemas/Report' } }

    # Tasks
    TaskStatus:
      {
        type: string,
        enum: [new, assigned, accepted, in_progress, paused, completed, declined, cancelled],
      }
    TaskPriority: { type: string, enum: [low, normal, high, urgent] }
    TaskTitle: { type: string, minLength: 1, maxLength: 200 }
    TaskDescription: { type: string, maxLength: 8000 }
    TaskFields:
      type: object
      required: [turbine_id, title, description, priority, due_date]
      properties:
        turbine_id: { $ref: '#/components/schemas/Id' }
        title: { $ref: '#/components/schemas/TaskTitle' }
        description: { $ref: '#/components/schemas/TaskDescription' }
        priority: { $ref: '#/components/schemas/TaskPriority' }
        due_date: { $ref: '#/components/schemas/CalendarDate' }
        template_version_id: { $ref: '#/components/schemas/Id' }
        error_codes: { $ref: '#/components/schemas/ErrorCodes' }
        occurred_at: { $ref: '#/components/schemas/OccurredAt' }
    TaskCreate:
      allOf:
        - $ref: '#/components/schemas/TaskFields'
        - type: object
          required: [id]
          properties:
            id: { $ref: '#/components/schemas/Id' }
            assignee_id: { type: string, format: uuid, nullable: true }
            crew_id: { $ref: '#/components/schemas/Id' }
            source_inspection_id: { $ref: '#/components/schemas/Id' }
            source_item_key: { $ref: '#/components/schemas/ItemKey' }
    TaskUpdate:
      allOf:
        - $ref: '#/components/schemas/TaskFields'
        - type: object
          required: [version]
          properties:
            version: { $ref: '#/components/schemas/VersionNumber' }
    TaskAssignment:
      type: object
      required: [version]
      properties:
        version: { $ref: '#/components/schemas/VersionNumber' }
        assignee_id: { $ref: '#/components/schemas/Id' }
        crew_id: { $ref: '#/components/schemas/Id' }
        occurred_at: { $ref: '#/components/schemas/OccurredAt' }
    TaskTransition:
      type: object
      required: [to_status, version]
      properties:
        to_status: { $ref: '#/components/schemas/TaskStatus' }
        version: { $ref: '#/components/schemas/VersionNumber' }
        note: { type: string, maxLength: 1000, nullable: true }
        occurred_at: { $ref: '#/components/schemas/OccurredAt' }
    TaskCommentCreate:
      type: object
      required: [id, text]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        text: { type: string, minLength: 1, maxLength: 1000 }
        occurred_at: { $ref: '#/components/schemas/OccurredAt' }
    Task:
      type: object
      required:
        [
          id,
          reference_number,
          site_id,
          turbine_id,
          title,
          description,
          priority,
          due_date,
          error_codes,
          status,
          created_by,
          created_at,
          updated_at,
          version,
          events,
          comments,
          change_number,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        reference_number: { $ref: '#/components/schemas/ReferenceNumber' }
        site_id: { $ref: '#/components/schemas/Id' }
        turbine_id: { $ref: '#/components/schemas/Id' }
        title: { $ref: '#/components/schemas/TaskTitle' }
        description: { $ref: '#/components/schemas/TaskDescription' }
        priority: { $ref: '#/components/schemas/TaskPriority' }
        due_date: { $ref: '#/components/schemas/CalendarDate' }
        error_codes: { $ref: '#/components/schemas/ErrorCodes' }
        assignee_id: { $ref: '#/components/schemas/Id' }
        crew_id: { $ref: '#/components/schemas/Id' }
        template_version_id: { $ref: '#/components/schemas/Id' }
        source_inspection_id: { $ref: '#/components/schemas/Id' }
        source_item_key: { $ref: '#/components/schemas/ItemKey' }
        status: { $ref: '#/components/schemas/TaskStatus' }
        status_reason: { type: string }
        escalated_at:
          {
            type: string,
            format: date-time,
            description: Set once an urgent assignment has waited 10 minutes for acceptance.,
          }
        created_by: { $ref: '#/components/schemas/Id' }
        created_at: { $ref: '#/components/schemas/Instant' }
        updated_at: { $ref: '#/components/schemas/Instant' }
        version: { $ref: '#/components/schemas/VersionNumber' }
        events:
          {
            type: array,
            items: { $ref: '#/components/schemas/TaskEvent' },
            description: In the order in which the server applied them.,
          }
        comments:
          { type: array, maxItems: 300, items: { $ref: '#/components/schemas/TaskComment' } }
        change_number: { $ref: '#/components/schemas/ChangeNumber' }
    TaskEvent:
      description: A transition or an assignment. A task created with an assignee starts with one from `new` to `assigned`.
      type: object
      required: [id, task_id, from_status, to_status, by_user, at, received_at]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        task_id: { $ref: '#/components/schemas/Id' }
        from_status: { $ref: '#/components/schemas/TaskStatus' }
        to_status: { $ref: '#/components/schemas/TaskStatus' }
        assignee_id: { $ref: '#/components/schemas/Id' }
        crew_id: { $ref: '#/components/schemas/Id' }
        by_user: { $ref: '#/components/schemas/Id' }
        at: { $ref: '#/components/schemas/Instant' }
        received_at: { $ref: '#/components/schemas/Instant' }
        note: { type: string }
    TaskComment:
      type: object
      required: [id, text, by_user, at]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        text: { type: string }
        by_user: { $ref: '#/components/schemas/Id' }
        at: { $ref: '#/components/schemas/Instant' }
    TaskList:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Task' } }
        next_cursor: { type: string, nullable: true }

    # Planning
    Recurrence:
      type: object
      required: [interval, unit]
      properties:
        interval: { type: integer, minimum: 1, maximum: 120 }
        unit: { type: string, enum: [week, month] }
    ServicePlanFields:
      type: object
      required: [turbine_ids, title, description, priority, due_date]
      properties:
        turbine_ids:
          { type: array, minItems: 1, maxItems: 500, items: { $ref: '#/components/schemas/Id' } }
        title: { $ref: '#/components/schemas/TaskTitle' }
        description: { $ref: '#/components/schemas/TaskDescription' }
        priority: { $ref: '#/components/schemas/TaskPriority' }
        due_date:
          {
            type: string,
            format: date,
            description: 'Of the next occurrence. A repeating service gets its tasks 14 days ahead, and a single one at once.',
          }
        assignee_id: { $ref: '#/components/schemas/Id' }
        crew_id: { $ref: '#/components/schemas/Id' }
        template_version_id:
          {
            type: string,
            format: uuid,
            description: A later occurrence uses this template's newest published version.,
          }
        recurrence: { $ref: '#/components/schemas/Recurrence' }
    ServicePlan:
      allOf:
        - $ref: '#/components/schemas/ServicePlanFields'
        - type: object
          required: [id, site_id]
          properties:
            id: { $ref: '#/components/schemas/Id' }
            site_id: { $ref: '#/components/schemas/Id' }
    ServicePlanReceipt:
      type: object
      required: [plan, created_task_count]
      properties:
        plan: { $ref: '#/components/schemas/ServicePlan' }
        created_task_count: { type: integer }
    ServicePlanList:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ServicePlan' } }
        next_cursor: { type: string, nullable: true }

    # Reports
    SubmissionStatus: { type: string, enum: [draft, submitted] }
    ReportFields:
      description: A draft needs only a turbine. The other rules apply on submission.
      type: object
      required: [turbine_id, error_codes, started_at, ended_at, problem, solution, status]
      properties:
        turbine_id: { $ref: '#/components/schemas/Id' }
        task_id: { type: string, format: uuid, nullable: true }
        error_codes: { $ref: '#/components/schemas/ErrorCodes' }
        no_error_code: { type: boolean, x-go-type-skip-optional-pointer: true }
        started_at: { $ref: '#/components/schemas/Instant' }
        ended_at: { $ref: '#/components/schemas/Instant' }
        problem: { type: string, maxLength: 8000 }
        solution: { type: string, maxLength: 8000 }
        parts: { type: string, maxLength: 2000, nullable: true }
        status: { $ref: '#/components/schemas/SubmissionStatus' }
        occurred_at: { $ref: '#/components/schemas/OccurredAt' }
    ReportCreate:
      allOf:
        - $ref: '#/components/schemas/ReportFields'
        - type: object
          required: [id]
          properties:
            id: { $ref: '#/components/schemas/Id' }
    ReportUpdate:
      allOf:
        - $ref: '#/components/schemas/ReportFields'
        - type: object
          required: [revision]
          properties:
            revision: { $ref: '#/components/schemas/VersionNumber' }
    ReportContent:
      type: object
      required:
        [
          turbine_id,
          error_codes,
          no_error_code,
          started_at,
          ended_at,
          problem,
          solution,
          updated_at,
        ]
      properties:
        turbine_id: { $ref: '#/components/schemas/Id' }
        task_id: { $ref: '#/components/schemas/Id' }
        error_codes: { $ref: '#/components/schemas/ErrorCodes' }
        no_error_code: { type: boolean }
        started_at: { $ref: '#/components/schemas/Instant' }
        ended_at: { $ref: '#/components/schemas/Instant' }
        problem: { type: string }
        solution: { type: string }
        parts: { type: string }
        updated_at: { $ref: '#/components/schemas/Instant' }
    Report:
      allOf:
        - $ref: '#/components/schemas/ReportContent'
        - type: object
          required:
            [
              id,
              reference_number,
              site_id,
              author_id,
              status,
              revision,
              created_at,
              revisions,
              attachments,
              change_number,
            ]
          properties:
            id: { $ref: '#/components/schemas/Id' }
            reference_number: { $ref: '#/components/schemas/ReferenceNumber' }
            site_id: { $ref: '#/components/schemas/Id' }
            author_id: { $ref: '#/components/schemas/Id' }
            status: { $ref: '#/components/schemas/SubmissionStatus' }
            revision: { $ref: '#/components/schemas/VersionNumber' }
            created_at: { $ref: '#/components/schemas/Instant' }
            submitted_at: { $ref: '#/components/schemas/Instant' }
            review: { $ref: '#/components/schemas/Review' }
            revisions:
              { type: array, maxItems: 49, items: { $ref: '#/components/schemas/ReportRevision' } }
            attachments:
              { type: array, maxItems: 20, items: { $ref: '#/components/schemas/Attachment' } }
            change_number: { $ref: '#/components/schemas/ChangeNumber' }
    ReportRevision:
      description: A superseded revision. `by_user` and `at` are those of the amendment that replaced it.
      type: object
      required: [id, report_id, revision, snapshot, by_user, at]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        report_id: { $ref: '#/components/schemas/Id' }
        revision: { $ref: '#/components/schemas/VersionNumber' }
        snapshot: { $ref: '#/components/schemas/ReportContent' }
        by_user: { $ref: '#/components/schemas/Id' }
        at: { $ref: '#/components/schemas/Instant' }
    ReportRevisionList:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ReportRevision' } }
        next_cursor: { type: string, nullable: true }
    ReviewDecision: { type: string, enum: [reviewed, changes_requested] }
    Review:
      description: A submitted record without one is in the review queue. An amendment removes it.
      type: object
      required: [decision, by_user, at]
      properties:
        decision: { $ref: '#/components/schemas/ReviewDecision' }
        note: { type: string }
        by_user: { $ref: '#/components/schemas/Id' }
        at: { $ref: '#/components/schemas/Instant' }
    ReportReviewInput:
      type: object
      required: [decision, revision]
      properties:
        decision: { $ref: '#/components/schemas/ReviewDecision' }
        revision: { $ref: '#/components/schemas/VersionNumber' }
        note: { type: string, maxLength: 1000 }
        occurred_at: { $ref: '#/components/schemas/OccurredAt' }

    # Day logs
    DayLogCategory: { type: string, enum: [travel, work, standby, safety, weather_hold, other] }
    DayLogEntryFields:
      description: Date and times are site-local. An `end_time` before `time` is on the next day.
      type: object
      required: [date, time, category, note]
      properties:
        date: { $ref: '#/components/schemas/CalendarDate' }
        time: { $ref: '#/components/schemas/TimeOfDay' }
        end_time: { $ref: '#/components/schemas/TimeOfDay' }
        turbine_id: { $ref: '#/components/schemas/Id' }
        category: { $ref: '#/components/schemas/DayLogCategory' }
        note: { type: string, maxLength: 1000 }
    DayLogEntryUpdate:
      allOf:
        - $ref: '#/components/schemas/DayLogEntryFields'
        - $ref: '#/components/schemas/TimedAction'
    DayLogEntryCreate:
      allOf:
        - $ref: '#/components/schemas/DayLogEntryFields'
        - $ref: '#/components/schemas/TimedAction'
        - type: object
          required: [id, site_id]
          properties:
            id: { $ref: '#/components/schemas/Id' }
            site_id: { $ref: '#/components/schemas/Id' }
    DayLogEntry:
      allOf:
        - $ref: '#/components/schemas/DayLogEntryFields'
        - type: object
          required: [id, site_id, user_id, created_at, received_at, attachments, change_number]
          properties:
            id: { $ref: '#/components/schemas/Id' }
            site_id: { $ref: '#/components/schemas/Id' }
            user_id: { $ref: '#/components/schemas/Id' }
            created_at: { $ref: '#/components/schemas/Instant' }
            received_at: { $ref: '#/components/schemas/Instant' }
            attachments:
              { type: array, maxItems: 20, items: { $ref: '#/components/schemas/Attachment' } }
            change_number: { $ref: '#/components/schemas/ChangeNumber' }
    DayLogEntryList:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/DayLogEntry' } }
        next_cursor: { type: string, nullable: true }

    # Checklist templates
    ReadingValue: { type: number, format: double, minimum: -1000000000000, maximum: 1000000000000 }
    ReadingLimits:
      type: object
      required: [unit]
      properties:
        unit: { type: string, maxLength: 20 }
        minimum: { $ref: '#/components/schemas/ReadingValue' }
        maximum: { $ref: '#/components/schemas/ReadingValue' }
    ChecklistItem:
      type: object
      required: [key, text, required]
      properties:
        key: { $ref: '#/components/schemas/ItemKey' }
        text: { type: string, minLength: 1, maxLength: 500 }
        required: { type: boolean }
        reading: { $ref: '#/components/schemas/ReadingLimits' }
    ChecklistSection:
      type: object
      required: [title, items]
      properties:
        title: { $ref: '#/components/schemas/Name' }
        items:
          { type: array, maxItems: 2000, items: { $ref: '#/components/schemas/ChecklistItem' } }
    TemplateFields:
      description: A template has at most 2,000 items in all.
      type: object
      required: [name, sections, published]
      properties:
        name: { $ref: '#/components/schemas/Name' }
        sections:
          { type: array, maxItems: 200, items: { $ref: '#/components/schemas/ChecklistSection' } }
        published: { type: boolean }
    TemplateCreate:
      allOf:
        - $ref: '#/components/schemas/TemplateFields'
        - type: object
          required: [id]
          properties:
            id: { $ref: '#/components/schemas/Id' }
            template_id: { $ref: '#/components/schemas/Id' }
    ChecklistTemplate:
      description: One version, immutable once published. All versions of a template share `template_id`, and at most one is unpublished.
      allOf:
        - $ref: '#/components/schemas/TemplateFields'
        - type: object
          required: [id, template_id, version, archived, updated_at]
          properties:
            id: { $ref: '#/components/schemas/Id' }
            template_id: { $ref: '#/components/schemas/Id' }
            version: { $ref: '#/components/schemas/VersionNumber' }
            archived: { type: boolean }
            updated_at: { $ref: '#/components/schemas/Instant' }
    ChecklistTemplateList:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ChecklistTemplate' } }
        next_cursor: { type: string, nullable: true }
    TemplateArchiveInput:
      type: object
      required: [archived]
      properties:
        archived: { type: boolean }

    # Inspections
    ItemResult: { type: string, enum: [pass, fail, na] }
    InspectionResultInput:
      type: object
      required: [id, item_key]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        item_key: { $ref: '#/components/schemas/ItemKey' }
        result: { $ref: '#/components/schemas/ItemResult' }
        note: { type: string, maxLength: 2000, nullable: true }
        reading: { $ref: '#/components/schemas/ReadingValue' }
    InspectionUpdate:
      type: object
      required: [status, results]
      properties:
        status: { $ref: '#/components/schemas/SubmissionStatus' }
        results:
          {
            type: array,
            maxItems: 2000,
            items: { $ref: '#/components/schemas/InspectionResultInput' },
          }
        occurred_at: { $ref: '#/components/schemas/OccurredAt' }
    InspectionCreate:
      allOf:
        - $ref: '#/components/schemas/InspectionUpdate'
        - type: object
          required: [id, turbine_id, template_version_id, started_at]
          properties:
            id: { $ref: '#/components/schemas/Id' }
            turbine_id: { $ref: '#/components/schemas/Id' }
            task_id: { type: string, format: uuid, nullable: true }
            template_version_id: { $ref: '#/components/schemas/Id' }
            started_at: { $ref: '#/components/schemas/Instant' }
    InspectionItemResult:
      type: object
      required: [id, inspection_id, item_key, answered_by, attachments]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        inspection_id: { $ref: '#/components/schemas/Id' }
        item_key: { $ref: '#/components/schemas/ItemKey' }
        result: { $ref: '#/components/schemas/ItemResult' }
        note: { type: string }
        reading: { $ref: '#/components/schemas/ReadingValue' }
        answered_by: { $ref: '#/components/schemas/Id' }
        attachments:
          { type: array, maxItems: 20, items: { $ref: '#/components/schemas/Attachment' } }
    Inspection:
      type: object
      required:
        [
          id,
          reference_number,
          site_id,
          turbine_id,
          template_version_id,
          inspector_id,
          status,
          started_at,
          updated_at,
          results,
          change_number,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        reference_number: { $ref: '#/components/schemas/ReferenceNumber' }
        site_id: { $ref: '#/components/schemas/Id' }
        turbine_id: { $ref: '#/components/schemas/Id' }
        task_id: { $ref: '#/components/schemas/Id' }
        template_version_id: { $ref: '#/components/schemas/Id' }
        inspector_id: { $ref: '#/components/schemas/Id' }
        status: { $ref: '#/components/schemas/SubmissionStatus' }
        started_at: { $ref: '#/components/schemas/Instant' }
        updated_at: { $ref: '#/components/schemas/Instant' }
        submitted_at: { $ref: '#/components/schemas/Instant' }
        review: { $ref: '#/components/schemas/Review' }
        results: { type: array, items: { $ref: '#/components/schemas/InspectionItemResult' } }
        change_number: { $ref: '#/components/schemas/ChangeNumber' }

    # Attachments
    AttachmentOwnerType: { type: string, enum: [report, inspection_item, day_log] }
    AttachmentKind: { type: string, enum: [photo, video, file] }
    UploadState: { type: string, enum: [pending, uploaded, failed] }
    AttachmentUpload:
      type: object
      required: [id, owner_type, owner_id, kind, file]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        owner_type: { $ref: '#/components/schemas/AttachmentOwnerType' }
        owner_id:
          {
            type: string,
            format: uuid,
            description: 'For `inspection_item`, the id of the InspectionItemResult.',
          }
        kind: { $ref: '#/components/schemas/AttachmentKind' }
        file: { $ref: '#/components/schemas/Binary' }
    Attachment:
      type: object
      required:
        [
          id,
          owner_type,
          owner_id,
          kind,
          file_name,
          object_key,
          mime,
          size_bytes,
          sha256,
          upload_state,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        owner_type: { $ref: '#/components/schemas/AttachmentOwnerType' }
        owner_id: { $ref: '#/components/schemas/Id' }
        kind: { $ref: '#/components/schemas/AttachmentKind' }
        file_name: { type: string }
        object_key: { type: string }
        mime: { type: string }
        size_bytes: { type: integer, format: int64 }
        sha256: { type: string }
        upload_state: { $ref: '#/components/schemas/UploadState' }
    AttachmentDeletion:
      type: object
      required: [id]
      properties:
        id: { $ref: '#/components/schemas/Id' }

    # History
    HistoryType: { type: string, enum: [report, inspection, task, day_log] }
    HistoryItem:
      type: object
      required: [id, type, site_id, turbine_id, occurred_at, title, summary, error_codes]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        type: { $ref: '#/components/schemas/HistoryType' }
        reference_number: { $ref: '#/components/schemas/ReferenceNumber' }
        site_id: { $ref: '#/components/schemas/Id' }
        turbine_id: { $ref: '#/components/schemas/Id' }
        user_id: { type: string, format: uuid, description: 'The author, inspector or assignee.' }
        occurred_at:
          {
            type: string,
            format: date-time,
            description: 'The start of a report, inspection or day log entry, or the creation of a task.',
          }
        title:
          {
            type: string,
            description: "The first 200 characters of the report's problem, the checklist's name, the task's title or the entry's note.",
          }
        summary:
          {
            type: string,
            description: "The first 200 characters of the report's solution, the failed items or the task's description.",
          }
        error_codes: { $ref: '#/components/schemas/ErrorCodes' }
        revision: { $ref: '#/components/schemas/VersionNumber' }
        failed_item_count: { type: integer }
        task_status: { $ref: '#/components/schemas/TaskStatus' }
        category: { $ref: '#/components/schemas/DayLogCategory' }
    HistoryItemList:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/HistoryItem' } }
        next_cursor: { type: string, nullable: true }

    # Error code catalogue
    ErrorCodeFields:
      type: object
      required: [model, code, description]
      properties:
        model: { $ref: '#/components/schemas/Name' }
        code: { $ref: '#/components/schemas/ErrorCode' }
        description: { type: string, minLength: 1, maxLength: 500 }
    ErrorCodeDefinition:
      allOf:
        - $ref: '#/components/schemas/ErrorCodeFields'
        - type: object
          required: [id]
          properties:
            id: { $ref: '#/components/schemas/Id' }

    # Assistant
    AssistantQuestion:
      type: object
      required: [question]
      properties:
        question: { type: string, minLength: 1, maxLength: 1000 }
        turbine_id: { type: string, format: uuid, nullable: true }
    AssistantMessage:
      type: object
      required: [id, user_id, role, text, cited_ids, citations, at]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        user_id: { $ref: '#/components/schemas/Id' }
        turbine_id: { $ref: '#/components/schemas/Id' }
        role: { $ref: '#/components/schemas/AssistantRole' }
        text: { type: string }
        cited_ids: { type: array, items: { $ref: '#/components/schemas/Id' } }
        citations: { type: array, items: { $ref: '#/components/schemas/HistoryItem' } }
        disclaimer: { type: string, description: Present on every answer. }
        at: { $ref: '#/components/schemas/Instant' }
    AssistantRole: { type: string, enum: [user, assistant] }
    AssistantMessageList:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/AssistantMessage' } }
        next_cursor: { type: string, nullable: true }

    # Notices and notifications
    NoticeKind: { type: string, enum: [update, weather_hold] }
    NoticeCreate:
      type: object
      required: [id, site_id, kind, text]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        site_id: { $ref: '#/components/schemas/Id' }
        kind: { $ref: '#/components/schemas/NoticeKind' }
        text: { type: string, minLength: 1, maxLength: 1000 }
        occurred_at: { $ref: '#/components/schemas/OccurredAt' }
    Notice:
      type: object
      required: [id, site_id, kind, text, created_by, created_at, acknowledgements, change_number]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        site_id: { $ref: '#/components/schemas/Id' }
        kind: { $ref: '#/components/schemas/NoticeKind' }
        text: { type: string }
        created_by: { $ref: '#/components/schemas/Id' }
        created_at: { $ref: '#/components/schemas/Instant' }
        cleared_by: { $ref: '#/components/schemas/Id' }
        cleared_at: { $ref: '#/components/schemas/Instant' }
        acknowledgements:
          { type: array, items: { $ref: '#/components/schemas/NoticeAcknowledgement' } }
        change_number: { $ref: '#/components/schemas/ChangeNumber' }
    NoticeAcknowledgement:
      type: object
      required: [user_id, at]
      properties:
        user_id: { $ref: '#/components/schemas/Id' }
        at: { $ref: '#/components/schemas/Instant' }
    NotificationKind:
      type: string
      description: '`task_reassigned` goes to whoever lost the task.'
      enum:
        [
          task_assigned,
          task_reassigned,
          task_cancelled,
          task_declined,
          task_commented,
          task_unaccepted,
          service_planned,
          changes_requested,
          notice_posted,
          weather_hold,
          all_clear,
        ]
    NotificationContent:
      type: object
      required: [id, kind, title, body]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        kind: { $ref: '#/components/schemas/NotificationKind' }
        title: { type: string }
        body: { type: string }
        task_id: { $ref: '#/components/schemas/Id' }
        report_id: { $ref: '#/components/schemas/Id' }
        notice_id: { $ref: '#/components/schemas/Id' }
    UserNotification:
      allOf:
        - $ref: '#/components/schemas/NotificationContent'
        - type: object
          required: [site_id, created_at, change_number]
          properties:
            site_id: { $ref: '#/components/schemas/Id' }
            created_at: { $ref: '#/components/schemas/Instant' }
            read_at: { $ref: '#/components/schemas/Instant' }
            change_number: { $ref: '#/components/schemas/ChangeNumber' }

    # Imports
    ImportFields:
      type: object
      required: [file]
      properties:
        file:
          {
            type: string,
            format: binary,
            description: 'CSV or xlsx of at most 10 MB and 50,000 rows.',
          }
        column_mapping:
          {
            type: string,
            maxLength: 4000,
            description: 'A JSON object from field to column header. Without it, the suggested mapping applies.',
          }
        dry_run: { type: boolean }
    TurbineImport:
      description: The fields are `tag`, `model`, `serial` and `wind_farm`.
      allOf:
        - $ref: '#/components/schemas/ImportFields'
        - type: object
          required: [site_id]
          properties:
            site_id: { $ref: '#/components/schemas/Id' }
            wind_farm:
              {
                type: string,
                maxLength: 200,
                description: Which wind farm to take from a file that lists several.,
              }
    ErrorCodeImport:
      description: The fields are `code` and `description`.
      allOf:
        - $ref: '#/components/schemas/ImportFields'
        - type: object
          required: [model]
          properties:
            model: { $ref: '#/components/schemas/Name' }
    ChecklistImport:
      description: The fields are `section`, `text`, `required`, `unit`, `minimum` and `maximum`.
      allOf:
        - $ref: '#/components/schemas/ImportFields'
        - type: object
          required: [template_version_id]
          properties:
            template_version_id: { $ref: '#/components/schemas/Id' }
    ImportResult:
      type: object
      required:
        [
          created_count,
          updated_count,
          unchanged_count,
          rejected_count,
          rejected_rows,
          preview_rows,
          columns,
          column_mapping,
          wind_farms,
          missing_fields,
        ]
      properties:
        created_count: { type: integer }
        updated_count: { type: integer }
        unchanged_count: { type: integer }
        rejected_count: { type: integer }
        rejected_rows:
          { type: array, maxItems: 1000, items: { $ref: '#/components/schemas/RejectedRow' } }
        preview_rows:
          { type: array, maxItems: 200, items: { $ref: '#/components/schemas/PreviewRow' } }
        columns: { type: array, items: { $ref: '#/components/schemas/ImportColumn' } }
        column_mapping: { type: object, additionalProperties: { type: string } }
        wind_farms:
          { type: array, items: { type: string }, description: The wind farms that the file lists. }
        wind_farm: { type: string, description: The wind farm whose rows were taken. }
        missing_fields:
          type: array
          items: { type: string }
          description: Required fields without a column, and `wind_farm` when one must be chosen. Outside a dry run these are a 422.
    ImportColumn:
      type: object
      required: [header, sample_values]
      properties:
        header: { type: string }
        sample_values: { type: array, items: { type: string } }
    PreviewRow:
      type: object
      required: [row_number, action, title, summary]
      properties:
        row_number: { type: integer }
        action: { type: string, enum: [create, update] }
        title: { type: string }
        summary: { type: string }
    RejectedRow:
      type: object
      required: [row_number, field, code, message]
      properties:
        row_number: { type: integer }
        field: { type: string }
        code: { type: string }
        message: { type: string }
