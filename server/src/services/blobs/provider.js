import { join } from 'node:path';

import { logFailure } from '../../logger.js';
import { SETTINGS, SetupError } from '../../settings.js';
import { Clock } from '../clock.js';
import { Sweeper } from '../sweeper.js';
import { BlobStore } from './blob-store.js';
import { FileBlobs } from './file-blobs.js';
import { MemoryBlobs } from './memory-blobs.js';
import { S3Blobs } from './s3-blobs.js';

const openBucket = async (s3) => {
    const bucket = new S3Blobs(s3);
    await bucket.check().catch((error) => {
        if (error.status < 500) {
            throw new SetupError(
                `S3_URL: ${error.message}. Check the bucket, the keys and the region.`,
            );
        }
        // An outage of the bucket must not keep text messages down too.
        logFailure('The bucket at S3_URL cannot be reached', error);
    });
    return bucket;
};

const openBackend = (settings, sweeper, clock) => {
    if (settings.blobsInMemory) return new MemoryBlobs();
    if (settings.s3) return openBucket(settings.s3);
    const files = new FileBlobs(join(settings.dataDir, 'blobs'));
    sweeper.add('cut uploads', () => files.sweep(clock.now()));
    return files;
};

export const blobStoreProvider = {
    provide: BlobStore,
    inject: [SETTINGS, Sweeper, Clock],
    useFactory: async (...dependencies) =>
        new BlobStore(await openBackend(...dependencies), logFailure),
};
