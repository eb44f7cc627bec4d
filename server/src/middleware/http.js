import helmet from 'helmet';

/** Runs before the JSON parser and the routes. */
export const setUpHttp = (app, _settings) => {
    app.use(helmet());
};
