/** In code points. The API applies it to every short text, searches included. */
export const MAXIMUM_NAME_LENGTH = 80;
/** In code points, for reasons and inspection notes. */
export const MAXIMUM_NOTE_LENGTH = 300;
