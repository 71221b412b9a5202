import type { LocalTimestamp, UtcTimestamp } from './time';

/** An entry as the customer saw it when signing. */
export interface SignedEntry {
  id: string;
  revision: number;
  /** A canonical text of the figures. It detects office edits, which keep `revision`. */
  figures: string;
}

/** An operation under the name that the customer saw when signing. */
export interface SignedOperation {
  id: string;
  name: string;
}

/** The fields that travel in a times file. */
export interface SignatureContent {
  id: string;
  signerName: string;
  signedAt: LocalTimestamp;
  /** SVG path data of `M` and `L` commands with integer coordinates in `SIGNATURE_VIEW_BOX`. */
  path: string;
  signedEntries: readonly SignedEntry[];
  signedOperations: readonly SignedOperation[];
}

export interface Signature extends SignatureContent {
  isImported: boolean;
  sentAt: UtcTimestamp | null;
}

export type SignatureErrorCode =
  | 'signerNameRequired'
  | 'signerNameTooLong'
  | 'signatureRequired'
  | 'signatureTooLong'
  | 'tooManySignatures'
  | 'signedEntriesRequired'
  | 'signatureExceedsTimesFile'
  | 'signatureAlreadySent';
