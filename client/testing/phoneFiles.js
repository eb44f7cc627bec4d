import { once } from 'node:events';
import { request } from 'node:http';
import { buffer } from 'node:stream/consumers';

import { Directory, File, Paths } from 'expo-file-system';

const filesUnder = (folder) =>
    folder.list().flatMap((entry) => (entry instanceof Directory ? filesUnder(entry) : entry));

/** The path of every file in the app's container. */
export const filesOnPhone = () =>
    ['cache', 'document', 'tmp']
        .map((name) => new Directory(Paths.document.parentDirectory, name))
        .filter(({ exists }) => exists)
        .flatMap(filesUnder)
        .map(({ uri }) => uri.replace('file:///mock/', ''));

export const bytesOnPhone = (uri) => Buffer.from(new File(uri).bytesSync());

const exchange = async (url, { method, headers }, body) => {
    const [response] = await once(request(url, { method, headers }).end(body), 'response');
    return { status: response.statusCode, bytes: await buffer(response) };
};

/** Expo's stand-ins reach no server. These do, and fail as the native ones are documented to. */
export const connectTransfers = () => ({
    upload: jest.spyOn(File.prototype, 'upload').mockImplementation(async function (
        url,
        { headers },
    ) {
        const { status, bytes } = await exchange(
            url,
            { method: 'POST', headers },
            bytesOnPhone(this.uri),
        );
        return { status, body: bytes.toString() };
    }),
    download: jest
        .spyOn(File, 'downloadFileAsync')
        .mockImplementation(async (url, file, { headers }) => {
            const { status, bytes } = await exchange(url, { method: 'GET', headers });
            if (status !== 200) {
                throw new Error(`Unable to download a file: response has status ${status}`);
            }
            file.write(new Uint8Array(bytes));
            return file;
        }),
});
