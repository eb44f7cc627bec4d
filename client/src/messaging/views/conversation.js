import { Refusal } from '@mayfly/protocol/refusals';
import { createSelector } from 'reselect';

import { failure } from '../failures.js';
import * as pins from '../pins.js';
import { selectNameOf } from './people.js';

export const peerIdOf = ({ kind, members }, myId) =>
    kind === 'direct' ? (members.find(({ userId }) => userId !== myId)?.userId ?? null) : null;

export const titleOf = (conversation, myId, nameOf) =>
    conversation.kind === 'group' ? conversation.name : nameOf(peerIdOf(conversation, myId));

const whyUnwritable = (others, peer) => {
    if (peer?.blocked) {
        return failure('blocked');
    }
    if (others.length === 0) {
        return failure('alone');
    }
    if (others.every(({ devices }) => devices.length === 0)) {
        return new Refusal(
            'no_devices',
            peer ? undefined : 'Nobody else here has finished signing up.',
        );
    }
    return null;
};

const weakestProtection = (others) => {
    const devices = others.flatMap((member) => member.devices);
    if (devices.length === 0) {
        return null;
    }
    return devices.every(({ supportsShield }) => supportsShield) ? 'shielded' : 'masked';
};

/** All that a screen shows about a conversation but its messages. Null once it has gone. */
export const selectConversation = createSelector(
    [
        ({ conversations }, id) => conversations[id],
        ({ user }) => user?.id,
        ({ contacts }) => contacts,
        ({ trust }) => trust,
        selectNameOf,
    ],
    (conversation, myId, contacts, trust, nameOf) => {
        if (!conversation) {
            return null;
        }
        const members = conversation.members.map((member) => ({
            ...member,
            name: nameOf(member.userId),
            isMe: member.userId === myId,
            blocked: Boolean(contacts[member.userId]?.blocked),
            newDevices: pins.unaccepted(trust[member.userId] ?? []),
            verification: pins.verification(trust[member.userId] ?? []),
        }));
        const others = members.filter(({ isMe }) => !isMe);
        const peer = conversation.kind === 'direct' ? (others[0] ?? null) : null;
        return {
            id: conversation.id,
            kind: conversation.kind,
            title: titleOf(conversation, myId, nameOf),
            members,
            others,
            peer,
            isCreator: members.some(({ isMe, role }) => isMe && role === 'creator'),
            /** A Refusal that says why nothing can be sent, or null. */
            unwritable: whyUnwritable(others, peer),
            /** shielded, or masked if any recipient has a device that cannot block capture. */
            protection: weakestProtection(others),
            /** The members, the user included, with a device that has not been accepted. */
            keyChanges: members.filter(({ newDevices }) => newDevices.length > 0),
        };
    },
);

/** The people whom a message written now is for. */
export const requireWritable = (state, conversationId) => {
    const conversation = selectConversation(state, conversationId);
    if (!conversation) {
        throw new Refusal('not_found', 'You are no longer in this conversation.');
    }
    if (conversation.unwritable) {
        throw conversation.unwritable;
    }
    return conversation.others.map(({ userId }) => userId);
};
