export const createScanTables = [
  `create table scan (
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
  ) strict`,
  `create index scanByPostedAt on scan (postedAt)`,
  `create index scanByUpdatedAt on scan (updatedAt)`,
  `create index scanByMediaUrl on scan (mediaUrl)`,
  `create index scanByStatus on scan (status)`,
];
