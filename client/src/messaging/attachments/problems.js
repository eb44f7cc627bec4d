import { Refusal } from '@mayfly/protocol/refusals';

const AS_MP4 = 'Convert it to an MP4 with H.264 video and AAC sound, then send that.';

/** Why a file cannot be sent, and what to do instead. */
const MESSAGES = {
    empty_file: 'This file is empty, so there is nothing to send.',
    unreadable_file: 'This file could not be read. Choose it again.',
    not_a_photo: 'This file is not a photo. Choose a JPEG, PNG or HEIC, or send it as a document.',
    photo_unreadable: ({ label }) =>
        `This ${label} photo is damaged, or this device cannot read ${label}. Export it as a new JPEG and send that.`,
    not_a_movie: `Only MP4 and MOV videos play on every device, and this is neither. ${AS_MP4}`,
    movie_damaged: 'This recording is damaged or cut short. Export it again and send that.',
    no_picture: 'This file has no picture, so it cannot be sent as a video.',
    video_codec: ({ label }) =>
        `This video is ${label}, which not every device can play. ${AS_MP4} Cameras call that “Most compatible”.`,
    sound_codec: `Not every device can play this recording's sound. ${AS_MP4}`,
    movie_extras: `This video has extra tracks that may hold its location. ${AS_MP4}`,
    send_as_video: 'This is a video or sound file. Send videos with Video.',
    unsupported_document:
        'Reader shows PDF, Word (.docx), text and image files, and this is none of them. Save it as a PDF and send that.',
    old_office:
        'This Office file has a password, or is in an old format such as .doc. Save it as a PDF without a password and send that.',
    word_damaged: 'This document is damaged. Open it, save it as a PDF and send that.',
    no_text:
        'This document has no text to show. If it holds pictures, save it as a PDF and send that.',
    document_too_long: 'This document is too long to show as text. Save it as a PDF and send that.',
    text_encoding: 'This text is not in UTF-8 or UTF-16. Save it again as UTF-8 and send that.',
    pdf_password:
        'This PDF has a password, which Reader cannot ask for. Save a copy without one and send that: Mayfly encrypts it for you.',
    pdf_damaged: 'This PDF is damaged and cannot be shown. Export it again and send that.',
    attachment_lost: 'The file is no longer on this device. Attach it again.',
};

export const problem = (code, facts) =>
    new Refusal(code, facts ? MESSAGES[code](facts) : MESSAGES[code]);
