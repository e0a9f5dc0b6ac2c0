export { Badge } from './Badge';
export { Banner } from './Banner';
export { Card } from './Card';
export { EmptyState } from './EmptyState';
export { IconTile } from './IconTile';
export { Divider, ListGroup } from './ListGroup';
export { ListRow } from './ListRow';
export { Skeleton } from './Skeleton';
export { StatusLine } from './StatusLine';
