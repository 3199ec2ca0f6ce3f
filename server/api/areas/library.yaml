openapi: 3.0.3
info:
  title: PDFs, library and queue
  version: 1.0.0
paths:
  /patterns/{patternId}/files:
    get:
      operationId: listPatternFiles
      tags: [library]
      summary: Tell how this member can get a pattern's PDFs
      security: [{ bearerAuth: [] }]
      parameters:
        - name: patternId
          in: path
          required: true
          schema: { type: integer, format: int64, minimum: 1 }
      responses:
        '200':
          description: The access and the files.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PdfListing' }
        default:
          $ref: './common.yaml#/components/responses/Error'
  /patterns/{patternId}/pdf:
    get:
      operationId: downloadPatternPdf
      tags: [library]
      summary: Stream one of a pattern's PDFs
      security: [{ bearerAuth: [] }]
      description: |
        Fails with `purchase_required`, `library_consent_required`, `download_limit_reached`, or
        `invalid_pdf` if Ravelry sends something else. A transfer that fails midway is aborted.
      x-timeout-seconds: 1800
      parameters:
        - name: patternId
          in: path
          required: true
          schema: { type: integer, format: int64, minimum: 1 }
        - $ref: '#/components/parameters/PdfFileId'
      responses:
        '200':
          $ref: '#/components/responses/Pdf'
        default:
          $ref: './common.yaml#/components/responses/Error'
  /library:
    get:
      operationId: listVolumes
      tags: [library]
      summary: List the member's whole library
      security: [{ bearerAuth: [] }]
      x-timeout-seconds: 60
      responses:
        '200':
          description: The volumes, most recently added first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/VolumeList' }
        default:
          $ref: './common.yaml#/components/responses/Error'
  /library/{volumeId}/files:
    get:
      operationId: listVolumeFiles
      tags: [library]
      summary: List a volume's PDFs
      security: [{ bearerAuth: [] }]
      parameters:
        - name: volumeId
          in: path
          required: true
          schema: { type: integer, format: int64, minimum: 1 }
      responses:
        '200':
          description: The access is `library` or `none`.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PdfListing' }
        default:
          $ref: './common.yaml#/components/responses/Error'
  /library/{volumeId}/pdf:
    get:
      operationId: downloadVolumePdf
      tags: [library]
      summary: Stream one of a volume's PDFs
      security: [{ bearerAuth: [] }]
      description: |
        Fails with `purchase_required`, `library_consent_required`, `download_limit_reached`, or
        `invalid_pdf` if Ravelry sends something else. A transfer that fails midway is aborted.
      x-timeout-seconds: 1800
      parameters:
        - name: volumeId
          in: path
          required: true
          schema: { type: integer, format: int64, minimum: 1 }
        - $ref: '#/components/parameters/PdfFileId'
      responses:
        '200':
          $ref: '#/components/responses/Pdf'
        default:
          $ref: './common.yaml#/components/responses/Error'
  /queue:
    get:
      operationId: listQueue
      tags: [library]
      summary: List the member's whole queue
      security: [{ bearerAuth: [] }]
      x-timeout-seconds: 60
      responses:
        '200':
          description: The entries, in queue order.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/QueueEntryList' }
        default:
          $ref: './common.yaml#/components/responses/Error'
    post:
      operationId: addQueueEntry
      tags: [library]
      summary: Add a pattern to the end of the queue
      security: [{ bearerAuth: [] }]
      x-timeout-seconds: 60
      parameters:
        - $ref: './idempotency.yaml#/components/parameters/IdempotencyKey'
        - $ref: './idempotency.yaml#/components/parameters/Resend'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewQueueEntry' }
      responses:
        '200':
          description: The new entry, or the existing one if the pattern is already queued.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/QueueEntry' }
        default:
          $ref: './common.yaml#/components/responses/Error'
  /queue/{entryId}:
    delete:
      operationId: removeQueueEntry
      tags: [library]
      summary: Remove an entry from the queue
      security: [{ bearerAuth: [] }]
      parameters:
        - name: entryId
          in: path
          required: true
          schema: { type: integer, format: int64, minimum: 1 }
      responses:
        '204':
          description: The entry is absent.
        default:
          $ref: './common.yaml#/components/responses/Error'
  /queue/{entryId}/position:
    put:
      operationId: moveQueueEntry
      tags: [library]
      summary: Move an entry within the queue
      security: [{ bearerAuth: [] }]
      parameters:
        - name: entryId
          in: path
          required: true
          schema: { type: integer, format: int64, minimum: 1 }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/QueuePosition' }
      responses:
        '204':
          description: The entry has the position.
        default:
          $ref: './common.yaml#/components/responses/Error'
components:
  parameters:
    PdfFileId:
      name: fileId
      in: query
      description: An id from the listing. Defaults to its first file.
      schema: { type: string }
  responses:
    Pdf:
      description: The file. It has a `Content-Length` if Ravelry gives one.
      content:
        application/pdf:
          schema: { type: string, format: binary }
  schemas:
    PdfAccess:
      type: string
      enum: [free, library, purchase, external, none]
    PdfFile:
      type: object
      required: [id, name, sizeBytes, volumeId]
      properties:
        id:
          type: string
          description: Stable, unique across patterns and volumes, and safe as a file name.
        name: { type: string }
        sizeBytes: { type: integer, format: int64, nullable: true }
        volumeId: { type: integer, format: int64, nullable: true }
    PdfListing:
      type: object
      required: [access, title, thumbUrl, patternId, webUrl, files]
      properties:
        access: { $ref: '#/components/schemas/PdfAccess' }
        title: { type: string }
        thumbUrl: { type: string, nullable: true }
        patternId: { type: integer, format: int64, nullable: true }
        webUrl:
          type: string
          nullable: true
          description: The checkout page for `purchase`, or the designer's page for `external`.
        files:
          type: array
          items: { $ref: '#/components/schemas/PdfFile' }
          description: Empty unless the access is `free` or `library`.
    Volume:
      type: object
      required: [id, title, authorName, patternId, patternCount, hasDownloads, thumbUrl]
      properties:
        id: { type: integer, format: int64 }
        title: { type: string }
        authorName: { type: string, nullable: true }
        patternId:
          type: integer
          format: int64
          nullable: true
          description: Null for a book, magazine or collection.
        patternCount: { type: integer }
        hasDownloads: { type: boolean }
        thumbUrl: { type: string, nullable: true }
    VolumeList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Volume' } }
    QueueEntry:
      type: object
      required: [id, name, notes, thumbUrl, pattern]
      properties:
        id: { type: integer, format: int64 }
        name: { type: string }
        notes: { type: string, nullable: true }
        thumbUrl: { type: string, nullable: true }
        pattern:
          allOf: [{ $ref: './catalog.yaml#/components/schemas/PatternSummary' }]
          nullable: true
          description: Null if the entry has no pattern in Ravelry's database.
    QueueEntryList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/QueueEntry' } }
    NewQueueEntry:
      type: object
      required: [patternId]
      properties:
        patternId:
          type: integer
          format: int64
          x-oapi-codegen-extra-tags: { validate: 'required,min=1' }
    QueuePosition:
      type: object
      required: [position]
      properties:
        position:
          type: integer
          description: Starts at 1.
          x-oapi-codegen-extra-tags: { validate: 'required,min=1' }
