import { decodeSnapshot } from '@twomugs/domain';

const PAGE_SIZE = 50;
// Leaves the request that recorded a job time to finish it.
const JOB_RETRY_DELAY_MS = 2 * 60_000;

/** Calls `processRecord` for each match of an ordered query. One failure does not stop the rest. */
export async function processQueue({ logger }, query, processRecord) {
  async function processSnapshot(snapshot) {
    try {
      await processRecord(decodeSnapshot(snapshot));
    } catch (error) {
      logger.error(`Processing ${snapshot.ref.path} failed; it will be retried.`, error);
    }
  }

  let pageQuery = query;
  while (pageQuery) {
    const { docs } = await pageQuery.limit(PAGE_SIZE).get();
    await Promise.all(docs.map(processSnapshot));
    pageQuery = docs.length === PAGE_SIZE ? query.startAfter(docs.at(-1)) : null;
  }
}

/** Runs the jobs in `collectionName` that an interrupted request left behind. */
export function resumeJobs(services, collectionName, runJob) {
  const cutoff = new Date(services.clock.now() - JOB_RETRY_DELAY_MS);
  const jobs = services.firestore.collection(collectionName);
  return processQueue(services, jobs.where('createdAt', '<=', cutoff).orderBy('createdAt'), runJob);
}
