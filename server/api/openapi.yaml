openapi: 3.0.3
info:
  title: Porukam API
  version: 1.0.0
  description: |
    Amounts are whole roubles. The server enforces three extensions of each operation:

    - `x-roles` lists who may call it. A `guest` has a session token and has not signed up yet.
    - `x-requests-per-minute` limits it per user and server process.
    - `x-ignores-idempotency-key` marks an operation that is harmless to repeat, and runs again when repeated.

    Every mutating request of a signed-in user accepts an `Idempotency-Key` header of at most 100 characters.
    Every response carries the server's clock in `X-Server-Time`.
    The schemas `ServerEvents` and `ClientEvents` describe the Socket.IO events.
security:
  - sessionToken: []
paths:
  /healthz:
    get:
      operationId: checkHealth
      tags: [service]
      summary: Readiness of the database and the event relay
      x-roles: [public]
      security: []
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Health' }
        default: { $ref: '#/components/responses/Error' }
  /config:
    get:
      operationId: getServiceConfig
      tags: [service]
      summary: Settings that the app needs
      x-roles: [public]
      security: []
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ServiceConfig' }
        default: { $ref: '#/components/responses/Error' }
  /cities:
    get:
      operationId: listCities
      tags: [service]
      summary: The ten cities
      x-roles: [guest, passenger, driver]
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CityList' }
        default: { $ref: '#/components/responses/Error' }
  /auth/code:
    post:
      operationId: requestSignInCode
      tags: [account]
      summary: Send a sign-in code by SMS
      x-roles: [public]
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignInCodeRequest' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SignInCode' }
        default: { $ref: '#/components/responses/Error' }
  /auth/verify:
    post:
      operationId: verifySignInCode
      tags: [account]
      summary: Exchange the code for a session token
      x-roles: [public]
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/VerifyRequest' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Error' }
  /auth/sign-out:
    post:
      operationId: signOut
      tags: [account]
      summary: Revoke the session
      x-roles: [guest, passenger, driver]
      responses:
        '204':
          description: Done.
        default: { $ref: '#/components/responses/Error' }
  /me:
    post:
      operationId: signUp
      tags: [account]
      summary: Create the user of this session
      x-roles: [guest, passenger, driver]
      x-requests-per-minute: 20
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignUpRequest' }
      responses:
        '201':
          description: Created.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Error' }
    get:
      operationId: getUser
      tags: [account]
      summary: The signed-in user; 403 `sign_up_required` before sign-up
      x-roles: [guest, passenger, driver]
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateUser
      tags: [account]
      summary: Change name, role, city or language
      x-roles: [passenger, driver]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UserUpdate' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteUser
      tags: [account]
      summary: Delete the account
      x-roles: [passenger, driver]
      responses:
        '204':
          description: Done.
        default: { $ref: '#/components/responses/Error' }
  /me/deletion-preview:
    get:
      operationId: previewDeletion
      tags: [account]
      summary: What deletion forfeits
      x-roles: [passenger, driver]
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DeletionPreview' }
        default: { $ref: '#/components/responses/Error' }
  /places/search:
    get:
      operationId: searchPlaces
      tags: [places]
      summary: Search as you type
      x-roles: [passenger, driver]
      x-requests-per-minute: 300
      parameters:
        - name: cityId
          in: query
          required: true
          schema: { type: string, minLength: 1, maxLength: 40 }
        - name: query
          in: query
          required: true
          schema: { type: string, maxLength: 200 }
        - name: lat
          in: query
          schema: { type: number, format: double, minimum: -90, maximum: 90 }
        - name: lon
          in: query
          schema: { type: number, format: double, minimum: -180, maximum: 180 }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PlaceResultList' }
        default: { $ref: '#/components/responses/Error' }
  /places/reverse:
    get:
      operationId: reverseGeocode
      tags: [places]
      summary: Label a point with the nearest address, POI, road or settlement; the coordinates stay as given
      x-roles: [passenger, driver]
      x-requests-per-minute: 300
      parameters:
        - name: cityId
          in: query
          required: true
          schema: { type: string, minLength: 1, maxLength: 40 }
        - name: lat
          in: query
          required: true
          schema: { type: number, format: double, minimum: -90, maximum: 90 }
        - name: lon
          in: query
          required: true
          schema: { type: number, format: double, minimum: -180, maximum: 180 }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PlaceResult' }
        default: { $ref: '#/components/responses/Error' }
  /places/hubs:
    get:
      operationId: listHubs
      tags: [places]
      summary: The city's stations and airport
      x-roles: [passenger, driver]
      parameters:
        - name: cityId
          in: query
          required: true
          schema: { type: string, minLength: 1, maxLength: 40 }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PlaceResultList' }
        default: { $ref: '#/components/responses/Error' }
  /places/recent:
    get:
      operationId: listRecentPlaces
      tags: [places]
      summary: Dropoffs of the latest orders in the current city, newest first
      x-roles: [passenger]
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RecentPlaceList' }
        default: { $ref: '#/components/responses/Error' }
  /places/saved:
    get:
      operationId: listSavedPlaces
      tags: [places]
      summary: Home and Work in the current city
      x-roles: [passenger]
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SavedPlaceList' }
        default: { $ref: '#/components/responses/Error' }
  /places/saved/{kind}:
    put:
      operationId: savePlace
      tags: [places]
      summary: Set Home or Work
      x-roles: [passenger]
      parameters:
        - name: kind
          in: path
          required: true
          schema: { $ref: '#/components/schemas/SavedPlaceKind' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Place' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SavedPlace' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteSavedPlace
      tags: [places]
      summary: Remove Home or Work
      x-roles: [passenger]
      parameters:
        - name: kind
          in: path
          required: true
          schema: { $ref: '#/components/schemas/SavedPlaceKind' }
      responses:
        '204':
          description: Done.
        default: { $ref: '#/components/responses/Error' }
  /drivers/nearby:
    get:
      operationId: listNearbyDrivers
      tags: [orders]
      summary: Anonymous cars around a pickup
      x-roles: [passenger]
      x-requests-per-minute: 120
      parameters:
        - name: lat
          in: query
          required: true
          schema: { type: number, format: double, minimum: -90, maximum: 90 }
        - name: lon
          in: query
          required: true
          schema: { type: number, format: double, minimum: -180, maximum: 180 }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NearbyDrivers' }
        default: { $ref: '#/components/responses/Error' }
  /quotes:
    post:
      operationId: createQuote
      tags: [orders]
      summary: Route, suggested fare and price limits
      x-roles: [passenger]
      x-requests-per-minute: 120
      x-ignores-idempotency-key: true
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/QuoteRequest' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Quote' }
        default: { $ref: '#/components/responses/Error' }
  /orders:
    post:
      operationId: createOrder
      tags: [orders]
      summary: Create an order and send it to the nearest drivers
      x-roles: [passenger]
      x-requests-per-minute: 10
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/OrderRequest' }
      responses:
        '201':
          description: Created.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Order' }
        default: { $ref: '#/components/responses/Error' }
    get:
      operationId: listOrders
      tags: [orders]
      summary: Finished orders of the current role, newest first
      x-roles: [passenger, driver]
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OrderPage' }
        default: { $ref: '#/components/responses/Error' }
  /orders/current:
    get:
      operationId: getCurrentOrder
      tags: [orders]
      summary: The active order
      x-roles: [passenger, driver]
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Order' }
        '204':
          description: There is no active order.
        default: { $ref: '#/components/responses/Error' }
  /orders/{id}:
    get:
      operationId: getOrder
      tags: [orders]
      summary: An order, for its passenger or assigned driver
      x-roles: [passenger, driver]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Order' }
        default: { $ref: '#/components/responses/Error' }
  /orders/{id}/driver-location:
    get:
      operationId: getDriverLocation
      tags: [orders]
      summary: The assigned driver's position during the trip
      x-roles: [passenger, driver]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DriverLocation' }
        '204':
          description: The order is not an active trip.
        default: { $ref: '#/components/responses/Error' }
  /orders/{id}/price:
    post:
      operationId: raisePrice
      tags: [orders]
      summary: Raise the price and send the order again
      x-roles: [passenger]
      x-requests-per-minute: 30
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PriceRequest' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Order' }
        default: { $ref: '#/components/responses/Error' }
  /orders/{id}/status:
    post:
      operationId: advanceTrip
      tags: [orders]
      summary: Move the trip to its next status
      x-roles: [driver]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/StatusRequest' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Order' }
        default: { $ref: '#/components/responses/Error' }
  /orders/{id}/cancel:
    post:
      operationId: cancelOrder
      tags: [orders]
      summary: Cancel before the trip starts
      x-roles: [passenger, driver]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: false
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CancelRequest' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Order' }
        default: { $ref: '#/components/responses/Error' }
  /orders/{id}/rating:
    post:
      operationId: rateOrder
      tags: [orders]
      summary: Rate the driver, once and within 24 hours
      x-roles: [passenger]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RatingRequest' }
      responses:
        '201':
          description: Created.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Rating' }
        default: { $ref: '#/components/responses/Error' }
  /orders/{id}/offers:
    get:
      operationId: listOffers
      tags: [offers]
      summary: Offers of every status, oldest first; a driver sees only their own
      x-roles: [passenger, driver]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OfferList' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createOffer
      tags: [offers]
      summary: Accept the passenger's price or counter it
      x-roles: [driver]
      x-requests-per-minute: 60
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/OfferRequest' }
      responses:
        '201':
          description: Created.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Offer' }
        default: { $ref: '#/components/responses/Error' }
  /offers/{id}/accept:
    post:
      operationId: acceptOffer
      tags: [offers]
      summary: Assign the order to the driver of this offer
      x-roles: [passenger]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Order' }
        default: { $ref: '#/components/responses/Error' }
  /offers/{id}/decline:
    post:
      operationId: declineOffer
      tags: [offers]
      summary: Decline an offer
      x-roles: [passenger]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '204':
          description: Done.
        default: { $ref: '#/components/responses/Error' }
  /offers/{id}/withdraw:
    post:
      operationId: withdrawOffer
      tags: [offers]
      summary: Withdraw an offer
      x-roles: [driver]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '204':
          description: Done.
        default: { $ref: '#/components/responses/Error' }
  /driver/profile:
    get:
      operationId: getDriverProfile
      tags: [driver]
      summary: The car, the approval status and the rating; 404 before onboarding
      x-roles: [driver]
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DriverProfile' }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: saveDriverProfile
      tags: [driver]
      summary: Submit or change the application
      x-roles: [driver]
      x-requests-per-minute: 20
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DriverProfileRequest' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DriverProfile' }
        default: { $ref: '#/components/responses/Error' }
  /driver/profile/licence-photo:
    put:
      operationId: uploadLicencePhoto
      tags: [driver]
      summary: Upload a JPEG or PNG of the licence, at most 5 MB
      x-roles: [driver]
      x-requests-per-minute: 10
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
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DriverProfile' }
        default: { $ref: '#/components/responses/Error' }
  /driver/presence:
    put:
      operationId: setPresence
      tags: [driver]
      summary: Go online or offline
      x-roles: [driver]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PresenceRequest' }
      responses:
        '204':
          description: Done.
        default: { $ref: '#/components/responses/Error' }
  /driver/position:
    post:
      operationId: reportPosition
      tags: [driver]
      summary: '`driver:ping` over HTTP, for the background task'
      x-roles: [driver]
      x-requests-per-minute: 120
      x-ignores-idempotency-key: true
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Position' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Shift' }
        default: { $ref: '#/components/responses/Error' }
  /driver/orders:
    get:
      operationId: listFeed
      tags: [driver]
      summary: Searching orders sent to this driver, oldest first
      x-roles: [driver]
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FeedItemList' }
        default: { $ref: '#/components/responses/Error' }
  /driver/orders/{id}/route:
    get:
      operationId: getFeedItemRoute
      tags: [driver]
      summary: The route of a feed item
      x-roles: [driver]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Route' }
        default: { $ref: '#/components/responses/Error' }
  /driver/statistics:
    get:
      operationId: getDriverStatistics
      tags: [driver]
      summary: Rating, rides and earnings for 7 and 30 days
      x-roles: [driver]
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DriverStatistics' }
        default: { $ref: '#/components/responses/Error' }
  /cards:
    get:
      operationId: listCards
      tags: [payments]
      summary: Linked cards
      x-roles: [passenger, driver]
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PaymentCardList' }
        default: { $ref: '#/components/responses/Error' }
  /cards/{id}/default:
    post:
      operationId: setDefaultCard
      tags: [payments]
      summary: Make a card the default
      x-roles: [passenger, driver]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '204':
          description: Done.
        default: { $ref: '#/components/responses/Error' }
  /cards/{id}:
    delete:
      operationId: removeCard
      tags: [payments]
      summary: Remove a card
      x-roles: [passenger, driver]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '204':
          description: Done.
        default: { $ref: '#/components/responses/Error' }
  /card-sessions:
    post:
      operationId: createCardSession
      tags: [payments]
      summary: Start linking a card in the provider's form
      x-roles: [passenger, driver]
      x-requests-per-minute: 5
      x-ignores-idempotency-key: true
      responses:
        '201':
          description: Created.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CardSession' }
        default: { $ref: '#/components/responses/Error' }
  /card-sessions/{id}:
    get:
      operationId: getCardSession
      tags: [payments]
      summary: The outcome of linking
      x-roles: [passenger, driver]
      x-requests-per-minute: 120
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CardSession' }
        default: { $ref: '#/components/responses/Error' }
  /orders/unpaid:
    get:
      operationId: getUnpaidOrder
      tags: [payments]
      summary: The order whose payment is pending or due
      x-roles: [passenger]
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Order' }
        '204':
          description: Nothing is unpaid.
        default: { $ref: '#/components/responses/Error' }
  /orders/{id}/payment:
    post:
      operationId: payOrder
      tags: [payments]
      summary: Pay a due order by card, or switch it to cash
      x-roles: [passenger]
      x-requests-per-minute: 10
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PaymentRequest' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Order' }
        default: { $ref: '#/components/responses/Error' }
  /orders/{id}/non-payment-report:
    post:
      operationId: reportNonPayment
      tags: [payments]
      summary: Tell the operator that a ride switched to cash was not paid
      x-roles: [driver]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Order' }
        default: { $ref: '#/components/responses/Error' }
  /referrals:
    get:
      operationId: getReferrals
      tags: [referrals]
      summary: Code, balance and invited friends
      x-roles: [passenger, driver]
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Referrals' }
        default: { $ref: '#/components/responses/Error' }
  /referrals/validation:
    post:
      operationId: validateReferralCode
      tags: [referrals]
      summary: Check a code before sign-up
      x-roles: [guest, passenger, driver]
      x-requests-per-minute: 20
      x-ignores-idempotency-key: true
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReferralCodeRequest' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReferralCode' }
        default: { $ref: '#/components/responses/Error' }
  /bonuses:
    get:
      operationId: listBonusEntries
      tags: [referrals]
      summary: The bonus ledger, newest first
      x-roles: [passenger, driver]
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BonusEntryPage' }
        default: { $ref: '#/components/responses/Error' }
  /operator/session:
    post:
      operationId: signInOperator
      tags: [operator]
      summary: Sign in to the console
      x-roles: [public]
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/OperatorCredentials' }
      responses:
        '200':
          description: OK.
          headers:
            Set-Cookie:
              required: true
              schema: { type: string }
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Operator' }
        default: { $ref: '#/components/responses/Error' }
    get:
      operationId: getOperator
      tags: [operator]
      summary: The signed-in operator
      x-roles: [operator]
      security:
        - operatorCookie: []
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Operator' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: signOutOperator
      tags: [operator]
      summary: Sign out of the console
      x-roles: [operator]
      security:
        - operatorCookie: []
      responses:
        '204':
          description: Done.
          headers:
            Set-Cookie:
              required: true
              schema: { type: string }
        default: { $ref: '#/components/responses/Error' }
  /operator/counters:
    get:
      operationId: getOperatorCounters
      tags: [operator]
      summary: Sizes of the work queues
      x-roles: [operator]
      security:
        - operatorCookie: []
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OperatorCounters' }
        default: { $ref: '#/components/responses/Error' }
  /operator/overview:
    get:
      operationId: getOverview
      tags: [operator]
      summary: Figures per city and per day
      x-roles: [operator]
      security:
        - operatorCookie: []
      parameters:
        - name: cityId
          in: query
          schema: { type: string, minLength: 1, maxLength: 40 }
        - name: dayCount
          in: query
          schema: { type: integer, minimum: 1, maximum: 30, default: 7 }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Overview' }
        default: { $ref: '#/components/responses/Error' }
  /operator/drivers:
    get:
      operationId: listOperatorDrivers
      tags: [operator]
      summary: Search drivers by name, phone or plate
      x-roles: [operator]
      security:
        - operatorCookie: []
      parameters:
        - name: query
          in: query
          schema: { type: string, maxLength: 100 }
        - name: cityId
          in: query
          schema: { type: string, minLength: 1, maxLength: 40 }
        - name: filter
          in: query
          schema: { $ref: '#/components/schemas/DriverFilter' }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OperatorDriverPage' }
        default: { $ref: '#/components/responses/Error' }
  /operator/drivers/{id}:
    get:
      operationId: getOperatorDriver
      tags: [operator]
      summary: A driver
      x-roles: [operator]
      security:
        - operatorCookie: []
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OperatorDriverDetail' }
        default: { $ref: '#/components/responses/Error' }
  /operator/drivers/{id}/licence-photo:
    get:
      operationId: getLicencePhoto
      tags: [operator]
      summary: The licence photo
      x-roles: [operator]
      security:
        - operatorCookie: []
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: OK.
          content:
            image/*:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Error' }
  /operator/drivers/{id}/approve:
    post:
      operationId: approveDriver
      tags: [operator]
      summary: Approve an application
      x-roles: [operator]
      security:
        - operatorCookie: []
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ApprovalRequest' }
      responses:
        '204':
          description: Done.
        default: { $ref: '#/components/responses/Error' }
  /operator/drivers/{id}/reject:
    post:
      operationId: rejectDriver
      tags: [operator]
      summary: Reject an application
      x-roles: [operator]
      security:
        - operatorCookie: []
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RejectionRequest' }
      responses:
        '204':
          description: Done.
        default: { $ref: '#/components/responses/Error' }
  /operator/drivers/{id}/suspend:
    post:
      operationId: suspendDriver
      tags: [operator]
      summary: Suspend a driver
      x-roles: [operator]
      security:
        - operatorCookie: []
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReasonRequest' }
      responses:
        '204':
          description: Done.
        default: { $ref: '#/components/responses/Error' }
  /operator/drivers/{id}/reinstate:
    post:
      operationId: reinstateDriver
      tags: [operator]
      summary: Reinstate a driver
      x-roles: [operator]
      security:
        - operatorCookie: []
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReasonRequest' }
      responses:
        '204':
          description: Done.
        default: { $ref: '#/components/responses/Error' }
  /operator/drivers/{id}/payouts:
    post:
      operationId: recordPayout
      tags: [operator]
      summary: Record a bank transfer to a driver
      x-roles: [operator]
      security:
        - operatorCookie: []
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PayoutRequest' }
      responses:
        '204':
          description: Done.
        default: { $ref: '#/components/responses/Error' }
  /operator/ratings:
    get:
      operationId: listOperatorRatings
      tags: [operator]
      summary: Ratings, newest first
      x-roles: [operator]
      security:
        - operatorCookie: []
      parameters:
        - name: cityId
          in: query
          schema: { type: string, minLength: 1, maxLength: 40 }
        - name: stars
          in: query
          schema: { type: integer, minimum: 1, maximum: 5 }
        - name: driverId
          in: query
          schema: { type: string, format: uuid }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OperatorRatingPage' }
        default: { $ref: '#/components/responses/Error' }
  /operator/orders:
    get:
      operationId: listOperatorOrders
      tags: [operator]
      summary: Search orders by number or phone, newest first
      x-roles: [operator]
      security:
        - operatorCookie: []
      parameters:
        - name: query
          in: query
          schema: { type: string, maxLength: 100 }
        - name: cityId
          in: query
          schema: { type: string, minLength: 1, maxLength: 40 }
        - name: status
          in: query
          schema: { $ref: '#/components/schemas/OrderStatus' }
        - name: flag
          in: query
          schema: { $ref: '#/components/schemas/OrderFlag' }
        - name: driverId
          in: query
          schema: { type: string, format: uuid }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OperatorOrderPage' }
        default: { $ref: '#/components/responses/Error' }
  /operator/orders/{id}:
    get:
      operationId: getOperatorOrder
      tags: [operator]
      summary: An order with its timeline
      x-roles: [operator]
      security:
        - operatorCookie: []
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OperatorOrderDetail' }
        default: { $ref: '#/components/responses/Error' }
  /operator/orders/{id}/close:
    post:
      operationId: closeOrder
      tags: [operator]
      summary: Cancel an order in any active status
      x-roles: [operator]
      security:
        - operatorCookie: []
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReasonRequest' }
      responses:
        '204':
          description: Done.
        default: { $ref: '#/components/responses/Error' }
  /operator/payouts:
    get:
      operationId: listDriverBalances
      tags: [operator]
      summary: What the service owes each driver, largest first
      x-roles: [operator]
      security:
        - operatorCookie: []
      parameters:
        - name: cityId
          in: query
          schema: { type: string, minLength: 1, maxLength: 40 }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DriverBalancePage' }
        default: { $ref: '#/components/responses/Error' }
  /operator/payouts/export:
    get:
      operationId: exportDriverBalances
      tags: [operator]
      summary: The same report as CSV for a Russian-locale spreadsheet
      x-roles: [operator]
      security:
        - operatorCookie: []
      parameters:
        - name: cityId
          in: query
          schema: { type: string, minLength: 1, maxLength: 40 }
        - name: language
          in: query
          schema: { $ref: '#/components/schemas/Language' }
      responses:
        '200':
          description: OK.
          headers:
            Content-Disposition:
              required: true
              schema: { type: string }
          content:
            text/csv:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Error' }
  /operator/cities:
    get:
      operationId: listOperatorCities
      tags: [operator]
      summary: Cities with their dataset status and fare changes
      x-roles: [operator]
      security:
        - operatorCookie: []
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OperatorCityList' }
        default: { $ref: '#/components/responses/Error' }
  /operator/cities/{cityId}:
    patch:
      operationId: updateCity
      tags: [operator]
      summary: Change the minimum fare
      x-roles: [operator]
      security:
        - operatorCookie: []
      parameters:
        - name: cityId
          in: path
          required: true
          schema: { type: string, minLength: 1, maxLength: 40 }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CityUpdate' }
      responses:
        '204':
          description: Done.
        default: { $ref: '#/components/responses/Error' }
components:
  securitySchemes:
    sessionToken:
      type: http
      scheme: bearer
      bearerFormat: JWT
    operatorCookie:
      type: apiKey
      in: cookie
      name: porukam_operator
  parameters:
    Id:
      name: id
      in: path
      required: true
      schema: { type: string, format: uuid }
    Cursor:
      name: cursor
      in: query
      description: The `nextCursor` of the previous page.
      schema: { type: string, maxLength: 200 }
    Limit:
      name: limit
      in: query
      schema: { type: integer, minimum: 1, maximum: 100, default: 30 }
  responses:
    Error:
      description: 401 without a valid session, 403 for another role, 404, 409 for a conflict with the current state, 413, 422 with `fields`, 429, or 5xx.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ErrorBody' }
  schemas:
    ErrorCode:
      type: string
      enum:
        - validation_failed
        - malformed_request
        - body_too_large
        - unauthorized
        - forbidden
        - sign_up_required
        - not_found
        - rate_limited
        - internal_error
        - service_unavailable
        - idempotency_key_reused
        - invalid_credentials
        - sms_unavailable
        - already_signed_up
        - city_not_open
        - active_order_exists
        - payment_pending
        - payment_due
        - order_not_searching
        - invalid_transition
        - price_changed
        - offer_unavailable
        - offer_already_open
        - no_show_too_early
        - driver_not_approved
        - driver_offline
        - driver_busy
        - driver_status_conflict
        - application_changed
        - cards_unavailable
        - card_in_use
        - card_limit_reached
        - provider_unavailable
        - payment_not_due
        - already_rated
        - rating_unavailable
        - report_unavailable
        - balance_changed
    FieldErrorCode:
      description: '`too_short` and `too_low` carry `params.min`; `too_long`, `too_high` and `file_too_large` carry `params.max`; `wrong_code` carries `params.attemptsLeft`.'
      type: string
      enum:
        - required
        - invalid
        - too_short
        - too_long
        - too_low
        - too_high
        - invalid_phone
        - not_mobile_phone
        - wrong_code
        - code_expired
        - too_many_attempts
        - unknown_city
        - unknown_referral_code
        - own_referral_code
        - phone_already_used
        - invalid_plate
        - invalid_licence_no
        - not_an_image
        - file_too_large
        - off_road
        - no_route
        - same_place
        - card_required
    FieldError:
      type: object
      required: [code, message]
      properties:
        code: { $ref: '#/components/schemas/FieldErrorCode' }
        message: { type: string }
        params: { type: object, additionalProperties: true }
    ErrorBody:
      type: object
      required: [code, message]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message:
          description: Technical English. Clients show a text chosen by `code`.
          type: string
        params:
          description: '`retryAfterS` for `rate_limited`, `offeredPrice` for `price_changed`, `status` for `invalid_transition`.'
          type: object
          additionalProperties: true
        fields:
          description: Keyed by dotted field path, such as `pickup.lat`.
          type: object
          additionalProperties: { $ref: '#/components/schemas/FieldError' }
    ServiceConfig:
      type: object
      required: [supportEmail, cardsEnabled]
      properties:
        supportEmail: { type: string }
        cardsEnabled:
          description: False when no payment provider is configured.
          type: boolean
    Role:
      type: string
      enum: [passenger, driver]
    Language:
      type: string
      enum: [ru, en]
    SignInCodeRequest:
      type: object
      required: [phone]
      properties:
        phone:
          description: A Russian mobile number in any common spelling.
          type: string
          minLength: 1
          maxLength: 40
    SignInCode:
      type: object
      required: [phone, resendAfterS, expiresInS]
      properties:
        phone:
          description: E.164.
          type: string
        resendAfterS: { type: integer }
        expiresInS: { type: integer }
    VerifyRequest:
      type: object
      required: [phone, code]
      properties:
        phone: { type: string, minLength: 1, maxLength: 40 }
        code: { type: string, minLength: 1, maxLength: 20 }
    Session:
      type: object
      required: [token, user]
      properties:
        token: { type: string }
        user:
          description: Null before sign-up.
          nullable: true
          allOf:
            - { $ref: '#/components/schemas/User' }
    User:
      type: object
      required: [id, authId, phone, name, role, cityId, language, createdAt, deleted]
      properties:
        id: { type: string, format: uuid }
        authId: { type: string }
        phone: { type: string }
        name: { type: string }
        role: { $ref: '#/components/schemas/Role' }
        cityId: { type: string }
        language: { $ref: '#/components/schemas/Language' }
        createdAt: { type: string, format: date-time }
        deleted: { type: boolean }
    SignUpRequest:
      type: object
      required: [name, role, cityId]
      properties:
        name: { type: string, minLength: 1, maxLength: 60 }
        role: { $ref: '#/components/schemas/Role' }
        cityId: { type: string, minLength: 1, maxLength: 40 }
        language: { $ref: '#/components/schemas/Language' }
        referralCode: { type: string, maxLength: 500 }
    UserUpdate:
      type: object
      properties:
        name: { type: string, minLength: 1, maxLength: 60 }
        role: { $ref: '#/components/schemas/Role' }
        cityId: { type: string, minLength: 1, maxLength: 40 }
        language: { $ref: '#/components/schemas/Language' }
    DeletionPreview:
      description: What deleting the account forfeits.
      type: object
      required: [bonusBalance, unpaidEarnings]
      properties:
        bonusBalance: { type: integer }
        unpaidEarnings: { type: integer }
    City:
      type: object
      required:
        - id
        - name
        - nameEn
        - centerLat
        - centerLon
        - radiusKm
        - currency
        - minFare
        - timeZone
        - isOpen
      properties:
        id: { type: string }
        name:
          description: Russian name.
          type: string
        nameEn: { type: string }
        centerLat: { type: number, format: double }
        centerLon: { type: number, format: double }
        radiusKm: { type: number, format: double }
        currency:
          description: Always RUB.
          type: string
        minFare: { type: integer }
        timeZone: { type: string }
        isOpen:
          description: False while the city has no dataset.
          type: boolean
    CityList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/City' }
    Place:
      type: object
      required: [label, lat, lon]
      properties:
        label: { type: string, minLength: 1, maxLength: 200 }
        lat: { type: number, format: double, minimum: -90, maximum: 90 }
        lon: { type: number, format: double, minimum: -180, maximum: 180 }
    PlaceKind:
      description: '`pin` is a point with no address, named road or settlement nearby; its label is its coordinates.'
      type: string
      enum:
        - address
        - street
        - poi
        - railway_station
        - bus_station
        - airport
        - settlement
        - pin
    PlaceResult:
      type: object
      required: [label, lat, lon, kind, description, distanceM]
      properties:
        label: { type: string }
        lat: { type: number, format: double }
        lon: { type: number, format: double }
        kind: { $ref: '#/components/schemas/PlaceKind' }
        description:
          description: The settlement, or a POI's address.
          type: string
        distanceM:
          description: From the requested point, or from the city centre.
          type: integer
    PlaceResultList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/PlaceResult' }
    RecentPlace:
      type: object
      required: [place]
      properties:
        place: { $ref: '#/components/schemas/Place' }
        lastPrice:
          description: Price of the last completed order to this place.
          type: integer
    RecentPlaceList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/RecentPlace' }
    SavedPlaceKind:
      type: string
      enum: [home, work]
    SavedPlace:
      type: object
      required: [kind, place]
      properties:
        kind: { $ref: '#/components/schemas/SavedPlaceKind' }
        place: { $ref: '#/components/schemas/Place' }
    SavedPlaceList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/SavedPlace' }
    Position:
      type: object
      required: [lat, lon]
      properties:
        lat: { type: number, format: double, minimum: -90, maximum: 90 }
        lon: { type: number, format: double, minimum: -180, maximum: 180 }
        heading:
          description: Degrees clockwise from north.
          type: number
          format: double
          minimum: 0
          maximum: 360
    NearbyDrivers:
      type: object
      required: [items, driverCount, radiusM]
      properties:
        items:
          description: Coarse positions of the nearest 20.
          type: array
          items: { $ref: '#/components/schemas/Position' }
        driverCount:
          description: Eligible drivers within `radiusM`.
          type: integer
        radiusM: { type: integer }
    QuoteRequest:
      type: object
      required: [pickup, dropoff]
      properties:
        pickup: { $ref: '#/components/schemas/Place' }
        dropoff: { $ref: '#/components/schemas/Place' }
    Route:
      type: object
      required: [distanceM, durationS, polyline]
      properties:
        distanceM: { type: integer }
        durationS: { type: integer }
        polyline:
          description: Encoded polyline, precision 5.
          type: string
    Quote:
      type: object
      required:
        - distanceM
        - durationS
        - polyline
        - usesFerry
        - usesWinterRoad
        - suggestedFare
        - minPrice
        - maxPrice
        - availableDiscount
        - bonusBalance
      properties:
        distanceM: { type: integer }
        durationS: { type: integer }
        polyline:
          description: Encoded polyline, precision 5.
          type: string
        usesFerry: { type: boolean }
        usesWinterRoad: { type: boolean }
        suggestedFare: { type: integer }
        minPrice: { type: integer }
        maxPrice: { type: integer }
        availableDiscount:
          description: The unused first-ride discount, or 0.
          type: integer
        bonusBalance: { type: integer }
    PaymentMethod:
      type: string
      enum: [card, cash]
    OrderStatus:
      type: string
      enum:
        - searching
        - accepted
        - driver_arriving
        - driver_arrived
        - on_trip
        - completed
        - cancelled
        - expired
    OrderPaymentStatus:
      type: string
      enum: [pending, paid, due]
    Actor:
      type: string
      enum: [passenger, driver, operator, system]
    CancelReason:
      type: string
      enum:
        - plans_changed
        - wrong_address
        - driver_too_far
        - driver_asked
        - passenger_no_show
        - passenger_asked
        - car_problem
        - other
    OrderRequest:
      type: object
      required: [pickup, dropoff, offeredPrice, paymentMethod]
      properties:
        pickup: { $ref: '#/components/schemas/Place' }
        dropoff: { $ref: '#/components/schemas/Place' }
        offeredPrice:
          description: From the quote's `minPrice` to its `maxPrice`.
          type: integer
        paymentMethod: { $ref: '#/components/schemas/PaymentMethod' }
        comment: { type: string, maxLength: 300 }
        entranceNumber: { type: string, maxLength: 10 }
        useBonus: { type: boolean }
        autoAccept: { type: boolean }
        excludedDriverId: { type: string, format: uuid }
    DriverSummary:
      type: object
      required: [id, name, carMake, carModel, carColor, plate, ratingCount]
      properties:
        id: { type: string, format: uuid }
        name:
          description: Empty after account deletion.
          type: string
        carMake: { type: string }
        carModel: { type: string }
        carColor: { type: string }
        plate: { type: string }
        rating:
          description: Mean of the last 100 ratings. Absent below 5 ratings.
          type: number
          format: double
        ratingCount: { type: integer }
        phone:
          description: Only from acceptance to the end of the order, and while its payment is due.
          type: string
    PassengerSummary:
      type: object
      required: [name]
      properties:
        name:
          description: Empty after account deletion.
          type: string
        phone:
          description: Only from acceptance to the end of the order, and while its payment is due.
          type: string
    Order:
      type: object
      required:
        - id
        - number
        - version
        - passengerId
        - cityId
        - pickup
        - dropoff
        - distanceM
        - durationS
        - polyline
        - usesFerry
        - usesWinterRoad
        - suggestedFare
        - offeredPrice
        - maxPrice
        - discount
        - bonusSpent
        - useBonus
        - autoAccept
        - paymentMethod
        - isSwitchedToCash
        - isNonPaymentReported
        - status
        - radiusM
        - recipientCount
        - createdAt
        - expiresAt
      properties:
        id: { type: string, format: uuid }
        number: { type: integer, format: int64 }
        version:
          description: Grows with every change. Clients ignore an older version.
          type: integer
        passengerId: { type: string, format: uuid }
        cityId: { type: string }
        pickup: { $ref: '#/components/schemas/Place' }
        dropoff: { $ref: '#/components/schemas/Place' }
        entranceNumber: { type: string }
        comment: { type: string }
        distanceM: { type: integer }
        durationS: { type: integer }
        polyline:
          description: Encoded polyline, precision 5.
          type: string
        usesFerry: { type: boolean }
        usesWinterRoad: { type: boolean }
        suggestedFare: { type: integer }
        offeredPrice: { type: integer }
        maxPrice:
          description: Upper limit for raising the price.
          type: integer
        finalPrice: { type: integer }
        discount: { type: integer }
        bonusSpent: { type: integer }
        amountDue: { type: integer }
        useBonus: { type: boolean }
        autoAccept: { type: boolean }
        paymentMethod: { $ref: '#/components/schemas/PaymentMethod' }
        paymentStatus:
          description: Set at completion.
          allOf:
            - { $ref: '#/components/schemas/OrderPaymentStatus' }
        payment:
          description: The latest charge. Passenger only.
          allOf:
            - { $ref: '#/components/schemas/Payment' }
        isSwitchedToCash:
          description: A due card payment was switched to cash.
          type: boolean
        isNonPaymentReported: { type: boolean }
        status: { $ref: '#/components/schemas/OrderStatus' }
        radiusM: { type: integer }
        recipientCount: { type: integer }
        driverId: { type: string, format: uuid }
        driver: { $ref: '#/components/schemas/DriverSummary' }
        passenger:
          description: Driver only.
          allOf:
            - { $ref: '#/components/schemas/PassengerSummary' }
        etaMin:
          description: From the accepted offer.
          type: integer
        cancelledBy: { $ref: '#/components/schemas/Actor' }
        cancelReason: { $ref: '#/components/schemas/CancelReason' }
        rating:
          description: Passenger only.
          allOf:
            - { $ref: '#/components/schemas/Rating' }
        rateableUntil:
          description: Set while the order is completed and unrated. Passenger only.
          type: string
          format: date-time
        createdAt: { type: string, format: date-time }
        expiresAt: { type: string, format: date-time }
        acceptedAt: { type: string, format: date-time }
        arrivedAt: { type: string, format: date-time }
        noShowAllowedAt:
          description: From this time the driver may cancel with `passenger_no_show`.
          type: string
          format: date-time
        startedAt: { type: string, format: date-time }
        finishedAt:
          description: Completion, cancellation or expiry.
          type: string
          format: date-time
    OrderPage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Order' }
        nextCursor: { type: string }
    PriceRequest:
      type: object
      required: [offeredPrice]
      properties:
        offeredPrice:
          description: Above the current price, up to the order's `maxPrice`.
          type: integer
    TripStatus:
      type: string
      enum: [driver_arriving, driver_arrived, on_trip, completed]
    StatusRequest:
      type: object
      required: [status]
      properties:
        status: { $ref: '#/components/schemas/TripStatus' }
    CancelRequest:
      type: object
      properties:
        reason: { $ref: '#/components/schemas/CancelReason' }
    DriverLocation:
      type: object
      required: [orderId, lat, lon, recordedAt]
      properties:
        orderId: { type: string, format: uuid }
        lat: { type: number, format: double }
        lon: { type: number, format: double }
        heading: { type: number, format: double }
        recordedAt: { type: string, format: date-time }
        route:
          description: What remains to the pickup or, once the trip has started, to the dropoff.
          allOf:
            - { $ref: '#/components/schemas/Route' }
    OfferKind:
      type: string
      enum: [accept, counter]
    OfferStatus:
      type: string
      enum: [open, accepted, declined, withdrawn]
    OfferRequest:
      type: object
      required: [price, etaMin, offeredPrice]
      properties:
        price:
          description: "`offeredPrice` to accept; above it and up to the feed item's `maxCounterPrice` to counter."
          type: integer
        etaMin: { type: integer, minimum: 1, maximum: 120 }
        offeredPrice:
          description: The passenger's price that the driver saw.
          type: integer
    Offer:
      type: object
      required:
        - id
        - orderId
        - driverId
        - driver
        - price
        - etaMin
        - kind
        - status
        - isBest
        - createdAt
      properties:
        id: { type: string, format: uuid }
        orderId: { type: string, format: uuid }
        driverId: { type: string, format: uuid }
        driver: { $ref: '#/components/schemas/DriverSummary' }
        price: { type: integer }
        etaMin: { type: integer }
        kind: { $ref: '#/components/schemas/OfferKind' }
        status: { $ref: '#/components/schemas/OfferStatus' }
        isBest:
          description: Among the open offers at the time of the response. Always false for a driver.
          type: boolean
        createdAt: { type: string, format: date-time }
    OfferList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Offer' }
    OwnOffer:
      type: object
      required: [id, price, etaMin, status]
      properties:
        id: { type: string, format: uuid }
        price: { type: integer }
        etaMin: { type: integer }
        status: { $ref: '#/components/schemas/OfferStatus' }
    FeedItem:
      type: object
      required:
        - id
        - version
        - pickup
        - dropoff
        - distanceM
        - durationS
        - usesFerry
        - usesWinterRoad
        - offeredPrice
        - paymentMethod
        - distanceToPickupM
        - etaMin
        - canAccept
        - minCounterPrice
        - maxCounterPrice
        - createdAt
        - expiresAt
      properties:
        id:
          description: The order's id.
          type: string
          format: uuid
        version: { type: integer }
        pickup: { $ref: '#/components/schemas/Place' }
        dropoff: { $ref: '#/components/schemas/Place' }
        comment: { type: string }
        distanceM: { type: integer }
        durationS: { type: integer }
        usesFerry: { type: boolean }
        usesWinterRoad: { type: boolean }
        offeredPrice: { type: integer }
        paymentMethod: { $ref: '#/components/schemas/PaymentMethod' }
        distanceToPickupM:
          description: Straight-line distance.
          type: integer
        etaMin:
          description: Driving time to the pickup.
          type: integer
        canAccept:
          description: False after the passenger declined this driver at the passenger's current price.
          type: boolean
        minCounterPrice: { type: integer }
        maxCounterPrice:
          description: Below `minCounterPrice` when no counteroffer is possible.
          type: integer
        offer:
          description: This driver's latest offer.
          allOf:
            - { $ref: '#/components/schemas/OwnOffer' }
        createdAt: { type: string, format: date-time }
        expiresAt: { type: string, format: date-time }
    FeedItemList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/FeedItem' }
    DriverStatus:
      type: string
      enum: [pending, approved, suspended]
    DriverProfileRequest:
      type: object
      required: [carMake, carModel, carColor, plate, licenceNo]
      properties:
        carMake: { type: string, minLength: 1, maxLength: 40 }
        carModel: { type: string, minLength: 1, maxLength: 40 }
        carColor:
          description: The app sends and translates white, black, grey, silver, blue, red, green, yellow, orange, brown, beige and purple. Other text is shown as it is.
          type: string
          minLength: 1
          maxLength: 30
        plate: { type: string, minLength: 1, maxLength: 20 }
        licenceNo: { type: string, minLength: 1, maxLength: 20 }
    DriverProfile:
      type: object
      required:
        - userId
        - carMake
        - carModel
        - carColor
        - plate
        - licenceNo
        - hasLicencePhoto
        - status
        - online
        - ratingCount
      properties:
        userId: { type: string, format: uuid }
        carMake: { type: string }
        carModel: { type: string }
        carColor: { type: string }
        plate: { type: string }
        licenceNo: { type: string }
        hasLicencePhoto:
          description: An application reaches the operator once it has a photo.
          type: boolean
        status: { $ref: '#/components/schemas/DriverStatus' }
        statusReason:
          description: The operator's reason. With status `pending` it means that the application was rejected.
          type: string
        online: { type: boolean }
        lat: { type: number, format: double }
        lon: { type: number, format: double }
        lastSeenAt: { type: string, format: date-time }
        rating:
          description: Mean of the last 100 ratings. Absent below 5 ratings.
          type: number
          format: double
        ratingCount: { type: integer }
    PresenceRequest:
      type: object
      required: [online]
      properties:
        online: { type: boolean }
        lat:
          description: Required when `online` is true.
          type: number
          format: double
          minimum: -90
          maximum: 90
        lon: { type: number, format: double, minimum: -180, maximum: 180 }
        heading:
          description: Degrees clockwise from north.
          type: number
          format: double
          minimum: 0
          maximum: 360
    Shift:
      type: object
      required: [online, feed]
      properties:
        online: { type: boolean }
        feed:
          type: array
          items: { $ref: '#/components/schemas/FeedItem' }
        currentOrder: { $ref: '#/components/schemas/Order' }
    DailyEarnings:
      type: object
      required: [date, earnings, rideCount]
      properties:
        date:
          description: In the city's time zone.
          type: string
          format: date
        earnings: { type: integer }
        rideCount: { type: integer }
    EarningsPeriod:
      type: object
      required: [earnings, rideCount, cashAmount, cardAmount, subsidyAmount, days]
      properties:
        earnings: { type: integer }
        rideCount: { type: integer }
        cashAmount: { type: integer }
        cardAmount: { type: integer }
        subsidyAmount:
          description: Discounts and bonuses.
          type: integer
        days:
          description: Oldest first, ending today, with no gaps.
          type: array
          items: { $ref: '#/components/schemas/DailyEarnings' }
    DriverStatistics:
      type: object
      required: [ratingCount, totalRideCount, owedAmount, week, month]
      properties:
        rating:
          description: Mean of the last 100 ratings. Absent below 5 ratings.
          type: number
          format: double
        ratingCount: { type: integer }
        totalRideCount: { type: integer }
        owedAmount:
          description: Card fares, discounts and bonuses not yet paid out.
          type: integer
        week: { $ref: '#/components/schemas/EarningsPeriod' }
        month: { $ref: '#/components/schemas/EarningsPeriod' }
    RatingRequest:
      type: object
      required: [stars]
      properties:
        stars: { type: integer, minimum: 1, maximum: 5 }
        comment: { type: string, maxLength: 500 }
    Rating:
      type: object
      required: [id, orderId, driverId, stars, createdAt]
      properties:
        id: { type: string, format: uuid }
        orderId: { type: string, format: uuid }
        driverId: { type: string, format: uuid }
        stars: { type: integer }
        comment: { type: string }
        createdAt: { type: string, format: date-time }
    CardBrand:
      type: string
      enum: [mir, visa, mastercard, unionpay, other]
    PaymentCard:
      type: object
      required: [id, last4, brand, isDefault]
      properties:
        id: { type: string, format: uuid }
        last4: { type: string }
        brand: { $ref: '#/components/schemas/CardBrand' }
        isDefault: { type: boolean }
    PaymentCardList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/PaymentCard' }
    CardSessionStatus:
      description: The provider refused a `rejected` card. With `limit_reached` it accepted the card, but the user already has five.
      type: string
      enum: [pending, linked, rejected, limit_reached]
    CardSession:
      type: object
      required: [id, formUrl, status]
      properties:
        id: { type: string, format: uuid }
        formUrl:
          description: The provider's hosted form.
          type: string
        status: { $ref: '#/components/schemas/CardSessionStatus' }
    PaymentStatus:
      type: string
      enum: [pending, paid, failed]
    PaymentFailure:
      type: string
      enum: [insufficient_funds, card_expired, declined]
    Payment:
      type: object
      required: [id, orderId, amount, status, cardBrand, cardLast4]
      properties:
        id: { type: string, format: uuid }
        orderId: { type: string, format: uuid }
        amount: { type: integer }
        status: { $ref: '#/components/schemas/PaymentStatus' }
        cardBrand: { $ref: '#/components/schemas/CardBrand' }
        cardLast4: { type: string }
        failure: { $ref: '#/components/schemas/PaymentFailure' }
    PaymentRequest:
      type: object
      required: [paymentMethod]
      properties:
        paymentMethod: { $ref: '#/components/schemas/PaymentMethod' }
        cardId:
          description: The default card when absent.
          type: string
          format: uuid
    ReferralStatus:
      type: string
      enum: [joined, first_ride_done]
    Invitee:
      type: object
      required: [id, name, status, rewardPaid, joinedAt]
      properties:
        id: { type: string, format: uuid }
        name:
          description: Empty after account deletion.
          type: string
        status: { $ref: '#/components/schemas/ReferralStatus' }
        rewardPaid: { type: boolean }
        joinedAt: { type: string, format: date-time }
        firstRideAt: { type: string, format: date-time }
    Referrals:
      type: object
      required:
        - code
        - link
        - downloadUrl
        - rewardAmount
        - discountAmount
        - availableDiscount
        - bonusBalance
        - inviteeCount
        - invitees
      properties:
        code: { type: string }
        link:
          description: Opens the installed app with the code filled in.
          type: string
        downloadUrl:
          description: Where a friend gets the app.
          type: string
        rewardAmount: { type: integer }
        discountAmount:
          description: What a friend gets.
          type: integer
        availableDiscount:
          description: This user's unused first-ride discount, or 0.
          type: integer
        bonusBalance: { type: integer }
        inviteeCount: { type: integer }
        invitees:
          description: The latest 200.
          type: array
          items: { $ref: '#/components/schemas/Invitee' }
    ReferralCodeRequest:
      type: object
      required: [referralCode]
      properties:
        referralCode:
          description: A code in any case or spacing, or an invite link, alone or in a message.
          type: string
          minLength: 1
          maxLength: 500
    ReferralCode:
      type: object
      required: [code, discount]
      properties:
        code: { type: string }
        discount: { type: integer }
    BonusReason:
      type: string
      enum: [referral_reward, first_ride_discount, spent]
    BonusEntry:
      type: object
      required: [id, amount, reason, createdAt]
      properties:
        id: { type: string, format: uuid }
        amount:
          description: Negative for a debit.
          type: integer
        reason: { $ref: '#/components/schemas/BonusReason' }
        createdAt: { type: string, format: date-time }
    BonusEntryPage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/BonusEntry' }
        nextCursor: { type: string }
    OrderStatusEvent:
      type: object
      required: [orderId, status, version]
      properties:
        orderId: { type: string, format: uuid }
        status: { $ref: '#/components/schemas/OrderStatus' }
        version: { type: integer }
        order:
          description: Only for the passenger and the assigned driver. Without it, the order has left the feed.
          allOf:
            - { $ref: '#/components/schemas/Order' }
    OfferWithdrawnEvent:
      type: object
      required: [offerId, orderId, status]
      properties:
        offerId: { type: string, format: uuid }
        orderId: { type: string, format: uuid }
        status: { $ref: '#/components/schemas/OfferStatus' }
    AccountResource:
      type: string
      enum: [driver_profile, referrals, cards, statistics]
    AccountChangedEvent:
      type: object
      required: [resource]
      properties:
        resource: { $ref: '#/components/schemas/AccountResource' }
    PushKind:
      type: string
      enum:
        - offer_received
        - offer_accepted
        - driver_arrived
        - order_cancelled
        - order_expired
        - payment_due
        - switched_to_cash
        - referral_joined
        - referral_reward
        - driver_approved
        - driver_rejected
        - driver_suspended
        - driver_reinstated
    PushData:
      type: object
      required: [kind]
      properties:
        kind: { $ref: '#/components/schemas/PushKind' }
        orderId: { type: string, format: uuid }
    PushMessage:
      type: object
      required: [title, body, data]
      properties:
        title: { type: string }
        body: { type: string }
        data: { $ref: '#/components/schemas/PushData' }
    ServerEvents:
      description: Socket.IO events from the server, by name.
      type: object
      required:
        - order:new
        - offer:new
        - offer:withdrawn
        - order:status
        - driver:location
        - account:changed
        - push:message
      properties:
        order:new:
          description: To each recipient, and again after a price raise.
          allOf:
            - { $ref: '#/components/schemas/FeedItem' }
        offer:new:
          description: To the passenger.
          allOf:
            - { $ref: '#/components/schemas/Offer' }
        offer:withdrawn:
          description: An offer was withdrawn or declined. To the passenger and its driver.
          allOf:
            - { $ref: '#/components/schemas/OfferWithdrawnEvent' }
        order:status:
          description: Any change of an order.
          allOf:
            - { $ref: '#/components/schemas/OrderStatusEvent' }
        driver:location:
          description: To both parties of an active trip.
          allOf:
            - { $ref: '#/components/schemas/DriverLocation' }
        account:changed:
          description: The client refetches the resource.
          allOf:
            - { $ref: '#/components/schemas/AccountChangedEvent' }
        push:message: { $ref: '#/components/schemas/PushMessage' }
    ClientEvents:
      description: Socket.IO events from the client, by name.
      type: object
      required: [driver:ping]
      properties:
        driver:ping: { $ref: '#/components/schemas/Position' }
    OperatorCredentials:
      type: object
      required: [login, password]
      properties:
        login: { type: string, minLength: 1, maxLength: 100 }
        password: { type: string, minLength: 1, maxLength: 72 }
    Operator:
      type: object
      required: [id, login, name]
      properties:
        id: { type: string, format: uuid }
        login: { type: string }
        name: { type: string }
    OperatorCounters:
      type: object
      required: [applicationCount, flaggedDriverCount, nonPaymentReportCount]
      properties:
        applicationCount: { type: integer }
        flaggedDriverCount: { type: integer }
        nonPaymentReportCount:
          description: Reports of the last 7 days.
          type: integer
    OverviewFigures:
      type: object
      required: [onlineDriverCount, orderCount, matchedCount]
      properties:
        onlineDriverCount: { type: integer }
        orderCount: { type: integer }
        matchedCount: { type: integer }
        medianFirstOfferS: { type: number, format: double }
    CityOverview:
      type: object
      required: [cityId, figures]
      properties:
        cityId: { type: string }
        figures: { $ref: '#/components/schemas/OverviewFigures' }
    DailyOrders:
      type: object
      required: [date, orderCount, matchedCount]
      properties:
        date: { type: string, format: date }
        orderCount: { type: integer }
        matchedCount: { type: integer }
    Overview:
      type: object
      required: [figures, cities, days]
      properties:
        figures:
          description: Of the requested city, or of all.
          allOf:
            - { $ref: '#/components/schemas/OverviewFigures' }
        cities:
          type: array
          items: { $ref: '#/components/schemas/CityOverview' }
        days:
          description: Oldest first, with no gaps.
          type: array
          items: { $ref: '#/components/schemas/DailyOrders' }
    DriverFilter:
      description: '`application` awaits a decision; `flagged` is approved and below 4.0 after 20 ratings.'
      type: string
      enum: [application, rejected, approved, suspended, flagged, online]
    OperatorDriver:
      type: object
      required: [name, phone, cityId, deleted, profile, isFlagged, submittedAt]
      properties:
        name: { type: string }
        phone: { type: string }
        cityId: { type: string }
        deleted: { type: boolean }
        profile: { $ref: '#/components/schemas/DriverProfile' }
        isFlagged: { type: boolean }
        submittedAt: { type: string, format: date-time }
    OperatorDriverPage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/OperatorDriver' }
        nextCursor: { type: string }
    AuditAction:
      type: string
      enum:
        - approve_driver
        - reject_driver
        - suspend_driver
        - reinstate_driver
        - record_payout
        - close_order
        - update_city
    AuditEntry:
      type: object
      required: [id, action, subjectId, operatorName, createdAt]
      properties:
        id: { type: string, format: uuid }
        action: { $ref: '#/components/schemas/AuditAction' }
        subjectId:
          description: The id of a driver, an order or a city.
          type: string
        operatorName: { type: string }
        reason: { type: string }
        amount: { type: integer }
        createdAt: { type: string, format: date-time }
    OperatorDriverDetail:
      type: object
      required: [driver, starCounts, rideCount, owedAmount, auditLog]
      properties:
        driver: { $ref: '#/components/schemas/OperatorDriver' }
        starCounts:
          description: Number of ratings with 1 to 5 stars.
          type: array
          items: { type: integer }
        rideCount: { type: integer }
        owedAmount: { type: integer }
        auditLog:
          type: array
          items: { $ref: '#/components/schemas/AuditEntry' }
    ReviewedSubmissionTime:
      description: The `submittedAt` of the application that the operator saw. A newer one gets `application_changed`.
      type: string
      format: date-time
    DecisionReason:
      type: string
      minLength: 1
      maxLength: 500
    ApprovalRequest:
      type: object
      required: [submittedAt]
      properties:
        submittedAt: { $ref: '#/components/schemas/ReviewedSubmissionTime' }
    RejectionRequest:
      type: object
      required: [submittedAt, reason]
      properties:
        submittedAt: { $ref: '#/components/schemas/ReviewedSubmissionTime' }
        reason: { $ref: '#/components/schemas/DecisionReason' }
    ReasonRequest:
      type: object
      required: [reason]
      properties:
        reason: { $ref: '#/components/schemas/DecisionReason' }
    OperatorRating:
      type: object
      required: [rating, orderNumber, driverName, passengerName, cityId]
      properties:
        rating: { $ref: '#/components/schemas/Rating' }
        orderNumber: { type: integer, format: int64 }
        driverName: { type: string }
        passengerName: { type: string }
        cityId: { type: string }
    OperatorRatingPage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/OperatorRating' }
        nextCursor: { type: string }
    OrderFlag:
      type: string
      enum: [active, payment_due, non_payment, driven_by_inviter]
    OperatorOrder:
      type: object
      required:
        - id
        - number
        - cityId
        - status
        - pickupLabel
        - dropoffLabel
        - price
        - paymentMethod
        - flags
        - passengerName
        - passengerPhone
        - createdAt
      properties:
        id: { type: string, format: uuid }
        number: { type: integer, format: int64 }
        cityId: { type: string }
        status: { $ref: '#/components/schemas/OrderStatus' }
        pickupLabel: { type: string }
        dropoffLabel: { type: string }
        price:
          description: The final price, or else the offered price.
          type: integer
        paymentMethod: { $ref: '#/components/schemas/PaymentMethod' }
        flags:
          type: array
          items: { $ref: '#/components/schemas/OrderFlag' }
        passengerName: { type: string }
        passengerPhone: { type: string }
        driverId: { type: string, format: uuid }
        driverName: { type: string }
        driverPhone: { type: string }
        createdAt: { type: string, format: date-time }
    OperatorOrderPage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/OperatorOrder' }
        nextCursor: { type: string }
    TimelineKind:
      type: string
      enum:
        - created
        - price_raised
        - radius_widened
        - offer_made
        - offer_declined
        - offer_withdrawn
        - status_changed
        - payment_started
        - payment_paid
        - payment_failed
        - switched_to_cash
        - non_payment_reported
        - rated
    TimelineEntry:
      type: object
      required: [kind, actor, createdAt]
      properties:
        kind: { $ref: '#/components/schemas/TimelineKind' }
        actor: { $ref: '#/components/schemas/Actor' }
        status: { $ref: '#/components/schemas/OrderStatus' }
        amount:
          description: Roubles; metres for `radius_widened`; stars for `rated`.
          type: integer
        driverName: { type: string }
        createdAt: { type: string, format: date-time }
    OperatorOrderDetail:
      type: object
      required: [summary, order, timeline, auditLog]
      properties:
        summary: { $ref: '#/components/schemas/OperatorOrder' }
        order:
          description: As the passenger sees it.
          allOf:
            - { $ref: '#/components/schemas/Order' }
        timeline:
          type: array
          items: { $ref: '#/components/schemas/TimelineEntry' }
        auditLog:
          type: array
          items: { $ref: '#/components/schemas/AuditEntry' }
    DriverBalance:
      type: object
      required: [driverId, name, phone, cityId, owedAmount]
      properties:
        driverId: { type: string, format: uuid }
        name: { type: string }
        phone: { type: string }
        cityId: { type: string }
        owedAmount: { type: integer }
        lastPayoutAt: { type: string, format: date-time }
    DriverBalancePage:
      type: object
      required: [items, totalOwedAmount]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/DriverBalance' }
        totalOwedAmount: { type: integer }
        nextCursor: { type: string }
    PayoutRequest:
      type: object
      required: [amount, owedAmount]
      properties:
        amount:
          description: At most what the service owes.
          type: integer
          minimum: 1
          maximum: 10000000
        owedAmount:
          description: The balance that the operator saw. Another balance gets `balance_changed`, so a repeated request records one payout.
          type: integer
        reason:
          description: A note, such as the transfer number.
          type: string
          maxLength: 500
    DatasetStatus:
      type: object
      required: [isDemo, importedAt, roadCount, addressCount]
      properties:
        isDemo: { type: boolean }
        importedAt: { type: string, format: date-time }
        roadCount: { type: integer }
        addressCount: { type: integer }
    OperatorCity:
      type: object
      required: [city]
      properties:
        city: { $ref: '#/components/schemas/City' }
        dataset: { $ref: '#/components/schemas/DatasetStatus' }
    OperatorCityList:
      type: object
      required: [items, auditLog]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/OperatorCity' }
        auditLog:
          description: The latest fare changes of all cities, newest first.
          type: array
          items: { $ref: '#/components/schemas/AuditEntry' }
    CityUpdate:
      type: object
      required: [minFare]
      properties:
        minFare: { type: integer, minimum: 1, maximum: 10000 }
    Health:
      type: object
      required: [status]
      properties:
        status: { type: string }
