const READERS = ['Reader', 'LinkReader'];

/** Whether leaving the current screen would destroy what is being read. */
export const isReading = (navigation) => READERS.includes(navigation.getCurrentRoute()?.name);
