/** A failure whose message names the cause and the way out, so it is shown without a stack. */
export class Failure extends Error {}

/** Runs a command's main function, and turns what it throws into a message and an exit code. */
export async function runCommand(main) {
    try {
        await main();
    } catch (error) {
        console.error(error instanceof Failure ? `\n${error.message}` : error);
        process.exit(1);
    }
}
