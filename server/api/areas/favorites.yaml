openapi: 3.0.3
info:
  title: Import of favorites and bundles
  version: 1.0.0
paths:
  /favorites:
    get:
      operationId: listRemoteFavorites
      tags: [favorites]
      security: [{ bearerAuth: [] }]
      summary: List the member's favorites on Ravelry, newest first, 100 per page.
      description: Notes and tags are complete. The app applies its own limits and reports the excess.
      parameters:
        - $ref: '#/components/parameters/ImportPage'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RemoteFavoritePage' }
        default:
          $ref: './common.yaml#/components/responses/Error'
  /bundles:
    get:
      operationId: listRemoteBundles
      tags: [favorites]
      security: [{ bearerAuth: [] }]
      summary: List the member's bundles on Ravelry, 100 per page.
      parameters:
        - $ref: '#/components/parameters/ImportPage'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RemoteBundlePage' }
        default:
          $ref: './common.yaml#/components/responses/Error'
  /bundles/{bundleId}/items:
    get:
      operationId: listRemoteBundleItems
      tags: [favorites]
      security: [{ bearerAuth: [] }]
      summary: List the patterns, yarns and projects in one of the member's bundles.
      parameters:
        - name: bundleId
          in: path
          required: true
          schema: { type: integer, format: int64 }
      responses:
        '200':
          description: Every item.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RemoteBundleItemList' }
        default:
          $ref: './common.yaml#/components/responses/Error'
components:
  parameters:
    ImportPage:
      name: page
      in: query
      required: true
      schema: { type: integer, minimum: 1, maximum: 10000 }
      x-oapi-codegen-extra-tags: { validate: 'min=1,max=10000' }
  schemas:
    FavoriteKind:
      type: string
      enum: [pattern, yarn, project]
    RemoteFavorite:
      type: object
      required: [kind, remoteId, title, note, tags]
      properties:
        kind: { $ref: '#/components/schemas/FavoriteKind' }
        remoteId: { type: integer, format: int64 }
        title: { type: string }
        thumbUrl: { type: string }
        creatorName: { type: string, description: A pattern's designer or a yarn's company. }
        ownerUsername: { type: string, description: Present for a project. }
        note: { type: string }
        tags: { type: array, items: { type: string } }
        createdAt: { type: string, format: date-time }
    RemoteFavoritePage:
      type: object
      required: [items, unsupportedCount, unavailableCount, totalCount, hasMore]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/RemoteFavorite' } }
        unsupportedCount:
          type: integer
          description: Favorites of another kind on this page, such as designers.
        unavailableCount:
          type: integer
          description: Favorites on this page whose item Ravelry no longer returns.
        totalCount: { type: integer, description: Favorites of every kind on all pages. }
        hasMore: { type: boolean }
    RemoteBundle:
      type: object
      required: [id, name, hasNotes]
      properties:
        id: { type: integer, format: int64 }
        name: { type: string }
        hasNotes: { type: boolean }
    RemoteBundlePage:
      type: object
      required: [items, hasMore]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/RemoteBundle' } }
        hasMore: { type: boolean }
    RemoteBundleItem:
      type: object
      required: [kind, remoteId]
      properties:
        kind: { $ref: '#/components/schemas/FavoriteKind' }
        remoteId: { type: integer, format: int64 }
    RemoteBundleItemList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/RemoteBundleItem' } }
