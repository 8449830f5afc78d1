import { nameField } from '../../validation/fields';
import { isConversation, trimValue } from './chat-text';
import {
  continuesAddress,
  endsWithRegion,
  isAddress,
  isName,
  namesStreet,
  resemblesAddress,
  splitAddressLead,
} from './free-text';
import { RECIPIENT_LABEL, type Segment, type SegmentKind } from './labelled-segments';
import { parsePhone, splitAtPhones } from './phone-numbers';

/** Is left by a phone in brackets, as in `Jl. Mawar 5 (Budi 0812…)`. */
const UNCLOSED_BRACKET = /\((?![^(]*\))/;

/** Each list is in the order of the message. A labelled value outranks an unlabelled one. */
export interface CollectedFields {
  labelledNames: string[];
  unlabelledNames: string[];
  labelledPhones: string[];
  unlabelledPhones: string[];
  addressLines: string[];
}

/** Gives a label that stands alone on its line the next line as its value. */
export function joinLabelsWithValues(segments: Segment[]): Segment[] {
  const hasNameLabel = segments.some(({ kind }) => kind === 'name' || kind === 'party');
  const joined: Segment[] = [];
  for (const segment of segments) {
    const previous = joined.at(-1);
    const isAwaitingValue =
      previous && previous.label !== '' && trimValue(` ${previous.text}`) === '';
    // `Alamat:` can also be the heading of a block that starts with the name.
    const isHeading = previous?.kind === 'address' && !hasNameLabel && isName(segment.text);
    if (isAwaitingValue && !isHeading && segment.kind === 'unlabelled')
      previous.text = segment.text;
    else joined.push({ ...segment });
  }
  return joined;
}

class FieldCollector implements CollectedFields {
  labelledNames: string[] = [];
  unlabelledNames: string[] = [];
  labelledPhones: string[] = [];
  unlabelledPhones: string[] = [];
  addressLines: string[] = [];
  /** The block that a following unlabelled line may continue. */
  private openBlock: 'address' | 'other' | undefined;

  addSegment({ kind, label, text }: Segment): void {
    // An order form can name the buyer before the recipient.
    const hasOnlyBuyer = this.labelledNames.length > 0 && this.addressLines.length === 0;
    if (kind === 'name' && text !== '' && RECIPIENT_LABEL.test(label) && hasOnlyBuyer) {
      this.labelledNames = [];
      this.labelledPhones = [];
    }
    if (kind !== 'unlabelled') this.openBlock = kind === 'other' ? 'other' : undefined;
    if (kind === 'other') return;

    const { phones, remainders } = splitAtPhones(text);
    // A spreadsheet cell drops the leading zero.
    const barePhone = kind === 'phone' ? parsePhone(`0${text}`) : undefined;
    if (barePhone) this.labelledPhones.push(barePhone);
    (kind === 'phone' ? this.labelledPhones : this.unlabelledPhones).push(...phones);

    const [value = '', ...furtherTexts] = remainders
      .flatMap((remainder) => remainder.split(UNCLOSED_BRACKET))
      .map(trimValue);
    if (value !== '') this.addValue(kind, value);
    for (const remainder of furtherTexts.filter(Boolean)) {
      if (kind !== 'phone' || isAddress(remainder)) this.addUnlabelledText(remainder);
    }
  }

  private addValue(kind: SegmentKind, value: string): void {
    if (kind === 'address') this.addLabelledAddress(value);
    if (kind === 'unlabelled') this.addUnlabelledText(value);
    if (kind !== 'name' && kind !== 'party') return;

    const hasAddress = isAddress(value) && /\d/.test(value);
    const isLabelledName = kind === 'name' ? nameField.safeParse(value).success : isName(value);
    if (!hasAddress && isLabelledName && !value.includes('?')) this.labelledNames.push(value);
    else this.addUnlabelledText(value);
  }

  private addLabelledAddress(value: string): void {
    if (this.addressLines.length > 0 || (isConversation(value) && !/\d/.test(value))) return;
    this.addressLines.push(value);
    this.openBlock = 'address';
  }

  private extendsAddress(text: string): boolean {
    const previousLine = this.addressLines.at(-1);
    if (previousLine === undefined || this.openBlock === 'other') return false;
    if (this.openBlock === 'address') return continuesAddress(previousLine, text);
    return !endsWithRegion(previousLine) && isAddress(text) && !namesStreet(text);
  }

  private startsAddress(text: string): boolean {
    if (this.addressLines.length > 0) return false;
    const followsPhone = this.unlabelledPhones.length > 0 && this.openBlock === undefined;
    return isAddress(text) || (followsPhone && resemblesAddress(text));
  }

  private addUnlabelledText(text: string): void {
    if (this.extendsAddress(text)) {
      this.addressLines.push(text);
    } else if (this.startsAddress(text)) {
      this.addUnlabelledAddress(text);
    } else if (this.openBlock !== 'other') {
      this.openBlock = undefined;
      if (isName(text)) this.unlabelledNames.push(text);
    }
  }

  private addUnlabelledAddress(text: string): void {
    const { lead, address } = splitAddressLead(text);
    if (isName(lead)) this.unlabelledNames.push(lead);
    // A name after the customer's is that of a shop or a school, which is part of the address.
    const placeNames = this.unlabelledNames.slice(this.labelledNames.length > 0 ? 0 : 1);
    this.addressLines.push(...placeNames, address);
    this.openBlock = 'address';
  }
}

export function collectFields(segments: Segment[]): CollectedFields {
  const collector = new FieldCollector();
  for (const segment of segments) collector.addSegment(segment);
  return collector;
}
