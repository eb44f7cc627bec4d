import { HINTS } from '@mayfly/protocol/events';
import { Injectable } from '@nestjs/common';

const userRoom = (userId) => `user:${userId}`;
const deviceRoom = (deviceId) => `device:${deviceId}`;

/** Sends hints through rooms, which reach every socket of a device on whichever process has it. */
@Injectable()
export class Notifier {
    // Null in an operator's command, which has no sockets.
    #io = null;

    attach(io) {
        this.#io = io;
    }

    enrol(socket, { userId, deviceId }) {
        return socket.join([userRoom(userId), deviceRoom(deviceId)]);
    }

    toUsers(userIds, event, ...payload) {
        this.#inRooms(userIds.map(userRoom))?.emit(event, ...payload);
    }

    toDevices(deviceIds, event, ...payload) {
        this.#inRooms(deviceIds.map(deviceRoom))?.emit(event, ...payload);
    }

    toOtherDevices(userId, exceptDeviceIds, event, ...payload) {
        this.#inRooms([userRoom(userId)])
            ?.except(exceptDeviceIds.map(deviceRoom))
            .emit(event, ...payload);
    }

    syncUsers(userIds) {
        this.toUsers(userIds, HINTS.syncNeeded);
    }

    syncDevices(deviceIds) {
        this.toDevices(deviceIds, HINTS.syncNeeded);
    }

    disconnect(deviceIds) {
        this.#inRooms(deviceIds.map(deviceRoom))?.disconnectSockets(true);
    }

    // To Socket.IO, no rooms means everyone.
    #inRooms(rooms) {
        return rooms.length ? this.#io?.to(rooms) : null;
    }
}
