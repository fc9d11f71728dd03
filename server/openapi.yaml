openapi: 3.0.3
info:
  title: Tarn API
  version: 1.0.0
paths:
  /account:
    post:
      operationId: createAccount
      description: Create an anonymous account.
      tags:
      - account
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TokenPair'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Too many requests (`throttled`).
    delete:
      operationId: deleteAccount
      description: Delete the account. Billing in the store continues, and the purchase
        can be restored to a new account.
      tags:
      - account
      security:
      - jwtAuth: []
      responses:
        '204':
          description: The account is deleted.
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The token is missing, invalid or expired, or its account is
            deleted (`user_not_found`).
  /account/token:
    post:
      operationId: refreshTokens
      description: Exchange a refresh token for a new token pair.
      tags:
      - account
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TokenRefreshRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TokenPair'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The body is not JSON (`parse_error`) or a field is invalid
            (`invalid_request`).
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The body exceeds 16 KiB (`request_too_large`).
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The content type is not `application/json` (`unsupported_media_type`).
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The token is missing, invalid or expired, or its account is
            deleted (`user_not_found`).
  /health:
    get:
      operationId: getHealth
      description: Check that the database answers.
      tags:
      - health
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The database did not answer (`database_unavailable`).
  /reflection:
    post:
      operationId: generateReflection
      description: Generate a reflection. Neither the request nor the reflection is
        stored.
      tags:
      - reflection
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReflectionRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Reflection'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The body is not JSON (`parse_error`) or a field is invalid
            (`invalid_request`).
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The body exceeds 16 KiB (`request_too_large`).
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The content type is not `application/json` (`unsupported_media_type`).
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The token is missing, invalid or expired, or its account is
            deleted (`user_not_found`).
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The account has no verified trial or plan (`subscription_required`).
        '422':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The model detected a risk of self-harm (`self_harm_detected`).
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The quota for this UTC day is used (`quota_exceeded`).
        '502':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The model failed, refused or gave an unusable reply (`model_failed`).
        '504':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The model did not answer before the deadline (`model_timeout`).
  /reflection/report:
    post:
      operationId: reportReflection
      description: Mail the text of an AI reflection to the operators, without any
        account data.
      tags:
      - reflection
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReflectionReportRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '202':
          description: The mail server accepted the report.
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The body is not JSON (`parse_error`) or a field is invalid
            (`invalid_request`).
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The body exceeds 16 KiB (`request_too_large`).
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The content type is not `application/json` (`unsupported_media_type`).
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The token is missing, invalid or expired, or its account is
            deleted (`user_not_found`).
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Too many requests (`throttled`).
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The mail server did not accept the report (`mail_unavailable`).
  /subscription:
    get:
      operationId: getSubscription
      description: Return the account's verified subscription, without contacting
        a store.
      tags:
      - subscription
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Subscription'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The token is missing, invalid or expired, or its account is
            deleted (`user_not_found`).
    put:
      operationId: submitReceipt
      description: Verify a receipt, move its purchase to this account and return
        the account's subscription.
      tags:
      - subscription
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SubscriptionRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Subscription'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The body is invalid, or the receipt failed verification (`invalid_receipt`).
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The body exceeds 16 KiB (`request_too_large`).
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The content type is not `application/json` (`unsupported_media_type`).
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The token is missing, invalid or expired, or its account is
            deleted (`user_not_found`).
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Too many requests (`throttled`).
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The store did not answer; the stored status is unchanged (`store_unavailable`).
components:
  schemas:
    Error:
      type: object
      properties:
        code:
          $ref: '#/components/schemas/ErrorCode'
        detail:
          type: string
          description: An explanation for developers.
      required:
      - code
      - detail
    ErrorCode:
      enum:
      - invalid_request
      - invalid_receipt
      - parse_error
      - not_authenticated
      - bad_authorization_header
      - token_not_valid
      - user_not_found
      - subscription_required
      - not_found
      - method_not_allowed
      - not_acceptable
      - request_too_large
      - unsupported_media_type
      - self_harm_detected
      - quota_exceeded
      - throttled
      - server_error
      - model_failed
      - database_unavailable
      - mail_unavailable
      - store_unavailable
      - model_timeout
      type: string
    Health:
      type: object
      properties:
        status:
          type: string
          description: Always `ok`.
      required:
      - status
    Reflection:
      type: object
      properties:
        text:
          type: string
          description: Plain text that contains the goal title. The app trims it to
            120 words.
      required:
      - text
    ReflectionReportRequest:
      type: object
      properties:
        text:
          type: string
          description: The reflection as the user saw it.
          maxLength: 1000
          minLength: 1
      required:
      - text
    ReflectionRequest:
      type: object
      description: Lengths count Unicode code points after trimming.
      properties:
        goal:
          type: string
          description: The goal title.
          maxLength: 80
          minLength: 1
        deadline:
          type: string
          format: date
          description: A past date is valid.
        why:
          type: string
          maxLength: 300
          minLength: 10
        effort:
          type: integer
          maximum: 5
          minimum: 1
          nullable: true
          description: Null when unset today.
        answer1:
          type: string
          description: What did you promise yourself today?
          maxLength: 300
          minLength: 3
        answer2:
          type: string
          description: Will opening this move you toward your goal?
          maxLength: 300
          minLength: 3
      required:
      - answer1
      - answer2
      - deadline
      - effort
      - goal
      - why
    Store:
      enum:
      - app_store
      - google_play
      type: string
    Subscription:
      type: object
      properties:
        status:
          $ref: '#/components/schemas/SubscriptionStatus'
        productId:
          type: string
          nullable: true
        expiresAt:
          type: string
          format: date-time
          nullable: true
        trialStartedAt:
          type: string
          format: date-time
          nullable: true
      required:
      - expiresAt
      - productId
      - status
      - trialStartedAt
    SubscriptionRequest:
      type: object
      properties:
        store:
          $ref: '#/components/schemas/Store'
        receipt:
          type: string
          description: Google Play's purchase token, or the App Store's signed transaction.
            During a grace period, a space and the signed renewal info follow the
            transaction.
          minLength: 1
      required:
      - receipt
      - store
    SubscriptionStatus:
      enum:
      - none
      - trial
      - active
      - expired
      type: string
    TokenPair:
      type: object
      properties:
        access:
          type: string
          description: The bearer token for other calls.
        refresh:
          type: string
          description: The token that `POST /account/token` exchanges for a new pair.
      required:
      - access
      - refresh
    TokenRefreshRequest:
      type: object
      properties:
        refresh:
          type: string
          minLength: 1
      required:
      - refresh
  securitySchemes:
    jwtAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
