export interface SpanFormat {
  isBold?: boolean;
  isItalic?: boolean;
  isUnderlined?: boolean;
  isStruck?: boolean;
  isCode?: boolean;
  /** An absolute http or https URL. */
  linkUrl?: string;
}

export interface Span extends SpanFormat {
  text: string;
}

export interface ImageBlock {
  type: 'image';
  url: string;
  description: string;
  linkUrl?: string;
}

export type Block =
  | ImageBlock
  | { type: 'paragraph' | 'heading'; spans: Span[] }
  | { type: 'quote'; blocks: Block[] }
  | { type: 'list'; items: { marker: string; blocks: Block[] }[] }
  | { type: 'table'; rows: Block[][][] }
  | { type: 'rule' };
