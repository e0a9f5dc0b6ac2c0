// On Node.js 20, `--import tsx` registers its loader in the main thread only.
import { register } from 'tsx/esm/api';

register();
