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
            fuel:
              $ref: "#/components/schemas/Fuel"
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
    NoticeReason:
      type: string
      enum:
        - blocking
        - lightsOn
        - windowOpen
        - alarm
        - towing
        - damage
    QrCardList:
      type: object
      properties:
        cards:
          type: array
          items:
            $ref: "#/components/schemas/QrCard"
      required:
        - cards
    QrCard:
      type: object
      properties:
        vehicleId:
          type: string
          format: uuid
          description: The app's random id of the vehicle.
        url:
          type: string
          description: The address that the QR code holds.
        isActive:
          type: boolean
      required:
        - vehicleId
        - url
        - isActive
    NoticeFeed:
      type: object
      properties:
        qrNotices:
          type: array
          items:
            $ref: "#/components/schemas/QrNotice"
        news:
          type: array
          items:
            $ref: "#/components/schemas/NewsItem"
          description: Published in the last 30 days.
        hasMore:
          type: boolean
          description: True when a list fills a page, so that another request may return
            more.
      required:
        - qrNotices
        - news
        - hasMore
    QrNotice:
      type: object
      properties:
        id:
          type: string
          format: uuid
        vehicleId:
          type: string
          format: uuid
        reason:
          $ref: "#/components/schemas/NoticeReason"
        sentAt:
          type: string
          format: date-time
      required:
        - id
        - vehicleId
        - reason
        - sentAt
    NewsItem:
      type: object
      properties:
        id:
          type: string
          format: uuid
        texts:
          type: object
          properties:
            ka:
              $ref: "#/components/schemas/NewsText"
            en:
              $ref: "#/components/schemas/NewsText"
            ru:
              $ref: "#/components/schemas/NewsText"
          required:
            - ka
            - en
            - ru
          additionalProperties: false
        publishedAt:
          type: string
          format: date-time
      required:
        - id
        - texts
        - publishedAt
    NewsText:
      type: object
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 80
        body:
          type: string
          minLength: 1
          maxLength: 600
      required:
        - title
        - body
      additionalProperties: false
    AuctionRecords:
      type: array
      items:
        $ref: "#/components/schemas/AuctionRecord"
    AuctionRecord:
      type: object
      properties:
        saleDate:
          type: string
          format: date
        auction:
          type: string
        primaryDamage:
          type:
            - string
            - "null"
          description: In the auction's own words, such as FRONT END.
        secondaryDamage:
          type:
            - string
            - "null"
        odometerMiles:
          type:
            - integer
            - "null"
        title:
          type:
            - string
            - "null"
        priceUsd:
          type:
            - integer
            - "null"
      required:
        - saleDate
        - auction
        - primaryDamage
        - secondaryDamage
        - odometerMiles
        - title
        - priceUsd
    PriceIndex:
      type: array
      items:
        $ref: "#/components/schemas/IndexPoint"
      minItems: 1
    IndexPoint:
      type: object
      properties:
        month:
          type: string
          pattern: ^\d{4}-(0[1-9]|1[0-2])$
        value:
          type: number
          exclusiveMinimum: 0
          description: December 2010 = 100.
      required:
        - month
        - value
    LocalModels:
      type: array
      items:
        $ref: "#/components/schemas/LocalModel"
    LocalModel:
      type: object
      properties:
        make:
          type: string
        model:
          type: string
        years:
          type: array
          items:
            type: object
            properties:
              year:
                type: integer
              medianGel:
                type: integer
              listingCount:
                type: integer
            required:
              - year
              - medianGel
              - listingCount
          minItems: 1
          description: Newest first.
      required:
        - make
        - model
        - years
    AuctionModels:
      type: array
      items:
        $ref: "#/components/schemas/AuctionModel"
    AuctionModel:
      type: object
      properties:
        make:
          type: string
        model:
          type: string
        variants:
          type: array
          items:
            type: object
            properties:
              year:
                type: integer
              engineCc:
                type: integer
              fuel:
                $ref: "#/components/schemas/Fuel"
              typicalBidUsd:
                type:
                  - integer
                  - "null"
                description: The median of recent sales. Null when there are too few.
              saleCount:
                type: integer
                description: The sales behind typicalBidUsd, or 0.
              localMedianGel:
                type:
                  - integer
                  - "null"
            required:
              - year
              - engineCc
              - fuel
              - typicalBidUsd
              - saleCount
              - localMedianGel
          description: Newest first.
      required:
        - make
        - model
        - variants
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
          description: The database is unavailable.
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
        "503":
          description: The database is unavailable.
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
        "503":
          description: The database is unavailable.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ApiError"
  /valuation:
    get:
      operationId: getValuation
      summary: Values one vehicle as the median of matching listings
      description: With fuel, an electric vehicle matches only electric listings, and
        any other vehicle none of them.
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
            description: Without it or at 0, any engine size matches. Ignored with
              fuel=electric.
          required: false
          description: Without it or at 0, any engine size matches. Ignored with
            fuel=electric.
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
        "503":
          description: The database is unavailable.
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
        "503":
          description: The database is unavailable.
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
  /map-packs/{buildId}/{fileName}/chunks/{chunkIndex}:
    get:
      operationId: getMapPackChunk
      summary: Returns one chunk of a file that has chunkGzipBytes in the manifest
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
            pattern: ^\d{1,6}$
          required: true
          name: chunkIndex
          in: path
      responses:
        "200":
          description: "The chunk, always with Content-Encoding: gzip."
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
          description: The chunk is not published in compressed form.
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
  /qr/{token}:
    get:
      operationId: getNoticeForm
      summary: Serves the page that a passer-by opens
      security: []
      parameters:
        - schema:
            type: string
            pattern: ^[\w-]{21}$
          required: true
          name: token
          in: path
        - schema:
            type: string
            enum:
              - ka
              - en
              - ru
            description: Overrides the Accept-Language header.
          required: false
          description: Overrides the Accept-Language header.
          name: lang
          in: query
      responses:
        "200":
          description: The form.
          content:
            text/html:
              schema:
                type: string
        "404":
          description: The card is paused, replaced, deleted or unknown. The page does not
            say which.
          content:
            text/html:
              schema:
                type: string
        "429":
          description: The card has received 3 notices in the last hour.
          headers:
            Retry-After:
              schema:
                type: integer
                description: Seconds until the card accepts a notice.
              required: true
              description: Seconds until the card accepts a notice.
          content:
            text/html:
              schema:
                type: string
        "500":
          description: The server failed.
          content:
            text/html:
              schema:
                type: string
        "503":
          description: The database is unavailable.
          content:
            text/html:
              schema:
                type: string
  /qr/{token}/notice:
    post:
      operationId: sendNotice
      summary: Sends a preset notice to a card's owner
      security: []
      parameters:
        - schema:
            type: string
            pattern: ^[\w-]{21}$
          required: true
          name: token
          in: path
        - schema:
            type: string
            enum:
              - ka
              - en
              - ru
            description: Overrides the Accept-Language header.
          required: false
          description: Overrides the Accept-Language header.
          name: lang
          in: query
      requestBody:
        required: true
        content:
          application/x-www-form-urlencoded:
            schema:
              type: object
              properties:
                reason:
                  $ref: "#/components/schemas/NoticeReason"
                submissionId:
                  type: string
                  format: uuid
                  description: A repeat with the same submissionId and reason stores nothing.
              required:
                - reason
      responses:
        "303":
          description: The notice is stored. Location is the confirmation page.
        "400":
          description: The body is invalid. The page is the form.
          content:
            text/html:
              schema:
                type: string
        "404":
          description: The card is paused, replaced, deleted or unknown. The page does not
            say which.
          content:
            text/html:
              schema:
                type: string
        "429":
          description: The card has received 3 notices in the last hour.
          headers:
            Retry-After:
              schema:
                type: integer
                description: Seconds until the card accepts a notice.
              required: true
              description: Seconds until the card accepts a notice.
          content:
            text/html:
              schema:
                type: string
        "500":
          description: The server failed.
          content:
            text/html:
              schema:
                type: string
        "503":
          description: The database is unavailable.
          content:
            text/html:
              schema:
                type: string
  /qr/{token}/sent:
    get:
      operationId: getNoticeConfirmation
      summary: Serves the confirmation page, which a reload does not submit again
      security: []
      parameters:
        - schema:
            type: string
            pattern: ^[\w-]{21}$
          required: true
          name: token
          in: path
        - schema:
            type: string
            enum:
              - ka
              - en
              - ru
            description: Overrides the Accept-Language header.
          required: false
          description: Overrides the Accept-Language header.
          name: lang
          in: query
      responses:
        "200":
          description: The confirmation.
          content:
            text/html:
              schema:
                type: string
        "404":
          description: The card is paused, replaced, deleted or unknown. The page does not
            say which.
          content:
            text/html:
              schema:
                type: string
  /qr-cards:
    get:
      operationId: listQrCards
      summary: Lists this install's cards
      responses:
        "200":
          description: The cards.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/QrCardList"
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
        "503":
          description: The database is unavailable.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ApiError"
    post:
      operationId: createQrCard
      summary: Creates a card, or returns the one that this install has for the vehicle
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                vehicleId:
                  type: string
                  format: uuid
                  description: The app's random id of the vehicle.
              required:
                - vehicleId
      responses:
        "200":
          description: The card.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/QrCard"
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
        "503":
          description: The database is unavailable.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ApiError"
  /qr-cards/{vehicleId}:
    patch:
      operationId: updateQrCard
      summary: Pauses or resumes a card
      parameters:
        - schema:
            type: string
            format: uuid
            description: The app's random id of the vehicle.
          required: true
          description: The app's random id of the vehicle.
          name: vehicleId
          in: path
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                isActive:
                  type: boolean
              required:
                - isActive
      responses:
        "200":
          description: The card.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/QrCard"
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
        "404":
          description: This install has no card for the vehicle.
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
        "503":
          description: The database is unavailable.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ApiError"
    delete:
      operationId: deleteQrCard
      summary: Deletes a card and its notices
      parameters:
        - schema:
            type: string
            format: uuid
            description: The app's random id of the vehicle.
          required: true
          description: The app's random id of the vehicle.
          name: vehicleId
          in: path
      responses:
        "204":
          description: The card is deleted.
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
        "404":
          description: This install has no card for the vehicle.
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
        "503":
          description: The database is unavailable.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ApiError"
  /qr-cards/{vehicleId}/replacement:
    post:
      operationId: replaceQrCard
      summary: Gives a card a new address and activates it. The old address stops
        working
      parameters:
        - schema:
            type: string
            format: uuid
            description: The app's random id of the vehicle.
          required: true
          description: The app's random id of the vehicle.
          name: vehicleId
          in: path
      responses:
        "200":
          description: The card.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/QrCard"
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
        "404":
          description: This install has no card for the vehicle.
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
        "503":
          description: The database is unavailable.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ApiError"
  /notices:
    get:
      operationId: getNotices
      summary: Lists the notices of this install's cards and the news, oldest first
      parameters:
        - schema:
            type: string
            format: uuid
            description: The last id received. Without it, or if the server does not know
              it, the list starts from the beginning.
          required: false
          description: The last id received. Without it, or if the server does not know
            it, the list starts from the beginning.
          name: afterQrNoticeId
          in: query
        - schema:
            type: string
            format: uuid
            description: The last id received. Without it, or if the server does not know
              it, the list starts from the beginning.
          required: false
          description: The last id received. Without it, or if the server does not know
            it, the list starts from the beginning.
          name: afterNewsId
          in: query
        - schema:
            type: integer
            minimum: 0
            maximum: 25
            description: If there is nothing new, the response waits up to this long for a
              QR notice.
          required: false
          description: If there is nothing new, the response waits up to this long for a
            QR notice.
          name: waitSeconds
          in: query
      responses:
        "200":
          description: One page of each list.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/NoticeFeed"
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
        "503":
          description: The database is unavailable.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ApiError"
  /auction/{vin}:
    get:
      operationId: getAuctionRecords
      summary: Lists the known auction sales of a vehicle
      parameters:
        - schema:
            type: string
            pattern: ^[A-HJ-NPR-Z\d]{17}$
          required: true
          name: vin
          in: path
      responses:
        "200":
          description: "Newest first. Incomplete: an empty list does not mean no damage."
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/AuctionRecords"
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
        "503":
          description: The database is unavailable.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ApiError"
  /index:
    get:
      operationId: getPriceIndex
      summary: Returns Geostat's used-car price index
      responses:
        "200":
          description: Every month from January 2011, oldest first.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PriceIndex"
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
        "503":
          description: The database is unavailable.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ApiError"
  /wallet/local:
    get:
      operationId: getLocalModels
      summary: Lists the models and years whose median price fits a budget
      parameters:
        - schema:
            type: integer
            minimum: 1
            maximum: 100000000
          required: true
          name: budgetGel
          in: query
      responses:
        "200":
          description: Those with the most listings near the budget first.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/LocalModels"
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
        "503":
          description: The database is unavailable.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ApiError"
  /wallet/auction:
    get:
      operationId: getAuctionModels
      summary: Lists candidates for import from a US auction
      parameters:
        - schema:
            type: integer
            minimum: 1
            maximum: 100000000
          required: true
          name: budgetGel
          in: query
        - schema:
            type: integer
            minimum: 1
            maximum: 100000000
          required: true
          name: maxBidUsd
          in: query
        - schema:
            type: integer
            minimum: 1900
            maximum: 2100
          required: true
          name: yearFrom
          in: query
      responses:
        "200":
          description: The app computes landed costs and keeps those that fit.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/AuctionModels"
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
        "503":
          description: The database is unavailable.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ApiError"
webhooks: {}
