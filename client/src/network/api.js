import { createAttachmentsApi } from './attachmentsApi.js';
import { createBillingApi } from './billingApi.js';
import { createLinksApi } from './linksApi.js';
import { createSupportApi } from './supportApi.js';

const part = encodeURIComponent;

/** One function an endpoint. */
export const createApi = (request) => ({
    health: () => request('GET', '/health'),

    requestCode: (data) => request('POST', '/auth/email', { data }),
    verifyCode: (data) => request('POST', '/auth/verify', { data }),
    getProfile: () => request('GET', '/me'),
    updateProfile: (data) => request('PATCH', '/me', { data }),
    deleteAccount: () => request('DELETE', '/me'),

    registerDevice: (data) => request('POST', '/devices', { data }),
    unlockDevice: (data) => request('POST', '/devices/unlock', { data }),
    updateKeys: (data) => request('POST', '/devices/keys', { data }),
    removeDevice: (id) => request('DELETE', `/devices/${part(id)}`),

    addContact: (data) => request('POST', '/contacts', { data }),
    updateContact: (id, data) => request('PATCH', `/contacts/${part(id)}`, { data }),

    createConversation: (data) => request('POST', '/conversations', { data }),
    renameConversation: (id, data) => request('PATCH', `/conversations/${part(id)}`, { data }),
    addMember: (id, data) => request('POST', `/conversations/${part(id)}/members`, { data }),
    removeMember: (id, userId) =>
        request('DELETE', `/conversations/${part(id)}/members/${part(userId)}`),

    sync: (params) => request('GET', '/sync', { params }),

    ...createAttachmentsApi(request),
    ...createBillingApi(request),
    ...createLinksApi(request),
    ...createSupportApi(request),
});
