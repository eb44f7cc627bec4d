import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

const MessengerContext = createContext(null);

export const MessengerProvider = ({ messenger, children }) => (
    <MessengerContext value={messenger}>{children}</MessengerContext>
);

export const useMessenger = () => useContext(MessengerContext);

/** The selector must give the same value for the same state: wrap one that builds in `useShallow`. */
export const useMessengerState = (selector) => useStore(useMessenger().store, selector);
