/** A failure whose message names the cause and the way out, so it is shown without a stack. */
export class Failure extends Error {}

/** Runs a command's main function, and turns what it throws into a message and an exit code. */
export async function runCommand(main) {
    try {
        await main();
    } catch (error) {
        // The server's own kind is told by name, since its module may not have been built.
        const isExplained = error instanceof Failure || error.name === 'SetupError';
        console.error(isExplained ? `\n${error.message}` : error);
        process.exit(1);
    }
}
