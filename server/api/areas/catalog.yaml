openapi: 3.0.3
info:
  title: Patterns, yarns and the stash
  version: 1.0.0
paths:
  /patterns:
    get:
      operationId: searchPatterns
      tags: [catalog]
      security: [{ bearerAuth: [] }]
      summary: Search patterns, 20 per page.
      description: >-
        Each filter parameter is named after the `key` of its group in `GET /patterns/filters` and
        accepts only that group's values. Values of one group combine with OR, groups with AND.
        Ravelry's ranking can change between two pages, so clients deduplicate by `id`.
      parameters:
        - name: query
          in: query
          x-oapi-codegen-extra-tags: { validate: 'omitempty,max=200' }
          schema: { type: string, maxLength: 200 }
        - name: category
          in: query
          description: Category values, from any level of the tree.
          x-oapi-codegen-extra-tags: { validate: 'omitempty,max=50' }
          schema: { type: array, maxItems: 50, items: { type: string, maxLength: 100 } }
        - name: weight
          in: query
          description: Yarn weight values.
          x-oapi-codegen-extra-tags: { validate: 'omitempty,max=50' }
          schema: { type: array, maxItems: 50, items: { type: string, maxLength: 100 } }
        - name: craft
          in: query
          description: Craft values.
          x-oapi-codegen-extra-tags: { validate: 'omitempty,max=50' }
          schema: { type: array, maxItems: 50, items: { type: string, maxLength: 100 } }
        - name: size
          in: query
          description: Age and fit values.
          x-oapi-codegen-extra-tags: { validate: 'omitempty,max=50' }
          schema: { type: array, maxItems: 50, items: { type: string, maxLength: 100 } }
        - name: price
          in: query
          description: One or both of `free` and `paid`.
          x-oapi-codegen-extra-tags: { validate: 'omitempty,max=50' }
          schema: { type: array, maxItems: 50, items: { type: string, maxLength: 100 } }
        - name: pdf
          in: query
          description: The value `yes` keeps patterns whose PDF Ravelry hosts.
          x-oapi-codegen-extra-tags: { validate: 'omitempty,max=50' }
          schema: { type: array, maxItems: 50, items: { type: string, maxLength: 100 } }
        - name: language
          in: query
          description: Language values.
          x-oapi-codegen-extra-tags: { validate: 'omitempty,max=50' }
          schema: { type: array, maxItems: 50, items: { type: string, maxLength: 100 } }
        - name: needle
          in: query
          description: Hook sizes if crochet is the only selected craft, otherwise needle sizes.
          x-oapi-codegen-extra-tags: { validate: 'omitempty,max=50' }
          schema: { type: array, maxItems: 50, items: { type: string, maxLength: 100 } }
        - name: inLibrary
          in: query
          description: Keeps patterns in the member's library. Such a search is never cached.
          schema: { type: boolean }
        - name: yardage
          in: query
          description: >-
            `weight:maxYards` pairs, such as `dk:600`. Keeps patterns of one of these weights whose
            largest size needs at most that weight's `maxYards`. The response has no total, and
            a page can be short or empty although `nextCursor` is set.
          x-oapi-codegen-extra-tags: { validate: 'omitempty,max=24' }
          schema: { type: array, maxItems: 24, items: { type: string, maxLength: 30 } }
        - name: smallerSizes
          in: query
          description: Applies `yardage` to the smallest size instead of the largest.
          schema: { type: boolean }
        - name: sort
          in: query
          description: Defaults to `best`, which is `popularNow` if `query` is empty.
          schema: { $ref: '#/components/schemas/PatternSort' }
        - name: cursor
          in: query
          description: The previous page's `nextCursor`.
          schema: { type: string, maxLength: 20 }
      responses:
        '200':
          description: One page of patterns.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PatternPage' }
        default: { $ref: './common.yaml#/components/responses/Error' }

  /patterns/filters:
    get:
      operationId: getPatternFilters
      x-cacheable: true
      tags: [catalog]
      security: [{ bearerAuth: [] }]
      summary: List the pattern filter groups in their default order.
      responses:
        '200':
          description: The filter groups.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FilterGroupList' }
        default: { $ref: './common.yaml#/components/responses/Error' }

  /patterns/{patternId}:
    get:
      operationId: getPattern
      x-cacheable: true
      tags: [catalog]
      security: [{ bearerAuth: [] }]
      summary: Get a pattern. The record has no per-member field.
      parameters:
        - name: patternId
          in: path
          required: true
          schema: { type: integer, format: int64, minimum: 1 }
      responses:
        '200':
          description: The pattern.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PatternDetail' }
        default: { $ref: './common.yaml#/components/responses/Error' }

  /patterns/{patternId}/yarns:
    get:
      operationId: listSuggestedYarns
      x-cacheable: true
      tags: [catalog]
      security: [{ bearerAuth: [] }]
      summary: List a pattern's suggested yarns with `yardsPerSkein` and `thumbUrl` resolved.
      parameters:
        - name: patternId
          in: path
          required: true
          schema: { type: integer, format: int64, minimum: 1 }
      responses:
        '200':
          description: The suggested yarns, in the order of `PatternDetail.suggestedYarns`.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SuggestedYarnList' }
        default: { $ref: './common.yaml#/components/responses/Error' }

  /photos/{photoId}/large:
    get:
      operationId: getLargePhoto
      tags: [catalog]
      security: [{ bearerAuth: [] }]
      summary: Get the largest rendition of a Ravelry photo, for zooming.
      parameters:
        - name: photoId
          in: path
          required: true
          schema: { type: integer, format: int64, minimum: 1 }
      responses:
        '200':
          description: Up to 1,600 px on the long edge.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LargePhoto' }
        default: { $ref: './common.yaml#/components/responses/Error' }

  /yarns:
    get:
      operationId: searchYarns
      tags: [catalog]
      security: [{ bearerAuth: [] }]
      summary: Search yarns, 20 per page.
      parameters:
        - name: query
          in: query
          x-oapi-codegen-extra-tags: { validate: 'omitempty,max=200' }
          schema: { type: string, maxLength: 200 }
        - name: weight
          in: query
          description: Values of the `weight` group in `GET /yarns/filters`.
          x-oapi-codegen-extra-tags: { validate: 'omitempty,max=50' }
          schema: { type: array, maxItems: 50, items: { type: string, maxLength: 100 } }
        - name: fiber
          in: query
          description: Values of the `fiber` group in `GET /yarns/filters`.
          x-oapi-codegen-extra-tags: { validate: 'omitempty,max=50' }
          schema: { type: array, maxItems: 50, items: { type: string, maxLength: 100 } }
        - name: company
          in: query
          description: Values from `GET /yarns/companies`.
          x-oapi-codegen-extra-tags: { validate: 'omitempty,max=20,dive,max=100' }
          schema:
            {
              type: array,
              maxItems: 20,
              items: { type: string, maxLength: 100, pattern: '^[A-Za-z0-9_][A-Za-z0-9_-]*$' },
            }
        - name: sort
          in: query
          description: Defaults to `best`, which is `mostProjects` if `query` is empty.
          schema: { $ref: '#/components/schemas/YarnSort' }
        - name: cursor
          in: query
          description: The previous page's `nextCursor`.
          schema: { type: string, maxLength: 20 }
      responses:
        '200':
          description: One page of yarns.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/YarnPage' }
        default: { $ref: './common.yaml#/components/responses/Error' }

  /yarns/filters:
    get:
      operationId: getYarnFilters
      x-cacheable: true
      tags: [catalog]
      security: [{ bearerAuth: [] }]
      summary: List the yarn filter groups `weight` and `fiber`.
      responses:
        '200':
          description: The filter groups.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FilterGroupList' }
        default: { $ref: './common.yaml#/components/responses/Error' }

  /yarns/companies:
    get:
      operationId: searchYarnCompanies
      tags: [catalog]
      security: [{ bearerAuth: [] }]
      summary: Search the values of the yarn filter `company`.
      parameters:
        - name: query
          in: query
          x-oapi-codegen-extra-tags: { validate: 'omitempty,max=200' }
          schema: { type: string, maxLength: 200 }
      responses:
        '200':
          description: The 20 best matches.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/YarnCompanyList' }
        default: { $ref: './common.yaml#/components/responses/Error' }

  /yarns/{yarnId}:
    get:
      operationId: getYarn
      x-cacheable: true
      tags: [catalog]
      security: [{ bearerAuth: [] }]
      summary: Get a yarn.
      parameters:
        - name: yarnId
          in: path
          required: true
          schema: { type: integer, format: int64, minimum: 1 }
      responses:
        '200':
          description: The yarn.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/YarnDetail' }
        default: { $ref: './common.yaml#/components/responses/Error' }

  /stash:
    get:
      operationId: listStash
      tags: [catalog]
      security: [{ bearerAuth: [] }]
      summary: List the member's whole stash, without used-up and sold yarn.
      responses:
        '200':
          description: The stash.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StashList' }
        default: { $ref: './common.yaml#/components/responses/Error' }

  /stash/details:
    get:
      operationId: listStashDetails
      tags: [catalog]
      security: [{ bearerAuth: [] }]
      summary: Get several stash entries with their unallocated remainder.
      parameters:
        - name: id
          in: query
          required: true
          x-oapi-codegen-extra-tags: { validate: 'min=1,max=20' }
          schema:
            type: array
            minItems: 1
            maxItems: 20
            items: { type: integer, format: int64, minimum: 1 }
      responses:
        '200':
          description: The entries in request order, without deleted, used-up and sold ones.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StashDetailList' }
        default: { $ref: './common.yaml#/components/responses/Error' }

  /stash/{stashEntryId}:
    get:
      operationId: getStashEntry
      tags: [catalog]
      security: [{ bearerAuth: [] }]
      summary: Get a stash entry with its unallocated remainder. Used-up and sold yarn is not found.
      parameters:
        - name: stashEntryId
          in: path
          required: true
          schema: { type: integer, format: int64, minimum: 1 }
      responses:
        '200':
          description: The stash entry.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StashDetail' }
        default: { $ref: './common.yaml#/components/responses/Error' }

components:
  schemas:
    PatternSort:
      type: string
      enum: [best, popularNow, mostPopular, mostProjects, mostFavorites, newest, rating]
    YarnSort:
      type: string
      enum: [best, mostProjects, rating]
    FilterOption:
      type: object
      required: [value, label]
      properties:
        value: { type: string }
        label: { type: string }
        children:
          {
            type: array,
            items: { $ref: '#/components/schemas/FilterOption' },
            description: 'Only in the category tree.',
          }
    FilterGroup:
      type: object
      required: [key, label, featured, options]
      properties:
        key: { type: string, description: 'The name of the search parameter.' }
        label: { type: string }
        featured:
          {
            type: array,
            items: { $ref: '#/components/schemas/FilterOption' },
            description: 'The options to show first, without children.',
          }
        options:
          {
            type: array,
            items: { $ref: '#/components/schemas/FilterOption' },
            description: 'Every option, including the featured ones.',
          }
    FilterGroupList:
      type: object
      required: [groups]
      properties:
        groups: { type: array, items: { $ref: '#/components/schemas/FilterGroup' } }
    YarnWeight:
      type: object
      description: Two weights match if their `values` intersect.
      required: [label, values]
      properties:
        label: { type: string, description: 'Such as `DK`, `DK / Sport` or `Any gauge`.' }
        values:
          {
            type: array,
            items: { type: string },
            description: 'Weight filter values. A double name has two, and `Any gauge` has all.',
          }
    Price:
      type: object
      required: [amount, currency]
      properties:
        amount: { type: number, format: double }
        currency: { type: string, description: 'ISO 4217 code.' }
    PatternSize:
      type: object
      required: [label, yards]
      properties:
        label: { type: string }
        yards: { type: integer, description: 'The total over all yarns and colors.' }
    PatternSummary:
      type: object
      description: The required yardage of a size is its figure in `sizes`, else `maxYards`, else `minYards`.
      required:
        [
          id,
          name,
          designerName,
          craft,
          category,
          weight,
          isFree,
          price,
          minYards,
          maxYards,
          sizes,
          rating,
          projectCount,
          thumbUrl,
          photoUrl,
        ]
      properties:
        id: { type: integer, format: int64 }
        name: { type: string }
        designerName: { type: string, nullable: true }
        craft: { type: string, description: 'A label, such as `Knitting` or `Machine Knitting`.' }
        category: { type: string, nullable: true, description: 'A singular label, such as `Hat`.' }
        weight: { allOf: [{ $ref: '#/components/schemas/YarnWeight' }], nullable: true }
        isFree: { type: boolean }
        price:
          {
            allOf: [{ $ref: '#/components/schemas/Price' }],
            nullable: true,
            description: 'Null if the pattern is free or the price is unknown.',
          }
        minYards: { type: integer, nullable: true }
        maxYards:
          { type: integer, nullable: true, description: 'Null if the pattern has one figure.' }
        sizes:
          {
            type: array,
            items: { $ref: '#/components/schemas/PatternSize' },
            description: 'Parsed from the notes, smallest first; empty if in doubt.',
          }
        rating: { type: number, format: double, nullable: true, description: 'From 1 to 5.' }
        projectCount: { type: integer }
        thumbUrl:
          { type: string, nullable: true, description: '500 px on the long edge, for a list row.' }
        photoUrl:
          {
            type: string,
            nullable: true,
            description: '640 px on the long edge, for a grid cell and the first photo of the detail.',
          }
    PatternPage:
      type: object
      required: [items, total, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/PatternSummary' } }
        total:
          {
            type: integer,
            nullable: true,
            description: 'Null in a search with `yardage`. Ravelry caps it at 100,000.',
          }
        nextCursor: { type: string, nullable: true }
    Gauge:
      type: object
      required: [stitches, rows, inches, stitchPattern]
      properties:
        stitches: { type: number, format: double }
        rows: { type: number, format: double, nullable: true }
        inches:
          { type: integer, description: 'The length over which `stitches` and `rows` are counted.' }
        stitchPattern: { type: string, nullable: true }
    NeedleSize:
      type: object
      required: [label, isHook]
      properties:
        label: { type: string, description: 'Such as `US 6 · 4 mm` or `4 mm (G)`.' }
        isHook: { type: boolean }
    SuggestedYarn:
      type: object
      required: [yarnId, name, companyName, weight, yardsPerSkein, thumbUrl]
      properties:
        yarnId:
          {
            type: integer,
            format: int64,
            nullable: true,
            description: 'Null if the yarn is not in the yarn database.',
          }
        name: { type: string }
        companyName: { type: string, nullable: true }
        weight: { allOf: [{ $ref: '#/components/schemas/YarnWeight' }], nullable: true }
        yardsPerSkein: { type: integer, nullable: true }
        thumbUrl: { type: string, nullable: true }
    SuggestedYarnList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/SuggestedYarn' } }
    PatternDetail:
      type: object
      required:
        [
          summary,
          ravelryUrl,
          photos,
          notes,
          ratingCount,
          difficulty,
          favoriteCount,
          gauge,
          needles,
          sizesText,
          languages,
          suggestedYarns,
          hasMultipleYarns,
          hasDownload,
        ]
      properties:
        summary: { $ref: '#/components/schemas/PatternSummary' }
        ravelryUrl: { type: string }
        photos: { type: array, items: { $ref: './common.yaml#/components/schemas/Photo' } }
        notes: { type: string, description: 'Markdown; can be empty.' }
        ratingCount: { type: integer }
        difficulty: { type: number, format: double, nullable: true, description: 'From 1 to 10.' }
        favoriteCount: { type: integer }
        gauge: { allOf: [{ $ref: '#/components/schemas/Gauge' }], nullable: true }
        needles: { type: array, items: { $ref: '#/components/schemas/NeedleSize' } }
        sizesText: { type: string, nullable: true, description: "The designer's own text." }
        languages: { type: array, items: { type: string } }
        suggestedYarns:
          {
            type: array,
            items: { $ref: '#/components/schemas/SuggestedYarn' },
            description: '`yardsPerSkein` and `thumbUrl` are null here; `GET /patterns/{patternId}/yarns` resolves them.',
          }
        hasMultipleYarns:
          {
            type: boolean,
            description: 'Several yarns or colors are listed, so the yardage is their total.',
          }
        hasDownload:
          {
            type: boolean,
            description: 'A download exists on Ravelry or elsewhere, whether or not the member may get it.',
          }
    LargePhoto:
      type: object
      required: [url]
      properties:
        url: { type: string }
    YarnSummary:
      type: object
      required:
        [
          id,
          name,
          companyName,
          weight,
          yardsPerSkein,
          gramsPerSkein,
          rating,
          isDiscontinued,
          thumbUrl,
        ]
      properties:
        id: { type: integer, format: int64 }
        name: { type: string }
        companyName: { type: string, nullable: true }
        weight: { allOf: [{ $ref: '#/components/schemas/YarnWeight' }], nullable: true }
        yardsPerSkein: { type: integer, nullable: true }
        gramsPerSkein: { type: integer, nullable: true }
        rating: { type: number, format: double, nullable: true, description: 'From 1 to 5.' }
        isDiscontinued: { type: boolean }
        thumbUrl: { type: string, nullable: true, description: '500 px on the long edge.' }
    YarnPage:
      type: object
      required: [items, total, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/YarnSummary' } }
        total: { type: integer, description: 'Ravelry caps it at 100,000.' }
        nextCursor: { type: string, nullable: true }
    YarnFiber:
      type: object
      required: [name, percentage]
      properties:
        name: { type: string }
        percentage: { type: integer, nullable: true }
    YarnDetail:
      type: object
      required:
        [
          summary,
          ravelryUrl,
          photos,
          fibers,
          ratingCount,
          texture,
          isMachineWashable,
          gauge,
          needles,
          hooks,
          attributes,
        ]
      properties:
        summary: { $ref: '#/components/schemas/YarnSummary' }
        ravelryUrl: { type: string }
        photos: { type: array, items: { $ref: './common.yaml#/components/schemas/Photo' } }
        fibers:
          {
            type: array,
            items: { $ref: '#/components/schemas/YarnFiber' },
            description: 'Largest percentage first.',
          }
        ratingCount: { type: integer }
        texture: { type: string, nullable: true }
        isMachineWashable: { type: boolean, nullable: true }
        gauge: { type: string, nullable: true, description: 'Such as `22–24 sts = 4 in`.' }
        needles: { type: string, nullable: true, description: 'Such as `3.5–4 mm`.' }
        hooks: { type: string, nullable: true }
        attributes: { type: array, items: { type: string }, description: 'Such as `Superwash`.' }
    YarnCompany:
      type: object
      required: [value, label, yarnCount]
      properties:
        value: { type: string }
        label: { type: string }
        yarnCount: { type: integer }
    YarnCompanyList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/YarnCompany' } }
    StashEntry:
      type: object
      description: A quantity that Ravelry does not give is null.
      required:
        [id, yarnId, name, companyName, colorway, weight, skeins, totalYards, thumbUrl, addedAt]
      properties:
        id: { type: integer, format: int64 }
        yarnId: { type: integer, format: int64, nullable: true }
        name: { type: string }
        companyName: { type: string, nullable: true }
        colorway: { type: string, nullable: true }
        weight: { allOf: [{ $ref: '#/components/schemas/YarnWeight' }], nullable: true }
        skeins: { type: number, format: double, nullable: true }
        totalYards:
          { type: integer, nullable: true, description: 'Includes yarn allocated to projects.' }
        thumbUrl: { type: string, nullable: true, description: '320 px on the long edge.' }
        addedAt: { type: string, format: date-time, nullable: true }
    StashList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/StashEntry' } }
    StashDetail:
      type: object
      required:
        [
          entry,
          availableYards,
          isAllocated,
          yardsPerSkein,
          photos,
          fibers,
          dyeLot,
          location,
          tags,
          notes,
          ravelryUrl,
        ]
      properties:
        entry: { $ref: '#/components/schemas/StashEntry' }
        availableYards:
          {
            type: integer,
            nullable: true,
            description: 'The yardage not allocated to a project; null if unknown.',
          }
        isAllocated: { type: boolean, description: 'A project uses some of this yarn.' }
        yardsPerSkein: { type: integer, nullable: true }
        photos: { type: array, items: { $ref: './common.yaml#/components/schemas/Photo' } }
        fibers: { type: array, items: { $ref: '#/components/schemas/YarnFiber' } }
        dyeLot: { type: string, nullable: true }
        location: { type: string, nullable: true }
        tags: { type: array, items: { type: string } }
        notes: { type: string, description: 'Markdown; can be empty.' }
        ravelryUrl: { type: string }
    StashDetailList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/StashDetail' } }
