openapi: 3.0.3
info:
  title: Boards, reports and support
  version: 1.0.0
paths:
  /boards:
    get:
      operationId: listBoards
      tags: [boards]
      summary: List the member's boards
      security: [{ bearerAuth: [] }]
      responses:
        '200':
          description: The boards, in the member's order.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BoardList'
        default:
          $ref: './common.yaml#/components/responses/Error'
  /boards/{boardId}/activity:
    get:
      operationId: getBoardActivity
      tags: [boards]
      summary: Count a board's unread topics
      description: Derived from the first page of topics and cached for one minute per member.
      security: [{ bearerAuth: [] }]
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
          $ref: './common.yaml#/components/responses/Error'
  /boards/{boardId}/topics:
    get:
      operationId: listTopics
      tags: [boards]
      summary: List one page of a board's topics
      security: [{ bearerAuth: [] }]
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
          $ref: './common.yaml#/components/responses/Error'
  /last-posters:
    get:
      operationId: listLastPosters
      tags: [boards]
      summary: Look up who posted last in some topics
      description: Each topic costs one Ravelry call, so the topic list does not wait for this.
      security: [{ bearerAuth: [] }]
      parameters:
        - name: topic
          in: query
          required: true
          description: '`TOPIC_ID:POST_COUNT`. A result is cached until the post count changes.'
          schema: { type: array, items: { type: string } }
          x-oapi-codegen-extra-tags: { validate: 'min=1,max=20' }
      responses:
        '200':
          description: The last posters. A topic that the member cannot read is omitted.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LastPosterList'
        default:
          $ref: './common.yaml#/components/responses/Error'
  /topics/{topicId}:
    get:
      operationId: getTopic
      tags: [boards]
      summary: Get a topic
      description: A subscription to the resource `topic` reports new posts and locking.
      security: [{ bearerAuth: [] }]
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
          $ref: './common.yaml#/components/responses/Error'
  /topics/{topicId}/posts:
    get:
      operationId: listPosts
      tags: [boards]
      summary: List one page of a topic's posts
      description: Post number n is on page ceil(n / 25). Reading does not move the read marker.
      security: [{ bearerAuth: [] }]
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
          $ref: './common.yaml#/components/responses/Error'
    post:
      operationId: createPost
      tags: [boards]
      summary: Reply to a topic
      description: Fails with `topic_locked`, or with `scope_missing` if Ravelry forbids the reply.
      security: [{ bearerAuth: [] }]
      parameters:
        - $ref: '#/components/parameters/TopicPathId'
        - $ref: './idempotency.yaml#/components/parameters/IdempotencyKey'
        - $ref: './idempotency.yaml#/components/parameters/Resend'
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
          $ref: './common.yaml#/components/responses/Error'
  /topics/{topicId}/read:
    post:
      operationId: advanceReadMarker
      tags: [boards]
      summary: Advance the member's read marker
      security: [{ bearerAuth: [] }]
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
          $ref: './common.yaml#/components/responses/Error'
  /reports:
    post:
      operationId: createReport
      tags: [boards]
      summary: Report a post to the operator
      security: [{ bearerAuth: [] }]
      parameters:
        - $ref: './idempotency.yaml#/components/parameters/IdempotencyKey'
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
          $ref: './common.yaml#/components/responses/Error'
  /support-requests:
    post:
      operationId: createSupportRequest
      tags: [boards]
      summary: Send a message to the operator
      security: [{ bearerAuth: [] }]
      parameters:
        - $ref: './idempotency.yaml#/components/parameters/IdempotencyKey'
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
          $ref: './common.yaml#/components/responses/Error'
components:
  parameters:
    BoardPathId:
      name: boardId
      in: path
      required: true
      schema: { type: integer, format: int64 }
    TopicPathId:
      name: topicId
      in: path
      required: true
      schema: { type: integer, format: int64 }
    BoardsPage:
      name: page
      in: query
      required: true
      schema: { type: integer }
      x-oapi-codegen-extra-tags: { validate: 'min=1,max=1000000' }
  schemas:
    Board:
      type: object
      required: [id, name]
      properties:
        id: { type: integer, format: int64 }
        name: { type: string }
    BoardList:
      type: object
      required: [boards]
      properties:
        boards:
          type: array
          items: { $ref: '#/components/schemas/Board' }
    BoardActivity:
      type: object
      required: [unreadCount, mayHaveMoreUnread, latestTopicTitle]
      properties:
        unreadCount:
          type: integer
          description: The number of topics on the first page that have unread posts.
        mayHaveMoreUnread:
          type: boolean
          description: The first page ends with an unread topic, and more pages follow.
        latestTopicTitle: { type: string, nullable: true }
    Topic:
      type: object
      required:
        [id, board, title, postCount, lastReadPostNumber, isPinned, isLocked, lastPostAt, webUrl]
      properties:
        id: { type: integer, format: int64 }
        board: { $ref: '#/components/schemas/Board' }
        title: { type: string }
        postCount:
          type: integer
          description: Includes the opening post.
        lastReadPostNumber:
          type: integer
          description: 0 if the member has never read the topic.
        isPinned: { type: boolean }
        isLocked: { type: boolean }
        lastPostAt: { type: string, format: date-time, nullable: true }
        lastPoster:
          type: string
          description: Present if it is cached. Otherwise `listLastPosters` supplies it.
        webUrl: { type: string }
    TopicPage:
      type: object
      required: [board, topics, nextPage]
      properties:
        board: { $ref: '#/components/schemas/Board' }
        topics:
          type: array
          items: { $ref: '#/components/schemas/Topic' }
        nextPage: { type: integer, nullable: true }
    LastPosterList:
      type: object
      required: [usernames]
      properties:
        usernames:
          type: object
          description: By `TOPIC_ID:POST_COUNT`.
          additionalProperties: { type: string }
    Post:
      type: object
      required: [id, number, author, body, createdAt, isDeleted]
      properties:
        id: { type: integer, format: int64 }
        number:
          type: integer
          description: The position in the topic, from 1.
        author:
          type: string
          nullable: true
          description: The username, or null if the account no longer exists.
        avatarUrl: { type: string }
        body:
          type: string
          description: Markdown. Empty if the post is deleted.
        createdAt: { type: string, format: date-time, nullable: true }
        isDeleted: { type: boolean }
        parentNumber:
          type: integer
          description: The number of the post that this one answers.
        parentAuthor: { type: string }
    PostPage:
      type: object
      required: [posts]
      properties:
        posts:
          type: array
          items: { $ref: '#/components/schemas/Post' }
    NewPost:
      type: object
      required: [body]
      properties:
        body:
          type: string
          x-oapi-codegen-extra-tags: { validate: 'notblank,max=20000' }
        parentPostId:
          type: integer
          format: int64
          x-oapi-codegen-extra-tags: { validate: 'omitempty,min=1' }
    ReadMarker:
      type: object
      required: [postNumber]
      properties:
        postNumber:
          type: integer
          x-oapi-codegen-extra-tags: { validate: 'min=1' }
    ReportReason:
      type: string
      enum: [spam, harassment, hate, explicit, other]
    NewReport:
      type: object
      required: [topicId, postNumber, reason]
      properties:
        topicId:
          type: integer
          format: int64
          x-oapi-codegen-extra-tags: { validate: 'min=1' }
        postNumber:
          type: integer
          x-oapi-codegen-extra-tags: { validate: 'min=1' }
        reason:
          allOf: [{ $ref: '#/components/schemas/ReportReason' }]
          x-oapi-codegen-extra-tags: { validate: 'oneof=spam harassment hate explicit other' }
        details:
          type: string
          x-oapi-codegen-extra-tags: { validate: 'omitempty,max=1000' }
    NewSupportRequest:
      type: object
      required: [message, appVersion]
      properties:
        message:
          type: string
          x-oapi-codegen-extra-tags: { validate: 'notblank,max=5000' }
        email:
          type: string
          description: Becomes the Reply-To header.
          x-oapi-codegen-extra-tags: { validate: 'omitempty,max=254,email' }
        appVersion:
          type: string
          x-oapi-codegen-extra-tags: { validate: 'max=100' }
