openapi: 3.0.3
info:
  title: Live updates
  version: 1.0.0
paths:
  /events:
    get:
      operationId: openEventSocket
      tags: [events]
      summary: Open the WebSocket for live updates
      description: |
        The app sends `ClientMessage` frames and receives `ServerMessage` frames, as JSON text.
        The first frame must be `authenticate`, which the server answers with `ready`.
        The server closes with code 4401 when the token is refused, expires or is revoked.
        Changes to the member's own records arrive without a subscription.
        Events are not replayed, so the app refetches after it reconnects.
      security: []
      responses:
        '101':
          description: The connection is a WebSocket.
        default:
          $ref: './common.yaml#/components/responses/Error'
components:
  schemas:
    ClientMessage:
      type: object
      required: [type]
      properties:
        type:
          type: string
          enum: [authenticate, subscribe, unsubscribe]
        token:
          type: string
          description: The access token, with `authenticate`.
        resource:
          type: string
          description: The kind of record, such as `topic`, with `subscribe` and `unsubscribe`.
        id:
          type: integer
          format: int64
    ServerMessage:
      type: object
      required: [type]
      properties:
        type:
          type: string
          enum: [ready, subscribed, refused, changed]
        resource:
          type: string
          description: The kind of record, such as `project` or `topic`. Absent with `ready`.
        id:
          type: integer
          format: int64
