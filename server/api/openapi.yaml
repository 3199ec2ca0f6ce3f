openapi: 3.0.3
info:
  title: Woolwren API
  version: 1.0.0
  description: >
    The contract between the Woolwren app and its server.


    An operation requires the bearer token unless it declares `security: []`.
    The extensions

    `x-max-body-bytes` and `x-timeout-seconds` replace the server's default
    limits for one operation.
tags:
  - name: system
    x-displayName: system
  - name: auth
    x-displayName: auth
  - name: events
    x-displayName: events
paths:
  /healthz:
    get:
      operationId: getHealth
      tags:
        - system
      summary: Liveness probe
      security: []
      x-skip-rate-limit: true
      responses:
        '204':
          description: The process is running.
  /readyz:
    get:
      operationId: getReadiness
      tags:
        - system
      summary: Readiness probe
      security: []
      x-skip-rate-limit: true
      responses:
        '204':
          description: PostgreSQL and Redis are reachable.
        default:
          $ref: '#/components/responses/Error'
  /auth/start:
    post:
      operationId: startSignIn
      tags:
        - auth
      summary: Get the URL of Ravelry's consent page
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ConsentRequest'
      responses:
        '200':
          description: The page to open in the browser.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Consent'
        default:
          $ref: '#/components/responses/Error'
  /auth/redirect:
    get:
      operationId: redirectToApp
      tags:
        - auth
      summary: Receive Ravelry's redirect and forward it to the app
      security: []
      parameters:
        - name: state
          in: query
          schema:
            type: string
        - name: code
          in: query
          schema:
            type: string
        - name: error
          in: query
          schema:
            type: string
      responses:
        '302':
          description: >-
            The `returnUri` with `state` and whichever of `code` and `error`
            Ravelry sent.
          headers:
            Location:
              required: true
              schema:
                type: string
        '400':
          description: The `state` is unknown, so there is no app to return to.
          content:
            text/plain:
              schema:
                type: string
        default:
          $ref: '#/components/responses/Error'
  /auth/callback:
    post:
      operationId: completeSignIn
      tags:
        - auth
      summary: Exchange the authorization code for a session
      description: >-
        A used or expired `state`, a wrong `codeVerifier` or a refused `code`
        gives `sign_in_failed`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ConsentResult'
      responses:
        '200':
          description: The new session.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
        default:
          $ref: '#/components/responses/Error'
  /auth/refresh:
    post:
      operationId: refreshSession
      tags:
        - auth
      summary: Replace both tokens
      description: |
        Repeating the call within ten minutes returns the same session.
        Only `refresh_refused` ends the session.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshTokenBody'
      responses:
        '200':
          description: The refreshed session.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
        default:
          $ref: '#/components/responses/Error'
  /auth/logout:
    post:
      operationId: signOut
      tags:
        - auth
      summary: Revoke every token of the session
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshTokenBody'
      responses:
        '204':
          description: The session has ended.
        default:
          $ref: '#/components/responses/Error'
  /auth/library/start:
    post:
      operationId: startLibraryConsent
      tags:
        - auth
      summary: Get the URL of the consent page for library downloads
      security:
        - bearerAuth: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ConsentRequest'
      responses:
        '200':
          description: The page to open in the browser.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Consent'
        default:
          $ref: '#/components/responses/Error'
  /auth/library/callback:
    post:
      operationId: completeLibraryConsent
      tags:
        - auth
      summary: Add the library consent to the session
      description: >
        The result replaces the stored session, so this call must not overlap a
        refresh.

        Consent given by another Ravelry account gives `account_mismatch`.
      security:
        - bearerAuth: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              allOf:
                - $ref: '#/components/schemas/ConsentResult'
                - $ref: '#/components/schemas/RefreshTokenBody'
      responses:
        '200':
          description: The session, with the library consent in both tokens.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
        default:
          $ref: '#/components/responses/Error'
  /account/data:
    delete:
      operationId: deleteAccountData
      tags:
        - auth
      summary: Delete everything that this server stores about the member
      description: The member's Ravelry account and the session are unaffected.
      security:
        - bearerAuth: []
      x-timeout-seconds: 120
      responses:
        '204':
          description: The data is deleted.
        default:
          $ref: '#/components/responses/Error'
  /events:
    get:
      operationId: openEventSocket
      tags:
        - events
      summary: Open the WebSocket for live updates
      description: >
        The app sends `ClientMessage` frames and receives `ServerMessage`
        frames, as JSON text.

        The first frame must be `authenticate`, which the server answers with
        `ready`.

        The server closes with code 4401 when the token is refused, expires or
        is revoked.

        Changes to the member's own records arrive without a subscription.

        Events are not replayed, so the app refetches after it reconnects.
      security: []
      responses:
        '101':
          description: The connection is a WebSocket.
        default:
          $ref: '#/components/responses/Error'
components:
  securitySchemes:
    bearerAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
  responses:
    Error:
      description: The request failed. A 429 response has a `Retry-After` header.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/ErrorBody'
  schemas:
    ErrorCode:
      type: string
      enum:
        - invalid_request
        - sign_in_failed
        - account_mismatch
        - unauthorized
        - refresh_refused
        - forbidden
        - scope_missing
        - purchase_required
        - library_consent_required
        - not_found
        - conflict
        - outcome_unknown
        - request_in_progress
        - topic_locked
        - payload_too_large
        - invalid_image
        - invalid_pdf
        - upstream_rejected
        - rate_limited
        - download_limit_reached
        - internal
        - upstream_unavailable
        - unavailable
    ErrorBody:
      type: object
      required:
        - code
        - message
      properties:
        code:
          $ref: '#/components/schemas/ErrorCode'
        message:
          type: string
          description: For developers. The app derives its text from `code`.
        fields:
          type: object
          description: The violated rule of each invalid field, by field name.
          additionalProperties:
            type: string
    Craft:
      type: string
      enum:
        - knitting
        - crochet
        - other
    Photo:
      type: object
      required:
        - id
        - url
        - thumbUrl
      properties:
        id:
          type: integer
          format: int64
        url:
          type: string
          description: The largest rendition, up to 640 px on the long edge.
        thumbUrl:
          type: string
          description: A rendition for lists, up to 320 px on the long edge.
        caption:
          type: string
    ConsentRequest:
      type: object
      required:
        - returnUri
        - codeChallenge
      properties:
        returnUri:
          type: string
          description: Where the browser returns to. Must be on the server's allowlist.
          x-oapi-codegen-extra-tags:
            validate: required,max=512
        codeChallenge:
          type: string
          description: The PKCE S256 challenge, as unpadded base64url.
          x-oapi-codegen-extra-tags:
            validate: len=43,base64rawurl
    Consent:
      type: object
      required:
        - authorizationUrl
        - state
      properties:
        authorizationUrl:
          type: string
        state:
          type: string
    ConsentResult:
      type: object
      required:
        - code
        - state
        - codeVerifier
      properties:
        code:
          type: string
          x-oapi-codegen-extra-tags:
            validate: required,max=2048
        state:
          type: string
          x-oapi-codegen-extra-tags:
            validate: required,max=128
        codeVerifier:
          type: string
          x-oapi-codegen-extra-tags:
            validate: min=43,max=128
    RefreshTokenBody:
      type: object
      required:
        - refreshToken
      properties:
        refreshToken:
          type: string
          x-oapi-codegen-extra-tags:
            validate: required
    Session:
      type: object
      required:
        - accessToken
        - refreshToken
        - expiresAt
        - username
        - userId
      properties:
        accessToken:
          type: string
        refreshToken:
          type: string
        expiresAt:
          type: string
          format: date-time
        username:
          type: string
        userId:
          type: integer
          format: int64
        avatarUrl:
          type: string
    ClientMessage:
      type: object
      required:
        - type
      properties:
        type:
          type: string
          enum:
            - authenticate
            - subscribe
            - unsubscribe
        token:
          type: string
          description: The access token, with `authenticate`.
        resource:
          type: string
          description: >-
            The kind of record, such as `topic`, with `subscribe` and
            `unsubscribe`.
        id:
          type: integer
          format: int64
    ServerMessage:
      type: object
      required:
        - type
      properties:
        type:
          type: string
          enum:
            - ready
            - subscribed
            - refused
            - changed
        resource:
          type: string
          description: >-
            The kind of record, such as `project` or `topic`. Absent with
            `ready`.
        id:
          type: integer
          format: int64
