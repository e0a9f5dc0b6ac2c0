export { Button, type Action } from './Button';
export { FittedText } from './FittedText';
export { Icon } from './Icon';
export { IconButton } from './IconButton';
export { Spinner } from './Spinner';
export { Column, Row } from './Stack';
export { Text } from './Text';
export { Touchable } from './Touchable';
