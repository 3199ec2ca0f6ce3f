openapi: 3.0.3
info:
  title: Links to Ravelry's website
  version: 1.0.0
paths:
  /links/permalink:
    get:
      operationId: resolvePermalink
      tags: [links]
      security: [{ bearerAuth: [] }]
      summary: Get the id of the record that a permalink names.
      description: The client parses the link. A stash permalink is looked up in the member's own stash.
      parameters:
        - name: kind
          in: query
          required: true
          x-oapi-codegen-extra-tags: { validate: 'oneof=pattern yarn project stash' }
          schema: { $ref: '#/components/schemas/PermalinkKind' }
        - name: permalink
          in: query
          required: true
          x-oapi-codegen-extra-tags: { validate: 'required,max=200,startsnotwith=.,excludes=/' }
          schema: { type: string, maxLength: 200 }
        - name: username
          in: query
          description: The owner of a project. Required for that kind and ignored for the others.
          x-oapi-codegen-extra-tags:
            {
              validate: 'required_if=Kind project,omitempty,min=1,max=200,startsnotwith=.,excludes=/',
            }
          schema: { type: string, maxLength: 200 }
      responses:
        '200':
          description: The record.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LinkedRecord' }
        default: { $ref: './common.yaml#/components/responses/Error' }

  /links/short:
    get:
      operationId: expandShortLink
      tags: [links]
      security: [{ bearerAuth: [] }]
      summary: Get the redirect target of `ravel.me/{code}` or `ravel.me/{username}/{code}`.
      parameters:
        - name: code
          in: query
          required: true
          x-oapi-codegen-extra-tags: { validate: 'required,max=200,startsnotwith=.,excludes=/' }
          schema: { type: string, maxLength: 200 }
        - name: username
          in: query
          x-oapi-codegen-extra-tags: { validate: 'omitempty,max=200,startsnotwith=.,excludes=/' }
          schema: { type: string, maxLength: 200 }
      responses:
        '200':
          description: The target, which the server does not request.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ShortLinkTarget' }
        default: { $ref: './common.yaml#/components/responses/Error' }

components:
  schemas:
    PermalinkKind:
      type: string
      enum: [pattern, yarn, project, stash]
    LinkedRecord:
      type: object
      required: [id]
      properties:
        id: { type: integer, format: int64 }
    ShortLinkTarget:
      type: object
      required: [url]
      properties:
        url: { type: string, description: 'Can be on any host, so the client must check it.' }
