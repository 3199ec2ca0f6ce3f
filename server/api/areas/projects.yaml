openapi: 3.0.3
info:
  title: Projects and photos
  version: 1.0.0
paths:
  /projects:
    get:
      operationId: listProjects
      tags: [projects]
      summary: List all of the member's projects
      security: [{ bearerAuth: [] }]
      responses:
        '200':
          description: The projects, newest first.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ProjectList'
        default:
          $ref: './common.yaml#/components/responses/Error'
    post:
      operationId: createProject
      tags: [projects]
      summary: Cast on a project
      security: [{ bearerAuth: [] }]
      parameters:
        - $ref: './idempotency.yaml#/components/parameters/IdempotencyKey'
        - $ref: './idempotency.yaml#/components/parameters/Resend'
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
          $ref: './common.yaml#/components/responses/Error'
  /projects/{projectId}:
    parameters:
      - $ref: '#/components/parameters/ProjectPathId'
    get:
      operationId: getProject
      tags: [projects]
      summary: Get any member's project
      security: [{ bearerAuth: [] }]
      parameters:
        - name: owner
          in: query
          description: The owner's username. The default is the signed-in member.
          schema: { type: string }
          x-oapi-codegen-extra-tags: { validate: 'omitempty,max=100,startsnotwith=.' }
      responses:
        '200':
          description: The project.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Project'
        default:
          $ref: './common.yaml#/components/responses/Error'
    patch:
      operationId: updateProject
      tags: [projects]
      summary: Change fields of the member's project
      description: Fails with `conflict` if the project was edited after `baseRevision`.
      security: [{ bearerAuth: [] }]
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
          $ref: './common.yaml#/components/responses/Error'
  /patterns/{patternId}/projects:
    get:
      operationId: listPatternProjects
      tags: [projects]
      summary: List members' projects for a pattern
      security: [{ bearerAuth: [] }]
      parameters:
        - { name: patternId, in: path, required: true, schema: { type: integer, format: int64 } }
        - name: page
          in: query
          schema: { type: integer, default: 1 }
          x-oapi-codegen-extra-tags: { validate: 'omitempty,min=1,max=10000' }
      responses:
        '200':
          description: One page of the projects that have a photo.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/GalleryPage'
        default:
          $ref: './common.yaml#/components/responses/Error'
  /projects/{projectId}/photos:
    post:
      operationId: uploadPhoto
      tags: [projects]
      summary: Add a photo to the member's project
      description: |
        Accepts a JPEG or PNG file of up to 20 MB and 50 megapixels. The server stores it, and a job
        then attaches it on Ravelry. The `Idempotency-Key` becomes the photo's id.
      security: [{ bearerAuth: [] }]
      x-max-body-bytes: 21037056
      x-timeout-seconds: 300
      parameters:
        - $ref: '#/components/parameters/ProjectPathId'
        - $ref: './idempotency.yaml#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [photo]
              properties:
                photo: { type: string, format: binary }
      responses:
        '201':
          description: The upload that this key created.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PhotoUpload'
        default:
          $ref: './common.yaml#/components/responses/Error'
  /photos/{photoId}:
    parameters:
      - $ref: '#/components/parameters/PhotoPathId'
    get:
      operationId: getPhotoUpload
      tags: [projects]
      summary: Get the state of the member's upload
      security: [{ bearerAuth: [] }]
      responses:
        '200':
          description: The upload.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PhotoUpload'
        default:
          $ref: './common.yaml#/components/responses/Error'
    delete:
      operationId: deletePhoto
      tags: [projects]
      summary: Delete the member's photo from this server and from Ravelry
      security: [{ bearerAuth: [] }]
      parameters:
        - name: projectId
          in: query
          description: Required for a photo that was not uploaded through this server.
          schema: { type: integer, format: int64 }
      responses:
        '204':
          description: The photo is deleted.
        default:
          $ref: './common.yaml#/components/responses/Error'
  /photos/{photoId}/retry:
    post:
      operationId: retryPhotoUpload
      tags: [projects]
      summary: Resume a failed upload with the caller's current token
      description: Changes nothing unless the state is `failed`.
      security: [{ bearerAuth: [] }]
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
          $ref: './common.yaml#/components/responses/Error'
  /media/{key}:
    get:
      operationId: getMedia
      tags: [projects]
      summary: Download a stored photo by its unguessable name
      security: []
      x-timeout-seconds: 120
      parameters:
        - { name: key, in: path, required: true, schema: { type: string } }
      responses:
        '200':
          description: The JPEG file.
          headers:
            Cache-Control:
              required: true
              schema: { type: string }
          content:
            image/jpeg:
              schema: { type: string, format: binary }
        default:
          $ref: './common.yaml#/components/responses/Error'
components:
  parameters:
    ProjectPathId:
      { name: projectId, in: path, required: true, schema: { type: integer, format: int64 } }
    PhotoPathId: { name: photoId, in: path, required: true, schema: { type: string } }
  schemas:
    ProjectStatus:
      type: string
      enum: [in_progress, finished, hibernating, frogged]
    ProjectSummary:
      type: object
      required: [id, name, status, progress, updatedAt]
      properties:
        id: { type: integer, format: int64 }
        name: { type: string, description: Empty if the project has no name. }
        status:
          $ref: '#/components/schemas/ProjectStatus'
        progress: { type: integer }
        startedAt: { type: string, description: 'YYYY-MM-DD, or YYYY-MM if the day is unknown.' }
        completedAt: { type: string, description: 'YYYY-MM-DD, or YYYY-MM if the day is unknown.' }
        patternId: { type: integer, format: int64 }
        patternName: { type: string }
        thumbUrl: { type: string }
        updatedAt: { type: string, format: date-time }
    ProjectList:
      type: object
      required: [projects]
      properties:
        projects:
          type: array
          items:
            $ref: '#/components/schemas/ProjectSummary'
    Project:
      allOf:
        - $ref: '#/components/schemas/ProjectSummary'
        - type: object
          required: [ownerUsername, isOwn, craft, notes, photos, revision, webUrl]
          properties:
            ownerUsername: { type: string }
            ownerAvatarUrl: { type: string }
            isOwn: { type: boolean }
            craft:
              $ref: './common.yaml#/components/schemas/Craft'
            craftName: { type: string, description: "Ravelry's name, such as Weaving." }
            notes: { type: string, description: Markdown. }
            photos:
              type: array
              items:
                $ref: '#/components/schemas/ProjectPhoto'
            revision:
              type: string
              description: Changes with the editable fields. Unlike `updatedAt`, it ignores photos.
            webUrl: { type: string }
    PhotoState:
      type: string
      enum: [processing, done, failed]
    ProjectPhoto:
      type: object
      required: [id, url, thumbUrl, state]
      properties:
        id:
          type: string
          description: The upload's id, or Ravelry's numeric id for a photo added elsewhere.
        url: { type: string }
        thumbUrl: { type: string }
        caption: { type: string }
        state:
          $ref: '#/components/schemas/PhotoState'
    PhotoUpload:
      type: object
      required: [id, url, state]
      properties:
        id: { type: string }
        url: { type: string }
        state:
          $ref: '#/components/schemas/PhotoState'
        errorCode:
          $ref: './common.yaml#/components/schemas/ErrorCode'
    NewProject:
      type: object
      required: [name, craft, status]
      properties:
        name:
          type: string
          description: 1 to 100 code points after trimming.
        craft:
          $ref: './common.yaml#/components/schemas/Craft'
        status:
          $ref: '#/components/schemas/ProjectStatus'
        patternId: { type: integer, format: int64 }
        progress: { type: integer, description: 0 to 100. }
        startedAt: { type: string, description: YYYY-MM-DD. }
        completedAt:
          type: string
          description: YYYY-MM-DD, not before `startedAt`. Required when `status` is `finished`.
        notes: { type: string, description: 'Up to 10,000 code points.' }
    ProjectChanges:
      type: object
      description: The rules of `NewProject` apply to the fields present. The others stay as they are.
      properties:
        name: { type: string }
        craft:
          $ref: './common.yaml#/components/schemas/Craft'
        status:
          $ref: '#/components/schemas/ProjectStatus'
        patternId: { type: integer, format: int64, description: 0 removes the link. }
        progress: { type: integer }
        startedAt: { type: string, description: An empty string clears the date. }
        completedAt: { type: string, description: An empty string clears the date. }
        notes: { type: string }
    ProjectUpdate:
      type: object
      required: [baseRevision, changes]
      properties:
        baseRevision:
          type: string
          description: The `revision` that the member edited.
          x-oapi-codegen-extra-tags: { validate: 'required' }
        overwrite:
          type: boolean
          description: Applies the changes even if the revision differs.
        changes:
          $ref: '#/components/schemas/ProjectChanges'
    GalleryProject:
      type: object
      required: [id, name, ownerUsername, thumbUrl, photoUrl]
      properties:
        id: { type: integer, format: int64 }
        name: { type: string }
        ownerUsername: { type: string }
        thumbUrl: { type: string }
        photoUrl: { type: string }
    GalleryPage:
      type: object
      required: [projects, totalCount]
      properties:
        projects:
          type: array
          items:
            $ref: '#/components/schemas/GalleryProject'
        totalCount: { type: integer }
        nextPage: { type: integer, description: Absent on the last page. }
