/** Announces slow work, and says how long it took. On stderr, so that stdout holds only results. */
export async function withProgress(label, work) {
    process.stderr.write(`${label}…\n`);
    const startedAt = Date.now();
    const result = await work();
    process.stderr.write(`${label}: done in ${((Date.now() - startedAt) / 1000).toFixed(1)} s\n`);
    return result;
}
