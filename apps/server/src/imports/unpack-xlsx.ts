import { importLimits, importProblems } from '@smart-community/core/imports/api';
import { Unzip, UnzipInflate } from 'fflate';
import { pacer } from './pace';

// Deflate swells data about a thousandfold at most, so one slice is never more than 2 MB.
const SLICE_BYTES = 2048;
const MAX_PARTS = 1000;

/** The XML files of a workbook by name, each in pieces. */
export type Parts = Map<string, Uint8Array[]>;

/** Counts what really comes out, since a zip's own sizes can lie. */
export async function unpack(bytes: Buffer): Promise<Parts> {
  const parts: Parts = new Map();
  let size = 0;
  const unzip = new Unzip(file => {
    const pieces: Uint8Array[] = [];
    if (/\.(xml|rels)$/.test(file.name)) parts.set(file.name, pieces);
    // Pictures are read too, or the unzipper would hold on to them.
    file.ondata = (error, piece) => {
      if (error) size = NaN;
      else size += piece.length;
      if (!error) pieces.push(piece);
    };
    file.start();
  });
  unzip.register(UnzipInflate);
  const pace = pacer();
  for (let start = 0; start < bytes.length; start += SLICE_BYTES) {
    unzip.push(bytes.subarray(start, start + SLICE_BYTES), start + SLICE_BYTES >= bytes.length);
    if (Number.isNaN(size)) throw importProblems.unreadable();
    if (size > importLimits.unpackedBytes || parts.size > MAX_PARTS) throw importProblems.unpacksTooLarge();
    await pace();
  }
  return parts;
}
