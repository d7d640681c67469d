/** iOS stores a row up to this length in AsyncStorage's manifest, and a longer row in a file. */
export const MAX_INLINE_ROW_LENGTH = 1024;

/** Android cannot read a row over 2 MiB. In base64, this length holds 1.5 MB of JSON. */
export const MAX_ARCHIVE_ROW_LENGTH = 2_000_000;

/** Holds 1.425 MB of JSON. It is below the archive's limit, because ending a shift adds to it. */
export const MAX_SLICE_ROW_LENGTH = 1_900_000;

/** In bytes of JSON. The rest of the row is for edits, late transcripts and handover reports. */
export const FULL_SHIFT_BYTE_LENGTH = 1_200_000;
