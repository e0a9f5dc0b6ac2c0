generator client {
  provider = "prisma-client"
  output   = "../generated/prisma"
}

datasource db {
  provider = "postgresql"
}

model User {
  id                    String   @id @default(uuid()) @db.Uuid
  email                 String   @unique
  hasAiConsent          Boolean  @default(false) @map("has_ai_consent")
  hasDiagnosticsConsent Boolean  @default(false) @map("has_diagnostics_consent")
  /// The last revision allocated to the user's records.
  revision              BigInt   @default(0)
  createdAt             DateTime @map("created_at") @db.Timestamptz(3)

  sessions      Session[]
  records       SyncRecord[]
  media         Media[]
  subscriptions Subscription[]
  purchases     Purchase[]
  ledgerEntries LedgerEntry[]
  chatReplies   ChatReply[]
  crashReports  CrashReport[]

  @@map("users")
}

model SignInToken {
  tokenHash String   @id @map("token_hash")
  email     String
  expiresAt DateTime @map("expires_at") @db.Timestamptz(3)

  @@map("sign_in_tokens")
}

model Session {
  tokenHash String   @id @map("token_hash")
  /// Null after account deletion, so that the account's other phones receive 410.
  userId    String?  @map("user_id") @db.Uuid
  expiresAt DateTime @map("expires_at") @db.Timestamptz(3)

  user User? @relation(fields: [userId], references: [id], onDelete: SetNull)

  @@index([userId])
  @@map("sessions")
}

model SyncRecord {
  userId       String  @map("user_id") @db.Uuid
  entity       String
  id           String
  payload      Json?   @db.Json
  /// Lets a pull bound its page without reading the payloads that it leaves out.
  payloadBytes Int     @map("payload_bytes")
  /// The media that `payload` references, which may not have been uploaded yet.
  mediaId      String? @map("media_id")
  /// Client timestamps in milliseconds, stored unaltered.
  updatedAt    BigInt  @map("updated_at")
  deletedAt    BigInt? @map("deleted_at")
  revision     BigInt

  user User @relation(fields: [userId], references: [id], onDelete: Cascade)

  @@id([userId, entity, id])
  @@unique([userId, revision])
  @@index([mediaId])
  @@map("records")
}

model Media {
  userId            String    @map("user_id") @db.Uuid
  id                String
  /// When the clean-up first found no record that references this file.
  unreferencedSince DateTime? @map("unreferenced_since") @db.Timestamptz(3)

  user User @relation(fields: [userId], references: [id], onDelete: Cascade)

  @@id([userId, id])
  @@map("media")
}

/// In ascending order: the highest unexpired plan applies.
enum PaidPlan {
  pro
  ultra

  @@map("paid_plan")
}

model Subscription {
  id        BigInt   @id @default(autoincrement())
  userId    String   @map("user_id") @db.Uuid
  plan      PaidPlan
  expiresAt DateTime @map("expires_at") @db.Timestamptz(3)

  user User @relation(fields: [userId], references: [id], onDelete: Cascade)

  @@index([userId, expiresAt])
  @@map("subscriptions")
}

model Purchase {
  transactionHash String  @id @map("transaction_hash")
  /// Null after account deletion, so that a new account cannot redeem a spent pack again.
  userId          String? @map("user_id") @db.Uuid
  productId       String  @map("product_id")

  user User? @relation(fields: [userId], references: [id], onDelete: SetNull)

  @@index([userId])
  @@map("purchases")
}

enum CreditPool {
  monthly
  topup

  @@map("credit_pool")
}

enum CreditReason {
  chat
  ocr
  voice
  grant
  topup

  @@map("credit_reason")
}

model LedgerEntry {
  id        BigInt       @id @default(autoincrement())
  userId    String       @map("user_id") @db.Uuid
  pool      CreditPool
  delta     Int
  reason    CreditReason
  createdAt DateTime     @map("created_at") @db.Timestamptz(3)

  user User @relation(fields: [userId], references: [id], onDelete: Cascade)

  @@index([userId, pool, createdAt])
  @@map("credit_ledger")
}

/// A charged reply, kept so that a repeated `requestId` is answered free of charge.
model ChatReply {
  userId     String   @map("user_id") @db.Uuid
  requestId  String   @map("request_id") @db.Uuid
  answerJson String   @map("answer_json")
  expiresAt  DateTime @map("expires_at") @db.Timestamptz(3)

  user User @relation(fields: [userId], references: [id], onDelete: Cascade)

  @@id([userId, requestId])
  @@map("chat_replies")
}

model CrashReport {
  id          BigInt   @id @default(autoincrement())
  userId      String   @map("user_id") @db.Uuid
  errorName   String   @map("error_name")
  stackFrames String[] @map("stack_frames")
  platform    String
  appVersion  String   @map("app_version")
  createdAt   DateTime @map("created_at") @db.Timestamptz(3)

  user User @relation(fields: [userId], references: [id], onDelete: Cascade)

  @@index([userId])
  @@map("crash_reports")
}

/// The columns, in this order, are those that rate-limiter-flexible requires.
model RateLimit {
  key    String  @id @db.VarChar(255)
  points Int     @default(0)
  expire BigInt?

  @@map("rate_limits")
}
