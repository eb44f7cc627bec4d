/** The ports that only attachments need. */
export const loadAttachmentPorts = async () => ({});
