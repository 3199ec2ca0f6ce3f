openapi: 3.0.3
info:
  title: Woolwren API
  version: 1.0.0
  description: |
    The contract between the Woolwren app and its server.

    An operation requires the bearer token unless it declares `security: []`. The extensions
    `x-max-body-bytes` and `x-timeout-seconds` replace the server's default limits for one operation.
paths:
  /healthz:
    get:
      operationId: getHealth
      tags: [system]
      summary: Liveness probe
      security: []
      x-skip-rate-limit: true
      responses:
        '204':
          description: The process is running.
  /readyz:
    get:
      operationId: getReadiness
      tags: [system]
      summary: Readiness probe
      security: []
      x-skip-rate-limit: true
      responses:
        '204':
          description: PostgreSQL and Redis are reachable.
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
      required: [code, message]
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
      enum: [knitting, crochet, other]
    Photo:
      type: object
      required: [id, url, thumbUrl]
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
