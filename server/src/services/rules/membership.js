// A conversation's members and history, as pure functions.
import { randomUUID } from 'node:crypto';

import { MAX_GROUP_MEMBERS } from '@mayfly/protocol/limits';
import { Refusal } from '@mayfly/protocol/refusals';

import { changedAt } from './timing.js';

const MAX_EVENTS = 100;

export const memberIdsOf = (conversation) =>
    conversation?.members.map(({ userId }) => userId) ?? [];

export const memberOf = (conversation, id) =>
    conversation?.members.find(({ userId }) => userId === id);

export const requireMember = (conversation, userId) => {
    if (!memberOf(conversation, userId)) {
        throw new Refusal('not_found');
    }
};

const requireGroupMember = (conversation, userId) => {
    requireMember(conversation, userId);
    if (conversation.kind !== 'group') {
        throw new Refusal('forbidden', 'Only a group can be changed.');
    }
};

export const requireCreator = (conversation, userId) => {
    requireGroupMember(conversation, userId);
    if (conversation.creatorId !== userId) {
        throw new Refusal('forbidden', "Only the group's creator can do that.");
    }
};

export const requireRoomFor = (memberCount) => {
    if (memberCount > MAX_GROUP_MEMBERS) {
        throw new Refusal('group_full', `A group holds at most ${MAX_GROUP_MEMBERS} people.`);
    }
};

const nextRevision = (conversation) => (conversation.revision ?? 0) + 1;

const record = (group, event, now) => ({
    ...group,
    changedAt: changedAt(group, now),
    events: [
        ...group.events,
        { id: randomUUID(), at: now, revision: nextRevision(group), ...event },
    ].slice(-MAX_EVENTS),
});

export const newConversation = ({ kind, name = null, creatorId, memberIds }, now) => {
    const members = [creatorId, ...memberIds].map((userId) => ({
        userId,
        joinedAt: now,
        revision: 1,
    }));
    const conversation = {
        kind,
        name,
        creatorId,
        createdAt: now,
        changedAt: now,
        members,
        events: [],
    };
    return kind === 'group'
        ? record(conversation, { kind: 'created', actorId: creatorId, name }, now)
        : conversation;
};

export const rename = (group, actorId, name, now) => {
    requireCreator(group, actorId);
    return name === group.name
        ? group
        : record({ ...group, name }, { kind: 'renamed', actorId, name }, now);
};

export const add = (group, actorId, userId, now) => {
    requireCreator(group, actorId);
    if (memberOf(group, userId)) {
        return group;
    }
    requireRoomFor(group.members.length + 1);
    const members = [...group.members, { userId, joinedAt: now, revision: nextRevision(group) }];
    return record({ ...group, members }, { kind: 'added', actorId, userId }, now);
};

/** Null when the last member has gone. */
export const remove = (group, actorId, userId, now) => {
    const isLeaving = actorId === userId;
    (isLeaving ? requireGroupMember : requireCreator)(group, actorId);
    if (!memberOf(group, userId)) {
        return group;
    }
    const members = group.members.filter((member) => member.userId !== userId);
    if (!members.length) {
        return null;
    }
    const next = record(
        { ...group, members },
        { kind: isLeaving ? 'left' : 'removed', actorId, userId },
        now,
    );
    if (userId !== group.creatorId) {
        return next;
    }
    const creatorId = members[0].userId;
    return record({ ...next, creatorId }, { kind: 'promoted', actorId, userId: creatorId }, now);
};

/** A deleted account leaves its groups, and its direct conversations end. */
export const removeAccount = (conversation, userId, now) => {
    if (!memberOf(conversation, userId)) {
        return conversation;
    }
    return conversation.kind === 'group' ? remove(conversation, userId, userId, now) : null;
};

export const requireNotBlockedBy = (user, callerId) => {
    if (user.blockedIds.includes(callerId)) {
        throw new Refusal('forbidden', 'You cannot reach this person.');
    }
};
