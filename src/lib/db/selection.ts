import { accountQuery } from './account';
import { defineQuery } from './query';
import { findRecord } from './recordTable';
import { countLiveBusinesses } from './rowCounts';
import { syncSummaryQuery } from './syncQueries';

/** The account and the selected business, deleted or not, read together so that they agree. */
export const selectionQuery = defineQuery(
  ['account', 'business'],
  async (sql, businessId: string | null) => {
    const business = businessId === null ? null : await findRecord(sql, 'business', businessId);
    return {
      account: await accountQuery.read(sql),
      business,
    };
  },
);

/** Read together, so that the end of a restore never looks like an account without a business. */
export const businessAvailabilityQuery = defineQuery(['business', 'syncCursor'], async (sql) => ({
  hasBusiness: (await countLiveBusinesses(sql)) > 0,
  isRestoring: (await syncSummaryQuery.read(sql))?.isFirstPullComplete === false,
}));
