import { JSONParser, TokenType, type ParsedTokenInfo } from "@streamparser/json";

import { BACKUP_COLLECTION_NAMES, isBackupCollectionName } from "../../domain/backup/backupContents";
import { BackupError, type RecordLocation } from "./BackupError";
import { MAX_NESTING_DEPTH, MAX_PHOTO_BYTES, MAX_RECORD_BYTES } from "./backupFormat";

const STRING_BUFFER_BYTES = 64 * 1024;
// Base64 adds a third, and escaped line breaks and slashes add less than the rest.
const MAX_TOKEN_BYTES = 2 * MAX_PHOTO_BYTES;
const HEADER_FIELDS = ["format", "version", "createdAt", "settings"];
const STREAMED_FIELDS = [...BACKUP_COLLECTION_NAMES, "photos"];

/** `field` is a key of the root object. `key` is an index or a key within a collection or `photos`. */
type ValueListener = (field: string, key: string | number | undefined, value: unknown) => void;

/** Splits a backup's bytes into header values, records and photos. It keeps none of them, and bounds each. */
export class BackupScanner {
  /** The keys of the root object so far. */
  readonly fields = new Set<string>();
  private readonly parser = new JSONParser({
    paths: [...HEADER_FIELDS.map((field) => `$.${field}`), ...STREAMED_FIELDS.map((field) => `$.${field}.*`)],
    keepStack: false,
    stringBufferSize: STRING_BUFFER_BYTES,
  });
  private previousToken?: ParsedTokenInfo;
  private depth = 0;
  private field = "";
  private emittedValueDepth = Infinity;
  private recordIndex = 0;
  /** A lower bound on the size of the current record, whatever its indentation and escapes. */
  private recordLength = 0;
  private bytesSinceToken = 0;

  constructor(onValue: ValueListener) {
    this.parser.onToken = (token) => this.checkToken(token);
    this.parser.onValue = ({ key, value }) => {
      this.recordIndex += 1;
      this.recordLength = 0;
      onValue(this.field, key, value);
    };
  }

  /** False after the last chunk of a truncated file. */
  get isEnded(): boolean {
    return this.parser.isEnded;
  }

  /** Throws a `BackupError` at a limit or a wrong structure, and the parser's own error at invalid JSON. */
  write(chunk: Uint8Array): void {
    this.bytesSinceToken += chunk.length;
    this.parser.write(chunk);
    if (this.bytesSinceToken > MAX_TOKEN_BYTES) {
      throw this.createSizeError();
    }
  }

  /** Returns the record that the parser is inside, if any. */
  getLocation(): RecordLocation | undefined {
    const isInsideRecord = this.depth > 2;
    return isInsideRecord && isBackupCollectionName(this.field)
      ? { section: this.field, index: this.recordIndex }
      : undefined;
  }

  private checkToken(tokenInfo: ParsedTokenInfo): void {
    const { token, value } = tokenInfo;
    if (!this.previousToken && token !== TokenType.LEFT_BRACE) {
      throw new BackupError("notBackup");
    }
    if (this.depth === 1 && token === TokenType.COLON) {
      this.startField(String(this.previousToken?.value));
    } else if (this.depth === 1 && this.previousToken?.token === TokenType.COLON) {
      this.checkFieldType(token);
    }

    if (token === TokenType.LEFT_BRACE || token === TokenType.LEFT_BRACKET) {
      this.depth += 1;
    } else if (token === TokenType.RIGHT_BRACE || token === TokenType.RIGHT_BRACKET) {
      this.depth -= 1;
    }
    if (this.depth > MAX_NESTING_DEPTH) {
      throw new BackupError("nestedTooDeeply");
    }

    // The parser builds an emitted object in memory, and discards the values of unknown fields at once.
    if (this.depth > this.emittedValueDepth) {
      this.recordLength += typeof value === "string" ? value.length : 1;
    }
    if (this.recordLength > MAX_RECORD_BYTES) {
      throw this.createSizeError();
    }
    this.previousToken = tokenInfo;
    this.bytesSinceToken = 0;
  }

  private startField(field: string): void {
    if (this.fields.has(field)) {
      throw new SyntaxError(`The root object has the key "${field}" twice`);
    }
    this.fields.add(field);
    this.field = field;
    this.emittedValueDepth = getEmittedValueDepth(field);
    this.recordIndex = 0;
  }

  private checkFieldType(token: TokenType): void {
    if (isBackupCollectionName(this.field) && token !== TokenType.LEFT_BRACKET && token !== TokenType.NULL) {
      throw new TypeError(`"${this.field}" must be an array or null, received ${TokenType[token]}`);
    }
  }

  private createSizeError(): BackupError {
    return new BackupError(this.field === "photos" ? "photoTooLarge" : "recordTooLarge", this.getLocation());
  }
}

/** Returns the nesting depth at which the parser emits the values of `field`, or Infinity for an unknown field. */
function getEmittedValueDepth(field: string): number {
  if (STREAMED_FIELDS.includes(field)) {
    return 2;
  }
  return HEADER_FIELDS.includes(field) ? 1 : Infinity;
}
