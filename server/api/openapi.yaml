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
  - name: boards
    x-displayName: boards
  - name: catalog
    x-displayName: catalog
  - name: events
    x-displayName: events
  - name: favorites
    x-displayName: favorites
  - name: library
    x-displayName: library
  - name: links
    x-displayName: links
  - name: projects
    x-displayName: projects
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
  /boards:
    get:
      operationId: listBoards
      tags:
        - boards
      summary: List the member's boards
      security:
        - bearerAuth: []
      responses:
        '200':
          description: The boards, in the member's order.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BoardList'
        default:
          $ref: '#/components/responses/Error'
  /boards/{boardId}/activity:
    get:
      operationId: getBoardActivity
      tags:
        - boards
      summary: Count a board's unread topics
      description: >-
        Derived from the first page of topics and cached for one minute per
        member.
      security:
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/BoardPathId'
      responses:
        '200':
          description: The board's activity.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BoardActivity'
        default:
          $ref: '#/components/responses/Error'
  /boards/{boardId}/topics:
    get:
      operationId: listTopics
      tags:
        - boards
      summary: List one page of a board's topics
      security:
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/BoardPathId'
        - $ref: '#/components/parameters/BoardsPage'
      responses:
        '200':
          description: Up to 20 topics.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TopicPage'
        default:
          $ref: '#/components/responses/Error'
  /last-posters:
    get:
      operationId: listLastPosters
      tags:
        - boards
      summary: Look up who posted last in some topics
      description: >-
        Each topic costs one Ravelry call, so the topic list does not wait for
        this.
      security:
        - bearerAuth: []
      parameters:
        - name: topic
          in: query
          required: true
          description: >-
            `TOPIC_ID:POST_COUNT`. A result is cached until the post count
            changes.
          schema:
            type: array
            items:
              type: string
          x-oapi-codegen-extra-tags:
            validate: min=1,max=20
      responses:
        '200':
          description: The last posters. A topic that the member cannot read is omitted.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LastPosterList'
        default:
          $ref: '#/components/responses/Error'
  /topics/{topicId}:
    get:
      operationId: getTopic
      tags:
        - boards
      summary: Get a topic
      description: A subscription to the resource `topic` reports new posts and locking.
      security:
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/TopicPathId'
      responses:
        '200':
          description: The topic, without `lastPoster`.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Topic'
        default:
          $ref: '#/components/responses/Error'
  /topics/{topicId}/posts:
    get:
      operationId: listPosts
      tags:
        - boards
      summary: List one page of a topic's posts
      description: >-
        Post number n is on page ceil(n / 25). Reading does not move the read
        marker.
      security:
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/TopicPathId'
        - $ref: '#/components/parameters/BoardsPage'
      responses:
        '200':
          description: Up to 25 posts, oldest first.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PostPage'
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: createPost
      tags:
        - boards
      summary: Reply to a topic
      description: >-
        Fails with `topic_locked`, or with `scope_missing` if Ravelry forbids
        the reply.
      security:
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/TopicPathId'
        - $ref: '#/components/parameters/IdempotencyKey'
        - $ref: '#/components/parameters/Resend'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewPost'
      responses:
        '201':
          description: The post that this key created.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Post'
        default:
          $ref: '#/components/responses/Error'
  /topics/{topicId}/read:
    post:
      operationId: advanceReadMarker
      tags:
        - boards
      summary: Advance the member's read marker
      security:
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/TopicPathId'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReadMarker'
      responses:
        '204':
          description: The marker is at this post or after it.
        default:
          $ref: '#/components/responses/Error'
  /reports:
    post:
      operationId: createReport
      tags:
        - boards
      summary: Report a post to the operator
      security:
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewReport'
      responses:
        '204':
          description: The report is stored and will be mailed.
        default:
          $ref: '#/components/responses/Error'
  /support-requests:
    post:
      operationId: createSupportRequest
      tags:
        - boards
      summary: Send a message to the operator
      security:
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewSupportRequest'
      responses:
        '204':
          description: The message is stored and will be mailed.
        default:
          $ref: '#/components/responses/Error'
  /patterns:
    get:
      operationId: searchPatterns
      tags:
        - catalog
      security:
        - bearerAuth: []
      summary: Search patterns, 20 per page.
      description: >-
        Each filter parameter is named after the `key` of its group in `GET
        /patterns/filters` and accepts only that group's values. Values of one
        group combine with OR, groups with AND. Ravelry's ranking can change
        between two pages, so clients deduplicate by `id`.
      parameters:
        - name: query
          in: query
          x-oapi-codegen-extra-tags:
            validate: omitempty,max=200
          schema:
            type: string
            maxLength: 200
        - name: category
          in: query
          description: Category values, from any level of the tree.
          x-oapi-codegen-extra-tags:
            validate: omitempty,max=50
          schema:
            type: array
            maxItems: 50
            items:
              type: string
              maxLength: 100
        - name: weight
          in: query
          description: Yarn weight values.
          x-oapi-codegen-extra-tags:
            validate: omitempty,max=50
          schema:
            type: array
            maxItems: 50
            items:
              type: string
              maxLength: 100
        - name: craft
          in: query
          description: Craft values.
          x-oapi-codegen-extra-tags:
            validate: omitempty,max=50
          schema:
            type: array
            maxItems: 50
            items:
              type: string
              maxLength: 100
        - name: size
          in: query
          description: Age and fit values.
          x-oapi-codegen-extra-tags:
            validate: omitempty,max=50
          schema:
            type: array
            maxItems: 50
            items:
              type: string
              maxLength: 100
        - name: price
          in: query
          description: One or both of `free` and `paid`.
          x-oapi-codegen-extra-tags:
            validate: omitempty,max=50
          schema:
            type: array
            maxItems: 50
            items:
              type: string
              maxLength: 100
        - name: pdf
          in: query
          description: The value `yes` keeps patterns whose PDF Ravelry hosts.
          x-oapi-codegen-extra-tags:
            validate: omitempty,max=50
          schema:
            type: array
            maxItems: 50
            items:
              type: string
              maxLength: 100
        - name: language
          in: query
          description: Language values.
          x-oapi-codegen-extra-tags:
            validate: omitempty,max=50
          schema:
            type: array
            maxItems: 50
            items:
              type: string
              maxLength: 100
        - name: needle
          in: query
          description: >-
            Hook sizes if crochet is the only selected craft, otherwise needle
            sizes.
          x-oapi-codegen-extra-tags:
            validate: omitempty,max=50
          schema:
            type: array
            maxItems: 50
            items:
              type: string
              maxLength: 100
        - name: inLibrary
          in: query
          description: >-
            Keeps patterns in the member's library. Such a search is never
            cached.
          schema:
            type: boolean
        - name: yardage
          in: query
          description: >-
            `weight:maxYards` pairs, such as `dk:600`. Keeps patterns of one of
            these weights whose largest size needs at most that weight's
            `maxYards`. The response has no total, and a page can be short or
            empty although `nextCursor` is set.
          x-oapi-codegen-extra-tags:
            validate: omitempty,max=24
          schema:
            type: array
            maxItems: 24
            items:
              type: string
              maxLength: 30
        - name: smallerSizes
          in: query
          description: Applies `yardage` to the smallest size instead of the largest.
          schema:
            type: boolean
        - name: sort
          in: query
          description: Defaults to `best`, which is `popularNow` if `query` is empty.
          schema:
            $ref: '#/components/schemas/PatternSort'
        - name: cursor
          in: query
          description: The previous page's `nextCursor`.
          schema:
            type: string
            maxLength: 20
      responses:
        '200':
          description: One page of patterns.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PatternPage'
        default:
          $ref: '#/components/responses/Error'
  /patterns/filters:
    get:
      operationId: getPatternFilters
      x-cacheable: true
      tags:
        - catalog
      security:
        - bearerAuth: []
      summary: List the pattern filter groups in their default order.
      responses:
        '200':
          description: The filter groups.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FilterGroupList'
        default:
          $ref: '#/components/responses/Error'
  /patterns/{patternId}:
    get:
      operationId: getPattern
      x-cacheable: true
      tags:
        - catalog
      security:
        - bearerAuth: []
      summary: Get a pattern. The record has no per-member field.
      parameters:
        - name: patternId
          in: path
          required: true
          schema:
            type: integer
            format: int64
            minimum: 1
      responses:
        '200':
          description: The pattern.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PatternDetail'
        default:
          $ref: '#/components/responses/Error'
  /patterns/{patternId}/yarns:
    get:
      operationId: listSuggestedYarns
      x-cacheable: true
      tags:
        - catalog
      security:
        - bearerAuth: []
      summary: >-
        List a pattern's suggested yarns with `yardsPerSkein` and `thumbUrl`
        resolved.
      parameters:
        - name: patternId
          in: path
          required: true
          schema:
            type: integer
            format: int64
            minimum: 1
      responses:
        '200':
          description: The suggested yarns, in the order of `PatternDetail.suggestedYarns`.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SuggestedYarnList'
        default:
          $ref: '#/components/responses/Error'
  /photos/{photoId}/large:
    get:
      operationId: getLargePhoto
      tags:
        - catalog
      security:
        - bearerAuth: []
      summary: Get the largest rendition of a Ravelry photo, for zooming.
      parameters:
        - name: photoId
          in: path
          required: true
          schema:
            type: integer
            format: int64
            minimum: 1
      responses:
        '200':
          description: Up to 1,600 px on the long edge.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LargePhoto'
        default:
          $ref: '#/components/responses/Error'
  /yarns:
    get:
      operationId: searchYarns
      tags:
        - catalog
      security:
        - bearerAuth: []
      summary: Search yarns, 20 per page.
      parameters:
        - name: query
          in: query
          x-oapi-codegen-extra-tags:
            validate: omitempty,max=200
          schema:
            type: string
            maxLength: 200
        - name: weight
          in: query
          description: Values of the `weight` group in `GET /yarns/filters`.
          x-oapi-codegen-extra-tags:
            validate: omitempty,max=50
          schema:
            type: array
            maxItems: 50
            items:
              type: string
              maxLength: 100
        - name: fiber
          in: query
          description: Values of the `fiber` group in `GET /yarns/filters`.
          x-oapi-codegen-extra-tags:
            validate: omitempty,max=50
          schema:
            type: array
            maxItems: 50
            items:
              type: string
              maxLength: 100
        - name: company
          in: query
          description: Values from `GET /yarns/companies`.
          x-oapi-codegen-extra-tags:
            validate: omitempty,max=20,dive,max=100
          schema:
            type: array
            maxItems: 20
            items:
              type: string
              maxLength: 100
              pattern: ^[A-Za-z0-9_][A-Za-z0-9_-]*$
        - name: sort
          in: query
          description: Defaults to `best`, which is `mostProjects` if `query` is empty.
          schema:
            $ref: '#/components/schemas/YarnSort'
        - name: cursor
          in: query
          description: The previous page's `nextCursor`.
          schema:
            type: string
            maxLength: 20
      responses:
        '200':
          description: One page of yarns.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/YarnPage'
        default:
          $ref: '#/components/responses/Error'
  /yarns/filters:
    get:
      operationId: getYarnFilters
      x-cacheable: true
      tags:
        - catalog
      security:
        - bearerAuth: []
      summary: List the yarn filter groups `weight` and `fiber`.
      responses:
        '200':
          description: The filter groups.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FilterGroupList'
        default:
          $ref: '#/components/responses/Error'
  /yarns/companies:
    get:
      operationId: searchYarnCompanies
      tags:
        - catalog
      security:
        - bearerAuth: []
      summary: Search the values of the yarn filter `company`.
      parameters:
        - name: query
          in: query
          x-oapi-codegen-extra-tags:
            validate: omitempty,max=200
          schema:
            type: string
            maxLength: 200
      responses:
        '200':
          description: The 20 best matches.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/YarnCompanyList'
        default:
          $ref: '#/components/responses/Error'
  /yarns/{yarnId}:
    get:
      operationId: getYarn
      x-cacheable: true
      tags:
        - catalog
      security:
        - bearerAuth: []
      summary: Get a yarn.
      parameters:
        - name: yarnId
          in: path
          required: true
          schema:
            type: integer
            format: int64
            minimum: 1
      responses:
        '200':
          description: The yarn.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/YarnDetail'
        default:
          $ref: '#/components/responses/Error'
  /stash:
    get:
      operationId: listStash
      tags:
        - catalog
      security:
        - bearerAuth: []
      summary: List the member's whole stash, without used-up and sold yarn.
      responses:
        '200':
          description: The stash.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StashList'
        default:
          $ref: '#/components/responses/Error'
  /stash/details:
    get:
      operationId: listStashDetails
      tags:
        - catalog
      security:
        - bearerAuth: []
      summary: Get several stash entries with their unallocated remainder.
      parameters:
        - name: id
          in: query
          required: true
          x-oapi-codegen-extra-tags:
            validate: min=1,max=20
          schema:
            type: array
            minItems: 1
            maxItems: 20
            items:
              type: integer
              format: int64
              minimum: 1
      responses:
        '200':
          description: >-
            The entries in request order, without deleted, used-up and sold
            ones.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StashDetailList'
        default:
          $ref: '#/components/responses/Error'
  /stash/{stashEntryId}:
    get:
      operationId: getStashEntry
      tags:
        - catalog
      security:
        - bearerAuth: []
      summary: >-
        Get a stash entry with its unallocated remainder. Used-up and sold yarn
        is not found.
      parameters:
        - name: stashEntryId
          in: path
          required: true
          schema:
            type: integer
            format: int64
            minimum: 1
      responses:
        '200':
          description: The stash entry.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StashDetail'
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
  /favorites:
    get:
      operationId: listRemoteFavorites
      tags:
        - favorites
      security:
        - bearerAuth: []
      summary: List the member's favorites on Ravelry, newest first, 100 per page.
      description: >-
        Notes and tags are complete. The app applies its own limits and reports
        the excess.
      parameters:
        - $ref: '#/components/parameters/ImportPage'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RemoteFavoritePage'
        default:
          $ref: '#/components/responses/Error'
  /bundles:
    get:
      operationId: listRemoteBundles
      tags:
        - favorites
      security:
        - bearerAuth: []
      summary: List the member's bundles on Ravelry, 100 per page.
      parameters:
        - $ref: '#/components/parameters/ImportPage'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RemoteBundlePage'
        default:
          $ref: '#/components/responses/Error'
  /bundles/{bundleId}/items:
    get:
      operationId: listRemoteBundleItems
      tags:
        - favorites
      security:
        - bearerAuth: []
      summary: List the patterns, yarns and projects in one of the member's bundles.
      parameters:
        - name: bundleId
          in: path
          required: true
          schema:
            type: integer
            format: int64
      responses:
        '200':
          description: Every item.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RemoteBundleItemList'
        default:
          $ref: '#/components/responses/Error'
  /patterns/{patternId}/files:
    get:
      operationId: listPatternFiles
      tags:
        - library
      summary: Tell how this member can get a pattern's PDFs
      security:
        - bearerAuth: []
      parameters:
        - name: patternId
          in: path
          required: true
          schema:
            type: integer
            format: int64
            minimum: 1
      responses:
        '200':
          description: The access and the files.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PdfListing'
        default:
          $ref: '#/components/responses/Error'
  /patterns/{patternId}/pdf:
    get:
      operationId: downloadPatternPdf
      tags:
        - library
      summary: Stream one of a pattern's PDFs
      security:
        - bearerAuth: []
      description: >
        Fails with `purchase_required`, `library_consent_required`,
        `download_limit_reached`, or

        `invalid_pdf` if Ravelry sends something else. A transfer that fails
        midway is aborted.
      x-timeout-seconds: 1800
      parameters:
        - name: patternId
          in: path
          required: true
          schema:
            type: integer
            format: int64
            minimum: 1
        - $ref: '#/components/parameters/PdfFileId'
      responses:
        '200':
          $ref: '#/components/responses/Pdf'
        default:
          $ref: '#/components/responses/Error'
  /library:
    get:
      operationId: listVolumes
      tags:
        - library
      summary: List the member's whole library
      security:
        - bearerAuth: []
      x-timeout-seconds: 60
      responses:
        '200':
          description: The volumes, most recently added first.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/VolumeList'
        default:
          $ref: '#/components/responses/Error'
  /library/{volumeId}/files:
    get:
      operationId: listVolumeFiles
      tags:
        - library
      summary: List a volume's PDFs
      security:
        - bearerAuth: []
      parameters:
        - name: volumeId
          in: path
          required: true
          schema:
            type: integer
            format: int64
            minimum: 1
      responses:
        '200':
          description: The access is `library` or `none`.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PdfListing'
        default:
          $ref: '#/components/responses/Error'
  /library/{volumeId}/pdf:
    get:
      operationId: downloadVolumePdf
      tags:
        - library
      summary: Stream one of a volume's PDFs
      security:
        - bearerAuth: []
      description: >
        Fails with `purchase_required`, `library_consent_required`,
        `download_limit_reached`, or

        `invalid_pdf` if Ravelry sends something else. A transfer that fails
        midway is aborted.
      x-timeout-seconds: 1800
      parameters:
        - name: volumeId
          in: path
          required: true
          schema:
            type: integer
            format: int64
            minimum: 1
        - $ref: '#/components/parameters/PdfFileId'
      responses:
        '200':
          $ref: '#/components/responses/Pdf'
        default:
          $ref: '#/components/responses/Error'
  /queue:
    get:
      operationId: listQueue
      tags:
        - library
      summary: List the member's whole queue
      security:
        - bearerAuth: []
      x-timeout-seconds: 60
      responses:
        '200':
          description: The entries, in queue order.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/QueueEntryList'
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: addQueueEntry
      tags:
        - library
      summary: Add a pattern to the end of the queue
      security:
        - bearerAuth: []
      x-timeout-seconds: 60
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
        - $ref: '#/components/parameters/Resend'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewQueueEntry'
      responses:
        '200':
          description: The new entry, or the existing one if the pattern is already queued.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/QueueEntry'
        default:
          $ref: '#/components/responses/Error'
  /queue/{entryId}:
    delete:
      operationId: removeQueueEntry
      tags:
        - library
      summary: Remove an entry from the queue
      security:
        - bearerAuth: []
      parameters:
        - name: entryId
          in: path
          required: true
          schema:
            type: integer
            format: int64
            minimum: 1
      responses:
        '204':
          description: The entry is absent.
        default:
          $ref: '#/components/responses/Error'
  /queue/{entryId}/position:
    put:
      operationId: moveQueueEntry
      tags:
        - library
      summary: Move an entry within the queue
      security:
        - bearerAuth: []
      parameters:
        - name: entryId
          in: path
          required: true
          schema:
            type: integer
            format: int64
            minimum: 1
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/QueuePosition'
      responses:
        '204':
          description: The entry has the position.
        default:
          $ref: '#/components/responses/Error'
  /links/permalink:
    get:
      operationId: resolvePermalink
      tags:
        - links
      security:
        - bearerAuth: []
      summary: Get the id of the record that a permalink names.
      description: >-
        The client parses the link. A stash permalink is looked up in the
        member's own stash.
      parameters:
        - name: kind
          in: query
          required: true
          x-oapi-codegen-extra-tags:
            validate: oneof=pattern yarn project stash
          schema:
            $ref: '#/components/schemas/PermalinkKind'
        - name: permalink
          in: query
          required: true
          x-oapi-codegen-extra-tags:
            validate: required,max=200,startsnotwith=.,excludes=/
          schema:
            type: string
            maxLength: 200
        - name: username
          in: query
          description: >-
            The owner of a project. Required for that kind and ignored for the
            others.
          x-oapi-codegen-extra-tags:
            validate: >-
              required_if=Kind
              project,omitempty,min=1,max=200,startsnotwith=.,excludes=/
          schema:
            type: string
            maxLength: 200
      responses:
        '200':
          description: The record.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LinkedRecord'
        default:
          $ref: '#/components/responses/Error'
  /links/short:
    get:
      operationId: expandShortLink
      tags:
        - links
      security:
        - bearerAuth: []
      summary: >-
        Get the redirect target of `ravel.me/{code}` or
        `ravel.me/{username}/{code}`.
      parameters:
        - name: code
          in: query
          required: true
          x-oapi-codegen-extra-tags:
            validate: required,max=200,startsnotwith=.,excludes=/
          schema:
            type: string
            maxLength: 200
        - name: username
          in: query
          x-oapi-codegen-extra-tags:
            validate: omitempty,max=200,startsnotwith=.,excludes=/
          schema:
            type: string
            maxLength: 200
      responses:
        '200':
          description: The target, which the server does not request.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ShortLinkTarget'
        default:
          $ref: '#/components/responses/Error'
  /projects:
    get:
      operationId: listProjects
      tags:
        - projects
      summary: List all of the member's projects
      security:
        - bearerAuth: []
      responses:
        '200':
          description: The projects, newest first.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ProjectList'
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: createProject
      tags:
        - projects
      summary: Cast on a project
      security:
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
        - $ref: '#/components/parameters/Resend'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewProject'
      responses:
        '201':
          description: The project that this key created.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Project'
        default:
          $ref: '#/components/responses/Error'
  /projects/{projectId}:
    parameters:
      - $ref: '#/components/parameters/ProjectPathId'
    get:
      operationId: getProject
      tags:
        - projects
      summary: Get any member's project
      security:
        - bearerAuth: []
      parameters:
        - name: owner
          in: query
          description: The owner's username. The default is the signed-in member.
          schema:
            type: string
          x-oapi-codegen-extra-tags:
            validate: omitempty,max=100,startsnotwith=.
      responses:
        '200':
          description: The project.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Project'
        default:
          $ref: '#/components/responses/Error'
    patch:
      operationId: updateProject
      tags:
        - projects
      summary: Change fields of the member's project
      description: Fails with `conflict` if the project was edited after `baseRevision`.
      security:
        - bearerAuth: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ProjectUpdate'
      responses:
        '200':
          description: The updated project.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Project'
        default:
          $ref: '#/components/responses/Error'
  /patterns/{patternId}/projects:
    get:
      operationId: listPatternProjects
      tags:
        - projects
      summary: List members' projects for a pattern
      security:
        - bearerAuth: []
      parameters:
        - name: patternId
          in: path
          required: true
          schema:
            type: integer
            format: int64
        - name: page
          in: query
          schema:
            type: integer
            default: 1
          x-oapi-codegen-extra-tags:
            validate: omitempty,min=1,max=10000
      responses:
        '200':
          description: One page of the projects that have a photo.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/GalleryPage'
        default:
          $ref: '#/components/responses/Error'
  /projects/{projectId}/photos:
    post:
      operationId: uploadPhoto
      tags:
        - projects
      summary: Add a photo to the member's project
      description: >
        Accepts a JPEG or PNG file of up to 20 MB and 50 megapixels. The server
        stores it, and a job

        then attaches it on Ravelry. The `Idempotency-Key` becomes the photo's
        id.
      security:
        - bearerAuth: []
      x-max-body-bytes: 21037056
      x-timeout-seconds: 300
      parameters:
        - $ref: '#/components/parameters/ProjectPathId'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required:
                - photo
              properties:
                photo:
                  type: string
                  format: binary
      responses:
        '201':
          description: The upload that this key created.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PhotoUpload'
        default:
          $ref: '#/components/responses/Error'
  /photos/{photoId}:
    parameters:
      - $ref: '#/components/parameters/PhotoPathId'
    get:
      operationId: getPhotoUpload
      tags:
        - projects
      summary: Get the state of the member's upload
      security:
        - bearerAuth: []
      responses:
        '200':
          description: The upload.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PhotoUpload'
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: deletePhoto
      tags:
        - projects
      summary: Delete the member's photo from this server and from Ravelry
      security:
        - bearerAuth: []
      parameters:
        - name: projectId
          in: query
          description: Required for a photo that was not uploaded through this server.
          schema:
            type: integer
            format: int64
      responses:
        '204':
          description: The photo is deleted.
        default:
          $ref: '#/components/responses/Error'
  /photos/{photoId}/retry:
    post:
      operationId: retryPhotoUpload
      tags:
        - projects
      summary: Resume a failed upload with the caller's current token
      description: Changes nothing unless the state is `failed`.
      security:
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/PhotoPathId'
      responses:
        '200':
          description: The upload.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PhotoUpload'
        default:
          $ref: '#/components/responses/Error'
  /media/{key}:
    get:
      operationId: getMedia
      tags:
        - projects
      summary: Download a stored photo by its unguessable name
      security: []
      x-timeout-seconds: 120
      parameters:
        - name: key
          in: path
          required: true
          schema:
            type: string
      responses:
        '200':
          description: The JPEG file.
          headers:
            Cache-Control:
              required: true
              schema:
                type: string
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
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
    Pdf:
      description: The file. It has a `Content-Length` if Ravelry gives one.
      content:
        application/pdf:
          schema:
            type: string
            format: binary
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
    Board:
      type: object
      required:
        - id
        - name
      properties:
        id:
          type: integer
          format: int64
        name:
          type: string
    BoardList:
      type: object
      required:
        - boards
      properties:
        boards:
          type: array
          items:
            $ref: '#/components/schemas/Board'
    BoardActivity:
      type: object
      required:
        - unreadCount
        - mayHaveMoreUnread
        - latestTopicTitle
      properties:
        unreadCount:
          type: integer
          description: The number of topics on the first page that have unread posts.
        mayHaveMoreUnread:
          type: boolean
          description: The first page ends with an unread topic, and more pages follow.
        latestTopicTitle:
          type: string
          nullable: true
    Topic:
      type: object
      required:
        - id
        - board
        - title
        - postCount
        - lastReadPostNumber
        - isPinned
        - isLocked
        - lastPostAt
        - webUrl
      properties:
        id:
          type: integer
          format: int64
        board:
          $ref: '#/components/schemas/Board'
        title:
          type: string
        postCount:
          type: integer
          description: Includes the opening post.
        lastReadPostNumber:
          type: integer
          description: 0 if the member has never read the topic.
        isPinned:
          type: boolean
        isLocked:
          type: boolean
        lastPostAt:
          type: string
          format: date-time
          nullable: true
        lastPoster:
          type: string
          description: Present if it is cached. Otherwise `listLastPosters` supplies it.
        webUrl:
          type: string
    TopicPage:
      type: object
      required:
        - board
        - topics
        - nextPage
      properties:
        board:
          $ref: '#/components/schemas/Board'
        topics:
          type: array
          items:
            $ref: '#/components/schemas/Topic'
        nextPage:
          type: integer
          nullable: true
    LastPosterList:
      type: object
      required:
        - usernames
      properties:
        usernames:
          type: object
          description: By `TOPIC_ID:POST_COUNT`.
          additionalProperties:
            type: string
    Post:
      type: object
      required:
        - id
        - number
        - author
        - body
        - createdAt
        - isDeleted
      properties:
        id:
          type: integer
          format: int64
        number:
          type: integer
          description: The position in the topic, from 1.
        author:
          type: string
          nullable: true
          description: The username, or null if the account no longer exists.
        avatarUrl:
          type: string
        body:
          type: string
          description: Markdown. Empty if the post is deleted.
        createdAt:
          type: string
          format: date-time
          nullable: true
        isDeleted:
          type: boolean
        parentNumber:
          type: integer
          description: The number of the post that this one answers.
        parentAuthor:
          type: string
    PostPage:
      type: object
      required:
        - posts
      properties:
        posts:
          type: array
          items:
            $ref: '#/components/schemas/Post'
    NewPost:
      type: object
      required:
        - body
      properties:
        body:
          type: string
          x-oapi-codegen-extra-tags:
            validate: notblank,max=20000
        parentPostId:
          type: integer
          format: int64
          x-oapi-codegen-extra-tags:
            validate: omitempty,min=1
    ReadMarker:
      type: object
      required:
        - postNumber
      properties:
        postNumber:
          type: integer
          x-oapi-codegen-extra-tags:
            validate: min=1
    ReportReason:
      type: string
      enum:
        - spam
        - harassment
        - hate
        - explicit
        - other
    NewReport:
      type: object
      required:
        - topicId
        - postNumber
        - reason
      properties:
        topicId:
          type: integer
          format: int64
          x-oapi-codegen-extra-tags:
            validate: min=1
        postNumber:
          type: integer
          x-oapi-codegen-extra-tags:
            validate: min=1
        reason:
          allOf:
            - $ref: '#/components/schemas/ReportReason'
          x-oapi-codegen-extra-tags:
            validate: oneof=spam harassment hate explicit other
        details:
          type: string
          x-oapi-codegen-extra-tags:
            validate: omitempty,max=1000
    NewSupportRequest:
      type: object
      required:
        - message
        - appVersion
      properties:
        message:
          type: string
          x-oapi-codegen-extra-tags:
            validate: notblank,max=5000
        email:
          type: string
          description: Becomes the Reply-To header.
          x-oapi-codegen-extra-tags:
            validate: omitempty,max=254,email
        appVersion:
          type: string
          x-oapi-codegen-extra-tags:
            validate: max=100
    PatternSort:
      type: string
      enum:
        - best
        - popularNow
        - mostPopular
        - mostProjects
        - mostFavorites
        - newest
        - rating
    YarnSort:
      type: string
      enum:
        - best
        - mostProjects
        - rating
    FilterOption:
      type: object
      required:
        - value
        - label
      properties:
        value:
          type: string
        label:
          type: string
        children:
          type: array
          items:
            $ref: '#/components/schemas/FilterOption'
          description: Only in the category tree.
    FilterGroup:
      type: object
      required:
        - key
        - label
        - featured
        - options
      properties:
        key:
          type: string
          description: The name of the search parameter.
        label:
          type: string
        featured:
          type: array
          items:
            $ref: '#/components/schemas/FilterOption'
          description: The options to show first, without children.
        options:
          type: array
          items:
            $ref: '#/components/schemas/FilterOption'
          description: Every option, including the featured ones.
    FilterGroupList:
      type: object
      required:
        - groups
      properties:
        groups:
          type: array
          items:
            $ref: '#/components/schemas/FilterGroup'
    YarnWeight:
      type: object
      description: Two weights match if their `values` intersect.
      required:
        - label
        - values
      properties:
        label:
          type: string
          description: Such as `DK`, `DK / Sport` or `Any gauge`.
        values:
          type: array
          items:
            type: string
          description: >-
            Weight filter values. A double name has two, and `Any gauge` has
            all.
    Price:
      type: object
      required:
        - amount
        - currency
      properties:
        amount:
          type: number
          format: double
        currency:
          type: string
          description: ISO 4217 code.
    PatternSize:
      type: object
      required:
        - label
        - yards
      properties:
        label:
          type: string
        yards:
          type: integer
          description: The total over all yarns and colors.
    PatternSummary:
      type: object
      description: >-
        The required yardage of a size is its figure in `sizes`, else
        `maxYards`, else `minYards`.
      required:
        - id
        - name
        - designerName
        - craft
        - category
        - weight
        - isFree
        - price
        - minYards
        - maxYards
        - sizes
        - rating
        - projectCount
        - thumbUrl
        - photoUrl
      properties:
        id:
          type: integer
          format: int64
        name:
          type: string
        designerName:
          type: string
          nullable: true
        craft:
          type: string
          description: A label, such as `Knitting` or `Machine Knitting`.
        category:
          type: string
          nullable: true
          description: A singular label, such as `Hat`.
        weight:
          allOf:
            - $ref: '#/components/schemas/YarnWeight'
          nullable: true
        isFree:
          type: boolean
        price:
          allOf:
            - $ref: '#/components/schemas/Price'
          nullable: true
          description: Null if the pattern is free or the price is unknown.
        minYards:
          type: integer
          nullable: true
        maxYards:
          type: integer
          nullable: true
          description: Null if the pattern has one figure.
        sizes:
          type: array
          items:
            $ref: '#/components/schemas/PatternSize'
          description: Parsed from the notes, smallest first; empty if in doubt.
        rating:
          type: number
          format: double
          nullable: true
          description: From 1 to 5.
        projectCount:
          type: integer
        thumbUrl:
          type: string
          nullable: true
          description: 500 px on the long edge, for a list row.
        photoUrl:
          type: string
          nullable: true
          description: >-
            640 px on the long edge, for a grid cell and the first photo of the
            detail.
    PatternPage:
      type: object
      required:
        - items
        - total
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/PatternSummary'
        total:
          type: integer
          nullable: true
          description: Null in a search with `yardage`. Ravelry caps it at 100,000.
        nextCursor:
          type: string
          nullable: true
    Gauge:
      type: object
      required:
        - stitches
        - rows
        - inches
        - stitchPattern
      properties:
        stitches:
          type: number
          format: double
        rows:
          type: number
          format: double
          nullable: true
        inches:
          type: integer
          description: The length over which `stitches` and `rows` are counted.
        stitchPattern:
          type: string
          nullable: true
    NeedleSize:
      type: object
      required:
        - label
        - isHook
      properties:
        label:
          type: string
          description: Such as `US 6 · 4 mm` or `4 mm (G)`.
        isHook:
          type: boolean
    SuggestedYarn:
      type: object
      required:
        - yarnId
        - name
        - companyName
        - weight
        - yardsPerSkein
        - thumbUrl
      properties:
        yarnId:
          type: integer
          format: int64
          nullable: true
          description: Null if the yarn is not in the yarn database.
        name:
          type: string
        companyName:
          type: string
          nullable: true
        weight:
          allOf:
            - $ref: '#/components/schemas/YarnWeight'
          nullable: true
        yardsPerSkein:
          type: integer
          nullable: true
        thumbUrl:
          type: string
          nullable: true
    SuggestedYarnList:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/SuggestedYarn'
    PatternDetail:
      type: object
      required:
        - summary
        - ravelryUrl
        - photos
        - notes
        - ratingCount
        - difficulty
        - favoriteCount
        - gauge
        - needles
        - sizesText
        - languages
        - suggestedYarns
        - hasMultipleYarns
        - hasDownload
      properties:
        summary:
          $ref: '#/components/schemas/PatternSummary'
        ravelryUrl:
          type: string
        photos:
          type: array
          items:
            $ref: '#/components/schemas/Photo'
        notes:
          type: string
          description: Markdown; can be empty.
        ratingCount:
          type: integer
        difficulty:
          type: number
          format: double
          nullable: true
          description: From 1 to 10.
        favoriteCount:
          type: integer
        gauge:
          allOf:
            - $ref: '#/components/schemas/Gauge'
          nullable: true
        needles:
          type: array
          items:
            $ref: '#/components/schemas/NeedleSize'
        sizesText:
          type: string
          nullable: true
          description: The designer's own text.
        languages:
          type: array
          items:
            type: string
        suggestedYarns:
          type: array
          items:
            $ref: '#/components/schemas/SuggestedYarn'
          description: >-
            `yardsPerSkein` and `thumbUrl` are null here; `GET
            /patterns/{patternId}/yarns` resolves them.
        hasMultipleYarns:
          type: boolean
          description: Several yarns or colors are listed, so the yardage is their total.
        hasDownload:
          type: boolean
          description: >-
            A download exists on Ravelry or elsewhere, whether or not the member
            may get it.
    LargePhoto:
      type: object
      required:
        - url
      properties:
        url:
          type: string
    YarnSummary:
      type: object
      required:
        - id
        - name
        - companyName
        - weight
        - yardsPerSkein
        - gramsPerSkein
        - rating
        - isDiscontinued
        - thumbUrl
      properties:
        id:
          type: integer
          format: int64
        name:
          type: string
        companyName:
          type: string
          nullable: true
        weight:
          allOf:
            - $ref: '#/components/schemas/YarnWeight'
          nullable: true
        yardsPerSkein:
          type: integer
          nullable: true
        gramsPerSkein:
          type: integer
          nullable: true
        rating:
          type: number
          format: double
          nullable: true
          description: From 1 to 5.
        isDiscontinued:
          type: boolean
        thumbUrl:
          type: string
          nullable: true
          description: 500 px on the long edge.
    YarnPage:
      type: object
      required:
        - items
        - total
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/YarnSummary'
        total:
          type: integer
          description: Ravelry caps it at 100,000.
        nextCursor:
          type: string
          nullable: true
    YarnFiber:
      type: object
      required:
        - name
        - percentage
      properties:
        name:
          type: string
        percentage:
          type: integer
          nullable: true
    YarnDetail:
      type: object
      required:
        - summary
        - ravelryUrl
        - photos
        - fibers
        - ratingCount
        - texture
        - isMachineWashable
        - gauge
        - needles
        - hooks
        - attributes
      properties:
        summary:
          $ref: '#/components/schemas/YarnSummary'
        ravelryUrl:
          type: string
        photos:
          type: array
          items:
            $ref: '#/components/schemas/Photo'
        fibers:
          type: array
          items:
            $ref: '#/components/schemas/YarnFiber'
          description: Largest percentage first.
        ratingCount:
          type: integer
        texture:
          type: string
          nullable: true
        isMachineWashable:
          type: boolean
          nullable: true
        gauge:
          type: string
          nullable: true
          description: Such as `22–24 sts = 4 in`.
        needles:
          type: string
          nullable: true
          description: Such as `3.5–4 mm`.
        hooks:
          type: string
          nullable: true
        attributes:
          type: array
          items:
            type: string
          description: Such as `Superwash`.
    YarnCompany:
      type: object
      required:
        - value
        - label
        - yarnCount
      properties:
        value:
          type: string
        label:
          type: string
        yarnCount:
          type: integer
    YarnCompanyList:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/YarnCompany'
    StashEntry:
      type: object
      description: A quantity that Ravelry does not give is null.
      required:
        - id
        - yarnId
        - name
        - companyName
        - colorway
        - weight
        - skeins
        - totalYards
        - thumbUrl
        - addedAt
      properties:
        id:
          type: integer
          format: int64
        yarnId:
          type: integer
          format: int64
          nullable: true
        name:
          type: string
        companyName:
          type: string
          nullable: true
        colorway:
          type: string
          nullable: true
        weight:
          allOf:
            - $ref: '#/components/schemas/YarnWeight'
          nullable: true
        skeins:
          type: number
          format: double
          nullable: true
        totalYards:
          type: integer
          nullable: true
          description: Includes yarn allocated to projects.
        thumbUrl:
          type: string
          nullable: true
          description: 320 px on the long edge.
        addedAt:
          type: string
          format: date-time
          nullable: true
    StashList:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/StashEntry'
    StashDetail:
      type: object
      required:
        - entry
        - availableYards
        - isAllocated
        - yardsPerSkein
        - photos
        - fibers
        - dyeLot
        - location
        - tags
        - notes
        - ravelryUrl
      properties:
        entry:
          $ref: '#/components/schemas/StashEntry'
        availableYards:
          type: integer
          nullable: true
          description: The yardage not allocated to a project; null if unknown.
        isAllocated:
          type: boolean
          description: A project uses some of this yarn.
        yardsPerSkein:
          type: integer
          nullable: true
        photos:
          type: array
          items:
            $ref: '#/components/schemas/Photo'
        fibers:
          type: array
          items:
            $ref: '#/components/schemas/YarnFiber'
        dyeLot:
          type: string
          nullable: true
        location:
          type: string
          nullable: true
        tags:
          type: array
          items:
            type: string
        notes:
          type: string
          description: Markdown; can be empty.
        ravelryUrl:
          type: string
    StashDetailList:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/StashDetail'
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
    FavoriteKind:
      type: string
      enum:
        - pattern
        - yarn
        - project
    RemoteFavorite:
      type: object
      required:
        - kind
        - remoteId
        - title
        - note
        - tags
      properties:
        kind:
          $ref: '#/components/schemas/FavoriteKind'
        remoteId:
          type: integer
          format: int64
        title:
          type: string
        thumbUrl:
          type: string
        creatorName:
          type: string
          description: A pattern's designer or a yarn's company.
        ownerUsername:
          type: string
          description: Present for a project.
        note:
          type: string
        tags:
          type: array
          items:
            type: string
        createdAt:
          type: string
          format: date-time
    RemoteFavoritePage:
      type: object
      required:
        - items
        - unsupportedCount
        - unavailableCount
        - totalCount
        - hasMore
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/RemoteFavorite'
        unsupportedCount:
          type: integer
          description: Favorites of another kind on this page, such as designers.
        unavailableCount:
          type: integer
          description: Favorites on this page whose item Ravelry no longer returns.
        totalCount:
          type: integer
          description: Favorites of every kind on all pages.
        hasMore:
          type: boolean
    RemoteBundle:
      type: object
      required:
        - id
        - name
        - hasNotes
      properties:
        id:
          type: integer
          format: int64
        name:
          type: string
        hasNotes:
          type: boolean
    RemoteBundlePage:
      type: object
      required:
        - items
        - hasMore
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/RemoteBundle'
        hasMore:
          type: boolean
    RemoteBundleItem:
      type: object
      required:
        - kind
        - remoteId
      properties:
        kind:
          $ref: '#/components/schemas/FavoriteKind'
        remoteId:
          type: integer
          format: int64
    RemoteBundleItemList:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/RemoteBundleItem'
    PdfAccess:
      type: string
      enum:
        - free
        - library
        - purchase
        - external
        - none
    PdfFile:
      type: object
      required:
        - id
        - name
        - sizeBytes
        - volumeId
      properties:
        id:
          type: string
          description: Stable, unique across patterns and volumes, and safe as a file name.
        name:
          type: string
        sizeBytes:
          type: integer
          format: int64
          nullable: true
        volumeId:
          type: integer
          format: int64
          nullable: true
    PdfListing:
      type: object
      required:
        - access
        - title
        - thumbUrl
        - patternId
        - webUrl
        - files
      properties:
        access:
          $ref: '#/components/schemas/PdfAccess'
        title:
          type: string
        thumbUrl:
          type: string
          nullable: true
        patternId:
          type: integer
          format: int64
          nullable: true
        webUrl:
          type: string
          nullable: true
          description: >-
            The checkout page for `purchase`, or the designer's page for
            `external`.
        files:
          type: array
          items:
            $ref: '#/components/schemas/PdfFile'
          description: Empty unless the access is `free` or `library`.
    Volume:
      type: object
      required:
        - id
        - title
        - authorName
        - patternId
        - patternCount
        - hasDownloads
        - thumbUrl
      properties:
        id:
          type: integer
          format: int64
        title:
          type: string
        authorName:
          type: string
          nullable: true
        patternId:
          type: integer
          format: int64
          nullable: true
          description: Null for a book, magazine or collection.
        patternCount:
          type: integer
        hasDownloads:
          type: boolean
        thumbUrl:
          type: string
          nullable: true
    VolumeList:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Volume'
    QueueEntry:
      type: object
      required:
        - id
        - name
        - notes
        - thumbUrl
        - pattern
      properties:
        id:
          type: integer
          format: int64
        name:
          type: string
        notes:
          type: string
          nullable: true
        thumbUrl:
          type: string
          nullable: true
        pattern:
          allOf:
            - $ref: '#/components/schemas/PatternSummary'
          nullable: true
          description: Null if the entry has no pattern in Ravelry's database.
    QueueEntryList:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/QueueEntry'
    NewQueueEntry:
      type: object
      required:
        - patternId
      properties:
        patternId:
          type: integer
          format: int64
          x-oapi-codegen-extra-tags:
            validate: required,min=1
    QueuePosition:
      type: object
      required:
        - position
      properties:
        position:
          type: integer
          description: Starts at 1.
          x-oapi-codegen-extra-tags:
            validate: required,min=1
    PermalinkKind:
      type: string
      enum:
        - pattern
        - yarn
        - project
        - stash
    LinkedRecord:
      type: object
      required:
        - id
      properties:
        id:
          type: integer
          format: int64
    ShortLinkTarget:
      type: object
      required:
        - url
      properties:
        url:
          type: string
          description: Can be on any host, so the client must check it.
    ProjectStatus:
      type: string
      enum:
        - in_progress
        - finished
        - hibernating
        - frogged
    ProjectSummary:
      type: object
      required:
        - id
        - name
        - status
        - progress
        - updatedAt
      properties:
        id:
          type: integer
          format: int64
        name:
          type: string
          description: Empty if the project has no name.
        status:
          $ref: '#/components/schemas/ProjectStatus'
        progress:
          type: integer
        startedAt:
          type: string
          description: YYYY-MM-DD, or YYYY-MM if the day is unknown.
        completedAt:
          type: string
          description: YYYY-MM-DD, or YYYY-MM if the day is unknown.
        patternId:
          type: integer
          format: int64
        patternName:
          type: string
        thumbUrl:
          type: string
        updatedAt:
          type: string
          format: date-time
    ProjectList:
      type: object
      required:
        - projects
      properties:
        projects:
          type: array
          items:
            $ref: '#/components/schemas/ProjectSummary'
    Project:
      allOf:
        - $ref: '#/components/schemas/ProjectSummary'
        - type: object
          required:
            - ownerUsername
            - isOwn
            - craft
            - notes
            - photos
            - revision
            - webUrl
          properties:
            ownerUsername:
              type: string
            ownerAvatarUrl:
              type: string
            isOwn:
              type: boolean
            craft:
              $ref: '#/components/schemas/Craft'
            craftName:
              type: string
              description: Ravelry's name, such as Weaving.
            notes:
              type: string
              description: Markdown.
            photos:
              type: array
              items:
                $ref: '#/components/schemas/ProjectPhoto'
            revision:
              type: string
              description: >-
                Changes with the editable fields. Unlike `updatedAt`, it ignores
                photos.
            webUrl:
              type: string
    PhotoState:
      type: string
      enum:
        - processing
        - done
        - failed
    ProjectPhoto:
      type: object
      required:
        - id
        - url
        - thumbUrl
        - state
      properties:
        id:
          type: string
          description: >-
            The upload's id, or Ravelry's numeric id for a photo added
            elsewhere.
        url:
          type: string
        thumbUrl:
          type: string
        caption:
          type: string
        state:
          $ref: '#/components/schemas/PhotoState'
    PhotoUpload:
      type: object
      required:
        - id
        - url
        - state
      properties:
        id:
          type: string
        url:
          type: string
        state:
          $ref: '#/components/schemas/PhotoState'
        errorCode:
          $ref: '#/components/schemas/ErrorCode'
    NewProject:
      type: object
      required:
        - name
        - craft
        - status
      properties:
        name:
          type: string
          description: 1 to 100 code points after trimming.
        craft:
          $ref: '#/components/schemas/Craft'
        status:
          $ref: '#/components/schemas/ProjectStatus'
        patternId:
          type: integer
          format: int64
        progress:
          type: integer
          description: 0 to 100.
        startedAt:
          type: string
          description: YYYY-MM-DD.
        completedAt:
          type: string
          description: >-
            YYYY-MM-DD, not before `startedAt`. Required when `status` is
            `finished`.
        notes:
          type: string
          description: Up to 10,000 code points.
    ProjectChanges:
      type: object
      description: >-
        The rules of `NewProject` apply to the fields present. The others stay
        as they are.
      properties:
        name:
          type: string
        craft:
          $ref: '#/components/schemas/Craft'
        status:
          $ref: '#/components/schemas/ProjectStatus'
        patternId:
          type: integer
          format: int64
          description: 0 removes the link.
        progress:
          type: integer
        startedAt:
          type: string
          description: An empty string clears the date.
        completedAt:
          type: string
          description: An empty string clears the date.
        notes:
          type: string
    ProjectUpdate:
      type: object
      required:
        - baseRevision
        - changes
      properties:
        baseRevision:
          type: string
          description: The `revision` that the member edited.
          x-oapi-codegen-extra-tags:
            validate: required
        overwrite:
          type: boolean
          description: Applies the changes even if the revision differs.
        changes:
          $ref: '#/components/schemas/ProjectChanges'
    GalleryProject:
      type: object
      required:
        - id
        - name
        - ownerUsername
        - thumbUrl
        - photoUrl
      properties:
        id:
          type: integer
          format: int64
        name:
          type: string
        ownerUsername:
          type: string
        thumbUrl:
          type: string
        photoUrl:
          type: string
    GalleryPage:
      type: object
      required:
        - projects
        - totalCount
      properties:
        projects:
          type: array
          items:
            $ref: '#/components/schemas/GalleryProject'
        totalCount:
          type: integer
        nextPage:
          type: integer
          description: Absent on the last page.
  parameters:
    BoardPathId:
      name: boardId
      in: path
      required: true
      schema:
        type: integer
        format: int64
    TopicPathId:
      name: topicId
      in: path
      required: true
      schema:
        type: integer
        format: int64
    BoardsPage:
      name: page
      in: query
      required: true
      schema:
        type: integer
      x-oapi-codegen-extra-tags:
        validate: min=1,max=1000000
    IdempotencyKey:
      name: Idempotency-Key
      in: header
      required: true
      description: A UUID for one intended write. A repeated key returns the first result.
      schema:
        type: string
      x-oapi-codegen-extra-tags:
        validate: required,uuid
    Resend:
      name: resend
      in: query
      description: >
        Set it only when the member chooses Retry after `outcome_unknown`. The
        server looks for the

        record once more, and sends the write again if there is none.
      schema:
        type: boolean
    ImportPage:
      name: page
      in: query
      required: true
      schema:
        type: integer
        minimum: 1
        maximum: 10000
      x-oapi-codegen-extra-tags:
        validate: min=1,max=10000
    PdfFileId:
      name: fileId
      in: query
      description: An id from the listing. Defaults to its first file.
      schema:
        type: string
    ProjectPathId:
      name: projectId
      in: path
      required: true
      schema:
        type: integer
        format: int64
    PhotoPathId:
      name: photoId
      in: path
      required: true
      schema:
        type: string
