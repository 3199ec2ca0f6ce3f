openapi: 3.0.3
info:
  title: Sign-in and account
  version: 1.0.0
paths:
  /auth/start:
    post:
      operationId: startSignIn
      tags: [auth]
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
          $ref: './common.yaml#/components/responses/Error'
  /auth/redirect:
    get:
      operationId: redirectToApp
      tags: [auth]
      summary: Receive Ravelry's redirect and forward it to the app
      security: []
      parameters:
        - { name: state, in: query, schema: { type: string } }
        - { name: code, in: query, schema: { type: string } }
        - { name: error, in: query, schema: { type: string } }
      responses:
        '302':
          description: The `returnUri` with `state` and whichever of `code` and `error` Ravelry sent.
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
          $ref: './common.yaml#/components/responses/Error'
  /auth/callback:
    post:
      operationId: completeSignIn
      tags: [auth]
      summary: Exchange the authorization code for a session
      description: A used or expired `state`, a wrong `codeVerifier` or a refused `code` gives `sign_in_failed`.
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
          $ref: './common.yaml#/components/responses/Error'
  /auth/refresh:
    post:
      operationId: refreshSession
      tags: [auth]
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
          $ref: './common.yaml#/components/responses/Error'
  /auth/logout:
    post:
      operationId: signOut
      tags: [auth]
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
          $ref: './common.yaml#/components/responses/Error'
  /auth/library/start:
    post:
      operationId: startLibraryConsent
      tags: [auth]
      summary: Get the URL of the consent page for library downloads
      security: [{ bearerAuth: [] }]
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
          $ref: './common.yaml#/components/responses/Error'
  /auth/library/callback:
    post:
      operationId: completeLibraryConsent
      tags: [auth]
      summary: Add the library consent to the session
      description: |
        The result replaces the stored session, so this call must not overlap a refresh.
        Consent given by another Ravelry account gives `account_mismatch`.
      security: [{ bearerAuth: [] }]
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
          $ref: './common.yaml#/components/responses/Error'
  /account/data:
    delete:
      operationId: deleteAccountData
      tags: [auth]
      summary: Delete everything that this server stores about the member
      description: The member's Ravelry account and the session are unaffected.
      security: [{ bearerAuth: [] }]
      x-timeout-seconds: 120
      responses:
        '204':
          description: The data is deleted.
        default:
          $ref: './common.yaml#/components/responses/Error'
components:
  schemas:
    ConsentRequest:
      type: object
      required: [returnUri, codeChallenge]
      properties:
        returnUri:
          type: string
          description: Where the browser returns to. Must be on the server's allowlist.
          x-oapi-codegen-extra-tags: { validate: 'required,max=512' }
        codeChallenge:
          type: string
          description: The PKCE S256 challenge, as unpadded base64url.
          x-oapi-codegen-extra-tags: { validate: 'len=43,base64rawurl' }
    Consent:
      type: object
      required: [authorizationUrl, state]
      properties:
        authorizationUrl:
          type: string
        state:
          type: string
    ConsentResult:
      type: object
      required: [code, state, codeVerifier]
      properties:
        code:
          type: string
          x-oapi-codegen-extra-tags: { validate: 'required,max=2048' }
        state:
          type: string
          x-oapi-codegen-extra-tags: { validate: 'required,max=128' }
        codeVerifier:
          type: string
          x-oapi-codegen-extra-tags: { validate: 'min=43,max=128' }
    RefreshTokenBody:
      type: object
      required: [refreshToken]
      properties:
        refreshToken:
          type: string
          x-oapi-codegen-extra-tags: { validate: required }
    Session:
      type: object
      required: [accessToken, refreshToken, expiresAt, username, userId]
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
