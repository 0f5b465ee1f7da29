openapi: 3.0.3
info:
  title: Belfry
  version: 1.0.0
  description: |
    The contract between the Belfry app and its server. Both sides generate their types from it,
    and the server validates every request against it, so each limit stands here only.

    A request is checked for its token (401), then for the operation's `x-role` (403), then for its
    content (422). A maintainer has every right of an editor. An operation marked
    `x-denies-blocked` answers a blocked user with 403. String lengths count Unicode code
    points. Resident-facing text follows `Accept-Language`. JSON reads carry an `ETag` and answer
    304 to a matching `If-None-Match`.

    Realtime events use Socket.IO's WebSocket transport at `/socket.io/`; see docs/architecture.md.
security: []
paths:
  /health:
    get:
      operationId: getHealth
      tags: [system]
      summary: Confirm that the server answers; does no I/O
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }
    head:
      operationId: headHealth
      tags: [system]
      summary: The reachability probe of the app
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }
  /municipality:
    get:
      operationId: getMunicipality
      tags: [system]
      summary: Name, villages, contact and legal pages
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Municipality' }
        default: { $ref: '#/components/responses/Error' }
  /auth/request-code:
    post:
      operationId: requestCode
      tags: [account]
      summary: Mail a sign-in code
      description: >-
        The answer is the same whether or not an account exists. It is 503 `mail_unavailable` while
        an earlier code waits for an SMTP server that cannot be reached.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CodeRequest' }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }
  /auth/verify:
    post:
      operationId: verifyCode
      tags: [account]
      summary: Exchange a code for tokens, creating the account if needed
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CodeVerification' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Error' }
  /auth/refresh:
    post:
      operationId: refreshSession
      tags: [account]
      summary: Rotate a refresh token
      description: >-
        A token whose successor has never been used stays valid, so a lost response signs nobody out.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RefreshRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Error' }
  /auth/sign-out:
    post:
      operationId: signOut
      tags: [account]
      summary: Revoke the session of the access token
      security: [{ bearerAuth: [] }]
      requestBody:
        required: false
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignOutRequest' }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }
  /me:
    get:
      operationId: getMe
      tags: [account]
      summary: The signed-in user
      security: [{ bearerAuth: [] }]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateMe
      tags: [account]
      summary: Change the signed-in user
      security: [{ bearerAuth: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UserUpdate' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteMe
      tags: [account]
      summary: Delete the account with its hearts, flags and posts
      security: [{ bearerAuth: [] }]
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }
  /me/export:
    get:
      operationId: exportMe
      tags: [account]
      summary: All that the server holds on the user
      security: [{ bearerAuth: [] }]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AccountExport' }
        default: { $ref: '#/components/responses/Error' }
  /me/posts:
    get:
      operationId: listMyPosts
      tags: [board]
      summary: The user's posts, hidden ones included
      security: [{ bearerAuth: [] }]
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MyPostPage' }
        default: { $ref: '#/components/responses/Error' }
  /me/muted-users:
    get:
      operationId: listMutedUsers
      tags: [board]
      summary: The authors whom the user has muted
      security: [{ bearerAuth: [] }]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MutedUserList' }
        default: { $ref: '#/components/responses/Error' }
  /me/muted-users/{id}:
    put:
      operationId: muteUser
      tags: [board]
      summary: Hide an author's posts from this user
      security: [{ bearerAuth: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: unmuteUser
      tags: [board]
      summary: Show an author's posts again
      security: [{ bearerAuth: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }
  /media:
    post:
      operationId: uploadMedia
      tags: [media]
      summary: Upload a picture or a video
      description: >-
        See MediaLimits. An upload that is not attached within a day is removed. Files are served at the returned URLs, under /media/, with byte ranges.
      security: [{ bearerAuth: [] }]
      x-denies-blocked: true
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: '#/components/schemas/FileUpload' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Media' }
        default: { $ref: '#/components/responses/Error' }
  /attachments:
    post:
      operationId: uploadAttachment
      tags: [media]
      summary: Upload a PDF for a news item
      security: [{ bearerAuth: [] }]
      x-role: editor
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: '#/components/schemas/FileUpload' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Attachment' }
        default: { $ref: '#/components/responses/Error' }
  /news:
    get:
      operationId: listNews
      tags: [news]
      summary: Published news, 20 a page
      description: >-
        Current alerts come first, then pinned items, then the rest, each group newest first. `villageId` keeps the items for that village or for all, and every current alert.
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Search'
        - $ref: '#/components/parameters/VillageId'
        - $ref: '#/components/parameters/NewsIds'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NewsPage' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createNews
      tags: [news]
      summary: Create a news item
      security: [{ bearerAuth: [] }]
      x-role: editor
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewsInput' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NewsItem' }
        default: { $ref: '#/components/responses/Error' }
  /news/manifest:
    get:
      operationId: getNewsManifest
      tags: [news]
      summary: Ids and versions for the offline sync
      description: >-
        The current alerts, the pinned items and the newest 50 others, in the order of the news list. With `ids`, those of the given items that are published.
      parameters:
        - $ref: '#/components/parameters/NewsIds'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NewsManifest' }
        default: { $ref: '#/components/responses/Error' }
  /news/{id}:
    get:
      operationId: getNews
      tags: [news]
      summary: A published news item
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NewsItem' }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: updateNews
      tags: [news]
      summary: Replace a news item
      description: >-
        Answers 409 `version_conflict` when `version` is not the stored one. A retry with the same
        `Idempotency-Key` is not a conflict: it changes nothing and returns the stored item.
      security: [{ bearerAuth: [] }]
      x-role: editor
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewsUpdate' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NewsItem' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteNews
      tags: [news]
      summary: Delete a news item
      security: [{ bearerAuth: [] }]
      x-role: editor
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }
  /manage/news:
    get:
      operationId: listManagedNews
      tags: [news]
      summary: News of one status
      security: [{ bearerAuth: [] }]
      x-role: editor
      parameters:
        - {
            name: status,
            in: query,
            required: true,
            schema: { $ref: '#/components/schemas/NewsStatus' },
          }
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NewsPage' }
        default: { $ref: '#/components/responses/Error' }
  /manage/news/{id}:
    get:
      operationId: getManagedNews
      tags: [news]
      summary: A news item of any status
      security: [{ bearerAuth: [] }]
      x-role: editor
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NewsItem' }
        default: { $ref: '#/components/responses/Error' }
  /manage/news/{id}/delivery:
    get:
      operationId: getNewsDelivery
      tags: [news]
      summary: How many devices have received the item's push
      security: [{ bearerAuth: [] }]
      x-role: editor
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PushDelivery' }
        default: { $ref: '#/components/responses/Error' }
  /manage/push-audience:
    get:
      operationId: getPushAudience
      tags: [news]
      summary: How many devices a news push would go to
      description: >-
        Without `villageIds`, the count for all villages.
      security: [{ bearerAuth: [] }]
      x-role: editor
      parameters:
        - {
            name: villageIds,
            in: query,
            explode: false,
            schema:
              { type: array, maxItems: 50, items: { $ref: '#/components/schemas/VillageId' } },
          }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PushAudience' }
        default: { $ref: '#/components/responses/Error' }
  /posts:
    get:
      operationId: listPosts
      tags: [board]
      summary: Visible posts, 20 a page
      description: >-
        Newest first unless `order` says otherwise. Leaves out the authors whom the user has muted.
      security: [{}, { bearerAuth: [] }]
      parameters:
        - { name: category, in: query, schema: { $ref: '#/components/schemas/PostCategory' } }
        - { name: status, in: query, schema: { $ref: '#/components/schemas/ReportStatus' } }
        - { name: order, in: query, schema: { $ref: '#/components/schemas/PostOrder' } }
        - $ref: '#/components/parameters/Search'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PostPage' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createPost
      tags: [board]
      summary: Create a post
      security: [{ bearerAuth: [] }]
      x-denies-blocked: true
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PostInput' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Post' }
        default: { $ref: '#/components/responses/Error' }
  /posts/{id}:
    get:
      operationId: getPost
      tags: [board]
      summary: A post; a hidden one only for its author and editors
      security: [{}, { bearerAuth: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Post' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updatePost
      tags: [board]
      summary: Edit the text of an own post within 24 hours
      security: [{ bearerAuth: [] }]
      x-denies-blocked: true
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PostUpdate' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Post' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deletePost
      tags: [board]
      summary: Delete an own post, or withdraw a report that has a reply
      security: [{ bearerAuth: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }
  /posts/{id}/heart:
    put:
      operationId: addHeart
      tags: [board]
      summary: Give a heart
      security: [{ bearerAuth: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/HeartState' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: removeHeart
      tags: [board]
      summary: Take a heart back
      security: [{ bearerAuth: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/HeartState' }
        default: { $ref: '#/components/responses/Error' }
  /posts/{id}/flags:
    post:
      operationId: flagPost
      tags: [board]
      summary: Flag another user's post
      description: >-
        A user's second flag on a post changes nothing, so a retry is safe.
      security: [{ bearerAuth: [] }]
      x-denies-blocked: true
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/FlagInput' }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }
  /posts/{id}/status:
    put:
      operationId: setReportStatus
      tags: [board]
      summary: Change the status of a report, or add a reply under the same status
      security: [{ bearerAuth: [] }]
      x-role: editor
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReportStatusInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Post' }
        default: { $ref: '#/components/responses/Error' }
  /posts/{id}/visibility:
    put:
      operationId: setPostVisibility
      tags: [board]
      summary: Hide, restore or keep a post, which resolves its flags
      security: [{ bearerAuth: [] }]
      x-role: editor
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/VisibilityInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Post' }
        default: { $ref: '#/components/responses/Error' }
  /board/activity:
    get:
      operationId: getBoardActivity
      tags: [board]
      summary: The time of the newest visible post in each category
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BoardActivity' }
        default: { $ref: '#/components/responses/Error' }
  /reports/open:
    get:
      operationId: listOpenReports
      tags: [board]
      summary: Every visible report that is received or in progress
      security: [{}, { bearerAuth: [] }]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PostPage' }
        default: { $ref: '#/components/responses/Error' }
  /manage/reports:
    get:
      operationId: listManagedReports
      tags: [board]
      summary: The report queue
      description: >-
        Oldest first unless `order` says otherwise.
      security: [{ bearerAuth: [] }]
      x-role: editor
      parameters:
        - {
            name: status,
            in: query,
            required: true,
            schema: { $ref: '#/components/schemas/ReportStatus' },
          }
        - { name: order, in: query, schema: { $ref: '#/components/schemas/PostOrder' } }
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PostPage' }
        default: { $ref: '#/components/responses/Error' }
  /manage/reports/export:
    get:
      operationId: exportReports
      tags: [board]
      summary: All reports as CSV
      security: [{ bearerAuth: [] }]
      x-role: editor
      responses:
        '200':
          description: OK
          content:
            text/csv:
              schema: { type: string }
        default: { $ref: '#/components/responses/Error' }
  /manage/flagged-posts:
    get:
      operationId: listFlaggedPosts
      tags: [board]
      summary: Posts with unresolved flags, or posts that an editor has hidden
      security: [{ bearerAuth: [] }]
      x-role: editor
      parameters:
        - {
            name: queue,
            in: query,
            schema: { type: string, enum: [pending, hidden], default: pending },
          }
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FlaggedPostPage' }
        default: { $ref: '#/components/responses/Error' }
  /devices/{id}:
    put:
      operationId: putDevice
      tags: [push]
      summary: Register or update a device
      description: >-
        A token attaches the device to its user; a request without one detaches it.
      security: [{}, { bearerAuth: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/DeviceSecret'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DeviceInput' }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }
  /devices/{id}/notifications:
    get:
      operationId: listNotifications
      tags: [push]
      summary: The notifications that the device has not acknowledged, oldest first
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/DeviceSecret'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NotificationList' }
        default: { $ref: '#/components/responses/Error' }
  /devices/{id}/notifications/{notificationId}:
    delete:
      operationId: acknowledgeNotification
      tags: [push]
      summary: Acknowledge a notification
      parameters:
        - $ref: '#/components/parameters/Id'
        - {
            name: notificationId,
            in: path,
            required: true,
            schema: { $ref: '#/components/schemas/Id' },
          }
        - $ref: '#/components/parameters/DeviceSecret'
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }
  /categories:
    get:
      operationId: listCategories
      tags: [directory]
      summary: All directory categories, in order
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CategoryList' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createCategory
      tags: [directory]
      summary: Create a category at the end
      security: [{ bearerAuth: [] }]
      x-role: maintainer
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CategoryInput' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Category' }
        default: { $ref: '#/components/responses/Error' }
  /categories/{id}:
    put:
      operationId: updateCategory
      tags: [directory]
      summary: Replace a category
      description: >-
        A built-in category stays translated while `title` equals one of its translations.
      security: [{ bearerAuth: [] }]
      x-role: maintainer
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CategoryInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Category' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteCategory
      tags: [directory]
      summary: Delete a category
      description: >-
        A category that has entries needs `moveTo`, the category that receives them.
      security: [{ bearerAuth: [] }]
      x-role: maintainer
      parameters:
        - $ref: '#/components/parameters/Id'
        - { name: moveTo, in: query, schema: { $ref: '#/components/schemas/Id' } }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }
  /manage/category-order:
    put:
      operationId: setCategoryOrder
      tags: [directory]
      summary: Order the categories
      security: [{ bearerAuth: [] }]
      x-role: maintainer
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CategoryOrder' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CategoryList' }
        default: { $ref: '#/components/responses/Error' }
  /directory:
    get:
      operationId: listEntries
      tags: [directory]
      summary: All entries, without events that have ended
      parameters:
        - { name: categoryId, in: query, schema: { $ref: '#/components/schemas/Id' } }
        - { name: includePast, in: query, schema: { type: boolean, default: false } }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DirectoryEntryList' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createEntry
      tags: [directory]
      summary: Create an entry
      security: [{ bearerAuth: [] }]
      x-role: maintainer
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DirectoryEntryInput' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DirectoryEntry' }
        default: { $ref: '#/components/responses/Error' }
  /directory/{id}:
    get:
      operationId: getEntry
      tags: [directory]
      summary: One entry
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DirectoryEntry' }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: updateEntry
      tags: [directory]
      summary: Replace an entry
      security: [{ bearerAuth: [] }]
      x-role: maintainer
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DirectoryEntryInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DirectoryEntry' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteEntry
      tags: [directory]
      summary: Delete an entry
      security: [{ bearerAuth: [] }]
      x-role: maintainer
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }
  /manage/imports/directory/preview:
    post:
      operationId: previewDirectoryImport
      tags: [directory]
      summary: Show what a CSV or .xlsx file would change
      security: [{ bearerAuth: [] }]
      x-role: maintainer
      parameters:
        - $ref: '#/components/parameters/Encoding'
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: '#/components/schemas/DirectoryImportUpload' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DirectoryImportReport' }
        default: { $ref: '#/components/responses/Error' }
  /manage/imports/directory/apply:
    post:
      operationId: applyDirectoryImport
      tags: [directory]
      summary: Import a CSV or .xlsx file in one transaction
      security: [{ bearerAuth: [] }]
      x-role: maintainer
      parameters:
        - $ref: '#/components/parameters/Encoding'
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: '#/components/schemas/DirectoryImportUpload' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DirectoryImportReport' }
        default: { $ref: '#/components/responses/Error' }
  /waste-collections:
    get:
      operationId: listWasteCollections
      tags: [waste]
      summary: Collection dates from today on, in date order
      parameters:
        - $ref: '#/components/parameters/VillageId'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/WasteCollectionList' }
        default: { $ref: '#/components/responses/Error' }
  /manage/waste-collections:
    post:
      operationId: createWasteCollection
      tags: [waste]
      summary: Add one date
      security: [{ bearerAuth: [] }]
      x-role: maintainer
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/WasteCollectionInput' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/WasteCollection' }
        default: { $ref: '#/components/responses/Error' }
  /manage/waste-collections/{id}:
    put:
      operationId: updateWasteCollection
      tags: [waste]
      summary: Move or change one date
      security: [{ bearerAuth: [] }]
      x-role: maintainer
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/WasteCollectionInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/WasteCollection' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteWasteCollection
      tags: [waste]
      summary: Remove one date
      security: [{ bearerAuth: [] }]
      x-role: maintainer
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }
  /manage/imports/waste/preview:
    post:
      operationId: previewWasteImport
      tags: [waste]
      summary: Show what an .ics file would change
      security: [{ bearerAuth: [] }]
      x-role: maintainer
      parameters:
        - $ref: '#/components/parameters/Encoding'
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: '#/components/schemas/WasteImportUpload' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/WasteImportReport' }
        default: { $ref: '#/components/responses/Error' }
  /manage/imports/waste/apply:
    post:
      operationId: applyWasteImport
      tags: [waste]
      summary: Import an .ics file in one transaction
      security: [{ bearerAuth: [] }]
      x-role: maintainer
      parameters:
        - $ref: '#/components/parameters/Encoding'
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: '#/components/schemas/WasteImportUpload' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/WasteImportReport' }
        default: { $ref: '#/components/responses/Error' }
  /manage/summary:
    get:
      operationId: getManageSummary
      tags: [manage]
      summary: What waits for the town hall
      security: [{ bearerAuth: [] }]
      x-role: editor
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ManageSummary' }
        default: { $ref: '#/components/responses/Error' }
  /manage/users:
    get:
      operationId: listUsers
      tags: [manage]
      summary: Accounts, searched by name or e-mail address
      security: [{ bearerAuth: [] }]
      x-role: editor
      parameters:
        - $ref: '#/components/parameters/Search'
        - {
            name: filter,
            in: query,
            schema: { type: string, enum: [all, staff, blocked], default: all },
          }
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UserPage' }
        default: { $ref: '#/components/responses/Error' }
  /manage/users/{id}/block:
    put:
      operationId: blockUser
      tags: [manage]
      summary: Block a resident from posting
      security: [{ bearerAuth: [] }]
      x-role: editor
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/BlockInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: unblockUser
      tags: [manage]
      summary: Lift a block
      security: [{ bearerAuth: [] }]
      x-role: editor
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Error' }
  /manage/users/{id}/role:
    put:
      operationId: setUserRole
      tags: [manage]
      summary: Assign a role; the last maintainer keeps theirs
      security: [{ bearerAuth: [] }]
      x-role: maintainer
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RoleInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Error' }
  /manage/log:
    get:
      operationId: listAuditLog
      tags: [manage]
      summary: The town hall's actions, newest first
      security: [{ bearerAuth: [] }]
      x-role: editor
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AuditEntryPage' }
        default: { $ref: '#/components/responses/Error' }
components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer, bearerFormat: JWT }
  responses:
    Error:
      description: The request failed
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
  parameters:
    Id: { name: id, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
    Cursor: { name: cursor, in: query, schema: { type: string, maxLength: 200 } }
    Search: { name: q, in: query, schema: { $ref: '#/components/schemas/SearchText' } }
    VillageId: { name: villageId, in: query, schema: { $ref: '#/components/schemas/VillageId' } }
    NewsIds:
      name: ids
      in: query
      explode: false
      description: Restricts the answer to these items.
      # Inline, because the app's generator ignores `explode` on a referenced schema.
      schema: { type: array, maxItems: 20, items: { $ref: '#/components/schemas/Id' } }
    IdempotencyKey:
      name: Idempotency-Key
      in: header
      description: A repeated request with the same key and user answers with the first result.
      schema: { type: string, minLength: 1, maxLength: 100 }
    DeviceSecret:
      name: Device-Secret
      in: header
      required: true
      description: Generated by the device; its first registration fixes the value.
      schema: { type: string, minLength: 16, maxLength: 200 }
    Encoding:
      name: encoding
      in: query
      description: Applies when the file has no byte order mark. Invalid text answers 422 `invalid_encoding`.
      schema: { $ref: '#/components/schemas/ImportEncoding' }
  schemas:
    Id: { type: string, format: uuid }
    NextCursor: { type: string, nullable: true, description: Null on the last page. }
    SearchText: { type: string, maxLength: 100 }
    VillageId: { type: string, minLength: 1, maxLength: 50 }
    VillageIds: { type: array, maxItems: 50, items: { $ref: '#/components/schemas/VillageId' } }
    Error:
      type: object
      additionalProperties: false
      required: [code, message]
      properties:
        code: { type: string }
        message:
          { type: string, description: 'For the resident, in the language of Accept-Language.' }
        fields:
          {
            type: object,
            additionalProperties: { type: string },
            description: 'A message for each invalid field, by dotted path.',
          }
    Location:
      type: object
      additionalProperties: false
      required: [lat, lng]
      properties:
        lat: { type: number, format: double, minimum: -90, maximum: 90 }
        lng: { type: number, format: double, minimum: -180, maximum: 180 }
    Language:
      type: string
      enum: [en, de]

    # Municipality
    Municipality:
      type: object
      additionalProperties: false
      required: [name, language, timeZone, centre, villages, contact, legalPages, publicUrl]
      properties:
        name: { type: string }
        language: { $ref: '#/components/schemas/Language' }
        timeZone: { type: string }
        centre: { $ref: '#/components/schemas/Location' }
        villages: { type: array, items: { $ref: '#/components/schemas/Village' } }
        contact: { $ref: '#/components/schemas/Contact' }
        legalPages: { type: array, items: { $ref: '#/components/schemas/LegalPage' } }
        publicUrl:
          {
            type: string,
            description: 'The base of share links and feeds, without a trailing slash.',
          }
    Village:
      type: object
      additionalProperties: false
      required: [id, name]
      properties:
        id: { $ref: '#/components/schemas/VillageId' }
        name: { type: string }
    Contact:
      type: object
      additionalProperties: false
      required: [name, address, phone, email]
      properties:
        name: { type: string }
        address: { type: string }
        phone: { type: string }
        email: { type: string }
        website: { type: string }
    LegalPageId:
      type: string
      enum: [rules, privacy, imprint, accessibility, account-deletion]
    LegalPage:
      type: object
      additionalProperties: false
      required: [id, title, body]
      properties:
        id: { $ref: '#/components/schemas/LegalPageId' }
        title: { type: string }
        body: { type: string }

    # Accounts
    Role:
      type: string
      enum: [resident, editor, maintainer]
    EmailAddress:
      {
        type: string,
        minLength: 1,
        maxLength: 254,
        description: Case and surrounding spaces are ignored.,
      }
    CodeRequest:
      type: object
      additionalProperties: false
      required: [email]
      properties:
        email: { $ref: '#/components/schemas/EmailAddress' }
    CodeVerification:
      type: object
      additionalProperties: false
      required: [email, code]
      properties:
        email: { $ref: '#/components/schemas/EmailAddress' }
        code: { type: string, pattern: '^[0-9]{6}$' }
    RefreshRequest:
      type: object
      additionalProperties: false
      required: [refreshToken]
      properties:
        refreshToken: { type: string, minLength: 1, maxLength: 2000 }
    SignOutRequest:
      type: object
      description: >-
        `deviceId` is detached from the account.
      additionalProperties: false
      properties:
        deviceId: { $ref: '#/components/schemas/Id' }
    Session:
      type: object
      additionalProperties: false
      required: [accessToken, refreshToken, user]
      properties:
        accessToken: { type: string }
        refreshToken: { type: string }
        user: { $ref: '#/components/schemas/User' }
    User:
      type: object
      additionalProperties: false
      required: [id, email, role, acceptsRules, receivesDigest, blocked, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        email: { type: string }
        displayName: { type: string, description: 'Absent until the user chooses one.' }
        role: { $ref: '#/components/schemas/Role' }
        acceptsRules: { type: boolean, description: 'Posting needs this and a display name.' }
        receivesDigest: { type: boolean, description: 'Whether an editor gets the morning e-mail.' }
        blocked: { type: boolean }
        blockReason: { type: string }
        createdAt: { type: string, format: date-time }
    UserUpdate:
      type: object
      additionalProperties: false
      properties:
        displayName: { type: string, minLength: 2, maxLength: 40 }
        acceptsRules: { type: boolean }
        receivesDigest: { type: boolean }
    UserPage:
      type: object
      additionalProperties: false
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/User' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    AccountExport:
      { type: object, additionalProperties: true, description: One section for each kind of data. }
    BlockInput:
      type: object
      additionalProperties: false
      required: [reason]
      properties:
        reason: { type: string, minLength: 1, maxLength: 500 }
    RoleInput:
      type: object
      additionalProperties: false
      required: [role]
      properties:
        role: { $ref: '#/components/schemas/Role' }

    # Media
    FileUpload:
      type: object
      additionalProperties: false
      required: [file]
      properties:
        file: { type: string, format: binary }
    MediaLimits:
      type: object
      description: >-
        No operation carries this object; its maxima state the upload limits for both sides.
      additionalProperties: false
      required:
        [imageBytes, imageEdgePixels, videoBytes, videoSeconds, attachmentBytes, importBytes]
      properties:
        imageBytes: { type: integer, maximum: 10485760 }
        imageEdgePixels: { type: integer, maximum: 2048 }
        videoBytes: { type: integer, maximum: 104857600 }
        videoSeconds: { type: integer, maximum: 60 }
        attachmentBytes: { type: integer, maximum: 20971520 }
        importBytes: { type: integer, maximum: 5242880 }
    MediaType:
      type: string
      enum: [image, video]
    Media:
      type: object
      additionalProperties: false
      required: [id, type, url, thumbUrl, squareThumbUrl, width, height]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        type: { $ref: '#/components/schemas/MediaType' }
        url: { type: string }
        thumbUrl: { type: string, description: 'About 800 px wide, for cards.' }
        squareThumbUrl: { type: string, description: 'A small centre crop, for rows.' }
        width: { type: integer }
        height: { type: integer }
        durationSec: { type: integer }
        processing: { type: boolean, description: 'True while a video waits to be transcoded.' }
        unplayable:
          type: boolean
          description: True if transcoding has failed for good. `url` then answers 404, and the thumbnails remain.
    Attachment:
      type: object
      additionalProperties: false
      required: [id, name, url, size]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        url: { type: string }
        size: { type: integer, description: 'Bytes.' }

    # News
    NewsStatus:
      type: string
      enum: [draft, scheduled, published]
    NewsImage:
      type: object
      additionalProperties: false
      required: [id, url, thumbUrl, squareThumbUrl, width, height, description]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        url: { type: string }
        thumbUrl: { type: string, description: 'About 800 px wide, for cards.' }
        squareThumbUrl: { type: string, description: 'A small centre crop, for rows.' }
        width: { type: integer }
        height: { type: integer }
        description: { type: string }
    NewsItem:
      type: object
      additionalProperties: false
      required:
        [
          id,
          version,
          title,
          teaser,
          body,
          imageUrls,
          images,
          attachments,
          villageIds,
          pinned,
          status,
          sendPush,
          pushSent,
          updatedAt,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        version:
          {
            type: integer,
            description: 'Rises with every change that an editor or the schedule makes.',
          }
        title: { type: string }
        teaser: { type: string, description: 'The start of the body, on one line.' }
        body:
          {
            type: string,
            description: 'Plain text. A blank line ends a paragraph; "- " or "1. " starts a list item.',
          }
        imageUrls:
          { type: array, items: { type: string }, description: 'The url of each of the images.' }
        images: { type: array, items: { $ref: '#/components/schemas/NewsImage' } }
        attachments: { type: array, items: { $ref: '#/components/schemas/Attachment' } }
        villageIds:
          {
            type: array,
            items: { $ref: '#/components/schemas/VillageId' },
            description: 'Empty means all villages.',
          }
        pinned: { type: boolean, description: 'False once pinnedUntil has passed.' }
        pinnedUntil: { type: string, format: date-time }
        urgentUntil:
          { type: string, format: date-time, description: 'The item is an alert until this time.' }
        status: { $ref: '#/components/schemas/NewsStatus' }
        publishAt: { type: string, format: date-time, description: 'Absent only on a draft.' }
        firstPublishedAt:
          type: string
          format: date-time
          description: Once this is set, `sendPush` in an update has no effect.
        sendPush: { type: boolean }
        pushSent: { type: boolean }
        authorId: { $ref: '#/components/schemas/Id' }
        updatedAt: { type: string, format: date-time }
    NewsPage:
      type: object
      additionalProperties: false
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/NewsItem' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    NewsVersion:
      type: object
      additionalProperties: false
      required: [id, version]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        version: { type: integer }
    NewsManifest:
      type: object
      additionalProperties: false
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/NewsVersion' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    NewsImageInput:
      type: object
      additionalProperties: false
      required: [id, description]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        description: { type: string, maxLength: 300 }
    AttachmentInput:
      type: object
      additionalProperties: false
      required: [id, name]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { type: string, minLength: 1, maxLength: 120 }
    NewsTitle: { type: string, minLength: 1, maxLength: 120 }
    NewsBody: { type: string, minLength: 1, maxLength: 10000 }
    NewsImageInputs:
      { type: array, maxItems: 10, items: { $ref: '#/components/schemas/NewsImageInput' } }
    AttachmentInputs:
      { type: array, maxItems: 10, items: { $ref: '#/components/schemas/AttachmentInput' } }
    NewsInput:
      type: object
      description: >-
        A scheduled item needs `publishAt`. A published one takes the time of its first publication unless `publishAt` names an earlier one.
      additionalProperties: false
      required: [title, body, status]
      properties:
        title: { $ref: '#/components/schemas/NewsTitle' }
        body: { $ref: '#/components/schemas/NewsBody' }
        status: { $ref: '#/components/schemas/NewsStatus' }
        publishAt: { type: string, format: date-time }
        images: { $ref: '#/components/schemas/NewsImageInputs' }
        attachments: { $ref: '#/components/schemas/AttachmentInputs' }
        villageIds: { $ref: '#/components/schemas/VillageIds' }
        pinned: { type: boolean }
        pinnedUntil: { type: string, format: date-time }
        urgentUntil: { type: string, format: date-time }
        sendPush: { type: boolean }
    NewsUpdate:
      type: object
      description: >-
        NewsInput with the version that the editor started from.
      additionalProperties: false
      required: [version, title, body, status]
      properties:
        version: { type: integer }
        title: { $ref: '#/components/schemas/NewsTitle' }
        body: { $ref: '#/components/schemas/NewsBody' }
        status: { $ref: '#/components/schemas/NewsStatus' }
        publishAt: { type: string, format: date-time }
        images: { $ref: '#/components/schemas/NewsImageInputs' }
        attachments: { $ref: '#/components/schemas/AttachmentInputs' }
        villageIds: { $ref: '#/components/schemas/VillageIds' }
        pinned: { type: boolean }
        pinnedUntil: { type: string, format: date-time }
        urgentUntil: { type: string, format: date-time }
        sendPush: { type: boolean }
    PushAudience:
      type: object
      additionalProperties: false
      required: [deviceCount]
      properties:
        deviceCount: { type: integer }
    PushDelivery:
      type: object
      additionalProperties: false
      required: [deviceCount, deliveredCount]
      properties:
        deviceCount: { type: integer }
        deliveredCount: { type: integer }

    # Board
    PostCategory:
      type: string
      enum: [help, jobs, projects, leisure, events, idea, defect]
    PostOrder:
      type: string
      enum: [newest, oldest, hearts]
    ReportStatus:
      type: string
      enum: [received, in_progress, done, rejected]
    Visibility:
      type: string
      enum: [visible, hidden]
    FlagReason:
      type: string
      enum: [spam, offensive, personal_data, other]
    PostText: { type: string, minLength: 1, maxLength: 2000 }
    Post:
      type: object
      description: >-
        Ideas and defects have a `report`. A withdrawn report has an empty text and no author, media or location.
      additionalProperties: false
      required: [id, category, text, heartCount, hearted, visibility, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        authorId: { $ref: '#/components/schemas/Id' }
        authorName: { type: string }
        category: { $ref: '#/components/schemas/PostCategory' }
        text: { type: string }
        media: { $ref: '#/components/schemas/Media' }
        location: { $ref: '#/components/schemas/Location' }
        heartCount: { type: integer }
        hearted: { type: boolean, description: 'Whether the requesting user has given a heart.' }
        visibility: { $ref: '#/components/schemas/Visibility' }
        hiding: { $ref: '#/components/schemas/Hiding' }
        report: { $ref: '#/components/schemas/Report' }
        createdAt: { type: string, format: date-time }
        editedAt: { type: string, format: date-time }
    Hiding:
      type: object
      additionalProperties: false
      required: [automatic]
      properties:
        automatic:
          {
            type: boolean,
            description: 'True when flags hid the post and no editor has reviewed it.',
          }
        reason: { type: string }
    Report:
      type: object
      additionalProperties: false
      required: [number, status, withdrawn, history]
      properties:
        number: { type: integer }
        status: { $ref: '#/components/schemas/ReportStatus' }
        officialReply: { type: string, description: 'The latest reply.' }
        withdrawn: { type: boolean }
        history:
          {
            type: array,
            items: { $ref: '#/components/schemas/ReportHistoryEntry' },
            description: 'Oldest first, starting with the receipt.',
          }
    ReportHistoryEntry:
      type: object
      additionalProperties: false
      required: [status, at]
      properties:
        status: { $ref: '#/components/schemas/ReportStatus' }
        at: { type: string, format: date-time }
        officialReply: { type: string }
        editorId: { $ref: '#/components/schemas/Id' }
    PostPage:
      type: object
      additionalProperties: false
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Post' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    MyPostPage:
      type: object
      additionalProperties: false
      required: [items, nextCursor, totalCount]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Post' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
        totalCount: { type: integer }
    PostInput:
      type: object
      additionalProperties: false
      required: [category, text, mediaId]
      properties:
        category: { $ref: '#/components/schemas/PostCategory' }
        text: { $ref: '#/components/schemas/PostText' }
        mediaId: { $ref: '#/components/schemas/Id' }
        location: { $ref: '#/components/schemas/Location' }
    PostUpdate:
      type: object
      additionalProperties: false
      required: [text]
      properties:
        text: { $ref: '#/components/schemas/PostText' }
    HeartState:
      type: object
      additionalProperties: false
      required: [postId, hearted, heartCount]
      properties:
        postId: { $ref: '#/components/schemas/Id' }
        hearted: { type: boolean }
        heartCount: { type: integer }
    FlagInput:
      type: object
      additionalProperties: false
      required: [reason]
      properties:
        reason: { $ref: '#/components/schemas/FlagReason' }
        note: { type: string, maxLength: 500 }
    Flag:
      type: object
      additionalProperties: false
      required: [reason, createdAt]
      properties:
        reason: { $ref: '#/components/schemas/FlagReason' }
        note: { type: string }
        createdAt: { type: string, format: date-time }
    FlaggedPost:
      type: object
      additionalProperties: false
      required: [post, flags]
      properties:
        post: { $ref: '#/components/schemas/Post' }
        flags: { type: array, items: { $ref: '#/components/schemas/Flag' } }
    FlaggedPostPage:
      type: object
      additionalProperties: false
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/FlaggedPost' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    ReportStatusInput:
      type: object
      additionalProperties: false
      required: [status]
      properties:
        status: { $ref: '#/components/schemas/ReportStatus' }
        officialReply: { type: string, maxLength: 2000 }
    VisibilityInput:
      type: object
      additionalProperties: false
      required: [visibility]
      properties:
        visibility: { $ref: '#/components/schemas/Visibility' }
        reason:
          { type: string, maxLength: 500, description: 'Required for hiding; the author sees it.' }
    CategoryActivity:
      type: object
      additionalProperties: false
      required: [category, latestPostAt]
      properties:
        category: { $ref: '#/components/schemas/PostCategory' }
        latestPostAt: { type: string, format: date-time }
    BoardActivity:
      type: object
      additionalProperties: false
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/CategoryActivity' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    MutedUser:
      type: object
      additionalProperties: false
      required: [id, displayName]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        displayName: { type: string }
    MutedUserList:
      type: object
      additionalProperties: false
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/MutedUser' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    PostDeletedEvent:
      type: object
      description: >-
        The payload of `post:delete`.
      additionalProperties: false
      required: [postId]
      properties:
        postId: { $ref: '#/components/schemas/Id' }
    HeartCountEvent:
      type: object
      description: >-
        The payload of `heart:count`.
      additionalProperties: false
      required: [postId, count]
      properties:
        postId: { $ref: '#/components/schemas/Id' }
        count: { type: integer }
    ReportStatusEvent:
      type: object
      description: >-
        The payload of `report:status`.
      additionalProperties: false
      required: [postId, report]
      properties:
        postId: { $ref: '#/components/schemas/Id' }
        report: { $ref: '#/components/schemas/Report' }

    # Push
    PushTopic:
      type: string
      enum: [news, waste, replies]
    DeviceInput:
      type: object
      additionalProperties: false
      required: [pushToken, platform, topics]
      properties:
        pushToken: { type: string, minLength: 1, maxLength: 500 }
        platform: { type: string, enum: [ios, android] }
        topics: { type: array, maxItems: 3, items: { $ref: '#/components/schemas/PushTopic' } }
        villageId: { $ref: '#/components/schemas/VillageId' }
        language: { $ref: '#/components/schemas/Language' }
    NotificationKind:
      type: string
      enum: [news, alert, report_status, new_report, post_hidden]
    Notification:
      type: object
      additionalProperties: false
      required: [id, kind, title, body, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        kind: { $ref: '#/components/schemas/NotificationKind' }
        title: { type: string }
        body: { type: string }
        newsId: { $ref: '#/components/schemas/Id' }
        postId: { $ref: '#/components/schemas/Id' }
        createdAt: { type: string, format: date-time }
    NotificationList:
      type: object
      additionalProperties: false
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Notification' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }

    # Directory
    CategoryColor:
      type: string
      enum: [amber, blue, green, red, violet, teal, pink, slate]
    CategoryIcon:
      type: string
      enum:
        [
          town-hall,
          card-account-phone-outline,
          laptop,
          calendar-star,
          ticket-percent-outline,
          silverware-fork-knife,
          basket-outline,
          medical-bag,
          hammer-wrench,
          trash-can-outline,
          soccer,
          bus,
          map-marker-path,
          hand-heart-outline,
          school-outline,
          baby-carriage,
          church-outline,
          fire-truck,
          tractor-variant,
          home-outline,
          music-note,
          book-open-outline,
          paw,
          pine-tree,
          bike,
          account-group-outline,
          information-outline,
          shape-outline,
        ]
    Category:
      type: object
      additionalProperties: false
      required: [id, key, title, icon, color, order]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        key:
          {
            type: string,
            description: 'Stable. The built-in keys are offices, contacts, online_services, events, voucher, gastronomy, shopping, health, crafts, waste, leisure, mobility, tourism and volunteering.',
          }
        title: { type: string }
        icon: { $ref: '#/components/schemas/CategoryIcon' }
        color: { $ref: '#/components/schemas/CategoryColor' }
        order: { type: integer }
    CategoryList:
      type: object
      additionalProperties: false
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Category' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    CategoryInput:
      type: object
      additionalProperties: false
      required: [title, icon]
      properties:
        title: { type: string, minLength: 1, maxLength: 40 }
        icon: { $ref: '#/components/schemas/CategoryIcon' }
        color: { $ref: '#/components/schemas/CategoryColor' }
    CategoryOrder:
      type: object
      additionalProperties: false
      required: [categoryIds]
      properties:
        categoryIds:
          {
            type: array,
            maxItems: 200,
            items: { $ref: '#/components/schemas/Id' },
            description: 'Every category, once.',
          }
    ClockTime: { type: string, pattern: '^([01][0-9]|2[0-3]):[0-5][0-9]$' }
    OpeningSlot:
      type: object
      description: >-
        In the municipality's time zone. A slot whose close is not after its open runs past midnight.
      additionalProperties: false
      required: [weekday, open, close]
      properties:
        weekday: { type: integer, minimum: 0, maximum: 6, description: '0 is Sunday.' }
        open: { $ref: '#/components/schemas/ClockTime' }
        close: { $ref: '#/components/schemas/ClockTime' }
    ClosedPeriod:
      type: object
      additionalProperties: false
      required: [from, to, note]
      properties:
        from: { type: string, format: date }
        to: { type: string, format: date, description: 'The last closed day.' }
        note: { type: string, maxLength: 200 }
    EventTime:
      type: object
      description: >-
        An all-day event covers the municipality's calendar days from that of `start` to that of `end`, inclusive. An event without `end` lasts to the end of its day.
      additionalProperties: false
      required: [start]
      properties:
        start: { type: string, format: date-time }
        end: { type: string, format: date-time }
        allDay: { type: boolean }
    DirectoryEntry:
      type: object
      additionalProperties: false
      required: [id, categoryId, name, description, openingHours, closedPeriods, updatedAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        categoryId: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        description: { type: string }
        phone: { type: string }
        email: { type: string }
        website: { type: string }
        address: { type: string }
        location: { $ref: '#/components/schemas/Location' }
        openingHours: { type: array, items: { $ref: '#/components/schemas/OpeningSlot' } }
        openingHoursText:
          { type: string, description: 'Hours that have no slots, such as "by appointment".' }
        closedPeriods: { type: array, items: { $ref: '#/components/schemas/ClosedPeriod' } }
        event: { $ref: '#/components/schemas/EventTime' }
        updatedAt: { type: string, format: date-time }
    DirectoryEntryList:
      type: object
      additionalProperties: false
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/DirectoryEntry' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    DirectoryEntryInput:
      type: object
      additionalProperties: false
      required: [categoryId, name]
      properties:
        categoryId: { $ref: '#/components/schemas/Id' }
        name: { type: string, minLength: 1, maxLength: 120 }
        description: { type: string, maxLength: 4000 }
        phone: { type: string, maxLength: 40 }
        email: { type: string, maxLength: 254 }
        website: { type: string, maxLength: 2000, description: 'http or https.' }
        address: { type: string, maxLength: 200 }
        location: { $ref: '#/components/schemas/Location' }
        openingHours:
          { type: array, maxItems: 50, items: { $ref: '#/components/schemas/OpeningSlot' } }
        openingHoursText: { type: string, maxLength: 500 }
        closedPeriods:
          { type: array, maxItems: 50, items: { $ref: '#/components/schemas/ClosedPeriod' } }
        event: { $ref: '#/components/schemas/EventTime' }

    # Waste
    WasteType:
      type: string
      enum:
        [
          residual,
          organic,
          paper,
          packaging,
          glass,
          garden,
          bulky,
          hazardous,
          christmas_tree,
          other,
        ]
    WasteCollection:
      type: object
      additionalProperties: false
      required: [id, villageId, date, type]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        villageId: { $ref: '#/components/schemas/VillageId' }
        date: { type: string, format: date }
        type: { $ref: '#/components/schemas/WasteType' }
    WasteCollectionList:
      type: object
      additionalProperties: false
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/WasteCollection' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    WasteCollectionInput:
      type: object
      additionalProperties: false
      required: [villageId, date, type]
      properties:
        villageId: { $ref: '#/components/schemas/VillageId' }
        date: { type: string, format: date }
        type: { $ref: '#/components/schemas/WasteType' }

    # Imports
    ImportEncoding:
      type: string
      enum: [utf-8, windows-1252]
    ImportOutcome:
      type: string
      enum: [added, changed, unchanged, skipped]
    ImportCounts:
      type: object
      additionalProperties: false
      required: [added, changed, unchanged, skipped]
      properties:
        added: { type: integer }
        changed: { type: integer }
        unchanged: { type: integer }
        skipped: { type: integer }
    ImportRow:
      type: object
      additionalProperties: false
      required: [label, outcome, notes, overwritesManualEdit]
      properties:
        row: { type: integer, description: 'The row number in a spreadsheet.' }
        label: { type: string }
        outcome: { $ref: '#/components/schemas/ImportOutcome' }
        notes:
          {
            type: array,
            items: { type: string },
            description: 'Why the row is skipped, what changes, and what could not be read.',
          }
        overwritesManualEdit: { type: boolean }
    WasteMapping:
      type: object
      additionalProperties: false
      required: [text, types]
      properties:
        text: { type: string, maxLength: 1000 }
        types:
          {
            type: array,
            maxItems: 10,
            items: { $ref: '#/components/schemas/WasteType' },
            description: 'Empty ignores the summary.',
          }
    WasteImportOptions:
      type: object
      additionalProperties: false
      required: [villageIds]
      properties:
        villageIds: { $ref: '#/components/schemas/VillageIds' }
        mappings:
          {
            type: array,
            maxItems: 10000,
            items: { $ref: '#/components/schemas/WasteMapping' },
            description: 'A summary without a mapping keeps its suggested types.',
          }
    WasteImportUpload:
      type: object
      description: >-
        `options` is a JSON part; applying needs it.
      additionalProperties: false
      required: [file]
      properties:
        file: { type: string, format: binary }
        options: { $ref: '#/components/schemas/WasteImportOptions' }
    WasteSummary:
      type: object
      additionalProperties: false
      required: [text, dates, types]
      properties:
        text: { type: string }
        dates: { type: array, items: { type: string, format: date } }
        types:
          {
            type: array,
            items: { $ref: '#/components/schemas/WasteType' },
            description: 'The mapped types, or else the suggested ones.',
          }
    WasteImportReport:
      type: object
      additionalProperties: false
      required: [summaries, counts, rows]
      properties:
        summaries: { type: array, items: { $ref: '#/components/schemas/WasteSummary' } }
        counts: { $ref: '#/components/schemas/ImportCounts' }
        rows:
          {
            type: array,
            items: { $ref: '#/components/schemas/ImportRow' },
            description: 'Empty until villages are chosen.',
          }
    EntryField:
      type: string
      enum:
        [
          ignore,
          category,
          name,
          description,
          phone,
          email,
          website,
          address,
          postal_code,
          city,
          latitude,
          longitude,
          coordinates,
          opening_hours,
          event_start,
          event_end,
        ]
    ColumnMapping:
      type: object
      additionalProperties: false
      required: [index, field]
      properties:
        index: { type: integer, minimum: 0 }
        field: { $ref: '#/components/schemas/EntryField' }
    DirectoryImportOptions:
      type: object
      description: >-
        `categoryId` receives the rows that name no category. A column without a mapping is matched by its header.
      additionalProperties: false
      properties:
        categoryId: { $ref: '#/components/schemas/Id' }
        columns:
          { type: array, maxItems: 200, items: { $ref: '#/components/schemas/ColumnMapping' } }
    DirectoryImportUpload:
      type: object
      description: >-
        `options` is a JSON part.
      additionalProperties: false
      required: [file]
      properties:
        file: { type: string, format: binary }
        options: { $ref: '#/components/schemas/DirectoryImportOptions' }
    ImportColumn:
      type: object
      additionalProperties: false
      required: [index, header, sample, field]
      properties:
        index: { type: integer }
        header: { type: string }
        sample: { type: string, description: 'The first value in the column.' }
        field: { $ref: '#/components/schemas/EntryField' }
    DirectoryImportReport:
      type: object
      additionalProperties: false
      required: [columns, counts, rows]
      properties:
        columns: { type: array, items: { $ref: '#/components/schemas/ImportColumn' } }
        counts: { $ref: '#/components/schemas/ImportCounts' }
        rows: { type: array, items: { $ref: '#/components/schemas/ImportRow' } }

    # Manage
    ReportCounts:
      type: object
      additionalProperties: false
      required: [received, in_progress, done, rejected]
      properties:
        received: { type: integer }
        in_progress: { type: integer }
        done: { type: integer }
        rejected: { type: integer }
    ManageSummary:
      type: object
      additionalProperties: false
      required: [reportCounts, flaggedPostCount, draftCount, scheduledCount, entryCount]
      properties:
        reportCounts: { $ref: '#/components/schemas/ReportCounts' }
        oldestReceivedAt: { type: string, format: date-time }
        flaggedPostCount: { type: integer }
        draftCount: { type: integer }
        scheduledCount: { type: integer }
        entryCount: { type: integer }
        wasteCalendarEndsOn:
          {
            type: string,
            format: date,
            description: 'The earliest last date among the villages that have dates.',
          }
    AuditAction:
      type: string
      enum:
        [
          news_published,
          news_deleted,
          post_hidden,
          post_restored,
          post_kept,
          user_blocked,
          user_unblocked,
          role_changed,
          entry_deleted,
          category_deleted,
          import_applied,
        ]
    AuditEntry:
      type: object
      additionalProperties: false
      required: [id, action, subject, at]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        action: { $ref: '#/components/schemas/AuditAction' }
        actorName:
          { type: string, description: 'Absent for the command line and for a deleted account.' }
        subject: { type: string, description: 'The title or name of what was acted on.' }
        detail: { type: string, description: 'The reason, or the new role.' }
        at: { type: string, format: date-time }
    AuditEntryPage:
      type: object
      additionalProperties: false
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/AuditEntry' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
