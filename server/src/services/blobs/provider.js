import { join } from 'node:path';

import { logFailure } from '../../logger.js';
import { SETTINGS, SetupError } from '../../settings.js';
import { Clock } from '../clock.js';
import { Sweeper } from '../sweeper.js';
import { BlobStore } from './blob-store.js';
import { FileBlobs } from './file-blobs.js';
import { MemoryBlobs } from './memory-blobs.js';
import { S3Blobs } from './s3-blobs.js';

const BACKEND = Symbol('blob backend');

class CheckedBucket extends S3Blobs {
    async onModuleInit() {
        await this.check().catch((error) => {
            if (error.status < 500) {
                throw new SetupError(
                    `S3_URL: ${error.message}. Check the bucket, the keys and the region.`,
                );
            }
            // An outage of the bucket must not keep text messages down too.
            logFailure('The bucket at S3_URL cannot be reached', error);
        });
    }
}

const openBackend = (settings, sweeper, clock) => {
    if (settings.blobsInMemory) return new MemoryBlobs();
    if (settings.s3) return new CheckedBucket(settings.s3);
    const files = new FileBlobs(join(settings.dataDir, 'blobs'));
    sweeper.add('cut uploads', () => files.sweep(clock.now()));
    return files;
};

export const blobStoreProviders = [
    { provide: BACKEND, inject: [SETTINGS, Sweeper, Clock], useFactory: openBackend },
    {
        provide: BlobStore,
        inject: [BACKEND],
        useFactory: (backend) => new BlobStore(backend, logFailure),
    },
];
