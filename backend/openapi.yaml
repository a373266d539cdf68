# Generated from src/schemas by `npm run generate:openapi`. Do not edit.
openapi: 3.1.0
info:
  title: Car Value Navigator API
  version: 1.0.0
security:
  - installId: []
components:
  securitySchemes:
    installId:
      type: http
      scheme: bearer
      description: "The InstallId: a random UUID that the app generates on first launch."
  schemas:
    Health:
      type: object
      properties:
        status:
          type: string
          enum:
            - ok
      required:
        - status
    ApiError:
      type: object
      properties:
        error:
          type: object
          properties:
            code:
              type: string
              enum:
                - invalid_request
                - unauthorized
                - not_found
                - payload_too_large
                - rate_limited
                - internal_error
                - service_unavailable
            message:
              type: string
              description: Technical English for developers. Not for display.
          required:
            - code
            - message
      required:
        - error
    ListingPage:
      type: object
      properties:
        listings:
          type: array
          items:
            $ref: "#/components/schemas/Listing"
        nextCursor:
          type:
            - string
            - "null"
      required:
        - listings
        - nextCursor
    Listing:
      type: object
      properties:
        id:
          type: string
        make:
          type: string
        model:
          type: string
        year:
          type: integer
        engineCc:
          type: integer
          description: 0 for an electric car or an unknown engine size.
        priceGel:
          type: number
        mileageKm:
          type:
            - integer
            - "null"
        postedAt:
          type: string
          format: date-time
          description: The time of the first import when the source gives none.
        url:
          type:
            - string
            - "null"
          description: An http or https address.
        fuel:
          type:
            - string
            - "null"
          enum:
            - petrol
            - diesel
            - hybrid
            - electric
            - lpg
            - cng
            - null
        customsCleared:
          type:
            - boolean
            - "null"
        steeringSide:
          type:
            - string
            - "null"
          enum:
            - left
            - right
            - null
      required:
        - id
        - make
        - model
        - year
        - engineCc
        - priceGel
        - mileageKm
        - postedAt
        - url
        - fuel
        - customsCleared
        - steeringSide
    Fuel:
      type: string
      enum:
        - petrol
        - diesel
        - hybrid
        - electric
        - lpg
        - cng
    SteeringSide:
      type: string
      enum:
        - left
        - right
    ListingSort:
      type: string
      enum:
        - newest
        - priceAsc
        - priceDesc
        - yearDesc
        - mileageAsc
      default: newest
    ListingSummary:
      type: object
      properties:
        listingCount:
          type: integer
          minimum: 0
        medianGel:
          type:
            - number
            - "null"
          description: Null when fewer than 3 listings match.
        histogram:
          type:
            - object
            - "null"
          properties:
            fromGel:
              type: number
            toGel:
              type: number
            counts:
              type: array
              items:
                type: integer
                minimum: 0
          required:
            - fromGel
            - toGel
            - counts
          description: 11 bins of equal width. The end bins include the outliers. Null
            when fewer than 3 listings match.
      required:
        - listingCount
        - medianGel
        - histogram
    Valuation:
      type: object
      properties:
        medianGel:
          type:
            - number
            - "null"
          description: Null when fewer than 3 listings match.
        listingCount:
          type: integer
          minimum: 0
        computedAt:
          type: string
          format: date-time
        lowerQuartileGel:
          type:
            - number
            - "null"
        upperQuartileGel:
          type:
            - number
            - "null"
        priceSampleGel:
          type: array
          items:
            type: number
          description: Ascending. Every price up to 24, then 24 evenly spaced ranks.
        dataUpdatedAt:
          type:
            - string
            - "null"
          format: date-time
          description: The last successful import. Null before the first.
        isDataStale:
          type: boolean
          description: True when no import has succeeded in the last 3 days.
        filters:
          type: object
          properties:
            yearFrom:
              type: integer
            yearTo:
              type: integer
            ccFrom:
              type:
                - integer
                - "null"
            ccTo:
              type:
                - integer
                - "null"
          required:
            - yearFrom
            - yearTo
            - ccFrom
            - ccTo
          description: With make, model and customsCleared=true, these select the same
            listings from /listings.
      required:
        - medianGel
        - listingCount
        - computedAt
        - lowerQuartileGel
        - upperQuartileGel
        - priceSampleGel
        - dataUpdatedAt
        - isDataStale
        - filters
    ValuationBatch:
      type: object
      properties:
        valuations:
          type: array
          items:
            $ref: "#/components/schemas/Valuation"
      required:
        - valuations
    ValuationBatchRequest:
      type: object
      properties:
        vehicles:
          type: array
          items:
            $ref: "#/components/schemas/ValuationVehicle"
          maxItems: 100
      required:
        - vehicles
    ValuationVehicle:
      type: object
      properties:
        make:
          type: string
          minLength: 1
          maxLength: 80
        model:
          type: string
          minLength: 1
          maxLength: 80
        year:
          type: integer
          minimum: 1900
          maximum: 2100
        cc:
          type: integer
          minimum: 0
          maximum: 20000
        fuel:
          $ref: "#/components/schemas/Fuel"
      required:
        - make
        - model
        - year
    MapPackManifest:
      type: object
      additionalProperties: {}
      description: Written by the map builder. Its formatVersion determines the other
        fields.
  parameters: {}
paths:
  /health:
    get:
      operationId: getHealth
      summary: Reports whether this instance can reach the database
      security: []
      responses:
        "200":
          description: The instance is ready.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Health"
        "429":
          description: A rate limit is exceeded. See the Retry-After header.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ApiError"
        "503":
          description: The database is unreachable.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ApiError"
  /listings:
    get:
      operationId: getListings
      summary: Searches current listings
      parameters:
        - schema:
            type: string
            minLength: 1
            maxLength: 80
          required: false
          name: make
          in: query
        - schema:
            type: string
            minLength: 1
            maxLength: 80
          required: false
          name: model
          in: query
        - schema:
            type: number
            minimum: 0
            description: Inclusive.
          required: false
          description: Inclusive.
          name: yearFrom
          in: query
        - schema:
            type: number
            minimum: 0
            description: Inclusive.
          required: false
          description: Inclusive.
          name: yearTo
          in: query
        - schema:
            type: number
            minimum: 0
            description: Inclusive.
          required: false
          description: Inclusive.
          name: priceFrom
          in: query
        - schema:
            type: number
            minimum: 0
            description: Inclusive.
          required: false
          description: Inclusive.
          name: priceTo
          in: query
        - schema:
            type: number
            minimum: 0
            description: Inclusive.
          required: false
          description: Inclusive.
          name: ccFrom
          in: query
        - schema:
            type: number
            minimum: 0
            description: Inclusive.
          required: false
          description: Inclusive.
          name: ccTo
          in: query
        - schema:
            $ref: "#/components/schemas/Fuel"
          required: false
          name: fuel
          in: query
        - schema:
            type: boolean
            description: "true: not marked as awaiting customs. false: marked as awaiting
              customs."
          required: false
          description: "true: not marked as awaiting customs. false: marked as awaiting
            customs."
          name: customsCleared
          in: query
        - schema:
            $ref: "#/components/schemas/SteeringSide"
          required: false
          name: steeringSide
          in: query
        - schema:
            $ref: "#/components/schemas/ListingSort"
          required: false
          name: sort
          in: query
        - schema:
            type: string
            maxLength: 200
            description: nextCursor of the previous page with the same sort.
          required: false
          description: nextCursor of the previous page with the same sort.
          name: cursor
          in: query
        - schema:
            type: integer
            minimum: 1
            maximum: 100
            default: 30
          required: false
          name: limit
          in: query
      responses:
        "200":
          description: One page of listings.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ListingPage"
        "400":
          description: A parameter or the body is invalid.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ApiError"
        "401":
          description: The bearer token is missing or is not a UUID.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ApiError"
        "429":
          description: A rate limit is exceeded. See the Retry-After header.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ApiError"
        "500":
          description: The server failed.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ApiError"
  /listings/summary:
    get:
      operationId: getListingSummary
      summary: Summarises the prices of the listings that match a search
      parameters:
        - schema:
            type: string
            minLength: 1
            maxLength: 80
          required: false
          name: make
          in: query
        - schema:
            type: string
            minLength: 1
            maxLength: 80
          required: false
          name: model
          in: query
        - schema:
            type: number
            minimum: 0
            description: Inclusive.
          required: false
          description: Inclusive.
          name: yearFrom
          in: query
        - schema:
            type: number
            minimum: 0
            description: Inclusive.
          required: false
          description: Inclusive.
          name: yearTo
          in: query
        - schema:
            type: number
            minimum: 0
            description: Inclusive.
          required: false
          description: Inclusive.
          name: priceFrom
          in: query
        - schema:
            type: number
            minimum: 0
            description: Inclusive.
          required: false
          description: Inclusive.
          name: priceTo
          in: query
        - schema:
            type: number
            minimum: 0
            description: Inclusive.
          required: false
          description: Inclusive.
          name: ccFrom
          in: query
        - schema:
            type: number
            minimum: 0
            description: Inclusive.
          required: false
          description: Inclusive.
          name: ccTo
          in: query
        - schema:
            $ref: "#/components/schemas/Fuel"
          required: false
          name: fuel
          in: query
        - schema:
            type: boolean
            description: "true: not marked as awaiting customs. false: marked as awaiting
              customs."
          required: false
          description: "true: not marked as awaiting customs. false: marked as awaiting
            customs."
          name: customsCleared
          in: query
        - schema:
            $ref: "#/components/schemas/SteeringSide"
          required: false
          name: steeringSide
          in: query
      responses:
        "200":
          description: Count, median and histogram.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ListingSummary"
        "400":
          description: A parameter or the body is invalid.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ApiError"
        "401":
          description: The bearer token is missing or is not a UUID.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ApiError"
        "429":
          description: A rate limit is exceeded. See the Retry-After header.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ApiError"
        "500":
          description: The server failed.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ApiError"
  /valuation:
    get:
      operationId: getValuation
      summary: Values one vehicle as the median of matching listings
      parameters:
        - schema:
            type: string
            minLength: 1
            maxLength: 80
          required: true
          name: make
          in: query
        - schema:
            type: string
            minLength: 1
            maxLength: 80
          required: true
          name: model
          in: query
        - schema:
            type: integer
            minimum: 1900
            maximum: 2100
          required: true
          name: year
          in: query
        - schema:
            type: integer
            minimum: 0
            maximum: 20000
            description: Without it, at 0, or with fuel=electric, any engine matches.
          required: false
          description: Without it, at 0, or with fuel=electric, any engine matches.
          name: cc
          in: query
        - schema:
            $ref: "#/components/schemas/Fuel"
          required: false
          name: fuel
          in: query
      responses:
        "200":
          description: The valuation.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Valuation"
        "400":
          description: A parameter or the body is invalid.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ApiError"
        "401":
          description: The bearer token is missing or is not a UUID.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ApiError"
        "429":
          description: A rate limit is exceeded. See the Retry-After header.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ApiError"
        "500":
          description: The server failed.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ApiError"
  /valuation/batch:
    post:
      operationId: getValuationBatch
      summary: Values up to 100 vehicles
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ValuationBatchRequest"
      responses:
        "200":
          description: One valuation a vehicle, in request order.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ValuationBatch"
        "400":
          description: A parameter or the body is invalid.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ApiError"
        "401":
          description: The bearer token is missing or is not a UUID.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ApiError"
        "413":
          description: The body exceeds the size limit.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ApiError"
        "429":
          description: A rate limit is exceeded. See the Retry-After header.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ApiError"
        "500":
          description: The server failed.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ApiError"
  /map-packs/manifest.json:
    get:
      operationId: getMapPackManifest
      summary: Describes the published map packs
      security: []
      responses:
        "200":
          description: The manifest.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/MapPackManifest"
        "404":
          description: No map is published.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ApiError"
        "429":
          description: A rate limit is exceeded. See the Retry-After header.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ApiError"
  /map-packs/{buildId}/{fileName}:
    get:
      operationId: getMapPackFile
      summary: Returns a file that the manifest lists, or a byte range of it
      security: []
      parameters:
        - schema:
            type: string
            pattern: ^\w[\w-]*$
          required: true
          name: buildId
          in: path
        - schema:
            type: string
            pattern: ^\w[\w.@-]*$
          required: true
          name: fileName
          in: path
        - schema:
            type: string
            example: bytes=0-2097151
          required: false
          name: Range
          in: header
      responses:
        "200":
          description: The whole file.
          content:
            application/octet-stream:
              schema:
                type: string
                format: binary
        "206":
          description: The requested range.
          content:
            application/octet-stream:
              schema:
                type: string
                format: binary
        "400":
          description: A parameter or the body is invalid.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ApiError"
        "404":
          description: The build or the file is not published.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ApiError"
        "416":
          description: The range starts after the end of the file.
        "429":
          description: A rate limit is exceeded. See the Retry-After header.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ApiError"
webhooks: {}
