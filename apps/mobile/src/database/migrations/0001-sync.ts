export const createSyncTables = [
  `create table tombstone (
    entity text not null,
    id text not null,
    primary key (entity, id)
  ) strict, without rowid`,
  // AUTOINCREMENT never reuses an id, so a response cannot remove a row that was queued later.
  `create table pendingSync (
    id integer primary key autoincrement,
    entity text not null,
    recordId text not null,
    op text not null,
    payloadJson text not null,
    tries integer not null default 0,
    rejection text,
    unique (entity, recordId)
  ) strict`,
  `create table pendingUpload (mediaUrl text primary key, rejection text) strict`,
  `create table pendingRevocation (
    id integer primary key autoincrement,
    consent text not null unique
  ) strict`,
  `create table localValue (key text primary key, valueJson text not null) strict`,
  `create table profile (
    id text primary key,
    updatedAt integer not null,
    language text not null,
    baseCurrency text not null,
    weightKg real,
    activity text not null,
    wakeTime text not null,
    sleepTime text not null,
    personality text not null
  ) strict`,
];
