openapi: 3.0.3
info:
  title: Stowmap API
  version: 1.0.0
  description: >-
    Accounts, sync, photos, sharing and history for the Stowmap app. Besides the error codes that it
    lists, an operation can return `invalid_request`, `request_too_large`, `internal` and, if it needs
    an access token, `unauthorized`.
security:
  - bearerAuth: []

paths:
  /healthz:
    get:
      operationId: checkLiveness
      summary: Report that the process serves requests.
      security: []
      responses:
        '204': { description: The process is alive. }
  /readyz:
    get:
      operationId: checkReadiness
      summary: Report whether PostgreSQL is reachable. Redis and SMTP do not affect readiness.
      description: 'Error codes: `database_unavailable`.'
      security: []
      responses:
        '204': { description: The instance is ready. }
        default: { $ref: '#/components/responses/Error' }

  /auth/code/request:
    post:
      operationId: requestCode
      summary: Send a six-digit sign-in code by e-mail.
      description: 'Error codes: `invalid_email`, `rate_limited`, `mail_unavailable`.'
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email]
              properties:
                email: { type: string }
      responses:
        '204': { description: 'The code was sent, whether or not the account exists.' }
        default: { $ref: '#/components/responses/Error' }
  /auth/code/verify:
    post:
      operationId: verifyCode
      summary: Exchange a sign-in code for a session. The first sign-in creates the account.
      description: 'Error codes: `invalid_email`, `invalid_code`, `rate_limited`.'
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email, code]
              properties:
                email: { type: string }
                code: { type: string }
      responses:
        '200':
          description: The new session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Error' }
  /auth/providers:
    get:
      operationId: listProviders
      summary: List the configured identity providers.
      security: []
      responses:
        '200':
          description: The providers that `/auth/identity` accepts.
          content:
            application/json:
              schema:
                type: object
                required: [providers]
                properties:
                  providers:
                    type: array
                    items: { $ref: '#/components/schemas/IdentityProvider' }
        default: { $ref: '#/components/responses/Error' }
  /auth/identity:
    post:
      operationId: verifyIdentity
      summary: Exchange an Apple or Google ID token for a session.
      description: 'Error codes: `provider_not_configured`, `invalid_identity_token`, `rate_limited`.'
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [provider, idToken, nonce]
              properties:
                provider: { $ref: '#/components/schemas/IdentityProvider' }
                idToken: { type: string }
                nonce:
                  type: string
                  description: >-
                    The raw nonce. The token's `nonce` claim must be its SHA-256 digest in lowercase
                    hexadecimal.
      responses:
        '200':
          description: The new session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Error' }
  /auth/refresh:
    post:
      operationId: refreshSession
      summary: Rotate a refresh token.
      description: >-
        A token stays valid until its successor is used, so a request whose response was lost can be
        repeated. Error codes: `unauthorized`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RefreshTokenBody' }
      responses:
        '200':
          description: The session with new tokens.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Error' }
  /auth/sign-out:
    post:
      operationId: signOut
      summary: Revoke the session of a refresh token, with its access tokens.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RefreshTokenBody' }
      responses:
        '204': { description: The session no longer exists. }
        default: { $ref: '#/components/responses/Error' }

  /account:
    get:
      operationId: getAccount
      summary: Read the caller's account.
      responses:
        '200':
          description: The account.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateAccount
      summary: Enable or disable history.
      description: 'Error codes: `plan_required` when enabling history on the Free plan.'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [historyEnabled]
              properties:
                # The pointer lets the handler distinguish a missing value from false.
                historyEnabled: { type: boolean, x-go-type: '*bool' }
      responses:
        '200':
          description: The updated account.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteAccount
      summary: Delete the caller's account with all of its rows and files.
      responses:
        '204': { description: The account was deleted. }
        default: { $ref: '#/components/responses/Error' }
  /account/entitlement:
    post:
      operationId: submitReceipt
      summary: Set the caller's plan from a verified store receipt.
      description: 'Error codes: `invalid_receipt`.'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [receipt]
              properties:
                receipt: { type: string }
      responses:
        '200':
          description: The updated account.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Error' }

  /sync/push:
    post:
      operationId: pushChanges
      summary: Apply a batch of at most 500 changes and 1 MB.
      description: >-
        Repeating a `batchId` replays the stored response. Content and permission errors are reported
        per change. Error codes: `database_epoch_changed` (412, nothing is stored),
        `batch_superseded` (a repeat after the device's next batch), `request_too_large`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PushRequest' }
      responses:
        '200':
          description: No change conflicts.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PushResponse' }
        '409':
          description: At least one change conflicts. The rest of the batch is committed.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PushResponse' }
        default: { $ref: '#/components/responses/Error' }
  /sync/pull:
    get:
      operationId: pullChanges
      summary: Read one page of changes after a cursor.
      description: 'Error codes: `invalid_cursor`.'
      parameters:
        - name: since
          in: query
          description: The `cursor` of the previous page. Ignored when `databaseEpoch` is stale.
          schema: { type: string }
          x-go-type-skip-optional-pointer: true
        - name: limit
          in: query
          description: The most records and removals in the page, 2000 if absent. Long notes end a page earlier.
          schema: { type: integer, minimum: 1, maximum: 2000 }
        - name: databaseEpoch
          in: query
          schema: { type: string }
          x-go-type-skip-optional-pointer: true
      responses:
        '200':
          description: One page, read in one snapshot.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PullResponse' }
        default: { $ref: '#/components/responses/Error' }
  /sync/updates:
    get:
      operationId: subscribeToUpdates
      summary: Open a WebSocket that announces changes.
      description: >-
        The client offers the subprotocols `stowmap` and its access token, in that order. Each message
        is an `UpdateMessage`. The server closes the socket when the access token expires, and in
        place of announcing a unit after sign-out. Error codes: `rate_limited`.
      responses:
        '101':
          description: The connection is a WebSocket.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UpdateMessage' }
        default: { $ref: '#/components/responses/Error' }

  /photos/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    put:
      operationId: uploadPhoto
      summary: Store the JPEG file of an existing photo record. Idempotent.
      description: >-
        The file is at most 2048 px on its long edge and no larger than the record's `bytes`. Error
        codes: `invalid_photo`, `forbidden`, `share_revoked`, `not_found`, `photo_quota_exceeded` (413,
        always on the Free plan), `request_too_large` (413), `storage_unavailable`.
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties:
                file: { type: string, format: binary }
      responses:
        '204': { description: The file is stored. }
        default: { $ref: '#/components/responses/Error' }
    get:
      operationId: downloadPhoto
      summary: Read a photo or its thumbnail.
      description: 'Error codes: `share_revoked`, `not_found`, `storage_unavailable`.'
      parameters:
        - name: size
          in: query
          schema: { $ref: '#/components/schemas/PhotoSize' }
      responses:
        '200':
          description: The image.
          content:
            image/jpeg:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Error' }

  /units/{id}/shares:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: listShares
      summary: List a unit's shares, oldest first.
      description: >-
        The owner receives invited and active shares; a member receives the active ones. Error codes:
        `share_revoked`, `not_found`.
      responses:
        '200':
          description: The shares.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ShareList' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createShare
      summary: Invite a person by e-mail.
      description: >-
        Error codes: `invalid_email`, `plan_required`, `forbidden`, `share_revoked`, `not_found`,
        `self_invitation`, `already_invited`, `already_member`, `member_limit`, `rate_limited`.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email, access]
              properties:
                email: { type: string }
                access: { $ref: '#/components/schemas/ShareAccess' }
      responses:
        '201':
          description: The invited share.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Share' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: leaveUnit
      summary: End the caller's own membership.
      description: 'Error codes: `share_revoked`, `not_found`.'
      responses:
        '204': { description: The caller is no longer a member. }
        default: { $ref: '#/components/responses/Error' }
  /units/{id}/shares/{shareId}:
    parameters:
      - $ref: '#/components/parameters/Id'
      - name: shareId
        in: path
        required: true
        schema: { type: string, format: uuid }
    patch:
      operationId: updateShare
      summary: Change a share's access. Owner only.
      description: 'Error codes: `forbidden`, `share_revoked`, `not_found`.'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [access]
              properties:
                access: { $ref: '#/components/schemas/ShareAccess' }
      responses:
        '200':
          description: The updated share.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Share' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: revokeShare
      summary: Remove a member or withdraw an invitation. Owner only. Idempotent.
      description: 'Error codes: `forbidden`, `share_revoked`, `not_found`.'
      responses:
        '204': { description: The share is revoked. }
        default: { $ref: '#/components/responses/Error' }
  /invitations:
    get:
      operationId: listInvitations
      summary: List the open invitations to the caller's address, oldest first.
      responses:
        '200':
          description: The invitations.
          content:
            application/json:
              schema:
                type: object
                required: [invitations]
                properties:
                  invitations:
                    type: array
                    items: { $ref: '#/components/schemas/Invitation' }
        default: { $ref: '#/components/responses/Error' }
  /invitations/{id}/accept:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: acceptInvitation
      summary: Become a member of the invitation's unit. Idempotent.
      description: 'Error codes: `not_found`.'
      responses:
        '204': { description: The share is active. }
        default: { $ref: '#/components/responses/Error' }
  /invitations/{id}/decline:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: declineInvitation
      summary: Decline an invitation. Idempotent.
      description: 'Error codes: `not_found`.'
      responses:
        '204': { description: The share is revoked. }
        default: { $ref: '#/components/responses/Error' }

  /history:
    get:
      operationId: listHistory
      summary: List unexpired history entries of the caller's own units, newest first.
      description: 'Error codes: `plan_required`, `invalid_cursor`.'
      parameters:
        - name: recordId
          in: query
          schema: { type: string, format: uuid }
        - name: deletedOnly
          in: query
          schema: { type: boolean }
          x-go-type-skip-optional-pointer: true
        - name: cursor
          in: query
          schema: { type: string }
          x-go-type-skip-optional-pointer: true
        - name: limit
          in: query
          description: The most entries in the page, 50 if absent.
          schema: { type: integer, minimum: 1, maximum: 200 }
      responses:
        '200':
          description: One page of entries.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/HistoryPage' }
        default: { $ref: '#/components/responses/Error' }
  /history/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getHistoryEntry
      summary: Read an entry with the records needed to restore a copy.
      description: 'Error codes: `plan_required`, `not_found`.'
      responses:
        '200':
          description: The entry and its records.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/HistoryDetail' }
        default: { $ref: '#/components/responses/Error' }

components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer, bearerFormat: JWT }

  parameters:
    Id:
      name: id
      in: path
      required: true
      schema: { type: string, format: uuid }

  responses:
    Error:
      description: The request failed.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ErrorBody' }

  schemas:
    ErrorBody:
      type: object
      required: [code, message]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message: { type: string, description: Technical detail. Clients branch on `code` only. }
    ErrorCode:
      type: string
      enum:
        # 400
        - invalid_request
        - invalid_email
        - invalid_code
        - invalid_identity_token
        - provider_not_configured
        - invalid_receipt
        - invalid_cursor
        - invalid_photo
        # 401
        - unauthorized
        # 403
        - forbidden
        - share_revoked
        - plan_required
        # 404
        - not_found
        # 409
        - self_invitation
        - already_invited
        - already_member
        - member_limit
        # 410
        - batch_superseded
        # 412
        - database_epoch_changed
        # 413
        - request_too_large
        - photo_quota_exceeded
        # 429
        - rate_limited
        # 500
        - internal
        # 503
        - database_unavailable
        - mail_unavailable
        - storage_unavailable

    Plan:
      type: string
      enum: [free, plus, premium]
    IdentityProvider:
      type: string
      enum: [apple, google]
    User:
      type: object
      required: [id, email, plan, historyEnabled, createdAt]
      properties:
        id: { type: string, format: uuid }
        email: { type: string }
        plan: { $ref: '#/components/schemas/Plan' }
        historyEnabled: { type: boolean }
        createdAt: { type: string, format: date-time }
    Session:
      type: object
      required: [accessToken, refreshToken, user]
      properties:
        accessToken: { type: string }
        refreshToken: { type: string }
        user: { $ref: '#/components/schemas/User' }
    RefreshTokenBody:
      type: object
      required: [refreshToken]
      properties:
        refreshToken: { type: string }

    RecordType:
      type: string
      enum: [unit, area, container, item, photo]
    BaseRecord:
      type: object
      required: [id, createdAt, deleted]
      properties:
        id: { type: string, format: uuid }
        createdAt: { type: string, description: Set by the creating device and kept verbatim. }
        deleted: { type: boolean }
    Unit:
      allOf:
        - $ref: '#/components/schemas/BaseRecord'
        - type: object
          required: [type, name, widthFt, lengthFt, gridFt, doorSide]
          properties:
            type: { type: string, enum: [unit] }
            name: { type: string, maxLength: 200 }
            widthFt: { type: number, format: double, minimum: 1, maximum: 200 }
            lengthFt: { type: number, format: double, minimum: 1, maximum: 200 }
            gridFt: { type: number, format: double, minimum: 0.5, maximum: 10 }
            doorSide: { type: string, enum: [top, right, bottom, left] }
    Bounds:
      type: object
      description: A rectangle in feet, measured from the unit's top left corner.
      required: [x, 'y', w, h]
      properties:
        x: { type: number, format: double }
        'y': { type: number, format: double }
        w: { type: number, format: double }
        h: { type: number, format: double }
    Area:
      allOf:
        - $ref: '#/components/schemas/BaseRecord'
        - type: object
          required: [type, parentId, name, bounds, color]
          properties:
            type: { type: string, enum: [area] }
            parentId: { type: string, format: uuid }
            name: { type: string, maxLength: 200 }
            bounds: { $ref: '#/components/schemas/Bounds' }
            color: { type: string, pattern: '^#[0-9A-Fa-f]{6}$' }
    Container:
      allOf:
        - $ref: '#/components/schemas/BaseRecord'
        - type: object
          required: [type, parentId, labelId, name, notes, stackPosition, qrEnabled, qrToken]
          properties:
            type: { type: string, enum: [container] }
            parentId: { type: string, format: uuid }
            labelId: { type: string, maxLength: 100 }
            name: { type: string, maxLength: 200 }
            notes: { type: string, maxLength: 10000 }
            stackPosition: { type: string, nullable: true, enum: [top, middle, bottom, null] }
            qrEnabled: { type: boolean }
            qrToken: { type: string, pattern: '^[0-9a-f]{32}$' }
    Item:
      allOf:
        - $ref: '#/components/schemas/BaseRecord'
        - type: object
          required: [type, parentId, name, quantity, notes, tags, valueCents]
          properties:
            type: { type: string, enum: [item] }
            parentId: { type: string, format: uuid }
            name: { type: string, maxLength: 200 }
            quantity: { type: integer, minimum: 0, maximum: 1000000 }
            notes: { type: string, maxLength: 10000 }
            tags:
              type: array
              maxItems: 50
              items: { type: string, maxLength: 100 }
            valueCents: { type: integer, nullable: true, minimum: 0, maximum: 1000000000 }
    Photo:
      allOf:
        - $ref: '#/components/schemas/BaseRecord'
        - type: object
          required: [type, parentId, bytes]
          properties:
            type: { type: string, enum: [photo] }
            parentId: { type: string, format: uuid }
            bytes: { type: integer, minimum: 1, maximum: 10000000 }
            uploaded: { type: boolean, description: Set by the server once it holds the file. }
    InventoryRecord:
      x-go-type: json.RawMessage
      oneOf:
        - $ref: '#/components/schemas/Unit'
        - $ref: '#/components/schemas/Area'
        - $ref: '#/components/schemas/Container'
        - $ref: '#/components/schemas/Item'
        - $ref: '#/components/schemas/Photo'
    ServerRecord:
      x-go-type: json.RawMessage
      allOf:
        - $ref: '#/components/schemas/InventoryRecord'
        - type: object
          required: [unitId, version, updatedAt, updatedBy]
          properties:
            unitId: { type: string, format: uuid }
            version: { type: integer, format: int64 }
            updatedAt: { type: string, format: date-time }
            updatedBy: { type: string, format: uuid }

    FieldValue:
      description: Any JSON value. It is validated per change, never per request.
      x-go-type: json.RawMessage
      x-go-type-skip-optional-pointer: true
    FieldChange:
      type: object
      required: [newValue]
      properties:
        baseValue: { $ref: '#/components/schemas/FieldValue' }
        newValue: { $ref: '#/components/schemas/FieldValue' }
    Change:
      type: object
      required: [recordType, recordId, baseUpdatedAt, fields]
      properties:
        recordType: { $ref: '#/components/schemas/RecordType' }
        recordId: { type: string }
        baseUpdatedAt:
          type: string
          nullable: true
          description: The `updatedAt` of the device's server copy, or null for a create.
        baseVersion:
          type: integer
          format: int64
          description: For a delete, the unit's version after the last complete pull.
          x-go-type-skip-optional-pointer: true
        fields:
          type: object
          description: A create lists every field except `type` and `id`.
          additionalProperties: { $ref: '#/components/schemas/FieldChange' }
        discardedValues:
          type: object
          description: Values that lost a conflict resolution, for a `conflict` history entry.
          additionalProperties: { $ref: '#/components/schemas/FieldValue' }
    PushRequest:
      x-go-type: inventory.Batch
      x-go-type-import: { path: stowmap/server/internal/inventory }
      type: object
      required: [batchId, deviceId, databaseEpoch, changes]
      properties:
        batchId: { type: string, format: uuid }
        deviceId: { type: string, format: uuid }
        databaseEpoch:
          type: string
          nullable: true
          description: Null until the device has received an epoch.
        changes:
          type: array
          maxItems: 500
          items: { $ref: '#/components/schemas/Change' }
    Conflict:
      type: object
      required: [recordId, field, localValue, remoteValue]
      properties:
        recordId: { type: string }
        field: { type: string }
        localValue: { $ref: '#/components/schemas/FieldValue' }
        remoteValue: { $ref: '#/components/schemas/FieldValue' }
    ChangeStatus:
      type: string
      enum: [applied, conflict, rejected]
    RejectionReason:
      type: string
      enum: [plan_limit, forbidden, not_found, invalid]
    ChangeResult:
      type: object
      required: [recordId, status]
      properties:
        recordId: { type: string }
        status: { $ref: '#/components/schemas/ChangeStatus' }
        reason: { $ref: '#/components/schemas/RejectionReason' }
        message: { type: string, description: Technical detail of a rejection. }
        conflicts:
          type: array
          items: { $ref: '#/components/schemas/Conflict' }
        deletedRecordIds:
          type: array
          description: The deleted records on or under which the change would have been stored.
          items: { type: string, format: uuid }
        record: { $ref: '#/components/schemas/ServerRecord' }
    PushResponse:
      x-go-type: inventory.PushBody
      x-go-type-import: { path: stowmap/server/internal/inventory }
      type: object
      required: [databaseEpoch, results]
      properties:
        databaseEpoch: { type: string }
        results:
          type: array
          description: One result per change, in request order.
          items: { $ref: '#/components/schemas/ChangeResult' }
    Removal:
      type: object
      required: [recordId]
      properties:
        recordId: { type: string, format: uuid }
    UnitAccess:
      type: string
      enum: [owner, edit, view]
    UnitVersion:
      type: object
      required:
        - unitId
        - version
        - access
        - ownerId
        - ownerEmail
        - ownerPlan
        - ownerPhotoCount
        - ownerPhotoBytes
        - memberCount
      properties:
        unitId: { type: string, format: uuid }
        version: { type: integer, format: int64, description: The owner's version counter. }
        access: { $ref: '#/components/schemas/UnitAccess' }
        ownerId: { type: string, format: uuid }
        ownerEmail: { type: string }
        ownerPlan: { $ref: '#/components/schemas/Plan' }
        ownerPhotoCount: { type: integer }
        ownerPhotoBytes: { type: integer, format: int64 }
        memberCount: { type: integer }
    PullResponse:
      x-go-type: inventory.Page
      x-go-type-import: { path: stowmap/server/internal/inventory }
      type: object
      required:
        - databaseEpoch
        - databaseEpochStartedAt
        - plan
        - records
        - removals
        - unitVersions
        - purgedUnitIds
        - cursor
        - hasMore
      properties:
        databaseEpoch: { type: string }
        databaseEpochStartedAt:
          type: string
          format: date-time
          description: When the epoch was rotated, on the clock that sets `updatedAt`.
        plan: { $ref: '#/components/schemas/Plan' }
        records:
          type: array
          items: { $ref: '#/components/schemas/ServerRecord' }
        removals:
          type: array
          items: { $ref: '#/components/schemas/Removal' }
        unitVersions:
          type: array
          description: Every unit that the caller may see.
          items: { $ref: '#/components/schemas/UnitVersion' }
        purgedUnitIds:
          type: array
          items: { type: string, format: uuid }
        cursor: { type: string }
        hasMore: { type: boolean }
    UpdateMessage:
      type: object
      description: Without `unitId`, the account, its plan or its invitations changed.
      properties:
        unitId: { type: string, format: uuid }

    PhotoSize:
      type: string
      enum: [thumbnail]

    ShareAccess:
      type: string
      enum: [view, edit]
    ShareStatus:
      type: string
      enum: [invited, active, revoked]
    Share:
      type: object
      required: [id, unitId, inviteeEmail, access, status]
      properties:
        id: { type: string, format: uuid }
        unitId: { type: string, format: uuid }
        inviteeEmail: { type: string }
        memberId: { type: string, format: uuid }
        access: { $ref: '#/components/schemas/ShareAccess' }
        status: { $ref: '#/components/schemas/ShareStatus' }
    ShareList:
      type: object
      required: [ownerEmail, shares]
      properties:
        ownerEmail: { type: string }
        shares:
          type: array
          items: { $ref: '#/components/schemas/Share' }
    Invitation:
      type: object
      required: [id, unitName, ownerEmail, access]
      properties:
        id: { type: string, format: uuid, description: The id of the invited share. }
        unitName: { type: string }
        ownerEmail: { type: string }
        access: { $ref: '#/components/schemas/ShareAccess' }

    HistoryKind:
      type: string
      enum: [edit, delete, conflict]
    HistoryEntry:
      type: object
      required:
        - id
        - recordType
        - recordId
        - kind
        - hourBucket
        - changedAt
        - changedByEmail
        - before
        - after
        - beforePhotoIds
        - afterPhotoIds
        - expiresAt
      properties:
        id: { type: string, format: uuid }
        recordType: { $ref: '#/components/schemas/RecordType' }
        recordId: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/HistoryKind' }
        hourBucket: { type: string, format: date-time }
        changedAt: { type: string, format: date-time }
        changedByEmail: { type: string, description: Empty if that account was deleted. }
        before: { $ref: '#/components/schemas/InventoryRecord' }
        after:
          nullable: true
          allOf:
            - $ref: '#/components/schemas/InventoryRecord'
        beforePhotoIds:
          type: array
          items: { type: string, format: uuid }
        afterPhotoIds:
          type: array
          items: { type: string, format: uuid }
        expiresAt: { type: string, format: date-time }
    HistoryPage:
      x-go-type: history.Page
      x-go-type-import: { path: stowmap/server/internal/history }
      type: object
      required: [entries, cursor]
      properties:
        entries:
          type: array
          items: { $ref: '#/components/schemas/HistoryEntry' }
        cursor: { type: string, nullable: true, description: Null on the last page. }
    HistoryDetail:
      type: object
      required: [entry, records]
      properties:
        entry: { $ref: '#/components/schemas/HistoryEntry' }
        records:
          type: array
          description: The `before` record, then its contents and photos, parents first.
          items: { $ref: '#/components/schemas/InventoryRecord' }
