import os from 'node:os';

/** A MongoDB client. The driver loads on first use, since packages may not be installed before. */
export async function mongoClient(url) {
    const { MongoClient } = await import('mongodb');
    // Left to itself the driver loads `os` with import(), which Jest's sandbox refuses.
    return new MongoClient(url, { runtimeAdapters: { os } });
}
