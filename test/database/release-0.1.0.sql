-- The database of release 0.1.0 with one fictional user. Never regenerate it.
pragma user_version = 5;
CREATE TABLE tombstone (
    entity text not null,
    id text not null,
    primary key (entity, id)
  ) strict, without rowid;
INSERT INTO "tombstone" VALUES ('category', 'expense:gift');
CREATE TABLE pendingSync (
    id integer primary key autoincrement,
    entity text not null,
    recordId text not null,
    op text not null,
    payloadJson text not null,
    tries integer not null default 0,
    rejection text,
    unique (entity, recordId)
  ) strict;
INSERT INTO "pendingSync" VALUES (14, 'category', 'expense:gift', 'delete', '{"entity":"category","id":"expense:gift","updatedAt":1804689000000,"deletedAt":1804689000000,"payload":null}', 0, NULL);
INSERT INTO "pendingSync" VALUES (15, 'transaction', '7ea34504-6ebd-4653-a1f8-1adf2d008eb3', 'create', '{"entity":"transaction","id":"7ea34504-6ebd-4653-a1f8-1adf2d008eb3","updatedAt":1804689002000,"deletedAt":null,"payload":{"walletId":"sample-bank","categoryId":"expense:food","type":"expense","amountMinor":87000,"currency":"VND","baseCurrency":"VND","rateToBase":"1","isRateEstimated":false,"date":"2027-03-10","note":"","merchant":"PHỞ HÒA","scannedMerchant":"PHỞ HÒA","receiptUrl":"/media/75130f2f-29fe-4a43-8dfb-6bd152fd97f6","receiptText":"PHỞ HÒA\nTổng 87.000","lineItems":[{"name":"Item 0","quantity":null,"amountMinor":60000},{"name":"Item 1","quantity":null,"amountMinor":27000}],"imageHash":"d6a4641168a10c0ad833df16153ccc5153d0bcbc0b6998bf25552075b8460c88","splitId":null,"source":"ocr","createdAt":1804689002000}}', 0, NULL);
CREATE TABLE pendingUpload (mediaUrl text primary key, rejection text) strict;
INSERT INTO "pendingUpload" VALUES ('/media/75130f2f-29fe-4a43-8dfb-6bd152fd97f6', NULL);
CREATE TABLE pendingRevocation (
    id integer primary key autoincrement,
    consent text not null unique
  ) strict;
INSERT INTO "pendingRevocation" VALUES (1, 'ai');
CREATE TABLE localValue (key text primary key, valueJson text not null) strict;
INSERT INTO "localValue" VALUES ('account', '{"id":"a2d53347-d57a-4dd4-82c1-f010db54e171","email":"user@homnay.test","plan":"free","planExpiresAt":null,"credits":10,"consents":{"ai":true,"diagnostics":false}}');
CREATE TABLE profile (
    id text primary key,
    updatedAt integer not null,
    language text not null,
    baseCurrency text not null,
    weightKg real,
    activity text not null,
    wakeTime text not null,
    sleepTime text not null,
    personality text not null
  ) strict;
INSERT INTO "profile" VALUES ('profile', 1804689000000, 'en', 'VND', NULL, 'low', '07:00', '23:00', 'friendly');
CREATE TABLE wallet (
    id text primary key,
    updatedAt integer not null,
    name text not null,
    currency text not null,
    openingBalanceMinor integer not null,
    archived integer not null
  ) strict;
INSERT INTO "wallet" VALUES ('sample-cash', 1804689000000, 'Tiền mặt', 'VND', 6000000, 0);
INSERT INTO "wallet" VALUES ('sample-bank', 1804689000000, 'Thẻ ngân hàng', 'VND', 15000000, 0);
CREATE TABLE category (
    id text primary key,
    updatedAt integer not null,
    name text,
    kind text not null,
    icon text not null,
    defaultKey text,
    archived integer not null
  ) strict;
INSERT INTO "category" VALUES ('expense:food', 0, NULL, 'expense', 'food', 'food', 0);
INSERT INTO "category" VALUES ('expense:groceries', 0, NULL, 'expense', 'groceries', 'groceries', 0);
INSERT INTO "category" VALUES ('expense:transport', 0, NULL, 'expense', 'transport', 'transport', 0);
INSERT INTO "category" VALUES ('expense:shopping', 0, NULL, 'expense', 'shopping', 'shopping', 0);
INSERT INTO "category" VALUES ('expense:bills', 0, NULL, 'expense', 'bills', 'bills', 0);
INSERT INTO "category" VALUES ('expense:housing', 0, NULL, 'expense', 'housing', 'housing', 0);
INSERT INTO "category" VALUES ('expense:health', 0, NULL, 'expense', 'health', 'health', 0);
INSERT INTO "category" VALUES ('expense:entertainment', 0, NULL, 'expense', 'entertainment', 'entertainment', 0);
INSERT INTO "category" VALUES ('expense:education', 0, NULL, 'expense', 'education', 'education', 0);
INSERT INTO "category" VALUES ('expense:transfer', 0, NULL, 'expense', 'transfer', 'transfer', 0);
INSERT INTO "category" VALUES ('expense:other', 0, NULL, 'expense', 'other', 'other', 0);
INSERT INTO "category" VALUES ('income:salary', 0, NULL, 'income', 'salary', 'salary', 0);
INSERT INTO "category" VALUES ('income:gift', 0, NULL, 'income', 'gift', 'gift', 0);
INSERT INTO "category" VALUES ('income:transfer', 0, NULL, 'income', 'transfer', 'transfer', 0);
INSERT INTO "category" VALUES ('income:other', 0, NULL, 'income', 'other', 'other', 0);
INSERT INTO "category" VALUES ('pets', 1804689000000, 'Mèo', 'expense', 'pets', NULL, 1);
CREATE TABLE "transaction" (
    id text primary key,
    updatedAt integer not null,
    walletId text not null,
    categoryId text not null,
    type text not null,
    amountMinor integer not null,
    currency text not null,
    baseCurrency text not null,
    baseAmountMinor integer not null,
    rateToBase text not null,
    isRateEstimated integer not null,
    date text not null,
    createdAt integer not null,
    source text not null,
    note text not null,
    merchant text,
    scannedMerchant text,
    merchantKey text,
    receiptUrl text,
    imageHash text,
    splitId text,
    searchText text not null,
    receiptText text,
    lineItems text not null
  ) strict;
INSERT INTO "transaction" VALUES ('sample-2027-03-10-0', 1804689000000, 'sample-bank', 'expense:groceries', 'expense', 487000, 'VND', 'VND', 487000, '1', 0, '2027-03-10', 1804636800000, 'manual', 'Đi siêu thị', NULL, NULL, NULL, NULL, NULL, NULL, '
di sieu thi
', NULL, '[]');
INSERT INTO "transaction" VALUES ('7ea34504-6ebd-4653-a1f8-1adf2d008eb3', 1804689002000, 'sample-bank', 'expense:food', 'expense', 87000, 'VND', 'VND', 87000, '1', 0, '2027-03-10', 1804689002000, 'ocr', '', 'PHỞ HÒA', 'PHỞ HÒA', 'phohoa', '/media/75130f2f-29fe-4a43-8dfb-6bd152fd97f6', 'd6a4641168a10c0ad833df16153ccc5153d0bcbc0b6998bf25552075b8460c88', NULL, 'pho hoa

pho hoa
tong 87.000', 'PHỞ HÒA
Tổng 87.000', '[{"name":"Item 0","quantity":null,"amountMinor":60000},{"name":"Item 1","quantity":null,"amountMinor":27000}]');
CREATE INDEX transactionByDate on "transaction" (date, createdAt);
CREATE INDEX transactionByReceiptUrl on "transaction" (receiptUrl) where receiptUrl is not null;
CREATE INDEX transactionByWallet on "transaction" (walletId, createdAt);
CREATE INDEX transactionByCategory on "transaction" (categoryId, date);
CREATE INDEX transactionWalletSums on "transaction"
    (walletId, type, currency, baseCurrency, isRateEstimated, amountMinor, baseAmountMinor);
CREATE INDEX transactionSearch on "transaction" (date, createdAt, categoryId, searchText);
CREATE INDEX transactionByAmount on "transaction" (date, currency, amountMinor);
CREATE INDEX transactionByImageHash on "transaction" (imageHash) where imageHash is not null;
CREATE INDEX transactionBySplitId on "transaction" (splitId) where splitId is not null;
CREATE INDEX transactionByMerchantKey on "transaction" (merchantKey, updatedAt)
    where merchantKey is not null;
CREATE TABLE budget (
    id text primary key,
    updatedAt integer not null,
    categoryId text not null,
    month text not null,
    limitMinor integer,
    currency text not null
  ) strict;
INSERT INTO "budget" VALUES ('expense:food:2027-01', 1804689000000, 'expense:food', '2027-01', 1500000, 'VND');
CREATE TABLE budgetAlert (
    categoryId text not null,
    month text not null,
    threshold integer not null,
    primary key (month, categoryId)
  ) strict;
CREATE TABLE staleBudgetMonth (month text primary key) strict;
INSERT INTO "staleBudgetMonth" VALUES ('2027-03');
CREATE TRIGGER markMonthOnInsert after insert on "transaction" begin insert into staleBudgetMonth values (substr(new.date, 1, 7)) on conflict do nothing; end;
CREATE TRIGGER markMonthOnDelete after delete on "transaction" begin insert into staleBudgetMonth values (substr(old.date, 1, 7)) on conflict do nothing; end;
CREATE TRIGGER markMonthsOnUpdate after update on "transaction"
    begin insert into staleBudgetMonth values (substr(old.date, 1, 7)) on conflict do nothing; insert into staleBudgetMonth values (substr(new.date, 1, 7)) on conflict do nothing; end;
CREATE TRIGGER markMonthsOnBudgetInsert after insert on budget begin insert into staleBudgetMonth
  select distinct substr(date, 1, 7) from "transaction"
  where categoryId = new.categoryId and date > new.month
  on conflict do nothing; end;
CREATE TRIGGER markMonthsOnBudgetUpdate after update on budget begin insert into staleBudgetMonth
  select distinct substr(date, 1, 7) from "transaction"
  where categoryId = new.categoryId and date > new.month
  on conflict do nothing; end;
CREATE TABLE rateCache (id integer primary key, rateTableJson text not null) strict;
INSERT INTO "rateCache" VALUES (1, '{"date":"2027-03-10","base":"USD","rates":{"USD":"1","VND":"25000"}}');
CREATE TABLE drinkLog (
    id text primary key,
    updatedAt integer not null,
    drinkType text not null,
    volumeMl integer not null,
    hydrationFactor real not null,
    caffeineMg integer not null,
    alcoholUnits real not null,
    loggedAt text not null
  ) strict;
INSERT INTO "drinkLog" VALUES ('sample-2027-03-10-0', 1804689000000, 'water', 500, 1.0, 0, 0.0, '2027-03-10T06:45');
CREATE INDEX drinkLogByLoggedAt on drinkLog (loggedAt);
CREATE TABLE waterSettings (
    id text primary key,
    updatedAt integer not null,
    goalMl integer,
    remindersEnabled integer not null,
    remindEveryMin integer not null,
    quietFromSleep integer not null
  ) strict;
INSERT INTO "waterSettings" VALUES ('waterSettings', 1804689000000, 2200, 1, 90, 1);
CREATE TABLE event (
    id text primary key,
    updatedAt integer not null,
    title text not null,
    start text not null,
    "end" text not null,
    allDay integer not null,
    repeat text not null,
    repeatUntil text,
    reminderMin integer,
    exceptions text not null
  ) strict;
INSERT INTO "event" VALUES ('sample-0', 1804689000000, 'Họp nhóm', '2027-02-24T09:30', '2027-02-24T10:30', 0, 'weekly', NULL, 30, '[]');
CREATE INDEX eventByEnd on event ("end");
CREATE INDEX eventByRepeat on event (repeat);
CREATE TABLE relationship (
    id text primary key,
    updatedAt integer not null,
    partnerName text,
    startDate text,
    notify integer not null
  ) strict;
INSERT INTO "relationship" VALUES ('relationship', 1804689000000, 'Linh', '2026-01-23', 1);
CREATE TABLE memory (
    id text primary key,
    updatedAt integer not null,
    relationshipId text not null,
    title text not null,
    date text not null,
    note text not null,
    photoUrl text,
    milestone integer not null
  ) strict;
INSERT INTO "memory" VALUES ('sample-0', 1804689000000, 'relationship', 'Buổi hẹn đầu tiên', '2026-01-23', '', NULL, 1);
CREATE TABLE chatMessage (
    id text primary key,
    updatedAt integer not null,
    createdAt integer not null,
    role text not null,
    text text not null,
    template text,
    actions text not null
  ) strict;
INSERT INTO "chatMessage" VALUES ('reply', 1804689000000, 1, 'assistant', '45.000 ₫?', '{"messageKey":"askAmountConfirmation","parameters":{"amount":{"amountMinor":45000,"currency":"VND"}}}', '[{"entity":"drinkLog","recordIds":["sample-2027-03-10-0"],"createdWalletId":null,"executedAt":1}]');
CREATE INDEX chatMessageByCreatedAt on chatMessage (createdAt);
CREATE TABLE conversationSummary (
    id text primary key,
    updatedAt integer not null,
    summary text not null,
    summarizedThrough integer not null
  ) strict;
INSERT INTO "conversationSummary" VALUES ('conversationSummary', 1804689000000, 'Thích phở.', 1);
CREATE TABLE outgoingMessage (
    id text primary key,
    createdAt integer not null,
    text text not null,
    inputMode text not null,
    draftTargetJson text
  ) strict;
INSERT INTO "outgoingMessage" VALUES ('962a9188-06b9-42f8-bf08-166780ba7868', 1804689004000, 'hôm qua', 'typed', '{"scanId":"fcb3d40d-3859-486f-ba7a-367dbbd46e67","openDraft":{"kind":"transaction","transactionType":"expense","currency":"VND"}}');
CREATE TABLE scan (
    id text primary key,
    mediaUrl text not null,
    imageHash text not null,
    caption text not null,
    createdAt integer not null,
    updatedAt integer not null,
    postedAt integer not null,
    sentAt integer,
    status text not null,
    failureJson text,
    resultJson text,
    editsJson text not null,
    readingJson text
  ) strict;
INSERT INTO "scan" VALUES ('6e23b9bb-cec7-4b38-9e01-f7583107f32b', '/media/75130f2f-29fe-4a43-8dfb-6bd152fd97f6', 'd6a4641168a10c0ad833df16153ccc5153d0bcbc0b6998bf25552075b8460c88', '', 1804689000000, 1804689002000, 1804689000000, NULL, 'saved', NULL, '{"entity":"transaction","recordIds":["7ea34504-6ebd-4653-a1f8-1adf2d008eb3"],"createdWalletId":null,"executedAt":1804689002000}', '{}', '{"kind":"receipt","image":{"width":100,"height":200,"rotation":0},"defects":[],"rows":[{"value":"PHỞ HÒA","boxes":[[[10,0],[90,0],[90,20],[10,20]]]},{"value":"Tổng 87.000","boxes":[[[10,40],[90,40],[90,60],[10,60]]]}],"transactionType":{"value":"expense","boxes":[[[10,0],[90,0],[90,20],[10,20]]],"isConfident":true,"alternatives":[]},"currency":{"value":"VND","boxes":[[[10,0],[90,0],[90,20],[10,20]]],"isConfident":true,"alternatives":[]},"total":{"value":87000,"boxes":[[[10,0],[90,0],[90,20],[10,20]]],"isConfident":true,"alternatives":[]},"date":{"value":"2027-03-10","boxes":[[[10,0],[90,0],[90,20],[10,20]]],"isConfident":true,"alternatives":[]},"merchant":{"value":"PHỞ HÒA","boxes":[[[10,0],[90,0],[90,20],[10,20]]],"isConfident":true,"alternatives":[]},"subtotal":{"value":null,"boxes":[[[10,0],[90,0],[90,20],[10,20]]],"isConfident":true,"alternatives":[]},"discount":{"value":null,"boxes":[[[10,0],[90,0],[90,20],[10,20]]],"isConfident":true,"alternatives":[]},"tax":{"value":null,"boxes":[[[10,0],[90,0],[90,20],[10,20]]],"isConfident":true,"alternatives":[]},"tip":{"value":null,"boxes":[[[10,0],[90,0],[90,20],[10,20]]],"isConfident":true,"alternatives":[]},"paymentMethod":null,"categoryKey":"food","lineItems":[{"name":"Item 0","quantity":null,"amountMinor":60000,"boxes":[]},{"name":"Item 1","quantity":null,"amountMinor":27000,"boxes":[]}],"amounts":[],"dates":[]}');
INSERT INTO "scan" VALUES ('fcb3d40d-3859-486f-ba7a-367dbbd46e67', '/media/8e0893e1-595e-4fe4-879d-2912fb743b65', 'a021d19a125645a8c46622361331be4e0d899d7cc3a014009da4809ade349a91', '', 1804689002000, 1804689004000, 1804689002000, NULL, 'scanned', NULL, NULL, '{"total":{"amountMinor":54000,"currency":"VND"}}', '{"kind":"receipt","image":{"width":100,"height":200,"rotation":0},"defects":[],"rows":[{"value":"PHỞ HÒA","boxes":[[[10,0],[90,0],[90,20],[10,20]]]},{"value":"Tổng 87.000","boxes":[[[10,40],[90,40],[90,60],[10,60]]]}],"transactionType":{"value":"expense","boxes":[[[10,0],[90,0],[90,20],[10,20]]],"isConfident":true,"alternatives":[]},"currency":{"value":"VND","boxes":[[[10,0],[90,0],[90,20],[10,20]]],"isConfident":true,"alternatives":[]},"total":{"value":87000,"boxes":[[[10,0],[90,0],[90,20],[10,20]]],"isConfident":true,"alternatives":[]},"date":{"value":"2027-03-10","boxes":[[[10,0],[90,0],[90,20],[10,20]]],"isConfident":true,"alternatives":[]},"merchant":{"value":"PHỞ HÒA","boxes":[[[10,0],[90,0],[90,20],[10,20]]],"isConfident":true,"alternatives":[]},"subtotal":{"value":null,"boxes":[[[10,0],[90,0],[90,20],[10,20]]],"isConfident":true,"alternatives":[]},"discount":{"value":null,"boxes":[[[10,0],[90,0],[90,20],[10,20]]],"isConfident":true,"alternatives":[]},"tax":{"value":null,"boxes":[[[10,0],[90,0],[90,20],[10,20]]],"isConfident":true,"alternatives":[]},"tip":{"value":null,"boxes":[[[10,0],[90,0],[90,20],[10,20]]],"isConfident":true,"alternatives":[]},"paymentMethod":null,"categoryKey":"food","lineItems":[{"name":"Item 0","quantity":null,"amountMinor":60000,"boxes":[]},{"name":"Item 1","quantity":null,"amountMinor":27000,"boxes":[]}],"amounts":[],"dates":[]}');
CREATE INDEX scanByPostedAt on scan (postedAt);
CREATE INDEX scanByUpdatedAt on scan (updatedAt);
CREATE INDEX scanByMediaUrl on scan (mediaUrl);
CREATE INDEX scanByStatus on scan (status);
