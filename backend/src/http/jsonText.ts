/** A reply that is JSON already, and goes out as it is. */
export class JsonText<Reply> {
  /** Only for the type check. */
  declare readonly standsFor: Reply;
  readonly text: string;

  constructor(text: string) {
    this.text = text;
  }
}
