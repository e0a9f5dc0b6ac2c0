export const createScanTables = [
  `create table scan (
    id text primary key,
    mediaUrl text not null,
    imageHash text not null,
    caption text not null,
    createdAt integer not null,
    updatedAt integer not null,
    status text not null,
    failureJson text,
    resultJson text,
    editsJson text not null,
    readingJson text
  ) strict`,
  `create index scanByCreatedAt on scan (createdAt)`,
  `create index scanByUpdatedAt on scan (updatedAt)`,
  `create index scanByMediaUrl on scan (mediaUrl)`,
  `create index scanByStatus on scan (status, createdAt)`,
];
