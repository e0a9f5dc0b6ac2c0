import type { CategoryKey } from '@homnay/contracts';

import type { PhraseList } from '../../phrases';

/** Keywords have at most four words. A plural in -s matches its singular. */
export type CategoryKeywords = Partial<Record<CategoryKey, PhraseList>>;
