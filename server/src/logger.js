import { ConsoleLogger } from '@nestjs/common';

/** The server's one logger. Give it no request value, address, key, code or token. */
export const logger = new ConsoleLogger({ prefix: 'Mayfly', colors: false });

/** A database error's message can quote the document, so only its name and code are logged. */
export const logFailure = (what, error) =>
    logger.error(
        /^(Mongo|Cast|Validation)/.test(error?.name)
            ? `${what}: ${error.name} ${error.codeName ?? error.code ?? ''}`
            : `${what}: ${error?.stack}`,
    );
