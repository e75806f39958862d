// Every multi-byte field of the ZIP format is little-endian. A size excludes the record's variable-length fields.

export const LOCAL_HEADER = { signature: 0x04034b50, size: 30 };
export const CENTRAL_HEADER = { signature: 0x02014b50, size: 46 };
export const END_RECORD = { signature: 0x06054b50, size: 22 };
export const ZIP64_END_RECORD = { signature: 0x06064b50, size: 56 };
export const ZIP64_LOCATOR = { signature: 0x07064b50, size: 20 };

export const METHOD_STORED = 0;
export const METHOD_DEFLATE = 8;
