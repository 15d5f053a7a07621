openapi: 3.1.0
info:
  title: Nearish API
  version: 1.0.0
paths:
  /auth/code:
    post:
      operationId: sendCode
      description: Mail a six-digit code, for registration or a password reset.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CodeRequest'
        required: true
      responses:
        '202':
          description: No response body
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: Failed; safe to retry
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/login:
    post:
      operationId: login
      description: Base class of the routes that take no access token.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LoginRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TokenPair'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: Failed; safe to retry
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/logout:
    post:
      operationId: logout
      description: Base class of the routes that take no access token.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshRequest'
        required: true
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: Failed; safe to retry
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/password-reset:
    post:
      operationId: resetPassword
      description: Base class of the routes that take no access token.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewPasswordRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TokenPair'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: Failed; safe to retry
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/refresh:
    post:
      operationId: refreshTokens
      description: Base class of the routes that take no access token.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TokenPair'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: Failed; safe to retry
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/register:
    post:
      operationId: register
      description: Base class of the routes that take no access token.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewPasswordRequest'
        required: true
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TokenPair'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: Failed; safe to retry
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /blocks:
    get:
      operationId: listBlocks
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
        description: '`nextCursor` of the previous page'
      tags:
      - blocks
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BlockedUserPage'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: Failed; safe to retry
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: createBlock
      tags:
      - blocks
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BlockRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BlockedUser'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: Failed; safe to retry
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /blocks/{userId}:
    delete:
      operationId: deleteBlock
      parameters:
      - in: path
        name: userId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - blocks
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: Failed; safe to retry
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /cities:
    get:
      operationId: searchCities
      description: The ten most populous cities that match `q`, such as "port" or
        "portland, me".
      parameters:
      - in: query
        name: q
        schema:
          type: string
          default: ''
          maxLength: 200
      tags:
      - cities
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CityPage'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: Failed; safe to retry
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /city/{id}/members:
    get:
      operationId: listCityMembers
      description: Members whose current position is in the city. The viewer needs
        no position.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
        description: '`nextCursor` of the previous page'
      - in: path
        name: id
        schema:
          type: integer
        required: true
      - in: query
        name: interest
        schema:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 100
          maxItems: 5
        description: Members with any of these interests, ignoring case and accents
      - in: query
        name: maxAge
        schema:
          type: integer
          maximum: 120
          minimum: 18
      - in: query
        name: minAge
        schema:
          type: integer
          maximum: 120
          minimum: 18
      - in: query
        name: verified
        schema:
          type: boolean
        description: If true, verified members only
      tags:
      - city
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NearbyEntryPage'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: Failed; safe to retry
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /conversations:
    get:
      operationId: listConversations
      description: List received requests, or active conversations and sent requests;
        newest first.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
      - in: query
        name: section
        schema:
          enum:
          - messages
          - requests
          type: string
          default: messages
          minLength: 1
      tags:
      - conversations
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ConversationPage'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: Failed; safe to retry
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /conversations/{id}/ignore:
    post:
      operationId: ignoreConversation
      description: Remove a received request from Requests, without telling its sender.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - conversations
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: Failed; safe to retry
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /conversations/{id}/messages:
    get:
      operationId: listMessages
      description: List the messages after `afterSequence`, newest first.
      parameters:
      - in: query
        name: afterSequence
        schema:
          type: integer
          minimum: 0
          default: 0
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - conversations
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MessagePage'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: Failed; safe to retry
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /conversations/summary:
    get:
      operationId: getConversationSummary
      description: Count unread messages and received requests.
      tags:
      - conversations
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ConversationSummary'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: Failed; safe to retry
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /conversations/with/{userId}:
    get:
      operationId: getConversationWithUser
      description: Return the conversation with one member, or 404 if there is none
        to show.
      parameters:
      - in: path
        name: userId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - conversations
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Conversation'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: Failed; safe to retry
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /health:
    get:
      operationId: getHealth
      description: Liveness probe, also the app's reachability URL.
      tags:
      - health
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: Failed; safe to retry
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /live/{token}/location:
    get:
      operationId: getLiveLocation
      description: The data behind the contact's page. An unknown token is in the
        `waiting` state.
      parameters:
      - in: path
        name: token
        schema:
          type: string
        required: true
      tags:
      - live
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LiveShare'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: Failed; safe to retry
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me:
    get:
      operationId: getMe
      description: The only signed-in route that an ineligible account may call.
      tags:
      - me
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Me'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: Failed; safe to retry
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: deleteAccount
      description: The only signed-in route that an ineligible account may call.
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DeleteAccountRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: Failed; safe to retry
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me/birth-date:
    put:
      operationId: setBirthDate
      description: Set once. Under 18 gives `account_ineligible`, which is final.
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BirthDateRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Me'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: Failed; safe to retry
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me/export:
    get:
      operationId: exportData
      tags:
      - me
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: object
                additionalProperties: {}
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: Failed; safe to retry
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me/geofences:
    put:
      operationId: updateGeofenceUse
      description: Record whether the member has geofences. If so, each sign-in starts
        in Hidden Mode.
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/GeofenceUseRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: Failed; safe to retry
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me/hidden:
    put:
      operationId: setHidden
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/HiddenRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Me'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: Failed; safe to retry
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me/profile:
    put:
      operationId: updateProfile
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/UpdateProfileRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Me'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: Failed; safe to retry
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /nearby:
    get:
      operationId: listNearby
      description: Members within 300 m of the last reported position; without one,
        `presence_required`.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
        description: '`nextCursor` of the previous page'
      - in: query
        name: interest
        schema:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 100
          maxItems: 5
        description: Members with any of these interests, ignoring case and accents
      - in: query
        name: maxAge
        schema:
          type: integer
          maximum: 120
          minimum: 18
      - in: query
        name: minAge
        schema:
          type: integer
          maximum: 120
          minimum: 18
      - in: query
        name: verified
        schema:
          type: boolean
        description: If true, verified members only
      tags:
      - nearby
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NearbyPage'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: Failed; safe to retry
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /presence:
    put:
      operationId: updatePresence
      description: Report the member's position, at most 10 times a minute. It counts
        for 10 minutes.
      tags:
      - presence
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PresenceRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PresenceResult'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: Failed; safe to retry
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /ready:
    get:
      operationId: getReadiness
      description: Readiness probe. It ignores Redis, because live shares must outlast
        a Redis outage.
      tags:
      - ready
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: Failed; safe to retry
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /reports:
    get:
      operationId: listReports
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
        description: '`nextCursor` of the previous page'
      tags:
      - reports
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReportPage'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: Failed; safe to retry
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: createReport
      description: Open a case with a copy of the profile and conversation; idempotent
        on `id`.
      tags:
      - reports
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateReportRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Report'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: Failed; safe to retry
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /reports/candidates:
    get:
      operationId: listReportCandidates
      description: Everyone with whom the member exchanged a message in the last 28
        days.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
        description: '`nextCursor` of the previous page'
      tags:
      - reports
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReportCandidatePage'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: Failed; safe to retry
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /shares:
    get:
      operationId: listShares
      description: List the member's active shares.
      tags:
      - shares
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SharePage'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: Failed; safe to retry
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: createShare
      description: Register a share that the device has already started; idempotent
        on `id`.
      tags:
      - shares
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateShareRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Share'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: Failed; safe to retry
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /shares/{id}:
    delete:
      operationId: stopShare
      description: Stop a share and erase its position; it may be repeated, or precede
        the registration.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - shares
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: Failed; safe to retry
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /shares/{id}/location:
    put:
      operationId: updateShareLocation
      description: Report a fix. One that is older than the stored fix is accepted
        and dropped.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - shares
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ShareLocationRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: Failed; safe to retry
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /trusted-contacts:
    get:
      operationId: listTrustedContacts
      tags:
      - trusted-contacts
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TrustedContactPage'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: Failed; safe to retry
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: saveTrustedContact
      description: Store a contact under the id that the device generated; idempotent
        on `id`.
      tags:
      - trusted-contacts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TrustedContactRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TrustedContact'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: Failed; safe to retry
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /trusted-contacts/{id}:
    delete:
      operationId: deleteTrustedContact
      description: Delete a contact; an unknown id also gives 204.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - trusted-contacts
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: Failed; safe to retry
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /uploads:
    post:
      operationId: createUpload
      description: Store a JPEG or PNG of at most 10 MB and 64 megapixels.
      tags:
      - uploads
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/CreateUploadRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Upload'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: Failed; safe to retry
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /users/{id}:
    get:
      operationId: getMemberProfile
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - users
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MemberProfile'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: Failed; safe to retry
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /verification:
    post:
      operationId: requestVerification
      tags:
      - verification
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VerificationRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Me'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: Failed; safe to retry
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /warnings:
    get:
      operationId: listWarnings
      description: Every unacknowledged warning, oldest first.
      tags:
      - warnings
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WarningPage'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: Failed; safe to retry
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /warnings/{id}/acknowledge:
    post:
      operationId: acknowledgeWarning
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - warnings
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: Failed; safe to retry
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
components:
  schemas:
    BirthDateRequest:
      type: object
      properties:
        birthDate:
          type: string
          format: date
        timeZone:
          type: string
          minLength: 1
          description: An IANA time zone name
      required:
      - birthDate
      - timeZone
    BlockRequest:
      type: object
      properties:
        userId:
          type: string
          format: uuid
      required:
      - userId
    BlockedUser:
      type: object
      properties:
        userId:
          type: string
          format: uuid
        displayName:
          type:
          - string
          - 'null'
          description: The name at the time of blocking; null if the profile was unavailable
            then.
          readOnly: true
        createdAt:
          type: string
          format: date-time
      required:
      - createdAt
      - displayName
      - userId
    BlockedUserPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/BlockedUser'
        nextCursor:
          type:
          - string
          - 'null'
      required:
      - nextCursor
      - results
    Bucket:
      enum:
      - within300
      - city
      type: string
    City:
      type: object
      properties:
        id:
          type: integer
          description: GeoNames id
        name:
          type: string
        state:
          type:
          - string
          - 'null'
        country:
          type: string
          description: ISO 3166-1 alpha-2 code
      required:
      - country
      - id
      - name
      - state
    CityPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/City'
        nextCursor:
          type:
          - string
          - 'null'
      required:
      - nextCursor
      - results
    CodeRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
      required:
      - email
    Conversation:
      type: object
      properties:
        id:
          type: string
          format: uuid
        state:
          $ref: '#/components/schemas/ConversationState'
        isInitiator:
          type: boolean
        participant:
          $ref: '#/components/schemas/ConversationParticipant'
        lastMessage:
          $ref: '#/components/schemas/Message'
        unreadCount:
          type: integer
        readSequence:
          type: integer
        peerReadSequence:
          type: integer
          description: 0 until the conversation is active.
      required:
      - id
      - isInitiator
      - lastMessage
      - participant
      - peerReadSequence
      - readSequence
      - state
      - unreadCount
    ConversationPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Conversation'
        nextCursor:
          type:
          - string
          - 'null'
      required:
      - nextCursor
      - results
    ConversationParticipant:
      type: object
      properties:
        userId:
          type: string
          format: uuid
        displayName:
          type: string
        age:
          type: integer
        thumbUrl:
          type: string
          format: uri
        verified:
          type: boolean
      required:
      - age
      - displayName
      - thumbUrl
      - userId
      - verified
    ConversationRemoval:
      type: object
      description: The payload of `conversation:remove`.
      properties:
        conversationId:
          type: string
          format: uuid
        userId:
          type: string
          format: uuid
          description: The other member.
      required:
      - conversationId
      - userId
    ConversationState:
      enum:
      - request
      - active
      - ignored
      type: string
    ConversationSummary:
      type: object
      properties:
        unreadCount:
          type: integer
          description: Unread messages in both sections.
        requestCount:
          type: integer
      required:
      - requestCount
      - unreadCount
    CreateReportRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
          description: Generated by the client
        reportedUserId:
          type:
          - string
          - 'null'
          format: uuid
        category:
          $ref: '#/components/schemas/ReportCategory'
        description:
          type: string
          minLength: 20
          maxLength: 2000
        screenshotIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 5
      required:
      - category
      - description
      - id
      - screenshotIds
    CreateShareRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        token:
          type: string
          minLength: 1
          description: 128 bits in base64url.
          pattern: ^[A-Za-z0-9_-]{22}$
        kind:
          $ref: '#/components/schemas/ShareKind'
        durationMinutes:
          $ref: '#/components/schemas/ShareDuration'
        elapsedSeconds:
          type: integer
          minimum: 0
          description: Time since the device started the share.
        contactIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 5
        policeNumber:
          type: string
          minLength: 1
          pattern: ^[0-9]{2,8}$
      required:
      - contactIds
      - durationMinutes
      - elapsedSeconds
      - id
      - kind
      - token
    CreateUploadRequest:
      type: object
      properties:
        file:
          type: string
          format: binary
        purpose:
          $ref: '#/components/schemas/UploadPurpose'
      required:
      - file
      - purpose
    DeleteAccountRequest:
      type: object
      properties:
        password:
          type: string
          minLength: 1
          maxLength: 128
      required:
      - password
    Error:
      type: object
      properties:
        code:
          $ref: '#/components/schemas/ErrorCode'
        message:
          type: string
        retryAfterSeconds:
          type: integer
        fields:
          type: object
          additionalProperties:
            $ref: '#/components/schemas/FieldErrorCode'
      required:
      - code
      - message
    ErrorCode:
      enum:
      - validation_error
      - malformed_request
      - not_authenticated
      - invalid_credentials
      - account_banned
      - account_deleted
      - account_ineligible
      - profile_required
      - not_found
      - method_not_allowed
      - payload_too_large
      - unsupported_media_type
      - rate_limited
      - server_error
      - service_unavailable
      - email_taken
      - account_not_found
      - birth_date_already_set
      - birth_date_required
      - image_too_large
      - image_unsupported
      - presence_required
      - awaiting_reply
      - request_limit_reached
      - recipient_unavailable
      - contact_limit_reached
      - contact_duplicate
      - share_ended
      - already_verified
      - verification_pending
      - conflict
      type: string
    FieldErrorCode:
      type: string
      enum:
      - required
      - invalid
      - too_short
      - too_long
      - too_few
      - too_many
      - out_of_range
      - invalid_characters
      - duplicate
      - not_found
      - password_too_common
      - password_incorrect
      - code_incorrect
      - code_expired
    GeofenceUseRequest:
      type: object
      properties:
        usesGeofences:
          type: boolean
      required:
      - usesGeofences
    HiddenRequest:
      type: object
      properties:
        hidden:
          type: boolean
      required:
      - hidden
    LiveLocation:
      type: object
      properties:
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lon:
          type: number
          format: double
          maximum: 180
          minimum: -180
        accuracyMeters:
          type: number
          format: double
          maximum: 40075000
          minimum: 0
        recordedAt:
          type: string
          format: date-time
        ageSeconds:
          type: integer
        batteryPercent:
          type:
          - integer
          - 'null'
      required:
      - accuracyMeters
      - ageSeconds
      - batteryPercent
      - lat
      - lon
      - recordedAt
    LiveShare:
      type: object
      description: For an unknown token, `displayName`, `kind` and `expiresAt` are
        absent.
      properties:
        state:
          $ref: '#/components/schemas/LiveState'
        displayName:
          type: string
        kind:
          $ref: '#/components/schemas/ShareKind'
        expiresAt:
          type: string
          format: date-time
        location:
          oneOf:
          - $ref: '#/components/schemas/LiveLocation'
          - type: 'null'
      required:
      - location
      - state
    LiveState:
      enum:
      - waiting
      - live
      - stale
      - ended
      type: string
    LoginRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        password:
          type: string
          minLength: 1
          maxLength: 128
      required:
      - email
      - password
    MarkRead:
      type: object
      description: The payload of `message:read` from the client.
      properties:
        conversationId:
          type: string
          format: uuid
        messageId:
          type: string
          format: uuid
      required:
      - conversationId
      - messageId
    Me:
      type: object
      properties:
        id:
          type: string
          format: uuid
        email:
          type: string
          format: email
        status:
          $ref: '#/components/schemas/UserStatus'
        birthDate:
          type:
          - string
          - 'null'
          format: date
        age:
          type:
          - integer
          - 'null'
        displayName:
          type: string
        bio:
          type: string
        interests:
          type: array
          items:
            type: string
        photos:
          type: array
          items:
            $ref: '#/components/schemas/Photo'
        hidden:
          type: boolean
        verificationStatus:
          $ref: '#/components/schemas/VerificationStatus'
        reviewedPhotoIds:
          type: array
          items:
            type: string
            format: uuid
          description: The badge is removed when none of these photos remains.
        hasProfile:
          type: boolean
        usesGeofences:
          type: boolean
        createdAt:
          type: string
          format: date-time
      required:
      - age
      - bio
      - birthDate
      - createdAt
      - displayName
      - email
      - hasProfile
      - hidden
      - id
      - interests
      - photos
      - reviewedPhotoIds
      - status
      - usesGeofences
      - verificationStatus
    MemberProfile:
      type: object
      properties:
        userId:
          type: string
          format: uuid
        displayName:
          type: string
        age:
          type: integer
          readOnly: true
        bio:
          type: string
        interests:
          type: array
          items:
            type: string
        photos:
          type: array
          items:
            $ref: '#/components/schemas/Photo'
        verified:
          type: boolean
      required:
      - age
      - bio
      - displayName
      - interests
      - photos
      - userId
      - verified
    Message:
      type: object
      properties:
        id:
          type: string
          format: uuid
        conversationId:
          type: string
          format: uuid
        senderId:
          type: string
          format: uuid
        recipientId:
          type: string
          format: uuid
        clientId:
          type:
          - string
          - 'null'
          format: uuid
          description: Null on a received message.
        sequence:
          type: integer
          description: Counts from 1 in a conversation, without gaps.
        body:
          type: string
        sentAt:
          type: string
          format: date-time
      required:
      - body
      - clientId
      - conversationId
      - id
      - recipientId
      - senderId
      - sentAt
      - sequence
    MessagePage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Message'
        nextCursor:
          type:
          - string
          - 'null'
      required:
      - nextCursor
      - results
    NearbyEntry:
      type: object
      properties:
        userId:
          type: string
          format: uuid
        displayName:
          type: string
        age:
          type: integer
        thumbUrl:
          type: string
          format: uri
        verified:
          type: boolean
        bucket:
          $ref: '#/components/schemas/Bucket'
      required:
      - age
      - bucket
      - displayName
      - thumbUrl
      - userId
      - verified
    NearbyEntryPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/NearbyEntry'
        nextCursor:
          type:
          - string
          - 'null'
      required:
      - nextCursor
      - results
    NearbyPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/NearbyEntry'
        nextCursor:
          type:
          - string
          - 'null'
        totalCount:
          type: integer
      required:
      - nextCursor
      - results
      - totalCount
    NewPasswordRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        verificationCode:
          type: string
          minLength: 1
          maxLength: 32
        password:
          type: string
          minLength: 8
          maxLength: 128
      required:
      - email
      - password
      - verificationCode
    Photo:
      type: object
      properties:
        id:
          type: string
          format: uuid
        url:
          type: string
          format: uri
        thumbUrl:
          type: string
          format: uri
      required:
      - id
      - thumbUrl
      - url
    PresenceRequest:
      type: object
      properties:
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lon:
          type: number
          format: double
          maximum: 180
          minimum: -180
        insideGeofence:
          type: boolean
        hasGeofences:
          type: boolean
          description: Whether this phone holds any. False with `usesGeofences` counts
            as inside one.
      required:
      - lat
      - lon
    PresenceResult:
      type: object
      properties:
        city:
          oneOf:
          - $ref: '#/components/schemas/City'
          - type: 'null'
      required:
      - city
    ReadReceipt:
      type: object
      description: The payload of `message:read` from the server.
      properties:
        conversationId:
          type: string
          format: uuid
        messageId:
          type: string
          format: uuid
        sequence:
          type: integer
      required:
      - conversationId
      - messageId
      - sequence
    RefreshRequest:
      type: object
      properties:
        refresh:
          type: string
          minLength: 1
          maxLength: 1024
      required:
      - refresh
    Report:
      type: object
      properties:
        id:
          type: string
          format: uuid
        caseId:
          type: string
        category:
          $ref: '#/components/schemas/ReportCategory'
        description:
          type: string
        state:
          $ref: '#/components/schemas/ReportState'
        reportedName:
          type:
          - string
          - 'null'
          readOnly: true
        createdAt:
          type: string
          format: date-time
        closedAt:
          type:
          - string
          - 'null'
          format: date-time
      required:
      - caseId
      - category
      - closedAt
      - createdAt
      - description
      - id
      - reportedName
      - state
    ReportCandidate:
      type: object
      properties:
        userId:
          type: string
          format: uuid
        displayName:
          type: string
        lastMessageAt:
          type: string
          format: date-time
      required:
      - displayName
      - lastMessageAt
      - userId
    ReportCandidatePage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ReportCandidate'
        nextCursor:
          type:
          - string
          - 'null'
      required:
      - nextCursor
      - results
    ReportCategory:
      enum:
      - harassment
      - fake
      - underage
      - threat
      - other
      type: string
    ReportPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Report'
        nextCursor:
          type:
          - string
          - 'null'
      required:
      - nextCursor
      - results
    ReportState:
      enum:
      - open
      - reviewing
      - dismissed
      - actioned
      type: string
    Revocation:
      type: object
      description: The payload of `session:revoked`.
      properties:
        code:
          $ref: '#/components/schemas/RevocationReason'
      required:
      - code
    RevocationReason:
      enum:
      - token_expired
      - session_ended
      - account_banned
      - account_ineligible
      type: string
    SendMessage:
      type: object
      description: The payload of `message:send`.
      properties:
        clientId:
          type: string
          format: uuid
        recipientId:
          type: string
          format: uuid
        body:
          type: string
          maxLength: 1000
      required:
      - body
      - clientId
      - recipientId
    SendMessageAck:
      type: object
      description: The ack of a stored `message:send`.
      properties:
        messageId:
          type: string
          format: uuid
        conversationId:
          type: string
          format: uuid
        sequence:
          type: integer
        sentAt:
          type: string
          format: date-time
      required:
      - conversationId
      - messageId
      - sentAt
      - sequence
    Share:
      type: object
      properties:
        id:
          type: string
          format: uuid
        kind:
          $ref: '#/components/schemas/ShareKind'
        active:
          type: boolean
        expiresAt:
          type: string
          format: date-time
        remainingSeconds:
          type: integer
        contactIds:
          type: array
          items:
            type: string
            format: uuid
          readOnly: true
        locationReceivedAt:
          type:
          - string
          - 'null'
          format: date-time
      required:
      - active
      - contactIds
      - expiresAt
      - id
      - kind
      - locationReceivedAt
      - remainingSeconds
    ShareDuration:
      enum:
      - 15
      - 60
      - 240
      type: integer
    ShareKind:
      enum:
      - share
      - panic
      type: string
    ShareLocationRequest:
      type: object
      properties:
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lon:
          type: number
          format: double
          maximum: 180
          minimum: -180
        accuracyMeters:
          type: number
          format: double
          maximum: 40075000
          minimum: 0
        recordedAt:
          type: string
          format: date-time
        ageSeconds:
          type: number
          format: double
          description: Age of the fix when sent. It dates the fix whatever the phone's
            clock says.
        batteryPercent:
          type:
          - integer
          - 'null'
          maximum: 100
          minimum: 0
      required:
      - accuracyMeters
      - lat
      - lon
      - recordedAt
    SharePage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Share'
        nextCursor:
          type:
          - string
          - 'null'
      required:
      - nextCursor
      - results
    SocketErrorAck:
      type: object
      description: The ack of a refused client event.
      properties:
        error:
          $ref: '#/components/schemas/Error'
      required:
      - error
    TokenPair:
      type: object
      properties:
        access:
          type: string
        refresh:
          type: string
      required:
      - access
      - refresh
    TrustedContact:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 100
        phoneE164:
          type: string
      required:
      - id
      - name
      - phoneE164
    TrustedContactPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/TrustedContact'
        nextCursor:
          type:
          - string
          - 'null'
      required:
      - nextCursor
      - results
    TrustedContactRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 100
        phoneE164:
          type: string
          minLength: 1
      required:
      - id
      - name
      - phoneE164
    UpdateProfileRequest:
      type: object
      properties:
        displayName:
          type: string
          minLength: 2
          maxLength: 30
        bio:
          type: string
          maxLength: 300
        interests:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 30
          maxItems: 5
        photoIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 4
          minItems: 1
      required:
      - bio
      - displayName
      - interests
      - photoIds
    Upload:
      type: object
      description: Only a photo has URLs.
      properties:
        id:
          type: string
          format: uuid
        url:
          type: string
          format: uri
        thumbUrl:
          type: string
          format: uri
      required:
      - id
    UploadPurpose:
      enum:
      - photo
      - screenshot
      - selfie
      type: string
    UserStatus:
      enum:
      - active
      - ineligible
      - banned
      - deleted
      type: string
    VerificationRequest:
      type: object
      properties:
        selfieId:
          type: string
          format: uuid
      required:
      - selfieId
    VerificationStatus:
      enum:
      - none
      - pending
      - verified
      - rejected
      type: string
    Warning:
      type: object
      properties:
        id:
          type: string
          format: uuid
        kind:
          $ref: '#/components/schemas/WarningKind'
        message:
          type: string
        createdAt:
          type: string
          format: date-time
      required:
      - createdAt
      - id
      - kind
      - message
    WarningKind:
      enum:
      - conduct
      - photo_removed
      type: string
    WarningPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Warning'
        nextCursor:
          type:
          - string
          - 'null'
      required:
      - nextCursor
      - results
  securitySchemes:
    accessToken:
      type: http
      scheme: bearer
      bearerFormat: JWT
