/** Few desktop browsers have a share sheet, so the web app offers only to copy. */
export const shareText = null;
