openapi: 3.0.3
info:
  title: Terazi API
  version: 1.0.0
paths:
  /applications:
    get:
      operationId: listApplications
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - applications
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedApplicationSummaryList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /applications/{lawyerId}:
    get:
      operationId: getApplication
      parameters:
      - in: path
        name: lawyerId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - applications
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Application'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /applications/{lawyerId}/approve:
    post:
      operationId: approveApplication
      parameters:
      - in: path
        name: lawyerId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - applications
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ApprovalRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Application'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /applications/{lawyerId}/reject:
    post:
      operationId: rejectApplication
      parameters:
      - in: path
        name: lawyerId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - applications
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RejectionRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Application'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /applications/{lawyerId}/revoke:
    post:
      operationId: revokeVerification
      parameters:
      - in: path
        name: lawyerId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - applications
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RevocationRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Application'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /auth/codes/{codeId}/resend:
    post:
      operationId: resendCode
      parameters:
      - in: path
        name: codeId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - auth
      security:
      - {}
      responses:
        '202':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PendingCode'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /auth/login:
    post:
      operationId: signIn
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignInRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /auth/logout:
    post:
      operationId: signOut
      tags:
      - auth
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
  /auth/password-reset:
    post:
      operationId: requestPasswordReset
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordResetRequest'
        required: true
      security:
      - {}
      responses:
        '202':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PendingCode'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /auth/password-reset/confirm:
    post:
      operationId: confirmPasswordReset
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ConfirmPasswordResetRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /auth/reauthentication:
    post:
      operationId: requestReauthentication
      tags:
      - auth
      security:
      - bearerAuth: []
      responses:
        '202':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PendingCode'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /auth/signup:
    post:
      operationId: signUp
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignUpRequest'
        required: true
      security:
      - {}
      responses:
        '202':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PendingCode'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /auth/signup/confirm:
    post:
      operationId: confirmSignUp
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ConfirmSignUpRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /consultations:
    get:
      operationId: listConsultations
      description: Latest first for group=past or no group, otherwise earliest first.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: group
        schema:
          enum:
          - upcoming
          - active
          - past
          - open
          - requests
          - accepted
          - today
          type: string
          minLength: 1
      tags:
      - consultations
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedConsultationList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
    post:
      operationId: createConsultation
      tags:
      - consultations
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateConsultationRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Consultation'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /consultations/{consultationId}:
    get:
      operationId: getConsultation
      parameters:
      - in: path
        name: consultationId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - consultations
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Consultation'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /consultations/{consultationId}/call-joins:
    post:
      operationId: createCallJoin
      parameters:
      - in: path
        name: consultationId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - consultations
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateCallJoinRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CallJoin'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /consultations/{consultationId}/cancel:
    post:
      operationId: cancelConsultation
      parameters:
      - in: path
        name: consultationId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - consultations
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CancelConsultationRequest'
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Consultation'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /consultations/{consultationId}/complete:
    post:
      operationId: completeConsultation
      parameters:
      - in: path
        name: consultationId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - consultations
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Consultation'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /consultations/{consultationId}/confirm:
    post:
      operationId: confirmConsultation
      parameters:
      - in: path
        name: consultationId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - consultations
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Consultation'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /consultations/{consultationId}/decline:
    post:
      operationId: declineConsultation
      parameters:
      - in: path
        name: consultationId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - consultations
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Consultation'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /consultations/{consultationId}/documents:
    get:
      operationId: listDocuments
      parameters:
      - in: path
        name: consultationId
        schema:
          type: string
          format: uuid
        required: true
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - consultations
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedDocumentList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /consultations/{consultationId}/messages:
    get:
      operationId: listMessages
      description: One page, oldest first. An earlier page exists unless this one
        starts at sequence 1.
      parameters:
      - in: query
        name: before
        schema:
          type: integer
          maximum: 2147483647
          minimum: 1
          default: 2147483647
        description: The page ends before this sequence number.
      - in: path
        name: consultationId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - consultations
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Message'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /consultations/{consultationId}/pay:
    post:
      operationId: payForConsultation
      description: Responds with 200 for every gateway outcome, which `payment.status`
        reports.
      parameters:
      - in: path
        name: consultationId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - consultations
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Consultation'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /consultations/{consultationId}/refund:
    post:
      operationId: refundConsultation
      parameters:
      - in: path
        name: consultationId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - consultations
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Consultation'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /consultations/{consultationId}/reschedule:
    post:
      operationId: rescheduleConsultation
      parameters:
      - in: path
        name: consultationId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - consultations
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RescheduleConsultationRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Consultation'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /documents:
    put:
      operationId: uploadDocument
      tags:
      - documents
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/UploadDocumentRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Document'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /documents/{documentId}:
    get:
      operationId: downloadDocument
      parameters:
      - in: path
        name: documentId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - documents
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/octet-stream:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /health:
    get:
      operationId: getHealth
      description: The status is 503 if any check is false.
      tags:
      - health
      security:
      - {}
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
                $ref: '#/components/schemas/Health'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /lawyer-photos/{photoId}/{size}:
    get:
      operationId: getLawyerPhoto
      description: Image components send no token, so the random `photo_id` is the
        only credential.
      parameters:
      - in: path
        name: photoId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: size
        schema:
          type: string
          enum:
          - large
          - thumbnail
        required: true
      tags:
      - lawyer-photos
      security:
      - {}
      responses:
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /lawyers:
    get:
      operationId: listLawyers
      parameters:
      - in: query
        name: area
        schema:
          enum:
          - criminal
          - family
          - labour
          - enforcement
          - tenancy
          - commercial
          - inheritance
          - immigration
          - consumer
          - tax
          type: string
          minLength: 1
      - in: query
        name: city
        schema:
          enum:
          - Adana
          - Adıyaman
          - Afyonkarahisar
          - Ağrı
          - Aksaray
          - Amasya
          - Ankara
          - Antalya
          - Ardahan
          - Artvin
          - Aydın
          - Balıkesir
          - Bartın
          - Batman
          - Bayburt
          - Bilecik
          - Bingöl
          - Bitlis
          - Bolu
          - Burdur
          - Bursa
          - Çanakkale
          - Çankırı
          - Çorum
          - Denizli
          - Diyarbakır
          - Düzce
          - Edirne
          - Elazığ
          - Erzincan
          - Erzurum
          - Eskişehir
          - Gaziantep
          - Giresun
          - Gümüşhane
          - Hakkari
          - Hatay
          - Iğdır
          - Isparta
          - İstanbul
          - İzmir
          - Kahramanmaraş
          - Karabük
          - Karaman
          - Kars
          - Kastamonu
          - Kayseri
          - Kırıkkale
          - Kırklareli
          - Kırşehir
          - Kilis
          - Kocaeli
          - Konya
          - Kütahya
          - Malatya
          - Manisa
          - Mardin
          - Mersin
          - Muğla
          - Muş
          - Nevşehir
          - Niğde
          - Ordu
          - Osmaniye
          - Rize
          - Sakarya
          - Samsun
          - Siirt
          - Sinop
          - Sivas
          - Şanlıurfa
          - Şırnak
          - Tekirdağ
          - Tokat
          - Trabzon
          - Tunceli
          - Uşak
          - Van
          - Yalova
          - Yozgat
          - Zonguldak
          type: string
          minLength: 1
      - in: query
        name: language
        schema:
          enum:
          - tr
          - en
          - ku
          - ar
          - de
          - fr
          - ru
          - fa
          - az
          - uk
          - es
          - it
          - nl
          - bg
          - el
          - zh
          type: string
          minLength: 1
      - in: query
        name: maxFee
        schema:
          type: integer
          minimum: 0
        description: In kuruş; compared with the lowest offered fee.
      - in: query
        name: online
        schema:
          type: boolean
        description: True omits offline lawyers.
      tags:
      - lawyers
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/LawyerSummary'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /lawyers/{lawyerId}:
    get:
      operationId: getLawyer
      parameters:
      - in: path
        name: lawyerId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - lawyers
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Lawyer'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /lawyers/{lawyerId}/slots:
    get:
      operationId: listSlots
      parameters:
      - in: path
        name: lawyerId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - lawyers
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Slot'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /legal/operator:
    get:
      operationId: getOperator
      tags:
      - legal
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Operator'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /me:
    get:
      operationId: getCurrentUser
      tags:
      - me
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CurrentUser'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
    patch:
      operationId: updateCurrentUser
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedUserUpdateRequest'
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CurrentUser'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
    delete:
      operationId: deleteAccount
      tags:
      - me
      security:
      - bearerAuth: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
              - password
              properties:
                password:
                  type: string
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
  /me/application/submit:
    post:
      operationId: submitApplication
      tags:
      - me
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LawyerProfile'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /me/availability:
    get:
      operationId: getAvailability
      tags:
      - me
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Availability'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
    patch:
      operationId: updateAvailability
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedAvailabilityChangesRequest'
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Availability'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /me/consent:
    post:
      operationId: recordConsent
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ConsentRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /me/contact:
    post:
      operationId: requestContactChange
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ContactChangeRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '202':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PendingCode'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /me/contact/confirm:
    post:
      operationId: confirmContactChange
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CodeRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /me/devices:
    get:
      operationId: listDevices
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - me
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedDeviceList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
    delete:
      operationId: signOutOtherDevices
      tags:
      - me
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
  /me/devices/{deviceId}:
    delete:
      operationId: signOutDevice
      parameters:
      - in: path
        name: deviceId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - me
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
  /me/export:
    get:
      operationId: exportAccount
      tags:
      - me
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: object
                additionalProperties: {}
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /me/key-backups:
    post:
      operationId: createKeyBackup
      description: Add a backup or, with `reauthentication`, replace the one of the
        same method.
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateKeyBackupRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AccountKeys'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /me/key-backups/{backupId}/remove:
    post:
      operationId: removeKeyBackup
      parameters:
      - in: path
        name: backupId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CodeRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AccountKeys'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /me/key-transfers:
    post:
      operationId: createKeyTransfer
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateKeyTransferRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/KeyTransfer'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /me/key-transfers/{transferId}:
    get:
      operationId: getKeyTransfer
      parameters:
      - in: path
        name: transferId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - me
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/KeyTransfer'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
    delete:
      operationId: deleteKeyTransfer
      parameters:
      - in: path
        name: transferId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - me
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
  /me/key-transfers/{transferId}/approve:
    post:
      operationId: approveKeyTransfer
      parameters:
      - in: path
        name: transferId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ApproveKeyTransferRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
  /me/keys:
    get:
      operationId: getAccountKeys
      tags:
      - me
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AccountKeys'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
    post:
      operationId: createKey
      description: Register the first key or, with `reauthentication`, reset the key.
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateKeyRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AccountKeys'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /me/lawyer-profile:
    get:
      operationId: getLawyerProfile
      tags:
      - me
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LawyerProfile'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
    patch:
      operationId: updateLawyerProfile
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedLawyerProfileChangesRequest'
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LawyerProfile'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /me/lawyer-profile/photo:
    put:
      operationId: uploadProfilePhoto
      tags:
      - me
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/PhotoUploadRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LawyerProfile'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
    delete:
      operationId: deleteProfilePhoto
      tags:
      - me
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LawyerProfile'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /me/notification-preferences:
    get:
      operationId: getNotificationPreferences
      tags:
      - me
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NotificationPreferences'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
    patch:
      operationId: updateNotificationPreferences
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedNotificationPreferencesRequest'
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NotificationPreferences'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /me/password:
    post:
      operationId: changePassword
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordChangeRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
  /me/unread-messages:
    get:
      operationId: listUnreadThreads
      tags:
      - me
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/UnreadThread'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /me/verification-files:
    get:
      operationId: listOwnVerificationFiles
      tags:
      - me
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/VerificationFile'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /me/verification-files/{kind}:
    put:
      operationId: uploadVerificationFile
      parameters:
      - in: path
        name: kind
        schema:
          type: string
          enum:
          - bar_card
          - id_card
        required: true
      tags:
      - me
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/PhotoUploadRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/VerificationFile'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /notifications:
    get:
      operationId: listNotifications
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - notifications
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedNotificationList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /notifications/read:
    post:
      operationId: markNotificationsRead
      tags:
      - notifications
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MarkNotificationsReadRequest'
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
  /notifications/unread-count:
    get:
      operationId: getUnreadNotificationCount
      tags:
      - notifications
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UnreadNotificationCount'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /payments:
    get:
      operationId: listPayments
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - payments
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedStatementEntryList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /payments/{paymentId}:
    get:
      operationId: getPayment
      parameters:
      - in: path
        name: paymentId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - payments
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StatementEntry'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /payments/callback:
    post:
      operationId: receivePaymentCallback
      description: The payment provider calls this, in its own format, when an authorization
        is decided.
      tags:
      - payments
      security:
      - {}
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
  /payments/monthly-totals:
    get:
      operationId: listMonthlyTotals
      tags:
      - payments
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/MonthlyTotal'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /profile-choices:
    get:
      operationId: getProfileChoices
      tags:
      - profile-choices
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ProfileChoices'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /verification-decisions:
    get:
      operationId: listVerificationDecisions
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: search
        schema:
          type: string
          default: ''
          maxLength: 100
      tags:
      - verification-decisions
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedVerificationDecisionList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /verification-files/{fileId}:
    get:
      operationId: getVerificationFile
      parameters:
      - in: path
        name: fileId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - verification-files
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
components:
  schemas:
    AccountKeys:
      type: object
      properties:
        currentKeyId:
          type: string
          format: uuid
          nullable: true
        keys:
          type: array
          items:
            $ref: '#/components/schemas/PublicKey'
          description: Newest first.
        backups:
          type: array
          items:
            $ref: '#/components/schemas/KeyBackup'
          description: Newest first.
        passkeyDomain:
          type: string
          readOnly: true
          description: The WebAuthn relying party id.
      required:
      - backups
      - currentKeyId
      - keys
      - passkeyDomain
    Application:
      type: object
      description: The fields that every representation of a lawyer has.
      properties:
        id:
          type: string
          format: uuid
        displayName:
          type: string
        photoUrl:
          type: string
          nullable: true
          description: Relative to the API address.
        areas:
          type: array
          items:
            $ref: '#/components/schemas/AreaEnum'
        city:
          type: string
        languages:
          type: array
          items:
            type: string
        barAssociation:
          type: string
        registryNo:
          type: string
        submittedAt:
          type: string
          format: date-time
        version:
          type: integer
        verification:
          $ref: '#/components/schemas/VerificationEnum'
        largePhotoUrl:
          type: string
          nullable: true
        admittedYear:
          type: integer
        files:
          type: array
          items:
            $ref: '#/components/schemas/VerificationFile'
        decisions:
          type: array
          items:
            $ref: '#/components/schemas/VerificationDecision'
        isRegistryNoTaken:
          type: boolean
          readOnly: true
        isRevocable:
          type: boolean
          readOnly: true
      required:
      - admittedYear
      - areas
      - barAssociation
      - city
      - decisions
      - displayName
      - files
      - id
      - isRegistryNoTaken
      - isRevocable
      - languages
      - largePhotoUrl
      - photoUrl
      - registryNo
      - submittedAt
      - verification
      - version
    ApplicationSummary:
      type: object
      description: The fields that every representation of a lawyer has.
      properties:
        id:
          type: string
          format: uuid
        displayName:
          type: string
        photoUrl:
          type: string
          nullable: true
          description: Relative to the API address.
        areas:
          type: array
          items:
            $ref: '#/components/schemas/AreaEnum'
        city:
          type: string
        languages:
          type: array
          items:
            type: string
        barAssociation:
          type: string
        registryNo:
          type: string
        submittedAt:
          type: string
          format: date-time
      required:
      - areas
      - barAssociation
      - city
      - displayName
      - id
      - languages
      - photoUrl
      - registryNo
      - submittedAt
    ApprovalRequest:
      type: object
      properties:
        version:
          type: integer
          description: The application version that the verifier saw.
      required:
      - version
    ApproveKeyTransferRequest:
      type: object
      properties:
        senderKeyId:
          type: string
          format: uuid
        nonce:
          type: string
          format: byte
        ciphertext:
          type: string
          format: byte
      required:
      - ciphertext
      - nonce
      - senderKeyId
    AreaEnum:
      enum:
      - criminal
      - family
      - labour
      - enforcement
      - tenancy
      - commercial
      - inheritance
      - immigration
      - consumer
      - tax
      type: string
    Availability:
      type: object
      properties:
        blocks:
          type: array
          items:
            $ref: '#/components/schemas/AvailabilityBlock'
        exceptionDates:
          type: array
          items:
            type: string
            format: date
        closedSlots:
          type: array
          items:
            type: string
            format: date-time
        weeklySlotTimes:
          type: array
          items:
            type: array
            items:
              type: string
              pattern: ^([01][0-9]|2[0-3]):[03]0$
          description: For each weekday, Monday first, the times at which `blocks`
            start a slot.
      required:
      - blocks
      - closedSlots
      - exceptionDates
      - weeklySlotTimes
    AvailabilityBlock:
      type: object
      description: Weekly hours in Europe/Istanbul. When `end` <= `start`, the block
        ends on the next day.
      properties:
        weekday:
          type: integer
          maximum: 6
          minimum: 0
          description: 0 is Monday.
        start:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[03]0$
        end:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[03]0$
      required:
      - end
      - start
      - weekday
    AvailabilityBlockRequest:
      type: object
      description: Weekly hours in Europe/Istanbul. When `end` <= `start`, the block
        ends on the next day.
      properties:
        weekday:
          type: integer
          maximum: 6
          minimum: 0
          description: 0 is Monday.
        start:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[03]0$
        end:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[03]0$
      required:
      - end
      - start
      - weekday
    BackupMethodEnum:
      enum:
      - code
      - passkey
      - device
      type: string
    BarAssociationEnum:
      enum:
      - Adana Barosu
      - Adıyaman Barosu
      - Afyonkarahisar Barosu
      - Ağrı Barosu
      - Aksaray Barosu
      - Amasya Barosu
      - Ankara Barosu
      - Ankara 2 No'lu Barosu
      - Antalya Barosu
      - Ardahan Barosu
      - Artvin Barosu
      - Aydın Barosu
      - Balıkesir Barosu
      - Bartın Barosu
      - Batman Barosu
      - Bayburt Barosu
      - Bilecik Barosu
      - Bingöl Barosu
      - Bitlis Barosu
      - Bolu Barosu
      - Burdur Barosu
      - Bursa Barosu
      - Çanakkale Barosu
      - Çankırı Barosu
      - Çorum Barosu
      - Denizli Barosu
      - Diyarbakır Barosu
      - Düzce Barosu
      - Edirne Barosu
      - Elazığ Barosu
      - Erzincan Barosu
      - Erzurum Barosu
      - Eskişehir Barosu
      - Gaziantep Barosu
      - Giresun Barosu
      - Gümüşhane Barosu
      - Hakkari Barosu
      - Hatay Barosu
      - Iğdır Barosu
      - Isparta Barosu
      - İstanbul Barosu
      - İstanbul 2 No'lu Barosu
      - İzmir Barosu
      - Kahramanmaraş Barosu
      - Karabük Barosu
      - Karaman Barosu
      - Kars Barosu
      - Kastamonu Barosu
      - Kayseri Barosu
      - Kırıkkale Barosu
      - Kırklareli Barosu
      - Kırşehir Barosu
      - Kilis Barosu
      - Kocaeli Barosu
      - Konya Barosu
      - Kütahya Barosu
      - Malatya Barosu
      - Manisa Barosu
      - Mardin Barosu
      - Mersin Barosu
      - Muğla Barosu
      - Muş Barosu
      - Nevşehir Barosu
      - Niğde Barosu
      - Ordu Barosu
      - Osmaniye Barosu
      - Rize Barosu
      - Sakarya Barosu
      - Samsun Barosu
      - Siirt Barosu
      - Sinop Barosu
      - Sivas Barosu
      - Şanlıurfa Barosu
      - Şırnak Barosu
      - Tekirdağ Barosu
      - Tokat Barosu
      - Trabzon Barosu
      - Tunceli Barosu
      - Uşak Barosu
      - Van Barosu
      - Yalova Barosu
      - Yozgat Barosu
      - Zonguldak Barosu
      type: string
    CallJoin:
      type: object
      properties:
        id:
          type: string
          format: uuid
        number:
          type: integer
          description: Counts the user's joins of this call, from 1.
        token:
          type: string
        expiresAt:
          type: string
          format: date-time
        iceServers:
          type: array
          items:
            $ref: '#/components/schemas/IceServer'
      required:
      - expiresAt
      - iceServers
      - id
      - number
      - token
    CancelConsultationRequest:
      type: object
      properties:
        costKurus:
          type: integer
          minimum: 0
          description: The cost that the user saw. The request is refused if it has
            risen.
    CityEnum:
      enum:
      - Adana
      - Adıyaman
      - Afyonkarahisar
      - Ağrı
      - Aksaray
      - Amasya
      - Ankara
      - Antalya
      - Ardahan
      - Artvin
      - Aydın
      - Balıkesir
      - Bartın
      - Batman
      - Bayburt
      - Bilecik
      - Bingöl
      - Bitlis
      - Bolu
      - Burdur
      - Bursa
      - Çanakkale
      - Çankırı
      - Çorum
      - Denizli
      - Diyarbakır
      - Düzce
      - Edirne
      - Elazığ
      - Erzincan
      - Erzurum
      - Eskişehir
      - Gaziantep
      - Giresun
      - Gümüşhane
      - Hakkari
      - Hatay
      - Iğdır
      - Isparta
      - İstanbul
      - İzmir
      - Kahramanmaraş
      - Karabük
      - Karaman
      - Kars
      - Kastamonu
      - Kayseri
      - Kırıkkale
      - Kırklareli
      - Kırşehir
      - Kilis
      - Kocaeli
      - Konya
      - Kütahya
      - Malatya
      - Manisa
      - Mardin
      - Mersin
      - Muğla
      - Muş
      - Nevşehir
      - Niğde
      - Ordu
      - Osmaniye
      - Rize
      - Sakarya
      - Samsun
      - Siirt
      - Sinop
      - Sivas
      - Şanlıurfa
      - Şırnak
      - Tekirdağ
      - Tokat
      - Trabzon
      - Tunceli
      - Uşak
      - Van
      - Yalova
      - Yozgat
      - Zonguldak
      type: string
    CodeRequest:
      type: object
      properties:
        codeId:
          type: string
          format: uuid
        code:
          type: string
          minLength: 1
          pattern: ^[0-9]{6}$
      required:
      - code
      - codeId
    ConfirmPasswordResetRequest:
      type: object
      properties:
        codeId:
          type: string
          format: uuid
        code:
          type: string
          minLength: 1
          pattern: ^[0-9]{6}$
        deviceName:
          type: string
          default: ''
          maxLength: 100
        password:
          type: string
          writeOnly: true
          minLength: 1
          maxLength: 128
      required:
      - code
      - codeId
      - password
    ConfirmSignUpRequest:
      type: object
      properties:
        codeId:
          type: string
          format: uuid
        code:
          type: string
          minLength: 1
          pattern: ^[0-9]{6}$
        deviceName:
          type: string
          default: ''
          maxLength: 100
      required:
      - code
      - codeId
    ConsentRequest:
      type: object
      properties:
        privacyNoticeRead:
          type: boolean
        termsAccepted:
          type: boolean
      required:
      - privacyNoticeRead
      - termsAccepted
    Consultation:
      type: object
      description: A consultation as one participant sees it now.
      properties:
        id:
          type: string
          format: uuid
        version:
          type: integer
          description: Increases with each change.
        clientId:
          type: string
          format: uuid
          nullable: true
        lawyerId:
          type: string
          format: uuid
          nullable: true
        client:
          allOf:
          - $ref: '#/components/schemas/ConsultationClient'
          nullable: true
        lawyer:
          allOf:
          - $ref: '#/components/schemas/ConsultationLawyer'
          nullable: true
        area:
          $ref: '#/components/schemas/AreaEnum'
        type:
          $ref: '#/components/schemas/ConsultationTypeEnum'
        mode:
          $ref: '#/components/schemas/ConsultationModeEnum'
        start:
          type: string
          format: date-time
        end:
          type: string
          format: date-time
        durationMin:
          type: integer
        createdAt:
          type: string
          format: date-time
        status:
          $ref: '#/components/schemas/ConsultationStatusEnum'
        endReason:
          nullable: true
          oneOf:
          - $ref: '#/components/schemas/EndReasonEnum'
          - $ref: '#/components/schemas/NullEnum'
        timeline:
          type: array
          items:
            $ref: '#/components/schemas/TimelineEntry'
        staleAt:
          type: string
          format: date-time
          nullable: true
          description: When the clock alone next changes the status, actions or cancellation
            cost.
        feeKurus:
          type: integer
        currency:
          type: string
        paymentId:
          type: string
          format: uuid
          nullable: true
        payment:
          allOf:
          - $ref: '#/components/schemas/Payment'
          nullable: true
        lateCancellationPolicy:
          $ref: '#/components/schemas/LateCancellationPolicyEnum'
        freeCancellationUntil:
          type: string
          format: date-time
          nullable: true
          description: Null if always free.
        holdExpiresAt:
          type: string
          format: date-time
          nullable: true
        confirmationDeadline:
          type: string
          format: date-time
          nullable: true
        expectedConfirmationDeadline:
          type: string
          format: date-time
          nullable: true
          description: For an unpaid hold, the confirmation deadline if it were paid
            now.
        latestRescheduleStart:
          type: string
          format: date-time
          nullable: true
        joinOpensAt:
          type: string
          format: date-time
          nullable: true
        closesAt:
          type: string
          format: date-time
        reminders:
          type: array
          items:
            $ref: '#/components/schemas/Reminder'
          description: Those that are still to come.
        actions:
          type: array
          items:
            $ref: '#/components/schemas/ConsultationActionEnum'
        cancellationCostKurus:
          type: integer
      required:
      - actions
      - area
      - cancellationCostKurus
      - client
      - clientId
      - closesAt
      - confirmationDeadline
      - createdAt
      - currency
      - durationMin
      - end
      - endReason
      - expectedConfirmationDeadline
      - feeKurus
      - freeCancellationUntil
      - holdExpiresAt
      - id
      - joinOpensAt
      - lateCancellationPolicy
      - latestRescheduleStart
      - lawyer
      - lawyerId
      - mode
      - payment
      - paymentId
      - reminders
      - staleAt
      - start
      - status
      - timeline
      - type
      - version
    ConsultationActionEnum:
      enum:
      - pay
      - confirm
      - decline
      - cancel
      - reschedule
      - join
      - message
      - complete
      - refund
      type: string
    ConsultationClient:
      type: object
      properties:
        id:
          type: string
          format: uuid
        fullName:
          type: string
        key:
          allOf:
          - $ref: '#/components/schemas/PublicKey'
          nullable: true
      required:
      - fullName
      - id
      - key
    ConsultationLawyer:
      type: object
      properties:
        id:
          type: string
          format: uuid
        displayName:
          type: string
        photoUrl:
          type: string
          nullable: true
        barAssociation:
          type: string
        key:
          allOf:
          - $ref: '#/components/schemas/PublicKey'
          nullable: true
      required:
      - barAssociation
      - displayName
      - id
      - key
      - photoUrl
    ConsultationModeEnum:
      enum:
      - scheduled
      - instant
      type: string
    ConsultationStatusEnum:
      enum:
      - payment_pending
      - pending_confirmation
      - confirmed
      - declined
      - in_progress
      - completed
      - cancelled
      - expired
      type: string
    ConsultationTypeEnum:
      enum:
      - video
      - voice
      - message
      type: string
    ContactChangeRequest:
      type: object
      properties:
        codeId:
          type: string
          format: uuid
        code:
          type: string
          minLength: 1
          pattern: ^[0-9]{6}$
        emailOrPhone:
          type: string
          minLength: 1
          maxLength: 254
      required:
      - code
      - codeId
      - emailOrPhone
    CreateCallJoinRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
      required:
      - id
    CreateConsultationRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        lawyerId:
          type: string
          format: uuid
        area:
          $ref: '#/components/schemas/AreaEnum'
        type:
          $ref: '#/components/schemas/ConsultationTypeEnum'
        mode:
          $ref: '#/components/schemas/ConsultationModeEnum'
        start:
          type: string
          format: date-time
          nullable: true
          description: Required if mode=scheduled, otherwise ignored.
        feeKurus:
          type: integer
          minimum: 1
          description: The fee that the client saw.
      required:
      - area
      - feeKurus
      - id
      - lawyerId
      - mode
      - type
    CreateKeyBackupRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        keyId:
          type: string
          format: uuid
        method:
          $ref: '#/components/schemas/StoredBackupMethodEnum'
        nonce:
          type: string
          format: byte
        ciphertext:
          type: string
          format: byte
        credentialId:
          description: The passkey's credential id in base64url; empty for a recovery
            code.
          oneOf:
          - type: string
            default: ''
            maxLength: 1364
            pattern: ^[A-Za-z0-9_-]*$
          - type: string
            maxLength: 0
        reauthentication:
          $ref: '#/components/schemas/CodeRequest'
      required:
      - ciphertext
      - id
      - keyId
      - method
      - nonce
    CreateKeyRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        publicKey:
          type: string
          format: byte
        reauthentication:
          $ref: '#/components/schemas/CodeRequest'
      required:
      - id
      - publicKey
    CreateKeyTransferRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
      required:
      - id
    CurrentUser:
      type: object
      properties:
        id:
          type: string
          format: uuid
        role:
          $ref: '#/components/schemas/RoleEnum'
        email:
          type: string
          nullable: true
        phone:
          type: string
          nullable: true
        fullName:
          type: string
        language:
          $ref: '#/components/schemas/LanguageEnum'
        birthDate:
          type: string
          format: date
        consentVersion:
          type: string
        consentAt:
          type: string
          format: date-time
          nullable: true
        consentRequired:
          type: boolean
        createdAt:
          type: string
          format: date-time
        publicKey:
          type: string
          nullable: true
        backupMethods:
          type: array
          items:
            $ref: '#/components/schemas/BackupMethodEnum'
      required:
      - backupMethods
      - birthDate
      - consentAt
      - consentRequired
      - consentVersion
      - createdAt
      - email
      - fullName
      - id
      - language
      - phone
      - publicKey
      - role
    Device:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        createdAt:
          type: string
          format: date-time
        lastActiveAt:
          type: string
          format: date-time
          description: Accurate to the token's refresh interval.
          readOnly: true
        isCurrent:
          type: boolean
          readOnly: true
      required:
      - createdAt
      - id
      - isCurrent
      - lastActiveAt
      - name
    Document:
      type: object
      properties:
        id:
          type: string
          format: uuid
        consultationId:
          type: string
          format: uuid
        ownerId:
          type: string
          format: uuid
          nullable: true
        senderKey:
          $ref: '#/components/schemas/PublicKey'
        recipientKey:
          $ref: '#/components/schemas/PublicKey'
        fileName:
          type: string
          format: byte
        mimeType:
          type: string
        sizeBytes:
          type: integer
          description: The size of the plaintext.
        wrappedKeys:
          type: object
          additionalProperties:
            type: string
        uploadedAt:
          type: string
          format: date-time
      required:
      - consultationId
      - fileName
      - id
      - mimeType
      - ownerId
      - recipientKey
      - senderKey
      - sizeBytes
      - uploadedAt
      - wrappedKeys
    EndReasonEnum:
      enum:
      - completed_by_client
      - completed_by_lawyer
      - time_elapsed
      - declined_by_lawyer
      - hold_released
      - cancelled_by_client
      - late_cancellation
      - cancelled_by_lawyer
      - client_no_show
      - verification_revoked
      - account_deleted
      - hold_expired
      - confirmation_timeout
      - lawyer_no_show
      - call_not_connected
      - call_too_short
      - lawyer_no_reply
      type: string
    Fees:
      type: object
      description: Fees in kuruş. Null means that the consultation type is not offered.
      properties:
        video:
          type: integer
          maximum: 100000000
          minimum: 1
          nullable: true
        voice:
          type: integer
          maximum: 100000000
          minimum: 1
          nullable: true
        message:
          type: integer
          maximum: 100000000
          minimum: 1
          nullable: true
      required:
      - message
      - video
      - voice
    FeesRequest:
      type: object
      description: Fees in kuruş. Null means that the consultation type is not offered.
      properties:
        video:
          type: integer
          maximum: 100000000
          minimum: 1
          nullable: true
        voice:
          type: integer
          maximum: 100000000
          minimum: 1
          nullable: true
        message:
          type: integer
          maximum: 100000000
          minimum: 1
          nullable: true
      required:
      - message
      - video
      - voice
    Health:
      type: object
      properties:
        database:
          type: boolean
        redis:
          type: boolean
        periodicTasks:
          type: boolean
      required:
      - database
      - periodicTasks
      - redis
    IceServer:
      type: object
      properties:
        urls:
          type: array
          items:
            type: string
        username:
          type: string
        credential:
          type: string
      required:
      - credential
      - urls
      - username
    KeyBackup:
      type: object
      properties:
        id:
          type: string
          format: uuid
        keyId:
          type: string
          format: uuid
        method:
          $ref: '#/components/schemas/StoredBackupMethodEnum'
        nonce:
          type: string
          format: byte
        ciphertext:
          type: string
          format: byte
        credentialId:
          description: The passkey's credential id in base64url; empty for a recovery
            code.
          oneOf:
          - type: string
            default: ''
            maxLength: 1364
            pattern: ^[A-Za-z0-9_-]*$
          - type: string
            maxLength: 0
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - ciphertext
      - createdAt
      - id
      - keyId
      - method
      - nonce
    KeyTransfer:
      type: object
      properties:
        id:
          type: string
          format: uuid
        deviceName:
          type: string
        expiresAt:
          type: string
          format: date-time
        senderKey:
          allOf:
          - $ref: '#/components/schemas/PublicKey'
          nullable: true
          description: Null until approved.
        nonce:
          type: string
          format: byte
          nullable: true
        ciphertext:
          type: string
          format: byte
          nullable: true
      required:
      - ciphertext
      - deviceName
      - expiresAt
      - id
      - nonce
      - senderKey
    LanguageEnum:
      enum:
      - tr
      - en
      type: string
    LanguagesEnum:
      enum:
      - tr
      - en
      - ku
      - ar
      - de
      - fr
      - ru
      - fa
      - az
      - uk
      - es
      - it
      - nl
      - bg
      - el
      - zh
      type: string
    LateCancellationPolicyEnum:
      enum:
      - full_refund
      - no_refund
      type: string
    Lawyer:
      type: object
      description: The fields that every representation of a lawyer has.
      properties:
        id:
          type: string
          format: uuid
        displayName:
          type: string
        photoUrl:
          type: string
          nullable: true
          description: Relative to the API address.
        areas:
          type: array
          items:
            $ref: '#/components/schemas/AreaEnum'
        city:
          type: string
        languages:
          type: array
          items:
            type: string
        fees:
          $ref: '#/components/schemas/Fees'
        online:
          type: boolean
        largePhotoUrl:
          type: string
          nullable: true
        barAssociation:
          type: string
        admittedYear:
          type: integer
        lateCancellationPolicy:
          $ref: '#/components/schemas/LateCancellationPolicyEnum'
      required:
      - admittedYear
      - areas
      - barAssociation
      - city
      - displayName
      - fees
      - id
      - languages
      - largePhotoUrl
      - lateCancellationPolicy
      - online
      - photoUrl
    LawyerProfile:
      type: object
      description: A profile as its owner sees it.
      properties:
        id:
          type: string
          format: uuid
        displayName:
          type: string
        photoUrl:
          type: string
          nullable: true
          description: Relative to the API address.
        areas:
          type: array
          items:
            $ref: '#/components/schemas/AreaEnum'
        city:
          type: string
        languages:
          type: array
          items:
            type: string
        largePhotoUrl:
          type: string
          nullable: true
        barAssociation:
          type: string
        registryNo:
          type: string
        admittedYear:
          type: integer
          nullable: true
        verification:
          $ref: '#/components/schemas/VerificationEnum'
        rejectReason:
          type: string
        submittedAt:
          type: string
          format: date-time
          nullable: true
        online:
          type: boolean
          description: The state of the lawyer's toggle.
        fees:
          $ref: '#/components/schemas/Fees'
        lateCancellationPolicy:
          $ref: '#/components/schemas/LateCancellationPolicyEnum'
      required:
      - admittedYear
      - areas
      - barAssociation
      - city
      - displayName
      - fees
      - id
      - languages
      - largePhotoUrl
      - lateCancellationPolicy
      - online
      - photoUrl
      - registryNo
      - rejectReason
      - submittedAt
      - verification
    LawyerSummary:
      type: object
      description: The fields that every representation of a lawyer has.
      properties:
        id:
          type: string
          format: uuid
        displayName:
          type: string
        photoUrl:
          type: string
          nullable: true
          description: Relative to the API address.
        areas:
          type: array
          items:
            $ref: '#/components/schemas/AreaEnum'
        city:
          type: string
        languages:
          type: array
          items:
            type: string
        fees:
          $ref: '#/components/schemas/Fees'
        online:
          type: boolean
      required:
      - areas
      - city
      - displayName
      - fees
      - id
      - languages
      - online
      - photoUrl
    MarkNotificationsReadRequest:
      type: object
      properties:
        ids:
          type: array
          items:
            type: string
            format: uuid
          description: Omit to mark every notification as read.
          maxItems: 100
    Message:
      type: object
      properties:
        id:
          type: string
          format: uuid
        consultationId:
          type: string
          format: uuid
        sequence:
          type: integer
        senderId:
          type: string
          format: uuid
          nullable: true
        senderKey:
          $ref: '#/components/schemas/PublicKey'
        recipientKey:
          $ref: '#/components/schemas/PublicKey'
        nonce:
          type: string
          format: byte
          nullable: true
        ciphertext:
          type: string
          format: byte
          nullable: true
        document:
          allOf:
          - $ref: '#/components/schemas/Document'
          nullable: true
        sentAt:
          type: string
          format: date-time
        deliveredAt:
          type: string
          format: date-time
          nullable: true
      required:
      - ciphertext
      - consultationId
      - deliveredAt
      - document
      - id
      - nonce
      - recipientKey
      - senderId
      - senderKey
      - sentAt
      - sequence
    MonthlyTotal:
      type: object
      properties:
        month:
          type: string
          format: date
          description: The first day of a Europe/Istanbul month.
        authorizedKurus:
          type: integer
        capturedKurus:
          type: integer
        refundedKurus:
          type: integer
      required:
      - authorizedKurus
      - capturedKurus
      - month
      - refundedKurus
    Notification:
      type: object
      properties:
        id:
          type: string
          format: uuid
        kind:
          $ref: '#/components/schemas/NotificationKindEnum'
        consultationId:
          type: string
          format: uuid
          nullable: true
        consultationStart:
          type: string
          format: date-time
          nullable: true
        createdAt:
          type: string
          format: date-time
        isRead:
          type: boolean
      required:
      - consultationId
      - consultationStart
      - createdAt
      - id
      - isRead
      - kind
    NotificationKindEnum:
      enum:
      - request_sent
      - request_received
      - rescheduled
      - confirmed
      - declined
      - started
      - completed
      - cancelled
      - expired
      - hold_ended
      - call_missed
      - payment_refunded
      - reminder_24_hours
      - reminder_15_minutes
      - message_received
      - verification_approved
      - verification_rejected
      - verification_revoked
      type: string
    NotificationPreferences:
      type: object
      properties:
        statusChanges:
          type: boolean
        reminders:
          type: boolean
        messages:
          type: boolean
      required:
      - messages
      - reminders
      - statusChanges
    NullEnum:
      enum:
      - null
    Operator:
      type: object
      properties:
        name:
          type: string
        address:
          type: string
        email:
          type: string
        mersisNumber:
          type: string
        kepAddress:
          type: string
      required:
      - address
      - email
      - kepAddress
      - mersisNumber
      - name
    OutcomeEnum:
      enum:
      - approved
      - rejected
      - revoked
      type: string
    PaginatedApplicationSummaryList:
      type: object
      required:
      - results
      - nextCursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ApplicationSummary'
        nextCursor:
          type: string
          nullable: true
    PaginatedConsultationList:
      type: object
      required:
      - results
      - nextCursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Consultation'
        nextCursor:
          type: string
          nullable: true
    PaginatedDeviceList:
      type: object
      required:
      - results
      - nextCursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Device'
        nextCursor:
          type: string
          nullable: true
    PaginatedDocumentList:
      type: object
      required:
      - results
      - nextCursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Document'
        nextCursor:
          type: string
          nullable: true
    PaginatedNotificationList:
      type: object
      required:
      - results
      - nextCursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Notification'
        nextCursor:
          type: string
          nullable: true
    PaginatedStatementEntryList:
      type: object
      required:
      - results
      - nextCursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/StatementEntry'
        nextCursor:
          type: string
          nullable: true
    PaginatedVerificationDecisionList:
      type: object
      required:
      - results
      - nextCursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/VerificationDecision'
        nextCursor:
          type: string
          nullable: true
    PasswordChangeRequest:
      type: object
      properties:
        currentPassword:
          type: string
          writeOnly: true
          minLength: 1
          maxLength: 128
        password:
          type: string
          writeOnly: true
          minLength: 1
          maxLength: 128
      required:
      - currentPassword
      - password
    PasswordResetRequest:
      type: object
      properties:
        emailOrPhone:
          type: string
          minLength: 1
          maxLength: 254
      required:
      - emailOrPhone
    PatchedAvailabilityChangesRequest:
      type: object
      description: Each list that is present replaces the stored list.
      properties:
        blocks:
          type: array
          items:
            $ref: '#/components/schemas/AvailabilityBlockRequest'
          maxItems: 336
        exceptionDates:
          type: array
          items:
            type: string
            format: date
          maxItems: 400
        closedSlots:
          type: array
          items:
            type: string
            format: date-time
          maxItems: 1000
    PatchedLawyerProfileChangesRequest:
      type: object
      properties:
        displayName:
          type: string
          minLength: 1
          maxLength: 80
        areas:
          type: array
          items:
            $ref: '#/components/schemas/AreaEnum'
          minItems: 1
        city:
          $ref: '#/components/schemas/CityEnum'
        languages:
          type: array
          items:
            $ref: '#/components/schemas/LanguagesEnum'
          minItems: 1
        barAssociation:
          $ref: '#/components/schemas/BarAssociationEnum'
        registryNo:
          type: string
          minLength: 1
        admittedYear:
          type: integer
          minimum: 1950
        online:
          type: boolean
        fees:
          $ref: '#/components/schemas/FeesRequest'
        lateCancellationPolicy:
          $ref: '#/components/schemas/LateCancellationPolicyEnum'
    PatchedNotificationPreferencesRequest:
      type: object
      properties:
        statusChanges:
          type: boolean
        reminders:
          type: boolean
        messages:
          type: boolean
    PatchedUserUpdateRequest:
      type: object
      properties:
        fullName:
          type: string
          minLength: 2
          maxLength: 100
        language:
          $ref: '#/components/schemas/LanguageEnum'
    Payment:
      type: object
      properties:
        id:
          type: string
          format: uuid
        amountKurus:
          type: integer
        status:
          $ref: '#/components/schemas/PaymentStatusEnum'
        pendingOperation:
          nullable: true
          oneOf:
          - $ref: '#/components/schemas/PendingOperationEnum'
          - $ref: '#/components/schemas/NullEnum'
        actionUrl:
          type: string
          nullable: true
          readOnly: true
      required:
      - actionUrl
      - amountKurus
      - id
      - pendingOperation
      - status
    PaymentStatusEnum:
      enum:
      - pending
      - action_required
      - declined
      - authorized
      - captured
      - voided
      - refunded
      type: string
    PendingCode:
      type: object
      properties:
        codeId:
          type: string
          format: uuid
        sentTo:
          type: string
        expiresAt:
          type: string
          format: date-time
        resendAvailableAt:
          type: string
          format: date-time
      required:
      - codeId
      - expiresAt
      - resendAvailableAt
      - sentTo
    PendingOperationEnum:
      enum:
      - authorize
      - capture
      - void
      - refund
      type: string
    PhotoUploadRequest:
      type: object
      properties:
        photo:
          type: string
          format: binary
          description: JPEG, PNG, WebP or HEIC; 15 MB and 64 MP at most.
      required:
      - photo
    ProfileChoices:
      type: object
      properties:
        cities:
          type: array
          items:
            type: string
        barAssociations:
          type: array
          items:
            type: string
        languages:
          type: array
          items:
            type: string
      required:
      - barAssociations
      - cities
      - languages
    PublicKey:
      type: object
      properties:
        id:
          type: string
          format: uuid
        publicKey:
          type: string
          description: An X25519 public key in base64.
      required:
      - id
      - publicKey
    RejectionRequest:
      type: object
      properties:
        version:
          type: integer
          description: The application version that the verifier saw.
        reason:
          type: string
          minLength: 1
          description: Shown to the lawyer.
          maxLength: 500
      required:
      - reason
      - version
    Reminder:
      type: object
      properties:
        kind:
          $ref: '#/components/schemas/NotificationKindEnum'
        at:
          type: string
          format: date-time
      required:
      - at
      - kind
    RescheduleConsultationRequest:
      type: object
      properties:
        start:
          type: string
          format: date-time
      required:
      - start
    RevocationRequest:
      type: object
      properties:
        reason:
          type: string
          minLength: 1
          description: Shown to the lawyer.
          maxLength: 500
      required:
      - reason
    RoleEnum:
      enum:
      - client
      - lawyer
      - verifier
      type: string
    Session:
      type: object
      properties:
        token:
          type: string
        user:
          $ref: '#/components/schemas/User'
      required:
      - token
      - user
    SignInRequest:
      type: object
      properties:
        deviceName:
          type: string
          default: ''
          maxLength: 100
        emailOrPhone:
          type: string
          minLength: 1
          maxLength: 254
        password:
          type: string
          writeOnly: true
          minLength: 1
          maxLength: 128
      required:
      - emailOrPhone
      - password
    SignUpRequest:
      type: object
      properties:
        privacyNoticeRead:
          type: boolean
        termsAccepted:
          type: boolean
        role:
          $ref: '#/components/schemas/SignUpRoleEnum'
        emailOrPhone:
          type: string
          minLength: 1
          maxLength: 254
        password:
          type: string
          writeOnly: true
          minLength: 1
          maxLength: 128
        birthDate:
          type: string
          format: date
        language:
          allOf:
          - $ref: '#/components/schemas/LanguageEnum'
          default: tr
      required:
      - birthDate
      - emailOrPhone
      - password
      - privacyNoticeRead
      - role
      - termsAccepted
    SignUpRoleEnum:
      enum:
      - client
      - lawyer
      type: string
    Slot:
      type: object
      properties:
        start:
          type: string
          format: date-time
      required:
      - start
    StatementEntry:
      type: object
      description: A payment with the details of its consultation. A deleted account's
        name is null.
      properties:
        id:
          type: string
          format: uuid
        amountKurus:
          type: integer
        status:
          $ref: '#/components/schemas/PaymentStatusEnum'
        pendingOperation:
          nullable: true
          oneOf:
          - $ref: '#/components/schemas/PendingOperationEnum'
          - $ref: '#/components/schemas/NullEnum'
        actionUrl:
          type: string
          nullable: true
          readOnly: true
        consultationId:
          type: string
          format: uuid
        transactedAt:
          type: string
          format: date-time
        type:
          $ref: '#/components/schemas/ConsultationTypeEnum'
        start:
          type: string
          format: date-time
        clientName:
          type: string
          nullable: true
        lawyerName:
          type: string
          nullable: true
        isRefundable:
          type: boolean
          description: Whether the lawyer can refund it now.
      required:
      - actionUrl
      - amountKurus
      - clientName
      - consultationId
      - id
      - isRefundable
      - lawyerName
      - pendingOperation
      - start
      - status
      - transactedAt
      - type
    StoredBackupMethodEnum:
      enum:
      - code
      - passkey
      type: string
    TimelineEntry:
      type: object
      properties:
        status:
          $ref: '#/components/schemas/ConsultationStatusEnum'
        at:
          type: string
          format: date-time
      required:
      - at
      - status
    UnreadNotificationCount:
      type: object
      properties:
        count:
          type: integer
      required:
      - count
    UnreadThread:
      type: object
      properties:
        consultationId:
          type: string
          format: uuid
        unreadCount:
          type: integer
        undeliveredCount:
          type: integer
      required:
      - consultationId
      - undeliveredCount
      - unreadCount
    UploadDocumentRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        consultationId:
          type: string
          format: uuid
        senderKeyId:
          type: string
          format: uuid
        recipientKeyId:
          type: string
          format: uuid
        fileName:
          type: string
          format: byte
        mimeType:
          type: string
          minLength: 1
          maxLength: 255
          pattern: ^[A-Za-z0-9.+_-]+/[A-Za-z0-9.+_-]+$
        wrappedKeys:
          type: object
          additionalProperties:
            type: string
            format: byte
          description: The wrapped file key of each participant, by user id.
        content:
          type: string
          format: binary
      required:
      - consultationId
      - content
      - fileName
      - id
      - mimeType
      - recipientKeyId
      - senderKeyId
      - wrappedKeys
    User:
      type: object
      properties:
        id:
          type: string
          format: uuid
        role:
          $ref: '#/components/schemas/RoleEnum'
        email:
          type: string
          nullable: true
        phone:
          type: string
          nullable: true
        fullName:
          type: string
        language:
          $ref: '#/components/schemas/LanguageEnum'
        birthDate:
          type: string
          format: date
        consentVersion:
          type: string
        consentAt:
          type: string
          format: date-time
          nullable: true
        consentRequired:
          type: boolean
        createdAt:
          type: string
          format: date-time
      required:
      - birthDate
      - consentAt
      - consentRequired
      - consentVersion
      - createdAt
      - email
      - fullName
      - id
      - language
      - phone
      - role
    VerificationDecision:
      type: object
      properties:
        id:
          type: string
          format: uuid
        lawyerId:
          type: string
          format: uuid
        displayName:
          type: string
        barAssociation:
          type: string
        registryNo:
          type: string
        outcome:
          $ref: '#/components/schemas/OutcomeEnum'
        reason:
          type: string
        createdAt:
          type: string
          format: date-time
      required:
      - barAssociation
      - createdAt
      - displayName
      - id
      - lawyerId
      - outcome
      - reason
      - registryNo
    VerificationEnum:
      enum:
      - draft
      - submitted
      - verified
      - rejected
      type: string
    VerificationFile:
      type: object
      properties:
        kind:
          $ref: '#/components/schemas/VerificationFileKindEnum'
        id:
          type: string
          format: uuid
        uploadedAt:
          type: string
          format: date-time
        deleteAfter:
          type: string
          format: date
      required:
      - deleteAfter
      - id
      - kind
      - uploadedAt
    VerificationFileKindEnum:
      enum:
      - id_card
      - bar_card
      type: string
    ErrorResponse:
      type: object
      required:
      - type
      - errors
      properties:
        type:
          type: string
          enum:
          - validation_error
          - client_error
          - server_error
        errors:
          type: array
          items:
            type: object
            required:
            - code
            - detail
            - attr
            properties:
              code:
                type: string
              detail:
                type: string
              attr:
                type: string
                nullable: true
  securitySchemes:
    bearerAuth:
      type: http
      scheme: bearer
  responses:
    Error:
      description: The request was refused.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/ErrorResponse'
